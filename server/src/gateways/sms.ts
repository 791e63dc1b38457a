import {once} from 'node:events';
import {pathToFileURL} from 'node:url';
import type {Logger} from 'pino';

import {ConfigError, throwConfigError} from '../configError';
import type {SmsGatewaySettings} from '../settings';
import type {Text} from './texts/compose';

export type TextMessage = Text & {mobile: string};

/** The default export of `SMS_GATEWAY_MODULE`. It leaves `accepted` out when it cannot tell. */
type Gateway = (
  message: TextMessage,
  options: {url: string; token?: string; signal: AbortSignal},
) => Promise<{accepted?: boolean; status?: number; detail?: string} | undefined>;

export interface TextResult {
  /** Only `refused` means that the text certainly will not arrive. */
  outcome: 'accepted' | 'refused' | 'unsure';
  /** It may quote the text or the mobile, so it is never logged. */
  detail: string;
}

export type SendText = (message: TextMessage) => Promise<TextResult>;

const gatewayTimeout = 504;
/** The name was not found, or the connection or its TLS handshake failed, so nothing was sent. */
const notConnected =
  /^(ENOTFOUND|EAI_|ECONNREFUSED|E(HOST|NET)UNREACH|UND_ERR_CONNECT_TIMEOUT|UNABLE_TO_|ERR_SSL_WRONG_VERSION)|CERT/;

const postJson: Gateway = async (message, {url, token, signal}) => {
  const {ok, status, body} = await fetch(url, {
    method: 'POST',
    headers: {'content-type': 'application/json', ...(token && {authorization: `Bearer ${token}`})},
    body: JSON.stringify(message),
    // A redirect would carry a sign-in code to an address that nobody chose.
    redirect: 'manual',
    signal,
  });
  await body?.cancel();
  return {accepted: status === gatewayTimeout ? undefined : ok, status};
};

async function importGateway(file: string): Promise<Gateway> {
  const {default: gateway} = await import(pathToFileURL(file).href).catch((error: Error) =>
    throwConfigError('SMS_GATEWAY_MODULE could not be loaded', {code: error.name, ...error}),
  );
  if (typeof gateway === 'function') return gateway;
  throw new ConfigError('SMS_GATEWAY_MODULE must have a function as its default export.');
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw signal.reason;
}

export async function smsGateway(settings: SmsGatewaySettings, log: Logger): Promise<SendText> {
  const gateway = settings.module ? await importGateway(settings.module) : postJson;
  return async message => {
    const {url, token, timeoutMs} = settings;
    const {template, language} = message;
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      // A state's module may pay no heed to the signal.
      const sending = gateway(message, {url, token, signal});
      const {accepted, status, detail} =
        (await Promise.race([sending, rejectOnAbort(signal)])) ?? {};
      const said = [status && `status ${status}`, detail].filter(Boolean).join(', ');
      if (accepted === true) return {outcome: 'accepted', detail: said};
      log.warn({status, template, language}, 'The SMS gateway did not accept a text');
      return {outcome: accepted === false ? 'refused' : 'unsure', detail: said};
    } catch (thrown) {
      const error: NodeJS.ErrnoException =
        thrown instanceof Error ? thrown : new Error(String(thrown));
      log.warn({error}, 'The SMS gateway did not answer');
      const code = (error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.code ?? '';
      return notConnected.test(code)
        ? {outcome: 'refused', detail: `no connection, ${code}`}
        : {outcome: 'unsure', detail: error.message};
    }
  };
}
