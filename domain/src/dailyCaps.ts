import type {Role} from './account';
import type {Day} from './calendar';

/** Set well above real use. Cancelled requests count, unlike in the registration limits. */
export const dailyCaps = {requests: 30, replies: 100} as const;
export type CappedAction = keyof typeof dailyCaps;

export type DailyTally = {day: Day} & Record<CappedAction, number>;

/** The tally with one more action in it, or null when a citizen has reached the day's cap. */
export function tallyAfter(
  action: CappedAction,
  {role, tally}: {role: Role; tally: DailyTally | null},
  today: Day,
): DailyTally | null {
  const soFar = tally?.day === today ? tally : {day: today, requests: 0, replies: 0};
  if (role === 'citizen' && soFar[action] >= dailyCaps[action]) return null;
  return {...soFar, [action]: soFar[action] + 1};
}
