import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ProfileFields, profileOf, useProfileSchema} from './ProfileFields';
import {SignOutButton} from './SignOutButton';
import {Action} from '../../components/Action';
import {FailureNotice} from '../../components/FailureNotice';
import {Screen} from '../../components/Screen';
import {Body} from '../../components/Words';
import {useSchemaForm} from '../../components/useSchemaForm';
import {useSubmit} from '../../components/useSubmit';
import {changeAccount} from '../../utils/accountApi';
import {useAppDispatch} from '../../utils/thunks';

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(useProfileSchema(), profileOf(null));
  const {submit, busy, refusal} = useSubmit(
    form,
    form.handleSubmit(body => dispatch(changeAccount(body))),
  );
  return (
    <FormProvider {...form}>
      <Screen>
        <Body>{t('account.why')}</Body>
        <ProfileFields />
        <FailureNotice failure={refusal} />
        <Action look="main" label={t('common.continue')} busy={busy} onPress={submit} />
        <SignOutButton />
      </Screen>
    </FormProvider>
  );
}
