import {codeRequestInput} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {sendCode} from './signInApi';
import {Action} from '../../components/Action';
import {FailureNotice} from '../../components/FailureNotice';
import {TextField} from '../../components/TextField';
import {useSchemaForm} from '../../components/useSchemaForm';
import {useSubmit} from '../../components/useSubmit';
import {useAppDispatch} from '../../utils/thunks';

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
  const {submit, busy, refusal} = useSubmit(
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
        typing="ownMobile"
        onSubmit={submit}
      />
      <FailureNotice failure={refusal}>
        {refusal?.code === 'resend_limit' && (
          <Action label={t('signIn.haveCode')} onPress={enterEarlierCode} />
        )}
      </FailureNotice>
      <Action look="main" label={t('signIn.sendCode')} busy={busy} onPress={submit} />
    </FormProvider>
  );
}
