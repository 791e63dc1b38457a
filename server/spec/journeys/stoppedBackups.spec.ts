import {once} from 'node:events';
import fs from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {expect, onTestFinished, test, vi} from 'vitest';

import {backUp} from '../../src/backup/commands';
import {openDatabase} from '../../src/db/open';
import {aPlace, scratchPath} from '../support/databases';
import {runCommand} from '../support/processes';

/** A database in use, whose backups begin and never end. */
async function aPlaceThatStallsBackups() {
  const place = await aPlace();
  const database = await openDatabase(place);
  let release = () => {};
  if (place.databaseUrl) {
    await new Promise<void>(resolve => {
      void database.transaction(async tx => {
        await tx.execute('set local idle_in_transaction_session_timeout = 0; lock table users');
        resolve();
        await new Promise<void>(resolve => (release = resolve));
      });
    });
  } else {
    const stalling = createServer((_request, response) => response.write('The first rows'));
    await once(stalling.listen(0, '127.0.0.1'), 'listening');
    const {port} = stalling.address() as AddressInfo;
    fs.writeFileSync(`${place.dataDir}/backup-key`, JSON.stringify({port, key: 'key'}));
    release = () => stalling.close().closeAllConnections();
  }
  let closing: Promise<void> | undefined;
  const close = () => {
    release();
    return (closing ??= database.close());
  };
  onTestFinished(close);
  return {place, close};
}

test(
  'a backup that is stopped midway leaves nothing, or nothing after the next',
  {timeout: 90_000},
  async () => {
    const {place, close} = await aPlaceThatStallsBackups();
    const folder = scratchPath();
    fs.mkdirSync(folder);
    const underWay = async (name: string) => {
      const backup = runCommand('backup', place.env, `${folder}/${name}`);
      const hasBegun = () => fs.readdirSync(folder).some(file => file.startsWith(name));
      await vi.waitUntil(hasBegun, {timeout: 30_000});
      return backup;
    };

    const other = await underWay('other');
    const othersDraft = fs.readdirSync(folder);
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
      expect(await (await underWay('night')).stop(signal)).toMatchObject({
        exitCode: 1,
        stderr: `The backup was stopped by ${signal}.\n`,
      });
      expect(fs.readdirSync(folder)).toEqual(othersDraft);
    }

    await other.stop('SIGKILL');
    await close();
    await backUp(place, `${folder}/next`);
    expect(fs.readdirSync(folder)).toEqual(['next']);
  },
);
