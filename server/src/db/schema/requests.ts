import type {Status} from '@covid-health/domain';
import {isNotNull} from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';

import {users} from './accounts';
import {districts} from './districts';
import {facilities} from './reference';
import {instant, keyText} from '../columns';

const requestColumns = {
  id: uuid().primaryKey(),
  /** The order of arrival, which queues follow. Unlike `createdAt`, it has no ties. */
  arrival: bigint({mode: 'number'}).generatedByDefaultAsIdentity(),
  ref: keyText().notNull(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  status: keyText().$type<Status>().notNull(),
  version: integer().notNull(),
  nameKey: keyText().notNull(),
  createdAt: instant().notNull(),
  createdOn: date().notNull(),
  clockMoveAt: instant(),
};

type Indexed = Record<keyof typeof requestColumns | 'districtId', ExtraConfigColumn>;

/**
 * A queue page reads each status in order of arrival from one of these and stops at its limit, and
 * counts touch only open rows, so neither slows as finished rows pile up. The name and
 * `alsoFiltered` ride along so that a further filter is tested without visiting the table.
 */
function queueIndexes(
  name: string,
  table: Indexed,
  ...alsoFiltered: ExtraConfigColumn[]
): IndexBuilder[] {
  const {ref, userId, districtId, status, arrival, nameKey} = table;
  return [
    uniqueIndex(`${name}_by_ref`).on(ref),
    index(`${name}_by_account`).on(userId),
    index(`${name}_by_status`).on(status, arrival, nameKey),
    index(`${name}_by_district`).on(districtId, status, arrival, nameKey, ...alsoFiltered),
    index(`${name}_by_name`).on(status, nameKey, districtId, arrival),
  ];
}

function clockIndexes(name: string, {userId, clockMoveAt}: Indexed): IndexBuilder[] {
  return [
    index(`${name}_by_clock`).on(clockMoveAt).where(isNotNull(clockMoveAt)),
    index(`${name}_by_account_clock`).on(userId, clockMoveAt).where(isNotNull(clockMoveAt)),
  ];
}

export const registrations = pgTable(
  'test_registrations',
  {
    ...requestColumns,
    /** The centre's, which never changes. */
    districtId: uuid().notNull(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    personName: text().notNull(),
    age: integer().notNull(),
    gender: text().notNull(),
    relation: text().notNull(),
    symptoms: text().array().notNull(),
    onsetDate: date(),
    contactWithPositive: boolean().notNull(),
    preferredDate: date().notNull(),
    slotDate: date(),
  },
  table => {
    const {facilityId, districtId, status, arrival, nameKey, preferredDate, slotDate} = table;
    return [
      ...queueIndexes('tests', table, preferredDate, slotDate),
      index('tests_by_centre').on(facilityId, status, arrival, nameKey, preferredDate, slotDate),
      index('tests_by_preferred_date').on(status, preferredDate, arrival, districtId),
      index('tests_by_slot').on(status, slotDate, arrival, districtId).where(isNotNull(slotDate)),
    ];
  },
);

const chosenDistrict = uuid()
  .notNull()
  .references(() => districts.id);

export const declarations = pgTable(
  'declarations',
  {
    ...requestColumns,
    districtId: chosenDistrict,
    patientName: text().notNull(),
    age: integer().notNull(),
    labRef: text().notNull(),
    positiveDate: date().notNull(),
    addressText: text().notNull(),
    caregiverName: text().notNull(),
    caregiverMobile: text().notNull(),
    separateRoom: boolean().notNull(),
    comorbidities: text().array().notNull(),
    consent: boolean().notNull(),
    endDate: date().notNull(),
    needsReview: boolean().notNull(),
  },
  table => [...queueIndexes('declarations', table), ...clockIndexes('declarations', table)],
);

export const tickets = pgTable(
  'tickets',
  {
    ...requestColumns,
    districtId: chosenDistrict,
    facilityId: uuid().references(() => facilities.id),
    kind: text().notNull(),
    category: text().notNull(),
    text: text().notNull(),
    photoKey: uuid(),
  },
  table => [
    ...queueIndexes('tickets', table),
    ...clockIndexes('tickets', table),
    index('tickets_by_facility').on(table.facilityId, table.status, table.arrival),
  ],
);
