import type {RequestKind, RequestRecord} from '@covid-health/domain';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import {selectOlderCursor} from './myRequestsSlice';
import {useOlderRequestsInfiniteQuery} from './olderRequestsApi';
import {useAppSelector} from '../../utils/redux';

interface Older {
  records: RequestRecord[];
  hasMore: boolean;
  loadMore: () => unknown;
  loading: boolean;
  error: unknown;
}

/** Those beyond the newest, which the phone fetches when asked and does not store. */
export function useOlderRequests(kind: RequestKind): Older {
  const cursor = useAppSelector(state => selectOlderCursor(state, kind));
  const [wanted, setWanted] = useState(false);
  const {currentData, hasNextPage, fetchNextPage, refetch, isFetching, error} =
    useOlderRequestsInfiniteQuery(wanted && cursor ? {kind, cursor} : skipToken);
  const loadMore = (): unknown => {
    if (!wanted) return setWanted(true);
    return currentData && hasNextPage ? fetchNextPage() : refetch();
  };
  return {
    records: currentData?.pages.flatMap(({items}) => items) ?? [],
    hasMore: currentData ? hasNextPage : Boolean(cursor),
    loadMore,
    loading: isFetching,
    error: isFetching ? undefined : error,
  };
}
