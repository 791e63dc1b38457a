import {codeRequestInput} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {sendCode} from './signInApi';
import {codeAwaited} from './signInSlice';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {useSubmit} from '../../components/form/useSubmit';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {selectUsesStandInCode} from '../settings/settingsSlice';

export function MobileStep({startMobile}: {startMobile: string}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const usesStandIn = useAppSelector(selectUsesStandInCode);
  const form = useSchemaForm(codeRequestInput, {mobile: startMobile});
  const {submit, loading, error} = useSubmit(
    form,
    form.handleSubmit(({mobile}) => dispatch(sendCode(mobile))),
  );
  const enterEarlierCode = form.handleSubmit(({mobile}) =>
    dispatch(codeAwaited({mobile, resendsLeft: 0})),
  );
  return (
    <FormProvider {...form}>
      <TextField
        name="mobile"
        label={t('field.mobile')}
        hint={usesStandIn ? undefined : t('signIn.mobileHint')}
        inputType="ownMobile"
        onSubmit={submit}
      />
      <ErrorNotice error={error}>
        {error?.code === 'resend_limit' && (
          <Button label={t('signIn.haveCode')} onPress={enterEarlierCode} />
        )}
      </ErrorNotice>
      <Button variant="primary" label={t('signIn.sendCode')} loading={loading} onPress={submit} />
    </FormProvider>
  );
}
