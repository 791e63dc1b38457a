import type {RequestDetail, RequestKind} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {BulkOutcomeSheet} from './BulkOutcomeSheet';
import {TransitionForm, type PendingTransition} from './TransitionForm';
import {onlyRowOf, versionsOf} from './selection';
import {transitionMany, type BulkOutcome} from './transitionMany';
import {SheetModal} from '../../components/ui/Sheet';
import {useToast} from '../../components/ui/Toast';
import {useAppDispatch} from '../../utils/redux';
import type {TransitionInput} from '../requests/requestsApi';
import {useRequestTransition} from '../requests/useRequestTransition';
import {useSendTransition, type Sent} from '../requests/useSendTransition';

interface Props {
  kind: RequestKind;
  pending: PendingTransition | null;
  /** One request as it stands after a step on it, done or refused. */
  onRead?: (now: RequestDetail) => void;
  onBulkDone?: () => void;
  onClose: () => void;
}

interface Shown {
  pending: PendingTransition;
  sending?: boolean;
  refusal?: string;
  bulk?: Sent<BulkOutcome>;
}

/**
 * Takes a step on one request or many. It stays mounted while it is closed, and so keeps the key
 * of a try whose reply was lost, and a note that was not delivered.
 */
export function TransitionSheet(props: Props): ReactElement | null {
  const {kind, pending, onRead, onBulkDone, onClose} = props;
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const {sendTransition} = useRequestTransition(kind, onRead);
  const send = useSendTransition();
  const [undelivered, setUndelivered] = useState({note: '', ids: new Set<string>()});
  const [shown, setShown] = useState<Shown | null>(null);
  if (!pending) return null;

  const {sending, refusal, bulk} = shown?.pending === pending ? shown : ({} as Partial<Shown>);
  const {transition, selected} = pending;
  const ids = [...selected.keys()];

  const deliver = async (input: TransitionInput): Promise<Omit<Shown, 'pending'>> => {
    const keepNoteFor = (owed: string[]): void =>
      setUndelivered({note: input.note ?? '', ids: new Set(owed)});
    keepNoteFor(ids);
    const row = onlyRowOf(selected);
    if (row) {
      const {done, message} = await sendTransition(row, input);
      if (done) keepNoteFor([]);
      else if (input.note) return {refusal: message};
      toast.show(message);
      onClose();
      return {};
    }
    const versions = versionsOf(selected);
    const outcome = await send(versions, input, (tried, key) =>
      dispatch(transitionMany(versions, tried, key)),
    );
    if (!outcome.earlier) keepNoteFor(outcome.refused.map(({id}) => id));
    onBulkDone?.();
    return {bulk: outcome};
  };
  const confirm = async (input: TransitionInput): Promise<void> => {
    setShown({pending, sending: true});
    const outcome = await deliver(input).finally(() => setShown(null));
    setShown({pending, ...outcome});
  };

  const title = t(`transition.${transition}`);
  return (
    <SheetModal title={title} onClose={sending ? () => undefined : onClose}>
      {bulk ? (
        <BulkOutcomeSheet title={title} outcome={bulk} onClose={onClose} />
      ) : (
        <TransitionForm
          {...{kind, pending, refusal, onClose}}
          startNote={ids.every(id => undelivered.ids.has(id)) ? undelivered.note : ''}
          onConfirm={confirm}
        />
      )}
    </SheetModal>
  );
}
