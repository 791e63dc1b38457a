import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {existsSync} from 'node:fs';
import path from 'node:path';

import {HttpError} from '../httpError';

const contentHashed = /[.-][0-9a-f]{20,}[.@][^/]*$/;

/** Serves the app's web build. Register it under the path that the build was made for. */
export async function webApp(app: FastifyInstance, {folder}: {folder: string}): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) => {
      const forEver = 'public, max-age=31536000, immutable';
      reply.header('cache-control', contentHashed.test(file) ? forEver : 'no-cache');
    },
  });

  // The app's screens have addresses of their own. A script from an older build is not one of them.
  app.setNotFoundHandler((request, reply) => {
    const [address = ''] = request.url.split('?');
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !contentHashed.test(address);
    if (!isScreen || !existsSync(path.join(folder, 'index.html'))) throw new HttpError('not_found');
    return reply.sendFile('index.html');
  });
}
