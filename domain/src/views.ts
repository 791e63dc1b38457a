import * as z from 'zod';

import {allowanceSchema} from './allowance';
import {declarationSchema, type Declaration} from './declaration';
import {registrationSchema, type Registration} from './registration';
import {pushSchema, timelineEntrySchema, type TimelineEntry} from './request';
import {ticketSchema, type Ticket} from './ticket';
import type {RequestKind} from './transitions';

interface RequestRecords {
  test: Registration;
  declaration: Declaration;
  ticket: Ticket;
}
export type RequestRecord<Kind extends RequestKind = RequestKind> = RequestRecords[Kind];

/** A record with its kind, which narrows it. */
export type TaggedRequest = {
  [Kind in RequestKind]: {kind: Kind; record: RequestRecord<Kind>};
}[RequestKind];

/** A record does not say its kind: that is known from the list or path that it came from. */
export function tagRequest<Kind extends RequestKind>(
  kind: Kind,
  record: RequestRecord<Kind>,
): TaggedRequest {
  return {kind, record} as TaggedRequest;
}

export const requestPaths: Record<RequestKind, string> = {
  test: '/test-registrations',
  declaration: '/declarations',
  ticket: '/tickets',
};

/** The kind's field in `GET /requests/mine` and `GET /dashboard`. */
export const listNames = {test: 'tests', declaration: 'declarations', ticket: 'tickets'} as const;

export const recordSchemas = {
  test: registrationSchema,
  declaration: declarationSchema,
  ticket: ticketSchema,
};

/** The account's, or a walk-in's own, which may be empty. */
const mobile = z.string();

export const queueRowSchemas = {
  /** `told` is false while staff's latest change has not reached the resident. */
  test: registrationSchema.extend({mobile, told: z.boolean()}),
  declaration: declarationSchema.extend({mobile}),
  /** `awaitsAnswer`: the resident has written or reopened since staff last wrote or resolved. */
  ticket: ticketSchema.extend({
    mobile,
    residentName: z.string().nullable(),
    awaitsAnswer: z.boolean(),
  }),
};
export type QueueRow<Kind extends RequestKind = RequestKind> = z.infer<
  (typeof queueRowSchemas)[Kind]
> &
  RequestRecord<Kind>;

const timeline = z.array(timelineEntrySchema);
export const detailSchemas = {
  test: queueRowSchemas.test.extend({timeline}),
  declaration: queueRowSchemas.declaration.extend({timeline}),
  ticket: queueRowSchemas.ticket.extend({timeline}),
};
export type RequestDetail<Kind extends RequestKind = RequestKind> = QueueRow<Kind> & {
  timeline: TimelineEntry[];
};

export interface QueuePage<Kind extends RequestKind = RequestKind> {
  items: QueueRow<Kind>[];
  next: string | null;
}

export const maxPageSize = 200;
export const maxWaitSeconds = 25;

/** `GET /requests/mine` gives this many of each kind, and every open test. */
export const myRequestsPageSize = 100;

const olderCursor = z.string().nullable();

export interface OlderRequests<Kind extends RequestKind = RequestKind> {
  items: RequestRecord<Kind>[];
  next: string | null;
}

export const myRequestsSchema = z.object({
  tests: z.array(registrationSchema),
  declarations: z.array(declarationSchema),
  tickets: z.array(ticketSchema),
  older: z.object({test: olderCursor, declaration: olderCursor, ticket: olderCursor}),
  allowance: allowanceSchema,
  pushes: z.array(pushSchema),
  cursor: z.string(),
});
export type MyRequests = z.infer<typeof myRequestsSchema>;

/** It differs after a restore, when versions are used again for other changes. */
export function epochOf(cursor: MyRequests['cursor'] | null): string {
  return cursor?.split('.')[2] ?? '';
}

export const dashboardSchema = z.object({
  tests: z.number(),
  declarations: z.number(),
  tickets: z.number(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

/** How many rows of each open status match a queue's filters. */
export const queueCountsSchema = z.record(z.string(), z.number());
export type QueueCounts = z.infer<typeof queueCountsSchema>;

/** Scheduled tests at one centre on one day. */
export const dueCountSchema = z.object({
  facilityId: z.string(),
  day: z.string(),
  count: z.number(),
});
export type DueCount = z.infer<typeof dueCountSchema>;
