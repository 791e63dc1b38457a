import {
  openStatuses,
  untoldStatuses,
  waitingStatuses,
  type Actor,
  type Dashboard,
  type QueueFilters,
  type RequestKind,
  type Status,
  type TestTasks,
} from '@covid-health/domain';

import type {Place} from './permissions';
import {readDisplacedTests} from './readDisplacedTests';
import {countRequests} from './readQueue';
import type {Store} from '../store';

function sum(counts: number[]): number {
  return counts.reduce((total, count) => total + count, 0);
}

export async function readDashboard(store: Store, actor: Actor, place: Place): Promise<Dashboard> {
  const totalOf = async (kind: RequestKind): Promise<number> =>
    sum(
      Object.values(
        await countRequests(store, actor, kind, {...place, status: openStatuses[kind]}),
      ),
    );
  const [tests, declarations, tickets] = await Promise.all([
    totalOf('test'),
    totalOf('declaration'),
    totalOf('ticket'),
  ]);
  return {tests, declarations, tickets};
}

export async function readTestTasks(store: Store, actor: Actor, place: Place): Promise<TestTasks> {
  const totalOf = async (status: readonly Status[], filters?: QueueFilters): Promise<number> =>
    sum(Object.values(await countRequests(store, actor, 'test', {...place, ...filters, status})));
  const [toSchedule, changeRequested, overdue, untold, displaced] = await Promise.all([
    totalOf(['submitted']),
    totalOf(['scheduled'], {changeRequested: true}),
    totalOf(waitingStatuses, {overdue: true}),
    totalOf(untoldStatuses, {untold: true}),
    readDisplacedTests(store, actor, place).then(groups => sum(groups.map(({count}) => count))),
  ]);
  return {toSchedule, changeRequested, overdue, untold, displaced};
}
