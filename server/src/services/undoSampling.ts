import {
  canUndoSampling,
  openChangeRequestOf,
  type Actor,
  type RequestDetail,
} from '@covid-health/domain';

import {withLockedRequests} from './lockedRequests';
import {findOutdatedIds} from './outdatedTests';
import {authorOf, requireDistrict} from './permissions';
import {readRequest} from './readRequest';
import {HttpError, found} from '../httpError';
import {listEventsOf, markSamplingsUndone} from '../models/events';
import type {Store} from '../store';

/**
 * It mends a slip, and is no transition of the state machine. The timeline keeps both, and a request
 * for a change that the sampling had settled is open again.
 */
export async function undoSampling(
  store: Store,
  actor: Actor,
  id: string,
  {ifVersion}: {ifVersion?: number | null},
): Promise<RequestDetail<'test'>> {
  await withLockedRequests(store, 'test', [id], async ({tx, requests, save}) => {
    const test = found(requests[0]);
    requireDistrict(actor, test.districtId);
    const now = store.clock.now();
    const outdated = await findOutdatedIds(tx, [test], () => ifVersion);
    if (!canUndoSampling(test, now.ms) || outdated.has(id)) throw new HttpError('wrong_state');

    const undo = {
      kind: 'status',
      from: 'sampled',
      to: 'scheduled',
      slotDate: test.slotDate,
    } as const;
    const earlier = (await listEventsOf(tx, id)).map(({event}) => event);
    const changeRequest = openChangeRequestOf([...earlier, undo]);
    await markSamplingsUndone(tx, id);
    await save([
      {
        request: test,
        at: now.iso,
        set: {status: 'scheduled', sampledAt: null, changeRequest},
        event: {...undo, ...authorOf(actor, ['staff'])},
        push: 'status',
      },
    ]);
  });
  return readRequest(store, actor, 'test', id);
}
