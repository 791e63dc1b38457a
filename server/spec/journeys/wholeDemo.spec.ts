import {
  bedFreshness,
  facilityTypes,
  isFull,
  listNames,
  requestKinds,
  statuses,
} from '@covid-health/domain';
import {expect, test} from 'vitest';

import {Client, outcomeOf, pluck} from '../support/client';
import {postgresUrl} from '../support/databases';
import {startProcess} from '../support/processes';

test.skipIf(postgresUrl)(
  'the demo has something for every screen, and stops cleanly',
  {timeout: 120_000},
  async () => {
    const demo = await startProcess({DATABASE_URL: 'ignored'}, 'demo');
    const citizen = await new Client(demo.url).signIn('9000000002');
    const officer = await new Client(demo.url).signIn('9000000001');
    expect(demo.output.stdout).toMatch(/9000000000 +administrator/);

    const mine = await citizen.read('/requests/mine');
    expect(mine.allowance.leftToday).toBe(3);
    for (const kind of requestKinds) {
      expect(new Set(pluck(mine[listNames[kind]], 'status'))).toEqual(new Set(statuses[kind]));
    }
    expect((await officer.read('/dashboard')).tests).toBeGreaterThan(200);

    const districtId = officer.user.officerDistrictId;
    const days = pluck(
      await citizen.items(`/facilities/days?districtId=${districtId}`),
      'days',
    ).flat();
    expect([days.some(isFull), days.some(({open}) => !open)]).toEqual([true, true]);
    const tasks = await officer.read('/dashboard/tests');
    expect(tasks.changeRequested).toBe(1);
    expect(tasks.displaced).toBeGreaterThan(0);

    const facilities = await citizen.items('/facilities');
    expect(new Set(pluck(facilities, 'type'))).toEqual(new Set(facilityTypes));
    expect(facilities.some(({beds}) => bedFreshness(beds, Date.now())?.stale)).toBe(true);
    for (const list of ['/contacts', '/faqs']) expect(await citizen.items(list)).not.toEqual([]);
    const [article] = await citizen.items('/articles');
    expect(await outcomeOf(citizen.get(`/articles/${article.id}/image`))).toBe(200);

    expect(await demo.stop('SIGTERM')).toMatchObject({exitCode: 0, stderr: ''});
  },
);
