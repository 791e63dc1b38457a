import {dayMs} from '@covid-health/domain';

import type {LockedRequests, RequestChange} from './lockedRequests';
import {toIso} from '../db/columns';
import {deleteAlertsOf, deleteLapsedAlerts, upsertAlerts, type AlertRow} from '../models/alerts';
import type {Store} from '../store';

/** How long phones have to receive a push before it is texted. */
const textAfterMs = 30_000;
const giveUpAfterMs = dayMs;
/** A statement has a time limit, and a bulk change may be of 10,000 tests. */
const changesAtOnce = 2000;

export interface TestChange extends RequestChange<'test'> {
  /** `drop` is for a change after which an earlier alert would be false or useless. */
  alert?: AlertRow['kind'] | 'drop';
}

async function saveWithAlerts(
  store: Store,
  {tx, save}: LockedRequests<'test'>,
  changes: TestChange[],
): Promise<void> {
  const pushes = new Map((await save(changes)).map(push => [push.entityId, push]));
  const {ms, today} = store.clock.now();
  const times = {
    dueAt: store.smsAlerts ? toIso(ms + textAfterMs) : null,
    giveUpAt: toIso(ms + giveUpAfterMs),
  };

  const alerts = changes.flatMap(({request: test, set, alert: kind}) => {
    const push = pushes.get(test.id);
    if (!push || !kind || kind === 'drop') return [];
    const {userId, accountVersion} = push;
    const lastDay =
      set?.slotDate ?? test.slotDate ?? (test.preferredDate > today ? test.preferredDate : today);
    return [
      {
        registrationId: test.id,
        userId,
        accountVersion,
        requestVersion: test.version + 1,
        kind,
        lastDay,
        tries: 0,
        ...times,
      },
    ];
  });
  await upsertAlerts(tx, alerts);
  await deleteAlertsOf(
    tx,
    changes.flatMap(({request, alert}) => (alert === 'drop' ? [request.id] : [])),
  );
}

/** Saves changes to tests, and keeps track of which their residents have yet to be told of. */
export async function saveTestChanges(
  store: Store,
  locked: LockedRequests<'test'>,
  changes: TestChange[],
): Promise<void> {
  for (let start = 0; start < changes.length; start += changesAtOnce) {
    await saveWithAlerts(store, locked, changes.slice(start, start + changesAtOnce));
  }
}

export function forgetLapsedAlerts({db, clock}: Store): Promise<void> {
  return deleteLapsedAlerts(db, clock.now().today);
}
