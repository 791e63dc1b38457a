import {and, between, eq} from 'drizzle-orm';

import type {Db} from '../db/database';
import {insertRows} from '../db/rows';
import {pushes} from '../db/schema/history';
import {placeholder, prepared} from '../db/statements';

export type PushRow = typeof pushes.$inferSelect;
export type NewPush = typeof pushes.$inferInsert;

const readPushes = prepared('read_pushes', db =>
  db
    .select()
    .from(pushes)
    .where(
      and(
        eq(pushes.userId, placeholder('userId')),
        between(pushes.accountVersion, placeholder('first'), placeholder('last')),
      ),
    )
    .orderBy(pushes.accountVersion),
);

/** Those that took the account from one version to another. */
export function listPushes(
  db: Db,
  userId: string,
  versions: {after: number; upTo: number},
): Promise<PushRow[]> {
  return readPushes(db, {userId, first: versions.after + 1, last: versions.upTo});
}

export function insertPushes(tx: Db, rows: NewPush[]): Promise<void> {
  return insertRows(tx, pushes, rows);
}
