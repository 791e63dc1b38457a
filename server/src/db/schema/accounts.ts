import {
  roles,
  type DailyTally,
  type Gender,
  type Language,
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
    /** A deleted account has its own id here, which no caller can give as a mobile. */
    mobile: keyText().notNull().unique(),
    name: text(),
    age: integer(),
    gender: text().$type<Gender>(),
    homeDistrictId: uuid().references(() => districts.id),
    role: text().$type<Role>().notNull().default('citizen'),
    officerDistrictId: uuid().references(() => districts.id),
    /** Raised by a change to what the administrator keeps of an officer, their name included. */
    officerVersion: integer().notNull().default(0),
    /** Going live takes `confirmed` from the officers who have this. */
    appointedInTrial: boolean().notNull().default(false),
    confirmed: boolean().notNull().default(true),
    /** Digests of the keys of the devices that signed in last, newest first. */
    knownDevices: text().array().notNull().default([]),
    language: text().$type<Language>().notNull().default('en'),
    /** Made by the store reviewers' fixed code, which opens no other. */
    reviewer: boolean().notNull().default(false),
    deleted: boolean().notNull().default(false),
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
    index()
      .on(table.reviewer)
      .where(sql`reviewer`),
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
  table => [index().on(table.expiresAt), index().on(table.userId)],
);

export const signInHistories = pgTable('sign_in_histories', {
  mobileHash: keyText().primaryKey(),
  history: jsonb().$type<SignInHistory>().notNull(),
  expiresAt: instant().notNull(),
});

export const signInRates = pgTable('sign_in_rates', {
  address: keyText().primaryKey(),
  calls: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Holds a row once a server has sent real codes from this database. Until then it is a trial. */
export const wentLive = pgTable('went_live', {
  at: instant().primaryKey(),
});
