import {tagRequest, type BulkResult, type QueueRow, type RequestKind} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {BulkOutcomeSheet, type ReportedOutcome} from './BulkOutcomeSheet';
import {TransitionForm} from './TransitionForm';
import {fetchRows} from './queuesApi';
import {onlyRowOf, versionsOf} from './selection';
import {transitionMany} from './transitionMany';
import {isPlanned, type PendingTransition} from './transitions';
import {SheetModal} from '../../components/ui/Sheet';
import {useToast} from '../../components/ui/Toast';
import {useAppDispatch} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import {standingOf, subjectOf} from '../requests/requestLabels';
import type {TransitionInput} from '../requests/requestsApi';
import {useRequestTransition, type TransitionOutcome} from '../requests/useRequestTransition';
import {useSendTransition} from '../requests/useSendTransition';
import {PlanForm} from '../scheduling/PlanForm';
import {isSamePlan} from '../scheduling/plans';

interface Props {
  kind: RequestKind;
  pending: PendingTransition | null;
  /** One request as it stands after a step on it, done or refused. */
  onRead?: (now: QueueRow) => void;
  onBulkDone?: () => void;
  /** An unsent reply, which becomes the step's note. */
  reply?: {text: string; clear: () => void};
  onClose: () => void;
}

interface Shown {
  pending: PendingTransition;
  sending?: boolean;
  refusal?: string;
  bulk?: ReportedOutcome;
}

/**
 * Takes a step on one request or many. It stays mounted while it is closed, and so keeps the key
 * of a try whose reply was lost, and a note that was not delivered.
 */
export function TransitionSheet(props: Props): ReactElement | null {
  const {kind, pending, onRead, onBulkDone, reply, onClose} = props;
  const {t} = useTranslation();
  const toast = useToast();
  const dates = useDates();
  const dispatch = useAppDispatch();
  const {sendTransition} = useRequestTransition(kind, onRead);
  const send = useSendTransition();
  const [undelivered, setUndelivered] = useState({note: '', ids: new Set<string>()});
  const [shown, setShown] = useState<Shown | null>(null);
  if (!pending) return null;

  const {sending, refusal, bulk} = shown?.pending === pending ? shown : ({} as Partial<Shown>);
  const {transition, selected} = pending;
  const ids = [...selected.keys()];

  /** One test's plan needs no table, unless the preview did not foresee how it went. */
  const inBrief = (outcome: ReportedOutcome, now: QueueRow): TransitionOutcome | undefined => {
    const request = tagRequest(kind, now);
    const standing = {
      ref: now.ref,
      status: `${standingOf(request, t, dates)} · ${subjectOf(request)}`,
    };
    const [refused] = outcome.refused;
    if (outcome.earlier) return;
    if (refused?.code === 'wrong_state')
      return {done: false, message: t('request.changedMeanwhile', standing)};
    if (!refused && !outcome.unforeseen) return {done: true, message: t('request.nowIs', standing)};
  };

  const deliver = async (
    input: TransitionInput,
    previewed?: BulkResult,
  ): Promise<Omit<Shown, 'pending'>> => {
    const keepNoteFor = (owed: string[]): void =>
      setUndelivered({note: input.note ?? '', ids: new Set(owed)});
    const finish = ({done, message}: TransitionOutcome): Pick<Shown, 'refusal'> => {
      if (done && input.note) reply?.clear();
      if (done) keepNoteFor([]);
      else if (input.note) return {refusal: message};
      toast.show(message);
      onClose();
      return {};
    };
    keepNoteFor(ids);
    const row = onlyRowOf(selected);
    if (row && !isPlanned(transition)) return finish(await sendTransition(row, input));

    const versions = versionsOf(selected);
    const {now, ...result} = await send(versions, input, async (tried, key) => ({
      ...(await dispatch(transitionMany(versions, tried, key))),
      now: row && (await dispatch(fetchRows(kind, ids)))[0],
    }));
    const outcome = {
      ...result,
      unforeseen: previewed !== undefined && !isSamePlan(previewed, result),
    };
    if (!outcome.earlier) keepNoteFor(outcome.refused.map(({id}) => id));
    if (now) onRead?.(now);
    else onBulkDone?.();
    const brief = now && inBrief(outcome, now);
    return brief ? finish(brief) : {bulk: outcome};
  };
  const onConfirm = async (input: TransitionInput, previewed?: BulkResult): Promise<void> => {
    setShown({pending, sending: true});
    const outcome = await deliver(input, previewed).finally(() => setShown(null));
    setShown({pending, ...outcome});
  };

  const keptNote = ids.every(id => undelivered.ids.has(id)) ? undelivered.note : '';
  const startNote = reply?.text || keptNote;
  const formProps = {kind, pending, refusal, startNote, onConfirm, onClose};
  const form = isPlanned(transition) ? (
    <PlanForm {...formProps} />
  ) : (
    <TransitionForm
      {...formProps}
      asked={transition === 'decline' ? {changeRequest: transition} : {status: transition}}
    />
  );
  return (
    <SheetModal title={t(`transition.${transition}`)} onClose={sending ? () => undefined : onClose}>
      {bulk ? <BulkOutcomeSheet transition={transition} outcome={bulk} onClose={onClose} /> : form}
    </SheetModal>
  );
}
