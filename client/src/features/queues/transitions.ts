import {nextStatuses, waitingStatuses, type RequestKind, type Status} from '@covid-health/domain';

import type {SelectedRows} from './selection';
import type {Place} from '../navigation/routes';

/** What staff can do to a request: take it to a status, move a test, or answer its resident. */
export type StaffTransition =
  Exclude<Status, 'submitted' | 'open' | 'completed'> | 'move' | 'grant' | 'decline';

export interface PendingTransition {
  transition: StaffTransition;
  /** As they were when the officer chose the transition. */
  selected: SelectedRows;
  /** What is known of those that are not loaded. */
  scope?: Place & {statuses: readonly Status[]};
}

export const changeRequestAnswers: StaffTransition[] = ['grant', 'decline'];

export function transitionsFrom(kind: RequestKind, statuses: readonly Status[]): StaffTransition[] {
  const transitions = statuses.flatMap(
    status => nextStatuses(kind, status, ['staff']) as StaffTransition[],
  );
  const isMovable = kind === 'test' && statuses.some(status => waitingStatuses.includes(status));
  return [...new Set([...transitions, ...(isMovable ? (['move'] as const) : [])])].sort(
    (one, other) => Number(one === 'cancelled') - Number(other === 'cancelled'),
  );
}

/** It gives out places, so it is previewed first. */
export function isPlanned(
  transition: StaffTransition,
): transition is 'scheduled' | 'move' | 'grant' {
  return transition === 'scheduled' || transition === 'move' || transition === 'grant';
}
