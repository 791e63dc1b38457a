import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DeleteAccountButton} from './DeleteAccountButton';
import {ProfileFields, profileOf, useProfileSchema} from './ProfileFields';
import {updateAccount} from './accountApi';
import {useSubmit} from '../../components/form/useSubmit';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Screen} from '../../components/ui/Screen';
import {Body} from '../../components/ui/Text';
import {useAppDispatch} from '../../utils/redux';
import {useStoredForm} from '../drafts/useStoredForm';
import {PrivacyLink} from '../privacy/PrivacyLink';
import {SignOutButton} from '../session/SignOutButton';

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {form, startOver} = useStoredForm({
    name: 'welcome',
    schema: useProfileSchema(),
    emptyValues: profileOf(null),
  });
  const {submit, loading, error} = useSubmit(
    form,
    form.handleSubmit(body => dispatch(updateAccount(body)).then(startOver)),
  );
  return (
    <FormProvider {...form}>
      <Screen>
        <Body>{t('account.why')}</Body>
        <ProfileFields />
        <ErrorNotice error={error} />
        <Button variant="primary" label={t('common.continue')} loading={loading} onPress={submit} />
        <SignOutButton />
        <PrivacyLink />
        <DeleteAccountButton />
      </Screen>
    </FormProvider>
  );
}
