import * as z from 'zod';

import {hourMs} from './calendar';
import {withCode} from './fieldErrors';
import {blankable, codePoints, idField, noteField, oneOf} from './fields';
import {transitionFields, requestSchema} from './request';
import {statuses} from './transitions';

export const ticketKinds = ['query', 'complaint'] as const;
export type TicketKind = (typeof ticketKinds)[number];

export const ticketCategories = [
  'testing',
  'beds',
  'isolation',
  'treatment',
  'staff',
  'other',
] as const;

/** From the latest resolving. Once it has passed, the ticket is closed. */
export const reopenWindowMs = 168 * hourMs;

export const ticketInput = z.object({
  kind: oneOf(ticketKinds),
  category: oneOf(ticketCategories),
  districtId: idField,
  facilityId: blankable(idField),
  text: noteField.refine(text => codePoints(text) >= 10, withCode('text_too_short')),
});
export type TicketInput = z.output<typeof ticketInput>;

export const ticketTransitionInput = transitionFields.extend({status: oneOf(statuses.ticket)});

export const ticketSchema = requestSchema.extend({
  kind: z.enum(ticketKinds),
  category: z.enum(ticketCategories),
  facilityId: z.string().nullable(),
  /** Named here because a deactivated one is in no public list. */
  facilityName: z.string().nullable(),
  districtName: z.string(),
  text: z.string(),
  photoKey: z.string().nullable(),
  status: z.enum(statuses.ticket),
});
export type Ticket = z.infer<typeof ticketSchema>;
