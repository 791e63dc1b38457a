import {sql} from 'drizzle-orm';
import type {MigrationMeta} from 'drizzle-orm/migrator';
import {randomInt} from 'node:crypto';

import type {Batch} from './file';
import {tablesOf} from './tables';
import {ConfigError} from '../configError';
import type {Db} from '../db/database';
import {lockSchema, migrate, schemaVersionOf} from '../db/migrations';
import {columnList, rowsOf} from '../db/statements';
import {startEpoch} from '../models/users';

/** What a first start, and the administrator's signing in, leave behind. */
const bookkeeping = [
  'list_revisions',
  'sessions',
  'sign_in_histories',
  'sign_in_rates',
  'went_live',
];

async function refuseIfHoldingData(tx: Db): Promise<void> {
  for (const {name} of await tablesOf(tx)) {
    if (bookkeeping.includes(name)) continue;
    const table = sql.identifier(name);
    await tx.execute(sql`lock table ${table} in exclusive mode`);
    const isData = name === 'users' ? sql`role <> 'admin'` : sql`true`;
    const [row] = await rowsOf(tx, sql`select from ${table} where ${isData} limit 1`);
    if (row) throw new ConfigError('That database already holds data, so restore into a new one.');
  }
}

/** Without this, new requests would jump the queue. */
async function resumeNumbering(tx: Db): Promise<void> {
  const numbered = await rowsOf<{table: string; column: string}>(
    tx,
    sql`select table_name as table, column_name as column from information_schema.columns
      where table_schema = 'public' and is_identity = 'YES'`,
  );
  for (const {table, column} of numbered) {
    await tx.execute(sql`select setval(pg_get_serial_sequence(${table}, ${column}),
      max(${sql.identifier(column)})) from ${sql.identifier(table)}`);
  }
}

/**
 * Tables may refer to each other, or to themselves, so that no order of rows would load. As in
 * pg_restore, the keys are added after the rows, which checks every one of them.
 */
async function withoutForeignKeys(tx: Db, work: () => Promise<void>): Promise<void> {
  const keys = await rowsOf<{drop: string; add: string}>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname,
          pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace order by oid`,
  );
  for (const {drop} of keys) await tx.execute(sql.raw(drop));
  await work();
  for (const {add} of keys) await tx.execute(sql.raw(add));
}

async function insertRows(tx: Db, batches: AsyncIterable<Batch>): Promise<void> {
  for await (const {table: name, rowsJson} of batches) {
    const table = sql.identifier(name);
    await tx.execute(
      sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${rowsJson}::text::json)`,
    );
  }
}

/** The rows go into tables as they were at the backup, and are then migrated like any others. */
export async function load(
  tx: Db,
  backup: {schemaVersion: number; batches: AsyncIterable<Batch>},
  migrations: MigrationMeta[],
): Promise<void> {
  const known = migrations.findIndex(({folderMillis}) => folderMillis === backup.schemaVersion);
  if (known < 0) throw new ConfigError('That backup is from a later version, so upgrade first.');
  await lockSchema(tx);
  await refuseIfHoldingData(tx);
  if ((await schemaVersionOf(tx)) > backup.schemaVersion) {
    throw new ConfigError(
      'That backup is from an earlier version, so restore into a database that no server has used.',
    );
  }

  await migrate(tx, migrations.slice(0, known + 1));
  const tables = columnList((await tablesOf(tx)).map(({name}) => name));
  await tx.execute(sql`truncate ${tables}`);
  await withoutForeignKeys(tx, () => insertRows(tx, backup.batches));
  await resumeNumbering(tx);
  await tx.execute(sql`analyze ${tables}`);
  await migrate(tx, migrations);
  // Phones may hold cursors from after the backup, whose versions will now be used again.
  await startEpoch(tx, randomInt(1, 1e9));
}
