import {DrizzleQueryError, sql} from 'drizzle-orm';
import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';

import type {Connection, Database, Db} from './database';
import {isOutage} from './errors';
import {keepListening} from './listener';
import {migrate, schemaVersionOf} from './migrations';
import {perDatabase} from './statements';
import {ConfigError, throwConfigError} from '../configError';

const reach = {connectionTimeoutMillis: 3000, keepAlive: true, keepAliveInitialDelayMillis: 10_000};

// Set after connecting, since a pooler refuses start-up parameters that it does not know.
const sessionSettings = `
  set datestyle = 'ISO';
  set extra_float_digits = 1;
  set default_transaction_isolation = 'read committed';`;

const servingSettings = [
  sessionSettings,
  // PostgreSQL gives up first, or queries that we had abandoned would use up its connections.
  'set statement_timeout = 4500;',
  // A server that freezes in a transaction must not hold its accounts' locks against the others.
  'set idle_in_transaction_session_timeout = 15000;',
  // A shared statement's estimate can pass the threshold, and compiling takes far longer than it.
  'set jit = off;',
].join('');

/** A broken connection also fails its query, which is where it is handled. */
function ignore(): void {}

function throwUnreachable(error: NodeJS.ErrnoException): never {
  const unreachable = 'The database at DATABASE_URL cannot be reached';
  // The only files that connecting reads are certificates and keys.
  if (error.syscall === 'open') {
    throwConfigError(`${unreachable}, because the TLS file ${error.path} cannot be read`, error);
  }
  if (/CERT|SIGNATURE/.test(error.code ?? '')) {
    throwConfigError(
      `${unreachable}, because its TLS certificate is not trusted: check its name and dates, and give its authority's file as sslrootcert`,
      error,
    );
  }
  if (error.message.includes('does not support SSL')) {
    throw new ConfigError(
      `${unreachable}, because it does not offer the TLS that sslmode asks for.`,
    );
  }
  return throwConfigError(unreachable, error);
}

/** One connection with no time limit on its queries, for migrating, backing up and restoring. */
export async function connectPostgres(connectionString: string): Promise<Connection> {
  try {
    const client = new pg.Client({connectionString, ...reach}).on('error', ignore);
    await client.connect();
    await client.query(sessionSettings);
    const db = drizzle(client);
    return {db, transaction: work => db.transaction(work), close: () => client.end()};
  } catch (error) {
    return throwUnreachable(error as Error);
  }
}

/** Resolves to whether the database was empty. */
async function migrateAlone(connectionString: string): Promise<boolean> {
  const {transaction, close} = await connectPostgres(connectionString);
  return transaction(async tx => {
    const wasEmpty = (await schemaVersionOf(tx)) === 0;
    await migrate(tx);
    return wasEmpty;
  })
    .catch(error =>
      throwConfigError('The tables at DATABASE_URL cannot be brought up to date', error),
    )
    .finally(close);
}

const dbOn = perDatabase((client: pg.PoolClient): Db => drizzle(client));

/**
 * Drizzle's own pooled transaction never returns a connection whose BEGIN failed, and waits a
 * second time, to roll back, on a database that has stopped answering.
 */
async function inTransaction<Result>(
  pool: pg.Pool,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch((cause: Error) => {
    throw new DrizzleQueryError('connect', [], cause);
  });
  const tx = dbOn(client);
  try {
    await tx.execute(sql`begin`);
    const result = await work(tx);
    await tx.execute(sql`commit`);
    client.release();
    return result;
  } catch (error) {
    // Released with an error, the connection is closed, which also rolls back.
    if (isOutage(error)) client.release(true);
    else await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
}

function placeOf(connectionString: string): string {
  const {database, host, port} = new pg.Client(connectionString);
  return `${database} on the PostgreSQL at ${host}:${port}`;
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const wasEmpty = await migrateAlone(connectionString);

  const config = {connectionString, ...reach, query_timeout: 5000};
  const pool = new pg.Pool({
    ...config,
    // A new connection must plan every query again, so a lull should not close it.
    idleTimeoutMillis: 300_000,
    onConnect: client => client.on('error', ignore).query(servingSettings),
  });
  pool.on('error', ignore);
  const stops: (() => Promise<void>)[] = [() => pool.end()];
  return {
    db: drizzle(pool),
    createdIn: wasEmpty ? placeOf(connectionString) : undefined,
    transaction: work => inTransaction(pool, work),
    listen: async (channel, listener) => {
      stops.push(await keepListening(config, channel, listener));
    },
    close: async () => {
      await Promise.all(stops.map(stop => stop()));
    },
  };
}
