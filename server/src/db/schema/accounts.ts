import {
  roles,
  type DailyTally,
  type Gender,
  type Role,
  type SignInHistory,
} from '@covid-health/domain';
import {sql} from 'drizzle-orm';
import {boolean, check, index, integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {districts} from './districts';
import {instant, isOneOf, keyText} from '../columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    mobile: keyText().notNull().unique(),
    name: text(),
    age: integer(),
    gender: text().$type<Gender>(),
    homeDistrictId: uuid().references(() => districts.id),
    role: text().$type<Role>().notNull().default('citizen'),
    officerDistrictId: uuid().references(() => districts.id),
    pushToken: text(),
    createdAt: instant().notNull(),
    /** Raised by every change to the account's requests. It guards the limits and orders pushes. */
    version: integer().notNull().default(0),
    /** Drawn anew by a restore, when `epochVersion` takes the `version` that was restored. */
    epoch: integer().notNull().default(0),
    epochVersion: integer().notNull().default(0),
    tally: jsonb().$type<DailyTally>(),
  },
  table => [
    index().on(table.homeDistrictId),
    index().on(table.officerDistrictId),
    index()
      .on(table.role)
      .where(sql`role <> 'citizen'`),
    check('users_role', isOneOf(table.role, roles)),
    check('users_version', sql`version >= 0`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: keyText().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    byStandInCode: boolean().notNull(),
    startedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.expiresAt)],
);

export const signInHistories = pgTable('sign_in_histories', {
  mobile: keyText().primaryKey(),
  history: jsonb().$type<SignInHistory>().notNull(),
  expiresAt: instant().notNull(),
});

export const signInRates = pgTable('sign_in_rates', {
  address: keyText().primaryKey(),
  calls: integer().notNull(),
  expiresAt: instant().notNull(),
});
