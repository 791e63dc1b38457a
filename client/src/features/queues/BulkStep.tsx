import type {QueueRow} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {BulkRunSheet} from './BulkRunSheet';
import {eachPreferred, type Centres} from './SlotField';
import {StepSheet} from './StepSheet';
import {notStarted, runBulk, type BulkOrder, type BulkProgress} from './bulkRun';
import type {Step} from './steps';
import {Overlay} from '../../components/Sheet';
import {useAppDispatch} from '../../utils/thunks';

export interface BulkIntent extends Omit<BulkOrder, 'change'> {
  step: Step;
}

function centresOf({selection, filter}: BulkIntent): Centres {
  const {facilityId, districtId} = filter;
  if (selection.all) return {facilityIds: facilityId ? [facilityId] : undefined, districtId};
  const rows = [...selection.marked.values()] as QueueRow<'test'>[];
  return {facilityIds: [...new Set(rows.map(row => row.facilityId))], districtId};
}

interface Props {
  intent: BulkIntent;
  onClose: (ran: boolean) => void;
}

/** Asks for the day or the reason, then runs the step over the selection. */
export function BulkStep({intent, onClose}: Props): ReactElement {
  const {step, total} = intent;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [order, setOrder] = useState<BulkOrder | null>(null);
  const [progress, setProgress] = useState<BulkProgress>(notStarted);
  const run = (confirmed: BulkOrder): void => {
    setOrder(confirmed);
    void dispatch(runBulk(confirmed, progress, setProgress));
  };
  const title = t(`step.${step}`);
  const close = (): void => onClose(order !== null);
  const running = order !== null && progress.state === 'running';
  return (
    <Overlay title={title} onClose={running ? () => undefined : close}>
      {order ? (
        <BulkRunSheet
          title={title}
          total={total}
          progress={progress}
          onResume={() => run(order)}
          onClose={close}
        />
      ) : (
        <StepSheet
          step={step}
          subject={t('bulk.subject', {count: total})}
          centres={centresOf(intent)}
          startSlot={step === 'scheduled' ? eachPreferred : null}
          onConfirm={change => run({...intent, change})}
          onClose={close}
        />
      )}
    </Overlay>
  );
}
