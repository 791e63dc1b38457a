import {
  dashboardSchema,
  declarationTransitionInput,
  declarationFields,
  declarationSchema,
  detailFields,
  districtFilter,
  queueCountsSchema,
  queueFilters,
  queueQueryOf,
  queueRowFields,
  registrationFields,
  registrationSchema,
  replyInput,
  requestKinds,
  requestPaths,
  testTransitionInput,
  ticketTransitionInput,
  ticketInput,
  ticketSchema,
  type QueueFilters,
  type RequestKind,
} from '@covid-health/domain';
import * as z from 'zod';

import type {Context} from '../context';
import {tokenOf} from '../http/access';
import {idParams, retryHeaders, type Api} from '../http/api';
import {leaveBodyToModel} from '../http/schemas';
import {readRequest} from '../models/requests/details';
import {moveRequest, type AskedMove} from '../models/requests/moves';
import {countOpen, readDashboard, readQueue} from '../models/requests/queues';
import {replyToRequest} from '../models/requests/replies';
import {submitRequest} from '../models/requests/submissions';

interface KindSchemas {
  noun: string;
  input: z.ZodType;
  move: z.ZodType<AskedMove>;
  record: z.ZodObject;
}

const schemas: Record<RequestKind, KindSchemas> = {
  test: {
    noun: 'test registration',
    input: registrationFields,
    move: testTransitionInput,
    record: registrationSchema,
  },
  declaration: {
    noun: 'declaration',
    input: declarationFields,
    move: declarationTransitionInput,
    record: declarationSchema,
  },
  ticket: {noun: 'ticket', input: ticketInput, move: ticketTransitionInput, record: ticketSchema},
};

function recordRoutes(api: Api, {store}: Context, kind: RequestKind): void {
  const {noun, input, move, record} = schemas[kind];
  const path = requestPaths[kind];
  const detail: z.ZodType = record.extend(detailFields);
  const config = {access: 'signedIn'} as const;

  api.post(
    path,
    {
      config: {access: 'token'},
      validatorCompiler: leaveBodyToModel,
      schema: {
        summary: `Submit a ${noun}`,
        headers: retryHeaders,
        body: input,
        response: {201: record},
      },
    },
    (request, reply) => {
      const {body: form, headers} = request;
      const submission = {
        token: tokenOf(request),
        form,
        idempotencyKey: headers['idempotency-key'],
      };
      reply.code(201);
      return submitRequest[kind](store, submission);
    },
  );

  api.get(
    `${path}/:id`,
    {
      config,
      schema: {summary: `A ${noun} with its timeline`, params: idParams, response: {200: detail}},
    },
    ({caller, params}) => readRequest(store, caller, kind, params.id),
  );

  api.patch(
    `${path}/:id`,
    {
      config,
      schema: {summary: `Move a ${noun} on`, params: idParams, body: move, response: {200: detail}},
    },
    ({caller, params, body}) => moveRequest(store, caller, kind, params.id, body),
  );

  api.post(
    `${path}/:id/replies`,
    {
      config,
      schema: {
        summary: `Reply to a ${noun}`,
        params: idParams,
        headers: retryHeaders,
        body: replyInput,
        response: {201: detail},
      },
    },
    ({caller, params, headers, body: {text}}, reply) => {
      const idempotencyKey = headers['idempotency-key'];
      reply.code(201);
      return replyToRequest(store, caller, kind, params.id, {text, idempotencyKey});
    },
  );
}

function queueRoutes(api: Api, {store}: Context, kind: RequestKind): void {
  const {noun, record} = schemas[kind];
  const filters: z.ZodType<QueueFilters> = queueFilters[kind];
  const page = z.object({
    items: z.array(record.extend(queueRowFields)),
    next: z.string().nullable(),
  });

  api.get(
    requestPaths[kind],
    {
      config: {access: 'staff'},
      schema: {
        summary: `The queue of ${noun}s, oldest first`,
        querystring: queueQueryOf(kind),
        response: {200: page as z.ZodType},
      },
    },
    ({caller, query}) => readQueue(store, caller, kind, query),
  );

  api.get(
    `${requestPaths[kind]}/counts`,
    {
      config: {access: 'staff'},
      schema: {
        summary: `How many ${noun}s are in each open status`,
        querystring: filters,
        response: {200: queueCountsSchema},
      },
    },
    ({caller, query}) => countOpen(store, caller, kind, query),
  );
}

export function requestRoutes(api: Api, context: Context): void {
  for (const kind of requestKinds) {
    recordRoutes(api, context, kind);
    queueRoutes(api, context, kind);
  }

  api.get(
    '/dashboard',
    {
      config: {access: 'staff'},
      schema: {
        summary: 'How many requests are open',
        querystring: districtFilter,
        response: {200: dashboardSchema},
      },
    },
    ({caller, query}) => readDashboard(context.store, caller, query),
  );
}
