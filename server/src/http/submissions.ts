import type {RequestKind, RequestRecord} from '@covid-health/domain';
import type {FastifyReply, FastifyRequest} from 'fastify';

import {formOf} from './forms';
import {sendOf} from './sends';
import {found} from '../httpError';
import {readRequest} from '../services/readRequest';
import {unlessRepeat} from '../services/sends';
import type {Submission} from '../services/submitRequest';
import type {Store} from '../store';

type Handler<Input, Result> = (
  request: FastifyRequest<{Body: Input}>,
  reply: FastifyReply,
) => Promise<Result>;

/** Handles a resident's new request: the caller is its owner, and a repeat gets the first one. */
export function submissionHandler<Kind extends RequestKind, Input>(
  store: Store,
  kind: Kind,
  submit: (store: Store, submission: Submission<Input>) => Promise<RequestRecord<Kind>>,
): Handler<Input, RequestRecord<Kind>> {
  return (request, reply) => {
    const actor = request.caller;
    const form = formOf(request as FastifyRequest & {body: Input});
    const send = sendOf(request, [kind, request.body]);
    reply.code(201);
    return unlessRepeat(
      store,
      send,
      () => submit(store, {actor, owner: actor, form, send}),
      ({recordId}) => readRequest(store, actor, kind, found(recordId)),
    );
  };
}
