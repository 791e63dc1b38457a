import type {Centre} from '@covid-health/domain';
import {bigint, integer, jsonb, pgTable, uuid} from 'drizzle-orm/pg-core';

import {districts} from './districts';

/** An edit to a centre, until everyone who is waiting on it has been told. */
export const centreEdits = pgTable('centre_edits', {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  districtId: uuid()
    .notNull()
    .references(() => districts.id),
  before: jsonb().$type<Centre>().notNull(),
  after: jsonb().$type<Centre>().notNull(),
  /** The `arrival` of the last test that has been dealt with. */
  doneUpTo: bigint({mode: 'number'}).notNull().default(0),
});
