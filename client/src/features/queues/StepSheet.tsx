import {
  blankable,
  dayField,
  defaultSlot,
  noteField,
  withCode,
  type Day,
  type QueueRow,
} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';

import {eachPreferred, SlotField, type Centres} from './SlotField';
import {needsDay, type Step} from './steps';
import {Action} from '../../components/Action';
import {Overlay, SheetFace} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {Body} from '../../components/Words';
import {titleOf} from '../../components/requestWords';
import {useMove} from '../../components/useMove';
import {useSchemaForm} from '../../components/useSchemaForm';
import type {Change, RequestKey} from '../../utils/requestsApi';
import {useToday} from '../../utils/useClock';

function changeSchema(step: Step, today: Day): z.ZodType<Change, Record<string, unknown>> {
  const slotDate = z.preprocess(
    choice => (choice === eachPreferred || !needsDay(step) ? undefined : choice),
    dayField.refine(day => day >= today, withCode('day_past')).optional(),
  );
  return z
    .object({slotDate, note: step === 'cancelled' ? noteField : blankable(noteField)})
    .transform(change => (step === 'move' ? change : {...change, status: step}));
}

interface Props {
  step: Step;
  /** Who or how many the step is for. */
  subject: string;
  centres: Centres;
  startSlot: Day | typeof eachPreferred | null;
  busy?: boolean;
  onConfirm: (change: Change) => unknown;
  onClose: () => void;
}

export function StepSheet({
  step,
  subject,
  centres,
  startSlot,
  busy,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(changeSchema(step, useToday()), {slotDate: startSlot, note: ''});
  const cancelling = step === 'cancelled';
  return (
    <FormProvider {...form}>
      <SheetFace
        title={t(`step.${step}`)}
        onClose={onClose}
        actions={
          <Action
            look={cancelling ? 'danger' : 'main'}
            label={t('common.confirm')}
            busy={busy}
            onPress={form.handleSubmit(onConfirm)}
          />
        }>
        <Body>{subject}</Body>
        {needsDay(step) && (
          <SlotField centres={centres} offerPreferred={startSlot === eachPreferred} />
        )}
        <TextField
          name="note"
          label={t(cancelling ? 'queue.reason' : 'queue.note')}
          hint={t('queue.noteHint')}
        />
      </SheetFace>
    </FormProvider>
  );
}

export interface Intent {
  step: Step;
  /** As it was shown when the officer chose the step. */
  row: QueueRow;
}

interface SingleProps extends Intent, Pick<RequestKey, 'kind'> {
  onClose: () => void;
}

export function SingleStepSheet({kind, step, row, onClose}: SingleProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {move, busy} = useMove(kind);
  const test = 'facility' in row ? row : null;
  return (
    <Overlay title={t(`step.${step}`)} onClose={onClose}>
      <StepSheet
        step={step}
        subject={`${titleOf(row, t)} · ${row.ref}`}
        centres={{facilityIds: test ? [test.facilityId] : []}}
        startSlot={test && step === 'scheduled' ? defaultSlot(test, today) : null}
        busy={busy}
        onConfirm={change => move(row, change).then(onClose)}
        onClose={onClose}
      />
    </Overlay>
  );
}
