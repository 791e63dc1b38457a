import {dayMs, registrationSchema} from '@covid-health/domain';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {facilityForm} from '../factories/forms';
import {aDistrict, setUpDistrict} from '../factories/state';
import {fieldErrorsIn, outcomeOf, tallyOf, times} from '../support/client';
import {today, tomorrow, setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const registerMany = (count: number, overrides = {}) =>
  tallyOf(times(count, () => here.register(overrides)));
const allowance = async () => (await here.citizen.read('/requests/mine')).allowance;

describe('the form', () => {
  test('gives a reference, with the centre and its district, whatever else the body claims', async () => {
    const claims = {status: 'closed', ref: 'mine', userId: here.admin.user.id, slotDate: today};
    const {body} = await here.register({personName: ' Jose\u0301 ', age: '०', ...claims});
    expect(registrationSchema.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      ref: expect.stringMatching(/^T-\d{3}-\d{3}-\d{3}$/),
      personName: 'Jos\u00e9',
      age: 0,
      status: 'submitted',
      slotDate: null,
      userId: here.citizen.user.id,
      districtId: here.district.id,
      facility: {name: here.centre.name, active: true},
    });
    expect((await here.citizen.read('/requests/mine')).tests).toEqual([body]);
  });

  test('reports every faulty field at once, the centre included', async () => {
    const faulty = {
      personName: 'A',
      age: 121,
      symptoms: [],
      onsetDate: today,
      contactWithPositive: null,
    };
    const call = here.register({...faulty, facilityId: randomUUID(), preferredDate: '2021-05-09'});
    expect(await fieldErrorsIn(call)).toEqual({
      personName: 'name_too_short',
      age: 'age_range',
      onsetDate: 'onset_needs_symptom',
      contactWithPositive: 'choose',
      facilityId: 'centre_unavailable',
      preferredDate: 'day_past',
    });
  });

  test('takes an active test centre in any active district, and nothing else', async () => {
    const there = await aDistrict(here.admin);
    const beds = [{bedType: 'general', total: 1, occupied: 0}];
    const hospital = await here.admin.create(
      '/facilities',
      facilityForm(here.district.id, {type: 'dchc', beds}),
    );
    expect((await here.register({facilityId: there.centre.id})).body.districtId).toBe(
      there.district.id,
    );
    await here.admin.change(`/districts/${there.district.id}`, {active: false});
    await here.admin.change(`/facilities/${here.centre.id}`, {active: false});
    for (const {id} of [hospital, there.centre, here.centre]) {
      expect(await fieldErrorsIn(here.register({facilityId: id}))).toEqual({
        facilityId: 'centre_unavailable',
      });
    }
  });

  test('offers eight days from local midnight', async () => {
    server.setTime('2021-05-10T00:30');
    const on = (day: string) => outcomeOf(here.register({preferredDate: `2021-05-${day}`}));
    expect(await Promise.all(['09', '10', '17', '18'].map(on))).toEqual([
      'invalid',
      201,
      201,
      'invalid',
    ]);
  });
});

describe('limits', () => {
  test('a fourth registration in a day is rejected with the daily limit message', async () => {
    await registerMany(3);
    const {status, body} = await here.register();
    expect([status, body.code]).toEqual([429, 'daily_limit']);
    expect(body.detail).toContain('daily limit');
    expect(await allowance()).toEqual({today, leftToday: 0, leftOpen: 7});
  });

  test.each([
    ['2021-05-10T23:50', '2021-05-11T00:05', 201],
    ['2021-05-10T05:00', '2021-05-10T06:00', 'daily_limit'],
  ])('three at %s, then a fourth at %s: %s', async (first, later, outcome) => {
    server.setTime(first);
    await registerMany(3);
    server.setTime(later);
    expect(await outcomeOf(here.register({preferredDate: tomorrow}))).toBe(outcome);
  });

  test('with two made, one of five at once gets through', async () => {
    await registerMany(2);
    expect(await registerMany(5)).toEqual({201: 1, daily_limit: 4});
  });

  test('a cancelled or closed one frees its place, and a sampled one does not', async () => {
    await here.move(await here.submit('test'), 'cancelled');
    await here.move(await here.submit('test'), 'scheduled', 'sampled', 'closed');
    await here.move(await here.submit('test'), 'scheduled', 'sampled');
    expect(await registerMany(3)).toEqual({201: 2, daily_limit: 1});
  });

  test('with both limits reached, the answer is the open limit', async () => {
    for (const count of [1, 3, 3, 3]) {
      await server.advance(dayMs);
      await registerMany(count, {preferredDate: '2021-05-15'});
    }
    expect(await outcomeOf(here.register({preferredDate: '2021-05-15'}))).toBe('open_limit');
    await server.advance(10 * dayMs);
    expect(await outcomeOf(here.register({preferredDate: '2021-05-25'}))).toBe('open_limit');
  });

  test('a citizen gets 30 new requests a day, cancelled ones included', async () => {
    await here.move(await here.submit('test'), 'cancelled');
    const complain = () => here.citizen.post('/tickets', here.formOf('ticket'));
    for (let count = 0; count < 26; count++) await complain();
    expect(await tallyOf(times(5, complain))).toEqual({201: 3, slow_down: 2});
    expect((await here.register()).body).toMatchObject({code: 'slow_down', retryAfter: 14 * 3600});
    server.setTime(`${tomorrow}T00:00`);
    expect(await outcomeOf(complain())).toBe(201);
  });
});

describe('duplicates', () => {
  test.each([
    ['Ravi Teja', ' ravi  TEJA '],
    ['लक्ष्मी', 'लक्\u200dष्मी'],
    ['Lio D’Mello', "lio d'mello"],
  ])('%s is registered once, however it is spelt', async (first, second) => {
    const {id, ref} = await here.submit('test', {personName: first, age: 30});
    const {status, body} = await here.register({personName: second, age: 30});
    expect([status, body]).toMatchObject([409, {code: 'duplicate', id, ref}]);
  });

  test("twins, another day and another account's namesake are all accepted", async () => {
    const anu = {personName: 'Anu', age: 6};
    const calls = [
      here.register(anu),
      here.register({...anu, personName: 'Manu'}),
      here.register({...anu, preferredDate: tomorrow}),
      here.register(anu, await here.aCitizen()),
    ];
    expect(await tallyOf(calls)).toEqual({201: 4});
  });

  test('one is found at any centre, before the limits, and until it is cancelled', async () => {
    const anu = {personName: 'Anu', age: 6};
    const other = await here.officer.create('/facilities', facilityForm(here.district.id));
    await here.move(await here.submit('test', anu), 'cancelled');
    await here.move(await here.submit('test', anu), 'scheduled', 'sampled', 'closed');
    await registerMany(3);
    expect(await outcomeOf(here.register({...anu, facilityId: other.id}))).toBe('duplicate');
  });

  test('a double tap with no key makes one', async () => {
    expect(await registerMany(4, {personName: 'Anu', age: 6})).toEqual({201: 1, duplicate: 3});
  });
});
