import {
  declarationFields,
  declarationTransitionInput,
  detailSchemas,
  recordSchemas,
  requestPaths,
  ticketInput,
  ticketTransitionInput,
  type RequestRecord,
} from '@covid-health/domain';
import type * as z from 'zod';

import type {Context} from '../context';
import {idParams, type Api} from '../http/api';
import {sendOf} from '../http/sends';
import {submissionHandler} from '../http/submissions';
import {declareIsolation} from '../services/declareIsolation';
import {openTicket} from '../services/openTicket';
import {readRequest} from '../services/readRequest';
import {writeOnce} from '../services/sends';
import type {Submission} from '../services/submitRequest';
import {transitionRequest, type PlainKind, type Transition} from '../services/transitionRequest';
import type {Store} from '../store';

interface Routes<Input> {
  kind: PlainKind;
  input: z.ZodType<Input>;
  submit: (store: Store, submission: Submission<Input>) => Promise<RequestRecord<PlainKind>>;
  transition: z.ZodType<Transition>;
}

function addRoutes<Input>(
  api: Api,
  store: Store,
  {kind, input, submit, transition}: Routes<Input>,
): void {
  const config = {access: 'signedIn'} as const;
  const [record, detail]: z.ZodType[] = [recordSchemas[kind], detailSchemas[kind]];

  api.post<{Body: Input}>(
    requestPaths[kind],
    {
      config,
      attachValidation: true,
      schema: {summary: `Submit a ${kind}`, body: input, response: {201: record}},
    },
    submissionHandler(store, kind, submit),
  );

  api.patch(
    `${requestPaths[kind]}/:id`,
    {
      config,
      schema: {
        summary: `Change a ${kind}'s status`,
        params: idParams,
        body: transition,
        response: {200: detail},
      },
    },
    request => {
      const {caller, params, body} = request;
      return writeOnce(
        store,
        sendOf(request),
        within => transitionRequest(within, caller, {kind, id: params.id}, body),
        id => readRequest(store, caller, kind, id),
      );
    },
  );
}

/** Declarations and tickets, which are submitted and then only change their status. */
export function plainRequestRoutes(api: Api, {store}: Context): void {
  addRoutes(api, store, {
    kind: 'declaration',
    input: declarationFields,
    submit: declareIsolation,
    transition: declarationTransitionInput,
  });
  addRoutes(api, store, {
    kind: 'ticket',
    input: ticketInput,
    submit: openTicket,
    transition: ticketTransitionInput,
  });
}
