import {and, count, eq, gte, lt, max, ne, not, sql, type SQL} from 'drizzle-orm';

import type {Db} from '../db/database';
import {inserts, write} from '../db/rows';
import {users} from '../db/schema/accounts';
import {facilities} from '../db/schema/facilities';
import {statusEvents} from '../db/schema/history';
import {anyOf, placeholder, prepared} from '../db/statements';

export type EventRow = typeof statusEvents.$inferSelect;
export type NewEvent = typeof statusEvents.$inferInsert;

export interface EventWithNames {
  event: EventRow;
  author: {name: string | null; mobile: string} | null;
  centreName: string | null;
}

const readEvents = prepared('read_events', db =>
  db
    .select({
      event: statusEvents,
      author: {mobile: users.mobile, name: users.name},
      centreName: facilities.name,
    })
    .from(statusEvents)
    .leftJoin(users, and(eq(users.id, statusEvents.byUserId), not(users.deleted)))
    .leftJoin(facilities, eq(facilities.id, statusEvents.facilityId))
    .where(eq(statusEvents.entityId, placeholder('id')))
    .orderBy(statusEvents.version),
);

export function listEventsOf(db: Db, requestId: string): Promise<EventWithNames[]> {
  return readEvents(db, {id: requestId});
}

export function insertEvents(tx: Db, events: NewEvent[]): Promise<void> {
  return write(tx, inserts(statusEvents, events));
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

/** Tickets whose resident has added something since staff last wrote, resolved or closed. */
export async function findUnansweredIds(db: Db, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const {entityId, version, byRole, note, to} = statusEvents;
  const isResidents = sql`${byRole} is not distinct from 'citizen'`;
  const isAnswer = sql`not (${isResidents}) and (${note} is not null or ${to} in ('resolved', 'closed'))`;
  const rows = await db
    .select({id: entityId})
    .from(statusEvents)
    .where(anyOf(entityId, ids))
    .groupBy(entityId)
    .having(
      sql`max(${version}) filter (where ${isResidents}) > coalesce(max(${version}) filter (where ${isAnswer}), 1)`,
    );
  return new Set(rows.map(({id}) => id));
}

export async function markSamplingsUndone(tx: Db, testId: string): Promise<void> {
  await tx
    .update(statusEvents)
    .set({undone: true})
    .where(and(eq(statusEvents.entityId, testId), eq(statusEvents.to, 'sampled')));
}

/** What happened at each centre between two instants. */
export function countTestEvents(
  db: Db,
  centreIds: string[],
  {from, until}: {from: string; until: string},
): Promise<{facilityId: string | null; registered: number; sampled: number; cancelled: number}[]> {
  const {facilityId, at, to, version, undone} = statusEvents;
  const countWhere = (condition: SQL): SQL<number> => count(sql`case when ${condition} then 1 end`);
  return db
    .select({
      facilityId,
      registered: countWhere(eq(version, 1)),
      sampled: countWhere(eq(to, 'sampled')),
      cancelled: countWhere(eq(to, 'cancelled')),
    })
    .from(statusEvents)
    .where(and(anyOf(facilityId, centreIds), gte(at, from), lt(at, until), not(undone)))
    .groupBy(facilityId);
}
