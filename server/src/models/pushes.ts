import {and, between, desc, eq} from 'drizzle-orm';

import type {Db} from '../db/database';
import {pushes} from '../db/schema/history';
import {placeholder, prepared} from '../db/statements';

export type PushRow = typeof pushes.$inferSelect;
export type NewPush = typeof pushes.$inferInsert;

/** A device that is further behind is told only the latest. Its lists are right all the same. */
const maxPushes = 200;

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
    .orderBy(desc(pushes.accountVersion))
    .limit(maxPushes),
);

/** Those that took the account from one version to another. */
export async function listPushes(
  db: Db,
  userId: string,
  versions: {after: number; upTo: number},
): Promise<PushRow[]> {
  return (await readPushes(db, {userId, first: versions.after + 1, last: versions.upTo})).reverse();
}
