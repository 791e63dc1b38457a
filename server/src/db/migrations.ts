import {sql} from 'drizzle-orm';
import {readMigrationFiles, type MigrationMeta} from 'drizzle-orm/migrator';

import {dataMigrations} from './dataMigrations';
import type {Db} from './database';
import {onlyRow, rowsOf} from './statements';
import {migrationsFolder} from '../../folders';
import {ConfigError} from '../configError';

const migrationLock = 2019;
const journalName = 'drizzle.__drizzle_migrations';
const journal = sql.raw(journalName);

export function readMigrations(): MigrationMeta[] {
  return readMigrationFiles({migrationsFolder});
}

/** When the last migration that was applied was written; 0 for a database with none. */
export async function schemaVersionOf(db: Db): Promise<number> {
  const [exists] = await rowsOf(db, sql`select where to_regclass(${journalName}) is not null`);
  if (!exists) return 0;
  const latest = sql`select coalesce(max(created_at), 0)::float8 as version from ${journal}`;
  return onlyRow(await rowsOf<{version: number}>(db, latest)).version;
}

/** Until `tx` ends, no other server migrates or restores. */
export async function lockSchema(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${migrationLock})`);
}

async function refuseOtherEncodings(db: Db): Promise<void> {
  const {server_encoding: encoding} = onlyRow(
    await rowsOf<{server_encoding: string}>(db, sql`show server_encoding`),
  );
  if (encoding === 'UTF8') return;
  throw new ConfigError(
    `The database at DATABASE_URL is encoded in ${encoding}, and Indian scripts need one made with the encoding UTF8.`,
  );
}

/** Drizzle's own migrator commits by itself, and a restore must migrate within its transaction. */
export async function migrate(tx: Db, migrations = readMigrations()): Promise<void> {
  await refuseOtherEncodings(tx);
  await lockSchema(tx);
  const version = await schemaVersionOf(tx);
  if (migrations.every(({folderMillis}) => folderMillis < version)) {
    throw new ConfigError(
      'The database is from a later version, so run that version, or restore a backup made by this one.',
    );
  }
  if (version === 0) {
    await tx.execute(sql`create schema if not exists drizzle`);
    await tx.execute(sql`create table if not exists ${journal}
      (id serial primary key, hash text not null, created_at bigint)`);
  }
  for (const {sql: statements, hash, folderMillis} of migrations) {
    if (folderMillis <= version) continue;
    for (const statement of statements) {
      const inCode = dataMigrations.get(statement.trim());
      await (inCode ? inCode(tx) : tx.execute(sql.raw(statement)));
    }
    await tx.execute(
      sql`insert into ${journal} (hash, created_at) values (${hash}, ${folderMillis})`,
    );
  }
}
