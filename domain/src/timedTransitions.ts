import {addDays, type Day} from './calendar';
import {reopenWindowMs} from './ticket';
import type {Status} from './transitions';

/** When the clock will move on a request that has just reached this status; null if it never will. */
export function timedTransitionDueMs(
  {status, endDate}: {status: Status; endDate?: Day},
  nowMs: number,
  startOfDayMs: (day: Day) => number,
): number | null {
  if (status === 'resolved') return nowMs + reopenWindowMs;
  if (status === 'accepted' && endDate) return Math.max(nowMs, startOfDayMs(addDays(endDate, 1)));
  return null;
}
