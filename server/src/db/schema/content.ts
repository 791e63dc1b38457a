import {boolean, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {districts} from './districts';
import {bytes, instant} from '../columns';

export const contacts = pgTable('contacts', {
  id: uuid().primaryKey().defaultRandom(),
  version: integer().notNull().default(1),
  districtId: uuid()
    .notNull()
    .references(() => districts.id),
  label: text().notNull(),
  phone: text().notNull(),
  order: integer().notNull(),
});

export const faqs = pgTable('faqs', {
  id: uuid().primaryKey().defaultRandom(),
  version: integer().notNull().default(1),
  category: text().notNull(),
  question: text().notNull(),
  answer: text().notNull(),
  order: integer().notNull(),
  published: boolean().notNull(),
});

export const articles = pgTable('articles', {
  id: uuid().primaryKey().defaultRandom(),
  version: integer().notNull().default(1),
  title: text().notNull(),
  body: text().notNull(),
  imageKey: uuid().references(() => images.key),
  published: boolean().notNull(),
  publishedAt: instant(),
  createdAt: instant().notNull(),
});

/** In the database, so that one backup holds everything. */
export const images = pgTable('images', {
  key: uuid().primaryKey().defaultRandom(),
  jpeg: bytes().notNull(),
});
