import {describe, expect, test} from 'vitest';

import {tests, setUpDistrict} from '../factories/state';
import {fieldErrorsIn, outcomeOf, tallyOf, times} from '../support/client';
import {today, tomorrow, setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const schedule = {status: 'scheduled', slotDate: tomorrow};
const cancel = {status: 'cancelled'};

describe('one test', () => {
  test('a citizen cancels a submitted registration, and a status event exists', async () => {
    const {path} = await here.submit('test');
    await server.advance(1000);
    const {status, timeline, version} = await here.citizen.change(path, cancel);
    const entry = {kind: 'status', note: null, slotDate: null, byRole: 'citizen'};
    expect([status, version]).toEqual(['cancelled', 2]);
    expect(timeline).toEqual([
      {...entry, from: null, to: 'submitted', at: '2021-05-10T04:30:00.000Z'},
      {...entry, from: 'submitted', to: 'cancelled', at: '2021-05-10T04:30:01.000Z'},
    ]);
  });

  test('an owner who is too late gets wrong_state, and any other move is forbidden', async () => {
    const {path} = await here.move(await here.submit('test'), 'scheduled');
    expect(await outcomeOf(here.citizen.patch(path, cancel))).toBe('wrong_state');
    const others = [schedule, {status: 'sampled'}, {slotDate: tomorrow}];
    expect(await tallyOf(others.map(move => here.citizen.patch(path, move)))).toEqual({
      forbidden: 3,
    });
  });

  test('staff cancel with a reason until it is sampled, and can then only close it', async () => {
    const scheduled = await here.move(await here.submit('test'), 'scheduled');
    const {timeline} = await here.officer.change(scheduled.path, {...cancel, note: 'No kits left'});
    expect(timeline.at(-1)).toMatchObject({
      to: 'cancelled',
      note: 'No kits left',
      byRole: 'officer',
    });

    const early = await here.submit('test', {preferredDate: '2021-05-15'});
    await here.move(early, 'scheduled', 'sampled');
    expect(await outcomeOf(here.officer.patch(early.path, cancel))).toBe('wrong_state');
    expect(await here.admin.change(early.path, {status: 'closed'})).toMatchObject({
      slotDate: '2021-05-15',
    });
  });

  test('scheduling needs a day from today on, and cannot be skipped or repeated', async () => {
    const {path} = await here.submit('test');
    const on = (slotDate?: string) => here.officer.patch(path, {status: 'scheduled', slotDate});
    expect(await fieldErrorsIn(on())).toEqual({slotDate: 'choose'});
    expect(await fieldErrorsIn(on('2021-05-09'))).toEqual({slotDate: 'day_past'});
    expect(await outcomeOf(here.officer.patch(path, {status: 'sampled'}))).toBe('wrong_state');
    expect(await outcomeOf(here.officer.patch(path, {slotDate: today}))).toBe('wrong_state');
    expect([await outcomeOf(on(today)), await outcomeOf(on(tomorrow))]).toEqual([
      200,
      'wrong_state',
    ]);
  });

  test('a move to another day writes an event and a push, and one to the same day nothing', async () => {
    const {path} = await here.move(await here.submit('test'), 'scheduled');
    const {cursor} = await here.citizen.read('/requests/mine');
    const moved = await here.officer.change(path, {slotDate: tomorrow});
    expect(await here.officer.change(path, {slotDate: tomorrow})).toEqual(moved);
    expect(moved.timeline.at(-1)).toMatchObject({
      from: 'scheduled',
      to: 'scheduled',
      slotDate: tomorrow,
    });
    const {pushes} = await here.citizen.read(`/requests/mine?since=${cursor}`);
    expect(pushes).toMatchObject([{kind: 'moved', slotDate: tomorrow}]);
  });

  test('of a cancel racing two schedules, one wins, with one event and one push', async () => {
    const {path} = await here.submit('test');
    const {cursor} = await here.citizen.read('/requests/mine');
    const race = [
      here.officer.patch(path, schedule),
      here.citizen.patch(path, cancel),
      here.admin.patch(path, schedule),
    ];
    expect(await tallyOf(race)).toEqual({200: 1, wrong_state: 2});
    expect((await here.citizen.read(path)).timeline).toHaveLength(2);
    expect((await here.citizen.read(`/requests/mine?since=${cursor}`)).pushes).toHaveLength(1);
  });

  test("a stale screen does not overwrite a colleague's move", async () => {
    const {path, version} = await here.submit('test');
    await here.admin.change(path, {...schedule, ifVersion: version});
    expect(await outcomeOf(here.officer.patch(path, {...cancel, ifVersion: version}))).toBe(
      'wrong_state',
    );
  });

  test('deactivating a centre cancels nothing, keeps its address, and stops scheduling there', async () => {
    const [waiting, due] = [
      await here.submit('test'),
      await here.move(await here.submit('test'), 'scheduled'),
    ];
    await here.officer.change(`/facilities/${here.centre.id}`, {active: false});
    expect(await fieldErrorsIn(here.officer.patch(waiting.path, schedule))).toEqual({
      facilityId: 'centre_unavailable',
    });
    expect(await here.officer.read(`${tests}/counts?facilityId=${here.centre.id}`)).toEqual({
      submitted: 1,
      scheduled: 1,
      sampled: 0,
    });
    const {facility} = await here.officer.change(due.path, {status: 'sampled'});
    expect(facility).toMatchObject({active: false, addressText: here.centre.addressText});
  });

  test("staff reply, once for each key, and the timeline shows no staff member's mobile", async () => {
    const {path} = await here.submit('test');
    const reply = (text: string) =>
      here.officer.post(`${path}/replies`, {text}, {'idempotency-key': 'k'});
    expect(await tallyOf(times(3, () => reply('Bring your reference')))).toEqual({201: 3});
    expect(await outcomeOf(reply('Something else'))).toBe('key_reused');
    expect(await outcomeOf(here.citizen.post(`${path}/replies`, {text: 'Thanks'}))).toBe(
      'forbidden',
    );

    const detail = await here.citizen.read(path);
    expect(detail).toMatchObject({
      version: 2,
      timeline: [{}, {kind: 'reply', note: 'Bring your reference'}],
    });
    expect(JSON.stringify(detail)).not.toContain(here.officer.user.mobile);
  });
});
