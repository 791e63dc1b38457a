import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';

import {
  aDistrict,
  allText,
  aTown,
  controls,
  device,
  fill,
  network,
  openApp,
  see,
  shows,
  tap,
  until,
} from '../../../spec/support/app';
import {recordTap} from '../../device/notifications/notificationTaps';

test('someone at the gate is found by reference and marked sampled in two taps', async () => {
  const {officer, submit, move} = await aTown();
  const test = await move(await submit('test'), 'scheduled');
  await submit('test');
  await openApp(officer);
  await tap('Test registrations');
  await fill({'Reference, mobile or name': test.ref.toLowerCase().replace(/-/g, ' ')});
  await tap(`Mark sampled ${test.ref}`);
  await see(`${test.ref} is now: Sampled`);
  expect((await officer.read(test.path)).status).toBe('sampled');
});

test('a bulk run shows who is due, can be tried again, and names the item that was refused', async () => {
  const {officer, citizen, aCitizen, submit, move} = await aTown();
  await move(await submit('test', {}, await aCitizen()), 'scheduled');
  const tests = [await submit('test'), await submit('test', {preferredDate: '2021-05-13'})];
  const withdrawn = await submit('test');
  await openApp(officer);
  await tap('Test registrations');
  await see(withdrawn.ref);
  await tap('Select all 3');
  await see('3 selected');
  fireEvent.press(controls('Schedule').at(-1));
  await see('Today, 10 May: 2');
  await see('3 due');
  const dialog = screen.UNSAFE_getByType(Modal);
  await citizen.change(withdrawn.path, {status: 'cancelled'});
  network.answer502(/PATCH/);
  await tap('Confirm');
  await see(/Could not reach the server/);
  await tap('Confirm');
  await see('2 of 3 changed');
  await see(withdrawn.ref);
  // iOS cannot present one modal while it dismisses another.
  expect(screen.UNSAFE_getByType(Modal) === dialog).toBe(true);
  await tap('Done');
  await see('Nothing here right now');
  for (const {path, preferredDate} of tests) {
    expect((await officer.read(path)).slotDate).toBe(preferredDate);
  }
});

test("a stale screen does not overwrite a colleague's move, and cancelling needs a reason", async () => {
  const {officer, admin, submit, move} = await aTown();
  const test = await move(await submit('test'), 'scheduled');
  await openApp(officer);
  await tap('Test registrations', /^Scheduled/, test.ref, 'Move', /^Fri, 14 May/);
  await see('1 of 1 will change');
  await admin.change(test.path, {slotDate: '2021-05-12'});
  await tap('Confirm');
  await see(/had already changed, so nothing was done/);
  await see('Moved to Wed, 12 May');

  await tap('Cancel test', 'Confirm');
  await see('Fill this in.');
  await fill({Reason: 'No kits left'});
  await tap('Confirm');
  await see(`${test.ref} is now: Cancelled`);
  expect((await officer.read(test.path)).timeline.at(-1).note).toBe('No kits left');
});

test('the day list is saved with the mark that Excel needs', async () => {
  const {officer, centre, submit, move} = await aTown();
  await officer.change(`/facilities/${centre.id}`, {name: 'Town Hall / East'});
  await move(await submit('test', {personName: 'किरण देवी'}), 'scheduled');
  await openApp(officer);
  await tap('Test registrations', 'Day list', 'Download CSV');
  await until(() => expect(device.sharedFiles()).toHaveLength(1));
  const [{name, bytes}] = device.sharedFiles();
  expect(name).toBe('day-list-Town-Hall-East-2021-05-10.csv');
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Buffer.from(bytes).toString()).toContain('किरण देवी');
});

test.each([
  ['ticket', 'Questions and complaints'],
  ['test', 'Test registrations'],
])('an officer is denied a %s of another district, and nothing is shown', async (kind, queue) => {
  const {officer, admin} = await aTown();
  const other = await aDistrict(admin);
  const request = await other.submit(kind, {personName: 'Private Person', text: 'Private matter'});
  await openApp(officer);
  await tap(queue);
  await fill({'Reference, mobile or name': request.ref});
  await see('Nothing matches that search');
  act(() => recordTap('asked for', {entityType: kind, entityId: request.id}));
  await see('You are not allowed to see or change this.');
  expect(allText().join()).not.toMatch(new RegExp(`Private|${request.ref}`));
});

test('an officer who is moved sees nothing more of the old district', async () => {
  const {officer, admin, centre, submit} = await aTown();
  const other = await aDistrict(admin);
  await admin.change(`/facilities/${other.centre.id}`, {name: 'Amber Clinic'});
  const {ref} = await submit('test');
  await openApp(officer);
  await tap('Test registrations');
  await see(ref);
  network.answer502(/GET \/facilities\?all/, Infinity);
  await admin.change(`/officers/${officer.user.id}`, {districtId: other.district.id});
  await see(other.district.name);
  expect(shows(ref)).toBe(false);
  await tap('Facilities');
  await see(/Could not reach the server/);
  expect(shows(centre.name)).toBe(false);
  network.reset();
  await tap('Retry');
  await see('Amber Clinic');
});
