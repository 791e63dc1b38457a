import type {QueueRow} from '@covid-health/domain';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {BulkTransitionSheet, type PendingBulkTransition} from './BulkTransitionSheet';
import {DayListSheet} from './DayListSheet';
import {QueueFilters} from './QueueFilters';
import {QueueRowCard} from './QueueRowCard';
import {TransitionButtons} from './TransitionButtons';
import {SingleTransitionSheet, type PendingTransition} from './TransitionSheet';
import {transitionsFrom, type StaffTransition} from './transitions';
import {useQueue} from './useQueue';
import {useQueueFilter} from './useQueueFilter';
import {isSelected, useSelection} from './useSelection';
import {Button} from '../../components/ui/Button';
import {IconButton} from '../../components/ui/IconButton';
import {List} from '../../components/ui/List';
import {ScreenContainer} from '../../components/ui/Screen';
import {EmptyState, QueryFallback} from '../../components/ui/States';
import {layout, useIsDesk} from '../../components/ui/layout';
import {useDates} from '../clock/useDates';
import type {ScreenProps} from '../navigation/routes';
import {useRequestTransition} from '../requests/useRequestTransition';

const doubleTapMs = 600;

export function QueueScreen({route, navigation}: ScreenProps<'Queue'>): ReactElement {
  const {kind} = route.params;
  const {t} = useTranslation();
  const dates = useDates();
  const desk = useIsDesk();
  const filterState = useQueueFilter(route.params);
  const {filter, statuses} = filterState;
  const queue = useQueue(filterState);
  const {data: rows = [], total = 0, counts} = queue;
  const {selection, toggle, selectAll, clear} = useSelection(JSON.stringify(filter));
  const {applyTransition} = useRequestTransition(kind);
  const [pending, setPending] = useState<PendingTransition | null>(null);
  const [bulk, setBulk] = useState<PendingBulkTransition | null>(null);
  const [dayListOpen, setDayListOpen] = useState(false);

  const open = useCallback(
    (row: QueueRow) => navigation.navigate('QueueItem', {kind, id: row.id}),
    [navigation, kind],
  );
  const lastSampledAt = useRef(-Infinity);
  const startTransition = useCallback(
    (row: QueueRow, transition: StaffTransition) => {
      if (transition !== 'sampled') return setPending({row, transition});
      // The row leaves the list at once, and a double tap would mark the next person too.
      if (performance.now() - lastSampledAt.current < doubleTapMs) return;
      lastSampledAt.current = performance.now();
      void applyTransition(row, {status: transition});
    },
    [applyTransition],
  );

  const selected = selection.all ? total - selection.marked.size : selection.marked.size;
  const selectedStatuses = selection.all
    ? statuses.filter(status => counts?.[status])
    : [...selection.marked.values()].map(({status}) => status);
  const selectionBar = selected > 0 && (
    <View style={[layout.wrap, layout.spread]}>
      <View style={layout.wrap}>
        <IconButton icon="close" label={t('queue.clearSelection')} onPress={clear} />
        <Text variant="titleSmall">{t('queue.selected', {selected})}</Text>
      </View>
      <View style={[layout.wrap, layout.shrink]}>
        <TransitionButtons
          transitions={transitionsFrom(kind, selectedStatuses)}
          onTransition={transition =>
            setBulk({transition, filter, selection, shown: rows, total: selected})
          }
        />
      </View>
    </View>
  );

  return (
    <ScreenContainer wide footer={selectionBar}>
      <List
        wide
        items={rows}
        onEndReached={queue.loadMore}
        header={
          <>
            <QueueFilters {...filterState} counts={counts} />
            {kind === 'test' && (
              <View style={layout.wrap}>
                {total > 0 && (
                  <Button
                    variant="text"
                    icon="check-all"
                    label={t('queue.selectAll', {total})}
                    onPress={selectAll}
                  />
                )}
                <View style={layout.fill} />
                <Button
                  variant="text"
                  icon="download"
                  label={t('queue.dayList')}
                  onPress={() => setDayListOpen(true)}
                />
              </View>
            )}
          </>
        }
        renderItem={row => (
          <QueueRowCard
            {...{kind, row, dates, desk}}
            selected={isSelected(selection, row.id)}
            onToggle={toggle}
            onOpen={open}
            onTransition={startTransition}
          />
        )}
        empty={
          queue.data && (
            <EmptyState
              icon={filter.q ? 'magnify' : 'check-all'}
              title={t(filter.q ? 'common.noMatches' : 'queue.empty')}
              hint={t(filter.q ? 'queue.searchHint' : 'queue.emptyHint')}
            />
          )
        }
        end={(queue.loading || queue.error !== undefined) && <QueryFallback {...queue} />}
      />
      {pending && (
        <SingleTransitionSheet kind={kind} {...pending} onClose={() => setPending(null)} />
      )}
      {bulk && (
        <BulkTransitionSheet
          pending={bulk}
          onClose={ran => {
            setBulk(null);
            if (ran) clear();
          }}
        />
      )}
      {dayListOpen && <DayListSheet filter={filter} onClose={() => setDayListOpen(false)} />}
    </ScreenContainer>
  );
}
