// What release 0.1.0 stored and replied is in ./0.1.0. Later replies may add fields, and that is all.
import {reportTotals} from '@covid-health/domain';
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {describe, expect, test, vi} from 'vitest';

import {clockFrom} from './command';
import {Client, outcomeOf, pluck} from '../support/client';
import {aPlace} from '../support/databases';
import {runCommand, startProcess} from '../support/processes';
import {setUpSmsGateway} from '../support/smsStandIn';

const slow = {timeout: 120_000};
const fixture = (name: string) => path.join(import.meta.dirname, '0.1.0', name);
const recording = (name: string) => JSON.parse(readFileSync(fixture(`${name}.json`), 'utf8'));
const gateway = setUpSmsGateway();

async function restoredBackup(name: string) {
  const {env} = await aPlace();
  const restoring = runCommand('restore', env, fixture(`${name}.backup.gz`));
  expect(await restoring.ended).toMatchObject({exitCode: 0, stderr: ''});
  return env;
}

// Set by `npm run test:upgrade`.
const folders = process.env.RELEASED_FOLDERS;
const [source, databaseOf] = folders
  ? ['embedded folder', async (name: string) => ({DATA_DIR: path.join(folders, name)})]
  : ['backup', restoredBackup];

async function upgrade(name: string, settings = {}) {
  const clock = clockFrom('2021-05-10T12:00');
  const {url} = await startProcess({...(await databaseOf(name)), ...clock, ...settings});
  const released = recording(name);
  return {released, as: (caller: string) => new Client(url, released.tokens[caller])};
}

async function expectReleasedReplies({released, as}: Awaited<ReturnType<typeof upgrade>>) {
  for (const {caller, path, ...reply} of released.replies) {
    const {status, body, bytes} = await as(caller).get(path);
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    // A cursor's form may change, so long as a released one is still understood.
    if (reply.body?.cursor) reply.body.cursor = expect.any(String);
    expect({status, body, sha256}, `GET ${path} as ${caller}`).toMatchObject(reply);
  }
}

async function expectSearchAndNumbers(admin: Client) {
  const searches = {
    '/test-registrations?q=teja+rav': ['T-192-280-483'],
    '/test-registrations?q=dsouza+मीरा': ['T-542-852-208'],
    '/test-registrations?q=1874': ['T-417-671-874'],
    '/test-registrations?q=0003&status=cancelled': ['T-475-980-732'],
    '/test-registrations?q=eja': [],
    '/declarations?q=gupta': ['D-139-650-839', 'D-076-655-242'],
    '/tickets?q=283-377': ['Q-854-283-377'],
  };
  for (const [path, refs] of Object.entries(searches)) {
    expect(pluck(await admin.items(path), 'ref'), path).toEqual(refs);
  }
  const totalsOn = async (date: string) =>
    reportTotals(await admin.items(`/reports/tests?date=${date}`));
  expect(await Promise.all(['2021-04-20', '2021-05-10', '2021-05-12'].map(totalsOn))).toEqual([
    {registered: 1, due: 1, sampled: 1, cancelled: 0},
    {registered: 4, due: 0, sampled: 0, cancelled: 1},
    {registered: 0, due: 1, sampled: 0, cancelled: 0},
  ]);
}

describe(`the released ${source}`, () => {
  test('of a trial has every record, session, key and cursor, and carries on', slow, async () => {
    const trial = await upgrade('trial');
    const {sends, cursor, waitingTest} = trial.released;
    const [asha, officer] = [trial.as('asha'), trial.as('officer')];
    await expectReleasedReplies(trial);

    await expectSearchAndNumbers(trial.as('admin'));

    for (const {path, key, body, id} of sends) {
      const repeat = await asha.post(path, body, {'idempotency-key': key});
      expect(repeat, path).toMatchObject({status: 201, body: {id}});
    }
    await expectReleasedReplies(trial);

    const {ref} = await officer.change(waitingTest, {status: 'scheduled', slotDate: '2021-05-11'});
    const {pushes} = await asha.read(`/requests/mine?since=${cursor}`);
    expect(pushes).toMatchObject([{ref, to: 'scheduled', slotDate: '2021-05-11'}]);

    // Two of the day's three were registered before the upgrade.
    const [{path: tests, body: form}] = sends;
    expect(await outcomeOf(asha.post(tests, form))).toBe('duplicate');
    const third = await asha.create(tests, {...form, personName: 'Zoya Khan'});
    expect(await outcomeOf(asha.post(tests, {...form, personName: 'Om Puri'}))).toBe('daily_limit');
    expect((await officer.items(tests)).at(-1)).toMatchObject({id: third.id});
  });

  test('of a live server sends the waiting alert, and admits only real codes', slow, async () => {
    const live = await upgrade('live', {
      ADMIN_MOBILE: '9000000000',
      SMS_ALERTS: 'on',
      SMS_GATEWAY_URL: gateway.settings.url,
    });
    const {mobile, ref} = live.released.alert;
    await vi.waitUntil(() => gateway.accepted.length > 0, {timeout: 30_000});
    await expectReleasedReplies(live);
    expect(gateway.accepted).toMatchObject([{mobile, text: expect.stringContaining(ref)}]);
  });
});
