import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {FormProvider, useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';

import {useSchemaForm} from './useSchemaForm';
import {useSubmit} from './useSubmit';
import {Button} from '../ui/Button';
import {ErrorNotice} from '../ui/ErrorNotice';
import {Screen} from '../ui/Screen';
import {ConfirmDialog} from '../ui/Sheet';
import {useToast} from '../ui/Toast';

interface Props<Values, Body> {
  schema: z.ZodType<Body, FieldValues>;
  defaultValues: Values;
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
  const navigation = useNavigation();
  const form = useSchemaForm(props.schema, props.defaultValues);
  const {isDirty} = useFormState({control: form.control});
  const [saved, setSaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const done = saved || props.done;
  usePreventRemove(isDirty && !done, ({data}) => setLeaving(data.action));
  useEffect(() => {
    if (done && navigation.canGoBack()) navigation.goBack();
  }, [done, navigation]);

  const {submit, loading, error} = useSubmit(
    form,
    form.handleSubmit(async body => {
      await props.save(body, form.getValues());
      toast.show(t('common.saved'));
      setSaved(true);
    }),
  );

  return (
    <FormProvider {...form}>
      <Screen
        footer={
          <>
            <ErrorNotice error={error} />
            <Button variant="primary" label={t('common.save')} loading={loading} onPress={submit} />
          </>
        }>
        {props.children}
      </Screen>
      {leaving && (
        <ConfirmDialog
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
