import {bookableDays} from '@covid-health/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RadioGroupField} from '../../components/form/ChoiceFields';
import {PickerField} from '../../components/form/PickerField';
import {EmptyState} from '../../components/ui/States';
import {useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import {selectTestCentres} from '../facilities/facilitiesSlice';
import {OnceSynced} from '../offlineLists/Synced';
import {selectDistricts} from '../offlineLists/offlineListsSlice';
import {selectUser} from '../session/sessionSlice';

export function VisitSection(): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const home = useAppSelector(selectUser)?.homeDistrictId;
  const districts = useAppSelector(selectDistricts);
  const centres = useAppSelector(selectTestCentres);
  const options = useMemo(() => {
    const names = new Map(districts.map(({id, name}) => [id, name]));
    const atHome = centres.filter(({districtId}) => districtId === home);
    const elsewhere = centres.filter(({districtId}) => districtId !== home);
    return [...atHome, ...elsewhere].map(({id, name, districtId, addressText}) => ({
      id,
      name,
      detail: [names.get(districtId), addressText].filter(Boolean).join(' · '),
    }));
  }, [centres, districts, home]);
  const days = bookableDays(dates.today).map(value => {
    const [label, detail] = dates.dayParts(value);
    return {value, label, detail};
  });
  return (
    <>
      <PickerField
        name="facilityId"
        label={t('field.centre')}
        options={options}
        empty={
          <OnceSynced name="facilities">
            <EmptyState icon="map-marker" title={t('finder.none')} hint={t('finder.noneHint')} />
          </OnceSynced>
        }
      />
      <RadioGroupField
        grid
        name="preferredDate"
        label={t('field.preferredDate')}
        hint={t('register.dayHint')}
        options={days}
      />
    </>
  );
}
