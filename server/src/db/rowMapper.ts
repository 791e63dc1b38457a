// Drizzle works out each column's decoder again for every cell, which is slow on busy or long
// queries. This does it once for a query, through the hook that its relational queries use.
import {Column, getTableName, is, type SQL} from 'drizzle-orm';

interface Field {
  path: string[];
  field: Column | (SQL & {decoder: Column});
}

interface PreparedSelect {
  fields?: Field[];
  joinsNotNullableMap?: Record<string, boolean>;
  customResultMapper?: (rows: unknown[][]) => unknown;
}

type Reader = (values: unknown[]) => unknown;
type Cell = Field & {index: number};

function valueReader({field, index}: Cell): Reader {
  const decoder = is(field, Column) ? field : field.decoder;
  return values => (values[index] === null ? null : decoder.mapFromDriverValue(values[index]));
}

function objectReader(cells: Cell[], depth: number, isLeftJoined: (cell: Cell) => boolean): Reader {
  const names = [...new Set(cells.map(({path}) => path[depth] ?? ''))];
  const readers = names.map((name): [string, Reader] => {
    const inside = cells.filter(({path}) => path[depth] === name);
    const [first] = inside as [Cell];
    if (first.path.length === depth + 1) return [name, valueReader(first)];
    const read = objectReader(inside, depth + 1, isLeftJoined);
    // As in Drizzle, a left join found no row if its first column is null.
    const mayBeAbsent = inside.every(isLeftJoined);
    return [name, values => (mayBeAbsent && values[first.index] === null ? null : read(values))];
  });
  // An object that is given many keys one by one is slow to read ever after.
  const blank = Object.fromEntries(names.map(name => [name, null as unknown]));
  return values => {
    const object = {...blank};
    for (const [name, read] of readers) object[name] = read(values);
    return object;
  };
}

export function withQuickRows<Query extends object>(query: Query): Query {
  const select: PreparedSelect = query;
  if (!select.fields) return query;
  const readRow = objectReader(
    select.fields.map((field, index) => ({...field, index})),
    0,
    ({field}) =>
      is(field, Column) && select.joinsNotNullableMap?.[getTableName(field.table)] === false,
  );
  select.customResultMapper = rows => rows.map(readRow);
  return query;
}
