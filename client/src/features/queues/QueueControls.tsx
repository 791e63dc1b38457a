import type {QueueCounts} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {DayListSheet} from './DayListSheet';
import {ActiveFilters, QueueFilters} from './QueueFilters';
import {StatusFilter} from './StatusFilter';
import type {QueueFilterState} from './useQueueFilter';
import {useRowLayout} from './useRowLayout';
import type {SelectionState} from './useSelection';
import {Button} from '../../components/ui/Button';
import {IconButton} from '../../components/ui/IconButton';
import {SearchBox} from '../../components/ui/SearchBox';
import {Sheet} from '../../components/ui/Sheet';
import {layout} from '../../components/ui/layout';
import {useAppSelector} from '../../utils/redux';
import {selectUser} from '../session/sessionSlice';

interface Props {
  filterState: QueueFilterState;
  counts?: QueueCounts;
  selection: SelectionState;
  onReload: () => unknown;
}

/** What stands above a queue's rows. On a phone the finer filters are in a sheet. */
export function QueueControls({filterState, counts, selection, onReload}: Props): ReactElement {
  const {values, updateValues, filter} = filterState;
  const {kind} = filter;
  const {t} = useTranslation();
  const desk = useRowLayout() === 'columns';
  const statewide = useAppSelector(selectUser)?.role === 'admin';
  const [sheet, setSheet] = useState<'filters' | 'dayList' | null>(null);
  const closeSheet = (): void => setSheet(null);

  const {districtId, facilityId, day, only} = values;
  const active = [districtId, facilityId, day, only].filter(Boolean).length;
  const hasFilters = !filter.q && (statewide || kind === 'test');
  const filters = <QueueFilters {...filterState} statewide={statewide} />;
  const total = filterState.statuses.reduce((sum, status) => sum + (counts?.[status] ?? 0), 0);

  return (
    <View style={layout.snug}>
      <View style={[layout.row, layout.tight]}>
        <View style={layout.fill}>
          <SearchBox
            label={t('queue.search')}
            hint={t('queue.searchShort')}
            value={values.search}
            onChange={search => updateValues({search})}
          />
        </View>
        <IconButton icon="refresh" label={t('common.refresh')} onPress={onReload} />
      </View>
      {!filter.q && <StatusFilter {...filterState} counts={counts} />}
      {hasFilters && desk && filters}
      {hasFilters && !desk && active > 0 && <ActiveFilters {...filterState} />}
      {(kind === 'test' || (hasFilters && !desk)) && (
        <View style={[layout.wrap, styles.tools]}>
          <View style={styles.start}>
            {kind === 'test' && !filter.untold && total > 0 && (
              <Button
                variant="text"
                icon={desk ? 'check-all' : undefined}
                label={t('queue.selectAll', {total})}
                loading={selection.loading}
                onPress={selection.selectAll}
              />
            )}
          </View>
          {hasFilters && !desk && (
            <Button
              variant="text"
              icon="filter-variant"
              label={active > 0 ? t('queue.filtersOn', {active}) : t('queue.filters')}
              onPress={() => setSheet('filters')}
            />
          )}
          {kind === 'test' &&
            (desk ? (
              <Button
                variant="text"
                icon="download"
                label={t('queue.dayList')}
                onPress={() => setSheet('dayList')}
              />
            ) : (
              <IconButton
                icon="download"
                label={t('queue.dayList')}
                onPress={() => setSheet('dayList')}
              />
            ))}
        </View>
      )}
      {sheet === 'filters' && (
        <Sheet
          title={t('queue.filters')}
          onClose={closeSheet}
          actions={<Button variant="primary" label={t('common.done')} onPress={closeSheet} />}>
          {filters}
        </Sheet>
      )}
      {sheet === 'dayList' && <DayListSheet filter={filter} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {gap: 0, marginTop: -4},
  start: {flexGrow: 1, flexShrink: 1, alignItems: 'flex-start'},
});
