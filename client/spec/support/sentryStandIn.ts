// Importing this starts the app's crash reports, aimed at a local stand-in for Sentry's endpoint.
import '@sentry/react-native';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';

import {startCrashReports} from '../../src/device/crashReports/crashReports';

const sentryServer = createServer(async (request, response) => {
  const envelope = await text(request);
  response.end();
  sentryServer.emit('envelope', envelope);
});

export async function nextEnvelope() {
  const [envelope] = await once(sentryServer, 'envelope');
  return {envelope, event: JSON.parse(envelope.split('\n')[2])};
}

beforeAll(async () => {
  await once(sentryServer.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${sentryServer.address().port}/1`;
  // In development Sentry asks Metro to name the frames.
  globalThis.__DEV__ = false;
  startCrashReports();
  await new Promise(resolve => setTimeout(resolve));
  globalThis.__DEV__ = true;
});

afterAll(() => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  sentryServer.closeAllConnections();
  sentryServer.close();
});
