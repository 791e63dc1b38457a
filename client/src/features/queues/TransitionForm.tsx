import {blankable, noteField} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';

import {TransitionFrame, type TransitionFormProps} from './TransitionFrame';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {useSubmit} from '../../components/form/useSubmit';
import {Notice} from '../../components/ui/Notice';
import type {TransitionInput} from '../requests/requestsApi';

/** For a step that needs only a note, on one request or many. */
export function TransitionForm({
  asked,
  ...props
}: TransitionFormProps & {asked: TransitionInput}): ReactElement {
  const {t} = useTranslation();
  const closesEarly = props.kind === 'ticket' && asked.status === 'closed';
  const cancelling = asked.status === 'cancelled';
  const needsReason = cancelling || asked.changeRequest === 'decline';
  const form = useSchemaForm(z.object({note: needsReason ? noteField : blankable(noteField)}), {
    note: props.startNote,
  });
  const submission = useSubmit(
    form,
    form.handleSubmit(({note}) => props.onConfirm({...asked, note})),
    {inSheet: true},
  );
  return (
    <FormProvider {...form}>
      <TransitionFrame
        {...props}
        {...{submission, needsReason}}
        outlook={closesEarly && <Notice tone="warning" text={t('queue.closesEarly')} />}
        confirm={{variant: cancelling ? 'danger' : 'primary'}}
      />
    </FormProvider>
  );
}
