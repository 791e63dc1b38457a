import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {FormProvider, useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';

import {Action} from './Action';
import {FailureNotice} from './FailureNotice';
import {Screen} from './Screen';
import {Confirm} from './Sheet';
import {useToast} from './Toast';
import {useSchemaForm} from './useSchemaForm';
import {useSubmit} from './useSubmit';
import {useAppNavigation} from '../utils/routes';

interface Props<Values, Body> {
  schema: z.ZodType<Body, FieldValues>;
  startValues: Values;
  save: (body: Body, values: Values) => Promise<unknown>;
  /** The record is gone, so there is nothing left to save or lose. */
  done?: boolean;
  children: ReactNode;
}

/** A form that keeps no draft: it asks before its changes are lost, and goes back once saved. */
export function EditForm<Values extends FieldValues, Body extends FieldValues>(
  props: Props<Values, Body>,
): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const navigation = useAppNavigation();
  const form = useSchemaForm(props.schema, props.startValues);
  const {isDirty} = useFormState({control: form.control});
  const [saved, setSaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const done = saved || props.done;
  usePreventRemove(isDirty && !done, ({data}) => setLeaving(data.action));
  useEffect(() => {
    if (done && navigation.canGoBack()) navigation.goBack();
  }, [done, navigation]);

  const {submit, busy, refusal} = useSubmit(
    form,
    form.handleSubmit(async body => {
      await props.save(body, form.getValues());
      toast.say(t('common.saved'));
      setSaved(true);
    }),
  );

  return (
    <FormProvider {...form}>
      <Screen
        footer={
          <>
            <FailureNotice failure={refusal} />
            <Action look="main" label={t('common.save')} busy={busy} onPress={submit} />
          </>
        }>
        {props.children}
      </Screen>
      {leaving && (
        <Confirm
          title={t('form.discardTitle')}
          text={t('form.discardText')}
          keepLabel={t('form.keepEditing')}
          confirm={{label: t('form.discard'), onPress: () => navigation.dispatch(leaving)}}
          onClose={() => setLeaving(null)}
        />
      )}
    </FormProvider>
  );
}
