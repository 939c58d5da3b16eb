import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Analysis } from '@/domain/ai/analysis';
import { listAnalyses } from '@/services/database/repositories/analysisRepository';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/state/queryKeys';

/** The lesson's analyses, newest first. */
export function useAnalysesQuery(lessonId: string): UseQueryResult<Analysis[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...queryKeys.lesson(lessonId), 'analyses'],
    queryFn: () => database.runQuery((sql) => listAnalyses(sql, lessonId)),
  });
}
