import {describe, expect, test} from 'vitest';

import {centreDaysOf} from '../factories/centres';
import {copyRequest} from '../factories/copies';
import {facilityForm} from '../factories/forms';
import {aDistrict, setUpDistrict, tests} from '../factories/state';
import {fieldErrorsIn, outcomeOf, pluck, times} from '../support/client';
import {contentsOf} from '../support/contents';
import {setUpServer, today, tomorrow} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const {setCalendar, aStranger, slotsIn} = centreDaysOf(here);
const sunday = '2021-05-16';
const schedule = {status: 'scheduled'};

const scheduleAll = async (asked = {}) => {
  const {versions} = await here.officer.read(`${tests}/selection?status=submitted`);
  return here.officer.change(tests, {ifVersions: versions, ...schedule, ...asked});
};

describe('a calendar', () => {
  test('is optional, is read as typed, and is only for test centres', async () => {
    expect(here.centre).toMatchObject({
      dailyCapacity: null,
      closedWeekdays: [],
      closedDates: [],
      closesAt: null,
    });
    expect(
      await setCalendar({
        dailyCapacity: '१००',
        closedWeekdays: ['sun', 'sat'],
        closedDates: [tomorrow, today, today],
        closesAt: '5 pm',
      }),
    ).toMatchObject({
      dailyCapacity: 100,
      closedWeekdays: ['sat', 'sun'],
      closedDates: [today, tomorrow],
      closesAt: '17:00',
    });
    expect((await setCalendar({dailyCapacity: '10,000'})).dailyCapacity).toBe(10_000);
    expect(await setCalendar({dailyCapacity: null})).toMatchObject({
      dailyCapacity: null,
      closesAt: '17:00',
    });
    const beds = [{bedType: 'icu', total: 1, occupied: 0}];
    const hospital = facilityForm(here.district.id, {
      type: 'dchc',
      beds,
      dailyCapacity: 5,
      closesAt: '25:00',
    });
    expect(await fieldErrorsIn(here.officer.post('/facilities', hospital))).toEqual({
      dailyCapacity: 'calendar_unwanted',
      closesAt: 'time_format',
    });
  });

  test('shows anyone eight days with their places, load and waiting', async () => {
    await setCalendar({dailyCapacity: 2, closedWeekdays: ['sun']});
    await here.move(await aStranger(), 'scheduled', 'sampled', 'closed');
    await here.move(await aStranger(), 'scheduled', 'cancelled');
    await aStranger({preferredDate: tomorrow});
    const days = await server.nobody.items(`/facilities/${here.centre.id}/days`);
    expect(days.slice(0, 2)).toEqual([
      {date: today, open: true, capacity: 2, load: 1, waiting: 0},
      {date: tomorrow, open: true, capacity: 2, load: 0, waiting: 1},
    ]);
    expect(pluck(days, 'open')).toEqual(times(8, index => index !== 6));
    expect(await server.nobody.items(`/facilities/days?districtId=${here.district.id}`)).toEqual([
      {facilityId: here.centre.id, days},
    ]);
  });

  test('a day that is over is not offered, and its tests go to the next open one', async () => {
    await setCalendar({closesAt: '17:00', closedDates: [tomorrow]});
    const {path} = await here.submit('test');
    server.setTime(`${today}T23:30`);
    expect(await fieldErrorsIn(here.register())).toEqual({preferredDate: 'centre_closed'});
    expect((await server.nobody.items(`/facilities/${here.centre.id}/days`))[0].open).toBe(false);
    expect(await fieldErrorsIn(here.officer.patch(path, {...schedule, slotDate: today}))).toEqual({
      slotDate: 'centre_closed',
    });
    await scheduleAll();
    expect(await slotsIn()).toEqual(['2021-05-12']);
  });

  test('a closed day is refused at the field, overbooking or not', async () => {
    await setCalendar({closedWeekdays: ['sun']});
    expect(await fieldErrorsIn(here.register({preferredDate: sunday}))).toEqual({
      preferredDate: 'centre_closed',
    });
    const {errors} = (await here.register({preferredDate: '2021-05-23'})).body;
    expect(pluck(errors, 'code')).toEqual(['preferred_too_far']);
    const {id} = await here.submit('test');
    expect((await scheduleAll({slotDate: sunday, overbook: true})).refused).toEqual([
      {id, code: 'centre_closed'},
    ]);
  });
});

