import {codeRequestInput} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {sendCode} from './signInApi';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {useSubmit} from '../../components/form/useSubmit';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {useAppDispatch} from '../../utils/redux';

export interface Challenge {
  mobile: string;
  resendsLeft: number;
}

interface Props {
  startMobile: string;
  onSent: (challenge: Challenge) => void;
}

export function MobileStep({startMobile, onSent}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(codeRequestInput, {mobile: startMobile});
  const {submit, loading, error} = useSubmit(
    form,
    form.handleSubmit(async ({mobile}) => {
      const {resendsLeft} = await dispatch(sendCode(mobile));
      onSent({mobile, resendsLeft});
    }),
  );
  const enterEarlierCode = form.handleSubmit(({mobile}) => onSent({mobile, resendsLeft: 0}));
  return (
    <FormProvider {...form}>
      <TextField
        name="mobile"
        label={t('field.mobile')}
        hint={t('signIn.mobileHint')}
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
