import {
  statuses,
  type Declaration,
  type Registration,
  type RequestKind,
  type Status,
  type Ticket,
} from '@covid-health/domain';
import {isNotNull, sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type CheckBuilder,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';

import {users} from './accounts';
import {images} from './content';
import {districts} from './districts';
import {facilities} from './facilities';
import {instant, isOneOf, keyText, tsvector} from '../columns';

const requestColumns = {
  id: uuid().primaryKey(),
  /** The order of arrival, which queues follow. Unlike `createdAt`, it has no ties. */
  arrival: bigint({mode: 'number'}).generatedByDefaultAsIdentity(),
  ref: keyText().notNull(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  /** For a test, its centre's, which never changes. */
  districtId: uuid()
    .notNull()
    .references(() => districts.id),
  version: integer().notNull(),
  /** For sorting by name. */
  nameKey: keyText().notNull(),
  searchTerms: tsvector().notNull(),
  createdAt: instant().notNull(),
  createdOn: date().notNull(),
  /** When the clock will give the request its next status. */
  timedTransitionAt: instant(),
};

type Indexed = Record<keyof typeof requestColumns | 'status', ExtraConfigColumn>;

/**
 * A queue page reads each status in order of arrival from one of these and stops at its limit, and
 * counts touch only open rows, so neither slows as finished rows pile up. `alsoFiltered`
 * ride along so that a further filter is tested without visiting the table.
 */
function queueIndexes(
  kind: RequestKind,
  table: Indexed,
  ...alsoFiltered: ExtraConfigColumn[]
): IndexBuilder[] {
  const name = `${kind}s`;
  const {ref, userId, districtId, status, arrival, searchTerms} = table;
  return [
    uniqueIndex(`${name}_by_ref`).on(ref),
    index(`${name}_by_account`).on(userId, arrival),
    index(`${name}_by_status`).on(status, arrival),
    index(`${name}_by_district`).on(districtId, status, arrival, ...alsoFiltered),
    // One for each status, so that a search of open requests never reads through finished ones.
    ...statuses[kind].map(each =>
      index(`${name}_${each}_by_search`)
        .using('gin', searchTerms)
        .where(isOneOf(status, [each])),
    ),
  ];
}

function clockIndexes(name: string, {userId, timedTransitionAt}: Indexed): IndexBuilder[] {
  return [
    index(`${name}_by_clock`).on(timedTransitionAt).where(isNotNull(timedTransitionAt)),
    index(`${name}_by_account_clock`)
      .on(userId, timedTransitionAt)
      .where(isNotNull(timedTransitionAt)),
  ];
}

function requestChecks(kind: RequestKind, {status}: Indexed): CheckBuilder[] {
  return [
    check(`${kind}s_status`, isOneOf(status, statuses[kind])),
    check(`${kind}s_version`, sql`version > 0`),
  ];
}

export const registrations = pgTable(
  'test_registrations',
  {
    ...requestColumns,
    /** Null for a walk-in. */
    userId: uuid().references(() => users.id),
    walkInMobile: text(),
    status: keyText().$type<Status<'test'>>().notNull(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    personName: text().notNull(),
    age: integer().notNull(),
    gender: text().$type<Registration['gender']>().notNull(),
    relation: text().$type<Registration['relation']>().notNull(),
    symptoms: text().array().$type<Registration['symptoms']>().notNull(),
    onsetDate: date(),
    contactWithPositive: boolean().notNull(),
    preferredDate: date().notNull(),
    slotDate: date(),
    changeRequest: jsonb().$type<Registration['changeRequest']>(),
    sampledAt: instant(),
  },
  table => {
    const {facilityId, districtId, status, arrival, preferredDate, slotDate} = table;
    return [
      ...requestChecks('test', table),
      ...queueIndexes('test', table, preferredDate, slotDate),
      index('tests_by_centre').on(facilityId, status, arrival, preferredDate, slotDate),
      index('tests_by_preferred_date').on(status, preferredDate, arrival, districtId),
      index('tests_by_load').on(facilityId, slotDate, status).where(isNotNull(slotDate)),
      index('tests_by_change_request')
        .on(districtId, arrival)
        .where(isNotNull(table.changeRequest)),
      index('tests_by_slot').on(status, slotDate, arrival, districtId).where(isNotNull(slotDate)),
    ];
  },
);

export const declarations = pgTable(
  'declarations',
  {
    ...requestColumns,
    status: keyText().$type<Status<'declaration'>>().notNull(),
    patientName: text().notNull(),
    age: integer().notNull(),
    labRef: text().notNull(),
    positiveDate: date().notNull(),
    addressText: text().notNull(),
    caregiverName: text().notNull(),
    caregiverMobile: text().notNull(),
    separateRoom: boolean().notNull(),
    comorbidities: text().array().$type<Declaration['comorbidities']>().notNull(),
    consent: boolean().notNull(),
    endDate: date().notNull(),
    needsReview: boolean().notNull(),
  },
  table => [
    ...requestChecks('declaration', table),
    ...queueIndexes('declaration', table),
    ...clockIndexes('declarations', table),
  ],
);

export const tickets = pgTable(
  'tickets',
  {
    ...requestColumns,
    status: keyText().$type<Status<'ticket'>>().notNull(),
    facilityId: uuid().references(() => facilities.id),
    kind: text().$type<Ticket['kind']>().notNull(),
    category: text().$type<Ticket['category']>().notNull(),
    text: text().notNull(),
    photoKey: uuid().references(() => images.key),
  },
  table => [
    ...requestChecks('ticket', table),
    index('tickets_by_photo').on(table.photoKey).where(isNotNull(table.photoKey)),
    ...queueIndexes('ticket', table),
    ...clockIndexes('tickets', table),
    index('tickets_by_facility').on(table.facilityId, table.status, table.arrival),
  ],
);

export const requestTables = {test: registrations, declaration: declarations, ticket: tickets};

type RequestTable<Kind extends RequestKind> = (typeof requestTables)[Kind];
export type RequestRow<Kind extends RequestKind = RequestKind> = RequestTable<Kind>['$inferSelect'];
export type NewRequestRow<Kind extends RequestKind = RequestKind> =
  RequestTable<Kind>['$inferInsert'];
