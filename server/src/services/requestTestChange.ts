import {
  closedDayErrors,
  dayErrors,
  isMovable,
  registrationDayRules,
  validForm,
  type Actor,
  type ChangeRequestInput,
  type RequestDetail,
} from '@covid-health/domain';

import {countAction} from './dailyCaps';
import {errorIf, requireValid} from './forms';
import {withLockedRequests} from './lockedRequests';
import {authorOf, requireActorRoles} from './permissions';
import {readRequest} from './readRequest';
import {HttpError, found} from '../httpError';
import {findCentre} from '../models/centres';
import type {Store} from '../store';

/** The test stands until staff answer. A second request replaces the first. */
export async function requestTestChange(
  store: Store,
  actor: Actor,
  id: string,
  input: ChangeRequestInput,
): Promise<RequestDetail<'test'>> {
  await withLockedRequests(store, 'test', [id], async ({tx, requests, ownerOf, save}) => {
    const test = found(requests[0]);
    if (!requireActorRoles(actor, test).includes('owner')) throw new HttpError('forbidden');
    if (!isMovable(test.status)) throw new HttpError('wrong_state');

    const now = store.clock.now();
    const {preferredDate, note} = requireValid(validForm(input), [
      ...dayErrors(registrationDayRules, input, now.today),
      ...closedDayErrors(await findCentre(tx, test.facilityId), input.preferredDate, now),
      ...errorIf(input.preferredDate === test.slotDate, 'preferredDate', 'same_day'),
    ]);
    await save([
      {
        request: test,
        at: now.iso,
        set: {changeRequest: {preferredDate}},
        event: {
          kind: 'change_request',
          slotDate: preferredDate,
          note,
          ...authorOf(actor, ['owner']),
        },
        ownerTally: countAction(store, found(ownerOf(test)), 'replies'),
      },
    ]);
  });
  return readRequest(store, actor, 'test', id);
}
