import * as z from 'zod';

import {dayField, partsOf, type Day, type LocalTime} from './calendar';
import {toAsciiDigits, withoutInvisibles} from './digits';
import {withCode} from './fieldErrors';
import {blankable, listOf, someOf, typedText, wholeNumber} from './fields';

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof weekdays)[number];

export const maxDailyCapacity = 10_000;
export const maxClosedDates = 366;

/** `HH:MM`. An hour of one digit needs its am or pm, since "5:00" most likely means 17:00. */
export function parseTimeOfDay(typed: string): string | null {
  const text = toAsciiDigits(withoutInvisibles(typed).normalize('NFKC')).trim().toLowerCase();
  const [, hour = '', minute, half] =
    /^(\d\d?)(?: ?[:.] ?([0-5]\d))? *(?:([ap])\.? ?m\.?)?$/.exec(text) ?? [];
  const isClear = half
    ? Number(hour) >= 1 && Number(hour) <= 12
    : hour.length === 2 && minute && Number(hour) < 24;
  if (!isClear) return null;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute ?? '00'}`;
}

const timeField = typedText()
  .refine(typed => typed.length <= 32 && parseTimeOfDay(typed) !== null, withCode('time_format'))
  .transform(typed => parseTimeOfDay(typed) ?? typed);

export const calendarFields = {
  dailyCapacity: blankable(wholeNumber(1, maxDailyCapacity, 'capacity_range')),
  closedWeekdays: someOf(weekdays).optional(),
  closedDates: listOf(dayField, maxClosedDates)
    .transform(days => [...new Set(days)].sort())
    .optional(),
  closesAt: blankable(timeField),
};

/** Each part is optional, and a centre with none is always open and never full. */
export const calendarSchema = z.object({
  dailyCapacity: z.number().nullable(),
  closedWeekdays: z.array(z.enum(weekdays)),
  closedDates: z.array(z.string()),
  closesAt: z.string().nullable(),
});
export type CentreCalendar = z.infer<typeof calendarSchema>;

export const calendarFieldNames = Object.keys(calendarFields) as (keyof CentreCalendar)[];

export function isCalendarValueSet(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : value != null;
}

export function hasCalendar(centre: Partial<CentreCalendar>): boolean {
  return calendarFieldNames.some(name => isCalendarValueSet(centre[name]));
}

/** Whether an edit closes a day or lowers the places, so that someone may have to be moved. */
export function mayDisplace(
  before: Partial<CentreCalendar>,
  after: Partial<CentreCalendar>,
): boolean {
  return Boolean(
    (after.dailyCapacity ?? Infinity) < (before.dailyCapacity ?? Infinity) ||
    after.closedWeekdays?.some(weekday => !before.closedWeekdays?.includes(weekday)) ||
    after.closedDates?.some(day => !isClosedOn(before, day)),
  );
}

export function weekdayOf(day: Day): Weekday {
  return weekdays[(partsOf(day).weekday + 6) % 7] as Weekday;
}

/** For the whole day. A centre that a phone stored before it had a calendar has no closed days. */
export function isClosedOn(centre: Partial<CentreCalendar>, day: Day): boolean {
  return Boolean(
    centre.closedDates?.includes(day) || centre.closedWeekdays?.includes(weekdayOf(day)),
  );
}

/** From its closing time, today counts as closed too. */
export function isOpenOn(centre: Partial<CentreCalendar>, day: Day, now: LocalTime): boolean {
  const isOver = day === now.today && centre.closesAt && now.time >= centre.closesAt;
  return !isOver && !isClosedOn(centre, day);
}

/** One bookable day at one centre. */
export const centreDaySchema = z.object({
  date: z.string(),
  open: z.boolean(),
  capacity: z.number().nullable(),
  /** Its tests that are not cancelled. */
  load: z.number(),
  /** Submitted tests that prefer it. */
  waiting: z.number(),
});
export type CentreDay = z.infer<typeof centreDaySchema>;

export const centreWeekSchema = z.object({facilityId: z.string(), days: z.array(centreDaySchema)});
export type CentreWeek = z.infer<typeof centreWeekSchema>;

export function isFull({capacity, load}: Pick<CentreDay, 'capacity' | 'load'>): boolean {
  return capacity !== null && load >= capacity;
}

/** The day that a new registration is likely to get, with those already waiting placed first. */
export function likelyDay(days: readonly CentreDay[], preferredDate: Day): Day | null {
  let ahead = 0;
  for (const {date, open, capacity, load, waiting} of days) {
    ahead += waiting;
    const room = open ? Math.max(0, (capacity ?? Infinity) - load) : 0;
    if (date >= preferredDate && room > ahead) return date;
    ahead = Math.max(0, ahead - room);
  }
  return null;
}
