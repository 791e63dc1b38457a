import * as z from 'zod';

import {dayField} from './calendar';
import {blankable} from './fields';
import {districtFilter} from './queue';

export const reportQuery = districtFilter.extend({date: blankable(dayField)});
export type ReportQuery = z.output<typeof reportQuery>;

export const reportCounts = ['registered', 'due', 'sampled', 'cancelled'] as const;

/** One day at a centre, or in a district. `due` is its load; the rest count what happened on it. */
export const reportRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  registered: z.number(),
  due: z.number(),
  sampled: z.number(),
  cancelled: z.number(),
});
export type ReportRow = z.infer<typeof reportRowSchema>;
export type ReportCounts = Pick<ReportRow, (typeof reportCounts)[number]>;

export function reportTotals(rows: readonly ReportCounts[]): ReportCounts {
  const sum = (count: keyof ReportCounts): number =>
    rows.reduce((total, row) => total + row[count], 0);
  return {
    registered: sum('registered'),
    due: sum('due'),
    sampled: sum('sampled'),
    cancelled: sum('cancelled'),
  };
}

/** The tests that need an officer now. */
export const testTasksSchema = z.object({
  toSchedule: z.number(),
  changeRequested: z.number(),
  overdue: z.number(),
  untold: z.number(),
  /** At a centre that is deactivated, closed on their day, or has too many on it. */
  displaced: z.number(),
});
export type TestTasks = z.infer<typeof testTasksSchema>;
