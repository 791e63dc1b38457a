import {sql, type Column, type SQL, type SQLWrapper} from 'drizzle-orm';

import type {Db} from './database';
import {withQuickRows} from './rowMapper';

export type Values = Record<string, unknown>;

export const {placeholder} = sql;

export function perDatabase<Connection extends object, Value>(
  make: (db: Connection) => Value,
): (db: Connection) => Value {
  const made = new WeakMap<Connection, Value>();
  return db => {
    const value = made.get(db) ?? make(db);
    made.set(db, value);
    return value;
  };
}

interface Preparable<Result> {
  prepare: (name: string) => {execute: (values?: Values) => Promise<Result>};
}

/** For a busy query: it is built and planned once per connection, and run with its placeholders. */
export function prepared<Result>(
  name: string,
  build: (db: Db) => Preparable<Result>,
): (db: Db, values?: Values) => Promise<Result> {
  const queryOn = perDatabase((db: Db) => withQuickRows(build(db).prepare(name)));
  return (db, values) => queryOn(db).execute(values);
}

/** For a query that differs from call to call, and may give many rows. */
export function readMany<Result>(query: Preparable<Result>): Promise<Result> {
  return withQuickRows(query.prepare('')).execute();
}

/** Unlike `inArray`, it sends the list as one value, so any number of items is one statement. */
export function anyOf(column: SQLWrapper, list: readonly string[] | SQLWrapper): SQL {
  return sql`${column} = any(${Array.isArray(list) ? sql.param(list) : list})`;
}

/**
 * The same in a prepared query. The subquery hides the list's length from PostgreSQL, which would
 * otherwise plan again for each short list, and that takes ten times as long as reading it.
 */
export function anyOfGiven(column: Column, name: string): SQL {
  const listType = sql.raw(`${column.getSQLType().split(' ')[0]}[]`);
  return anyOf(column, sql`(select ${placeholder(name)}::${listType})::${listType}`);
}

/** For what is not in our schema, such as PostgreSQL's catalogues. */
export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as {rows: Row[]}).rows;
}

export function columnList(names: readonly string[]): SQL {
  return sql.join(
    names.map(name => sql.identifier(name)),
    sql`, `,
  );
}

/** For a write that always returns its row. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('A statement returned no row.');
  return row;
}
