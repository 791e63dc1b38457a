import {act} from '@testing-library/react-native';

import {
  aTown,
  Client,
  times,
  control,
  controls,
  device,
  everythingStored,
  fill,
  killApp,
  network,
  openApp,
  restartApp,
  see,
  seeNo,
  server,
  shows,
  signInAs,
  signOut,
  tap,
  timers,
  until,
  valueOf,
} from '../../../spec/support/app';
import {storageKeys} from '../../device/storage/storageKeys';

test('a new citizen signs in with a pasted mobile, gives a profile and lands on Home', async () => {
  const {district} = await aTown();
  await openApp();
  await fill({'Mobile number': '5000000001'});
  await tap('Send code');
  await see(/starts with 6, 7, 8 or 9/);

  await fill({'Mobile number': '+91 90000 00001'});
  await tap('Send code');
  await see(/Sent to 9000000001/);
  await fill({'6-digit code': '654321'});
  await tap('Sign in');
  await see(/That code is wrong or has expired/);
  await fill({'6-digit code': '१२३४५६'});
  await seeNo(/That code is wrong/);
  await tap('Sign in');

  await fill({'Your name': 'किरण देवी', 'Age in years': '41'});
  await tap('Female');
  await control('Home district: Choose');
  await tap('Continue');
  await see('Choose one.');
  await tap('Home district: Choose', district.name, 'Continue');
  await see('Register for test');
  const {user} = await server.signIn('9000000001');
  expect(user).toMatchObject({name: 'किरण देवी', age: 41, homeDistrictId: district.id});

  const [token, ...others] = device.secureStore().values();
  expect(token.length).toBeGreaterThan(20);
  expect(others).toEqual([]);
  expect(everythingStored()).not.toContain(token);
  await restartApp();
  await see('Register for test');
});

test('on a fresh database a citizen needs no district, and the finder says "No centres listed yet"', async () => {
  await openApp();
  await signInAs('9000000001');
  await fill({'Your name': 'Om', 'Age in years': '20'});
  await tap('Male', 'Continue', 'Test centres');
  await see('No centres listed yet');
  expect(controls(/^District:/)).toEqual([]);
});

test('staff land on the dashboard', async () => {
  const {officer, district} = await aTown();
  await openApp();
  await signInAs(officer.user.mobile);
  await see(district.name);
  await see('Dashboard');
  await signOut();
  await signInAs('09000000000');
  await see('The whole state');
});

test('each resend waits for the countdown, and the fourth is refused', async () => {
  await openApp();
  await fill({'Mobile number': '9000000001'});
  await tap('Send code');
  for (const left of ['3 resends left', '2 resends left', '1 resend left', '0 resends left']) {
    await see(left);
    await see(/^Resend in/);
    expect(controls(/^Resend in/)[0]).toBeDisabled();
    timers.moveClock(30_000);
    await act(async () => timers.hurry(1000));
    await tap('Resend code');
  }
  await see(/No more codes can be sent .* Try again in 15 minutes/);
});

test('a silent server times out after 15 seconds, and the retry keeps the number', async () => {
  await openApp();
  network.neverAnswer(/auth\/code/);
  await fill({'Mobile number': '9000000001'});
  await tap('Send code');
  await until(() => expect(network.calls(/auth\/code/)).toHaveLength(1));
  expect(controls('Send code')[0]).toBeBusy();
  timers.hurry(15_000);
  await see(/took too long/);
  expect(await valueOf('Mobile number')).toBe('9000000001');
  await tap('Retry');
  await see(/Sent to 9000000001/);
  await seeNo(/took too long/);
});

test('a locked secure store is not a sign-out', async () => {
  await openApp((await aTown()).citizen);
  await killApp();
  device.setSecureStoreLocked(true);
  await openApp();
  await see('Unlock your phone to open the app.');
  expect(shows('Send code')).toBe(false);
  device.setSecureStoreLocked(false);
  device.toForeground();
  await see('Register for test');
});

test('the code step survives a restart, with its countdown, until its code has run out', async () => {
  await openApp();
  await fill({'Mobile number': '9000000001'});
  await tap('Send code');
  await see(/Sent to 9000000001/);
  timers.moveClock(30_000);
  await restartApp();
  await see(/Sent to 9000000001/);
  await see('3 resends left');
  expect(await control('Resend code')).toBeEnabled();

  timers.moveClock(5 * 60_000);
  await restartApp();
  expect(await valueOf('Mobile number')).toBe('');
  await until(() => expect(everythingStored()).not.toContain('9000000001'));
});

test('a pasted text signs in, even when the first reply is lost', async () => {
  await openApp();
  await fill({'Mobile number': '9000000000'});
  await tap('Send code');
  await fill({'6-digit code': '123456 is your sign-in code. It works for 5 minutes.'});
  network.loseReply(/auth\/verify/);
  await tap('Sign in', 'Retry');
  await see('Dashboard');
});

test.each([
  ['signed in', () => openApp().then(() => signInAs('9000000000'))],
  [
    'was signed in before the app had device keys',
    async () => {
      await openApp(await server.admin());
      await killApp();
      device.storage().delete(storageKeys.signIn);
      await openApp();
    },
  ],
])('a stranger cannot lock out a phone that %s', async (_how, signInFirst) => {
  await signInFirst();
  await signOut();
  await restartApp();
  const stranger = new Client(server.url);
  const guess = () => stranger.post('/auth/verify', {mobile: '9000000000', code: '000000'});
  await stranger.post('/auth/code', {mobile: '9000000000'});
  await Promise.all(times(5, guess));
  expect((await guess()).outcome).toBe('slow_down');
  await signInAs('9000000000');
  await see('Dashboard');
});

test('a phone says which address it called, as a browser does', async () => {
  await openApp();
  const calls = jest.spyOn(hostNode.webApis, 'fetch');
  await signInAs('9000000000');
  await see('Dashboard');
  const signIns = calls.mock.calls.filter(([url]) => url.includes('/auth/'));
  calls.mockRestore();
  expect(signIns.map(([, init]) => init.headers.Origin)).toEqual([server.url, server.url]);
});
