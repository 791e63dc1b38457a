import {accountChangeInput, userSchema} from '@covid-health/domain';

import type {Context} from '../context';
import {tokenOf} from '../http/access';
import {noContent, type Api} from '../http/api';
import {leaveBodyToModel} from '../http/schemas';
import {closeSession} from '../models/sessions';
import {changeAccount, readUser} from '../models/users';

export function accountRoutes(api: Api, {store}: Context): void {
  const config = {access: 'signedIn'} as const;

  api.get('/me', {config, schema: {summary: 'My account', response: {200: userSchema}}}, request =>
    readUser(store, request.caller),
  );

  api.patch(
    '/me',
    {
      config,
      validatorCompiler: leaveBodyToModel,
      schema: {summary: 'Change my profile', body: accountChangeInput, response: {200: userSchema}},
    },
    ({caller, body}) => changeAccount(store, caller, body),
  );

  api.post(
    '/auth/sign-out',
    {config, schema: {summary: 'Stop this token working', response: {204: noContent}}},
    async (request, reply) => {
      await closeSession(store, request.caller, tokenOf(request));
      return reply.code(204).send();
    },
  );
}
