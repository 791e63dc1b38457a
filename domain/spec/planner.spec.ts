import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {holds} from './support';
import {
  addDays,
  daysFrom,
  isOpenOn,
  likelyDay,
  maxDaysAhead,
  parseTimeOfDay,
  planSlots,
  weekdays,
  type CentreCalendar,
  type PlanningInput,
  type SlotRequest,
} from '../src';

// A Monday.
const today = '2021-05-10';
const now = {today, time: '10:00'};
const day = (offset: number) => addDays(today, offset);
const noCalendar: CentreCalendar = {
  dailyCapacity: null,
  closedWeekdays: [],
  closedDates: [],
  closesAt: null,
};

const anyCalendar = fc.record({
  dailyCapacity: fc.option(fc.integer({min: 1, max: 4}), {freq: 8}),
  closedWeekdays: fc.oneof(
    fc.subarray([...weekdays], {maxLength: 2}),
    fc.subarray([...weekdays], {minLength: 6}),
  ),
  closedDates: fc.subarray(daysFrom(today, 4)),
  closesAt: fc.constantFrom(null, '09:00', '17:00'),
});
const anySlot = fc.record({facilityId: fc.constantFrom('a', 'b'), slotDate: fc.nat(3).map(day)});

function anyInput(mayHold: boolean): fc.Arbitrary<PlanningInput> {
  const request = fc.record({
    userId: fc.constantFrom(null, 'one', 'two', 'three', 'four'),
    wanted: anySlot,
    isExact: mayHold ? fc.boolean() : fc.constant(false),
    held: mayHold ? fc.option(anySlot) : fc.constant(null),
  });
  return fc
    .tuple(
      fc.array(request, {maxLength: 30, size: 'max'}),
      anyCalendar,
      anyCalendar,
      fc.array(anySlot, {maxLength: 12}),
    )
    .map(([drawn, a, b, others]) => {
      const taken = [...others, ...drawn.flatMap(({held}) => held ?? [])];
      return {
        now,
        calendars: new Map(Object.entries({a, b})),
        requests: drawn.map(({wanted, ...rest}, id) => ({
          id: String(id),
          facilityId: wanted.facilityId,
          day: wanted.slotDate,
          ...rest,
        })),
        loads: taken.map(slot => ({
          ...slot,
          load: taken.filter(other => keyOf(other) === keyOf(slot)).length,
        })),
      };
    });
}

const keyOf = (slot: {facilityId: string; slotDate: string}) => slot.facilityId + slot.slotDate;

/** Each request's day, or null if refused, and the loads counted afresh from those. */
function run(input: PlanningInput) {
  const {placements, loadAfter} = planSlots(input);
  const dayOf = ({id}: SlotRequest) => (placements.get(id) as {slotDate?: string}).slotDate ?? null;
  const loads = new Map(input.loads.map(slot => [keyOf(slot), slot.load]));
  const add = (key: string, count: number) => loads.set(key, (loads.get(key) ?? 0) + count);
  for (const request of input.requests) {
    const slotDate = dayOf(request);
    if (slotDate) add(keyOf({...request, slotDate}), 1);
    if (slotDate && request.held) add(keyOf(request.held), -1);
  }
  return {dayOf, loads, loadAfter};
}

const familyOf = ({requests}: PlanningInput, one: SlotRequest) =>
  requests.filter(
    other =>
      other === one ||
      (one.userId &&
        !one.isExact &&
        !other.isExact &&
        ['userId', 'facilityId', 'day'].every(key => (one as any)[key] === (other as any)[key])),
  );

