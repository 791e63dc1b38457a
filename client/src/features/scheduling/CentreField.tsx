import type {CentreDay} from '@covid-health/domain';
import {skipToken} from '@reduxjs/toolkit/query';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useWeekQuery} from './schedulingApi';
import {useTestCentres} from './useTestCentres';
import {PickerField} from '../../components/form/PickerField';
import {EmptyState} from '../../components/ui/States';
import type {Place} from '../navigation/routes';

function roomText(days: CentreDay[], t: TFunction): string {
  const free = days
    .filter(({open}) => open)
    .reduce((sum, {capacity, load}) => sum + Math.max(0, (capacity ?? Infinity) - load), 0);
  return free === Infinity ? t('centreCalendar.noLimit') : t('plan.free', {count: free});
}

interface Props {
  /** Where the tests are now, as far as they share it. */
  from: Place;
  required: boolean;
  onValueChange: () => void;
}

/** The district's other active centres, each with the room that it has. */
export function CentreField({from, required, onValueChange}: Props): ReactElement {
  const {t} = useTranslation();
  const centres = useTestCentres();
  const {currentData: week} = useWeekQuery(from.districtId ?? skipToken);
  const options = [...centres.values()]
    .filter(({id, active}) => active && id !== from.facilityId)
    .filter(({districtId}) => !from.districtId || districtId === from.districtId)
    .map(({id, name}) => {
      const days = week?.items.find(({facilityId}) => facilityId === id)?.days;
      return {id, name, detail: days && roomText(days, t)};
    });
  const present = centres.get(from.facilityId ?? '')?.name ?? t('plan.ownCentres');
  return (
    <PickerField
      name="facilityId"
      label={t(required ? 'plan.newCentre' : 'field.centre')}
      options={options}
      noneLabel={required ? undefined : present}
      empty={<EmptyState icon="hospital-building" title={t('plan.noOtherCentre')} />}
      onValueChange={onValueChange}
    />
  );
}
