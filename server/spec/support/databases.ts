import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import {inject, onTestFinished} from 'vitest';

import {openInMemory} from '../../src/db/embedded';
import {openPostgres} from '../../src/db/postgres';

export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function runOnPostgres(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

export async function createPostgresDatabase(options = '') {
  const name = `spec_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`create database ${name} ${options}`);
  // Not UTC, so that an instant which escapes without conversion is noticed.
  await runOnPostgres(`alter database ${name} set timezone = 'America/St_Johns'`);
  const url = Object.assign(new URL(postgresUrl ?? ''), {pathname: name}).href;
  return {
    name,
    url,
    drop: async () => void (await runOnPostgres(`drop database ${name} with (force)`)),
  };
}

export function scratchPath(): string {
  return path.join(inject('scratchFolder'), randomUUID());
}

/** Where a database of this test's own will be, as settings and as the variables that name it. */
export async function aPlace(kind = postgresUrl ? 'PostgreSQL' : 'embedded') {
  const dataDir = scratchPath();
  const postgres = kind === 'PostgreSQL' ? await createPostgresDatabase() : undefined;
  if (postgres) onTestFinished(postgres.drop);
  const databaseUrl = postgres?.url;
  return {dataDir, databaseUrl, env: {DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? ''}};
}

export async function openFreshDatabase() {
  if (!postgresUrl) {
    const dump = await readFile(path.join(inject('scratchFolder'), 'empty.tar'));
    return openInMemory(new Blob([dump]));
  }
  const {url, drop} = await createPostgresDatabase();
  const database = await openPostgres(url);
  return {...database, close: () => database.close().then(drop)};
}
