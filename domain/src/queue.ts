import * as z from 'zod';

import {dayField} from './calendar';
import {withCode} from './fieldErrors';
import {blankable, idField, listOf, oneOf, someOf, typedText, wholeNumber} from './fields';
import {readingKey} from './names';
import {readMobile} from './phones';
import {parseRef} from './refs';
import {statuses, type RequestKind, type Status} from './transitions';
import {maxPageSize} from './views';

export const defaultPageSize = 50;

/** A yes or no in a query string. */
export const flagField = blankable(oneOf(['true', 'false']).transform(flag => flag === 'true'));

export const districtFilter = z.object({districtId: blankable(idField)});
export const placeFilters = districtFilter.extend({facilityId: blankable(idField)});

const commaList = typedText().transform(list => list.split(',').map(item => item.trim()));

/** As many as fit in an address. */
export const maxIdsPerQuery = 100;

const searchFilter = {
  q: blankable(typedText().max(200, withCode('too_long'))),
  ids: blankable(commaList.pipe(listOf(idField, maxIdsPerQuery))),
};

export const queueFilters = {
  test: placeFilters.extend({
    ...searchFilter,
    preferredDate: blankable(dayField),
    slotDate: blankable(dayField),
    overdue: flagField,
  }),
  declaration: districtFilter.extend(searchFilter),
  ticket: placeFilters.extend(searchFilter),
};
export type QueueFilters = z.output<typeof queueFilters.test>;

export interface QueueQuery extends QueueFilters {
  status?: Status[] | null;
  cursor?: string | null;
  limit?: number | null;
}

export const pageCursorField = typedText().regex(/^\d{1,15}$/, withCode('invalid'));

function statusFilterOf(kind: RequestKind): z.ZodOptional<z.ZodType<Status[] | null>> {
  return blankable(
    commaList.transform(list => list as Status[]).pipe(someOf<Status>(statuses[kind])),
  );
}

export function queueQueryOf(kind: RequestKind): z.ZodType<QueueQuery> {
  return z.object({
    ...queueFilters[kind].shape,
    status: statusFilterOf(kind),
    cursor: blankable(pageCursorField),
    limit: blankable(wholeNumber(1, maxPageSize, 'limit_range')),
  });
}

export const selectionQuery = queueFilters.test.extend({status: statusFilterOf('test')});

export const dayListQuery = z.object({facilityId: idField, slotDate: dayField});

export interface Search {
  by: 'ref' | 'mobile' | 'nameStart';
  value: string;
}

/** Null when the text holds nothing that a reference, a mobile or a name could match. */
export function readSearch(kind: RequestKind, typed: string): Search | null {
  const ref = parseRef(kind, typed);
  if (ref) return {by: 'ref', value: ref};
  const mobile = readMobile(typed);
  if (mobile) return {by: 'mobile', value: mobile};
  const nameStart = readingKey(typed);
  return nameStart ? {by: 'nameStart', value: nameStart} : null;
}
