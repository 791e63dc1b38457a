import {parseForm, validForm, type Form} from '@covid-health/domain';
import type {FastifyRequest} from 'fastify';
import type * as z from 'zod';

type Validated<Body> = Pick<FastifyRequest, 'validationError' | 'routeOptions'> & {body: Body};

/**
 * For a route with `attachValidation`: the body with what its schema found wrong, to which the
 * service adds its own errors.
 */
export function formOf<Body>({body, validationError, routeOptions}: Validated<Body>): Form<Body> {
  if (!validationError) return validForm(body);
  if (validationError.validationContext !== 'body') throw validationError;
  return parseForm(routeOptions.schema?.body as z.ZodObject, body ?? {}) as Form<Body>;
}
