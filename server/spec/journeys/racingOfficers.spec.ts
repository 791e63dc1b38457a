import {expect, test} from 'vitest';

import {aMobile, facilityForm} from '../factories/forms';
import {aState, tests} from '../factories/state';
import {pluck, times} from '../support/client';
import {aPlace, postgresUrl} from '../support/databases';
import {aServerOn} from '../support/testServer';

test.runIf(postgresUrl)(
  'eight officers on two servers never overbook a day or deadlock',
  {timeout: 120_000},
  async () => {
    const {databaseUrl = ''} = await aPlace();
    const servers = [await aServerOn(databaseUrl), await aServerOn(databaseUrl)];
    const urlOf = (index: number) => servers[index % 2]?.url ?? '';
    const here = await aState(urlOf(0));
    const centres = await Promise.all(
      [5, 9].map(dailyCapacity =>
        here.officer.create('/facilities', facilityForm(here.district.id, {dailyCapacity})),
      ),
    );
    const officers = await Promise.all(
      times(8, async index => {
        const {mobile} = await here.admin.create('/officers', {
          mobile: aMobile(),
          districtId: here.district.id,
        });
        return (await servers[0]!.nobody.signIn(mobile)).on(urlOf(index));
      }),
    );

    for (let round = 0; round < 3; round++) {
      const residents = await Promise.all(times(20, here.aCitizen));
      const made = await Promise.all(
        times(40, index =>
          here.submit('test', {facilityId: centres[index % 3 ? 0 : 1].id}, residents[index % 20]),
        ),
      );
      const ids = pluck(made, 'id');
      const answers = await Promise.all([
        ...officers.map(async (officer, index) => {
          const some = ids.filter((_, place) => (place + index) % 4 > 0);
          await officer.change(tests, {
            ids: index % 2 ? some.toReversed() : some,
            status: 'scheduled',
          });
          return officer.patch(tests, {ids: some.slice(index), facilityId: centres[index % 2].id});
        }),
        ...times(10, index =>
          residents[index]!.on(urlOf(index)).patch(made[index].path, {status: 'cancelled'}),
        ),
        here.officer.patch(`/facilities/${centres[0].id}`, {addressText: `${round} New Road`}),
      ]);
      expect(
        pluck(answers, 'outcome').filter(outcome => outcome !== 200 && outcome !== 'wrong_state'),
      ).toEqual([]);
    }

    const scheduled = await here.officer.items(`${tests}?status=scheduled&limit=200`);
    expect(scheduled.length).toBeGreaterThanOrEqual(90);
    for (const {facility, slotDate} of scheduled) {
      const sameDay = scheduled.filter(
        other => other.facilityId === facility.id && other.slotDate === slotDate,
      );
      expect(sameDay.length).toBeLessThanOrEqual(facility.dailyCapacity);
    }
    expect(await here.officer.items(`${tests}?status=submitted`)).toEqual([]);
  },
);
