import {centreChangeFor, centreSchema, waitingStatuses, type Centre} from '@covid-health/domain';
import {isDeepStrictEqual} from 'node:util';

import {saveTestChanges, type TestChange} from './alerts';
import {inSteps, stepSize} from './inSteps';
import {withLockedRequests} from './lockedRequests';
import {
  advanceCentreEdit,
  deleteCentreEdit,
  insertCentreEdits,
  lockOldestCentreEdit,
} from '../models/centreEdits';
import {listNextWaitingTests} from '../models/registrations';
import {raiseAccountVersions} from '../models/users';
import {inOneTransaction, type Store, type TransactionStore} from '../store';

/** As residents see it: `active` is false when its district is deactivated too. */
export interface CentreEdit {
  before: Centre;
  after: Centre;
}

const passFields = centreSchema.keyof().options.filter(field => field !== 'dailyCapacity');

/** Pushes to those who must not go, may go again or must go elsewhere. The rest get a fresh pass. */
function announceTo(store: Store, testIds: string[], edit: CentreEdit): Promise<void> {
  return withLockedRequests(store, 'test', testIds, async locked => {
    const {iso: at, today} = store.clock.now();
    const waiting = locked.requests.filter(
      test =>
        test.userId && test.facilityId === edit.after.id && waitingStatuses.includes(test.status),
    );
    const changes = waiting.flatMap((test): TestChange[] => {
      const centreChange = centreChangeFor(test, edit, today);
      const news = {from: test.status, to: test.status, slotDate: test.slotDate, centreChange};
      return centreChange ? [{request: test, at, push: 'centre', news, alert: 'centre'}] : [];
    });
    await saveTestChanges(store, locked, changes);

    const pushedTo = new Set(changes.map(({request}) => request.userId));
    const others = waiting.flatMap(test =>
      pushedTo.has(test.userId) ? [] : (locked.ownerOf(test) ?? []),
    );
    await raiseAccountVersions(store.db, [...new Set(others)]);
    store.afterChange(others.map(({id}) => id));
  });
}

/** A few at a time, since a centre can have thousands waiting. A job finishes what a crash left. */
export function announceCentreEdits(outer: Store, districtId?: string): Promise<void> {
  return inSteps(() =>
    inOneTransaction(outer, async store => {
      const edit = await lockOldestCentreEdit(store.db, districtId);
      if (!edit) return false;
      const tests = await listNextWaitingTests(store.db, edit.after.id, {
        afterArrival: edit.doneUpTo,
        limit: stepSize,
      });
      await announceTo(
        store,
        tests.map(({id}) => id),
        edit,
      );
      const last = tests[stepSize - 1];
      await (last
        ? advanceCentreEdit(store.db, edit.id, last.arrival)
        : deleteCentreEdit(store.db, edit.id));
      return true;
    }),
  );
}

/** Stores the edits with the transaction that makes them, and announces them once it has committed. */
export async function recordCentreEdits(
  store: TransactionStore,
  districtId: string,
  edits: CentreEdit[],
): Promise<void> {
  const visible = edits.filter(({before, after}) =>
    passFields.some(field => !isDeepStrictEqual(before[field], after[field])),
  );
  if (visible.length === 0) return;
  const rows = visible.map(({before, after}) => ({
    districtId,
    before: centreSchema.parse(before),
    after: centreSchema.parse(after),
  }));
  await insertCentreEdits(store.db, rows);
  store.afterCommit(committed => announceCentreEdits(committed, districtId));
}
