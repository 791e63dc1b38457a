import {fireEvent, render, screen} from '@testing-library/react-native';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {Button, Text} from 'react-native';

const sentryServer = createServer(async (request, response) => {
  const envelope = await text(request);
  response.end();
  sentryServer.emit('envelope', envelope);
});
let crashReports;

async function nextEnvelope() {
  const [envelope] = await once(sentryServer, 'envelope');
  return {envelope, event: JSON.parse(envelope.split('\n')[2])};
}

beforeAll(async () => {
  await once(sentryServer.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${sentryServer.address().port}/1`;
  // In development Sentry asks Metro to name the frames.
  const sentry = require('@sentry/react-native');
  globalThis.__DEV__ = false;
  crashReports = require('./crashReports');
  crashReports.startCrashReports();
  await new Promise(resolve => setTimeout(resolve));
  globalThis.__DEV__ = true;
  sentry.addBreadcrumb({message: 'Pressed Meena'});
  sentry.setExtra('form', {name: 'Meena'});
  sentry.setUser({username: 'Meena'});
});

afterAll(() => {
  sentryServer.closeAllConnections();
  sentryServer.close();
});

test('the real Sentry sends the type, stack, user id and role, and nothing typed', async () => {
  crashReports.setCrashUser({id: 'user-1', role: 'citizen', name: 'Meena'});
  const error = new TypeError('A fever\n    at Meena (9876543210:1:2)');
  error.stack = `${error}\n    at submit (address at index.android.bundle:1:4567)`;
  crashReports.reportCrash(error);

  const {envelope, event} = await nextEnvelope();
  expect(envelope).not.toMatch(/Meena|fever|9876543210/);
  expect(event.user).toEqual({id: 'user-1'});
  expect(event.tags).toEqual({role: 'citizen'});
  const frames = expect.arrayContaining([expect.objectContaining({function: 'submit'})]);
  expect(event.exception.values).toEqual([{type: 'TypeError', stacktrace: {frames}}]);
  expect(Object.keys(event).sort()).toEqual(
    'debug_meta event_id exception level platform sdk tags timestamp user'.split(' '),
  );
});

test('the boundary reports a crash, and can try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  crashReports.setCrashUser(null);
  let broken = true;
  function Screen() {
    if (broken) throw new RangeError('Meena');
    return <Text>Mended</Text>;
  }
  render(
    <crashReports.CrashBoundary fallback={retry => <Button title="Retry" onPress={retry} />}>
      <Screen />
    </crashReports.CrashBoundary>,
  );
  const {event} = await nextEnvelope();
  expect(event.exception.values[0].type).toBe('RangeError');
  expect(event.user).toBeUndefined();

  broken = false;
  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
