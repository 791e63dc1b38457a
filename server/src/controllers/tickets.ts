import {
  detailSchemas,
  ticketInput,
  ticketSchema,
  ticketTransitionInput,
  requestPaths,
} from '@covid-health/domain';

import type {Context} from '../context';
import {idParams, type Api} from '../http/api';
import {sendOf} from '../http/sends';
import {submissionHandler} from '../http/submissions';
import {openTicket} from '../services/openTicket';
import {readRequest} from '../services/readRequest';
import {writeOnce} from '../services/sends';
import {transitionRequest} from '../services/transitionRequest';

const kind = 'ticket';

export function ticketRoutes(api: Api, {store}: Context): void {
  api.post(
    requestPaths[kind],
    {
      config: {access: 'signedIn'},
      attachValidation: true,
      schema: {
        summary: 'Submit a ticket',
        body: ticketInput,
        response: {201: ticketSchema},
      },
    },
    submissionHandler(store, kind, openTicket),
  );

  api.patch(
    `${requestPaths[kind]}/:id`,
    {
      config: {access: 'signedIn'},
      schema: {
        summary: "Change a ticket's status",
        params: idParams,
        body: ticketTransitionInput,
        response: {200: detailSchemas[kind]},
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
