import {expect, test} from 'vitest';

import {facilityForm} from '../factories/forms';
import {aState, tests} from '../factories/state';
import {pluck, times} from '../support/client';
import {aPlace, postgresUrl} from '../support/databases';
import {aServerOn, tomorrow} from '../support/testServer';

test.runIf(postgresUrl)(
  'scheduling, closing, correcting and deleting accounts at once never deadlock or overbook',
  {timeout: 120_000},
  async () => {
    const {databaseUrl = ''} = await aPlace();
    const here = await aState((await aServerOn(databaseUrl)).url);
    const {admin, officer, district} = here;

    for (let round = 0; round < 3; round++) {
      const [first, second] = await Promise.all(
        times(2, () =>
          officer.create('/facilities', facilityForm(district.id, {dailyCapacity: 4})),
        ),
      );
      const form = {facilityId: first.id, preferredDate: tomorrow};
      const residents = await Promise.all(times(8, here.aCitizen));
      const made = await Promise.all(times(16, at => here.submit('test', form, residents[at % 8])));
      const ids = pluck(made, 'id');
      const key = (name: string) => ({'idempotency-key': `${name} ${round}`});
      const schedule = () => officer.patch(tests, {ids, status: 'scheduled'}, key('schedule'));
      const walkIn = here.formOf('test', {...form, slotDate: tomorrow});

      const calls = [
        schedule,
        schedule,
        () => officer.patch(tests, {ids: ids.slice(4).toReversed(), facilityId: second.id}),
        () => officer.patch(tests, {ids: ids.slice(12), status: 'cancelled'}),
        () => officer.patch(`/facilities/${first.id}`, {addressText: '2 New Road'}),
        () => officer.post(`${tests}/walk-ins`, walkIn),
        async () => {
          await admin.change(`/districts/${district.id}`, {active: false});
          return admin.patch(`/districts/${district.id}`, {active: true});
        },
        ...residents.flatMap((resident, at) => [
          () => resident.put(made[at].path, {...made[at], facilityId: second.id}),
          () => here.register(form, resident),
          () => (at % 2 ? resident.delete('/me') : officer.post(`${made[at].path}/told`)),
        ]),
      ];
      // Each round starts from another call.
      const start = (round * 11) % calls.length;
      const answers = await Promise.all(
        [...calls.slice(start), ...calls.slice(0, start)].map(call => call()),
      );
      expect(pluck(answers, 'status').filter(status => status >= 500)).toEqual([]);

      for (const {id} of [first, second]) {
        const loads = pluck(await officer.items(`/facilities/${id}/days`), 'load');
        expect(Math.max(...loads)).toBeLessThanOrEqual(4);
      }
      const deletedIds = residents.filter((_, at) => at % 2).map(({user}) => user.id);
      const left = await officer.items(`${tests}?facilityId=${first.id}`);
      left.push(...(await officer.items(`${tests}?facilityId=${second.id}`)));
      expect(left.filter(({userId}) => deletedIds.includes(userId))).toEqual([]);
      expect(await schedule()).toMatchObject({status: 200});
    }
  },
);
