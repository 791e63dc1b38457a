import {bookableDays} from '@covid-health/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {OneOfField, PickerField} from '../../components/ChoiceFields';
import {Empty} from '../../components/States';
import {OnceSynced} from '../../components/Synced';
import {useDates} from '../../utils/dates';
import {selectTestCentres} from '../../utils/facilitiesSlice';
import {selectDistricts} from '../../utils/referenceSlice';
import {selectUser} from '../../utils/sessionSlice';

export function VisitSection(): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const home = useSelector(selectUser)?.homeDistrictId;
  const districts = useSelector(selectDistricts);
  const centres = useSelector(selectTestCentres);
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
            <Empty icon="map-marker" title={t('finder.none')} hint={t('finder.noneHint')} />
          </OnceSynced>
        }
      />
      <OneOfField
        grid
        name="preferredDate"
        label={t('field.preferredDate')}
        hint={t('register.dayHint')}
        options={days}
      />
    </>
  );
}
