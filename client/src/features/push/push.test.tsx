import {
  device,
  killApp,
  network,
  openApp,
  restartApp,
  restartOffline,
  see,
  seeNo,
  server,
  setOnline,
  settle,
  setUpTown,
  tap,
  textsLike,
  timers,
  until,
  wakeApp,
} from '../../../spec/support/app';
import {newPhoneState, phone} from '../../../spec/support/phone';
import {lightTheme} from '../../app/theme';
import {backoffMs} from '../requests/watchMyRequests';

const alerts = () => device.notifications.alerts().map(({body}) => body);
const expectAlerts = (...bodies) => until(() => expect(alerts()).toEqual(bodies));
const town = setUpTown();
let request, scheduled;

beforeEach(async () => {
  request = await town.submit('test', {personName: 'Meena Kumari', symptoms: ['cough']});
  scheduled = `${request.ref} is scheduled for Mon, 10 May`;
  device.notifications.setAllowed(true);
});

test('an officer sets the slot to tomorrow, and the citizen receives a push that names nobody', async () => {
  await openApp(town.citizen);
  await killApp();
  const citizensPhone = {...phone};
  Object.assign(phone, newPhoneState());
  await openApp(town.officer);
  await tap('Test registrations', request.ref, 'Schedule', /^Tomorrow, 11 May/, 'Confirm');
  await see(`${request.ref} is now: Scheduled, Tomorrow, 11 May · ${request.facility.name}`);
  await killApp();

  Object.assign(phone, citizensPhone);
  await openApp();
  await expectAlerts(`${request.ref} is scheduled for Tue, 11 May`);
  const [notification] = device.notifications.inTray();
  expect(JSON.stringify(notification)).not.toMatch(/Meena|cough/i);
  await device.notifications.tap(notification.id);
  await see('Scheduled for Tue, 11 May');
  await see('This is not the day you asked for (Today, 10 May).');
});

test('each change rings once on each phone, across reconnects and restarts, with no replay at sign-in', async () => {
  await town.officer.create(`${request.path}/replies`, {text: 'Before any sign-in'});
  await openApp(town.citizen);
  await killApp();
  const otherPhone = {...phone};
  Object.assign(phone, newPhoneState(), {notificationsAllowed: true});
  await openApp(await server.signIn(town.citizen.user.mobile));
  const {installId} = JSON.parse(device.storage().get('settings'));
  expect((await town.citizen.read('/me')).pushToken).toBe(JSON.parse(installId));

  await town.move(request, 'scheduled');
  await expectAlerts(scheduled);
  await setOnline(false);
  await town.officer.change(request.path, {slotDate: '2021-05-12'});
  await setOnline(true);
  const all = [scheduled, `${request.ref} has moved to Wed, 12 May`];
  await expectAlerts(...all);
  await restartApp();
  device.toForeground();
  await town.officer.create(`${request.path}/replies`, {text: 'Bring a mask'});
  all.push(`${request.ref} has a new reply`);
  await expectAlerts(...all);
  await killApp();

  Object.assign(phone, otherPhone);
  await openApp();
  await expectAlerts(...all);
});

test('a referral is not announced as good news', async () => {
  const declaration = await town.submit('declaration');
  await openApp(town.citizen);
  await town.move(declaration, 'referred');
  expect(await see(`${declaration.ref} is now: Referred`)).toHaveStyle({
    color: lightTheme.tones.error.foreground,
  });
});

test("a family's changes each get a banner in their own tone, and a reply does not hide a day", async () => {
  const [second, third] = [await town.submit('test'), await town.submit('test')];
  await openApp(town.citizen);
  await town.move(request, 'scheduled');
  await town.move(second, 'scheduled');
  await town.officer.change(third.path, {status: 'cancelled', note: 'Registered twice'});
  const cancelled = `${third.ref} is now: Cancelled`;
  await see(cancelled);
  expect(textsLike(/^T-[\d-]+ /)).toHaveLength(3);
  expect(await see(cancelled)).toHaveStyle({color: lightTheme.tones.error.foreground});
  expect(await see(scheduled)).toHaveStyle({color: lightTheme.tones.info.foreground});

  await town.officer.change(second.path, {slotDate: '2021-05-12'});
  await town.officer.create(`${second.path}/replies`, {text: 'Gate 2'});
  await see('1 earlier update');
  const banners = () => textsLike(/^T-[\d-]+ /);
  expect(banners()).toEqual([
    cancelled,
    `${second.ref} has moved to Wed, 12 May`,
    `${second.ref} has a new reply`,
  ]);
  await tap(`${second.ref} has a new reply`);
  await see('Gate 2');
  expect(banners()).toEqual([scheduled, cancelled]);
});

