import {sql} from 'drizzle-orm';

import type {Context} from '../../src/context';
import {rowsOf} from '../../src/db/statements';
import {appointAdministrator} from '../../src/models/users';

/** Takes the database back to a first start. One statement, so foreign keys need no order. */
export async function resetDatabase({store, settings}: Context) {
  const tables = await rowsOf<{name: string}>(
    store.db,
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const deletes = tables.map(({name}) => `emptied_${name} as (delete from ${name})`);
  await store.db.execute(sql.raw(`with ${deletes.join()} select`));
  await appointAdministrator(store, settings.adminMobile);
}
