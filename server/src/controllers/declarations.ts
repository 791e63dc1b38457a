import {
  detailSchemas,
  declarationFields,
  declarationSchema,
  declarationTransitionInput,
  requestPaths,
} from '@covid-health/domain';

import type {Context} from '../context';
import {idParams, type Api} from '../http/api';
import {formOf} from '../http/forms';
import {sendHeaders, sendOf} from '../http/sends';
import {declareIsolation} from '../services/declareIsolation';
import {readRequest} from '../services/readRequest';
import {writeOnce} from '../services/sends';
import {transitionRequest} from '../services/transitionRequest';

const kind = 'declaration';

export function declarationRoutes(api: Api, {store}: Context): void {
  api.post(
    requestPaths[kind],
    {
      config: {access: 'signedIn'},
      attachValidation: true,
      schema: {
        summary: 'Submit a declaration',
        headers: sendHeaders,
        body: declarationFields,
        response: {201: declarationSchema},
      },
    },
    (request, reply) => {
      const [actor, form] = [request.caller, formOf(request)];
      const submission = {actor, owner: actor, form, send: sendOf(request, kind, form.values)};
      reply.code(201);
      return writeOnce(
        store,
        submission,
        () => declareIsolation(store, submission),
        id => readRequest(store, actor, kind, id),
      );
    },
  );

  api.patch(
    `${requestPaths[kind]}/:id`,
    {
      config: {access: 'signedIn'},
      schema: {
        summary: "Change a declaration's status",
        params: idParams,
        body: declarationTransitionInput,
        response: {200: detailSchemas[kind]},
      },
    },
    ({caller, params, body}) => transitionRequest(store, caller, {kind, id: params.id}, body),
  );
}
