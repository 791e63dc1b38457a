import {sql} from 'drizzle-orm';

import type {Db} from '../db/database';
import {rowsOf} from '../db/statements';

interface Table {
  name: string;
  holdsPictures: boolean;
}

/** They are read from the database and not from our schema, which may be newer. */
export function tablesOf(db: Db): Promise<Table[]> {
  return rowsOf(
    db,
    sql`select relname as name, exists (
        select from pg_attribute where attrelid = pg_class.oid and atttypid = 'bytea'::regtype
      ) as "holdsPictures"
      from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace order by name`,
  );
}
