import {useEffect, useState, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {fillIn} from './fillIn';
import {blankRegistration, personOf, type RegistrationValues} from './registrationValues';
import {Confirm} from '../../components/Sheet';
import {selectMyTests} from '../../utils/myRequestsSlice';
import {useAppNavigation, type Routes} from '../../utils/routes';

type Props = NonNullable<Routes['Register']> & {hasDraft: boolean};

/** Applies what the form was opened with. A saved draft is not replaced without asking. */
export function Prefill({facilityId, againId, hasDraft}: Props): ReactElement | null {
  const {t} = useTranslation();
  const form = useFormContext<RegistrationValues>();
  const navigation = useAppNavigation();
  const earlier = useSelector(selectMyTests).find(({id}) => id === againId);
  const [agreed, setAgreed] = useState(false);
  const mayReplace = agreed || !hasDraft;

  // Forgotten once applied, so that a reload does not undo later edits.
  useEffect(() => {
    if (facilityId) fillIn(form, {facilityId});
    else if (earlier && mayReplace)
      fillIn(form, {...blankRegistration(null, [earlier]), ...personOf(earlier)});
    else return;
    navigation.setParams({facilityId: undefined, againId: undefined});
  }, [form, navigation, facilityId, earlier, mayReplace]);

  if (!earlier || mayReplace) return null;
  return (
    <Confirm
      title={t('register.replaceTitle')}
      text={t('register.replaceText', {name: earlier.personName})}
      keepLabel={t('register.keepDraft')}
      confirm={{label: t('register.replace'), onPress: () => setAgreed(true)}}
      onClose={() => navigation.setParams({againId: undefined})}
    />
  );
}
