import type {Registration} from '@covid-health/domain';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {fillIn} from './fillIn';
import {emptyRegistration, personOf, type RegistrationValues} from './registrationValues';
import {ConfirmDialog} from '../../components/ui/Sheet';
import {useAppSelector} from '../../utils/redux';
import {useAppNavigation, type Routes} from '../navigation/routes';
import {selectMyTests} from '../requests/myRequestsSlice';

type Props = NonNullable<Routes['Register']> & {hasDraft: boolean; onAnotherPerson: () => void};

/** Applies what the form was opened with. A saved draft is not replaced without asking. */
export function Prefill({
  facilityId,
  againId,
  hasDraft,
  onAnotherPerson,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const form = useFormContext<RegistrationValues>();
  const navigation = useAppNavigation();
  const earlier = useAppSelector(selectMyTests).find(({id}) => id === againId);
  const [agreed, setAgreed] = useState(false);
  const mayReplace = agreed || !hasDraft;

  const registerAgain = useEffectEvent((test: Registration) => {
    onAnotherPerson();
    fillIn(form, {...emptyRegistration(null, [test]), ...personOf(test)});
  });

  // Forgotten once applied, so that a reload does not undo later edits.
  useEffect(() => {
    if (facilityId) fillIn(form, {facilityId});
    else if (earlier && mayReplace) registerAgain(earlier);
    else return;
    navigation.setParams({facilityId: undefined, againId: undefined});
  }, [form, navigation, facilityId, earlier, mayReplace]);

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
