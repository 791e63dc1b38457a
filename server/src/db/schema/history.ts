import type {Push, RequestKind, Role, Status, TimelineEntry} from '@covid-health/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import {users} from './accounts';
import {registrations} from './requests';
import {instant} from '../columns';

const happening = {
  entityType: text().$type<RequestKind>().notNull(),
  entityId: uuid().notNull(),
  from: text().$type<Status>(),
  to: text().$type<Status>(),
  slotDate: date(),
  at: instant().notNull(),
};

/** Every request's timeline: its submission, its transitions and its replies. */
export const statusEvents = pgTable(
  'status_events',
  {
    ...happening,
    /** The request's version that this event made. */
    version: integer().notNull(),
    kind: text().$type<TimelineEntry['kind']>().notNull(),
    note: text(),
    byUserId: uuid().references(() => users.id),
    byRole: text().$type<Role>(),
  },
  table => [primaryKey({columns: [table.entityId, table.version]})],
);

export const pushes = pgTable(
  'pushes',
  {
    ...happening,
    id: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    accountVersion: integer().notNull(),
    kind: text().$type<Push['kind']>().notNull(),
    ref: text().notNull(),
    byOwner: boolean().notNull().default(false),
  },
  table => [primaryKey({columns: [table.userId, table.accountVersion]})],
);

/** A test whose latest push no phone has received yet. */
export const smsAlerts = pgTable(
  'sms_alerts',
  {
    registrationId: uuid()
      .primaryKey()
      .references(() => registrations.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    accountVersion: integer().notNull(),
    dueAt: instant().notNull(),
    tries: integer().notNull(),
  },
  table => [
    index().on(table.dueAt),
    index().on(table.userId),
    check('sms_alerts_tries', sql`tries >= 0`),
  ],
);
