import {
  allowanceOf,
  isOpen,
  myRequestsPageSize as pageSize,
  type Day,
  type MyRequests,
  type OlderRequests,
  type Registration,
  type RequestKind,
} from '@covid-health/domain';

import {applyAllTimedTransitions} from './applyTimedTransitions';
import {toRecords} from './requestViews';
import {found} from '../httpError';
import {deleteReceivedAlerts} from '../models/alerts';
import {listPushes} from '../models/pushes';
import {listOpenTestsBefore} from '../models/registrations';
import {listNewestRequests, listRequestsBefore, type RequestRow} from '../models/requests';
import type {Caller} from '../models/sessions';
import {findUser, type Account} from '../models/users';
import type {Store} from '../store';

export interface Cursor {
  version: number;
  /** Because the allowance changes at midnight with nothing written. */
  day: Day;
  /** Because a restore takes versions back, and they are then used again for other changes. */
  epoch: number;
}

/** One that this server could not have made is no cursor, and gets everything afresh. */
export function parseCursor(text: string | null | undefined): Cursor | null {
  const [, version, day, epoch = 0] =
    /^(\d{1,9})\.([\d-]{10})(?:\.(\d{1,9}))?$/.exec(text ?? '') ?? [];
  return day ? {version: Number(version), day, epoch: Number(epoch)} : null;
}

function formatCursor({version, epoch}: Account, today: Day): string {
  return epoch === 0 ? `${version}.${today}` : `${version}.${today}.${epoch}`;
}

/** The latest of the account's versions that the cursor's holder is sure to have. */
function versionSeen(owner: Account, since: Cursor): number {
  return since.epoch === owner.epoch ? since.version : Math.min(since.version, owner.epochVersion);
}

/** A poll's cursor shows which pushes a device has, so its holder has been told of those. */
export async function noteReceived(store: Store, owner: Caller, since: Cursor): Promise<void> {
  const version = versionSeen(owner, since);
  // A cursor from ahead of the account proves nothing about its pushes.
  if (version >= (owner.oldestAlertVersion ?? Infinity) && version <= owner.version) {
    await deleteReceivedAlerts(store.db, owner.id, version);
  }
}

function isTransitionDue({clock}: Store, {nextTimerAt}: Caller): boolean {
  return nextTimerAt !== null && nextTimerAt <= clock.now().iso;
}

export function hasNews(store: Store, owner: Caller, since: Cursor): boolean {
  const isBehind = owner.version !== since.version || owner.epoch !== since.epoch;
  return isBehind || store.clock.now().today !== since.day || isTransitionDue(store, owner);
}

/** `rows` has one more than a page if there are older ones. */
function pageOf<Row extends RequestRow>(rows: Row[]): {items: Row[]; next: string | null} {
  const items = rows.slice(0, pageSize);
  return {items, next: rows.length > pageSize ? String(items.at(-1)?.arrival) : null};
}

async function newestTests(
  store: Store,
  owner: Account,
): Promise<{items: (Registration & RequestRow<'test'>)[]; next: string | null}> {
  const {db} = store;
  const {items, next} = pageOf(await listNewestRequests(db, 'test', owner.id));
  const olderOpen = next ? await listOpenTestsBefore(db, owner.id, Number(next)) : [];
  return {items: await toRecords(store, 'test', [...items, ...olderOpen]), next};
}

/** The owner was read first, so the lists are never behind the cursor, and no push is skipped. */
export async function readMyRequests(
  store: Store,
  caller: Caller,
  since: Cursor | null,
): Promise<MyRequests> {
  const {db} = store;
  let owner: Account = caller;
  if (isTransitionDue(store, caller)) {
    await applyAllTimedTransitions(store, {userId: caller.id});
    owner = found(await findUser(db, caller.id));
  }
  const {today} = store.clock.now();
  const [tests, declarations, tickets, pushes] = await Promise.all([
    newestTests(store, owner),
    listNewestRequests(db, 'declaration', owner.id).then(pageOf),
    listNewestRequests(db, 'ticket', owner.id).then(pageOf),
    since ? listPushes(db, owner.id, {after: versionSeen(owner, since), upTo: owner.version}) : [],
  ]);
  return {
    tests: tests.items,
    declarations: await toRecords(store, 'declaration', declarations.items),
    tickets: await toRecords(store, 'ticket', tickets.items),
    older: {test: tests.next, declaration: declarations.next, ticket: tickets.next},
    allowance: allowanceOf(tests.items, today),
    pushes: pushes.map(push => ({...push, centreChange: push.centreChange ?? undefined})),
    cursor: formatCursor(owner, today),
  };
}

/** Open tests are left out, since `readMyRequests` gives them all. */
export async function readOlderRequests(
  store: Store,
  owner: Account,
  {kind, cursor}: {kind: RequestKind; cursor: string},
): Promise<OlderRequests> {
  await applyAllTimedTransitions(store, {userId: owner.id});
  const {items, next} = pageOf(await listRequestsBefore(store.db, kind, owner.id, Number(cursor)));
  const finished = items.filter(({status}) => kind !== 'test' || !isOpen(kind, status));
  return {items: await toRecords(store, kind, finished), next};
}
