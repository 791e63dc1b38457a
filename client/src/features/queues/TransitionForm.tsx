import {
  blankable,
  dayField,
  defaultSlot,
  noteField,
  tagRequest,
  withCode,
  type Day,
  type QueueRow,
  type RequestKind,
} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import * as z from 'zod';

import {eachPreferred, SlotField, type Centres} from './SlotField';
import type {QueueFilter} from './queueCountsApi';
import {onlyRowOf, rowsOf, type SelectedRows} from './selection';
import {needsDay, type StaffTransition} from './transitions';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {useSubmit} from '../../components/form/useSubmit';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Notice} from '../../components/ui/Notice';
import {SheetContent} from '../../components/ui/Sheet';
import {Body} from '../../components/ui/Text';
import {useToday} from '../clock/useClock';
import {titleOf} from '../requests/requestLabels';
import type {TransitionInput} from '../requests/requestsApi';

export interface PendingTransition {
  transition: StaffTransition;
  /** As they were when the officer chose the transition. */
  selected: SelectedRows;
  /** Of the queue that they were selected in. */
  filter?: QueueFilter;
}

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

function centresOf({selected, filter}: PendingTransition): Centres {
  const tests = rowsOf(selected) as QueueRow<'test'>[] | null;
  const filtered = filter?.facilityId ? [filter.facilityId] : undefined;
  return {
    facilityIds: tests ? [...new Set(tests.map(({facilityId}) => facilityId))] : filtered,
    districtId: filter?.districtId,
  };
}

interface Props {
  kind: RequestKind;
  pending: PendingTransition;
  startNote: string;
  /** Why the step was not taken as asked. The form then stays only for its note. */
  refusal?: string;
  onConfirm: (input: TransitionInput) => Promise<void>;
  onClose: () => void;
}

/** Asks for the day and the note, for one request or many. */
export function TransitionForm(props: Props): ReactElement {
  const {kind, pending, startNote, refusal, onConfirm, onClose} = props;
  const {transition, selected} = pending;
  const {t} = useTranslation();
  const today = useToday();
  const row = onlyRowOf(selected);
  const request = row && tagRequest(kind, row);
  const usualSlot = request?.kind === 'test' ? defaultSlot(request.record, today) : eachPreferred;
  const startSlot = transition === 'scheduled' ? usualSlot : null;
  const form = useSchemaForm(transitionSchema(transition, today), {
    slotDate: startSlot,
    note: startNote,
  });
  const {submit, loading, error} = useSubmit(form, form.handleSubmit(onConfirm), {inSheet: true});
  const cancelling = transition === 'cancelled';
  return (
    <FormProvider {...form}>
      <SheetContent
        title={t(`transition.${transition}`)}
        onClose={loading ? undefined : onClose}
        actions={
          <>
            {(refusal || error) && (
              <View style={styles.outcome}>
                {refusal && <Notice live tone="warning" text={refusal} />}
                <ErrorNotice error={error} />
              </View>
            )}
            {refusal ? (
              <Button variant="primary" label={t('common.back')} onPress={onClose} />
            ) : (
              <Button
                variant={cancelling ? 'danger' : 'primary'}
                label={t('common.confirm')}
                loading={loading}
                onPress={submit}
              />
            )}
          </>
        }>
        <Body>
          {request
            ? `${titleOf(request, t)} · ${request.record.ref}`
            : t('bulk.subject', {count: selected.size})}
        </Body>
        {needsDay(transition) && !refusal && (
          <SlotField centres={centresOf(pending)} offerPreferred={startSlot === eachPreferred} />
        )}
        <TextField
          name="note"
          label={t(cancelling ? 'queue.reason' : 'queue.note')}
          hint={t(refusal ? 'queue.noteKept' : 'queue.noteHint')}
        />
      </SheetContent>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  outcome: {width: '100%', paddingTop: 8},
});
