import {sql} from 'drizzle-orm';
import fs from 'node:fs';
import {gunzipSync, gzipSync} from 'node:zlib';
import {expect, test} from 'vitest';

import {backUp, restore} from '../../src/backup/commands';
import {migrate, readMigrations} from '../../src/db/migrations';
import {inOneTransaction} from '../../src/db/open';
import {contentsOf} from '../support/contents';
import {aPlace, scratchPath} from '../support/databases';
import {runCommand} from '../support/processes';

const slow = {timeout: 120_000};

async function aPlaceMigratedBy(...statements: string[]) {
  const place = await aPlace();
  const later = {sql: statements, folderMillis: 9e12, hash: '', bps: true};
  const migrations = [...readMigrations(), later];
  await inOneTransaction(place, tx => migrate(tx, migrations));
  return {place, migrations};
}

test(
  'tables that refer to each other are backed up, and restored with their keys',
  slow,
  async () => {
    const {place, migrations} = await aPlaceMigratedBy(
      'create table wards (id int primary key, head int not null, next int references wards)',
      'create table nurses (id int primary key, ward int not null references wards)',
      'alter table wards add foreign key (head) references nurses',
    );
    // The first ward refers to the last, which is in a later batch.
    const original = await inOneTransaction(place, async tx => {
      await tx.execute(sql`with heads as (insert into nurses values (7, 1))
      insert into wards select n, 7, 601 - n from generate_series(1, 600) n`);
      return contentsOf(tx);
    });
    const [backup, dangling, copy] = [scratchPath(), scratchPath(), await aPlace()];
    await backUp(place, backup);

    const text = gunzipSync(fs.readFileSync(backup)).toString();
    fs.writeFileSync(dangling, gzipSync(text.replace('"head":7', '"head":8')));
    await expect(restore(copy, dangling, migrations)).rejects.toThrow(
      /^Nothing was restored.*23503/,
    );

    await restore(copy, backup, migrations);
    await expect(
      inOneTransaction(copy, async tx => {
        expect(await contentsOf(tx)).toEqual(original);
        await tx.execute(sql`delete from nurses`);
      }),
    ).rejects.toMatchObject({cause: {code: '23503'}});
  },
);

test('an older server will not start on a newer schema, or migrate it', slow, async () => {
  const {place} = await aPlaceMigratedBy('create table wards ()');
  for (const command of ['start', 'migrate']) {
    expect(await runCommand(command, place.env).ended).toEqual({
      exitCode: 1,
      stdout: '',
      stderr:
        'The database is from a later version, so run that version, or restore a backup made by this one.\n',
    });
  }
});
