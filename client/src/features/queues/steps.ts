import {nextStatuses, type RequestKind, type Status} from '@covid-health/domain';

/** What staff can do to a request: take it to a status, or move a test to another day. */
export type Step = Exclude<Status, 'submitted' | 'open' | 'completed'> | 'move';

export function stepsFrom(kind: RequestKind, statuses: Iterable<Status>): Step[] {
  const steps = [...statuses].flatMap(status => [
    ...(nextStatuses(kind, status, ['staff']) as Step[]),
    ...(status === 'scheduled' ? (['move'] as const) : []),
  ]);
  return [...new Set(steps)].sort(
    (one, other) => Number(one === 'cancelled') - Number(other === 'cancelled'),
  );
}

export function needsDay(step: Step): boolean {
  return step === 'scheduled' || step === 'move';
}
