// Only one process may open the embedded database, so a running server makes the backup itself.
// It listens on loopback for a key that it leaves in DATA_DIR, readable only by its own user.
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {readFile, rm, writeFile} from 'node:fs/promises';
import {createServer, get, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

import {dump} from './dump';
import {ConfigError} from '../configError';
import type {Context} from '../context';
import {digestOf} from '../digest';

const host = '127.0.0.1';
// Calls wait while a backup is read, so a reader that has stopped is dropped.
const longestStallMs = 10_000;

function offerFileIn(dataDir: string): string {
  return path.join(dataDir, 'backup-key');
}

export async function offerBackups({settings, store, log}: Context): Promise<void> {
  const key = randomBytes(32).toString('base64url');
  const server = createServer(({headers}, response) => {
    if (digestOf(headers.authorization ?? '') !== digestOf(key)) {
      response.writeHead(403).end();
      return;
    }
    store
      .transaction(tx => pipeline(dump(tx), response.setTimeout(longestStallMs)))
      .then(() => log.info('A backup was taken'))
      .catch((error: unknown) => log.error({error}, 'A backup failed'));
  });
  await once(server.listen(0, host).unref(), 'listening');
  const {port} = server.address() as AddressInfo;
  const offerFile = offerFileIn(settings.dataDir);
  await rm(offerFile, {force: true});
  await writeFile(offerFile, JSON.stringify({port, key}), {mode: 0o600, flag: 'wx'});
}

/** It throws if the server's answer is cut short. */
export async function* dumpFromServer(dataDir: string): AsyncGenerator<Buffer> {
  const offer = await readFile(offerFileIn(dataDir), 'utf8');
  const {port, key} = JSON.parse(offer) as {port: number; key: string};
  const request = get({host, port, headers: {authorization: key}, agent: false});
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  if (response.statusCode !== 200) throw new ConfigError('The server refused to make a backup.');
  yield* response;
}
