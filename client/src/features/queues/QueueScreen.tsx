import type {QueueRow} from '@covid-health/domain';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {QueueControls} from './QueueControls';
import {QueueRowItem} from './QueueRowItem';
import {RefreshError} from './RefreshError';
import {SelectionBar} from './SelectionBar';
import {TransitionSheet} from './TransitionSheet';
import {queueRefreshMs, useQueueCountsQuery} from './queueCountsApi';
import {selectionOf} from './selection';
import type {PendingTransition, StaffTransition} from './transitions';
import {useMarkTold} from './useMarkTold';
import {useQueue} from './useQueue';
import {useQueueFilter} from './useQueueFilter';
import {useRowLayout} from './useRowLayout';
import {useSelection} from './useSelection';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {List} from '../../components/ui/List';
import {ScreenContainer} from '../../components/ui/Screen';
import {EmptyState, Loading, QueryFallback} from '../../components/ui/States';
import {nothingInView, type ListRef} from '../../device/list/virtualListProps';
import {useDates} from '../clock/useDates';
import {RowUndo} from '../gate/UndoButtons';
import {useSampling} from '../gate/useSampling';
import type {ScreenProps} from '../navigation/routes';

export function QueueScreen({route, navigation}: ScreenProps<'Queue'>): ReactElement {
  const {kind} = route.params;
  const {t} = useTranslation();
  const dates = useDates();
  const rowLayout = useRowLayout();
  const focused = useIsFocused();
  const filterState = useQueueFilter(route.params);
  const {filter, statuses} = filterState;
  const list = useRef<ListRef>(null);
  const queue = useQueue(filter, () => list.current?.visibleRange() ?? nothingInView);
  const {entries, update} = queue;
  const {currentData: counts, refetch: recount} = useQueueCountsQuery(
    {...filter, status: undefined},
    {pollingInterval: focused ? queueRefreshMs : 0, skip: filter.q !== undefined},
  );
  const selection = useSelection(filter);
  const {selected, deselect} = selection;
  const [pending, setPending] = useState<PendingTransition | null>(null);

  const showStep = useCallback(
    (now: QueueRow) => {
      update([now]);
      deselect(now.id);
    },
    [update, deselect],
  );
  const {markSampled, undo, question} = useSampling(showStep);
  const startTransition = useCallback(
    (row: QueueRow, transition: StaffTransition) =>
      transition === 'sampled'
        ? markSampled(row)
        : setPending({transition, selected: selectionOf(row)}),
    [markSampled],
  );
  const markTold = useMarkTold(showStep);
  const open = useCallback(
    (row: QueueRow) => navigation.navigate('QueueItem', {kind, id: row.id}),
    [navigation, kind],
  );
  const reload = (): void => {
    void queue.reload();
    if (counts) void recount();
  };

  const scope = {
    districtId: filter.districtId,
    facilityId: filter.facilityId,
    statuses: statuses.filter(status => statuses.length === 1 || counts?.[status]),
  };
  const answering = filter.changeRequested === true;
  const isStale = entries !== undefined && queue.error !== undefined;
  const footer = (isStale || selection.error !== undefined || selected.size > 0) && (
    <>
      {isStale && <RefreshError error={queue.error} onRetry={queue.refresh} />}
      {!isStale && <ErrorNotice error={selection.error} />}
      {selected.size > 0 && (
        <SelectionBar
          selection={selection}
          statuses={scope.statuses}
          answering={answering}
          onTransition={transition => setPending({transition, selected, scope})}
        />
      )}
    </>
  );

  return (
    <ScreenContainer wide footer={footer}>
      <List
        wide
        flush
        ref={list}
        items={entries ?? []}
        onEndReached={queue.loadMore}
        header={<QueueControls {...{filterState, counts, selection}} onReload={reload} />}
        renderItem={({id, row, listedStatus}) => (
          <QueueRowItem
            {...{kind, row, listedStatus, t, dates, rowLayout, answering}}
            selected={selected.has(id)}
            onToggle={kind === 'test' ? selection.toggle : undefined}
            leading={row.status === 'sampled' && <RowUndo test={row} onUndo={undo} />}
            onOpen={open}
            onTold={filter.untold ? markTold : undefined}
            onTransition={startTransition}
          />
        )}
        empty={
          entries ? (
            <EmptyState
              icon={filter.q ? 'magnify' : 'check-all'}
              title={t(filter.q ? 'common.noMatches' : 'queue.empty')}
              hint={t(filter.q ? 'queue.searchHint' : 'queue.emptyHint')}
            />
          ) : (
            <QueryFallback error={queue.error} refetch={reload} />
          )
        }
        end={queue.loadingMore && <Loading />}
      />
      {question}
      <TransitionSheet
        {...{kind, pending}}
        onRead={showStep}
        onBulkDone={() => {
          selection.clear();
          list.current?.scrollToTop();
          void queue.reload();
        }}
        onClose={() => setPending(null)}
      />
    </ScreenContainer>
  );
}
