import {
  blankable,
  dayField,
  idField,
  noteField,
  slotDayRules,
  withDayRules,
  type BulkResult,
  type Day,
  type QueueRow,
} from '@covid-health/domain';
import type {FieldValues} from 'react-hook-form';
import * as z from 'zod';

import {isSame} from '../../utils/isSame';
import type {Place} from '../navigation/routes';
import {rowsOf} from '../queues/selection';
import type {PendingTransition} from '../queues/transitions';
import type {TransitionInput} from '../requests/requestsApi';

/** The district and the centre, if all the selected tests are known to share them. */
export function placeOf({selected, scope}: PendingTransition): Place {
  const tests = rowsOf(selected) as QueueRow<'test'>[] | null;
  const shared = (field: keyof Place): string | undefined => {
    if (!tests) return scope?.[field];
    const values = [...new Set(tests.map(test => test[field]))];
    return values.length === 1 ? values[0] : undefined;
  };
  return {districtId: shared('districtId'), facilityId: shared('facilityId')};
}

/** A submitted test has no day to move, so it can only go to another centre. */
export function isCentreOnly({transition, selected, scope}: PendingTransition): boolean {
  const statuses = rowsOf(selected)?.map(({status}) => status) ?? scope?.statuses;
  return transition === 'move' && Boolean(statuses?.includes('submitted'));
}

export function planSchema(
  pending: PendingTransition,
  today: Day,
): z.ZodType<TransitionInput, FieldValues> {
  const fields = z.object({
    slotDate: blankable(dayField),
    facilityId: isCentreOnly(pending) ? idField : blankable(idField),
    overbook: z.boolean(),
    note: blankable(noteField),
  });
  return withDayRules(fields, slotDayRules, today).transform((input): TransitionInput => {
    if (pending.transition === 'scheduled') return {...input, status: 'scheduled'};
    if (pending.transition === 'grant') return {...input, changeRequest: 'grant'};
    return input.slotDate || input.facilityId ? input : {...input, replan: true};
  });
}

/** The server's `changed` includes those that it found to be in the right place already. */
export function changedCount({changed, kept}: BulkResult): number {
  return changed.length - kept;
}

export function totalCount({changed, refused}: BulkResult): number {
  return changed.length + refused.length;
}

/** Whether someone is refused or has to wait, at a centre whose places could be the reason. */
export function isShortOfRoom({refused, delayed, loads}: BulkResult): boolean {
  return (
    refused.some(({code}) => code === 'day_full') ||
    (delayed > 0 && loads.some(({capacity}) => capacity !== null))
  );
}

export function isSamePlan(one: BulkResult, other: BulkResult): boolean {
  return isSame([one.changed, one.days], [other.changed, other.days]);
}
