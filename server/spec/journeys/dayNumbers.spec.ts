import {addDays, dayAt, daysFrom, minuteMs, reportTotals} from '@covid-health/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {facilityForm} from '../factories/forms';
import {aDistrict, setUpDistrict, tests} from '../factories/state';
import {setUpServer, today} from '../support/testServer';

const server = setUpServer();
const state = setUpDistrict(server);
const indiaMinutes = 330;

const anyAct = fc.record({
  act: fc.constantFrom(
    'register',
    'walkIn',
    'schedule',
    'schedule',
    'move',
    'sampled',
    'sampled',
    'undo',
    'undo',
    'closed',
    'cancelled',
  ),
  pick: fc.nat(),
  ahead: fc.nat(2),
  minutes: fc.constantFrom(0, 1, 1, 4),
});

test.for([1, 2, 3])(
  "a day's numbers equal a count made from the timelines (seed %i)",
  async seed => {
    server.setTime(`${today}T22:30`);
    const here = await aDistrict(state.admin);
    const centres = [
      here.centre,
      await here.officer.create('/facilities', facilityForm(here.district.id)),
    ];
    const firstCentres = new Map<string, string>();

    for (const {act, pick, ahead, minutes} of fc.sample(anyAct, {seed, numRuns: 120})) {
      await server.advance(minutes * minuteMs);
      const day = addDays(dayAt(server.nowMs, indiaMinutes), ahead);
      const centre = centres[pick % 2];
      const path = `${tests}/${[...firstCentres.keys()].at(-1 - (pick % 3))}`;
      const acts: Record<string, () => Promise<{status: number; body: any}>> = {
        register: async () =>
          here.register({facilityId: centre.id, preferredDate: day}, await here.aCitizen()),
        walkIn: () =>
          here.officer.post(
            `${tests}/walk-ins`,
            here.formOf('test', {facilityId: centre.id, sampled: ahead > 0}),
          ),
        schedule: () => here.officer.patch(path, {status: 'scheduled', slotDate: day}),
        move: () => here.officer.patch(path, {facilityId: centres[ahead % 2].id}),
        undo: () => here.officer.post(`${path}/undo`),
      };
      const {status, body} = await (acts[act]?.() ?? here.officer.patch(path, {status: act}));
      expect(status).toBeLessThan(500);
      if (status === 201) firstCentres.set(body.id, centre.name);
    }

    const happened: string[] = [];
    for (const [id, firstCentre] of firstCentres) {
      const {timeline, status, slotDate, facility} = await here.officer.read(`${tests}/${id}`);
      if (slotDate && status !== 'cancelled') happened.push(`${facility.name} ${slotDate} due`);
      let centre = firstCentre;
      for (const {from, to, at, centreName} of timeline) {
        centre = centreName ?? centre;
        const what = from === null ? 'registered' : to;
        if (from === 'sampled' && to === 'scheduled') happened.pop();
        else if (what !== 'scheduled' && what !== 'submitted' && what !== 'closed') {
          happened.push(`${centre} ${dayAt(Date.parse(at), indiaMinutes)} ${what}`);
        }
      }
    }
    expect(
      new Set(happened.filter(each => each.endsWith('sampled')).map(each => each.split(' ').at(-2)))
        .size,
    ).toBe(2);

    for (const date of daysFrom(today, 4)) {
      const rows = await here.officer.items(`/reports/tests?date=${date}`);
      expect(rows).toHaveLength(2);
      for (const {id: _id, name, ...counts} of rows) {
        for (const [what, count] of Object.entries(counts)) {
          const key = `${name} ${date} ${what}`;
          expect(count, key).toBe(happened.filter(each => each === key).length);
        }
      }
      const {id, name} = here.district;
      expect(await here.admin.items(`/reports/tests?date=${date}`)).toContainEqual({
        id,
        name,
        ...reportTotals(rows),
      });
    }
  },
);
