import {dayMs} from '@covid-health/domain';
import {describe, expect, test} from 'vitest';

import {setUpDistrict, tests} from '../factories/state';
import {outcomeOf, tallyOf, times} from '../support/client';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);

describe('retries', () => {
  const key = {'idempotency-key': 'first-try'};

  test.each([
    ['test', tests, 'tests'],
    ['declaration', '/declarations', 'declarations'],
    ['ticket', '/tickets', 'tickets'],
  ] as const)('five posts of a %s with one key make one record', async (kind, path, list) => {
    const form = here.formOf(kind);
    const answers = await Promise.all(times(5, () => here.citizen.post(path, form, key)));
    const mine = await here.citizen.read('/requests/mine');
    expect(mine[list]).toHaveLength(1);
    expect(answers.map(({status, body}) => [status, body])).toEqual(
      times(5, () => [201, mine[list][0]]),
    );
  });

  test('a retry is answered past midnight, though its day has gone and its centre closed', async () => {
    const form = here.formOf('test');
    const first = await here.citizen.post(tests, form, key);
    await here.officer.change(`/facilities/${here.centre.id}`, {active: false});
    await server.advance(dayMs);
    const reordered = Object.fromEntries(Object.entries({...form, onsetDate: null}).reverse());
    const again = await here.citizen.post(tests, reordered, key);
    expect([again.status, again.body.ref]).toEqual([201, first.body.ref]);
  });

  test('the key with any other body is refused, but only within the account', async () => {
    await here.citizen.post(tests, here.formOf('test'), key);
    const others = [
      here.citizen.post(tests, here.formOf('test'), key),
      here.citizen.post(tests, {}, key),
      here.citizen.post('/tickets', here.formOf('ticket'), key),
    ];
    expect(await tallyOf(others)).toEqual({key_reused: 3});
    expect(await outcomeOf(here.officer.post(tests, here.formOf('test'), key))).toBe(201);
  });

  test('a refused call uses up no key', async () => {
    await here.citizen.post(tests, here.formOf('test', {age: -1}), key);
    expect(await outcomeOf(here.citizen.post(tests, here.formOf('test'), key))).toBe(201);
    expect((await here.citizen.read('/requests/mine')).allowance.leftToday).toBe(2);
  });
});
