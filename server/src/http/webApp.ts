import fastifyStatic, {type FastifyStaticOptions} from '@fastify/static';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {existsSync} from 'node:fs';
import path from 'node:path';

import {pageHeaders} from './headers';
import {HttpError} from '../httpError';
import type {Settings} from '../settings';

/** Serves the app's web build under /app, the path that it was made for, and its page at / too. */
export async function webApp(
  app: FastifyInstance,
  {settings}: {settings: Settings},
): Promise<void> {
  const {webFolder: folder, sentryOrigin} = settings;
  const contentHashed = path.join(folder, 'static', path.sep);
  const files: FastifyStaticOptions = {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) => {
      const forEver = 'public, max-age=31536000, immutable';
      reply.header('cache-control', file.startsWith(contentHashed) ? forEver : 'no-cache');
      // So that / opens offline too.
      if (file.includes('service-worker.js')) reply.header('service-worker-allowed', '/');
    },
  };

  // The app's screens have addresses of their own. A file from an older build is not one of them.
  const sendPage = (request: FastifyRequest, reply: FastifyReply): FastifyReply => {
    const [address = ''] = request.url.split('?');
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !path.extname(address);
    if (!isScreen || !existsSync(path.join(folder, 'index.html'))) throw new HttpError('not_found');
    return reply.sendFile('index.html');
  };

  app.addHook('onRequest', pageHeaders(sentryOrigin));
  await app.register(fastifyStatic, {...files, serve: false});
  // No redirect, which would cost a weak link one more round trip before anything shows.
  app.get('/', sendPage);
  await app.register(
    async scope => {
      await scope.register(fastifyStatic, {...files, decorateReply: false});
      scope.setNotFoundHandler(sendPage);
    },
    {prefix: '/app'},
  );
}
