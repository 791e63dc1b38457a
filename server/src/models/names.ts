import type {Db} from '../db/database';
import {users} from '../db/schema/accounts';
import {districts} from '../db/schema/districts';
import {facilities} from '../db/schema/facilities';
import {anyOf} from '../db/statements';

const tables = {districts, facilities, users};

/** By id, whether or not the record is still active. */
export async function findNames(
  db: Db,
  of: keyof typeof tables,
  ids: string[],
): Promise<Map<string, string | null>> {
  if (ids.length === 0) return new Map();
  const table = tables[of];
  const rows = await db
    .select({id: table.id, name: table.name})
    .from(table)
    .where(anyOf(table.id, [...new Set(ids)]));
  return new Map(rows.map(({id, name}) => [id, name]));
}
