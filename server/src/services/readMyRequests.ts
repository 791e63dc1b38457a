import {allowanceOf, type Day, type MyRequests} from '@covid-health/domain';

import {applyAllTimedTransitions, hasTimedTransitionDue} from './applyTimedTransitions';
import {toRecords} from './readRequest';
import {found} from '../httpError';
import {listPushes} from '../models/pushes';
import {listRequestsOf} from '../models/requests';
import {deleteReceivedAlerts} from '../models/smsAlerts';
import {findUser, type Account} from '../models/users';
import type {Store} from '../store';

/** The day is part of it because the allowance changes at midnight with nothing written. */
export interface Cursor {
  version: number;
  day: Day;
}

/** One that this server could not have made is no cursor, and gets everything afresh. */
export function parseCursor(text: string | null | undefined): Cursor | null {
  const [, version, day] = /^(\d{1,9})\.([\d-]{10})$/.exec(text ?? '') ?? [];
  return day ? {version: Number(version), day} : null;
}

/** A poll's cursor shows which pushes a device has, and those need no text. */
export async function noteReceived(store: Store, owner: Account, since: Cursor): Promise<void> {
  // A cursor from ahead of the account, as after a restore, proves nothing about its pushes.
  if (store.smsAlerts && since.version <= owner.version) {
    await deleteReceivedAlerts(store.db, owner.id, since.version);
  }
}

export async function hasNews(store: Store, owner: Account, since: Cursor): Promise<boolean> {
  if (owner.version !== since.version || store.clock.now().today !== since.day) return true;
  return hasTimedTransitionDue(store, owner.id);
}

/** The owner was read first, so the lists are never behind the cursor, and no push is skipped. */
export async function readMyRequests(
  store: Store,
  owner: Account,
  since: Cursor | null,
): Promise<MyRequests> {
  const {db} = store;
  const {iso, today} = store.clock.now();
  const [tests, declarations, tickets, pushes] = await Promise.all([
    listRequestsOf(db, 'test', owner.id).then(rows => toRecords(db, 'test', rows)),
    listRequestsOf(db, 'declaration', owner.id),
    listRequestsOf(db, 'ticket', owner.id),
    since ? listPushes(db, owner.id, {after: since.version, upTo: owner.version}) : [],
  ]);
  if ([...declarations, ...tickets].some(({clockMoveAt}) => clockMoveAt && clockMoveAt <= iso)) {
    await applyAllTimedTransitions(store, {userId: owner.id});
    return readMyRequests(store, found(await findUser(db, owner.id)), since);
  }
  const allowance = allowanceOf(tests, today);
  return {tests, declarations, tickets, allowance, pushes, cursor: `${owner.version}.${today}`};
}
