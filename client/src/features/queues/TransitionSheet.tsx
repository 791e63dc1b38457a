import {
  blankable,
  dayField,
  defaultSlot,
  noteField,
  withCode,
  tagRequest,
  type Day,
  type QueueRow,
} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';

import {eachPreferred, SlotField, type Centres} from './SlotField';
import {needsDay, type StaffTransition} from './transitions';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Button} from '../../components/ui/Button';
import {SheetModal, SheetContent} from '../../components/ui/Sheet';
import {Body} from '../../components/ui/Text';
import {useToday} from '../clock/useClock';
import {titleOf} from '../requests/requestLabels';
import type {TransitionInput, RequestKey} from '../requests/requestsApi';
import {useRequestTransition} from '../requests/useRequestTransition';

function transitionSchema(
  transition: StaffTransition,
  today: Day,
): z.ZodType<TransitionInput, Record<string, unknown>> {
  const slotDate = z.preprocess(
    choice => (choice === eachPreferred || !needsDay(transition) ? undefined : choice),
    dayField.refine(day => day >= today, withCode('day_past')).optional(),
  );
  return z
    .object({slotDate, note: transition === 'cancelled' ? noteField : blankable(noteField)})
    .transform(input => (transition === 'move' ? input : {...input, status: transition}));
}

interface Props {
  transition: StaffTransition;
  /** Who or how many the transition is for. */
  subject: string;
  centres: Centres;
  startSlot: Day | typeof eachPreferred | null;
  loading?: boolean;
  onConfirm: (input: TransitionInput) => unknown;
  onClose: () => void;
}

export function TransitionSheet({
  transition,
  subject,
  centres,
  startSlot,
  loading,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(transitionSchema(transition, useToday()), {
    slotDate: startSlot,
    note: '',
  });
  const cancelling = transition === 'cancelled';
  return (
    <FormProvider {...form}>
      <SheetContent
        title={t(`transition.${transition}`)}
        onClose={onClose}
        actions={
          <Button
            variant={cancelling ? 'danger' : 'primary'}
            label={t('common.confirm')}
            loading={loading}
            onPress={form.handleSubmit(onConfirm)}
          />
        }>
        <Body>{subject}</Body>
        {needsDay(transition) && (
          <SlotField centres={centres} offerPreferred={startSlot === eachPreferred} />
        )}
        <TextField
          name="note"
          label={t(cancelling ? 'queue.reason' : 'queue.note')}
          hint={t('queue.noteHint')}
        />
      </SheetContent>
    </FormProvider>
  );
}

export interface PendingTransition {
  transition: StaffTransition;
  /** As it was shown when the officer chose the transition. */
  row: QueueRow;
}

interface SingleProps extends PendingTransition, Pick<RequestKey, 'kind'> {
  onClose: () => void;
}

export function SingleTransitionSheet({kind, transition, row, onClose}: SingleProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {applyTransition, loading} = useRequestTransition(kind);
  const request = tagRequest(kind, row);
  const test = request.kind === 'test' ? request.record : null;
  return (
    <SheetModal title={t(`transition.${transition}`)} onClose={onClose}>
      <TransitionSheet
        transition={transition}
        subject={`${titleOf(request, t)} · ${row.ref}`}
        centres={{facilityIds: test ? [test.facilityId] : []}}
        startSlot={test && transition === 'scheduled' ? defaultSlot(test, today) : null}
        loading={loading}
        onConfirm={input => applyTransition(row, input).then(onClose)}
        onClose={onClose}
      />
    </SheetModal>
  );
}
