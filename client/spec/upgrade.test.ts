// Today's app opens what release 0.1.0 left on three phones, against that release's backup.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {
  Client,
  control,
  device,
  fill,
  inView,
  network,
  openApp,
  see,
  tap,
  timers,
  until,
  valueOf,
} from './support/app';
import phones from '../../server/spec/upgrade/0.1.0/phones.json';
import trial from '../../server/spec/upgrade/0.1.0/trial.json';
import {clockFrom, run, serve} from '../../server/spec/upgrade/command';

const bundle = join(__dirname, '../../dist/server.js');
const backup = join(__dirname, '../../server/spec/upgrade/0.1.0/trial.backup.gz');
const database = {DATA_DIR: mkdtempSync(join(tmpdir(), 'covid-health-upgrade-'))};
let upgraded;

beforeAll(async () => {
  await run(bundle, ['restore', backup], database);
  upgraded = await serve(bundle, {...database, ...clockFrom('2021-05-10T12:00')});
  hostNode.server = {...hostNode.server, url: upgraded.url};
});

afterAll(async () => {
  await upgraded?.stop();
  rmSync(database.DATA_DIR, {recursive: true});
});

/** Resolves to what the server holds for the phone's account. */
async function openOn({savedAtMs, storage, secureStore, files}) {
  timers.moveClock(savedAtMs + 60_000 - Date.now());
  for (const [key, value] of storage) device.storage().set(key, value);
  for (const [key, value] of secureStore) device.secureStore().set(key, value);
  for (const [uri, base64] of files) device.files().set(uri, Buffer.from(base64, 'base64'));
  await openApp();
  const [[, token]] = secureStore;
  return () => new Client(upgraded.url, token).read('/requests/mine');
}

const {tests, tickets} = trial.replies.find(({path}) => path.includes('/mine')).body;
const ticketWithPhoto = tickets.find(({photoKey}) => photoKey);

test('offline, the account, its requests, the lists and half-filled drafts are there', async () => {
  device.setOnline(false);
  await openOn(phones.withDrafts);
  await tap('District contacts');
  await control('Call 108');
  await tap('Back', 'My requests');
  for (const {ref} of tests) await control(ref);

  await tap('Back', 'Register for test');
  expect([await valueOf('Full name'), await valueOf('Age in years')]).toEqual(['किरण देवी', '61']);
  for (const answer of ['Family member', 'Fever']) expect(await control(answer)).toBeChecked();
  await tap('Back', 'Complaints');
  expect(await valueOf('What went wrong?')).toBe('The ward had no');
  expect([...device.files().values()]).toEqual([
    Buffer.from(phones.withDrafts.files[0][1], 'base64'),
  ]);
});

test('online, timelines and photos show, nothing rings again, and a draft goes with its photo', async () => {
  device.notifications.setAllowed(true);
  const mine = await openOn(phones.withDrafts);
  await tap('My requests', tests.find(({status}) => status === 'scheduled').ref);
  await see(/Come after ten/);
  await tap('Back', 'Tickets', ticketWithPhoto.ref);
  await see('We have mended it');
  await until(() =>
    expect(inView().getByLabelText('Photo').props.source.uri).toMatch(/^data:image/),
  );
  expect(device.notifications.alerts()).toEqual([]);

  const text = 'The ward had no drinking water';
  await tap('Back', 'Back', 'Complaints');
  await fill({'What went wrong?': text});
  await tap('Submit');
  await until(async () =>
    expect((await mine()).tickets).toContainEqual(
      expect.objectContaining({text, category: 'beds', photoKey: expect.any(String)}),
    ),
  );
});

async function submitDraft() {
  await tap('Register for test', 'Submit');
  await see(/^Registered\. We will tell you/);
}

test('an edit to an unsettled send goes under its old key, so no second test is made', async () => {
  network.answer502(/GET \/sends/, Infinity);
  const mine = await openOn(phones.withLostReply);
  await tap('Register for test');
  await fill({'Age in years': '43'});
  await tap('Submit');
  await see(/^Your earlier send did arrive/);
  expect(network.calls(/^POST/).map(({body}) => JSON.parse(body).age)).toEqual([43]);
  expect((await mine()).tests).toMatchObject([{age: 34}]);
});

test.each([
  ['had arrived', phones.withLostReply, 1, () => see(/^What you submitted earlier did arrive/)],
  ['had not arrived', phones.withLostSend, 0, submitDraft],
])('a send of unknown outcome that %s ends as one registration', async (_, phone, before, end) => {
  const mine = await openOn(phone);
  expect((await mine()).tests).toHaveLength(before);
  expect(network.calls(/^POST/)).toEqual([]);
  await end();
  const {tests} = await mine();
  expect(tests).toMatchObject([{personName: 'Lio D’Mello', preferredDate: '2021-05-10'}]);
  await see(new RegExp(tests[0].ref));
});
