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
import {facilities} from './facilities';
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
    /** Where a test was registered, sampled or cancelled, or the centre that it went to. */
    facilityId: uuid().references(() => facilities.id),
    /** Set on a sampling that was undone, which the day's numbers leave out. */
    undone: boolean().notNull().default(false),
  },
  table => [
    primaryKey({columns: [table.entityId, table.version]}),
    index('events_by_centre')
      .on(table.facilityId, table.at, table.to, table.version)
      .where(sql`"facilityId" is not null and not undone`),
  ],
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
    centreChange: text().$type<NonNullable<Push['centreChange']>>(),
    byOwner: boolean().notNull().default(false),
  },
  table => [primaryKey({columns: [table.userId, table.accountVersion]})],
);

/** Staff's latest change to a test, until its resident has been told. It may be texted. */
export const alerts = pgTable(
  'sms_alerts',
  {
    registrationId: uuid()
      .primaryKey()
      .references(() => registrations.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    accountVersion: integer().notNull(),
    /** The test's version that the change made. */
    requestVersion: integer().notNull(),
    kind: text({enum: ['scheduled', 'moved', 'cancelled', 'centre']}).notNull(),
    /** After this day there is nothing left to tell. */
    lastDay: date().notNull(),
    /** When its text is next tried; null if alerts were off. */
    dueAt: instant(),
    giveUpAt: instant().notNull(),
    tries: integer().notNull(),
  },
  table => [
    index().on(table.dueAt),
    index().on(table.userId),
    check('sms_alerts_tries', sql`tries >= 0`),
  ],
);
