import {takesAdditions, type Actor, type RequestDetail, type Ticket} from '@covid-health/domain';

import {changeRequests, type Account} from './changes';
import {readRequest} from './details';
import {countAction} from './tally';
import {HttpError, found} from '../../httpError';
import {readImage, replaceImage} from '../images';
import {requireMovers} from '../scope';
import type {Caller} from '../sessions';
import type {Store} from '../store';

function requireRoomForPhoto(
  caller: Actor,
  ticket: Pick<Ticket, 'userId' | 'districtId' | 'status'>,
): void {
  if (!requireMovers(caller, ticket).includes('owner')) throw new HttpError('forbidden');
  if (!takesAdditions('ticket', ticket.status)) throw new HttpError('wrong_state');
}

/**
 * A second photo replaces the first, which makes a retry safe. Each counts as one of the day's
 * replies. `receive` is costly, so it is called only once the photo looks sure to be accepted.
 */
export async function attachPhoto(
  store: Store,
  caller: Caller,
  id: string,
  receive: () => Promise<Buffer>,
): Promise<RequestDetail<'ticket'>> {
  requireRoomForPhoto(caller, await readRequest(store, caller, 'ticket', id));
  countAction(store, caller, 'replies');
  const jpeg = await receive();
  await changeRequests(store, 'ticket', [id], async ([ticket], {tx, accounts}) => {
    const record = found(ticket);
    requireRoomForPhoto(caller, record);
    const tally = countAction(store, accounts.get(caller.id) as Account, 'replies');
    const photoKey = await replaceImage(tx, record.photoKey, jpeg);
    return [{record, at: store.clock.now().iso, set: {photoKey}, tally}];
  });
  return readRequest(store, caller, 'ticket', id);
}

export async function readPhoto(store: Store, caller: Actor, id: string): Promise<Buffer> {
  const {photoKey} = await readRequest(store, caller, 'ticket', id);
  return readImage(store.db, photoKey);
}
