// Writes of any number of rows. They travel as one JSON value, so the statement is the same
// whatever their number. Drizzle's own would send a parameter for each cell.
import {getTableColumns, getTableName, sql, type SQL} from 'drizzle-orm';
import {PgDialect, type PgColumn, type PgTable} from 'drizzle-orm/pg-core';

import type {Db} from './database';
import {columnList, placeholder, type Values} from './statements';

export type TableWithId = PgTable & {id: PgColumn};
export type RowUpdate<Table extends PgTable> = Partial<Table['$inferInsert']> & {id: string};

const dialect = new PgDialect();
const queries = new Map<string, ReturnType<PgDialect['sqlToQuery']>>();

async function run(db: Db, key: string, build: () => SQL, values: Values): Promise<void> {
  const query = queries.get(key) ?? dialect.sqlToQuery(build());
  if (!queries.has(key)) queries.set(key, query);
  const name = `rows_${[...queries.keys()].indexOf(key)}`;
  await db._.session.prepareQuery(query, undefined, name, false).execute(values);
}

/** JSON gives null for a column that a row leaves out, where an insert would give its default. */
function valueOrDefault({name, default: fallback}: PgColumn): SQL {
  const value = sql`${sql.identifier(name)}`;
  return fallback === undefined ? value : sql`coalesce(${value}, ${fallback})`;
}

export async function insertRows<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
  onConflict: SQL = sql``,
): Promise<void> {
  if (rows.length === 0) return;
  const build = (): SQL => {
    const columns = Object.values<PgColumn>(getTableColumns(table)).filter(
      column => !column.generatedIdentity,
    );
    return sql`insert into ${table} (${columnList(columns.map(({name}) => name))})
      select ${sql.join(columns.map(valueOrDefault), sql`, `)}
      from json_populate_recordset(null::${table}, ${placeholder('rows')}::json) ${onConflict}`;
  };
  const key = `insert ${getTableName(table)} ${dialect.sqlToQuery(onConflict).sql}`;
  await run(db, key, build, {rows: JSON.stringify(rows)});
}

/** Each row keeps the columns that its update leaves out. */
export async function updateRows<Table extends TableWithId>(
  db: Db,
  table: Table,
  updates: RowUpdate<Table>[],
): Promise<void> {
  if (updates.length === 0) return;
  const names = [...new Set(updates.flatMap(Object.keys))].filter(name => name !== 'id').sort();
  const build = (): SQL => sql`update ${table} stored
    set (${columnList(names)}) = (select ${columnList(names)} from json_populate_record(stored, change))
    from rows from (unnest(${placeholder('ids')}::uuid[]), json_array_elements(${placeholder('rows')}::json))
      as changes(id, change)
    where stored.id = changes.id`;
  await run(db, `update ${getTableName(table)} ${names.join()}`, build, {
    ids: updates.map(({id}) => id),
    rows: JSON.stringify(updates),
  });
}
