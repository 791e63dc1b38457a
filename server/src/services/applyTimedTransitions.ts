import {nextStatuses, type RequestKind} from '@covid-health/domain';

import {inSteps, stepSize} from './inSteps';
import {withLockedRequests, type RequestChange} from './lockedRequests';
import {findTimedOutIds, type RequestRow, type RequestScope} from '../models/requests';
import type {Store} from '../store';

const timedKinds: readonly RequestKind[] = ['declaration', 'ticket'];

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
  await inSteps(async () => {
    const now = store.clock.now().iso;
    const ids = await findTimedOutIds(store.db, kind, scope, {now, limit: stepSize});
    if (ids.length === 0) return false;
    await withLockedRequests(store, kind, ids, ({requests, save}) =>
      save(requests.flatMap(request => dueTransition(kind, request, now))),
    );
    return ids.length === stepSize;
  });
}

export async function applyAllTimedTransitions(store: Store, scope?: RequestScope): Promise<void> {
  for (const kind of timedKinds) await applyTimedTransitions(store, kind, scope);
}
