import type {Registration} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {CentreField} from './CentreField';
import {PreferredDayField} from './PreferredDayField';
import type {RegistrationValues} from './registrationValues';
import {useAppSelector} from '../../utils/redux';
import {selectFacility} from '../facilities/facilitiesSlice';

/** A test that is being `edited` stays in its district. */
export function VisitSection({edited}: {edited?: Registration}): ReactElement {
  const {t} = useTranslation();
  const form = useFormContext<RegistrationValues>();
  const facilityId = useWatch<RegistrationValues, 'facilityId'>({name: 'facilityId'});
  const centre = useAppSelector(state => selectFacility(state, facilityId));
  const recheckDay = (): void => {
    if (form.getValues('preferredDate')) void form.trigger('preferredDate');
  };
  return (
    <>
      <CentreField districtId={edited?.districtId} onValueChange={recheckDay} />
      <PreferredDayField centre={centre} hint={t('register.dayHint')} isNew={!edited} />
    </>
  );
}
