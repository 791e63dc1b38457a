import type {Registration} from '@covid-health/domain';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {fillIn} from './fillIn';
import {emptyRegistration, nobody, personOf, type RegistrationValues} from './registrationValues';
import {ConfirmDialog} from '../../components/ui/Sheet';
import {useAppNavigation, type Routes} from '../navigation/routes';
import {useRequestRecord} from '../requests/useRequestRecord';

type Props = NonNullable<Routes['Register']> & {hasDraft: boolean; onAnotherPerson: () => void};

/** Applies what the form was opened with. A saved draft is not replaced without asking. */
export function Prefill({
  facilityId,
  againId,
  alongsideId,
  hasDraft,
  onAnotherPerson,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const form = useFormContext<RegistrationValues>();
  const navigation = useAppNavigation();
  const {record: earlier} = useRequestRecord('test', againId);
  const {record: companion} = useRequestRecord('test', alongsideId);
  const [agreed, setAgreed] = useState(false);
  const mayReplace = agreed || !hasDraft;

  const registerAgain = useEffectEvent((test: Registration) => {
    onAnotherPerson();
    fillIn(form, {...emptyRegistration(null, [test]), ...personOf(test)});
  });

  const addAnother = useEffectEvent(({facilityId, preferredDate}: Registration) =>
    fillIn(form, {facilityId, preferredDate, ...(!hasDraft && {...nobody, relation: 'family'})}),
  );

  // Forgotten once applied, so that a reload does not undo later edits.
  useEffect(() => {
    if (facilityId) fillIn(form, {facilityId});
    else if (companion) addAnother(companion);
    else if (earlier && mayReplace) registerAgain(earlier);
    else return;
    navigation.setParams({facilityId: undefined, againId: undefined, alongsideId: undefined});
  }, [form, navigation, facilityId, companion, earlier, mayReplace]);

  if (!earlier || mayReplace) return null;
  return (
    <ConfirmDialog
      title={t('register.replaceTitle')}
      text={t('register.replaceText', {name: earlier.personName})}
      keepLabel={t('register.keepDraft')}
      confirm={{label: t('register.replace'), onPress: () => setAgreed(true)}}
      onClose={() => navigation.setParams({againId: undefined})}
    />
  );
}
