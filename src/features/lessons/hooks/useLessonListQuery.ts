import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { LessonSummary } from '@/domain/lesson';
import {
  LESSON_PAGE_SIZE,
  type LessonCursor,
  type LessonFilter,
  listLessonSummaries,
} from '@/services/database/queries/listLessonSummaries';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/state/queryKeys';

interface LessonList {
  lessons: LessonSummary[];
  /** Whether a search or class produced `lessons`, which lag behind the filter while it loads. */
  isFiltered: boolean;
}

function mergePages({ pages }: InfiniteData<LessonList>): LessonList {
  return {
    lessons: pages.flatMap(({ lessons }) => lessons),
    isFiltered: pages.some(({ isFiltered }) => isFiltered),
  };
}

export function useLessonListQuery(filter: LessonFilter): UseInfiniteQueryResult<LessonList> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [...queryKeys.allLessons, 'list', filter],
    queryFn: async ({ pageParam }): Promise<LessonList> => ({
      lessons: await database.runQuery((sql) => listLessonSummaries(sql, filter, pageParam)),
      isFiltered: filter.searchText !== '' || filter.classKey !== null,
    }),
    initialPageParam: null as LessonCursor | null,
    getNextPageParam: ({ lessons }) => lessons[LESSON_PAGE_SIZE - 1],
    select: mergePages,
    placeholderData: keepPreviousData,
    // A covered list is read again once, on return, and not after each write.
    subscribed: useIsFocused(),
  });
}