describe('scheduling', () => {
  test('402 at a centre that takes 100 get five days, oldest first, as the dry run said', async () => {
    await setCalendar({dailyCapacity: 100, closedWeekdays: ['sun']});
    const {id} = await here.submit('test', {preferredDate: '2021-05-13'});
    await copyRequest(server, 'test_registrations', id, 401);
    const before = await server.context.store.transaction(contentsOf);
    const preview = await scheduleAll({dryRun: true});
    expect(await server.context.store.transaction(contentsOf)).toEqual(before);

    expect(await scheduleAll()).toEqual(preview);
    expect(preview.days.map(({slotDate, count}: any) => [slotDate.slice(8), count])).toEqual([
      ['13', 100],
      ['14', 100],
      ['15', 100],
      ['17', 100],
      ['18', 2],
    ]);
    expect(preview).toMatchObject({refused: [], delayed: 302, otherDay: 302, kept: 0});
    expect(preview.loads.at(-1)).toMatchObject({load: 2, capacity: 100});
    const slots = await slotsIn('limit=200');
    expect(slots).toEqual(times(200, index => (index < 100 ? '2021-05-13' : '2021-05-14')));
  });

  test('a family of three passes two places, which later people take', async () => {
    await setCalendar({dailyCapacity: 3});
    await here.move(await aStranger(), 'scheduled');
    for (let member = 0; member < 3; member++) await here.submit('test');
    for (let other = 0; other < 3; other++) await aStranger();
    await scheduleAll();
    expect(await slotsIn()).toEqual([
      today,
      tomorrow,
      tomorrow,
      tomorrow,
      today,
      today,
      '2021-05-12',
    ]);
  });

  test('a full day may be preferred, and is overbooked only on purpose', async () => {
    await setCalendar({dailyCapacity: 1});
    const first = await here.move(await aStranger(), 'scheduled');
    const [second, third] = [await aStranger(), await aStranger()];
    const onToday = {...schedule, slotDate: today};
    expect((await here.officer.patch(second.path, onToday)).body).toMatchObject({
      status: 409,
      code: 'day_full',
    });
    await here.move(first, 'cancelled');
    expect((await scheduleAll(onToday)).refused).toEqual([{id: third.id, code: 'day_full'}]);
    await here.officer.change(third.path, {...onToday, overbook: true});
    expect(await slotsIn('status=scheduled')).toEqual([today, today]);
  });

  test('a day is at most 60 days ahead, and with no room by then a test stays as it was', async () => {
    const {id, path} = await here.move(await here.submit('test'), 'scheduled');
    for (const slotDate of ['2072-01-20', '2021-07-10']) {
      expect(await fieldErrorsIn(here.officer.patch(path, {slotDate}))).toEqual({
        slotDate: 'slot_too_far',
      });
      expect(await fieldErrorsIn(here.officer.patch(tests, {ids: [id], slotDate}))).toEqual({
        slotDate: 'slot_too_far',
      });
    }
    await here.officer.change(path, {slotDate: '2021-07-09'});
    await setCalendar({closedDates: ['2021-07-09']});
    expect((await here.officer.change(tests, {ids: [id], replan: true})).refused).toEqual([
      {id, code: 'day_full'},
    ]);
    expect(await slotsIn()).toEqual(['2021-07-09']);
  });

  test('a whole record may be sent back with its new status', async () => {
    const test = await here.submit('test');
    expect(await outcomeOf(here.citizen.patch(test.path, {...test, status: 'cancelled'}))).toBe(
      200,
    );
  });

  test('one test with no day is asked for one, whatever the state of its centre', async () => {
    const {path} = await here.submit('test');
    await setCalendar({active: false});
    expect(await fieldErrorsIn(here.officer.patch(path, schedule))).toEqual({slotDate: 'choose'});
  });

  test('what a route will not do is refused, never dropped', async () => {
    const {id, path} = await here.move(await here.submit('test'), 'scheduled');
    const other = await here.officer.create('/facilities', facilityForm(here.district.id));
    const refusals = [
      here.officer.patch(path, {status: 'sampled', facilityId: other.id}),
      here.officer.patch(tests, {ids: [id], status: 'sampled', facilityId: other.id}),
      here.officer.patch(path, {slotDate: tomorrow, dryRun: true}),
      here.officer.patch(tests, {ids: [id], replan: true, slotDate: tomorrow}),
      here.officer.patch(tests, {ids: [id], changeRequest: 'decline'}),
    ];
    expect(await Promise.all(refusals.map(fieldErrorsIn))).toEqual([
      {facilityId: 'not_together'},
      {facilityId: 'not_together'},
      {dryRun: 'invalid'},
      {replan: 'not_together'},
      {note: 'required'},
    ]);
  });
});

describe('another centre', () => {
  test('takes waiting tests of its own district, each on its first day with room', async () => {
    const other = await here.officer.create(
      '/facilities',
      facilityForm(here.district.id, {closedDates: [today]}),
    );
    const [waiting, due] = [
      await here.submit('test'),
      await here.move(await here.submit('test'), 'scheduled'),
    ];
    const {cursor} = await here.citizen.read('/requests/mine');
    const foreign = (await aDistrict(here.admin)).centre;
    expect(await fieldErrorsIn(here.admin.patch(due.path, {facilityId: foreign.id}))).toEqual({
      facilityId: 'centre_elsewhere',
    });
    expect(await outcomeOf(here.citizen.patch(waiting.path, {facilityId: other.id}))).toBe(
      'forbidden',
    );

    await here.officer.change(tests, {ids: [waiting.id, due.id], facilityId: other.id});
    const mine = await here.citizen.read(`/requests/mine?since=${cursor}`);
    expect(mine.tests).toMatchObject([
      {status: 'scheduled', slotDate: tomorrow, facility: {id: other.id}},
      {status: 'submitted', slotDate: null, facility: {id: other.id}},
    ]);
    expect(pluck(mine.pushes, 'kind')).toEqual(['moved', 'moved']);
    expect(
      (await here.citizen.read(due.path)).timeline.map((entry: any) => entry.centreName),
    ).toEqual([undefined, undefined, other.name]);
  });
});
