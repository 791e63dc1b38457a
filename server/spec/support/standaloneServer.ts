// The real server on an empty in-memory database, for the app's tests. Run it with tsx.
// It prints {"url": …} when ready. Over IPC it takes {advanceMs}, {reset: true}, {backUp: file}
// and {restore: file}, and answers each with the same message plus {done: true}.
// It ends when its parent does.
import {resetDatabase} from './reset';
import {dump} from '../../src/backup/dump';
import {batchesIn, checkBackup} from '../../src/backup/file';
import {load} from '../../src/backup/load';
import {saveBackup} from '../../src/backup/save';
import {clockIn} from '../../src/clock';
import {openInMemory} from '../../src/db/embedded';
import {readMigrations} from '../../src/db/migrations';
import {startJobs} from '../../src/jobs/schedule';
import {createLog} from '../../src/log';
import {createContext, listen} from '../../src/server';
import {applyAllTimedTransitions} from '../../src/services/applyTimedTransitions';
import {readDemoSettings} from '../../src/settings';

let aheadMs = 0;
const settings = readDemoSettings({PORT: '0', ...process.env, HOST: '127.0.0.1'});
settings.webFolder = process.env.WEB_FOLDER ?? settings.webFolder;
const log = createLog(process.stderr);
log.level = 'warn';
const context = await createContext({
  settings,
  log,
  database: await openInMemory(),
  clock: clockIn(settings.timeZone, () => Date.now() + aheadMs),
});
const {url} = await listen(context);
startJobs(context);

async function restoreFrom(file: string) {
  await resetDatabase(context);
  const backup = {schemaVersion: await checkBackup(file), batches: batchesIn(file)};
  await context.store.transaction(tx => load(tx, backup, readMigrations()));
}

type Message = {advanceMs?: number; reset?: boolean; backUp?: string; restore?: string};

process.on('disconnect', () => process.exit());
process.on('message', async (message: Message) => {
  const {backUp, restore} = message;
  if (backUp) await context.store.transaction(tx => saveBackup(backUp, dump(tx)));
  if (restore) await restoreFrom(restore);
  if (message.reset) {
    aheadMs = 0;
    await resetDatabase(context);
  }
  aheadMs += message.advanceMs ?? 0;
  await applyAllTimedTransitions(context.store);
  process.send?.({...message, done: true});
});
process.stdout.write(`${JSON.stringify({url})}\n`);
