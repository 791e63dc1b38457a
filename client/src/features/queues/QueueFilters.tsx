import {openStatuses, statuses, type QueueCounts, type Status} from '@covid-health/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useCentres} from './useCentres';
import {dayFieldOf, type FilterValues, type QueueFilterState} from './useQueueFilter';
import {api} from '../../api/api';
import {Button} from '../../components/ui/Button';
import {Chip, RadioGroup, type Option} from '../../components/ui/Chip';
import {IconButton} from '../../components/ui/IconButton';
import {Picker} from '../../components/ui/Picker';
import {SearchBox} from '../../components/ui/SearchBox';
import {Muted} from '../../components/ui/Text';
import {layout, useIsDesk} from '../../components/ui/layout';
import {DayPicker} from '../../device/dayPicker/DayPicker';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import {selectDistricts} from '../offlineLists/offlineListsSlice';
import {selectUser} from '../session/sessionSlice';

function Filter({label, children}: {label: string; children: ReactNode}): ReactElement {
  return (
    <View style={[layout.tight, styles.filter]}>
      <Muted>{label}</Muted>
      {children}
    </View>
  );
}

function TestFilters({values, updateValues}: QueueFilterState): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const centres = useCentres(values.districtId);
  const dayLabel = t(
    dayFieldOf(values.status) === 'preferredDate' ? 'field.preferredDate' : 'queue.slot',
  );
  return (
    <>
      <Filter label={t('field.centre')}>
        <Picker
          compact
          label={t('field.centre')}
          options={centres}
          noneLabel={t('queue.allCentres')}
          value={values.facilityId}
          onChange={facilityId => updateValues({facilityId})}
        />
      </Filter>
      <Filter label={dayLabel}>
        <DayPicker
          label={dayLabel}
          value={values.day}
          display={values.day ? dates.day(values.day) : t('queue.anyDay')}
          clearLabel={t('common.clearDay')}
          onChange={day => updateValues({day})}
        />
      </Filter>
      <Chip
        role="checkbox"
        label={t('queue.onlyOverdue')}
        checked={values.overdue}
        onPress={() => updateValues({overdue: !values.overdue})}
        style={styles.overdue}
      />
    </>
  );
}

export function QueueFilters({
  counts,
  ...filterState
}: QueueFilterState & {counts?: QueueCounts}): ReactElement {
  const {values, updateValues, filter} = filterState;
  const {kind} = filter;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const desk = useIsDesk();
  const districts = useAppSelector(selectDistricts);
  const statewide = useAppSelector(selectUser)?.role === 'admin';
  const [unfolded, setUnfolded] = useState(values.facilityId !== '');

  const ofKind: readonly Status[] = statuses[kind];
  const options: Option<FilterValues['status']>[] = ofKind.map(value => ({
    value,
    label: [t(`status.${value}`), counts?.[value]].filter(part => part !== undefined).join(' · '),
  }));
  if (openStatuses[kind].length > 1) options.unshift({value: 'allOpen', label: t('queue.allOpen')});
  const active = [values.districtId, values.facilityId, values.day, values.overdue].filter(
    Boolean,
  ).length;
  const hasMore = statewide || kind === 'test';

  return (
    <>
      <View style={[layout.row, layout.tight]}>
        <View style={layout.fill}>
          <SearchBox
            label={t('queue.search')}
            value={values.search}
            onChange={search => updateValues({search})}
          />
        </View>
        <IconButton
          icon="refresh"
          label={t('common.refresh')}
          onPress={() => dispatch(api.util.invalidateTags(['Queue']))}
        />
      </View>
      {!filter.q && (
        <>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}>
            <RadioGroup
              label={t('queue.status')}
              options={options}
              value={values.status}
              onChange={status => updateValues({status})}
            />
          </ScrollView>
          {hasMore && !desk && (
            <Button
              icon={unfolded ? 'chevron-up' : 'filter-variant'}
              label={active > 0 ? t('queue.filtersOn', {active}) : t('queue.filters')}
              onPress={() => setUnfolded(!unfolded)}
            />
          )}
          {hasMore && (desk || unfolded) && (
            <View style={[layout.wrap, styles.filters]}>
              {statewide && (
                <Filter label={t('field.district')}>
                  <Picker
                    compact
                    label={t('field.district')}
                    options={districts}
                    noneLabel={t('queue.allDistricts')}
                    value={values.districtId}
                    onChange={districtId => updateValues({districtId, facilityId: ''})}
                  />
                </Filter>
              )}
              {kind === 'test' && <TestFilters {...filterState} />}
            </View>
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: {alignItems: 'flex-start'},
  filter: {flexGrow: 1, flexShrink: 1, flexBasis: 240},
  overdue: {marginTop: 24},
});
