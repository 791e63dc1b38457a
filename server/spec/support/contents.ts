import {sql} from 'drizzle-orm';

import type {Db} from '../../src/db/database';
import {onlyRow, rowsOf} from '../../src/db/statements';

export async function tableNamesOf(db: Db) {
  const tables = await rowsOf<{name: string}>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  return tables.map(({name}) => name);
}

/**
 * Every row of every table, alike on both databases, and read without the backup's code. The polls'
 * epoch is left out, since a restore renews it.
 */
export async function contentsOf(tx: Db) {
  await tx.execute(`set local timezone = 'UTC'`);
  const columns = (await tableNamesOf(tx)).map(
    name =>
      `array(select (to_jsonb(stored) - '{epoch,epochVersion}'::text[])::text collate "C" from ${name} stored order by 1) as ${name}`,
  );
  return onlyRow(await rowsOf<Record<string, string[]>>(tx, sql.raw(`select ${columns.join()}`)));
}
