import {centreChangeFor, centreSchema, waitingStatuses, type Centre} from '@covid-health/domain';
import {isDeepStrictEqual} from 'node:util';

import {saveTestChanges, type TestChange} from './alerts';
import {withLockedRequests} from './lockedRequests';
import {lockOwnersWaitingAt, listWaitingTests, type TestRow} from '../models/registrations';
import {raiseAccountVersions} from '../models/users';
import type {Store} from '../store';

/** As residents see it: `active` is false when its district is deactivated too. */
export interface CentreEdit {
  before: Centre;
  after: Centre;
}

const passFields = centreSchema.keyof().options.filter(field => field !== 'dailyCapacity');

/**
 * Refreshes the pass of everyone waiting on these centres, and pushes to those who must not go, may
 * go again, or must go elsewhere. Call it in the edit's transaction, with the district locked.
 */
export async function notifyCentreChanges(store: Store, edits: CentreEdit[]): Promise<void> {
  const visible = edits.filter(({before, after}) =>
    passFields.some(field => !isDeepStrictEqual(before[field], after[field])),
  );
  if (visible.length === 0) return;
  const editsById = new Map(visible.map(edit => [edit.after.id, edit]));
  const centreIds = [...editsById.keys()];

  const owners = await lockOwnersWaitingAt(store.db, centreIds);
  const {iso: at, today} = store.clock.now();
  const centreChangeOf = (
    test: Pick<TestRow, 'facilityId' | 'slotDate' | 'status'>,
  ): ReturnType<typeof centreChangeFor> => {
    const edit = editsById.get(test.facilityId);
    return edit && waitingStatuses.includes(test.status)
      ? centreChangeFor(test, edit, today)
      : null;
  };
  const toTell = (await listWaitingTests(store.db, centreIds)).filter(
    test => test.userId && centreChangeOf(test),
  );

  const toldIds = new Set(toTell.map(({userId}) => userId));
  const onlyRefreshed = owners.filter(({id}) => !toldIds.has(id));
  await raiseAccountVersions(store.db, onlyRefreshed);
  store.afterChange(onlyRefreshed.map(({id}) => id));

  await withLockedRequests(
    store,
    'test',
    toTell.map(({id}) => id),
    locked => {
      const changes = locked.requests.flatMap((test): TestChange[] => {
        const centreChange = centreChangeOf(test);
        const news = {from: test.status, to: test.status, slotDate: test.slotDate, centreChange};
        return centreChange ? [{request: test, at, push: 'centre', news, alert: 'centre'}] : [];
      });
      return saveTestChanges(store, locked, changes);
    },
  );
}
