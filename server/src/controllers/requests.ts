import {
  detailSchemas,
  replyInput,
  requestKinds,
  requestPaths,
  type RequestKind,
} from '@covid-health/domain';
import type * as z from 'zod';

import type {Context} from '../context';
import {idParams, type Api} from '../http/api';
import {sendOf} from '../http/sends';
import {readRequest} from '../services/readRequest';
import {replyToRequest} from '../services/replyToRequest';
import {writeOnce} from '../services/sends';

export const requestNouns: Record<RequestKind, string> = {
  test: 'test registration',
  declaration: 'declaration',
  ticket: 'ticket',
};

/** What tests, declarations and tickets all have: a timeline and replies. */
export function requestRoutes(api: Api, {store}: Context): void {
  for (const kind of requestKinds) {
    const path = requestPaths[kind];
    const detail: z.ZodType = detailSchemas[kind];

    api.get(
      `${path}/:id`,
      {
        config: {access: 'signedIn'},
        schema: {
          summary: `A ${requestNouns[kind]} with its timeline`,
          params: idParams,
          response: {200: detail},
        },
      },
      ({caller, params}) => readRequest(store, caller, kind, params.id),
    );

    api.post(
      `${path}/:id/replies`,
      {
        config: {access: 'signedIn'},
        schema: {
          summary: `Reply to a ${requestNouns[kind]}`,
          params: idParams,
          body: replyInput,
          response: {201: detail},
        },
      },
      (request, reply) => {
        const {caller: actor, params, body} = request;
        const send = sendOf(request, [params.id, body.text]);
        reply.code(201);
        return writeOnce(
          store,
          send,
          within => replyToRequest(within, actor, {kind, id: params.id}, body.text),
          id => readRequest(store, actor, kind, id),
        );
      },
    );
  }
}
