import {nextStatuses, isMovable, type RequestKind, type Status} from '@covid-health/domain';

/** What staff can do to a request: take it to a status, or move a test to another day. */
export type StaffTransition = Exclude<Status, 'submitted' | 'open' | 'completed'> | 'move';

export function transitionsFrom(kind: RequestKind, statuses: Iterable<Status>): StaffTransition[] {
  const transitions = [...statuses].flatMap(status => [
    ...(nextStatuses(kind, status, ['staff']) as StaffTransition[]),
    ...(isMovable(status) ? (['move'] as const) : []),
  ]);
  return [...new Set(transitions)].sort(
    (one, other) => Number(one === 'cancelled') - Number(other === 'cancelled'),
  );
}

export function needsDay(transition: StaffTransition): boolean {
  return transition === 'scheduled' || transition === 'move';
}
