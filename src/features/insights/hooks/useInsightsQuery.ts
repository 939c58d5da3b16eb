import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createInsights, type Insights } from '@/domain/insights';
import { getInsightTotals } from '@/services/database/queries/getInsightTotals';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/state/queryKeys';

export function useInsightsQuery(classKey: string | null): UseQueryResult<Insights> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...queryKeys.allLessons, 'insights', classKey],
    queryFn: async () =>
      createInsights(await database.runQuery((sql) => getInsightTotals(sql, classKey))),
    placeholderData: keepPreviousData,
  });
}
