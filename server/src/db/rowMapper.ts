// Drizzle works out each column's decoder again for every cell, which is slow on busy
// queries. This does it once for a prepared query, through the hook that its relational queries use.
import {Column, is, type SQL} from 'drizzle-orm';

interface PreparedSelect {
  fields?: {path: string[]; field: Column | (SQL & {decoder: Column})}[];
  joinsNotNullableMap?: Record<string, boolean>;
  customResultMapper?: (rows: unknown[][]) => unknown;
}

export function withQuickRows<Query extends object>(query: Query): Query {
  const select: PreparedSelect = query;
  // A left join's absent rows need Drizzle's own treatment.
  if (!select.fields || Object.values(select.joinsNotNullableMap ?? {}).includes(false))
    return query;

  const cells = select.fields.map(({path: [first = '', second], field}) => ({
    group: second ? first : null,
    name: second ?? first,
    decoder: is(field, Column) ? field : field.decoder,
  }));
  select.customResultMapper = rows =>
    rows.map(values => {
      const row: Record<string, Record<string, unknown>> = {};
      cells.forEach(({group, name, decoder}, index) => {
        const target: Record<string, unknown> = group ? (row[group] ??= {}) : row;
        target[name] = values[index] === null ? null : decoder.mapFromDriverValue(values[index]);
      });
      return row;
    });
  return query;
}
