import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useCentres} from './useCentres';
import {dayFieldOf, type QueueFilterState} from './useQueueFilter';
import {Chip} from '../../components/ui/Chip';
import {Picker} from '../../components/ui/Picker';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {DayPicker} from '../../device/dayPicker/DayPicker';
import {useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import {selectDistricts} from '../offlineLists/offlineListsSlice';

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
      />
    </>
  );
}

export function QueueFilters({
  statewide,
  ...filterState
}: QueueFilterState & {statewide: boolean}): ReactElement {
  const {values, updateValues, filter} = filterState;
  const {t} = useTranslation();
  const districts = useAppSelector(selectDistricts);
  return (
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
      {filter.kind === 'test' && <TestFilters {...filterState} />}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {alignItems: 'flex-end'},
  filter: {flexGrow: 1, flexShrink: 1, flexBasis: 240},
});
