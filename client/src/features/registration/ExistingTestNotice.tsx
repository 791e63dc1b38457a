import {ageField, waitingTestsOf} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {RegistrationValues} from './registrationValues';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import {useAppNavigation} from '../navigation/routes';
import {selectMyTests} from '../requests/myRequestsSlice';

/** A second test is allowed, but most people who start one mean to change the first. */
export function ExistingTestNotice(): ReactElement | null {
  const {t} = useTranslation();
  const dates = useDates();
  const {navigate} = useAppNavigation();
  const tests = useAppSelector(selectMyTests);
  const [personName, typedAge] = useWatch<RegistrationValues, ['personName', 'age']>({
    name: ['personName', 'age'],
  });
  const age = ageField.safeParse(typedAge).data;
  const [test] = age === undefined ? [] : waitingTestsOf({personName, age}, tests);
  if (!test) return null;
  const day = dates.day(test.slotDate ?? test.preferredDate);
  return (
    <Notice tone="info" text={t('register.hasTest', {name: test.personName, ref: test.ref, day})}>
      <Button
        label={t('register.seeTest')}
        onPress={() => navigate('Request', {kind: 'test', id: test.id})}
      />
    </Notice>
  );
}
