import {
  mayReply,
  replyReopens,
  takesAdditions,
  type Actor,
  type RequestDetail,
  type RequestKind,
} from '@covid-health/domain';

import {applyTimedTransitions} from './applyTimedTransitions';
import {countOwnerAction} from './dailyCaps';
import {withLockedRequests, type RequestChange} from './lockedRequests';
import {authorOf, requireActorRoles} from './permissions';
import {readRequest} from './readRequest';
import {HttpError, found} from '../httpError';
import type {Store} from '../store';

export async function replyToRequest(
  store: Store,
  actor: Actor,
  {kind, id}: {kind: RequestKind; id: string},
  text: string,
): Promise<RequestDetail> {
  await applyTimedTransitions(store, kind, {id});
  await withLockedRequests(store, kind, [id], async ({requests, ownerOf, save}) => {
    const request = found(requests[0]);
    const actorRoles = requireActorRoles(actor, request);
    if (!mayReply(kind, actorRoles)) throw new HttpError('forbidden');
    if (!takesAdditions(kind, request.status)) throw new HttpError('wrong_state');

    const message = {note: text, ...authorOf(actor, actorRoles)};
    const change: Partial<RequestChange<RequestKind>> = replyReopens(
      kind,
      request.status,
      actorRoles,
    )
      ? {
          set: {status: 'open', timedTransitionAt: null},
          event: {kind: 'status', from: request.status, to: 'open', ...message},
          push: 'status',
        }
      : {
          // Staff's reply answers a resident's request for a change.
          set: kind === 'test' ? {changeRequest: null} : undefined,
          event: {kind: 'reply', ...message},
          push: actorRoles.includes('staff') ? 'reply' : undefined,
        };
    const ownerTally = countOwnerAction(store, ownerOf(request), actorRoles);
    await save([{request, at: store.clock.now().iso, ownerTally, ...change}]);
  });
  return readRequest(store, actor, kind, id);
}
