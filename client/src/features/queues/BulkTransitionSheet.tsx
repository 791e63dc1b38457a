import type {QueueRow} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {BulkRunSheet} from './BulkRunSheet';
import {eachPreferred, type Centres} from './SlotField';
import {TransitionSheet} from './TransitionSheet';
import {notStarted, runBulk, type BulkJob, type BulkProgress} from './bulkRun';
import type {StaffTransition} from './transitions';
import {SheetModal} from '../../components/ui/Sheet';
import {useAppDispatch} from '../../utils/redux';

export interface PendingBulkTransition extends Omit<BulkJob, 'input'> {
  transition: StaffTransition;
}

function centresOf({selection, filter}: PendingBulkTransition): Centres {
  const {facilityId, districtId} = filter;
  if (selection.all) return {facilityIds: facilityId ? [facilityId] : undefined, districtId};
  const rows = [...selection.marked.values()] as QueueRow<'test'>[];
  return {facilityIds: [...new Set(rows.map(row => row.facilityId))], districtId};
}

interface Props {
  pending: PendingBulkTransition;
  onClose: (ran: boolean) => void;
}

/** Asks for the day or the reason, then runs the transition over the selection. */
export function BulkTransitionSheet({pending, onClose}: Props): ReactElement {
  const {transition, total} = pending;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [job, setJob] = useState<BulkJob | null>(null);
  const [progress, setProgress] = useState<BulkProgress>(notStarted);
  const run = (confirmed: BulkJob): void => {
    setJob(confirmed);
    void dispatch(runBulk(confirmed, progress, setProgress));
  };
  const title = t(`transition.${transition}`);
  const close = (): void => onClose(job !== null);
  const running = job !== null && progress.state === 'running';
  return (
    <SheetModal title={title} onClose={running ? () => undefined : close}>
      {job ? (
        <BulkRunSheet
          title={title}
          total={total}
          progress={progress}
          onResume={() => run(job)}
          onClose={close}
        />
      ) : (
        <TransitionSheet
          transition={transition}
          subject={t('bulk.subject', {count: total})}
          centres={centresOf(pending)}
          startSlot={transition === 'scheduled' ? eachPreferred : null}
          onConfirm={input => run({...pending, input})}
          onClose={close}
        />
      )}
    </SheetModal>
  );
}
