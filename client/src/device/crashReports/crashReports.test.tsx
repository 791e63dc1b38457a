import * as sentry from '@sentry/react-native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Button, Text} from 'react-native';

import * as crashReports from './crashReports';
import {nextEnvelope} from '../../../spec/support/sentryStandIn';

beforeAll(() => {
  sentry.addBreadcrumb({message: 'Pressed Meena'});
  sentry.setExtra('form', {name: 'Meena'});
  sentry.setUser({username: 'Meena'});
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
