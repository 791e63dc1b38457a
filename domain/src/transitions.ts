export const requestKinds = ['test', 'declaration', 'ticket'] as const;
export type RequestKind = (typeof requestKinds)[number];

export function forEachKind<Value>(make: (kind: RequestKind) => Value): Record<RequestKind, Value> {
  return {test: make('test'), declaration: make('declaration'), ticket: make('ticket')};
}

export const statuses = {
  test: ['submitted', 'scheduled', 'sampled', 'closed', 'cancelled'],
  declaration: ['submitted', 'accepted', 'referred', 'completed'],
  ticket: ['open', 'in_progress', 'resolved', 'closed'],
} as const;

export type Status<Kind extends RequestKind = RequestKind> = (typeof statuses)[Kind][number];

/** What still needs an officer; for tests, also what counts towards the limits. */
export const openStatuses: {[Kind in RequestKind]: readonly Status<Kind>[]} = {
  test: ['submitted', 'scheduled', 'sampled'],
  declaration: ['submitted'],
  ticket: ['open', 'in_progress'],
};

export function isOpen(kind: RequestKind, status: Status): boolean {
  return (openStatuses[kind] as readonly Status[]).includes(status);
}

/** An officer who registers in their own district is both owner and staff. */
export type ActorRole = 'owner' | 'staff' | 'clock';

type Transition<Kind extends RequestKind> = [from: Status<Kind>, to: Status<Kind>, by: ActorRole[]];

const transitions: {[Kind in RequestKind]: Transition<Kind>[]} = {
  test: [
    ['submitted', 'scheduled', ['staff']],
    ['scheduled', 'sampled', ['staff']],
    ['sampled', 'closed', ['staff']],
    ['submitted', 'cancelled', ['owner', 'staff']],
    ['scheduled', 'cancelled', ['staff']],
  ],
  declaration: [
    ['submitted', 'accepted', ['staff']],
    ['submitted', 'referred', ['staff']],
    ['accepted', 'completed', ['clock']],
  ],
  ticket: [
    ['open', 'in_progress', ['staff']],
    ['in_progress', 'resolved', ['staff']],
    ['resolved', 'closed', ['staff', 'clock']],
    ['resolved', 'open', ['owner']],
  ],
};

function transitionsBy(
  kind: RequestKind,
  actorRoles: readonly ActorRole[],
): Transition<RequestKind>[] {
  const all: Transition<RequestKind>[] = transitions[kind];
  return all.filter(([, , by]) => by.some(actorRole => actorRoles.includes(actorRole)));
}

export function nextStatuses(
  kind: RequestKind,
  from: Status,
  actorRoles: readonly ActorRole[],
): Status[] {
  return transitionsBy(kind, actorRoles)
    .filter(([start]) => start === from)
    .map(([, to]) => to);
}

export type TransitionErrorCode = 'forbidden' | 'wrong_state';

/** An owner who is merely too late gets `wrong_state`; one who never had the right, `forbidden`. */
export function checkTransition(
  kind: RequestKind,
  from: Status,
  to: Status,
  actorRoles: readonly ActorRole[],
): TransitionErrorCode | null {
  if (nextStatuses(kind, from, actorRoles).includes(to)) return null;
  const everAllowed = transitionsBy(kind, actorRoles).some(([, end]) => end === to);
  return everAllowed || actorRoles.includes('staff') ? 'wrong_state' : 'forbidden';
}
