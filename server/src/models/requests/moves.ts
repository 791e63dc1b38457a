import {
  defaultSlot,
  fieldError,
  actorRolesOf,
  planTestTransition,
  checkTransition,
  type Actor,
  type BulkResult,
  type BulkTransition,
  type Day,
  type FieldError,
  type ActorRole,
  type ProblemCode,
  type RequestDetail,
  type RequestKind,
  type Role,
  type Status,
  type TestTransition,
} from '@covid-health/domain';

import {changeRequests, type Change} from './changes';
import {makeClockMoveOf} from './clockMoves';
import {readRequest} from './details';
import type {Standing} from './standings';
import type {Moment} from '../../clock';
import {HttpError, found, invalid} from '../../httpError';
import type {Store} from '../store';

export type AskedMove = Omit<TestTransition, 'status'> & {status?: Status | null};

type Refused = {outcome: 'refused'; code: ProblemCode; error?: FieldError};
type Plan =
  | {outcome: 'status' | 'moved'; status: Status; slotDate?: Day | null}
  | {outcome: 'unchanged'}
  | Refused;

/** An officer acting on their own request in another district does so as a citizen. */
export function authorOf(caller: Actor, actorRoles: ActorRole[]): {byUserId: string; byRole: Role} {
  return {byUserId: caller.id, byRole: actorRoles.includes('staff') ? caller.role : 'citizen'};
}

function planOf(
  kind: RequestKind,
  record: Standing,
  asked: AskedMove,
  actorRoles: ActorRole[],
  today: Day,
): Plan {
  if ('centreActive' in record)
    return planTestTransition(record, asked as TestTransition, actorRoles, today);
  const status = asked.status ?? record.status;
  const code = checkTransition(kind, record.status, status, actorRoles);
  return code ? {outcome: 'refused', code} : {outcome: 'status', status};
}

function decideMove(
  caller: Actor,
  kind: RequestKind,
  record: Standing,
  asked: AskedMove,
  now: Moment,
): Change[] | Refused {
  const actorRoles = actorRolesOf(caller, record);
  const plan = planOf(kind, record, asked, actorRoles, now.today);
  if (plan.outcome === 'refused' && plan.code === 'forbidden') return plan;
  if ((asked.ifVersion ?? record.version) !== record.version) {
    return {outcome: 'refused', code: 'wrong_state'};
  }
  if (plan.outcome === 'refused') return plan;
  if (plan.outcome === 'unchanged') return [];

  const {status, slotDate} = plan;
  const isScheduling = status === 'scheduled';
  const move = {from: record.status, to: status, slotDate: isScheduling ? slotDate : null};
  return [
    {
      record,
      at: now.iso,
      set: {status, slotDate},
      event: {kind: 'status', ...move, note: asked.note, ...authorOf(caller, actorRoles)},
      push: plan.outcome,
      alert: actorRoles.includes('staff') && (isScheduling || status === 'cancelled'),
    },
  ];
}

export async function moveRequest<Kind extends RequestKind>(
  store: Store,
  caller: Actor,
  kind: Kind,
  id: string,
  asked: AskedMove,
): Promise<RequestDetail<Kind>> {
  await makeClockMoveOf(store, kind, id);
  await changeRequests<RequestKind>(store, kind, [id], ([record]) => {
    const decision = decideMove(caller, kind, found(record), asked, store.clock.now());
    if (Array.isArray(decision)) return decision;
    throw decision.error ? invalid([decision.error]) : new HttpError(decision.code);
  });
  return readRequest(store, caller, kind, id);
}

/** A test that is already on the day asked for counts as changed, though nothing is written. */
export async function moveTests(
  store: Store,
  caller: Actor,
  {ids, ifVersions, ...asked}: BulkTransition,
): Promise<BulkResult> {
  const now = store.clock.now();
  if ((asked.slotDate ?? now.today) < now.today)
    throw invalid([fieldError('slotDate', 'day_past')]);
  const {status, note} = asked;
  const versions = new Map(
    Object.entries(ifVersions ?? {}).map(([id, version]) => [id.toLowerCase(), version]),
  );
  const refusals = new Map<string, ProblemCode | null>(ids.map(id => [id, 'not_found']));
  await changeRequests(store, 'test', ids, tests =>
    tests.flatMap(test => {
      const slotDate = asked.slotDate ?? defaultSlot(test, now.today);
      const ifVersion = versions.get(test.id) ?? asked.ifVersion;
      const decision = decideMove(caller, 'test', test, {status, note, slotDate, ifVersion}, now);
      refusals.set(test.id, Array.isArray(decision) ? null : decision.code);
      return Array.isArray(decision) ? decision : [];
    }),
  );
  return {
    changed: [...refusals].flatMap(([id, code]) => (code ? [] : [id])),
    refused: [...refusals].flatMap(([id, code]) => (code ? [{id, code}] : [])),
  };
}
