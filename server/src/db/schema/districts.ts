import {sql} from 'drizzle-orm';
import {boolean, check, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {keyText} from '../columns';

export const districts = pgTable(
  'districts',
  {
    id: uuid().primaryKey().defaultRandom(),
    version: integer().notNull().default(1),
    name: text().notNull(),
    code: text().notNull(),
    active: boolean().notNull(),
    isolationDays: integer().notNull(),
    facilityRevision: uuid().notNull().defaultRandom(),
  },
  () => [check('districts_isolation_days', sql`"isolationDays" > 0`)],
);

/** Replaced at each write to a list, so that an unchanged list is told without reading it. */
export const listRevisions = pgTable('list_revisions', {
  list: keyText().primaryKey(),
  revision: uuid().notNull().defaultRandom(),
});
