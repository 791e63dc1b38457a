import {DrizzleQueryError} from 'drizzle-orm';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type {Database, Db, Listener} from './database';
import {isOutage} from './failures';
import {migrationsFolder} from '../../folders';
import {refuseStart} from '../startRefusal';

const reconnectMs = 500;
const migrationLock = 2019;

/** A broken connection also fails its query, which is where it is handled. */
function ignore(): void {}

async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config).on('error', ignore);
  try {
    await client
      .connect()
      .catch(error => refuseStart('The database at DATABASE_URL cannot be reached', error));
    await client.query('select pg_advisory_lock($1)', [migrationLock]);
    await migrate(drizzle(client), {migrationsFolder});
  } finally {
    await client.end();
  }
}

/** Drizzle's own pooled transaction never returns a connection whose BEGIN failed. */
async function inTransaction<Result>(
  pool: pg.Pool,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch((cause: Error) => {
    throw new DrizzleQueryError('connect', [], cause);
  });
  try {
    const result = await drizzle(client).transaction(work);
    client.release();
    return result;
  } catch (error) {
    client.release(isOutage(error));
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
  const reach = {
    connectionString,
    connectionTimeoutMillis: 3000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  await migrateAlone(reach);

  const config = {...reach, query_timeout: 5000};
  // A server that freezes in a transaction must not hold its accounts' locks against the others.
  const pool = new pg.Pool({...config, idle_in_transaction_session_timeout: 15_000});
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
