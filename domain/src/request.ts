import * as z from 'zod';

import {roles} from './account';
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

/** A test moved to another day is a `status` entry from `scheduled` to `scheduled`. */
export const timelineEntrySchema = z.object({
  kind: z.enum(['status', 'reply']),
  from: z.string().nullable(),
  to: z.string().nullable(),
  note: z.string().nullable(),
  slotDate: z.string().nullable(),
  /** Null for a transition made by the clock. */
  byRole: z.enum(roles).nullable(),
  at: z.string(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

/** Names no person or symptom: phones are shared and lock screens are public. */
export const pushSchema = z.object({
  id: z.string(),
  kind: z.enum(['status', 'moved', 'reply']),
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
