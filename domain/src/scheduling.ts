import * as z from 'zod';

import {dayField, type Day} from './calendar';
import {faultAt, raising, raisingAt, type Fault} from './faults';
import {blankable, idField, listOf, oneOf} from './fields';
import {refusalOfMove, statuses, type MoveRefusal, type Mover, type Status} from './moves';
import {changeFields, versionField} from './request';

export const bulkLimit = 500;

export const testChangeInput = changeFields
  .extend({status: oneOf(statuses.test).nullish(), slotDate: blankable(dayField)})
  .refine(({status, slotDate}) => status ?? slotDate, raisingAt('status', 'choose', ['slotDate']))
  .refine(
    ({status, slotDate}) => !slotDate || !status || status === 'scheduled',
    raisingAt('slotDate', 'slot_unwanted', ['status']),
  );
export type TestChange = z.output<typeof testChangeInput>;

export const bulkTestChangeInput = testChangeInput.safeExtend({
  ids: listOf(idField, bulkLimit).refine(ids => ids.length > 0, raising('required')),
  ifVersions: z.record(z.string(), versionField, raising('invalid')).nullish(),
});
export type BulkTestChange = z.output<typeof bulkTestChangeInput>;

export const bulkResultSchema = z.object({
  changed: z.array(z.string()),
  refused: z.array(z.object({id: z.string(), code: z.string()})),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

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

export function isOverdue(test: Scheduled, today: Day): boolean {
  const field = dueDayFields[test.status];
  return field !== undefined && (test[field] ?? today) < today;
}

export type TestChangePlan =
  | {outcome: 'status' | 'moved'; status: Status<'test'>; slotDate: Day | null}
  | {outcome: 'unchanged'}
  | {outcome: 'refused'; code: MoveRefusal}
  | {outcome: 'refused'; code: 'invalid'; fault: Fault};

function refusalOfNewDay(test: Scheduled, movers: readonly Mover[]): MoveRefusal | null {
  if (!movers.includes('staff')) return 'forbidden';
  return test.status === 'scheduled' ? null : 'wrong_state';
}

/** A day with no status moves a scheduled test; it stays scheduled. */
export function planTestChange(
  test: Scheduled & {centreActive: boolean},
  {status, slotDate}: Pick<TestChange, 'status' | 'slotDate'>,
  movers: readonly Mover[],
  today: Day,
): TestChangePlan {
  const code = status
    ? refusalOfMove('test', test.status, status, movers)
    : refusalOfNewDay(test, movers);
  if (code) return {outcome: 'refused', code};
  if (status && status !== 'scheduled') return {outcome: 'status', status, slotDate: test.slotDate};

  const invalid = (fault: Fault): TestChangePlan => ({outcome: 'refused', code: 'invalid', fault});
  if (!slotDate) return invalid(faultAt('slotDate', 'choose'));
  if (slotDate < today) return invalid(faultAt('slotDate', 'day_past'));
  if (!status && slotDate === test.slotDate) return {outcome: 'unchanged'};
  if (!test.centreActive) return invalid(faultAt('facilityId', 'centre_unavailable'));
  return {outcome: status ? 'status' : 'moved', status: 'scheduled', slotDate};
}
