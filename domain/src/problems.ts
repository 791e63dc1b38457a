import * as z from 'zod';

import {dailyLimit, openLimit} from './allowance';
import type {FieldError} from './fieldErrors';

export const problemKinds = {
  unreadable: {status: 400, detail: 'The request could not be read. Send it as JSON.'},
  signed_out: {status: 401, detail: 'You are signed out. Sign in again.'},
  wrong_code: {status: 401, detail: 'That code is wrong or has expired.'},
  forbidden: {status: 403, detail: 'You are not allowed to see or change this.'},
  not_found: {status: 404, detail: 'This could not be found.'},
  duplicate: {
    status: 409,
    detail:
      'This person is already registered for that day. For twins, add something to each name that tells them apart, such as Twin 1 and Twin 2.',
  },
  wrong_state: {status: 409, detail: 'This has changed, and that step is no longer possible.'},
  day_full: {status: 409, detail: 'That day is full at this centre.'},
  in_use: {status: 409, detail: 'This is still in use, so it cannot be deleted.'},
  too_large: {status: 413, detail: 'This is too large to accept.'},
  not_an_image: {status: 415, detail: 'That file is not a picture that can be read.'},
  invalid: {status: 422, detail: 'Some answers need correcting.'},
  key_reused: {status: 422, detail: 'This Idempotency-Key was already used with another body.'},
  daily_limit: {
    status: 429,
    detail: `You have reached the daily limit of ${dailyLimit} registrations. Try again tomorrow.`,
  },
  open_limit: {
    status: 429,
    detail: `You have ${openLimit} open registrations. You can add one when one is closed or cancelled.`,
  },
  resend_limit: {status: 429, detail: 'No more codes can be sent to this number for now.'},
  slow_down: {status: 429, detail: 'There have been too many tries. Wait, then try again.'},
  internal: {status: 500, detail: 'Something went wrong on the server. Try again.'},
  unavailable: {status: 503, detail: 'The service is not available right now. Try again shortly.'},
} as const;

export type ProblemCode = keyof typeof problemKinds;

export const problemSchema = z.object({
  status: z.number(),
  title: z.string(),
  detail: z.string(),
  code: z.string(),
  errors: z.array(z.object({field: z.string(), code: z.string(), message: z.string()})).optional(),
  /** With `duplicate` and `key_reused`: the earlier record. */
  ref: z.string().optional(),
  id: z.string().optional(),
  /** The `Retry-After` header's seconds. */
  retryAfter: z.number().optional(),
  /** With `in_use`: the kinds of record that refer to it. */
  usedBy: z.array(z.string()).optional(),
});

export interface Problem extends z.infer<typeof problemSchema> {
  code: ProblemCode;
  errors?: FieldError[];
}
