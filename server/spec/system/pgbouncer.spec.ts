import {sql} from 'drizzle-orm';
import fs from 'node:fs';
import {expect, test, vi} from 'vitest';

import {aCertificate, aSharedFolder, freePort, onceListening} from './support';
import {rowsOf} from '../../src/db/statements';
import {aState} from '../factories/state';
import {aPlace, scratchPath} from '../support/databases';
import {runCommand, runProgram} from '../support/processes';
import {aServerOn} from '../support/testServer';

/** In session mode, and otherwise as it comes. Resolves to a new database's address through it. */
async function aPooledDatabase(moreSettings = '') {
  const address = new URL((await aPlace()).databaseUrl ?? '');
  const [folder, port] = [aSharedFolder(), await freePort()];
  fs.writeFileSync(`${folder}/users`, `"${address.username}" "${address.password}"\n`);
  fs.writeFileSync(
    `${folder}/pgbouncer.ini`,
    `[databases]
* = host=${address.hostname} port=${address.port || 5432}
[pgbouncer]
pool_mode = session
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = trust
auth_file = ${folder}/users
${moreSettings}
`,
  );
  runProgram('pgbouncer', ['-u', 'nobody', `${folder}/pgbouncer.ini`]);
  await onceListening(port);
  return Object.assign(address, {host: `localhost:${port}`}).href;
}

test('through PgBouncer, the main job, its push, our time limits and a backup all work', async () => {
  const DATABASE_URL = await aPooledDatabase();
  const server = await aServerOn(DATABASE_URL);
  const {citizen, submit, move} = await aState(server.url);
  const registration = await submit('test');
  const {answer} = await server.holdPoll(citizen);
  await move(registration, 'scheduled');
  const woken = await vi.waitFor(() => answer, {timeout: 15_000});
  expect(woken.body.pushes).toMatchObject([{to: 'scheduled'}]);
  expect(await rowsOf(server.context.store.db, sql`show statement_timeout`)).toEqual([
    {statement_timeout: '4500ms'},
  ]);
  const backup = await runCommand('backup', {DATABASE_URL}, scratchPath()).ended;
  expect(backup).toMatchObject({exitCode: 0});
});

test('a database with its own authority is reached with sslrootcert, and refusals name TLS', async () => {
  const {certificate, key} = aCertificate();
  fs.chmodSync(key, 0o644);
  const secured = await aPooledDatabase(`client_tls_sslmode = require
client_tls_cert_file = ${certificate}
client_tls_key_file = ${key}`);
  const migrate = (url: string, more = '') =>
    runCommand('migrate', {DATABASE_URL: `${url}?sslmode=verify-full${more}`}).ended;
  const refusal = (reason: string) => ({
    exitCode: 1,
    stderr: expect.stringMatching(new RegExp(`^[^\n]*DATABASE_URL.*${reason}.*\\.\n$`)),
  });

  expect(
    await Promise.all([
      migrate(secured, `&sslrootcert=${certificate}`),
      migrate(secured),
      migrate(secured, '&sslrootcert=/missing.pem'),
      migrate(await aPooledDatabase()),
    ]),
  ).toMatchObject([
    {exitCode: 0},
    refusal('TLS certificate is not trusted.*sslrootcert'),
    refusal('TLS file /missing.pem'),
    refusal('does not offer the TLS'),
  ]);
});
