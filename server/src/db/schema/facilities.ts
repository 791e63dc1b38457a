import {facilityTypes, maxBeds, type BedCount, type Day, type Weekday} from '@covid-health/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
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
import {instant, isOneOf} from '../columns';

type StoredBedCount = Omit<BedCount, 'free'> & {updatedBy: string};

const impossibleBeds = `$[*] ? (@.occupied < 0 || @.occupied > @.total || @.total > ${maxBeds})`;

export const facilities = pgTable(
  'facilities',
  {
    id: uuid().primaryKey().defaultRandom(),
    version: integer().notNull().default(1),
    districtId: uuid()
      .notNull()
      .references(() => districts.id),
    type: text({enum: facilityTypes}).notNull(),
    name: text().notNull(),
    addressText: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    phone: text().notNull(),
    hours: text().notNull(),
    active: boolean().notNull().default(true),
    beds: jsonb().$type<StoredBedCount[]>().notNull(),
    dailyCapacity: integer(),
    closedWeekdays: jsonb().$type<Weekday[]>().notNull().default([]),
    closedDates: jsonb().$type<Day[]>().notNull().default([]),
    closesAt: text(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    updatedAt: instant().notNull(),
  },
  table => [
    index().on(table.districtId),
    check('facilities_type', isOneOf(table.type, facilityTypes)),
    check('facilities_capacity', sql`"dailyCapacity" > 0`),
    check('facilities_beds', sql.raw(`not jsonb_path_exists(beds, '${impossibleBeds}')`)),
  ],
);
