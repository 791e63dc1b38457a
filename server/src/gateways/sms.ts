import type {Logger} from 'pino';

import type {SmsGatewaySettings} from '../settings';

/** Only `refused` means that the text certainly will not arrive. */
export type TextOutcome = 'accepted' | 'refused' | 'unsure';

export type SendText = (mobile: string, text: string) => Promise<TextOutcome>;

const gatewayTimeout = 504;
/** The name was not found, or the connection or its TLS handshake failed, so nothing was sent. */
const notConnected =
  /^(ENOTFOUND|EAI_|ECONNREFUSED|E(HOST|NET)UNREACH|UND_ERR_CONNECT_TIMEOUT|UNABLE_TO_|ERR_SSL_WRONG_VERSION)|CERT/;

export function smsGateway(settings: SmsGatewaySettings, log: Logger): SendText {
  const {token} = settings;
  const headers = {
    'content-type': 'application/json',
    ...(token && {authorization: `Bearer ${token}`}),
  };
  return async (mobile, text) => {
    try {
      const response = await fetch(settings.url, {
        method: 'POST',
        headers,
        body: JSON.stringify({mobile, text}),
        // A redirect would carry a sign-in code to an address that nobody chose.
        redirect: 'manual',
        signal: AbortSignal.timeout(settings.timeoutMs),
      });
      await response.body?.cancel();
      if (response.ok) return 'accepted';
      log.warn({status: response.status}, 'The SMS gateway did not accept a text');
      return response.status === gatewayTimeout ? 'unsure' : 'refused';
    } catch (error) {
      log.warn({error}, 'The SMS gateway did not answer');
      const {cause} = error as {cause?: {code?: string}};
      return notConnected.test(cause?.code ?? '') ? 'refused' : 'unsure';
    }
  };
}