test('the background task notifies in Hindi, and a tap opens the timeline offline from a cold start', async () => {
  await openApp(town.citizen);
  await tap('Account', 'हिन्दी');
  await killApp();
  await town.officer.change(request.path, {
    status: 'scheduled',
    slotDate: '2021-05-11',
    note: 'Gate 2',
  });
  device.toBackground();
  wakeApp();
  expect(await device.runBackgroundTask()).toBe('success');
  await killApp();
  expect(alerts()).toEqual([expect.stringMatching(/11 मई/)]);

  device.setOnline(false);
  await device.notifications.tap(device.notifications.inTray()[0].id);
  await openApp();
  await see('Gate 2');
  await see(request.ref);
  await see(town.centre.addressText);
});

test('the background task tells the server of all that it received, so nothing is texted', async () => {
  const later = await town.submit('test');
  await openApp(town.citizen);
  await killApp();
  await town.move(request, 'scheduled');
  const told = () =>
    Promise.all([request, later].map(async ({path}) => (await town.officer.read(path)).told));
  const firstReply = network.delayReply(/requests\/mine/);
  wakeApp();
  const task = device.runBackgroundTask();
  while (!firstReply.body) await told();
  await town.move(later, 'scheduled');
  expect(await told()).toEqual([false, false]);
  firstReply.deliver();
  await task;
  expect(await told()).toEqual([true, true]);
});

test('a phone that may not notify leaves the change untold, so that it is texted', async () => {
  device.notifications.setAllowed(false);
  await openApp(town.citizen);
  await killApp();
  await town.move(request, 'scheduled');
  wakeApp();
  await device.runBackgroundTask();
  expect((await town.officer.read(request.path)).told).toBe(false);
});

test('a timeline that failed to come with its push is fetched later, and then opens offline', async () => {
  await openApp(town.citizen);
  network.answer502(/GET \/test-registrations\//);
  await town.move(request, 'scheduled');
  await expectAlerts(scheduled);
  await restartApp();
  await restartOffline();
  await tap(request.ref);
  await see('Scheduled for Mon, 10 May');
});

test('permission is asked after a registration, and if it is denied the change shows in the app', async () => {
  device.notifications.setAllowed(null);
  device.notifications.answerPromptWith(false);
  await openApp(town.citizen);
  await tap('Register for test', 'No', 'Today, 10 May', 'Submit');
  await see(/^Get a notification when your day is confirmed/);
  expect(phone.notificationsAllowed).toBeNull();
  await tap('Turn on notifications');
  await seeNo('Turn on notifications');
  expect(phone.notificationsAllowed).toBe(false);

  await town.move(request, 'scheduled');
  await see('Tests (1 new)');
  await see('New update');
  await tap(scheduled);
  await see('Your test is on');
  await tap('Back');
  await seeNo('New update');
  expect(alerts()).toEqual([]);
});

test('polling waits while the server is down, and resumes at once on returning to the app', async () => {
  await openApp(town.citizen);
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  network.answer502(/requests\/mine/, Infinity);
  device.toForeground();
  for (const pauseMs of [750, 1500, 3000, 6000, 12_000, 22_500]) {
    await until(() => timers.hurry(pauseMs));
  }
  await settle();
  Math.random.mockRestore();
  network.reset();
  await town.move(request, 'scheduled');
  device.toForeground();
  await expectAlerts(scheduled);
  expect([backoffMs(40, 0), backoffMs(40, 1)]).toEqual([15_000, 30_000]);
});
