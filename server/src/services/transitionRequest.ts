import {
  actorRolesOf,
  checkTransition,
  timedTransitionDueMs,
  type Actor,
  type RequestDetail,
  type Status,
} from '@covid-health/domain';

import {applyTimedTransitions} from './applyTimedTransitions';
import {withLockedRequests} from './lockedRequests';
import {authorOf} from './permissions';
import {readRequest} from './readRequest';
import {requireVersion} from './versions';
import {toIso} from '../db/columns';
import {HttpError, found} from '../httpError';
import type {RequestRow} from '../models/requests';
import type {Store} from '../store';

export type PlainKind = 'declaration' | 'ticket';

export interface Transition {
  status: Status<PlainKind>;
  note?: string | null;
  ifVersion?: number | null;
}

/** Gives a declaration or a ticket its next status. Tests have `transitionTests`. */
export async function transitionRequest<Kind extends PlainKind>(
  store: Store,
  actor: Actor,
  {kind, id}: {kind: Kind; id: string},
  {status, note, ifVersion}: Transition,
): Promise<RequestDetail<Kind>> {
  await applyTimedTransitions(store, kind, {id});
  await withLockedRequests<PlainKind, void>(store, kind, [id], async ({requests, save}) => {
    const request = found(requests[0]);
    const actorRoles = actorRolesOf(actor, request);
    const code = checkTransition(kind, request.status, status, actorRoles);
    if (code) throw new HttpError(code);
    requireVersion(request, ifVersion);

    const now = store.clock.now();
    const dueMs = timedTransitionDueMs({...request, status}, now.ms, store.clock.startOfDayMs);
    const timedTransitionAt = dueMs === null ? null : toIso(dueMs);
    const author = authorOf(actor, actorRoles);
    await save([
      {
        request,
        at: now.iso,
        set: {status, timedTransitionAt} as Partial<RequestRow<PlainKind>>,
        event: {kind: 'status', from: request.status, to: status, note, ...author},
        push: 'status',
      },
    ]);
  });
  return readRequest(store, actor, kind, id);
}
