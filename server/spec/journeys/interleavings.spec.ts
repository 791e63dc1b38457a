import {addDays, dayMs, isOpen} from '@covid-health/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {tests, setUpDistrict} from '../factories/state';
import {pluck, type Answer, type Client} from '../support/client';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);

const step = fc.record({
  action: fc.constantFrom('submit', 'submit', 'submit', 'submit', 'retry', 'cancel', 'schedule'),
  choice: fc.nat(23),
});
/** A round's steps run at once. Midnight may follow it. */
const rounds = fc.array(
  fc.record({steps: fc.array(step, {minLength: 2, maxLength: 6}), thenMidnight: fc.boolean()}),
  {minLength: 6, maxLength: 9},
);

interface Send {
  form: object;
  key: string;
  answers: Answer[];
}

/** The clock moves only by whole days, so one `createdAt` stands for one day. */
function expectAgreement(mine: any, sends: Send[], moves: Answer[]) {
  const open = mine.tests.filter(({status}: any) => isOpen('test', status));
  const openPerDay = new Map<string, number>();
  for (const {createdAt} of open) openPerDay.set(createdAt, (openPerDay.get(createdAt) ?? 0) + 1);
  expect(open.length).toBeLessThanOrEqual(10);
  expect(Math.max(...openPerDay.values())).toBeLessThanOrEqual(3);
  expect(mine.allowance).toMatchObject({
    leftOpen: 10 - open.length,
    leftToday: 3 - (openPerDay.get(server.context.store.clock.now().iso) ?? 0),
  });
  const bookings = open.map(({personName, preferredDate}: any) => personName + preferredDate);
  expect(new Set(bookings).size).toBe(open.length);

  const madeByEachKey = sends.map(({answers}) => [
    ...new Set(answers.flatMap(({status, body}) => (status === 201 ? [body.id] : []))),
  ]);
  expect(madeByEachKey.filter(ids => ids.length > 1)).toEqual([]);
  expect(madeByEachKey.flat().sort()).toEqual(pluck(mine.tests, 'id').sort());
  expect(mine.pushes).toHaveLength(moves.filter(({status}) => status === 200).length);
}

async function expectTimelinesToMatch(citizen: Client, mine: any) {
  for (const {id, status, version} of mine.tests) {
    const {timeline} = await citizen.read(`${tests}/${id}`);
    const reached = pluck(timeline, 'to');
    expect(pluck(timeline, 'from')).toEqual([null, ...reached.slice(0, -1)]);
    expect([reached.at(-1), reached.length]).toEqual([status, version]);
    const pushes = mine.pushes.filter(({entityId}: any) => entityId === id);
    expect(pluck(pushes, 'to')).toEqual(reached.slice(1));
  }
}

test(
  'limits, timelines and pushes agree after any mix of submit, retry, cancel, schedule and midnight',
  {timeout: 120_000},
  async () => {
    const outcomes = new Set<string | number>();
    const property = fc.asyncProperty(rounds, async story => {
      const citizen = await here.aCitizen();
      const sends: Send[] = [];
      const moves: Answer[] = [];
      let mine = await citizen.read('/requests/mine');
      const firstCursor = mine.cursor;

      const take = async (action: string, choice: number) => {
        const {today} = server.context.store.clock.now();
        if (action === 'submit') {
          const person = {
            personName: `Person ${choice % 6}`,
            age: 30,
            preferredDate: addDays(today, choice % 2),
          };
          sends.push({form: here.formOf('test', person), key: `key-${sends.length}`, answers: []});
        }
        const send = action === 'submit' ? sends.at(-1) : sends.at(-1 - (choice % 4));
        const id = mine.tests[choice % mine.tests.length]?.id;
        if (action === 'cancel' && id)
          moves.push(await citizen.patch(`${tests}/${id}`, {status: 'cancelled'}));
        if (action === 'schedule' && id) {
          moves.push(
            await here.officer.patch(`${tests}/${id}`, {status: 'scheduled', slotDate: today}),
          );
        }
        if (['submit', 'retry'].includes(action) && send) {
          send.answers.push(await citizen.post(tests, send.form, {'idempotency-key': send.key}));
        }
      };

      for (const {steps, thenMidnight} of story) {
        await Promise.all(steps.map(({action, choice}) => take(action, choice)));
        if (thenMidnight) await server.advance(dayMs, here.officer);
        const {status, body} = await citizen.get(`/requests/mine?since=${firstCursor}`);
        if (status === 200) mine = body;
        expectAgreement(mine, sends, moves);
      }
      await expectTimelinesToMatch(citizen, mine);
      for (const {outcome} of [...moves, ...sends.flatMap(({answers}) => answers)])
        outcomes.add(outcome);
    });

    await fc.assert(property, {seed: 2021, numRuns: 15, endOnFailure: true});
    expect([...outcomes]).toEqual(
      expect.arrayContaining([200, 201, 'duplicate', 'daily_limit', 'open_limit', 'wrong_state']),
    );
    expect([...outcomes]).not.toContain('internal');
  },
);
