import {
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

import {saveTestChanges} from './alerts';
import {withLockedRequests} from './lockedRequests';
import type {VersionSeen} from './outdatedTests';
import {requireActorRoles} from './permissions';
import {planTests, type TestPlan} from './planTests';
import {readRequest} from './readRequest';
import {requireUnusedKey, unlessRepeat, withSend, type Send} from './sends';
import {changesFor} from './testChanges';
import {HttpError, found, invalid} from '../httpError';
import {lockDistrictsOfTests} from '../models/districts';
import {findRequests} from '../models/requests';
import {inOneTransaction, type Store} from '../store';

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
        plan.planned.flatMap(each => changesFor(each, actor, {note, at})),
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

function errorCodeOf(action: TestAction | undefined): string | null {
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
  const outcomes = ids.map(id => ({id, code: errorCodeOf(actions.get(id))}));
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
