import {sql, type SQL} from 'drizzle-orm';
import {customType} from 'drizzle-orm/pg-core';

/** PostgreSQL writes instants in its session's zone; replies hold them in UTC. */
export function toIso(instant: string | number): string {
  return new Date(instant).toISOString();
}

export const instant = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp with time zone',
  fromDriver: toIso,
});

export const bytes = customType<{data: Buffer; driverData: Uint8Array}>({
  dataType: () => 'bytea',
  fromDriver: value => Buffer.from(value),
});

/** Compared byte by byte, which is quick and lets an index find a prefix in any locale. */
export const keyText = customType<{data: string}>({dataType: () => 'text COLLATE "C"'});

/** For a check constraint, which cannot take parameters. */
export function isOneOf(column: {name: string}, values: readonly string[]): SQL {
  return sql.raw(`"${column.name}" in (${values.map(value => `'${value}'`).join(', ')})`);
}

/** Terms with spaces between them. */
export const tsvector = customType<{data: string}>({dataType: () => 'tsvector'});
