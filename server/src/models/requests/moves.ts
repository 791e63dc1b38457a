import {
  defaultSlot,
  faultAt,
  moversOf,
  planTestChange,
  refusalOfMove,
  type Actor,
  type BulkResult,
  type BulkTestChange,
  type Day,
  type Fault,
  type Mover,
  type ProblemCode,
  type RequestDetail,
  type RequestKind,
  type Role,
  type Status,
  type TestChange,
} from '@covid-health/domain';

import {changeRequests, type Change} from './changes';
import {makeClockMoveOf} from './clockMoves';
import {readRequest} from './details';
import type {Standing} from './standings';
import type {Moment} from '../../clock';
import {Refusal, found, invalid} from '../../refusal';
import type {Store} from '../store';

export type AskedMove = Omit<TestChange, 'status'> & {status?: Status | null};

type Refused = {outcome: 'refused'; code: ProblemCode; fault?: Fault};
type Plan =
  | {outcome: 'status' | 'moved'; status: Status; slotDate?: Day | null}
  | {outcome: 'unchanged'}
  | Refused;

/** An officer acting on their own request in another district does so as a citizen. */
export function authorOf(caller: Actor, movers: Mover[]): {byUserId: string; byRole: Role} {
  return {byUserId: caller.id, byRole: movers.includes('staff') ? caller.role : 'citizen'};
}

function planOf(
  kind: RequestKind,
  record: Standing,
  asked: AskedMove,
  movers: Mover[],
  today: Day,
): Plan {
  if ('centreActive' in record) return planTestChange(record, asked as TestChange, movers, today);
  const status = asked.status ?? record.status;
  const code = refusalOfMove(kind, record.status, status, movers);
  return code ? {outcome: 'refused', code} : {outcome: 'status', status};
}

function decideMove(
  caller: Actor,
  kind: RequestKind,
  record: Standing,
  asked: AskedMove,
  now: Moment,
): Change[] | Refused {
  const movers = moversOf(caller, record);
  const plan = planOf(kind, record, asked, movers, now.today);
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
      event: {kind: 'status', ...move, note: asked.note, ...authorOf(caller, movers)},
      push: plan.outcome,
      alert: movers.includes('staff') && (isScheduling || status === 'cancelled'),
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
    throw decision.fault ? invalid([decision.fault]) : new Refusal(decision.code);
  });
  return readRequest(store, caller, kind, id);
}

/** A test that is already on the day asked for counts as changed, though nothing is written. */
export async function moveTests(
  store: Store,
  caller: Actor,
  {ids, ifVersions, ...asked}: BulkTestChange,
): Promise<BulkResult> {
  const now = store.clock.now();
  if ((asked.slotDate ?? now.today) < now.today) throw invalid([faultAt('slotDate', 'day_past')]);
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
