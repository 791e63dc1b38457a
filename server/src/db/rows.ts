// Writes of any number of rows. They travel as one JSON value, so the statement is the same
// whatever their number. Drizzle's own would send a parameter for each cell.
import {
  getTableColumns,
  getTableName,
  sql,
  type Placeholder,
  type Query,
  type SQL,
} from 'drizzle-orm';
import {PgDialect, type PgColumn, type PgTable} from 'drizzle-orm/pg-core';

import type {Db} from './database';
import {columnList, placeholder} from './statements';

export type TableWithId = PgTable & {id: PgColumn};
export type RowUpdate<Table extends PgTable> = Partial<Table['$inferInsert']> & {id: string};

export interface Write {
  /** The same for writes whose SQL is the same. */
  key: string;
  /** The other writes of its statement can read what it returns by this name. */
  name?: string;
  build: (rows: Placeholder) => SQL;
  rows: object[];
}

const dialect = new PgDialect();
const statements = new Map<string, {name: string; query: Query}>();

/** JSON gives null for a column that a row leaves out, where an insert would give its default. */
function valueOrDefault({name, default: fallback}: PgColumn): SQL {
  const value = sql`${sql.identifier(name)}`;
  return fallback === undefined ? value : sql`coalesce(${value}, ${fallback})`;
}

/** `ending` is a `where` that picks among the rows, or an `on conflict`. */
export function inserts<Table extends PgTable>(
  table: Table,
  rows: Table['$inferInsert'][],
  ending = '',
): Write {
  const build = (json: Placeholder): SQL => {
    const columns = Object.values<PgColumn>(getTableColumns(table)).filter(
      column => !column.generatedIdentity,
    );
    return sql`insert into ${table} (${columnList(columns.map(({name}) => name))})
      select ${sql.join(columns.map(valueOrDefault), sql`, `)}
      from json_populate_recordset(null::${table}, ${json}::json) ${sql.raw(ending)}`;
  };
  return {key: `insert ${getTableName(table)} ${ending}`, build, rows};
}

/** Each row keeps the columns that its update leaves out. */
export function updates<Table extends TableWithId>(table: Table, rows: RowUpdate<Table>[]): Write {
  const names = [...new Set(rows.flatMap(Object.keys))].filter(name => name !== 'id').sort();
  const build = (json: Placeholder): SQL => sql`update ${table} stored
    set (${columnList(names)}) = (select ${columnList(names)} from jsonb_populate_record(stored, change))
    from jsonb_array_elements(${json}::jsonb) change
    where stored.id = (change ->> 'id')::uuid`;
  return {key: `update ${getTableName(table)} ${names.join()}`, build, rows};
}

function statementOf(writes: Write[]): {name: string; query: Query} {
  const key = writes.map(each => each.key).join(';');
  let statement = statements.get(key);
  if (!statement) {
    const parts = writes.map(
      ({name, build}, index) =>
        sql`${sql.raw(name ?? `write_${index}`)} as (${build(placeholder(String(index)))})`,
    );
    const named = writes.find(({name}) => name)?.name;
    const result = sql.raw(named ? `table ${named}` : 'select');
    const query = dialect.sqlToQuery(sql`with ${sql.join(parts, sql`, `)} ${result}`);
    statement = {name: `writes_${statements.size}`, query};
    statements.set(key, statement);
  }
  return statement;
}

/**
 * In one statement, so in one round trip. No two of the writes may touch the same row. Resolves to
 * the rows that the named one returns.
 */
export async function writeReturning<Row>(db: Db, ...writes: Write[]): Promise<Row[]> {
  const needed = writes.filter(({rows}) => rows.length > 0);
  if (needed.length === 0) return [];
  const {name, query} = statementOf(needed);
  const values = Object.fromEntries(needed.map(({rows}, index) => [index, JSON.stringify(rows)]));
  const result = await db._.session.prepareQuery(query, undefined, name, false).execute(values);
  return (result as {rows: Row[]}).rows;
}

export async function write(db: Db, ...writes: Write[]): Promise<void> {
  await writeReturning(db, ...writes);
}
