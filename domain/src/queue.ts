import * as z from 'zod';

import {dayField, type Day} from './calendar';
import {withCode} from './fieldErrors';
import {blankable, idField, listOf, oneOf, someOf, typedText, wholeNumber} from './fields';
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
    /** The day that a submitted test prefers, and the test day of any other. */
    day: blankable(dayField),
    overdue: flagField,
    changeRequested: flagField,
    untold: flagField,
  }),
  declaration: districtFilter.extend(searchFilter),
  ticket: placeFilters.extend(searchFilter),
};
export type QueueFilters = z.output<typeof queueFilters.test>;

export interface QueueQuery extends QueueFilters {
  status?: readonly Status[] | null;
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

/** What a file system might refuse in the centre's name becomes a hyphen. */
export function dayListFileName(centreName: string, day: Day): string {
  const words =
    [...centreName]
      .slice(0, 50)
      .join('')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['day-list', ...words, day].join('-')}.csv`;
}
