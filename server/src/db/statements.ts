import {sql, type SQL} from 'drizzle-orm';
import {PgDialect, type PgTable} from 'drizzle-orm/pg-core';

import type {Db} from './database';

export type Values = Record<string, unknown>;
export type Statement<Row> = (db: Db, values?: Values) => Promise<Row[]>;

const dialect = new PgDialect();

export const placeholder = sql.placeholder;

/** Built once, and planned once per connection. Its values are named by `given`. */
export function prepared<Row>(name: string | undefined, query: SQL): Statement<Row> {
  const built = dialect.sqlToQuery(query);
  return async (db, values) => {
    const result = await db._.session.prepareQuery(built, undefined, name, false).execute(values);
    return (result as {rows: Row[]}).rows;
  };
}

/** For a query whose shape, or best plan, depends on its values. */
export function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  return prepared<Row>(undefined, query)(db);
}

/** A subquery's row as one value, so that several reads share a round trip and a snapshot. */
export function jsonRow(query: SQL): SQL {
  return sql`(select to_json(found) from (${query}) found)`;
}

export function jsonRows(query: SQL): SQL {
  return sql`(select coalesce(json_agg(found), '[]') from (${query}) found)`;
}

/** The rows in a JSON list, typed as a table's, so that any number are written in one statement. */
export function givenRows(table: PgTable, name: string): SQL {
  return sql`json_populate_recordset(null::${table}, ${placeholder(name)}::json)`;
}

export function columnList(names: readonly string[], source?: string): SQL {
  const prefix = source ? sql`${sql.identifier(source)}.` : sql``;
  return sql.join(
    names.map(name => sql`${prefix}${sql.identifier(name)}`),
    sql`, `,
  );
}

/** For a write that always returns its row. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('A statement returned no row.');
  return row;
}
