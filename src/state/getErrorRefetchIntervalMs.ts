import type { QueryStatus } from '@tanstack/react-query';

const ERROR_REFETCH_INTERVAL_MS = 5000;

/**
 * The `refetchInterval` of a query that has no Try again button. `retry` would keep the query
 * pending, and every mutation waits for the queries that it invalidates.
 */
export function getErrorRefetchIntervalMs(query: {
  state: { status: QueryStatus };
}): number | false {
  return query.state.status === 'error' && ERROR_REFETCH_INTERVAL_MS;
}
