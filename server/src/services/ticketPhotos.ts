import {takesAdditions, type Actor, type RequestDetail, type Ticket} from '@covid-health/domain';

import {countAction} from './dailyCaps';
import {withLockedRequests} from './lockedRequests';
import {requireActorRoles} from './permissions';
import {readRequest} from './readRequest';
import {HttpError, found} from '../httpError';
import {deleteImage, findImage, insertImage} from '../models/images';
import type {Caller} from '../models/sessions';
import type {Store} from '../store';

function requireRoomForPhoto(
  actor: Actor,
  ticket: Pick<Ticket, 'userId' | 'districtId' | 'status'>,
): void {
  if (!requireActorRoles(actor, ticket).includes('owner')) throw new HttpError('forbidden');
  if (!takesAdditions('ticket', ticket.status)) throw new HttpError('wrong_state');
}

/**
 * A second photo replaces the first, which makes a retry safe. Each counts as one of the day's
 * replies. `receive` is costly, so it is called only once the photo looks sure to be accepted.
 */
export async function attachPhoto(
  store: Store,
  actor: Caller,
  id: string,
  receive: () => Promise<Buffer>,
): Promise<RequestDetail<'ticket'>> {
  requireRoomForPhoto(actor, await readRequest(store, actor, 'ticket', id));
  countAction(store, actor, 'replies');
  const jpeg = await receive();
  await withLockedRequests(store, 'ticket', [id], async ({tx, requests, ownerOf, save}) => {
    const request = found(requests[0]);
    requireRoomForPhoto(actor, request);
    const ownerTally = countAction(store, found(ownerOf(request)), 'replies');
    const photoKey = await insertImage(tx, jpeg);
    await save([{request, at: store.clock.now().iso, set: {photoKey}, ownerTally}]);
    await deleteImage(tx, request.photoKey);
  });
  return readRequest(store, actor, 'ticket', id);
}

export async function readPhoto(store: Store, actor: Actor, id: string): Promise<Buffer> {
  const {photoKey} = await readRequest(store, actor, 'ticket', id);
  return found(await findImage(store.db, photoKey));
}
