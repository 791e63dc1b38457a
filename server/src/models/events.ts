import {and, eq, max, ne} from 'drizzle-orm';

import type {Db} from '../db/database';
import {insertRows} from '../db/rows';
import {statusEvents} from '../db/schema/history';
import {anyOf, placeholder, prepared} from '../db/statements';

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

/** By request, the version made by its latest event that was not a reply. */
export async function findLastChangeVersions(db: Db, ids: string[]): Promise<Map<string, number>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .select({id: statusEvents.entityId, version: max(statusEvents.version)})
    .from(statusEvents)
    .where(and(anyOf(statusEvents.entityId, ids), ne(statusEvents.kind, 'reply')))
    .groupBy(statusEvents.entityId);
  return new Map(rows.map(({id, version}) => [id, version ?? 0]));
}
