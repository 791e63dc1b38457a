import {codeRequestInput, codeSentSchema, signedInSchema, signInInput} from '@covid-health/domain';

import type {Context} from '../context';
import type {Api} from '../http/api';
import {cameFromAfar} from '../http/proxies';
import {HttpError} from '../httpError';
import {countSignInCall, sendCode, signIn} from '../services/signIn';

export function signInRoutes(api: Api, context: Context): void {
  const {store} = context;
  api.addHook('onRequest', async request => {
    // The stand-in code would let anyone who can reach a proxy in as the administrator.
    if (store.trial && cameFromAfar(request)) {
      throw new HttpError('forbidden', {
        detail: 'Until an SMS gateway is set, signing in works only on the server’s own machine.',
      });
    }
    await countSignInCall(store, request.ip);
  });

  api.post(
    '/auth/code',
    {
      config: {access: 'anyone'},
      schema: {
        summary: 'Text a sign-in code',
        body: codeRequestInput,
        response: {200: codeSentSchema},
      },
    },
    ({body}) => sendCode(context, body),
  );

  api.post(
    '/auth/verify',
    {
      config: {access: 'anyone'},
      schema: {
        summary: 'Trade a code for a token',
        body: signInInput,
        response: {200: signedInSchema},
      },
    },
    ({body}) => signIn(store, body),
  );
}