describe('whatever is planned', () => {
  test('nobody is put on a day that is full, closed, too far off or before the one asked for', () => {
    holds(
      fc.property(anyInput(true), input => {
        const {dayOf, loads, loadAfter} = run(input);
        const before = new Map(input.loads.map(slot => [keyOf(slot), slot.load]));
        for (const request of input.requests) {
          const slotDate = dayOf(request);
          if (!slotDate) continue;
          const [calendar, slot] = [
            input.calendars.get(request.facilityId)!,
            {...request, slotDate},
          ];
          expect(isOpenOn(calendar, slotDate, now)).toBe(true);
          expect(slotDate >= request.day && slotDate <= day(maxDaysAhead)).toBe(true);
          if (request.isExact) expect(slotDate).toBe(request.day);
          // Only those who keep their own place may be on a day that already had too many.
          const kept =
            request.held && keyOf(request.held) === keyOf(slot) ? before.get(keyOf(slot))! : 0;
          expect(loads.get(keyOf(slot))).toBeLessThanOrEqual(
            Math.max(kept, calendar.dailyCapacity ?? Infinity),
          );
          expect(loadAfter(slot)).toBe(loads.get(keyOf(slot)));
        }
      }),
    );
  });

  test('a family shares a day, unless no day could hold it', () => {
    holds(
      fc.property(anyInput(true), input => {
        const {dayOf} = run(input);
        for (const request of input.requests) {
          const family = familyOf(input, request);
          if (family.length > (input.calendars.get(request.facilityId)?.dailyCapacity ?? Infinity))
            continue;
          expect(new Set(family.map(dayOf)).size).toBe(1);
        }
      }),
    );
  });

  test('nobody is placed later than their turn allowed', () => {
    holds(
      fc.property(anyInput(false), input => {
        const {dayOf} = run(input);
        const loads = new Map(input.loads.map(slot => [keyOf(slot), slot.load]));
        const done = new Set<SlotRequest>();
        for (const request of input.requests) {
          if (done.has(request)) continue;
          const calendar = input.calendars.get(request.facilityId)!;
          const capacity = calendar.dailyCapacity ?? Infinity;
          const whole = familyOf(input, request);
          const family = whole.length > capacity ? [request] : whole;
          const loadOn = (slotDate: string) => loads.get(keyOf({...request, slotDate})) ?? 0;
          const first = daysFrom(today, maxDaysAhead + 1).find(
            date =>
              date >= request.day &&
              isOpenOn(calendar, date, now) &&
              loadOn(date) + family.length <= capacity,
          );
          expect(dayOf(request)).toBe(first ?? null);
          if (first) loads.set(keyOf({...request, slotDate: first}), loadOn(first) + family.length);
          for (const member of family) done.add(member);
        }
      }),
    );
  });
});

describe('replanning', () => {
  function replan(calendar: Partial<CentreCalendar>, heldOffsets: number[]) {
    const slots = heldOffsets.map(offset => ({facilityId: 'a', slotDate: day(offset)}));
    const input = {
      now,
      calendars: new Map([['a', {...noCalendar, ...calendar}]]),
      requests: slots.map((held, id) => ({
        id: String(id),
        userId: null,
        facilityId: 'a',
        day: held.slotDate,
        isExact: false,
        held,
      })),
      loads: slots.map(slot => ({
        ...slot,
        load: slots.filter(other => other.slotDate === slot.slotDate).length,
      })),
    };
    return input.requests.map(run(input).dayOf);
  }

  test('fewer places move the newest', () => {
    expect(replan({dailyCapacity: 2}, [0, 0, 0, 0, 0])).toEqual([0, 0, 1, 1, 2].map(day));
  });

  test('those moved off a closed day take nobody else’s', () => {
    expect(replan({dailyCapacity: 2, closedDates: [today]}, [0, 0, 1, 1])).toEqual(
      [2, 2, 1, 1].map(day),
    );
  });
});

test('the likely day lets those already waiting go first', () => {
  const days = [
    {open: true, load: 100, waiting: 150},
    {open: false, load: 0, waiting: 0},
    {open: true, load: 0, waiting: 0},
    {open: true, load: 0, waiting: 0},
    {open: true, load: 100, waiting: 0},
  ].map((each, offset) => ({date: day(offset), capacity: 100, ...each}));
  expect([0, 3, 4].map(offset => likelyDay(days, day(offset)))).toEqual([day(3), day(3), null]);
});

test.each([
  ['17:00', '17:00'],
  [' 09.30 ', '09:30'],
  ['१७:००', '17:00'],
  ['5 pm', '17:00'],
  ['5:30P.M.', '17:30'],
  ['12 pm', '12:00'],
  ['5:00', null],
  ['17', null],
  ['24:00', null],
  ['13 pm', null],
])('the closing time %j is %s', (typed, time) => {
  expect(parseTimeOfDay(typed)).toBe(time);
});
