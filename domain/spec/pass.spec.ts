import {expect, test} from 'vitest';

import {changeOutcomeOf, type TimelineEntry} from '../src';

const entry = (kind: string, to: string | null = null, slotDate: string | null = null) =>
  ({kind, to, slotDate, note: null}) as TimelineEntry;

const forFriday = entry('change_request', null, '2021-05-14');
const notNeeded = entry('change_request');
const toFriday = entry('status', 'scheduled', '2021-05-14');
const toSaturday = entry('status', 'scheduled', '2021-05-15');
const cancelled = entry('status', 'cancelled');
const sampled = entry('status', 'sampled');
const undone = {...toSaturday, from: 'sampled'};
const reply = entry('reply');

test.each([
  [[toFriday], undefined],
  [[forFriday], undefined],
  [[forFriday, entry('correction')], undefined],
  [[forFriday, entry('correction'), toFriday, reply], 'granted'],
  [[forFriday, toSaturday], 'movedOtherwise'],
  [[notNeeded, toSaturday], 'movedOtherwise'],
  [[forFriday, cancelled], 'cancelled'],
  [[forFriday, notNeeded, cancelled], 'cancelledAsAsked'],
  [[forFriday, reply], 'answered'],
  [[forFriday, sampled], undefined],
  [[forFriday, sampled, undone, toFriday], 'granted'],
  [[forFriday, toFriday, sampled, undone, sampled], undefined],
  [[forFriday, reply, toSaturday], undefined],
  [[forFriday, toFriday, notNeeded], undefined],
])('the outcome of a request for a change: %#', (timeline, type) => {
  expect(changeOutcomeOf(timeline)?.type).toBe(type);
});
