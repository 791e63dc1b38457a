import {
  detailSchemas,
  declarationFields,
  declarationSchema,
  declarationTransitionInput,
  requestPaths,
} from '@covid-health/domain';

import type {Context} from '../context';
import {idParams, type Api} from '../http/api';
import {sendOf} from '../http/sends';
import {submissionHandler} from '../http/submissions';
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
        body: declarationFields,
        response: {201: declarationSchema},
      },
    },
    submissionHandler(store, kind, declareIsolation),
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
