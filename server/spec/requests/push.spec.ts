import {myRequestsSchema} from '@covid-health/domain';
import {PassThrough} from 'node:stream';
import {describe, expect, onTestFinished, test} from 'vitest';

import {holdPoll} from '../../src/http/holdPoll';
import {hasNews, parseCursor} from '../../src/services/pollCursors';
import {findCaller} from '../../src/services/sessions';
import {setUpDistrict} from '../factories/state';
import {fieldErrorsIn, outcomeOf, pluck} from '../support/client';
import {tomorrow, setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const poll = (since = '', more = '') => here.citizen.get(`/requests/mine?since=${since}${more}`);
const cursorNow = async () => (await poll()).body.cursor;

describe('polling', () => {
  test('lists only my own requests, newest first, and a first sign-in replays no history', async () => {
    const older = await here.move(await here.submit('test'), 'scheduled');
    const newer = await here.submit('test');
    await here.submit('declaration');
    await here.submit('ticket');
    await here.submit('test', {}, await here.aCitizen());
    const {body} = await poll();
    expect(myRequestsSchema.parse(body)).toEqual(body);
    expect(pluck(body.tests, 'id')).toEqual([newer.id, older.id]);
    expect(body).toMatchObject({declarations: [{}], tickets: [{}], pushes: []});
  });

  test('gives each push once, in order, under the same id on every phone', async () => {
    const registration = await here.submit('test');
    const since = await cursorNow();
    await here.move(registration, 'scheduled');
    await here.officer.create(`${registration.path}/replies`, {text: 'Come early'});
    await here.move(registration, 'sampled');
    const {pushes, cursor} = (await poll(since)).body;
    expect(pushes).toMatchObject([{to: 'scheduled'}, {kind: 'reply'}, {to: 'sampled'}]);
    expect((await poll(since)).body.pushes).toEqual(pushes);
    expect(await outcomeOf(poll(cursor))).toBe(204);
  });

  test('a cursor from an earlier day, from ahead of the account, or from nowhere gets everything', async () => {
    const since = await cursorNow();
    for (const strange of [`9${since}`, 'nonsense']) {
      expect((await poll(strange, '&wait=25')).body).toMatchObject({cursor: since, pushes: []});
    }
    server.setTime(`${tomorrow}T00:00`);
    expect((await poll(since)).body.allowance.today).toBe(tomorrow);
  });
});

describe('a held poll', () => {
  test('an officer schedules a test for tomorrow, and the citizen receives a push that names no person', async () => {
    const {path, id, ref} = await here.submit('test');
    const {answer} = await server.holdPoll(here.citizen);
    await here.officer.change(path, {status: 'scheduled', slotDate: tomorrow});
    const {tests, pushes} = (await answer).body;
    expect(tests).toMatchObject([{status: 'scheduled', slotDate: tomorrow}]);
    expect(pushes).toEqual([
      {
        id: expect.any(String),
        kind: 'status',
        entityType: 'test',
        byOwner: false,
        entityId: id,
        ref,
        from: 'submitted',
        to: 'scheduled',
        slotDate: tomorrow,
        at: '2021-05-10T04:30:00.000Z',
      },
    ]);
  });

  test("wakes both of an account's phones for a submission, with no push", async () => {
    const held = [await server.holdPoll(here.citizen), await server.holdPoll(here.citizen)];
    await here.submit('ticket');
    for (const {answer} of held)
      expect((await answer).body).toMatchObject({tickets: [{}], pushes: []});
  });

  test('answers 204 when only another account has news', async () => {
    const answer = poll(await cursorNow(), '&wait=1');
    await here.submit('test', {}, here.officer);
    expect(await outcomeOf(answer)).toBe(204);
  });

  test('hears of a change made between its read and its holding', async () => {
    const {wakeups, store} = server.context;
    const test = await here.submit('test');
    const since = parseCursor(await cursorNow())!;
    const heard = new Promise<void>(resolve =>
      onTestFinished(wakeups.subscribe(here.citizen.user.id, resolve)),
    );
    await here.move(test, 'scheduled');
    await heard;
    const poll = {userId: here.citizen.user.id, seconds: 5, response: new PassThrough() as any};
    const look = async () => hasNews(store, (await findCaller(store, here.citizen.token!))!, since);
    expect(await holdPoll(wakeups, poll, look)).toBe(true);
  });

  test('is refused once its token has signed out', async () => {
    const {answer} = await server.holdPoll(here.citizen);
    await here.citizen.post('/auth/sign-out');
    expect(await outcomeOf(answer)).toBe('signed_out');
  });

  test('is released when the server stops', async () => {
    let held: Promise<unknown> | undefined;
    await server.alongside({}, async other => {
      held = outcomeOf((await other.holdPoll(here.citizen.on(other.url))).answer);
    });
    expect(await held).toBe(204);
  });

  test('waits 25 seconds at most', async () => {
    expect(await fieldErrorsIn(poll(await cursorNow(), '&wait=26'))).toEqual({wait: 'wait_range'});
  });
});
