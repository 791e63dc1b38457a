import * as z from 'zod';

import {dayField, minuteMs, type Day} from './calendar';
import {withCode, withCodeAt} from './fieldErrors';
import {blankable, idField, listOf, oneOf, versionField, yesNoField} from './fields';
import type {DayRule} from './forms';
import {lastSlotDay} from './planner';
import {transitionFields} from './request';
import {statuses, type Status} from './transitions';

export const bulkLimit = 10_000;

const testTransitionFields = transitionFields
  .extend({
    status: oneOf(statuses.test).nullish(),
    slotDate: blankable(dayField),
    /** Another centre of the same district. */
    facilityId: blankable(idField),
    /** Gives a scheduled test the day that its resident asks for, or else its first with room. */
    replan: yesNoField.nullish(),
    /** Answers a request for a change. Granting "no longer needed" cancels; declining is a reply. */
    changeRequest: oneOf(['grant', 'decline']).nullish(),
    overbook: yesNoField.nullish(),
    dryRun: yesNoField.nullish(),
  })
  .refine(
    asked =>
      asked.status || asked.slotDate || asked.facilityId || asked.replan || asked.changeRequest,
    withCodeAt('status', 'choose', ['slotDate', 'facilityId', 'replan', 'changeRequest']),
  )
  .refine(
    ({status, slotDate}) => !slotDate || !status || status === 'scheduled',
    withCodeAt('slotDate', 'slot_unwanted', ['status']),
  )
  .refine(
    ({replan, status, slotDate}) => !replan || !(slotDate || (status && status !== 'scheduled')),
    withCodeAt('replan', 'not_together', ['status', 'slotDate']),
  )
  .refine(
    asked =>
      !asked.changeRequest || !(asked.status || asked.slotDate || asked.facilityId || asked.replan),
    withCodeAt('changeRequest', 'not_together'),
  )
  .refine(
    ({changeRequest, note}) => changeRequest !== 'decline' || note,
    withCodeAt('note', 'required', ['changeRequest']),
  );
export type TestTransition = z.output<typeof testTransitionFields> & {
  /** Scheduling is refused without a day, rather than given the first with room. */
  needsDay?: boolean;
};

export const testTransitionInput = testTransitionFields.refine(
  ({dryRun}) => !dryRun,
  withCodeAt('dryRun', 'invalid'),
);

export const slotDayRules: DayRule<'slotDate'>[] = [
  {field: 'slotDate', code: 'day_past', allows: (day, today) => day >= today},
  {field: 'slotDate', code: 'slot_too_far', allows: (day, today) => day <= lastSlotDay(today)},
];

export function bulkIdsOf(bulk: {ids?: string[] | null; ifVersions?: object | null}): string[] {
  return [...new Set(bulk.ids ?? Object.keys(bulk.ifVersions ?? {}))];
}

/** The tests are those in `ids`, or without it the keys of `ifVersions`. */
export const bulkTransitionInput = testTransitionFields
  .safeExtend({
    ids: listOf(idField, bulkLimit).nullish(),
    ifVersions: z
      .record(idField, versionField, withCode('invalid'))
      .refine(versions => Object.keys(versions).length <= bulkLimit, withCode('too_many'))
      .nullish(),
  })
  .refine(
    ({status, facilityId}) => !facilityId || !status || status === 'scheduled',
    withCodeAt('facilityId', 'not_together', ['status']),
  )
  .refine(bulk => bulkIdsOf(bulk).length > 0, withCodeAt('ids', 'required', ['ifVersions']));
export type BulkTransition = z.output<typeof bulkTransitionInput>;

const slotSchema = z.object({facilityId: z.string(), slotDate: z.string()});

export const bulkResultSchema = z.object({
  changed: z.array(z.string()),
  refused: z.array(z.object({id: z.string(), code: z.string()})),
  /** Where the changed tests were placed. */
  days: z.array(slotSchema.extend({count: z.number()})),
  /** The same days in the same order, each with its whole load afterwards and its places. */
  loads: z.array(slotSchema.extend({load: z.number(), capacity: z.number().nullable()})),
  /** How many were given a later day than they asked for or had. */
  delayed: z.number(),
  /** Of the changed tests: those whose new day is not the one that they asked for, or had. */
  otherDay: z.number(),
  /** Those that stay on their day at their centre. */
  kept: z.number(),
  /** Those that go to another centre and still wait for a day. */
  withoutDay: z.number(),
  cancelled: z.number(),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

/** The oldest tests that match a queue's filters, each at its version. */
export const selectionSchema = z.object({
  versions: z.record(z.string(), z.number()),
  more: z.boolean(),
});
export type Selection = z.infer<typeof selectionSchema>;

/** Waiting tests that their centre can no longer take as planned. */
export const displacedSchema = z.object({
  items: z.array(
    z.object({
      facilityId: z.string(),
      /** Null for `inactive`, which is about every day and submitted tests too. */
      slotDate: z.string().nullable(),
      reason: z.enum(['inactive', 'closed', 'overbooked']),
      /** For `overbooked`, those beyond the day's places. */
      count: z.number(),
      /** Everyone concerned: replanning an overbooked day keeps the oldest on it. */
      versions: selectionSchema.shape.versions,
    }),
  ),
});
export type Displaced = z.infer<typeof displacedSchema>['items'][number];

export interface Scheduled {
  status: Status<'test'>;
  preferredDate: Day;
  slotDate: Day | null;
}

/** The day that planning starts from when staff name none. */
export function defaultSlot(test: Pick<Scheduled, 'preferredDate' | 'slotDate'>, today: Day): Day {
  const day = test.slotDate ?? test.preferredDate;
  return day < today ? today : day;
}

/** The day that a waiting test is late after. */
export const dueDayFields: Partial<Record<Status, 'preferredDate' | 'slotDate'>> = {
  submitted: 'preferredDate',
  scheduled: 'slotDate',
};

/** A test in one of these has yet to be sampled. */
export const waitingStatuses = Object.keys(dueDayFields) as Status[];

/** A resident must hear of a cancellation too. */
export const untoldStatuses: Status[] = [...waitingStatuses, 'cancelled'];

export function isOverdue(test: Scheduled, today: Day): boolean {
  const field = dueDayFields[test.status];
  return field !== undefined && (test[field] ?? today) < today;
}

export function isMovable(status: Status): boolean {
  return status === 'scheduled';
}

export const undoWindowMs = 15 * minuteMs;

export function canUndoSampling(
  test: {status: Status; sampledAt?: string | null},
  nowMs: number,
): boolean {
  const {status, sampledAt} = test;
  return status === 'sampled' && sampledAt != null && nowMs - Date.parse(sampledAt) <= undoWindowMs;
}
