import type {FastifyInstance, onRequestHookHandler} from 'fastify';
import helmet from 'helmet';

import type {Context} from '../context';

// The rest of Helmet's are for pages, and would be most of a poll's bytes on a weak link.
const dataHeaders = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** For the web app's files. */
export function pageHeaders(sentryOrigin: string | undefined): onRequestHookHandler {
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
        connectSrc: sentryOrigin ? [...ownData, sentryOrigin] : ownData,
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  return (request, reply, done) => secure(request.raw, reply.raw, () => done());
}

/** A reply is taken to be personal data, unless it says otherwise for itself. */
export function setDefaultHeaders(app: FastifyInstance, {wakeups}: Context): void {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    if (!reply.hasHeader('content-security-policy')) reply.headers(dataHeaders);
    // A connection kept alive after its last call would hold up a server that is stopping.
    if (wakeups.isReleased()) reply.header('connection', 'close');
    done();
  });
}
