import {problemKinds, type Problem} from '@covid-health/domain';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {STATUS_CODES} from 'node:http';
import type {Logger} from 'pino';

import {isMissingReference, isOutage} from '../db/errors';
import {HttpError, invalidAt} from '../httpError';

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (isOutage(error)) return new HttpError('unavailable');
  // Of all that records refer to, only a district can be deleted while a call is under way.
  if (isMissingReference(error)) return invalidAt('districtId', 'district_unavailable');
  const {statusCode = 500} = error as {statusCode?: number};
  if (statusCode === 413) return new HttpError('too_large');
  if ([403, 404, 414].includes(statusCode)) return new HttpError('not_found');
  return new HttpError(statusCode < 500 ? 'unreadable' : 'internal');
}

export type ProblemSender = (error: unknown, request: FastifyRequest, reply: FastifyReply) => void;

export function problemSender(log: Logger): ProblemSender {
  return (error, request, reply) => {
    const {code, message: detail, details} = toHttpError(error);
    const {status} = problemKinds[code];
    const problem: Problem = {
      status,
      title: STATUS_CODES[status] ?? '',
      code,
      ...details,
      detail,
    };

    // The route's pattern, because the address itself can hold a search.
    const call = {method: request.method, route: request.routeOptions.url, status, code};
    if (status >= 500) log.error({...call, error}, 'Failed');
    else log.info({...call, userId: request.caller?.id}, 'Refused');

    if (problem.retryAfter) reply.header('retry-after', problem.retryAfter);
    if (status === 401) reply.header('www-authenticate', 'Bearer');
    reply.removeHeader('etag').header('cache-control', 'no-store');
    reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
  };
}
