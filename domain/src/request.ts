import * as z from 'zod';

import {roles} from './account';
import {centreChanges} from './centreChanges';
import {blankable, line, noteField, ifVersionField} from './fields';
import {requestKinds} from './transitions';

/** What tests, declarations and tickets have in common. */
export const requestSchema = z.object({
  id: z.string(),
  ref: z.string(),
  userId: z.string(),
  districtId: z.string(),
  version: z.number(),
  createdAt: z.string(),
});

export const transitionFields = z.object({
  note: blankable(noteField),
  ...ifVersionField,
});

export const replyInput = z.object({text: noteField});

/**
 * A test moved to another day or centre is a `status` entry whose `from` and `to` are the same. A
 * `change_request` has the day asked for in `slotDate`.
 */
export const timelineEntrySchema = z.object({
  kind: z.enum(['status', 'reply', 'correction', 'change_request']),
  from: z.string().nullable(),
  to: z.string().nullable(),
  note: z.string().nullable(),
  slotDate: z.string().nullable(),
  /** Null for a transition made by the clock. */
  byRole: z.enum(roles).nullable(),
  /** The officer, shown only to staff. */
  byName: z.string().optional(),
  /** The centre that the test went to, if this changed it. */
  centreName: z.string().optional(),
  at: z.string(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

/** Names no person or symptom: phones are shared and lock screens are public. */
export const pushSchema = z.object({
  id: z.string(),
  kind: z.enum(['status', 'moved', 'reply', 'centre']),
  /**
   * With the kind `centre`, as `closed` on a day that is given in a deactivated district, and as
   * `another` when the test goes to another centre.
   */
  centreChange: z.enum([...centreChanges, 'another']).optional(),
  entityType: z.enum(requestKinds),
  entityId: z.string(),
  ref: z.string(),
  from: z.string().nullable(),
  to: z.string().nullable(),
  slotDate: z.string().nullable(),
  /** The account's holder did this, and needs no announcement of it. */
  byOwner: z.boolean(),
  at: z.string(),
});
export type Push = z.infer<typeof pushSchema>;

export const sendKeyField = line(255);

/** What a write with an `Idempotency-Key` made or changed. A bulk change has neither. */
export const arrivedSendSchema = z.object({id: z.string().nullable(), ref: z.string().nullable()});
export type ArrivedSend = z.infer<typeof arrivedSendSchema>;
