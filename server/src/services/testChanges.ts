// What is written for a planned test: its columns, its timeline entry, its push and its alert.
import {actorRolesOf, type Actor, type ActorRole, type Status} from '@covid-health/domain';

import type {TestChange} from './alerts';
import {authorOf} from './permissions';
import type {PlannedTest} from './planTests';

/** A sampling may be undone, so it leaves an earlier alert as it is. */
function alertAfter(status: Status<'test'>, actorRoles: ActorRole[]): TestChange['alert'] {
  if (status === 'sampled') return undefined;
  return status === 'cancelled' && actorRoles.includes('staff') ? 'cancelled' : 'drop';
}

/** Anything that staff do to a test, or say about it, settles its resident's request for a change. */
export function changesFor(
  {test, action, isCentreClosed}: PlannedTest,
  actor: Actor,
  {note, at}: {note?: string | null; at: string},
): TestChange[] {
  if (action.type === 'refuse') return [];
  const actorRoles = actorRolesOf(actor, test);
  const {byUserId, byRole} = authorOf(actor, actorRoles);
  const from = test.status;

  if (action.type === 'setStatus') {
    const {status} = action;
    const facilityId = status === 'closed' ? null : test.facilityId;
    return [
      {
        request: test,
        at,
        set: {status, changeRequest: null, sampledAt: status === 'sampled' ? at : test.sampledAt},
        event: {kind: 'status', from, to: status, facilityId, note, byUserId, byRole},
        push: 'status',
        alert: alertAfter(status, actorRoles),
      },
    ];
  }

  const facilityId = action.type === 'keep' ? test.facilityId : action.facilityId;
  const slotDate = action.type === 'place' ? action.day : test.slotDate;
  const isSameCentre = facilityId === test.facilityId;
  if (isSameCentre && slotDate === test.slotDate) {
    const event = {kind: 'reply' as const, note, byUserId, byRole};
    return note ? [{request: test, at, set: {changeRequest: null}, event, push: 'reply'}] : [];
  }
  const status = slotDate ? 'scheduled' : from;
  const isMove = status === from;
  return [
    {
      request: test,
      at,
      set: {status, facilityId, slotDate, changeRequest: null},
      event: {
        kind: 'status',
        from,
        to: status,
        slotDate,
        facilityId: isSameCentre ? null : facilityId,
        note,
        byUserId,
        byRole,
      },
      push: isMove ? 'moved' : 'status',
      alert: isMove ? 'moved' : 'scheduled',
      ...(!isSameCentre && {news: {centreChange: 'another'}}),
      ...(isCentreClosed && {news: {centreChange: 'closed'}, alert: 'centre'}),
    },
  ];
}
