import {addDays, daysFrom, type Day, type LocalTime} from './calendar';
import {isOpenOn, type CentreCalendar} from './centreCalendar';

export const maxDaysAhead = 60;

export function lastSlotDay(today: Day): Day {
  return addDays(today, maxDaysAhead);
}

export interface Slot {
  facilityId: string;
  slotDate: Day;
}

export interface SlotLoad extends Slot {
  load: number;
}

/** A test that wants a day at a centre. */
export interface SlotRequest {
  id: string;
  /** Null for a walk-in, who has no family to stay with. */
  userId: string | null;
  facilityId: string;
  /** From today on. */
  day: Day;
  /** That day or none, rather than the first with room from it. */
  isExact: boolean;
  /** The place that a scheduled test has now, and keeps if it is refused. */
  held: Slot | null;
}

export type Placement = {slotDate: Day} | {code: 'day_full' | 'centre_closed'};

export interface PlanningInput {
  /** Oldest first. */
  requests: readonly SlotRequest[];
  calendars: ReadonlyMap<string, CentreCalendar>;
  /** With the places that the requests hold. */
  loads: readonly SlotLoad[];
  now: LocalTime;
  overbook?: boolean | null;
}

export interface Plan {
  placements: Map<string, Placement>;
  loadAfter: (slot: Slot) => number;
}

interface PlannedDay {
  date: Day;
  isOpen: boolean;
  capacity: number;
  load: number;
}

/** Each centre's days from today to the last that can be given, made when first asked for. */
function plannedDays({calendars, loads, now, overbook}: PlanningInput): {
  from: (facilityId: string, day: Day) => PlannedDay[];
  at: (slot: Slot | null) => PlannedDay | undefined;
} {
  const dates = daysFrom(now.today, maxDaysAhead + 1);
  const indexes = new Map(dates.map((date, index) => [date, index]));
  const byCentre = new Map(
    [...calendars].map(([id, calendar]) => {
      const capacity = overbook ? Infinity : (calendar.dailyCapacity ?? Infinity);
      return [
        id,
        dates.map(date => ({date, isOpen: isOpenOn(calendar, date, now), capacity, load: 0})),
      ];
    }),
  );
  const indexOf = (day: Day): number => indexes.get(day) ?? dates.length;
  const at = (slot: Slot | null): PlannedDay | undefined =>
    slot ? byCentre.get(slot.facilityId)?.[indexOf(slot.slotDate)] : undefined;
  for (const slot of loads) {
    const day = at(slot);
    if (day) day.load = slot.load;
  }
  return {at, from: (facilityId, day) => byCentre.get(facilityId)?.slice(indexOf(day)) ?? []};
}

/** In the order of their oldest tests. A family that no day could hold goes one by one. */
function familiesOf({requests, calendars}: PlanningInput): SlotRequest[][] {
  const keyOf = ({id, userId, facilityId, day, isExact}: SlotRequest): string =>
    userId && !isExact ? `${userId} ${facilityId} ${day}` : id;
  const families = new Map<string, SlotRequest[]>();
  for (const request of requests) {
    const family = families.get(keyOf(request));
    if (family) family.push(request);
    else families.set(keyOf(request), [request]);
  }
  return requests.flatMap(request => {
    const family = families.get(keyOf(request)) ?? [];
    if (family.length > (calendars.get(request.facilityId)?.dailyCapacity ?? Infinity))
      return [[request]];
    return family[0] === request ? [family] : [];
  });
}

function wantsOwnPlace({held, facilityId, day}: SlotRequest): boolean {
  return held?.facilityId === facilityId && held.slotDate === day;
}

/**
 * Gives each test the first open day with room, oldest first and families together. A day that was
 * promised is kept where it can be: nobody loses theirs to a test that is moving in, and on a day
 * with too many, it is the newest who move.
 */
export function planSlots(input: PlanningInput): Plan {
  const days = plannedDays(input);
  const placements = new Map<string, Placement>();
  const countHeld = (family: SlotRequest[], change: 1 | -1): void => {
    for (const day of family.map(({held}) => days.at(held))) if (day) day.load += change;
  };
  const placeOnFirst = (family: SlotRequest[], choices: PlannedDay[]): boolean => {
    const day = choices.find(
      ({isOpen, load, capacity}) => isOpen && load + family.length <= capacity,
    );
    if (!day) return false;
    day.load += family.length;
    for (const {id} of family) placements.set(id, {slotDate: day.date});
    return true;
  };
  const choicesOf = ([first]: SlotRequest[]): PlannedDay[] =>
    first ? days.from(first.facilityId, first.day).slice(0, first.isExact ? 1 : undefined) : [];

  const families = familiesOf(input);
  const staying = families.filter(family => family.every(wantsOwnPlace));
  countHeld(staying.flat(), -1);
  const displaced = staying.filter(family => !placeOnFirst(family, choicesOf(family).slice(0, 1)));
  countHeld(displaced.flat(), 1);

  for (const family of families.filter(([first]) => first && !placements.has(first.id))) {
    const choices = choicesOf(family);
    countHeld(family, -1);
    if (placeOnFirst(family, choices)) continue;
    countHeld(family, 1);
    for (const {id, isExact} of family) {
      placements.set(id, {code: isExact && !choices[0]?.isOpen ? 'centre_closed' : 'day_full'});
    }
  }
  return {placements, loadAfter: slot => days.at(slot)?.load ?? 0};
}
