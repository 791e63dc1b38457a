import {
  bulkResultSchema,
  bulkTransitionInput,
  dayListQuery,
  dueCountSchema,
  placeFilters,
  requestPaths,
} from '@covid-health/domain';

import type {Context} from '../context';
import {fileOf, itemsOf, type Api} from '../http/api';
import {dayListCsv} from '../http/dayListCsv';
import {countDueTests, listDueTests} from '../models/requests/dueTests';
import {moveTests} from '../models/requests/moves';

export function schedulingRoutes(api: Api, {store}: Context): void {
  const config = {access: 'staff'} as const;

  api.patch(
    requestPaths.test,
    {
      config,
      schema: {
        summary: 'Move many test registrations on at once',
        body: bulkTransitionInput,
        response: {200: bulkResultSchema},
      },
    },
    ({caller, body}) => moveTests(store, caller, body),
  );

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
        response: {200: fileOf('text/csv')},
      },
    },
    async ({caller, query}, reply) => {
      const csv = dayListCsv(await listDueTests(store, caller, query));
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="day-list-${query.slotDate}.csv"`)
        .send(csv);
    },
  );
}
