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
  testTransitionInput,
} from '@covid-health/domain';

import type {Context} from '../context';
import {fileOf, idParams, itemsOf, type Api} from '../http/api';
import {dayListCsv} from '../http/dayListCsv';
import {formOf} from '../http/forms';
import {sendHeaders, sendOf} from '../http/sends';
import {countDueTests, listDueTests} from '../services/readDueTests';
import {readRequest} from '../services/readRequest';
import {registerTest} from '../services/registerTest';
import {writeOnce} from '../services/sends';
import {transitionTest, transitionTests} from '../services/transitionTests';

const path = requestPaths.test;

export function registrationRoutes(api: Api, {store}: Context): void {
  api.post(
    path,
    {
      config: {access: 'signedIn'},
      attachValidation: true,
      schema: {
        summary: 'Submit a test registration',
        headers: sendHeaders,
        body: registrationFields,
        response: {201: registrationSchema},
      },
    },
    (request, reply) => {
      const [actor, form] = [request.caller, formOf(request)];
      const submission = {actor, owner: actor, form, send: sendOf(request, 'test', form.values)};
      reply.code(201);
      return writeOnce(
        store,
        submission,
        () => registerTest(store, submission),
        id => readRequest(store, actor, 'test', id),
      );
    },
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
    ({caller, params, body}) => transitionTest(store, caller, params.id, body),
  );

  api.patch(
    path,
    {
      config: {access: 'staff'},
      schema: {
        summary: 'Change many test registrations at once',
        body: bulkTransitionInput,
        response: {200: bulkResultSchema},
      },
    },
    ({caller, body}) => transitionTests(store, caller, body),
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
