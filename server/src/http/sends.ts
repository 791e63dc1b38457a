import {blankable, line} from '@covid-health/domain';
import type {FastifyRequest} from 'fastify';
import * as z from 'zod';

import {bodyDigestOf, type Send} from '../services/sends';

export const sendHeaders = z.object({'idempotency-key': blankable(line(255))});

/** `target` and `input` say what the write is, so that a key used for another can be told. */
export function sendOf(
  {headers}: Pick<FastifyRequest, 'headers'>,
  target: string,
  input: unknown,
): Send | undefined {
  const idempotencyKey = headers['idempotency-key'] as string | null | undefined;
  return idempotencyKey ? {idempotencyKey, bodyDigest: bodyDigestOf(target, input)} : undefined;
}
