import {
  dashboardSchema,
  districtFilter,
  queueCountsSchema,
  queueFilters,
  queueQueryOf,
  queueRowFields,
  recordSchemas,
  requestKinds,
  requestPaths,
  type QueueFilters,
} from '@covid-health/domain';
import type * as z from 'zod';

import {requestNouns} from './requests';
import type {Context} from '../context';
import {pageOf, type Api} from '../http/api';
import {countOpenRequests, readDashboard, readQueue} from '../services/readQueue';

export function queueRoutes(api: Api, {store}: Context): void {
  const config = {access: 'staff'} as const;

  for (const kind of requestKinds) {
    const filters: z.ZodType<QueueFilters> = queueFilters[kind];
    const record: z.ZodObject = recordSchemas[kind];
    const page = pageOf(record.extend(queueRowFields));

    api.get(
      requestPaths[kind],
      {
        config,
        schema: {
          summary: `The queue of ${requestNouns[kind]}s, oldest first`,
          querystring: queueQueryOf(kind),
          response: {200: page},
        },
      },
      ({caller, query}) => readQueue(store, caller, kind, query),
    );

    api.get(
      `${requestPaths[kind]}/counts`,
      {
        config,
        schema: {
          summary: `How many ${requestNouns[kind]}s are in each open status`,
          querystring: filters,
          response: {200: queueCountsSchema},
        },
      },
      ({caller, query}) => countOpenRequests(store, caller, kind, query),
    );
  }

  api.get(
    '/dashboard',
    {
      config,
      schema: {
        summary: 'How many requests are open',
        querystring: districtFilter,
        response: {200: dashboardSchema},
      },
    },
    ({caller, query}) => readDashboard(store, caller, query),
  );
}
