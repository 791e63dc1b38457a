import {maxTransferMs} from '@covid-health/domain';
import compress from '@fastify/compress';
import Fastify, {type FastifyInstance} from 'fastify';

import type {Context} from './context';
import {controllers} from './controllers';
import type {Api} from './http/api';
import {guardRoutes} from './http/auth';
import {dropStalledConnections} from './http/connections';
import {setDefaultHeaders} from './http/headers';
import {documentRoutes} from './http/openapi';
import {problemSender} from './http/problems';
import {applySchemas} from './http/schemas';
import {acceptKeys} from './http/sends';
import {webApp} from './http/webApp';
import {HttpError} from './httpError';

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const sendProblem = problemSender(context.log);
  // Fastify's own log stays off: its lines hold addresses, and so searches.
  const app = Fastify({
    bodyLimit: 256 * 1024,
    requestTimeout: maxTransferMs,
    trustProxy: context.settings.trustedProxies,
    // An Idempotency-Key, percent-encoded.
    routerOptions: {maxParamLength: 800},
    return503OnClosing: false,
    frameworkErrors: sendProblem,
  });
  dropStalledConnections(app, context.settings.stallMs);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(() => {
    throw new HttpError('not_found');
  });
  applySchemas(app);
  setDefaultHeaders(app, context);
  await documentRoutes(app);

  await app.register(async (api: Api) => {
    guardRoutes(api, context.store);
    acceptKeys(api);
    await api.register(compress, {
      globalDecompression: false,
      encodings: ['br', 'gzip'],
      // Up to this size, setting up a stream costs more than compressing does.
      syncThreshold: 32 * 1024,
    });
    for (const addRoutes of controllers) {
      await api.register(async (scope: Api) => addRoutes(scope, context));
    }
  });
  await app.register(webApp, {settings: context.settings});
  await app.ready();
  return app;
}
