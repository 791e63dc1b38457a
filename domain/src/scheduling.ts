import * as z from 'zod';

import {dayField, type Day} from './calendar';
import {fieldError, withCode, withCodeAt, type FieldError} from './fieldErrors';
import {blankable, idField, listOf, oneOf, versionField} from './fields';
import {transitionFields} from './request';
import {
  checkTransition,
  statuses,
  type TransitionErrorCode,
  type ActorRole,
  type Status,
} from './transitions';

export const bulkLimit = 10_000;

export const testTransitionInput = transitionFields
  .extend({status: oneOf(statuses.test).nullish(), slotDate: blankable(dayField)})
  .refine(({status, slotDate}) => status ?? slotDate, withCodeAt('status', 'choose', ['slotDate']))
  .refine(
    ({status, slotDate}) => !slotDate || !status || status === 'scheduled',
    withCodeAt('slotDate', 'slot_unwanted', ['status']),
  );
export type TestTransition = z.output<typeof testTransitionInput>;

export function bulkIdsOf(bulk: {ids?: string[] | null; ifVersions?: object | null}): string[] {
  return [...new Set(bulk.ids ?? Object.keys(bulk.ifVersions ?? {}))];
}

/** The tests are those in `ids`, or without it the keys of `ifVersions`. */
export const bulkTransitionInput = testTransitionInput
  .safeExtend({
    ids: listOf(idField, bulkLimit).nullish(),
    ifVersions: z
      .record(idField, versionField, withCode('invalid'))
      .refine(versions => Object.keys(versions).length <= bulkLimit, withCode('too_many'))
      .nullish(),
  })
  .refine(bulk => bulkIdsOf(bulk).length > 0, withCodeAt('ids', 'required', ['ifVersions']));
export type BulkTransition = z.output<typeof bulkTransitionInput>;

export const bulkResultSchema = z.object({
  changed: z.array(z.string()),
  refused: z.array(z.object({id: z.string(), code: z.string()})),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

/** The oldest tests that match a queue's filters, each at its version. */
export const selectionSchema = z.object({
  versions: z.record(z.string(), z.number()),
  more: z.boolean(),
});
export type Selection = z.infer<typeof selectionSchema>;

interface Scheduled {
  status: Status<'test'>;
  preferredDate: Day;
  slotDate: Day | null;
}

/** The day that bulk scheduling gives a test when staff name none. */
export function defaultSlot({preferredDate}: Pick<Scheduled, 'preferredDate'>, today: Day): Day {
  return preferredDate < today ? today : preferredDate;
}

/** The day that a waiting test is late after. */
export const dueDayFields: Partial<Record<Status, 'preferredDate' | 'slotDate'>> = {
  submitted: 'preferredDate',
  scheduled: 'slotDate',
};

/** A test in one of these has yet to be sampled. */
export const waitingStatuses = Object.keys(dueDayFields) as Status[];

export function isOverdue(test: Scheduled, today: Day): boolean {
  const field = dueDayFields[test.status];
  return field !== undefined && (test[field] ?? today) < today;
}

export type TestTransitionPlan =
  | {outcome: 'status' | 'moved'; status: Status<'test'>; slotDate: Day | null}
  | {outcome: 'unchanged'}
  | {outcome: 'refused'; code: TransitionErrorCode}
  | {outcome: 'refused'; code: 'invalid'; error: FieldError};

export function isMovable(status: Status): boolean {
  return status === 'scheduled';
}

function checkMove(test: Scheduled, actorRoles: readonly ActorRole[]): TransitionErrorCode | null {
  if (!actorRoles.includes('staff')) return 'forbidden';
  return isMovable(test.status) ? null : 'wrong_state';
}

/** A day with no status moves a scheduled test; it stays scheduled. */
export function planTestTransition(
  test: Scheduled & {centreActive: boolean},
  {status, slotDate}: Pick<TestTransition, 'status' | 'slotDate'>,
  actorRoles: readonly ActorRole[],
  today: Day,
): TestTransitionPlan {
  const code = status
    ? checkTransition('test', test.status, status, actorRoles)
    : checkMove(test, actorRoles);
  if (code) return {outcome: 'refused', code};
  if (status && status !== 'scheduled') return {outcome: 'status', status, slotDate: test.slotDate};

  const invalid = (error: FieldError): TestTransitionPlan => ({
    outcome: 'refused',
    code: 'invalid',
    error,
  });
  if (!slotDate) return invalid(fieldError('slotDate', 'choose'));
  if (slotDate < today) return invalid(fieldError('slotDate', 'day_past'));
  if (!status && slotDate === test.slotDate) return {outcome: 'unchanged'};
  if (!test.centreActive) return invalid(fieldError('facilityId', 'centre_unavailable'));
  return {outcome: status ? 'status' : 'moved', status: 'scheduled', slotDate};
}
