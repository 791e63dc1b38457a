import {dayMs} from '@covid-health/domain';
import {describe, expect, test} from 'vitest';

import {facilityForm} from '../factories/forms';
import {aDistrict, setUpDistrict, tests} from '../factories/state';
import {fieldErrorsIn, outcomeOf, pluck} from '../support/client';
import {setUpServer, today, tomorrow} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const setCalendar = (calendar: object) =>
  here.officer.change(`/facilities/${here.centre.id}`, calendar);

describe('a request for a change', () => {
  const ask = (test: any, preferredDate: string | null, by = here.citizen) =>
    by.post(`${test.path}/change-request`, {preferredDate, note: 'No bus'});
  async function anAsk(preferredDate: string | null) {
    const by = await here.aCitizen();
    const test = await here.move(await here.submit('test', {}, by), 'scheduled');
    expect((await ask(test, preferredDate, by)).status).toBe(201);
    return test;
  }
  const openRequests = async () =>
    pluck(await here.officer.items(`${tests}?changeRequested=true`), 'id');

  test('is for a scheduled test, a missed one too, and another open day of the next eight', async () => {
    const test = await here.submit('test', {preferredDate: tomorrow});
    expect(await outcomeOf(ask(test, today))).toBe('wrong_state');
    await here.move(test, 'scheduled');
    await setCalendar({closedWeekdays: ['sun']});
    const wrong = [
      ask(test, tomorrow),
      ask(test, '2021-05-16'),
      ask(test, '2021-05-18'),
      here.citizen.post(`${test.path}/change-request`, {}),
    ];
    expect(pluck(await Promise.all(wrong.map(fieldErrorsIn)), 'preferredDate')).toEqual([
      'same_day',
      'centre_closed',
      'preferred_too_far',
      'choose',
    ]);

    await server.advance(2 * dayMs, here.officer);
    const {body} = await ask(test, '2021-05-14');
    expect(body).toMatchObject({
      status: 'scheduled',
      slotDate: tomorrow,
      changeRequest: {preferredDate: '2021-05-14'},
    });
    expect(body.timeline.at(-1)).toMatchObject({
      kind: 'change_request',
      slotDate: '2021-05-14',
      note: 'No bus',
    });
    expect(await here.officer.read('/dashboard/tests')).toMatchObject({
      changeRequested: 1,
      overdue: 1,
    });
  });

  test('is settled by a move, a cancellation, a sample or a reply', async () => {
    const made = await Promise.all([tomorrow, null, tomorrow, null].map(anAsk));
    expect(await openRequests()).toHaveLength(4);
    await here.officer.change(made[0].path, {slotDate: '2021-05-13'});
    await here.move(made[1], 'cancelled');
    await here.move(made[2], 'sampled');
    expect(
      (await here.officer.create(`${made[3].path}/replies`, {text: 'Please come'})).changeRequest,
    ).toBeNull();
    expect(await openRequests()).toEqual([]);
  });

  test('is granted exactly, or refused and left open', async () => {
    const made = [];
    for (const day of ['2021-05-13', '2021-05-13', '2021-05-14', tomorrow, null])
      made.push(await anAsk(day));
    await setCalendar({dailyCapacity: 1, closedDates: ['2021-05-14']});
    await server.advance(2 * dayMs, here.officer);
    const ids = pluck(made, 'id');
    const {changed, refused, days} = await here.officer.change(tests, {ids, replan: true});
    expect([changed, pluck(days, 'slotDate')]).toEqual([ids.slice(0, 1), ['2021-05-13']]);
    expect(pluck(refused, 'code')).toEqual(['day_full', 'centre_closed', 'invalid', 'wrong_state']);
    expect(await openRequests()).toEqual(ids.slice(1));
  });

  test('all are granted or declined at once', async () => {
    const ids = pluck([await anAsk(tomorrow), await anAsk(null), await anAsk(null)], 'id');
    await here.officer.change(tests, {ids: ids.slice(0, 2), changeRequest: 'grant'});
    const declined = await here.officer.change(tests, {
      ids,
      changeRequest: 'decline',
      note: 'Please come',
    });
    expect(declined.changed).toEqual(ids.slice(2));
    expect(await here.officer.items(tests)).toMatchObject([
      {status: 'scheduled', slotDate: tomorrow, changeRequest: null},
      {status: 'cancelled', changeRequest: null},
      {status: 'scheduled', slotDate: today, changeRequest: null},
    ]);
  });
});

