import {
  bulkResultSchema,
  bulkTransitionInput,
  dayListQuery,
  detailSchemas,
  dueCountSchema,
  placeFilters,
  registrationFields,
  registrationSchema,
  requestPaths,
  selectionQuery,
  selectionSchema,
  testTransitionInput,
} from '@covid-health/domain';

import type {Context} from '../context';
import {fileOf, idParams, itemsOf, type Api} from '../http/api';
import {dayListCsv} from '../http/dayListCsv';
import {sendOf} from '../http/sends';
import {submissionHandler} from '../http/submissions';
import {countDueTests, listDueTests} from '../services/readDueTests';
import {selectTests} from '../services/readQueue';
import {readRequest} from '../services/readRequest';
import {registerTest} from '../services/registerTest';
import {writeOnce} from '../services/sends';
import {transitionTest, transitionTestsOnce} from '../services/transitionTests';

const path = requestPaths.test;

export function registrationRoutes(api: Api, {store}: Context): void {
  api.post(
    path,
    {
      config: {access: 'signedIn'},
      attachValidation: true,
      schema: {
        summary: 'Submit a test registration',

        body: registrationFields,
        response: {201: registrationSchema},
      },
    },
    submissionHandler(store, 'test', registerTest),
  );

  api.patch(
    `${path}/:id`,
    {
      config: {access: 'signedIn'},
      schema: {
        summary: "Change a test registration's status or day",
        params: idParams,
        body: testTransitionInput,
        response: {200: detailSchemas.test},
      },
    },
    request => {
      const {caller, params, body} = request;
      return writeOnce(
        store,
        sendOf(request),
        within => transitionTest(within, caller, params.id, body),
        id => readRequest(store, caller, 'test', id),
      );
    },
  );

  api.patch(
    path,
    {
      config: {access: 'staff'},
      bodyLimit: 1024 * 1024,
      schema: {
        summary: 'Change many test registrations at once',
        body: bulkTransitionInput,
        response: {200: bulkResultSchema},
      },
    },
    request => transitionTestsOnce(store, request.caller, request.body, sendOf(request)),
  );

  api.get(
    `${path}/selection`,
    {
      config: {access: 'staff'},
      schema: {
        summary: "The versions of the oldest 10,000 tests that match the queue's filters",
        querystring: selectionQuery,
        response: {200: selectionSchema},
      },
    },
    ({caller, query}) => selectTests(store, caller, query),
  );

  api.get(
    `${path}/due`,
    {
      config: {access: 'staff'},
      schema: {
        summary: 'How many tests are scheduled at each centre on each of the next eight days',
        querystring: placeFilters,
        response: {200: itemsOf(dueCountSchema)},
      },
    },
    async ({caller, query}) => ({items: await countDueTests(store, caller, query)}),
  );

  api.get(
    `${path}/day-list.csv`,
    {
      config: {access: 'staff'},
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
