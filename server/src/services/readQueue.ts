import {
  bulkLimit,
  defaultPageSize,
  openStatuses,
  parseSearch,
  statuses,
  untoldStatuses,
  type Actor,
  type QueueCounts,
  type QueueFilters,
  type QueuePage,
  type QueueQuery,
  type RequestKind,
  type Selection,
} from '@covid-health/domain';

import {applyTimedTransitions} from './applyTimedTransitions';
import {districtInScope} from './permissions';
import {toQueueRows} from './requestViews';
import {countQueue, listQueue, listQueueVersions, type QueueMatch} from '../models/queues';
import type {Store} from '../store';

/** What the filters match, held to the actor's district. */
async function matchFor<Kind extends RequestKind>(
  {db, clock}: Store,
  actor: Actor,
  kind: Kind,
  {q, ...filters}: QueueFilters,
): Promise<QueueMatch & {kind: Kind}> {
  return {
    ...filters,
    kind,
    today: clock.now().today,
    districtId: await districtInScope(db, actor, filters),
    search: q ? parseSearch(kind, q) : undefined,
  };
}

export async function readQueue<Kind extends RequestKind>(
  store: Store,
  actor: Actor,
  kind: Kind,
  query: QueueQuery,
): Promise<QueuePage<Kind>> {
  const match = await matchFor(store, actor, kind, query);
  await applyTimedTransitions(store, kind, {districtId: match.districtId});
  const limit = query.limit ?? defaultPageSize;
  const rows = await listQueue(store.db, match, {
    statuses: query.status ?? statuses[kind],
    afterArrival: Number(query.cursor ?? 0),
    limit: limit + 1,
  });
  const items = await toQueueRows(store, kind, rows.slice(0, limit));
  return {items, next: rows.length > limit ? String(rows[limit - 1]?.arrival) : null};
}

export async function selectTests(
  store: Store,
  actor: Actor,
  query: QueueQuery,
): Promise<Selection> {
  const rows = await listQueueVersions(store.db, await matchFor(store, actor, 'test', query), {
    statuses: query.status ?? statuses.test,
    afterArrival: 0,
    limit: bulkLimit + 1,
  });
  const versions = rows.slice(0, bulkLimit).map(({id, version}) => [id, version]);
  return {versions: Object.fromEntries(versions), more: rows.length > bulkLimit};
}

/** How many match in each status; by default, in each that can still need staff. */
export async function countRequests(
  store: Store,
  actor: Actor,
  kind: RequestKind,
  query: QueueQuery,
): Promise<QueueCounts> {
  const match = await matchFor(store, actor, kind, query);
  const counts = (query.status ?? (query.untold ? untoldStatuses : openStatuses[kind])).map(
    async status => [status, await countQueue(store.db, match, status)] as const,
  );
  return Object.fromEntries(await Promise.all(counts));
}
