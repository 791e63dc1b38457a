import {parseForm, registrationFields} from '@covid-health/domain';
import {sql} from 'drizzle-orm';
import crypto from 'node:crypto';
import {syncBuiltinESMExports} from 'node:module';
import {expect, onTestFinished, test, vi} from 'vitest';

import {batched} from '../../src/db/batches';
import {rowsOf} from '../../src/db/statements';
import {HttpError} from '../../src/httpError';
import {readMyRequests} from '../../src/services/readMyRequests';
import {registerTest} from '../../src/services/registerTest';
import {findCaller} from '../../src/services/sessions';
import {setUpDistrict} from '../factories/state';
import {pluck, times, type Client} from '../support/client';
import {postgresUrl} from '../support/databases';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);

async function callerOf({token}: Client) {
  const caller = await findCaller(server.context.store, token ?? '');
  if (!caller) throw new HttpError('signed_out');
  return caller;
}

// Services are called directly, since only calls made in one turn are sure to share a statement.
async function register(person: Client, overrides = {}) {
  const form = parseForm(registrationFields, here.formOf('test', overrides));
  const actor = await callerOf(person);
  return registerTest(server.context.store, {actor, owner: actor, form});
}

function citizens(count: number) {
  return Promise.all(times(count, () => here.aCitizen()));
}

async function outcomesOf(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results.map(result => (result.status === 'fulfilled' ? 'done' : result.reason.code));
}

test('each caller gets their own records, also beside a token that is refused', async () => {
  const people = await citizens(4);
  const made = await Promise.all(people.map(person => register(person)));
  await people[1]?.post('/auth/sign-out');
  const lists = people.map(person =>
    callerOf(person)
      .then(caller => readMyRequests(server.context.store, caller, null))
      .then(
        ({tests}) => pluck(tests, 'id'),
        ({code}) => code,
      ),
  );
  expect(await Promise.all(lists)).toEqual(
    made.map(({id}, index) => (index === 1 ? 'signed_out' : [id])),
  );
});

test('more callers than one statement takes are all answered', async () => {
  const people = await citizens(3);
  const callers = times(750, index => people[index % 3] as Client);
  const answers = callers.map(callerOf);
  expect(pluck(await Promise.all(answers), 'id')).toEqual(callers.map(({user}) => user.id));
});

test("one account's limit holds within a statement, and stops nobody else", async () => {
  const other = await here.aCitizen();
  const outcomes = await outcomesOf([...times(5, () => register(here.citizen)), register(other)]);
  expect(outcomes.pop()).toBe('done');
  expect(outcomes.sort()).toEqual(['daily_limit', 'daily_limit', 'done', 'done', 'done']);
});

test('a reference that is drawn twice is drawn again, and counts once', async () => {
  const people = await citizens(2);
  const draw = vi.spyOn(crypto as {randomInt: (max: number) => number}, 'randomInt');
  draw.mockReturnValueOnce(7).mockReturnValueOnce(7);
  syncBuiltinESMExports();
  onTestFinished(() => {
    draw.mockRestore();
    syncBuiltinESMExports();
  });
  const refs = pluck(await Promise.all(people.map(person => register(person))), 'ref');
  expect(refs.filter(ref => ref === 'T-000-000-007')).toHaveLength(1);
  for (const person of people) {
    const account = await callerOf(person);
    expect(account).toMatchObject({version: 1, tally: {requests: 1}});
  }
});

test.runIf(postgresUrl)('a locked account waits alone', async () => {
  const other = await here.aCitizen();
  const {held} = await server.context.store.transaction(async tx => {
    await tx.execute(sql`select from users where id = ${here.citizen.user.id} for no key update`);
    const held = register(here.citizen);
    await register(other);
    expect((await here.citizen.read('/requests/mine')).tests).toEqual([]);
    return {held};
  });
  expect(await held).toMatchObject({userId: here.citizen.user.id});
});

test("one call's faulty value fails only that call", async () => {
  const divide = batched(async (db, divisors: number[]) => {
    const list = `{${divisors.join()}}`;
    return rowsOf(db, sql`select 12 / divisor as share from unnest(${list}::int[]) divisor`);
  });
  const shares = [3, 0, 4].map(divisor => divide(server.context.store.db, divisor));
  expect(await Promise.allSettled(shares)).toMatchObject([
    {value: {share: 4}},
    {status: 'rejected'},
    {value: {share: 3}},
  ]);
});

test('a call never gets the answer of a statement that was sent before it came', async () => {
  const sent: string[][] = [];
  let finish = () => {};
  const slow = new Promise<void>(resolve => (finish = resolve));
  const ask = batched(async (_db, calls: string[]) => {
    sent.push(calls);
    await slow;
    return calls;
  });
  const {db} = server.context.store;
  const early = [ask(db, 'one'), ask(db, 'two')];
  await vi.waitUntil(() => sent.length > 0);
  const late = ask(db, 'three');
  finish();
  expect(await Promise.all([...early, late])).toEqual(['one', 'two', 'three']);
  expect(sent).toEqual([['one', 'two'], ['three']]);
});
