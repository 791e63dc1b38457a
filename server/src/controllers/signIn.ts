import {codeRequestInput, codeSentSchema, signedInSchema, signInInput} from '@covid-health/domain';

import type {Context} from '../context';
import {signInText} from '../gateways/texts';
import type {Api} from '../http/api';
import {cameFromAfar} from '../http/proxies';
import {HttpError} from '../httpError';
import {countSignInCall, issueCode, signIn} from '../models/signIn';

export function signInRoutes(api: Api, {store, settings, sendText}: Context): void {
  // The stand-in code would let anyone who can reach a proxy in as the administrator.
  const isLocalOnly = store.acceptsStandInCode && !settings.demo;
  api.addHook('onRequest', async request => {
    if (isLocalOnly && cameFromAfar(request)) {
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
    async ({body: {mobile}}) => {
      const {code, withdraw, ...sent} = await issueCode(store, mobile);
      if (sendText && !(await sendText(mobile, signInText(code)))) {
        await withdraw();
        throw new HttpError('unavailable', {
          detail: 'The code could not be sent. Try again shortly.',
        });
      }
      return sent;
    },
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
    ({body}) => signIn(store, body.mobile, body.code),
  );
}
