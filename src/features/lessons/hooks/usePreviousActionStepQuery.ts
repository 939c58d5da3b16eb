import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Lesson } from '@/domain/lesson';
import {
  findPreviousActionStep,
  type PreviousActionStep,
} from '@/services/database/queries/findPreviousActionStep';
import { useServices } from '@/services/ServicesContext';
import { getErrorRefetchIntervalMs } from '@/state/getErrorRefetchIntervalMs';
import { queryKeys } from '@/state/queryKeys';

export function usePreviousActionStepQuery(
  lesson: Pick<Lesson, 'className' | 'date'>,
): UseQueryResult<PreviousActionStep | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...queryKeys.allLessons, 'previousActionStep', lesson],
    queryFn: () => database.runQuery((sql) => findPreviousActionStep(sql, lesson)),
    refetchInterval: getErrorRefetchIntervalMs,
  });
}
