import {
  actorRolesOf,
  bulkIdsOf,
  defaultSlot,
  planTestTransition,
  type Actor,
  type BulkResult,
  type BulkTransition,
  type FieldError,
  type ProblemCode,
  type RequestDetail,
  type TestTransition,
} from '@covid-health/domain';

import {withLockedRequests, type RequestChange} from './changeRequests';
import {authorOf, requireActorRoles} from './permissions';
import {readRequest, toRecords} from './readRequest';
import {unlessRepeat, withSend, type Send} from './sends';
import {toIso} from '../db/columns';
import type {Db} from '../db/database';
import {HttpError, found, invalid, invalidAt} from '../httpError';
import {findLastChangeVersions} from '../models/events';
import type {TestRow} from '../models/registrations';
import {findRequests} from '../models/requests';
import {upsertAlerts} from '../models/smsAlerts';
import type {Store} from '../store';

/** How long phones have to receive a push before it is texted. */
const alertAfterMs = 30_000;

type Errors = Map<string, {code: ProblemCode; error?: FieldError}>;

/** Those that have changed since their author saw them. A reply alone does not count. */
async function findOutdated(
  tx: Db,
  tests: TestRow[],
  versionSeen: (test: TestRow) => number | null | undefined,
): Promise<Set<string>> {
  const differing = tests.filter(test => (versionSeen(test) ?? test.version) !== test.version);
  const lastChanges = await findLastChangeVersions(
    tx,
    differing.map(({id}) => id),
  );
  const outdated = differing.filter(test => {
    const seen = versionSeen(test) ?? test.version;
    return seen > test.version || seen < (lastChanges.get(test.id) ?? 0);
  });
  return new Set(outdated.map(({id}) => id));
}

/** Resolves to why each test that could not change did not. */
function applyTransitions(
  store: Store,
  actor: Actor,
  ids: string[],
  transitionOf: (test: TestRow) => TestTransition,
): Promise<Errors> {
  return withLockedRequests(store, 'test', ids, async ({tx, requests, save}) => {
    const now = store.clock.now();
    const errors: Errors = new Map(ids.map(id => [id, {code: 'not_found'}]));
    const changes: RequestChange<'test'>[] = [];
    const alertedIds = new Set<string>();

    const outdatedIds = await findOutdated(tx, requests, test => transitionOf(test).ifVersion);

    for (const test of await toRecords(tx, 'test', requests)) {
      const asked = transitionOf(test);
      const actorRoles = actorRolesOf(actor, test);
      const state = {...test, centreActive: test.facility.active};
      const plan = planTestTransition(state, asked, actorRoles, now.today);
      const isForbidden = plan.outcome === 'refused' && plan.code === 'forbidden';
      const isStale = outdatedIds.has(test.id);
      if (isStale && !isForbidden) errors.set(test.id, {code: 'wrong_state'});
      else if (plan.outcome === 'refused') errors.set(test.id, plan);
      else errors.delete(test.id);
      if (isStale || plan.outcome === 'refused') continue;
      if (plan.outcome === 'unchanged') {
        const event = {kind: 'reply' as const, note: asked.note, ...authorOf(actor, actorRoles)};
        if (asked.note) changes.push({request: test, at: now.iso, event, push: 'reply'});
        continue;
      }

      const {status, slotDate} = plan;
      const isScheduling = status === 'scheduled';
      const transition = {from: test.status, to: status, slotDate: isScheduling ? slotDate : null};
      changes.push({
        request: test,
        at: now.iso,
        set: {status, slotDate},
        event: {kind: 'status', ...transition, note: asked.note, ...authorOf(actor, actorRoles)},
        push: plan.outcome,
      });
      if (actorRoles.includes('staff') && (isScheduling || status === 'cancelled')) {
        alertedIds.add(test.id);
      }
    }

    const pushes = await save(changes);
    const dueAt = toIso(now.ms + alertAfterMs);
    const alerts = pushes
      .filter(({entityId}) => store.smsAlerts && alertedIds.has(entityId))
      .map(({entityId, userId, accountVersion}) => ({
        registrationId: entityId,
        userId,
        accountVersion,
        dueAt,
        tries: 0,
      }));
    await upsertAlerts(tx, alerts);
    return errors;
  });
}

export async function transitionTest(
  store: Store,
  actor: Actor,
  id: string,
  transition: TestTransition,
): Promise<RequestDetail<'test'>> {
  const refused = (await applyTransitions(store, actor, [id], () => transition)).get(id);
  if (refused) throw refused.error ? invalid([refused.error]) : new HttpError(refused.code);
  return readRequest(store, actor, 'test', id);
}

/** A test that is already on the day asked for counts as changed, though nothing is written. */
export async function transitionTests(
  store: Store,
  actor: Actor,
  bulk: BulkTransition,
): Promise<BulkResult> {
  const {ifVersions, ...asked} = bulk;
  const ids = bulkIdsOf(bulk);
  const {today} = store.clock.now();
  if ((asked.slotDate ?? today) < today) throw invalidAt('slotDate', 'day_past');
  const errors = await applyTransitions(store, actor, ids, test => ({
    ...asked,
    slotDate: asked.slotDate ?? defaultSlot(test, today),
    ifVersion: ifVersions?.[test.id] ?? asked.ifVersion,
  }));
  return {
    changed: ids.filter(id => !errors.has(id)),
    refused: [...errors].map(([id, {code}]) => ({id, code})),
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
  return unlessRepeat(
    store,
    send,
    () => withSend(store, send, write, bulkResult => ({bulkResult})),
    async earlier => {
      const result = found(earlier.bulkResult);
      const changed = await findRequests(store.db, 'test', result.changed);
      for (const test of changed) requireActorRoles(actor, test);
      return result;
    },
  );
}
