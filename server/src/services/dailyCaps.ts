import {
  addDays,
  tallyAfter,
  type ActorRole,
  type CappedAction,
  type DailyTally,
} from '@covid-health/domain';

import {tryAgainIn} from '../httpError';
import type {Account} from '../models/users';
import type {Store} from '../store';

/** The account's tally with this action counted. Past the day's cap, it refuses until midnight. */
export function countAction({clock}: Store, account: Account, action: CappedAction): DailyTally {
  const {ms, today} = clock.now();
  const tally = tallyAfter(action, account, today);
  if (!tally) throw tryAgainIn('slow_down', clock.startOfDayMs(addDays(today, 1)) - ms);
  return tally;
}

/** What an owner adds to their own request counts as one of the day's replies. Staff have no cap. */
export function countOwnerAction(
  store: Store,
  owner: Account | undefined,
  actorRoles: ActorRole[],
): DailyTally | undefined {
  return owner && !actorRoles.includes('staff') ? countAction(store, owner, 'replies') : undefined;
}
