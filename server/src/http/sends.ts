import {blankable, sendKeyField} from '@covid-health/domain';
import type {FastifyRequest} from 'fastify';
import * as z from 'zod';

import type {Api} from './api';
import {bodyDigestOf, type Send} from '../services/sends';

export type KeyedRequest = Pick<FastifyRequest, 'headers' | 'caller' | 'routeOptions'> & {
  params: unknown;
  body: unknown;
};

const sendHeaders = z.object({'idempotency-key': blankable(sendKeyField)});

/** Every signed-in route that takes JSON takes a key. */
export function acceptKeys(api: Api): void {
  api.addHook('onRoute', ({config, schema}) => {
    if (schema?.body && config?.access !== 'anyone') schema.headers = sendHeaders;
  });
}

/**
 * `what` tells this write from any other under the same key: by default the route and its body.
 * Requests and replies name their own, because the digests that are already stored must still match.
 */
export function sendOf(
  request: KeyedRequest,
  what?: [target: string, input: unknown],
): Send | undefined {
  const {headers, caller, routeOptions, params, body} = request;
  const key = headers['idempotency-key'] as string | null | undefined;
  if (!key) return undefined;
  // As text, because in a change a null clears a field that a missing one keeps.
  const [target, input] = what ?? [
    `${routeOptions.method} ${routeOptions.url}`,
    JSON.stringify([params, body]),
  ];
  return {userId: caller.id, key, bodyDigest: bodyDigestOf(target, input)};
}
