import {and, eq} from 'drizzle-orm';

import type {Db} from '../db/database';
import {insertRows} from '../db/rows';
import {statusEvents} from '../db/schema/history';
import {placeholder, prepared} from '../db/statements';

export type EventRow = typeof statusEvents.$inferSelect;
export type NewEvent = typeof statusEvents.$inferInsert;

const readEvents = prepared('read_events', db =>
  db
    .select()
    .from(statusEvents)
    .where(eq(statusEvents.entityId, placeholder('id')))
    .orderBy(statusEvents.version),
);

export function listEventsOf(db: Db, requestId: string): Promise<EventRow[]> {
  return readEvents(db, {id: requestId});
}

export function insertEvents(tx: Db, events: NewEvent[]): Promise<void> {
  return insertRows(tx, statusEvents, events);
}

export async function findEventByKey(
  db: Db,
  userId: string,
  key: string,
): Promise<EventRow | undefined> {
  const hasKey = and(eq(statusEvents.byUserId, userId), eq(statusEvents.idempotencyKey, key));
  return (await db.select().from(statusEvents).where(hasKey))[0];
}
