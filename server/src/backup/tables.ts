import {sql} from 'drizzle-orm';

import type {Db} from '../db/database';
import {rowsOf} from '../db/statements';

interface Table {
  name: string;
  holdsPictures: boolean;
}

/**
 * Each comes after those that it refers to. They are read from the database and not from our
 * schema, which may be newer.
 */
export function tablesOf(db: Db): Promise<Table[]> {
  return rowsOf(
    db,
    sql`with recursive placed as (
        select oid, 0 as depth from pg_class
        where relkind = 'r' and relnamespace = 'public'::regnamespace
        union
        select conrelid, depth + 1 from placed
        join pg_constraint on confrelid = placed.oid and conrelid <> confrelid
      )
      select oid::regclass::text as name, exists (
        select from pg_attribute where attrelid = placed.oid and atttypid = 'bytea'::regtype
      ) as "holdsPictures"
      from placed group by oid order by max(depth), name`,
  );
}
