import {
  actorRolesOf,
  bulkIdsOf,
  dayErrors,
  slotDayRules,
  tallyActions,
  type Actor,
  type BulkResult,
  type BulkTransition,
  type RequestDetail,
  type TestAction,
  type TestTransition,
} from '@covid-health/domain';

import {saveTestChanges, type TestChange} from './alerts';
import {withLockedRequests} from './changeRequests';
import type {VersionSeen} from './outdatedTests';
import {authorOf, requireActorRoles} from './permissions';
import {planTests, type PlannedTest, type TestPlan} from './planTests';
import {readRequest} from './readRequest';
import {requireUnusedKey, unlessRepeat, withSend, type Send} from './sends';
import {HttpError, found, invalid} from '../httpError';
import {lockDistrictsOfTests} from '../models/districts';
import {findRequests} from '../models/requests';
import {inOneTransaction, type Store} from '../store';

/** Anything that staff do to a test, or say about it, settles its resident's request for a change. */
function changeFor(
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
    const isCancelledByStaff = status === 'cancelled' && actorRoles.includes('staff');
    const laterAlert = isCancelledByStaff ? 'cancelled' : 'drop';
    const facilityId = status === 'closed' ? null : test.facilityId;
    return [
      {
        request: test,
        at,
        set: {status, changeRequest: null, sampledAt: status === 'sampled' ? at : test.sampledAt},
        event: {kind: 'status', from, to: status, facilityId, note, byUserId, byRole},
        push: 'status',
        alert: status === 'sampled' ? undefined : laterAlert,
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

function planAndSave(
  outer: Store,
  actor: Actor,
  ids: string[],
  change: {asked: TestTransition; versionSeen: VersionSeen},
): Promise<TestPlan> {
  const {status, note} = change.asked;
  return inOneTransaction(outer, async store => {
    // A district's places are given out by one officer at a time, on any number of servers.
    if (!status || status === 'scheduled') await lockDistrictsOfTests(store.db, ids);
    return withLockedRequests(store, 'test', ids, async locked => {
      const plan = await planTests(store, actor, locked.requests, change);
      const at = store.clock.now().iso;
      await saveTestChanges(
        store,
        locked,
        plan.planned.flatMap(each => changeFor(each, actor, {note, at})),
      );
      return plan;
    });
  });
}

/** Only a bulk change picks a submitted test's day by itself. */
export async function transitionTest(
  store: Store,
  actor: Actor,
  id: string,
  asked: TestTransition,
): Promise<RequestDetail<'test'>> {
  const {planned} = await planAndSave(store, actor, [id], {
    asked: {...asked, needsDay: true},
    versionSeen: () => asked.ifVersion,
  });
  const {action} = found(planned[0]);
  if (action.type === 'refuse')
    throw action.error ? invalid([action.error]) : new HttpError(action.code);
  return readRequest(store, actor, 'test', id);
}

function refusalCodeOf(action: TestAction | undefined): string | null {
  if (!action) return 'not_found';
  if (action.type !== 'refuse') return null;
  return action.error?.code === 'centre_closed' ? 'centre_closed' : action.code;
}

/** A test that is already where it is asked to be counts as changed, though nothing is written. */
export async function transitionTests(
  store: Store,
  actor: Actor,
  bulk: BulkTransition,
): Promise<BulkResult> {
  const errors = dayErrors(slotDayRules, bulk, store.clock.now().today);
  if (errors.length > 0) throw invalid(errors);

  const ids = bulkIdsOf(bulk);
  const versionSeen: VersionSeen = ({id}) => bulk.ifVersions?.[id] ?? bulk.ifVersion;
  const change = {asked: bulk, versionSeen};
  const {planned, ...summary} = bulk.dryRun
    ? await planTests(store, actor, await findRequests(store.db, 'test', ids), change)
    : await planAndSave(store, actor, ids, change);

  const actions = new Map(planned.map(({test, action}) => [test.id, action]));
  const outcomes = ids.map(id => ({id, code: refusalCodeOf(actions.get(id))}));
  return {
    changed: outcomes.flatMap(({id, code}) => (code ? [] : [id])),
    refused: outcomes.flatMap(({id, code}) => (code ? [{id, code}] : [])),
    ...summary,
    ...tallyActions(planned),
  };
}

/** A repeat gets the first call's ids and codes, if those tests are still the actor's to see. */
export function transitionTestsOnce(
  store: Store,
  actor: Actor,
  bulk: BulkTransition,
  send?: Send,
): Promise<BulkResult> {
  const write = (within: Store): Promise<BulkResult> => transitionTests(within, actor, bulk);
  if (bulk.dryRun) return write(store);
  return unlessRepeat(
    store,
    send,
    async () => {
      await requireUnusedKey(store, send);
      return withSend(store, send, write, bulkResult => ({bulkResult}));
    },
    async earlier => {
      const result = found(earlier.bulkResult);
      const changed = await findRequests(store.db, 'test', result.changed);
      for (const test of changed) requireActorRoles(actor, test);
      return result;
    },
  );
}
