import {canUndoSampling, type Actor, type RequestDetail} from '@covid-health/domain';

import {withLockedRequests} from './changeRequests';
import {authorOf, requireDistrict} from './permissions';
import {readRequest} from './readRequest';
import {HttpError, found} from '../httpError';
import {markSamplingsUndone} from '../models/events';
import type {Store} from '../store';

/** It mends a slip, and is no transition of the state machine. The timeline keeps both. */
export async function undoSampling(
  store: Store,
  actor: Actor,
  id: string,
): Promise<RequestDetail<'test'>> {
  await withLockedRequests(store, 'test', [id], async ({tx, requests, save}) => {
    const test = found(requests[0]);
    requireDistrict(actor, test.districtId);
    const now = store.clock.now();
    if (!canUndoSampling(test, now.ms)) throw new HttpError('wrong_state');

    await markSamplingsUndone(tx, id);
    const author = authorOf(actor, ['staff']);
    await save([
      {
        request: test,
        at: now.iso,
        set: {status: 'scheduled', sampledAt: null},
        event: {
          kind: 'status',
          from: 'sampled',
          to: 'scheduled',
          slotDate: test.slotDate,
          ...author,
        },
        push: 'status',
      },
    ]);
  });
  return readRequest(store, actor, 'test', id);
}
