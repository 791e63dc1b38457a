import {
  dayListFileName,
  dayListQuery,
  dueCountSchema,
  placeFilters,
  reportCounts,
  reportQuery,
  reportRowSchema,
  reportTotals,
  requestPaths,
} from '@covid-health/domain';

import type {Context} from '../context';
import {fileOf, itemsOf, type Api} from '../http/api';
import {sendCsv, type Cell} from '../http/csv';
import {countDueTests, readDayList, type DayList} from '../services/readDueTests';
import {readReport, type Report} from '../services/readReport';

function dayListRows({centreName, tests}: DayList): Cell[][] {
  const columns: Record<string, (test: DayList['tests'][number]) => Cell> = {
    Reference: test => test.ref,
    Name: test => test.personName,
    Age: test => test.age,
    Gender: test => test.gender,
    // The space keeps it text; Excel would show ten bare digits as 9E+09.
    Mobile: test => test.mobile.replace(/^\d{5}/, '$& '),
    Symptoms: test => test.symptoms.join(', ').replaceAll('_', ' '),
    'Symptoms began': test => test.onsetDate,
    'Contact with a positive case': test => (test.contactWithPositive ? 'yes' : 'no'),
    Day: test => test.slotDate,
    Centre: () => centreName,
  };
  return [
    Object.keys(columns),
    ...tests.map(test => Object.values(columns).map(cellOf => cellOf(test))),
  ];
}

function reportRows({date, by, items}: Report): Cell[][] {
  const heading = [
    by === 'centre' ? 'Centre' : 'District',
    'Registered',
    'Due',
    'Sampled',
    'Cancelled',
    'Day',
  ];
  const rows = [...items, {name: 'Total', ...reportTotals(items)}];
  return [heading, ...rows.map(row => [row.name, ...reportCounts.map(count => row[count]), date])];
}

export function reportRoutes(api: Api, {store}: Context): void {
  const config = {access: 'staff'} as const;
  const csv = {200: fileOf('text/csv')};

  api.get(
    `${requestPaths.test}/due`,
    {
      config,
      schema: {
        summary: 'How many tests are scheduled at each centre on each of the next eight days',
        querystring: placeFilters,
        response: {200: itemsOf(dueCountSchema)},
      },
    },
    async ({caller, query}) => ({items: await countDueTests(store, caller, query)}),
  );

  api.get(
    `${requestPaths.test}/day-list.csv`,
    {
      config,
      schema: {
        summary: 'Who is due at a centre on a day',
        querystring: dayListQuery,
        response: csv,
      },
    },
    async ({caller, query}, reply) => {
      const list = await readDayList(store, caller, query);
      return sendCsv(reply, dayListFileName(list.centreName, query.slotDate), dayListRows(list));
    },
  );

  api.get(
    '/reports/tests',
    {
      config,
      schema: {
        summary: "A day's numbers for each centre of a district, or each district of the state",
        querystring: reportQuery,
        response: {200: itemsOf(reportRowSchema)},
      },
    },
    ({caller, query}) => readReport(store, caller, query),
  );

  api.get(
    '/reports/tests.csv',
    {config, schema: {summary: 'The same, with totals', querystring: reportQuery, response: csv}},
    async ({caller, query}, reply) => {
      const report = await readReport(store, caller, query);
      return sendCsv(reply, `tests-${report.date}.csv`, reportRows(report));
    },
  );
}
