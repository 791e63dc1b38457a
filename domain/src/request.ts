import * as z from 'zod';

import {roles} from './account';
import {withCode} from './fieldErrors';
import {blankable, noteField} from './fields';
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

export const versionField = z.int32(withCode('invalid')).min(0, withCode('invalid'));

export const transitionFields = z.object({
  note: blankable(noteField),
  ifVersion: versionField.nullish(),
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
  at: z.string(),
});
export type Push = z.infer<typeof pushSchema>;
