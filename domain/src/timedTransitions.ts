import {addDays, type Day} from './calendar';
import {reopenWindowMs} from './ticket';
import type {Status} from './transitions';

/** When the clock will give its next status to a request that has just reached this one, if ever. */
export function timedTransitionDueMs(
  {status, endDate}: {status: Status; endDate?: Day},
  nowMs: number,
  startOfDayMs: (day: Day) => number,
): number | null {
  if (status === 'resolved') return nowMs + reopenWindowMs;
  if (status === 'accepted' && endDate) return Math.max(nowMs, startOfDayMs(addDays(endDate, 1)));
  return null;
}
