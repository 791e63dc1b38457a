import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';

import type {Context} from '../context';

export function setHeaders(app: FastifyInstance, {settings, wakeups}: Context): void {
  const ownData = ["'self'", 'blob:', 'data:'];
  // Built once here: Fastify's helmet plugin builds it again for every call.
  const secure = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ownData,
        fontSrc: ownData,
        connectSrc: settings.sentryOrigin ? [...ownData, settings.sentryOrigin] : ownData,
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  app.addHook('onRequest', (request, reply, done) => {
    // Whatever is not personal says so for itself.
    reply.header('cache-control', 'no-store');
    secure(request.raw, reply.raw, () => done());
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    // A connection kept alive after its last call would hold up a server that is stopping.
    if (wakeups.isReleased()) reply.header('connection', 'close');
    done();
  });
}
