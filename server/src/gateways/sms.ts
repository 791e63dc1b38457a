import type {Logger} from 'pino';

import type {SmsGatewaySettings} from '../settings';

/** Resolves to whether the gateway accepted the text. */
export type SendText = (mobile: string, text: string) => Promise<boolean>;

export function smsGateway(settings: SmsGatewaySettings, log: Logger): SendText {
  const {url, token} = settings;
  const headers = {
    'content-type': 'application/json',
    ...(token && {authorization: `Bearer ${token}`}),
  };
  return async (mobile, text) => {
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify({mobile, text}),
        // A redirect would carry a sign-in code to an address that nobody chose.
        redirect: 'manual',
        signal: AbortSignal.timeout(settings.timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) log.warn({status: response.status}, 'The SMS gateway refused a text');
      return response.ok;
    } catch (error) {
      log.warn({error}, 'The SMS gateway did not answer');
      return false;
    }
  };
}
