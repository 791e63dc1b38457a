import {nextStatuses, type RequestKind} from '@covid-health/domain';
import {setTimeout as sleep} from 'node:timers/promises';

import {withLockedRequests, type RequestChange} from './lockedRequests';
import {findTimedOutIds, type RequestRow, type RequestScope} from '../models/requests';
import type {Store} from '../store';

const timedKinds: readonly RequestKind[] = ['declaration', 'ticket'];
const batchSize = 250;
// The embedded database shares the server's thread, and answers nobody else unless left alone.
const restMs = 20;

function dueTransition(
  kind: RequestKind,
  request: RequestRow,
  now: string,
): RequestChange<RequestKind>[] {
  const {status: from, timedTransitionAt: at} = request;
  const [to] = nextStatuses(kind, from, ['clock']);
  // Another server may have applied it since it was found.
  if (!to || !at || at > now) return [];
  const set = {status: to, timedTransitionAt: null} as Partial<RequestRow>;
  return [{request, at, set, event: {kind: 'status', from, to}, push: 'status'}];
}

/** Reads and writes call this first for what they touch, so none depends on a job being on time. */
export async function applyTimedTransitions(
  store: Store,
  kind: RequestKind,
  scope: RequestScope = {},
): Promise<void> {
  if (!timedKinds.includes(kind)) return;
  const now = store.clock.now().iso;
  const ids = await findTimedOutIds(store.db, kind, scope, {now, limit: batchSize});
  if (ids.length === 0) return;
  await withLockedRequests(store, kind, ids, ({requests, save}) =>
    save(requests.flatMap(request => dueTransition(kind, request, now))),
  );
  if (ids.length < batchSize) return;
  await sleep(restMs);
  await applyTimedTransitions(store, kind, scope);
}

export async function applyAllTimedTransitions(store: Store, scope?: RequestScope): Promise<void> {
  for (const kind of timedKinds) await applyTimedTransitions(store, kind, scope);
}
