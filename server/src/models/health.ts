import {sql} from 'drizzle-orm';

import {batched} from '../db/batches';
import type {Connection, Db} from '../db/database';
import {listRevisions} from '../db/schema/districts';
import {perDatabase, prepared} from '../db/statements';

const roomTrustedMs = 1000;

const writeNothing = prepared('write_nothing', db => db.delete(listRevisions).where(sql`false`));

const checkAcceptsWrites = batched(async (db, calls: true[]) => {
  await writeNothing(db);
  return calls;
});

/**
 * Spills a megabyte to a temporary file. A trial row would prove nothing: it fits in a page that
 * the database already has, however full the disk is.
 */
async function takeRoom(tx: Db): Promise<void> {
  await tx.execute(sql`set local work_mem = '64kB'`);
  await tx.execute(sql`select count(*) from unnest(array_fill(repeat('x', 1024), array[1024]))`);
}

const roomCheckOf = perDatabase(({transaction}: Connection) => {
  let latest: Promise<void> | undefined;
  const forget = (): void => (latest = undefined);
  return (): Promise<void> => {
    if (!latest) {
      latest = transaction(takeRoom);
      latest.then(() => setTimeout(forget, roomTrustedMs).unref()).catch(forget);
    }
    return latest;
  };
});

/** Fails as a write would on a database that is down, read-only or out of disk. */
export async function checkWritable(connection: Connection): Promise<void> {
  await checkAcceptsWrites(connection.db, true);
  await roomCheckOf(connection)();
}
