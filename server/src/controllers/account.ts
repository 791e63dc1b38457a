import {accountChangeInput, userSchema} from '@covid-health/domain';

import type {Context} from '../context';
import {noContent, type Api} from '../http/api';
import {tokenOf} from '../http/auth';
import {formOf} from '../http/forms';
import {sendOf} from '../http/sends';
import {deleteAccount} from '../services/deleteAccount';
import {editProfile, readProfile} from '../services/profile';
import {writeOnce} from '../services/sends';
import {signOut} from '../services/sessions';

export function accountRoutes(api: Api, {store}: Context): void {
  const config = {access: 'signedIn'} as const;

  api.get('/me', {config, schema: {summary: 'My account', response: {200: userSchema}}}, request =>
    readProfile(store, request.caller),
  );

  api.patch(
    '/me',
    {
      config,
      attachValidation: true,
      schema: {summary: 'Change my profile', body: accountChangeInput, response: {200: userSchema}},
    },
    request =>
      writeOnce(
        store,
        sendOf(request),
        within => editProfile(within, request.caller, formOf(request)),
        () => readProfile(store, request.caller),
      ),
  );

  api.delete(
    '/me',
    {
      config,
      schema: {summary: "Erase my account, if it is a resident's", response: {204: noContent}},
    },
    async (request, reply) => {
      await deleteAccount(store, request.caller);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/sign-out',
    {config, schema: {summary: 'Stop this token working', response: {204: noContent}}},
    async (request, reply) => {
      await signOut(store, request.caller, tokenOf(request));
      return reply.code(204).send();
    },
  );
}
