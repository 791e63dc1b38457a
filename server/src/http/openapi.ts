import {problemSchema} from '@covid-health/domain';
import swagger from '@fastify/swagger';
import type {FastifyInstance, FastifySchema, RouteOptions} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import * as z from 'zod';

import type {Access} from './auth';

const whoMayCall: Record<Access, string> = {
  anyone: 'Needs no token.',
  signedIn: 'For anyone who is signed in. A request is open only to its owner and its staff.',
  staff: "For the district's officers and the administrator.",
  admin: 'For the administrator.',
};

const problem = {
  description: 'An error, told apart by `code`.',
  content: {'application/problem+json': {schema: problemSchema}},
};

function documented(schema: FastifySchema, {config}: RouteOptions): FastifySchema {
  if (!config?.access) return {hide: true};
  const [fileField] = config.fileFields ?? [];
  return {
    ...schema,
    description: whoMayCall[config.access],
    security: config.access === 'anyone' ? [] : [{token: []}],
    response: {...(schema.response as object), default: problem},
    ...(fileField && {consumes: ['multipart/form-data'], body: z.object({[fileField]: z.file()})}),
  };
}

/** Generates the OpenAPI document from the schemas of the routes that are added after this. */
export async function documentRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Covid Health Services', version: '1'},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: document =>
      jsonSchemaTransform({...document, schema: documented(document.schema, document.route)}),
  });
}
