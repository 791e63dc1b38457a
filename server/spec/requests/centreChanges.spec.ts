import {dayMs} from '@covid-health/domain';
import {sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';

import {rowsOf} from '../../src/db/statements';
import {announceCentreEdits} from '../../src/services/announceCentreEdits';
import {centreDaysOf} from '../factories/centres';
import {copyRequest} from '../factories/copies';
import {setUpDistrict, tests} from '../factories/state';
import {pluck, times} from '../support/client';
import {setUpServer, today, tomorrow} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const {setCalendar, aStranger, slotsIn} = centreDaysOf(here);
const saturday = '2021-05-15';

describe('when a centre changes', () => {
  async function newsOf(change: () => Promise<unknown>) {
    const {cursor} = await here.citizen.read('/requests/mine');
    await change();
    const {pushes, tests: mine} = await here.citizen.read(`/requests/mine?since=${cursor}`);
    for (const {kind} of pushes) expect(kind).toBe('centre');
    return {
      told: pushes.map((push: any) => `${push.to} ${push.centreChange}`),
      active: mine[0].facility.active,
    };
  }
  const setDistrict = (active: boolean) =>
    here.admin.change(`/districts/${here.district.id}`, {active});

  test('those waiting are told not to go, to go after all, or where to go', async () => {
    await here.submit('test', {preferredDate: saturday});
    await here.move(await here.submit('test', {preferredDate: saturday}), 'scheduled');
    await here.move(await here.submit('test'), 'scheduled', 'sampled');
    const both = (change: string) => [`submitted ${change}`, `scheduled ${change}`];
    const story: [() => Promise<unknown>, string[], boolean][] = [
      [() => setCalendar({active: false}), both('closed'), false],
      [() => setCalendar({addressText: 'Still closed'}), [], false],
      [() => setCalendar({active: true}), both('reopened'), true],
      [() => setDistrict(false), both('closed'), false],
      [() => setDistrict(true), both('reopened'), true],
      [() => setCalendar({closedWeekdays: ['sun'], closesAt: '09:00'}), [], true],
      [() => setCalendar({closedWeekdays: ['sat']}), ['scheduled closed'], true],
      [() => setCalendar({closedWeekdays: []}), ['scheduled reopened'], true],
      [() => setCalendar({addressText: '2 New Road'}), both('address'), true],
      [() => setCalendar({hours: '8 to 2', phone: '108'}), [], true],
    ];
    for (const [change, told, active] of story)
      expect(await newsOf(change), String(change)).toEqual({told, active});
  });

  test('hundreds are each told once, though the first try is cut short', async () => {
    const {id} = await here.submit('test');
    await copyRequest(server, 'test_registrations', id, 599);
    const {store} = server.context;
    const pushCount = async () => (await rowsOf(store.db, sql`select from pushes`)).length;
    await store.db.execute(
      'alter table pushes add constraint crash check ("accountVersion" < 300)',
    );
    await here.officer.patch(`/facilities/${here.centre.id}`, {active: false});
    await store.db.execute('alter table pushes drop constraint crash');
    expect(await pushCount()).toBe(250);

    await Promise.all(times(2, () => announceCentreEdits(store)));
    expect(await pushCount()).toBe(600);
  });

  test('a test that is scheduled in a deactivated district is still told not to go', async () => {
    const test = await here.submit('test');
    await setDistrict(false);
    const {cursor} = await here.citizen.read('/requests/mine');
    await here.move(test, 'scheduled');
    const {pushes} = await here.citizen.read(`/requests/mine?since=${cursor}`);
    expect(pushes).toMatchObject([{to: 'scheduled', centreChange: 'closed'}]);
  });

  test('its officers are led to the people affected, and can move them all', async () => {
    for (const preferredDate of [today, tomorrow, tomorrow, tomorrow])
      await here.move(await aStranger({preferredDate}), 'scheduled');
    await aStranger();
    const displaced = () => here.officer.items(`${tests}/displaced?facilityId=${here.centre.id}`);
    expect(await displaced()).toEqual([]);

    await setCalendar({closedDates: [today], dailyCapacity: 2});
    const groups = await displaced();
    expect(groups).toMatchObject([
      {reason: 'closed', slotDate: today, count: 1},
      {reason: 'overbooked', slotDate: tomorrow, count: 1},
    ]);
    expect((await here.officer.read('/dashboard/tests')).displaced).toBe(2);
    await here.officer.change(tests, {
      ifVersions: Object.assign({}, ...pluck(groups, 'versions')),
      replan: true,
    });
    expect(await slotsIn('status=scheduled')).toEqual([
      '2021-05-12',
      tomorrow,
      tomorrow,
      '2021-05-12',
    ]);
    expect(await displaced()).toEqual([]);

    await setCalendar({active: false});
    await server.advance(dayMs, here.officer);
    expect(await displaced()).toMatchObject([{reason: 'inactive', slotDate: null, count: 5}]);
  });
});
