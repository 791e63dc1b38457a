import {
  dashboardSchema,
  districtFilter,
  queueCountsSchema,
  queueFilters,
  queueQueryOf,
  displacedSchema,
  placeFilters,
  queueRowSchemas,
  selectionQuery,
  selectionSchema,
  testTasksSchema,
  requestKinds,
  requestPaths,
  type QueueFilters,
} from '@covid-health/domain';
import type * as z from 'zod';

import {requestNouns} from './requests';
import type {Context} from '../context';
import {pageOf, type Api} from '../http/api';
import {readDashboard, readTestTasks} from '../services/readDashboard';
import {readDisplacedTests} from '../services/readDisplacedTests';
import {countRequests, readQueue, selectTests} from '../services/readQueue';

export function queueRoutes(api: Api, {store}: Context): void {
  const config = {access: 'staff'} as const;

  for (const kind of requestKinds) {
    const filters: z.ZodType<QueueFilters> = queueFilters[kind];
    const page = pageOf(queueRowSchemas[kind]);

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
      ({caller, query}) => countRequests(store, caller, kind, query),
    );
  }

  api.get(
    `${requestPaths.test}/selection`,
    {
      config,
      schema: {
        summary: "The versions of the oldest 10,000 tests that match the queue's filters",
        querystring: selectionQuery,
        response: {200: selectionSchema},
      },
    },
    ({caller, query}) => selectTests(store, caller, query),
  );

  api.get(
    `${requestPaths.test}/displaced`,
    {
      config,
      schema: {
        summary: 'Waiting tests at a deactivated centre, or on a closed or overbooked day',
        querystring: placeFilters,
        response: {200: displacedSchema},
      },
    },
    async ({caller, query}) => ({items: await readDisplacedTests(store, caller, query)}),
  );

  api.get(
    '/dashboard/tests',
    {
      config,
      schema: {
        summary: 'How many tests need an officer now, by what they need',
        querystring: districtFilter,
        response: {200: testTasksSchema},
      },
    },
    ({caller, query}) => readTestTasks(store, caller, query),
  );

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
