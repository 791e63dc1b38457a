import {eq, sql, type SQL} from 'drizzle-orm';
import type {PgInsertValue, PgTable, PgUpdateSetSource} from 'drizzle-orm/pg-core';

import type {Db} from './database';
import type {TableWithId} from './rows';
import {onlyRow} from './statements';

/** The plain queries of a table whose rows have an id. A row that is not there is `undefined`. */
export interface RecordQueries<Table extends TableWithId, Row = Table['$inferSelect']> {
  find: (db: Db, id: string | undefined) => Promise<Row | undefined>;
  insert: (db: Db, row: PgInsertValue<Table>) => Promise<Row>;
  update: (db: Db, id: string, change: PgUpdateSetSource<Table>) => Promise<Row>;
  remove: (db: Db, id: string) => Promise<Row | undefined>;
}

export function recordQueries<Table extends TableWithId>(of: Table): RecordQueries<Table> {
  const table: TableWithId = of;
  const withId = (id: string): SQL => eq(table.id, id);
  return {
    find: async (db, id) => (id ? (await db.select().from(table).where(withId(id)))[0] : undefined),
    insert: async (db, row) => onlyRow(await db.insert(table).values(row).returning()),
    // Setting the id keeps the statement whole when nothing else is changed.
    update: async (db, id, change) =>
      onlyRow(
        await db
          .update(table)
          .set({...change, id})
          .where(withId(id))
          .returning(),
      ),
    remove: async (db, id) => (await db.delete(table).where(withId(id)).returning())[0],
  };
}

/** The place after the last, for an item that is given no order. */
export function lastPlace(table: PgTable, among: SQL = sql`true`): SQL {
  return sql`(select least(coalesce(max("order") + 1, 1), 9999) from ${table} where ${among})`;
}
