import type {Actor, RequestDetail} from '@covid-health/domain';

import {withLockedRequests} from './lockedRequests';
import {requireDistrict} from './permissions';
import {readRequest} from './readRequest';
import {HttpError, found} from '../httpError';
import {deleteAlertsOf} from '../models/alerts';
import type {Store} from '../store';

/** The officer has phoned the resident, so no text is sent. */
export async function markTold(
  store: Store,
  actor: Actor,
  id: string,
  {ifVersion}: {ifVersion?: number | null},
): Promise<RequestDetail<'test'>> {
  await withLockedRequests(store, 'test', [id], async ({tx, requests}) => {
    const test = found(requests[0]);
    requireDistrict(actor, test.districtId);
    const [alert] = await deleteAlertsOf(tx, [id]);
    const seen = ifVersion ?? test.version;
    // They cannot have told of a change that they had not seen. Refusing puts the alert back.
    if (seen > test.version || seen < (alert?.requestVersion ?? 0))
      throw new HttpError('wrong_state');
  });
  return readRequest(store, actor, 'test', id);
}
