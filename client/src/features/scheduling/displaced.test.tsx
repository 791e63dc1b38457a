import {act} from '@testing-library/react-native';

import {
  controls,
  device,
  fill,
  network,
  openApp,
  see,
  setUpTown,
  shows,
  tap,
  textsLike,
} from '../../../spec/support/app';

const town = setUpTown();

async function editCentre() {
  await openApp(town.officer);
  await tap('Facilities', `Edit: ${town.centre.name}`);
}

test('a new centre takes a calendar as people type it', async () => {
  await openApp(town.officer);
  await tap('Facilities', 'Add a facility', 'Sunday', /^Closed date 1/);
  act(() => device.datePicker.choose('2021-05-14'));
  await fill({
    Name: 'Amber Clinic',
    Address: '1 Station Road',
    Latitude: '26.9, 75.8',
    'Tests a day': '0',
    'Closing time': '5:00',
  });
  await tap('Save');
  await see(/from 1 to 10,000/);
  await see(/such as 17:00 or 5 pm\.$/);
  await fill({'Tests a day': '१००', 'Closing time': '5 pm'});
  await tap('Save');
  await see('100 tests a day · until 17:00 · Closed: Sunday, 14 May');
});

test('deactivating a centre leads to everyone waiting by then, and moves them all', async () => {
  const other = await town.aFacility({name: 'Amber Clinic'});
  const waiting = [await town.submit('test'), await town.aStrangersScheduledTest()];
  await openApp(town.officer);
  await tap('Facilities', `Deactivate: ${town.centre.name}`);
  await see(/2 people are waiting for a test there/);
  waiting.push(await town.submit('test'));
  await tap('Yes, deactivate', `See who: ${town.centre.name}`);
  for (const {ref} of waiting) await see(ref);
  expect(textsLike(/^Centre closed/)).toHaveLength(3);

  await tap('Back', `Move 3: ${town.centre.name}`, /^New centre:/, 'Amber Clinic');
  await see('At the new centre, still to schedule: 2');
  await tap('Confirm');
  await see('3 of 3 changed');
  await tap('Done');
  await see('Nobody needs to be moved');
  for (const test of waiting) expect((await town.read(test)).facilityId).toBe(other.id);
});

test('a count that fails is said, before deactivating and after, and never taken for nobody', async () => {
  await town.aStrangersScheduledTest();
  await openApp(town.officer);
  network.answer502(/\/counts|\/displaced/, Infinity);
  await tap('Facilities', `Deactivate: ${town.centre.name}`);
  await see(/^Could not count who is waiting/);
  await tap('Yes, deactivate');
  await see(/^Could not reach the server/);
  expect(shows(/Nobody/)).toBe(false);
  network.reset();
  await tap('Retry');
  await see('Deactivated, with 1 person waiting');
  await see(/has no active test centre to move them to/);
});

test('closing a day leads to its people, who get the next open one', async () => {
  const [closed, untouched] = [
    await town.aStrangersScheduledTest({preferredDate: '2021-05-12'}),
    await town.aStrangersScheduledTest(),
  ];
  await editCentre();
  await tap('Wednesday', 'Save');
  await see('Wed, 12 May is closed, with 1 person due');
  await tap(/^Move 1/, 'Confirm');
  await see('1 of 1 changed');
  expect((await town.read(closed)).slotDate).toBe('2021-05-13');
  expect((await town.read(untouched)).slotDate).toBe('2021-05-10');
});

test('lowering the places moves only the newest, and the dashboard says so until then', async () => {
  const tests = [
    await town.aStrangersScheduledTest(),
    await town.aStrangersScheduledTest(),
    await town.aStrangersScheduledTest(),
  ];
  await editCentre();
  await fill({'Tests a day': '2'});
  await tap('Save');
  await see('Today, 10 May has 1 person too many');
  await tap('Back', 'Back');
  await see(/^1 person cannot be tested as planned/);
  await tap('See who is affected', /^Move 1/, 'Confirm');
  await see('1 of 3 changed');
  await see(/Keeping their day and centre: 2/);
  expect((await Promise.all(tests.map(town.read))).map(({slotDate}) => slotDate)).toEqual([
    '2021-05-10',
    '2021-05-10',
    '2021-05-11',
  ]);
});

test('deactivating a district warns first, and then offers only what can be done', async () => {
  const test = await town.aStrangersScheduledTest();
  await openApp(town.admin);
  await tap('Districts', town.district.name, 'Active');
  await see(/^1 person is waiting for a test there/);
  await tap('Save');
  await see(/^The district is deactivated, so there is no centre/);
  expect(controls(/^Move/)).toEqual([]);
  await tap(/^Cancel 1/);
  await fill({Reason: 'Register in the next district'});
  await tap('Confirm');
  await see('1 of 1 changed');
  expect((await town.read(test)).status).toBe('cancelled');
});
