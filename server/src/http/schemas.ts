import {fieldErrorsOf} from '@covid-health/domain';
import fastJson, {type Schema} from 'fast-json-stringify';
import type {FastifyInstance, FastifySchemaCompiler} from 'fastify';
import * as z from 'zod';

import {HttpError, invalid} from '../httpError';

const checkPart: FastifySchemaCompiler<unknown> =
  ({schema, httpPart}) =>
  (sent: unknown) => {
    const {success, data, error} = (schema as z.ZodType).safeParse(sent ?? {});
    if (!success) {
      return {
        error:
          httpPart === 'params' ? new HttpError('not_found') : invalid(fieldErrorsOf(error.issues)),
      };
    }
    return {value: httpPart === 'headers' ? Object.assign(sent as object, data) : data};
  };

/** A reply holds its schema's fields and no others, without the cost of parsing it. */
export function writerFor(schema: z.ZodType): (reply: unknown) => string {
  // This dialect marks a value nullable; the others offer a choice, which is slow to write.
  const jsonSchema = z.toJSONSchema(schema, {target: 'openapi-3.0', unrepresentable: 'any'});
  return fastJson(jsonSchema as Schema);
}

export function applySchemas(app: FastifyInstance): void {
  app.setValidatorCompiler(checkPart);
  app.setSerializerCompiler<z.ZodType>(({schema}) => writerFor(schema));

  // Many clients name JSON on every call, even one with no body.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}
