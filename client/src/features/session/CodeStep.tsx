import {signInInput, codeLifeMs, minuteMs} from '@covid-health/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {sendCode, signIn} from './signInApi';
import type {Challenge} from './signInSlice';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {useSubmit} from '../../components/form/useSubmit';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Notice} from '../../components/ui/Notice';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppDispatch} from '../../utils/redux';

const resendPauseSeconds = 30;

// By the clock and not by counting ticks: timers stop while the text message is being read.
function useCountdown(startedAt: number): number {
  const [now, setNow] = useState(Date.now);
  const left = resendPauseSeconds - Math.max(0, Math.floor((now - startedAt) / 1000));
  useEffect(() => {
    if (left <= 0) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [left]);
  return Math.max(0, left);
}

export function CodeStep({
  challenge,
  onBack,
}: {
  challenge: Challenge;
  onBack: () => void;
}): ReactElement {
  const {mobile, resendsLeft, sentAtMs, unsure} = challenge;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const secondsLeft = useCountdown(sentAtMs);
  const form = useSchemaForm(signInInput, {mobile, code: ''});
  const verify = useSubmit(
    form,
    form.handleSubmit(body => dispatch(signIn(body))),
  );
  const resend = useSubmit(form, () => dispatch(sendCode(mobile)));
  return (
    <FormProvider {...form}>
      {unsure && <Notice tone="warning" live text={t('signIn.unsure')} />}
      <TextField
        name="code"
        label={t('field.code')}
        hint={t(unsure ? 'signIn.unsureHint' : 'signIn.codeHint', {
          mobile,
          minutes: codeLifeMs / minuteMs,
        })}
        inputType="signInCode"
        onSubmit={verify.submit}
      />
      <ErrorNotice error={verify.error} />
      <ErrorNotice error={resend.error} />
      <Button
        variant="primary"
        label={t('signIn.title')}
        loading={verify.loading}
        onPress={verify.submit}
      />
      <View style={[layout.wrap, layout.spread]}>
        <Button
          variant="text"
          label={
            secondsLeft > 0 ? t('signIn.resendIn', {seconds: secondsLeft}) : t('signIn.resend')
          }
          disabled={secondsLeft > 0}
          loading={resend.loading}
          onPress={resend.submit}
        />
        <Button variant="text" label={t('signIn.changeNumber')} onPress={onBack} />
      </View>
      <Muted style={layout.centred}>{t('signIn.resendsLeft', {count: resendsLeft})}</Muted>
    </FormProvider>
  );
}
