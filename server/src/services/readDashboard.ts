import {
  openStatuses,
  untoldStatuses,
  waitingStatuses,
  type Actor,
  type Dashboard,
  type QueueQuery,
  type RequestKind,
  type TestTasks,
} from '@covid-health/domain';

import type {Place} from './permissions';
import {readDisplacedTests} from './readDisplacedTests';
import {countRequests} from './readQueue';
import type {Store} from '../store';

function sum(counts: number[]): number {
  return counts.reduce((total, count) => total + count, 0);
}

async function totalOf(
  store: Store,
  actor: Actor,
  kind: RequestKind,
  query: QueueQuery,
): Promise<number> {
  return sum(Object.values(await countRequests(store, actor, kind, query)));
}

export async function readDashboard(store: Store, actor: Actor, place: Place): Promise<Dashboard> {
  const open = (kind: RequestKind): Promise<number> =>
    totalOf(store, actor, kind, {...place, status: openStatuses[kind]});
  const [tests, declarations, tickets] = await Promise.all([
    open('test'),
    open('declaration'),
    open('ticket'),
  ]);
  return {tests, declarations, tickets};
}

export async function readTestTasks(store: Store, actor: Actor, place: Place): Promise<TestTasks> {
  const tests = (query: QueueQuery): Promise<number> =>
    totalOf(store, actor, 'test', {...place, ...query});
  const [toSchedule, changeRequested, overdue, untold, displaced] = await Promise.all([
    tests({status: ['submitted']}),
    tests({status: ['scheduled'], changeRequested: true}),
    tests({status: waitingStatuses, overdue: true}),
    tests({status: untoldStatuses, untold: true}),
    readDisplacedTests(store, actor, place).then(groups => sum(groups.map(({count}) => count))),
  ]);
  return {toSchedule, changeRequested, overdue, untold, displaced};
}