describe('a correction', () => {
  async function aTest(overrides = {}) {
    const form = here.formOf('test', overrides);
    const test = await here.submit('test', form);
    return {
      ...test,
      put: (change: object, by = here.citizen) => by.put(test.path, {...form, ...change}),
    };
  }

  test("keeps the owner's reference and place, and shows in the timeline and the search", async () => {
    const [first, second] = [await aTest({personName: 'Kamal', age: 16}), await aTest()];
    const other = await here.officer.create('/facilities', facilityForm(here.district.id));
    const change = {
      personName: 'Kamla Devi',
      age: 61,
      facilityId: other.id,
      preferredDate: tomorrow,
    };
    const {body} = await first.put({...change, ifVersion: 1});
    expect(body).toMatchObject({
      ...change,
      ref: first.ref,
      version: 2,
      timeline: [{}, {kind: 'correction', centreName: other.name}],
    });
    expect((await first.put(change)).body).toEqual(body);
    expect(await outcomeOf(first.put({ifVersion: 1}))).toBe('wrong_state');
    expect(pluck(await here.officer.items(tests), 'id')).toEqual([first.id, second.id]);
    expect(
      pluck(
        await here.officer.items(`${tests}?q=devi+${here.citizen.user.mobile.slice(-4)}`),
        'id',
      ),
    ).toEqual([first.id]);
  });

  test('is checked on its changed answers only, and as a duplicate', async () => {
    const twin = await aTest({personName: 'Om', age: 5});
    const test = await aTest({personName: 'Om', age: 6});
    await server.advance(dayMs, here.admin);
    expect(await outcomeOf(test.put({age: 7}))).toBe(200);
    expect((await test.put({age: 5})).body).toMatchObject({code: 'duplicate', ref: twin.ref});
    const closedThen = await here.admin.create(
      '/facilities',
      facilityForm(here.district.id, {closedDates: [today]}),
    );
    expect(await outcomeOf(test.put({facilityId: closedThen.id}))).toBe(200);
    const facilityId = (await aDistrict(here.admin)).centre.id;
    expect(
      await fieldErrorsIn(test.put({age: 200, preferredDate: '2021-05-09', facilityId})),
    ).toEqual({age: 'age_range', preferredDate: 'day_past', facilityId: 'centre_elsewhere'});
  });

  test("once scheduled is staff's, of the person and their health, until it is closed", async () => {
    const test = await here.move(await aTest(), 'scheduled');
    expect(await outcomeOf(test.put({age: 61}))).toBe('wrong_state');
    expect(await fieldErrorsIn(test.put({preferredDate: tomorrow}, here.officer))).toEqual({
      preferredDate: 'unchangeable',
    });
    expect((await test.put({age: 61}, here.officer)).body).toMatchObject({
      age: 61,
      status: 'scheduled',
    });
    await here.move(test, 'sampled', 'closed');
    expect(await outcomeOf(test.put({age: 62}, here.officer))).toBe('wrong_state');
  });
});

describe('a duplicate', () => {
  test('includes someone already scheduled on that day, but not on another', async () => {
    const person = {personName: 'Kamla', age: 61};
    const {path, ref} = await here.submit('test', person);
    await here.officer.change(path, {status: 'scheduled', slotDate: '2021-05-12'});
    expect((await here.register({...person, preferredDate: '2021-05-12'})).body).toMatchObject({
      code: 'duplicate',
      ref,
    });
    expect(await outcomeOf(here.register({...person, preferredDate: tomorrow}))).toBe(201);
  });

  test('says how to tell unnamed twins apart', async () => {
    await here.submit('test', {personName: 'B/O Sunita', age: 0});
    expect((await here.register({personName: 'B/O Sunita', age: 0})).body.detail).toMatch(
      /already registered.*Twin 1/,
    );
    expect(await outcomeOf(here.register({personName: 'B/O Sunita Twin 2', age: 0}))).toBe(201);
  });
});

describe('a resident has been told', () => {
  const untold = async () => pluck(await here.officer.items(`${tests}?untold=true`), 'id');

  test("once a device has the change, an officer has phoned, or the test's day is over", async () => {
    const phoned = await here.move(
      await here.submit('test', {}, await here.aCitizen()),
      'scheduled',
    );
    const missed = await here.move(
      await here.submit('test', {}, await here.aCitizen()),
      'scheduled',
    );
    const sampled = await here.move(
      await here.submit('test', {}, await here.aCitizen()),
      'scheduled',
    );
    const received = await here.move(await here.submit('test'), 'cancelled');
    const {cursor} = await here.citizen.read('/requests/mine');
    expect(await untold()).toEqual(pluck([phoned, missed, sampled, received], 'id'));
    expect((await here.officer.read('/dashboard/tests')).untold).toBe(4);

    await here.citizen.get(`/requests/mine?since=${cursor}`);
    await here.move(sampled, 'sampled');
    expect((await here.officer.post(`${phoned.path}/told`, {ifVersion: 2})).body.told).toBe(true);
    expect(pluck(await here.officer.items(tests), 'told')).toEqual([true, false, true, true]);
    await server.advance(dayMs, here.officer);
    expect(await untold()).toEqual([]);
  });

  test('only of the change that the officer had seen', async () => {
    const test = await here.move(await here.submit('test'), 'scheduled');
    await setCalendar({closedDates: [today]});
    expect(await outcomeOf(here.officer.post(`${test.path}/told`, {ifVersion: 2}))).toBe(
      'wrong_state',
    );
    expect(await untold()).toEqual([test.id]);
  });
});
