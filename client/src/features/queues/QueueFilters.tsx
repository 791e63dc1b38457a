import {memo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useCentres} from './useCentres';
import type {QueueFilterState} from './useQueueFilter';
import {Chip} from '../../components/ui/Chip';
import {IconButton} from '../../components/ui/IconButton';
import {Picker} from '../../components/ui/Picker';
import {Body, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {DayPicker} from '../../device/dayPicker/DayPicker';
import {useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import {testNeeds} from '../navigation/routes';
import {selectDistrictName, selectDistricts} from '../offlineLists/offlineListsSlice';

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
  const dayLabel = t(values.status === 'submitted' ? 'field.preferredDate' : 'queue.slot');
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
      {testNeeds.map(need => (
        <Chip
          key={need}
          role="checkbox"
          label={t(`tasks.${need}`)}
          checked={values.only === need}
          // Another status could hide some of them.
          onPress={() =>
            updateValues(values.only === need ? {only: null} : {only: need, status: 'allOpen'})
          }
        />
      ))}
    </>
  );
}

function Filters({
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

/** Memoised, since the screen renders again with each page of rows. */
export const QueueFilters = memo(Filters);

/** Where the filters are in a sheet, this says what the list is narrowed to. */
export function ActiveFilters({values, updateValues}: QueueFilterState): ReactElement {
  const {districtId, facilityId, day, only} = values;
  const {t} = useTranslation();
  const dates = useDates();
  const district = useAppSelector(state => selectDistrictName(state, districtId));
  const centre = useCentres().find(({id}) => id === facilityId)?.name;
  const parts = [only && t(`tasks.${only}`), centre ?? district, day && dates.day(day)];
  return (
    <View style={[layout.row, layout.tight]}>
      <Body variant="titleSmall" style={layout.fill}>
        {parts.filter(Boolean).join(' · ')}
      </Body>
      <IconButton
        icon="close"
        label={t('queue.clearFilters')}
        onPress={() => updateValues({districtId: '', facilityId: '', day: null, only: null})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {alignItems: 'flex-end'},
  filter: {flexGrow: 1, flexShrink: 1, flexBasis: 200},
});
