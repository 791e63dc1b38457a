import type {QueueRow} from '@covid-health/domain';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';

import {
  emptyListing,
  nearView,
  without,
  withPage,
  withRows,
  type Cursor,
  type Listing,
  type QueueEntry,
} from './listing';
import {queueRefreshMs, type QueueFilter} from './queueCountsApi';
import {fetchPage, fetchRows} from './queuesApi';
import {selectOnline} from '../../api/connectionSlice';
import type {VisibleRange} from '../../device/list/virtualListProps';
import {useAppDispatch, useAppSelector} from '../../utils/redux';

export interface Queue {
  /** Undefined until the first page has come. */
  entries?: QueueEntry[];
  /** Show a spinner only then: it costs every frame, even out of sight. */
  loadingMore: boolean;
  /** Why the rows could not be brought up to date. */
  error?: unknown;
  loadMore: () => void;
  /** Reads the rows near the view again, and moves none. */
  refresh: () => Promise<void>;
  /** Starts again from the top, without the rows that have left. */
  reload: () => Promise<void>;
  update: (rows: readonly QueueRow[]) => void;
}

interface State {
  filter: QueueFilter;
  listing?: Listing;
  loadingMore?: boolean;
  error?: unknown;
}

/** A queue's rows, kept current near the view for as long as its screen is in front. */
export function useQueue(filter: QueueFilter, visibleRange: () => VisibleRange): Queue {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<State>({filter});
  if (state.filter !== filter) setState({filter});
  const {
    listing,
    loadingMore = false,
    error,
  } = state.filter === filter ? state : ({} as Partial<State>);

  const change = useCallback(
    (changeOf: (before: State) => Partial<State>) =>
      setState(before => (before.filter === filter ? {...before, ...changeOf(before)} : before)),
    [filter],
  );
  const update = useCallback(
    (rows: readonly QueueRow[]) =>
      change(before => ({listing: before.listing && withRows(before.listing, rows)})),
    [change],
  );
  const attempt = (work: Promise<unknown>): Promise<void> =>
    work.then(
      () => change(() => ({error: undefined})),
      thrown => change(() => ({error: thrown})),
    );

  const readPage = async (cursor: Cursor, afresh = false): Promise<QueueRow[]> => {
    const page = await dispatch(fetchPage({...filter, cursor}));
    const range = visibleRange();
    change(before => ({
      listing: withPage((!afresh && before.listing) || emptyListing, cursor, page, range),
    }));
    return page.items;
  };

  const readNearView = async (): Promise<void> => {
    const {entries, cursors} = nearView(listing ?? emptyListing, visibleRange());
    const pages = await Promise.all(cursors.map(cursor => readPage(cursor)));
    const matching = new Set(pages.flat().map(({id}) => id));
    const leaving = entries.filter(
      ({id, row}) => !matching.has(id) && filter.status?.split(',').includes(row.status),
    );
    const ids = leaving.map(({id}) => id);
    const rows = await dispatch(fetchRows(filter.kind, ids));
    // These are no longer this officer's to see.
    const withheld = ids.filter(id => !rows.some(row => row.id === id));
    change(before => ({
      listing: before.listing && without(withRows(before.listing, rows), withheld),
    }));
  };
  const refresh = (): Promise<void> => attempt(readNearView());

  const focused = useIsFocused();
  const online = useAppSelector(selectOnline);
  const onTick = useEffectEvent(() => void refresh());
  useEffect(() => {
    if (!focused) return;
    // eslint-disable-next-line react-hooks/set-state-in-effect -- It sets state only once a reply has come.
    onTick();
    const timer = setInterval(() => onTick(), queueRefreshMs);
    return () => clearInterval(timer);
  }, [filter, focused, online]);

  const next = listing?.next ?? null;
  const loadMore = (): void => {
    if (next === null || loadingMore) return;
    change(() => ({loadingMore: true}));
    void attempt(readPage(next)).finally(() => change(() => ({loadingMore: false})));
  };

  return {
    entries: listing?.entries,
    loadingMore,
    error,
    loadMore,
    refresh,
    reload: () => attempt(readPage(null, true)),
    update,
  };
}
