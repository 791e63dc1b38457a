import fc from 'fast-check';
import {expect, test} from 'vitest';

import {anyDay, errorCodeOf, holds} from './support';
import {addDays, timedTransitionDueMs, dayAt, dayField, dayMs, partsOf} from '../src';

test("the day at an instant is the one that India's calendar shows", () => {
  const inIndia = new Intl.DateTimeFormat('sv', {timeZone: 'Asia/Kolkata'});
  holds(
    fc.property(fc.integer({min: 1.6e12, max: 1.9e12}), ms => {
      expect(dayAt(ms, 330)).toBe(inIndia.format(ms));
    }),
  );
  expect(dayAt(Date.parse('2021-05-09T18:30Z'), 330)).toBe('2021-05-10');
  expect(dayAt(Date.parse('2021-05-09T18:30Z') - 1, 330)).toBe('2021-05-09');
});

test('adding days can be undone, and later days sort later', () => {
  holds(
    fc.property(anyDay, fc.integer({min: 1, max: 800}), (day, count) => {
      expect(addDays(addDays(day, count), -count)).toBe(day);
      expect(addDays(day, count) > day).toBe(true);
    }),
  );
  expect(addDays('2024-02-28', 2)).toBe('2024-03-01');
});

test("a day's parts are the ones written in it", () => {
  expect(partsOf('2021-05-11')).toEqual({year: 2021, month: 4, date: 11, weekday: 2});
});

test.each(['2021-02-29', '2021-5-1', '2021-05-10T00:00:00Z', '0000-01-01', 20210510])(
  '%j is not a day',
  day => {
    expect(errorCodeOf(dayField, day)).toBe('day_format');
  },
);

test('the clock closes a resolved ticket, completes an accepted declaration, and moves nothing else', () => {
  const nowMs = Date.parse('2021-05-10T06:00Z');
  const due = (request: Parameters<typeof timedTransitionDueMs>[0]) =>
    timedTransitionDueMs(request, nowMs, Date.parse);
  expect(due({status: 'resolved'})).toBe(nowMs + 7 * dayMs);
  expect(due({status: 'accepted', endDate: '2021-05-12'})).toBe(Date.parse('2021-05-13'));
  expect(due({status: 'accepted', endDate: '2021-05-01'})).toBe(nowMs);
  expect(due({status: 'referred', endDate: '2021-05-12'})).toBeNull();
});
