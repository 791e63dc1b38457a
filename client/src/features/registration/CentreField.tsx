import {byDistance, likelyDay, type Facility, type Point} from '@covid-health/domain';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useBookableDaysInDistrictQuery} from './centreDaysApi';
import {PickerField} from '../../components/form/PickerField';
import {Badge} from '../../components/ui/Badge';
import {EmptyState} from '../../components/ui/States';
import {positionIfAllowed} from '../../device/location/location';
import {useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import {selectFacility, selectTestCentres} from '../facilities/facilitiesSlice';
import {OnceSynced} from '../offlineLists/Synced';
import {selectDistricts} from '../offlineLists/offlineListsSlice';
import {selectUser} from '../session/sessionSlice';

const freshForSeconds = 60;

/** One call serves a district's rows, and only the districts scrolled to are asked about. */
function FirstDayWithRoom({id}: {id: string}): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const districtId = useAppSelector(state => selectFacility(state, id)?.districtId);
  const {currentData} = useBookableDaysInDistrictQuery(districtId ?? '', {
    skip: !districtId,
    refetchOnMountOrArgChange: freshForSeconds,
  });
  const days = currentData?.items.find(({facilityId}) => facilityId === id)?.days;
  const first = days && likelyDay(days, dates.today);
  return (
    <View style={styles.room}>
      {first && (
        <Badge
          tone="success"
          icon="calendar-check"
          label={t('register.roomFrom', {day: dates.day(first)})}
        />
      )}
      {first === null && <Badge tone="warning" icon="alert" label={t('register.noRoom')} />}
    </View>
  );
}

const renderRoom = (id: string): ReactElement => <FirstDayWithRoom id={id} />;

interface Props {
  /** Offers only this district's centres. */
  districtId?: string;
  onValueChange: () => void;
}

export function CentreField({districtId: only, onValueChange}: Props): ReactElement {
  const {t} = useTranslation();
  const home = useAppSelector(selectUser)?.homeDistrictId;
  const districts = useAppSelector(selectDistricts);
  const centres = useAppSelector(selectTestCentres);
  const [position, setPosition] = useState<Point | null>(null);
  useEffect(() => void positionIfAllowed().then(setPosition), []);

  const options = useMemo(() => {
    const names = new Map(districts.map(({id, name}) => [id, name]));
    const offered = centres.filter(({districtId}) => !only || districtId === only);
    const sorted: (Facility & {km?: number})[] = position ? byDistance(offered, position) : offered;
    const atHome = sorted.filter(({districtId}) => districtId === home);
    const elsewhere = sorted.filter(({districtId}) => districtId !== home);
    return [...atHome, ...elsewhere].map(({id, name, districtId, addressText, hours, km}) => {
      const distance = km !== undefined && t('finder.km', {km: km.toFixed(1)});
      const where = [distance, names.get(districtId), addressText].filter(Boolean).join(' · ');
      return {id, name, detail: hours ? `${where}\n${t('facility.hours', {hours})}` : where};
    });
  }, [centres, districts, home, only, position, t]);

  return (
    <PickerField
      name="facilityId"
      label={t('field.centre')}
      options={options}
      renderExtra={renderRoom}
      onValueChange={onValueChange}
      empty={
        <OnceSynced name="facilities">
          <EmptyState icon="map-marker" title={t('finder.none')} hint={t('finder.noneHint')} />
        </OnceSynced>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Held open, so that rows do not move under a finger when the answer comes.
  room: {minHeight: 32, justifyContent: 'flex-end'},
});
