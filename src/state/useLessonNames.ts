import { useQuery } from '@tanstack/react-query';
import {
  type LessonName,
  type LessonNameField,
  listLessonNames,
} from '@/services/database/queries/listLessonNames';
import { useServices } from '@/services/ServicesContext';
import { getErrorRefetchIntervalMs } from './getErrorRefetchIntervalMs';
import { queryKeys } from './queryKeys';

const NO_NAMES: LessonName[] = [];

/** Returns the classes or subjects in use, the one with the latest lesson first. */
export function useLessonNames(field: LessonNameField): LessonName[] {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: [...queryKeys.allLessons, 'names', field],
    queryFn: () => database.runQuery((sql) => listLessonNames(sql, field)),
    refetchInterval: getErrorRefetchIntervalMs,
  });
  return data ?? NO_NAMES;
}
