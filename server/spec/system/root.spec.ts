import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {expect, test} from 'vitest';

import {aPlace, scratchPath} from '../support/databases';
import {runCommand} from '../support/processes';

test("root is refused another user's stopped database, and leaves nothing behind", async () => {
  const {dataDir, env} = await aPlace('embedded');
  await runCommand('migrate', env).ended;
  execFileSync('chown', ['-R', '4321', dataDir]);
  const backups = scratchPath();
  fs.mkdirSync(backups);

  for (const [command = '', ...args] of [['backup', `${backups}/night`], ['migrate'], ['start']]) {
    expect(await runCommand(command, env, ...args).ended).toEqual({
      exitCode: 1,
      stdout: '',
      stderr:
        'The database in DATA_DIR belongs to user 4321, so run this as that user and not as root.\n',
    });
  }
  expect(String(execFileSync('find', [dataDir, '-user', 'root']))).toBe('');
  expect(fs.readdirSync(backups)).toEqual([]);
});
