import {openStatuses, type QueueCounts, type QueueRow, type Status} from '@covid-health/domain';
import {useEffect, useMemo, useRef} from 'react';

import {countsRefreshMs, useQueueCountsQuery} from './queueCountsApi';
import {useQueueInfiniteQuery} from './queuesApi';
import type {QueueFilterState} from './useQueueFilter';
import type {QueryResult} from '../resources/resourcesApi';

export interface Queue extends QueryResult<QueueRow[]> {
  counts?: QueueCounts;
  /** How many rows match, known when the list holds only open statuses. */
  total?: number;
  loading: boolean;
  loadMore: () => void;
}

export function useQueue({filter, statuses}: QueueFilterState): Queue {
  const {currentData, error, refetch, hasNextPage, fetchNextPage, isFetching, isFetchingNextPage} =
    useQueueInfiniteQuery(filter);
  const {currentData: counts} = useQueueCountsQuery(
    {...filter, status: undefined},
    {pollingInterval: countsRefreshMs, skip: filter.q !== undefined},
  );
  const rows = useMemo(() => currentData?.pages.flatMap(({items}) => items), [currentData]);
  const open: readonly Status[] = openStatuses[filter.kind];
  const counted = counts && statuses.length > 0 && statuses.every(status => open.includes(status));
  const total = counted
    ? statuses.reduce((sum, status) => sum + (counts[status] ?? 0), 0)
    : undefined;

  // Arrivals are fetched unasked, since they join at the end. Departures are not: rows would
  // shift under the officer's finger.
  const arrivals = rows && !hasNextPage && !isFetching && (total ?? 0) > rows.length;
  const fetchedFor = useRef(counts);
  useEffect(() => {
    if (!arrivals || fetchedFor.current === counts) return;
    fetchedFor.current = counts;
    void refetch();
  }, [arrivals, counts, refetch]);

  const loadMore = (): void => {
    if (hasNextPage && !isFetching) void fetchNextPage();
  };
  return {
    data: rows,
    error,
    refetch,
    counts,
    total,
    loading: !rows || isFetchingNextPage,
    loadMore,
  };
}
