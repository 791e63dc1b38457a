import type {QueueRow} from '@covid-health/domain';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {BulkStep, type BulkIntent} from './BulkStep';
import {DayListSheet} from './DayListSheet';
import {QueueFilters} from './QueueFilters';
import {QueueRowCard} from './QueueRowCard';
import {StepButtons} from './StepButtons';
import {SingleStepSheet, type Intent} from './StepSheet';
import {stepsFrom, type Step} from './steps';
import {useQueue} from './useQueue';
import {useQueueFilter} from './useQueueFilter';
import {isSelected, useSelection} from './useSelection';
import {Action} from '../../components/Action';
import {IconAction} from '../../components/IconAction';
import {List} from '../../components/List';
import {Frame} from '../../components/Screen';
import {Empty, Pending} from '../../components/States';
import {layout, useIsDesk} from '../../components/layout';
import {useMove} from '../../components/useMove';
import {useDates} from '../../utils/dates';
import type {ScreenProps} from '../../utils/routes';

const doubleTapMs = 600;

export function QueueScreen({route, navigation}: ScreenProps<'Queue'>): ReactElement {
  const {kind} = route.params;
  const {t} = useTranslation();
  const dates = useDates();
  const desk = useIsDesk();
  const filtering = useQueueFilter(route.params);
  const {filter, statuses} = filtering;
  const queue = useQueue(filtering);
  const {data: rows = [], total = 0, counts} = queue;
  const {selection, toggle, selectAll, clear} = useSelection(JSON.stringify(filter));
  const {move} = useMove(kind);
  const [intent, setIntent] = useState<Intent | null>(null);
  const [bulk, setBulk] = useState<BulkIntent | null>(null);
  const [dayListOpen, setDayListOpen] = useState(false);

  const open = useCallback(
    (row: QueueRow) => navigation.navigate('QueueItem', {kind, id: row.id}),
    [navigation, kind],
  );
  const lastSampledAt = useRef(-Infinity);
  const takeStep = useCallback(
    (row: QueueRow, step: Step) => {
      if (step !== 'sampled') return setIntent({row, step});
      // The row leaves the list at once, and a double tap would mark the next person too.
      if (performance.now() - lastSampledAt.current < doubleTapMs) return;
      lastSampledAt.current = performance.now();
      void move(row, {status: step});
    },
    [move],
  );

  const selected = selection.all ? total - selection.marked.size : selection.marked.size;
  const selectedStatuses = selection.all
    ? statuses.filter(status => counts?.[status])
    : [...selection.marked.values()].map(({status}) => status);
  const selectionBar = selected > 0 && (
    <View style={[layout.wrap, layout.spread]}>
      <View style={layout.wrap}>
        <IconAction icon="close" label={t('queue.clearSelection')} onPress={clear} />
        <Text variant="titleSmall">{t('queue.selected', {selected})}</Text>
      </View>
      <View style={[layout.wrap, layout.shrink]}>
        <StepButtons
          steps={stepsFrom(kind, selectedStatuses)}
          onStep={step => setBulk({step, filter, selection, shown: rows, total: selected})}
        />
      </View>
    </View>
  );

  return (
    <Frame wide footer={selectionBar}>
      <List
        wide
        items={rows}
        onEndReached={queue.loadMore}
        header={
          <>
            <QueueFilters {...filtering} counts={counts} />
            {kind === 'test' && (
              <View style={layout.wrap}>
                {total > 0 && (
                  <Action
                    look="text"
                    icon="check-all"
                    label={t('queue.selectAll', {total})}
                    onPress={selectAll}
                  />
                )}
                <View style={layout.fill} />
                <Action
                  look="text"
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
            onStep={takeStep}
          />
        )}
        empty={
          queue.data && (
            <Empty
              icon={filter.q ? 'magnify' : 'check-all'}
              title={t(filter.q ? 'common.noMatches' : 'queue.empty')}
              hint={t(filter.q ? 'queue.searchHint' : 'queue.emptyHint')}
            />
          )
        }
        end={(queue.loading || queue.error !== undefined) && <Pending {...queue} />}
      />
      {intent && <SingleStepSheet kind={kind} {...intent} onClose={() => setIntent(null)} />}
      {bulk && (
        <BulkStep
          intent={bulk}
          onClose={ran => {
            setBulk(null);
            if (ran) clear();
          }}
        />
      )}
      {dayListOpen && <DayListSheet filter={filter} onClose={() => setDayListOpen(false)} />}
    </Frame>
  );
}
