import {DrizzleQueryError, sql} from 'drizzle-orm';
import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';

import type {Connection, Database, Db, Listener} from './database';
import {isOutage} from './errors';
import {migrate} from './migrations';
import {perDatabase} from './statements';
import {throwConfigError} from '../configError';

const reconnectMs = 500;
const reach = {connectionTimeoutMillis: 3000, keepAlive: true, keepAliveInitialDelayMillis: 10_000};

/** A broken connection also fails its query, which is where it is handled. */
function ignore(): void {}

/** One connection with no time limit on its queries, for migrating, backing up and restoring. */
export async function connectPostgres(connectionString: string): Promise<Connection> {
  try {
    const client = new pg.Client({connectionString, ...reach}).on('error', ignore);
    await client.connect();
    const db = drizzle(client);
    return {db, transaction: work => db.transaction(work), close: () => client.end()};
  } catch (error) {
    return throwConfigError('The database at DATABASE_URL cannot be reached', error);
  }
}

async function migrateAlone(connectionString: string): Promise<void> {
  const {transaction, close} = await connectPostgres(connectionString);
  await transaction(migrate)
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

async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  const reconnectSoon = (): void => {
    retry = setTimeout(() => void connect().then(listener.onReconnect, ignore), reconnectMs);
  };
  const connect = async (): Promise<void> => {
    const attempt = new pg.Client(config);
    client = attempt.on('error', ignore).once('end', reconnectSoon);
    attempt.on('notification', ({payload}) => listener.onMessage(payload ?? ''));
    try {
      await attempt.connect();
      await attempt.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      await attempt.end();
      throw error;
    }
  };
  await connect();
  return async () => {
    clearTimeout(retry);
    await client.off('end', reconnectSoon).end();
  };
}

export async function openPostgres(connectionString: string): Promise<Database> {
  await migrateAlone(connectionString);

  const config = {connectionString, ...reach, query_timeout: 5000};
  const pool = new pg.Pool({
    ...config,
    // PostgreSQL gives up first, or queries that we had abandoned would use up its connections.
    statement_timeout: 4500,
    // A server that freezes in a transaction must not hold its accounts' locks against the others.
    idle_in_transaction_session_timeout: 15_000,
    // A shared statement's estimate can pass the threshold, and compiling takes far longer than it.
    options: '-c jit=off',
  });
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  const stops: (() => Promise<void>)[] = [() => pool.end()];
  return {
    db: drizzle(pool),
    transaction: work => inTransaction(pool, work),
    listen: async (channel, listener) => {
      stops.push(await keepListening(config, channel, listener));
    },
    close: async () => {
      await Promise.all(stops.map(stop => stop()));
    },
  };
}
