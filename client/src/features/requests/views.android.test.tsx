import {dayMs} from '@covid-health/domain';
import {fireEvent} from '@testing-library/react-native';

import {
  allText,
  aMobile,
  control,
  device,
  fill,
  inView,
  network,
  openApp,
  restartOffline,
  see,
  seeNo,
  server,
  setOnline,
  settle,
  setUpTown,
  shows,
  tap,
  textsLike,
  times,
  until,
} from '../../../spec/support/app';
import {phone} from '../../../spec/support/phone';

const town = setUpTown();

test("a pass follows its centre's address, hours and closing, whatever reply comes late", async () => {
  const {ref, path} = await town.aScheduledTest();
  await openApp(town.citizen);
  await tap(ref);
  await see(/^Go to the centre/);

  const lateTimeline = network.delayReply(/GET \/test-registrations\//);
  await town.officer.create(`${path}/replies`, {text: 'Bring a mask'});
  await until(() => expect(lateTimeline.body).not.toBeNull());
  await town.changeCentre({addressText: '7 New Road', hours: '8 to 11'});
  await see('7 New Road');
  await see(`${ref}: the centre has a new address`);
  lateTimeline.deliver();
  await see('Bring a mask');
  expect([shows('7 New Road'), shows('Hours: 8 to 11')]).toEqual([true, true]);

  await town.changeCentre({closedWeekdays: ['mon']});
  await see(`${ref}: the centre is closed. Do not go there.`);
  await see(/^This centre is closed for your test/);
  await town.changeCentre({closedWeekdays: []});
  await see(`${ref}: the centre is open again`);
  await see(/^Go to the centre/);

  await town.changeCentre({active: false});
  await see(/^This centre is closed for your test/);
  await restartOffline();
  await see('Centre closed');
  await tap(ref);
  await see(/^This centre is closed for your test/);
  expect(textsLike(/^(Go to|Show this at) the centre/)).toEqual([]);
});

test('after a restore, another day under the same version is shown, announced and stored', async () => {
  const {ref, path} = await town.submit('test');
  const restore = await server.backUp();
  await openApp(town.citizen);
  await town.officer.change(path, {status: 'scheduled', slotDate: '2021-05-12'});
  await town.submit('ticket').then(ticket => town.move(ticket, 'in_progress'));
  await see('2 new updates');
  await tap('My requests', ref);
  await see('Scheduled for Wed, 12 May');

  await setOnline(false);
  await restore();
  await town.officer.change(path, {status: 'scheduled', slotDate: '2021-05-13'});
  await setOnline(true);
  await see(`${ref} is scheduled for Thu, 13 May`);
  await see('Scheduled for Thu, 13 May');
  expect(textsLike(/12 May|In progress/)).toEqual([]);

  await restartOffline();
  expect(textsLike(/new update/)).toEqual([]);
  await tap(ref);
  await see('Scheduled for Thu, 13 May');
});

test('Home puts the next test before a missed one, whose pass does not say to go', async () => {
  const missed = await town.aScheduledTest({preferredDate: '2021-05-10'});
  const later = await town.aScheduledTest({preferredDate: '2021-05-14'});
  const next = await town.aScheduledTest({preferredDate: '2021-05-11'});
  await server.advance(dayMs);
  await openApp(town.citizen);
  await see(next.ref);
  expect([shows(missed.ref), shows(later.ref)]).toEqual([false, false]);
  expect(allText().indexOf(next.ref)).toBeLessThan(allText().indexOf('Register for test'));

  await tap('My requests', missed.ref);
  await see('Your test was set for');
  await see(/^This day has passed/);
  expect(textsLike(/^(Go to|Show this at) the centre/)).toEqual([]);
});

test('"Registered" goes once the test is cancelled, and that is not announced to its owner', async () => {
  device.notifications.setAllowed(true);
  await town.submit('test');
  await openApp(town.citizen);
  await tap('Register for test', 'No', 'Today, 10 May', 'Submit');
  await see(/^Registered\./);
  await tap(/Asha Rao, 34/, 'Cancel registration', 'Yes, cancel it');
  await control('Register again');
  await settle();
  await tap('Back');
  await see('Cancelled');
  expect(textsLike(/^Registered\.|New update|\(1 new\)/)).toEqual([]);
  expect(inView().queryByLabelText('Dismiss this update')).toBeNull();
  expect(device.notifications.alerts()).toEqual([]);
});

test.each([/PATCH \/me/, /GET \/me/])(
  'a late reply to %s does not undo the details that a new resident has saved',
  async call => {
    const citizen = await server.signIn(aMobile());
    const late = network.delayReply(call);
    const opened = openApp(citizen);
    await until(() => expect(late.body).not.toBeNull());
    await fill({'Your name': 'Ravi Jain', 'Age in years': '40'});
    await tap('Male', /^Home district/, town.district.name, 'Continue');
    await see('Register for test');
    late.deliver();
    await opened;
    expect([shows('Register for test'), shows('Your details')]).toEqual([true, false]);
  },
);

test('requests beyond the newest hundred come when asked for, and follow their changes', async () => {
  const oldest = await town.submit('ticket', {text: 'The very first question'});
  for (let day = 0; day < 4; day++) {
    await server.advance(dayMs);
    await Promise.all(times(25, () => town.submit('ticket')));
  }
  phone.screenHeight = 30_000;
  // Finding a button by its role is slow among a hundred rows.
  const press = async text => fireEvent.press(await see(text));
  await openApp(town.citizen);
  await tap('My requests', /^Tickets/);
  await see('Show older');
  expect([shows(oldest.ref), network.calls(/older/)]).toEqual([false, []]);

  network.answer502(/older/);
  await press('Show older');
  await see(/try again/i);
  await press('Show older');
  await see(oldest.ref);
  await seeNo('Show older');
  await press(oldest.ref);
  await see('Timeline');
  const admin = await server.admin();
  await admin.create(`${oldest.path}/replies`, {text: 'Sorry for the wait'});
  await see('Sorry for the wait');
});
