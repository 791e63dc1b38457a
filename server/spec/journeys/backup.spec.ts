import {sql} from 'drizzle-orm';
import fs from 'node:fs';
import path from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';
import {beforeAll, describe, expect, onTestFinished, test} from 'vitest';

import {backUp, restore} from '../../src/backup/commands';
import {offerBackups} from '../../src/backup/live';
import {readMigrations} from '../../src/db/migrations';
import {inOneTransaction, openDatabase} from '../../src/db/open';
import {rowsOf} from '../../src/db/statements';
import {aPicture} from '../factories/pictures';
import {aState, tests} from '../factories/state';
import {Client, outcomeOf, pluck} from '../support/client';
import {contentsOf} from '../support/contents';
import {aPlace, postgresUrl, scratchPath} from '../support/databases';
import {runCommand} from '../support/processes';
import {TestServer} from '../support/testServer';

const slow = {timeout: 120_000};
const backup = scratchPath();
const pilotDir = scratchPath();
let here: Awaited<ReturnType<typeof aState>>;
let original: Awaited<ReturnType<typeof contentsOf>>;
let photo: {path: string; bytes: Buffer};

function fileHolding(content: Buffer | string) {
  const file = scratchPath();
  fs.writeFileSync(file, content);
  return file;
}

const edited = (edit: (text: string) => string) =>
  fileHolding(gzipSync(edit(gunzipSync(fs.readFileSync(backup)).toString())));

async function aRestoredServer(settings: object) {
  const place = await aPlace();
  await restore(place, backup);
  const server = await new TestServer().start(await openDatabase(place), settings);
  onTestFinished(() => server.stop().then(server.context.store.close));
  return server;
}

// The pilot stays up while it is backed up.
beforeAll(async () => {
  const pilot = new TestServer();
  await pilot.start(await openDatabase({dataDir: pilotDir}), {dataDir: pilotDir});
  const {store} = pilot.context;
  await offerBackups(pilot.context);
  here = await aState(pilot.url);
  await here.move(await here.submit('test', {personName: 'किरण D’Mello'}), 'scheduled');
  await here.submit('declaration', {comorbidities: ['diabetes', 'other']});
  const ticket = await here.submit('ticket', {text: 'A "quote", a \\n and\na new line 😷'});
  await here.citizen.upload(`${ticket.path}/photo`, 'photo', await aPicture().png().toBuffer());
  photo = {
    path: `${ticket.path}/photo`,
    bytes: (await here.citizen.get(`${ticket.path}/photo`)).bytes,
  };
  await store.db.execute(sql`insert into faqs (category, question, answer, "order", published)
    select 'Tests', 'Why?', ${'Line\u2028separator'}, n, true from generate_series(1, 1201) n`);

  original = await store.transaction(contentsOf);
  await backUp({dataDir: pilotDir}, backup);
  return () => pilot.stop().then(store.close);
}, slow.timeout);

describe.each(postgresUrl ? ['PostgreSQL', 'embedded'] : ['embedded'])('into %s', kind => {
  test(
    'a restore is all or nothing, matches the original, and can be backed up in turn',
    slow,
    async () => {
      const place = await aPlace(kind);
      const spoiled = edited(text => text.replace('"personName"', '"nobody"'));
      await expect(restore(place, spoiled)).rejects.toThrow(/^Nothing was restored.*\(23502\)\.$/);
      expect(await inOneTransaction(place, contentsOf)).toEqual({});

      const firstStart = await new TestServer().start(await openDatabase(place));
      await firstStart.nobody.signIn('9000000000');
      await firstStart.stop().then(firstStart.context.store.close);
      expect(await runCommand('restore', place.env, backup).ended).toMatchObject({exitCode: 0});
      await expect(restore(place, backup)).rejects.toThrow('already holds data');
      const second = scratchPath();
      expect(await runCommand('backup', place.env, second).ended).toMatchObject({exitCode: 0});

      const database = await openDatabase(place);
      expect(await database.transaction(contentsOf)).toEqual(original);
      const server = await new TestServer().start(database);
      onTestFinished(() => server.stop().then(database.close));
      const citizen = here.citizen.on(server.url);
      expect((await citizen.get(photo.path)).bytes).toEqual(photo.bytes);
      const {body: newest} = await here.register({}, citizen);
      const queue = await here.officer.on(server.url).items(tests);
      expect(pluck(queue, 'personName')).toEqual(['किरण D’Mello', newest.personName]);

      const onward = await aPlace('embedded');
      await restore(onward, second);
      expect(await inOneTransaction(onward, contentsOf)).toEqual(original);
    },
  );
});

