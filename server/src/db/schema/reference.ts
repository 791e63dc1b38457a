import type {BedCount, FacilityType} from '@covid-health/domain';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import {users} from './accounts';
import {districts} from './districts';
import {bytes, instant} from '../columns';

export type StoredBedCount = Omit<BedCount, 'free'> & {updatedBy: string};

export const facilities = pgTable(
  'facilities',
  {
    id: uuid().primaryKey().defaultRandom(),
    districtId: uuid()
      .notNull()
      .references(() => districts.id),
    type: text().$type<FacilityType>().notNull(),
    name: text().notNull(),
    addressText: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    phone: text().notNull(),
    hours: text().notNull(),
    active: boolean().notNull().default(true),
    beds: jsonb().$type<StoredBedCount[]>().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    updatedAt: instant().notNull(),
  },
  table => [index().on(table.districtId)],
);

export const contacts = pgTable('contacts', {
  id: uuid().primaryKey().defaultRandom(),
  districtId: uuid()
    .notNull()
    .references(() => districts.id),
  label: text().notNull(),
  phone: text().notNull(),
  order: integer().notNull(),
});

export const faqs = pgTable('faqs', {
  id: uuid().primaryKey().defaultRandom(),
  category: text().notNull(),
  question: text().notNull(),
  answer: text().notNull(),
  order: integer().notNull(),
  published: boolean().notNull(),
});

export const articles = pgTable('articles', {
  id: uuid().primaryKey().defaultRandom(),
  title: text().notNull(),
  body: text().notNull(),
  imageKey: uuid(),
  published: boolean().notNull(),
  publishedAt: instant(),
  createdAt: instant().notNull(),
});

/** In the database, so that one backup holds everything. */
export const images = pgTable('images', {
  key: uuid().primaryKey().defaultRandom(),
  jpeg: bytes().notNull(),
});
