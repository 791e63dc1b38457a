import {dayMs} from '@covid-health/domain';
import {fireEvent} from '@testing-library/react-native';

import {
  control,
  controls,
  device,
  everythingStored,
  fill,
  network,
  openApp,
  restartOffline,
  see,
  seeNo,
  server,
  settle,
  setUpTown,
  shows,
  tap,
  textsLike,
  until,
  valueOf,
} from '../../../spec/support/app';
import {phone} from '../../../spec/support/phone';

const town = setUpTown();

test('"I can’t come" waits, also offline, and then says that it was declined or granted', async () => {
  const {ref, path} = await town.aScheduledTest();
  await town.changeCentre({closedWeekdays: ['sun']});
  await openApp(town.citizen);
  await tap(ref, 'I can’t come', 'Send request');
  await see('Choose one.');
  expect(network.calls(/change-request/)).toEqual([]);
  expect(
    controls(/^(Today, 10 May, Yours|Sun, 16 May, Closed)$/).map(
      ({props}) => props.accessibilityState.disabled,
    ),
  ).toEqual([true, true]);
  await fill({'Note for the district (optional)': 'No bus'});
  await tap('Thu, 13 May', 'Send request');
  await see(/^You asked for Thu, 13 May\. Your request is waiting.*your day stays as it is/);
  await see('Asked to move to Thu, 13 May');
  await see('No bus');

  await town.officer.change(path, {changeRequest: 'decline', note: 'We are short of kits'});
  await see(/^The district answered your request, and did not change/);
  expect(shows(/is waiting/)).toBe(false);
  await tap('I can’t come', 'Fri, 14 May', 'Send request');
  await see(/^You asked for Fri, 14 May/);
  await town.officer.change(path, {changeRequest: 'grant'});
  await see('The district gave you the day that you asked for.');
  expect(shows(/not the day you asked for/)).toBe(false);

  await tap('I can’t come', 'Sat, 15 May', 'Send request');
  await see(/^You asked for Sat, 15 May/);
  await restartOffline();
  await see('Change requested');
});

test('a missed test is no longer needed, said after a request for a day lost its reply', async () => {
  const {ref, path} = await town.aScheduledTest();
  await server.advance(dayMs);
  await openApp(town.citizen);
  network.loseReply(/change-request/);
  await tap(ref, 'I can’t come', 'Thu, 13 May', 'Send request');
  await see(/^We could not confirm/);
  await tap('I no longer need the test', 'Send request');
  await see(/^Your earlier request did arrive/);
  await tap('Send request');
  await see('Said that the test is no longer needed');
  await see(/^You said that you no longer need this test/);
  await (await server.admin()).change(path, {changeRequest: 'grant'});
  await see('The district cancelled this test, as you asked.');
});

test('Home names every test at a closed centre, then follows each to its new one', async () => {
  device.notifications.setAllowed(true);
  const scheduled = await town.aScheduledTest();
  const submitted = await town.submit('test');
  const other = await town.aFacility({name: 'Zila Clinic', addressText: '1 Fort Road'});
  await openApp(town.citizen);
  await town.changeCentre({active: false});
  await see(/^The centre is closed for the 2 tests below.*another day or centre/);
  expect([shows(scheduled.ref), shows(submitted.ref)]).toEqual([true, true]);

  await town.officer.change(scheduled.path, {facilityId: other.id});
  await see(`${scheduled.ref} is now at another centre, on Mon, 10 May`);
  await see('The district has changed your centre. Your test will be at Zila Clinic, 1 Fort Road');
  await see(/^The centre is closed for the test below/);
  await town.officer.change(submitted.path, {facilityId: other.id});
  await tap(`${submitted.ref} has moved to another centre`);
  await see('Moved to Zila Clinic');
  await tap('Back', /^.*New centre/);
  await see('Moved to Zila Clinic, for Mon, 10 May');
  expect(textsLike(/· District officer$/)).toHaveLength(2);
});

test('a new address stays on Home and the pass after its banner has gone', async () => {
  const {ref} = await town.aScheduledTest();
  await openApp(town.citizen);
  await town.changeCentre({addressText: '7 New Road'});
  await see('New address');
  await restartOffline();
  await see(/has a new address\. Your test will be there: 7 New Road$/);
  await tap(ref);
  await see(/^Show this at the centre/);
  await see(/has a new address\. Your test will be there: 7 New Road$/);
});

test('an undone sampling is announced as a mistake, and the timeline keeps both', async () => {
  const test = await town.aScheduledTest();
  await town.move(test, 'sampled');
  await openApp(town.citizen);
  await town.officer.post(`${test.path}/undo`, {});
  await tap(`${test.ref} was marked sampled by mistake. It is still scheduled for Mon, 10 May`);
  await see('Marked sampled by mistake. Still scheduled for Mon, 10 May');
  await see('Sampled');
});

test('a test stored with no calendar or change request opens, and can be asked about', async () => {
  const {ref} = await town.aScheduledTest();
  await openApp(town.citizen);
  await settle();
  const newFields =
    /,\\*"(changeRequest|closedWeekdays|closedDates|closesAt|dailyCapacity)\\*":(null|\[\])|,"newAddresses":"\{\}"/g;
  await until(() => expect(everythingStored()).toMatch(/changeRequest/));
  for (const [key, value] of device.storage())
    device.storage().set(key, value.replace(newFields, ''));
  expect(everythingStored()).not.toMatch(/changeRequest|closedDates|newAddresses/);
  await restartOffline();
  await tap(ref, 'I can’t come');
  await control('Sun, 16 May');
  await tap('Back');
  await seeNo(/is waiting/);
});

test('"Register again" fills in a person from "Show older"', async () => {
  const cancel = ({path}) => town.citizen.change(path, {status: 'cancelled'});
  const oldest = await town.submit('test', {personName: 'Kamla Devi', age: 71});
  await cancel(oldest);
  for (let made = 0; made < 100; made++) {
    if (made % 20 === 0) await server.advance(dayMs);
    await cancel(await town.submit('test', {preferredDate: '2021-05-17'}));
  }
  phone.screenHeight = 30_000;
  // Finding a button by its role is slow among a hundred rows.
  const press = async text => fireEvent.press(await see(text));
  await openApp(town.citizen);
  for (const text of ['My requests', 'Show older', oldest.ref, 'Register again']) await press(text);
  await until(async () => expect(await valueOf('Full name')).toBe('Kamla Devi'));
});
