import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {chownSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {onTestFinished, vi} from 'vitest';

import {runOnPostgres} from './databases';
import {connectPostgres} from '../../src/db/postgres';

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid?.() === 0 ? {uid: idOf('-u'), gid: idOf('-g')} : undefined;
}

/** A PostgreSQL that the test may crash, made with the programs of the one it was given. */
export async function aCluster(parentFolder = tmpdir()) {
  const [{setting: programs}] = await runOnPostgres(
    `select * from pg_config where name = 'BINDIR'`,
  );
  const folder = mkdtempSync(path.join(parentFolder, 'cluster-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) => {
    const options = {cwd: folder, stdio: 'ignore', ...owner} as const;
    const child = spawn(path.join(programs, program), ['-D', 'data', ...args], options);
    return {child, ended: once(child, 'exit')};
  };
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N').ended;

  const url = `postgres://postgres@localhost/postgres?host=${folder}`;
  let postgres: ReturnType<typeof run>;
  const start = async () => {
    postgres = run('postgres', '-h', '', '-k', folder);
    await (await vi.waitFor(() => connectPostgres(url), {timeout: 60_000})).close();
  };
  /** With no checkpoint, so the next start has to recover. */
  const crash = () => {
    postgres.child.kill('SIGQUIT');
    return postgres.ended;
  };
  onTestFinished(() => crash().then(() => rmSync(folder, {recursive: true})));
  await start();
  return {url, start, crash};
}
