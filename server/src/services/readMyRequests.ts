import {
  allowanceOf,
  isOpen,
  myRequestsPageSize as pageSize,
  type MyRequests,
  type OlderRequests,
  type Registration,
  type RequestKind,
} from '@covid-health/domain';

import {applyAllTimedTransitions} from './applyTimedTransitions';
import {formatCursor, isTransitionDue, versionSeen, type Cursor} from './pollCursors';
import {toRecords} from './requestViews';
import {found} from '../httpError';
import {listPushes} from '../models/pushes';
import {listOpenTestsBefore} from '../models/registrations';
import {listNewestRequests, listRequestsBefore, type RequestRow} from '../models/requests';
import type {Caller} from '../models/sessions';
import {findUser, type Account} from '../models/users';
import type {Store} from '../store';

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
