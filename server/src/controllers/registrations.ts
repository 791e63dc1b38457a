import {
  bulkResultSchema,
  bulkTransitionInput,
  changeRequestInput,
  correctionInput,
  detailSchemas,
  ifVersionField,
  registrationFields,
  registrationSchema,
  requestPaths,
  testTransitionInput,
  walkInFields,
  type RequestDetail,
} from '@covid-health/domain';
import * as z from 'zod';

import type {Context} from '../context';
import {idParams, type Api} from '../http/api';
import {formOf} from '../http/forms';
import {sendOf, type KeyedRequest} from '../http/sends';
import {submissionHandler} from '../http/submissions';
import {correctTest} from '../services/correctTest';
import {markTold} from '../services/markTold';
import {readRequest} from '../services/readRequest';
import {registerTest} from '../services/registerTest';
import {registerWalkIn} from '../services/registerWalkIn';
import {requestTestChange} from '../services/requestTestChange';
import {writeOnce} from '../services/sends';
import {transitionTest, transitionTestsOnce} from '../services/transitionTests';
import {undoSampling} from '../services/undoSampling';
import type {Store} from '../store';

type Test = RequestDetail<'test'>;

const path = requestPaths.test;
const signedIn = {access: 'signedIn'} as const;
const staff = {access: 'staff'} as const;
const oneTest = {params: idParams, response: {200: detailSchemas.test}};

export function registrationRoutes(api: Api, {store}: Context): void {
  const once = (request: KeyedRequest, write: (within: Store) => Promise<Test>): Promise<Test> =>
    writeOnce(store, sendOf(request), write, id => readRequest(store, request.caller, 'test', id));

  api.post(
    path,
    {
      config: signedIn,
      attachValidation: true,
      schema: {
        summary: 'Submit a test registration',
        body: registrationFields,
        response: {201: registrationSchema},
      },
    },
    submissionHandler(store, 'test', registerTest),
  );

  api.put(
    `${path}/:id`,
    {
      config: signedIn,
      attachValidation: true,
      schema: {summary: "Correct a test's answers", body: correctionInput, ...oneTest},
    },
    request =>
      once(request, within =>
        correctTest(within, request.caller, request.params.id, formOf(request)),
      ),
  );

  api.patch(
    `${path}/:id`,
    {
      config: signedIn,
      schema: {
        summary: "Change a test's status, day or centre",
        body: testTransitionInput,
        ...oneTest,
      },
    },
    request =>
      once(request, within =>
        transitionTest(within, request.caller, request.params.id, request.body),
      ),
  );

  api.patch(
    path,
    {
      config: staff,
      bodyLimit: 1024 * 1024,
      schema: {
        summary: 'Change many tests at once, or see what that would do',
        body: bulkTransitionInput,
        response: {200: bulkResultSchema},
      },
    },
    request => transitionTestsOnce(store, request.caller, request.body, sendOf(request)),
  );

  api.post(
    `${path}/:id/change-request`,
    {
      config: signedIn,
      schema: {
        summary: 'Ask for another day, or with a null day say that my test is no longer needed',
        params: idParams,
        body: changeRequestInput,
        response: {201: detailSchemas.test},
      },
    },
    (request, reply) => {
      reply.code(201);
      return once(request, within =>
        requestTestChange(within, request.caller, request.params.id, request.body),
      );
    },
  );

  api.post(
    `${path}/walk-ins`,
    {
      config: staff,
      attachValidation: true,
      schema: {
        summary: 'Register and schedule a test that belongs to no account',
        body: walkInFields,
        response: {201: detailSchemas.test},
      },
    },
    (request, reply) => {
      reply.code(201);
      return once(request, within => registerWalkIn(within, request.caller, formOf(request)));
    },
  );

  api.post(
    `${path}/:id/undo`,
    {
      config: staff,
      schema: {
        summary: 'Undo "sampled", within 15 minutes',
        body: z.object(ifVersionField),
        ...oneTest,
      },
    },
    request =>
      once(request, within =>
        undoSampling(within, request.caller, request.params.id, request.body),
      ),
  );

  api.post(
    `${path}/:id/told`,
    {
      config: staff,
      schema: {
        summary: 'Mark that the resident has been phoned',
        body: z.object(ifVersionField),
        ...oneTest,
      },
    },
    request =>
      once(request, within => markTold(within, request.caller, request.params.id, request.body)),
  );
}