test('a backup restores under later migrations, which see its rows', slow, async () => {
  const place = await aPlace();
  const later = [
    'alter table tickets rename text to wording',
    'update tickets set wording = left(wording, 3)',
  ];
  const migrations = [...readMigrations(), {sql: later, folderMillis: 9e12, hash: '', bps: true}];
  await restore(place, backup, migrations);
  expect(await inOneTransaction(place, tx => rowsOf(tx, sql`select wording from tickets`))).toEqual(
    [{wording: 'A "'}],
  );
  const fromLater = edited(text => text.replace(/\d+/, '9000000000000'));
  await expect(restore(place, fromLater)).rejects.toThrow('from a later version');
});

test.each<[string, (bytes: Buffer) => string]>([
  ['cut', bytes => fileHolding(bytes.subarray(0, -3))],
  ['cut before it was zipped', () => edited(text => text.slice(0, text.indexOf('\ntickets') + 1))],
  ['damaged', bytes => fileHolding(bytes.fill(0, 4000, 4004))],
  ['empty', () => fileHolding('')],
  ['foreign', () => fileHolding('create table users ();')],
  ['foreign and zipped', () => fileHolding(gzipSync('create table users ();\n'))],
])('a file that is %s gets one sentence, and nothing is touched', async (_, make) => {
  const [file, dataDir] = [make(fs.readFileSync(backup)), scratchPath()];
  await expect(restore({dataDir}, file)).rejects.toThrow(
    `${file} is cut short, damaged or not a backup of Covid Health Services.`,
  );
  expect(fs.existsSync(dataDir)).toBe(false);
});

test("a backup is its owner's alone, and a running server gives one only for its key", async () => {
  const keyFile = path.join(pilotDir, 'backup-key');
  for (const file of [backup, keyFile]) expect(fs.statSync(file).mode & 0o777).toBe(0o600);
  const {port} = JSON.parse(fs.readFileSync(keyFile, 'utf8'));
  expect((await new Client(`http://127.0.0.1:${port}`, 'guess').get('/')).status).toBe(403);
});

test('a backup that fails leaves the last good one, and the server working', async () => {
  const folder = scratchPath();
  const file = path.join(folder, 'nightly');
  await expect(backUp({dataDir: pilotDir}, file)).rejects.toThrow('was not written (ENOENT)');
  fs.mkdirSync(folder);
  fs.writeFileSync(file, 'last night');
  await expect(backUp(await aPlace(), file)).rejects.toThrow(/to back up\.$/);
  expect([fs.readdirSync(folder), fs.readFileSync(file, 'utf8')]).toEqual([
    ['nightly'],
    'last night',
  ]);
  expect(await outcomeOf(here.citizen.get('/me'))).toBe(200);
});

test(
  'a phone that synced after the backup is told of what happens after the restore',
  slow,
  async () => {
    const settings = {smsAlerts: true};
    const lost = await aRestoredServer(settings);
    const [test] = await here.officer.on(lost.url).items(tests);
    const moveTo = (url: string, slotDate: string) =>
      here.officer.on(url).change(`${tests}/${test.id}`, {slotDate});
    await moveTo(lost.url, '2021-05-12');
    const {cursor} = await here.citizen.on(lost.url).read('/requests/mine');

    const server = await aRestoredServer(settings);
    await moveTo(server.url, '2021-05-14');
    const poll = (since: string) =>
      here.citizen.on(server.url).get(`/requests/mine?since=${since}`);
    const untold = () => rowsOf(server.context.store.db, sql`select from sms_alerts`);
    const {body} = await poll(cursor);
    expect(body).toMatchObject({
      tests: [{slotDate: '2021-05-14'}],
      pushes: [{slotDate: '2021-05-14'}],
    });
    expect(await untold()).toHaveLength(1);
    expect((await poll(body.cursor)).status).toBe(204);
    expect(await untold()).toEqual([]);
  },
);
