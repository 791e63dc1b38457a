import {dayMs} from '@covid-health/domain';
import {fireEvent, within} from '@testing-library/react-native';

import {
  control,
  controls,
  device,
  fill,
  network,
  openApp,
  see,
  seeNo,
  server,
  setUpTown,
  shows,
  tap,
  textsLike,
  until,
} from '../../../spec/support/app';

const town = setUpTown();

async function aChangeRequest(preferredDate, note?) {
  const test = await town.aStrangersScheduledTest();
  await test.owner.create(`${test.path}/change-request`, {preferredDate, note});
  return test;
}

test('the dashboard counts what needs doing, and each count opens its own people', async () => {
  const overdue = await town.submit('test');
  await server.advance(dayMs);
  await town.officer.signIn();
  const preferredDate = '2021-05-12';
  const submitted = await town.submit('test', {preferredDate});
  const [asking, untold] = [
    await town.aStrangersScheduledTest({preferredDate}),
    await town.aStrangersScheduledTest({preferredDate}),
  ];
  await town.officer.post(`${asking.path}/told`, {});
  await asking.owner.create(`${asking.path}/change-request`, {preferredDate: null});
  await openApp(town.officer);
  const queues = {
    'To schedule': [overdue, submitted],
    'Asking for a change': [asking],
    Overdue: [overdue],
    'Not yet told': [untold],
  };
  for (const [name, tests] of Object.entries(queues)) {
    expect(within(await control(name)).queryByText(String(tests.length))).not.toBe(null);
    await tap(name);
    for (const {personName} of tests) await see(new RegExp(`^${personName},`));
    expect(textsLike(/, \d+$/)).toHaveLength(tests.length);
    await tap('Back');
  }
});

test('requests are granted all at once, and one for a full day stays open', async () => {
  const [moving, unwanted, unlucky] = [
    await aChangeRequest('2021-05-13'),
    await aChangeRequest(null),
    await aChangeRequest('2021-05-13'),
  ];
  await town.changeCentre({dailyCapacity: 1});
  await openApp(town.officer);
  await tap('Asking for a change');
  await see(/^Asks for Thu, 13 May/);
  await see(/^No longer needs the test/);
  await tap('Select all 3');
  await see('3 selected');
  fireEvent.press(controls('Grant').at(-1));
  await see(/Cancelled, as no longer needed: 1/);
  await see(/Refused, as there is no room: 1/);
  await tap('Confirm');
  await see('2 of 3 changed');
  await see(unlucky.ref);
  await see('There was no room. It is still: Scheduled, Today, 10 May');
  expect(await Promise.all([moving, unwanted, unlucky].map(town.read))).toMatchObject([
    {slotDate: '2021-05-13', changeRequest: null},
    {status: 'cancelled'},
    {slotDate: '2021-05-10', changeRequest: {preferredDate: '2021-05-13'}},
  ]);

  await tap('Done');
  await seeNo(moving.ref);
  await tap('Select all 1', 'Decline');
  await fill({Reason: 'That day is full'});
  await tap('Confirm');
  await see('1 of 1 declined');
  expect((await town.read(unlucky)).changeRequest).toBe(null);
});

test('one request is granted from its row, and another declined with a reason from its screen', async () => {
  const [granted, declined] = [
    await aChangeRequest('2021-05-13'),
    await aChangeRequest('2021-05-14', 'No bus'),
  ];
  await openApp(town.officer);
  await tap('Asking for a change', `Grant ${granted.ref}`, 'Confirm');
  await see(new RegExp(`${granted.ref} is now: Scheduled, Thu, 13 May`));
  expect(controls(new RegExp(`^(Grant|Mark sampled) ${granted.ref}`))).toEqual([]);

  await tap(declined.ref);
  await see('“No bus”');
  await tap('Decline', 'Confirm');
  await see('Fill this in.');
  await fill({Reason: 'A van will fetch you'});
  await tap('Confirm');
  await see(`The request on ${declined.ref} is declined. The test stands.`);
  await seeNo('Asks for Fri, 14 May');
  expect(await town.read(declined)).toMatchObject({slotDate: '2021-05-10', changeRequest: null});
});

test('those not told are phoned and ticked off, but not for a change that the officer has not seen', async () => {
  const [moved, cancelled] = [
    await town.aStrangersScheduledTest(),
    await town.aStrangersScheduledTest(),
  ];
  await town.move(cancelled, 'cancelled');
  await openApp(town.officer);
  await tap('Not yet told');
  await see('Cancelled · 1');
  const {mobile} = cancelled.owner.user;
  await see(mobile);
  await tap(`Call ${mobile}`);
  await until(() => expect(device.openedLinks()).toEqual([`tel:${mobile}`]));
  network.loseReply(/told/);
  await tap(`Mark told ${cancelled.ref}`, 'Retry');
  await see('Told');
  expect((await town.read(cancelled)).told).toBe(true);

  await town.admin.change(moved.path, {slotDate: '2021-05-12'});
  await tap(`Mark told ${moved.ref}`);
  await see(/has changed since you saw it/);
  expect(shows('Wed, 12 May')).toBe(true);
  expect((await town.read(moved)).told).toBe(false);
  await tap(moved.owner.user.mobile);
  await see(/has not reached this resident/);
  await tap('Mark told');
  await seeNo(/has not reached this resident/);
  expect((await town.read(moved)).told).toBe(true);
});
