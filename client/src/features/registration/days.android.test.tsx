import {hourMs} from '@covid-health/domain';

import {
  control,
  controls,
  device,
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

const town = setUpTown();

const aStrangersTest = async (overrides = {}) =>
  town.submit('test', overrides, await town.aCitizen());
const isDisabled = name => controls(name)[0].props.accessibilityState.disabled;

test('the picker gives hours and the first day with room, and a full day names the likely one', async () => {
  await town.changeCentre({dailyCapacity: 1, closedWeekdays: ['tue']});
  await town.move(await aStrangersTest(), 'scheduled');
  await aStrangersTest({preferredDate: '2021-05-12'});
  await town.aFacility({
    name: 'Shut Clinic',
    closedWeekdays: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'],
  });
  await openApp(town.citizen);
  await tap('Register for test', 'No', 'Test centre: Choose');
  await see('First day with room: Thu, 13 May');
  await see('No room in the next 8 days');
  expect(textsLike(/Hours: 9 am to 5 pm$/)).toHaveLength(2);
  expect(network.calls(/facilities\/days/)).toHaveLength(1);

  await tap(town.centre.name, 'Wed, 12 May, Busy');
  await see(/^More people are waiting for Wed, 12 May.*likely to get Thu, 13 May\.$/);
  expect(isDisabled('Tomorrow, 11 May, Closed')).toBe(true);
  await tap('Today, 10 May, Full');
  await see(/^Today, 10 May is full\..*likely to get Thu, 13 May\.$/);
  await tap('Submit');
  await see(/^Registered\./);
});

test('distances show only once the position has been allowed, nearest first', async () => {
  await town.changeCentre({name: 'Amber Clinic', lat: 27.0124});
  await town.aFacility({name: 'Zila Clinic'});
  device.setLocation({lat: 26.9124, lng: 75.7873});
  await openApp(town.citizen);
  await tap('Register for test', 'Test centre: Choose');
  await see(/^First day with room/);
  expect(textsLike(/Clinic$|\skm/)).toEqual(['Amber Clinic', 'Zila Clinic']);

  await tap('Close', 'Back', 'Test centres');
  await see(/^Nearest first/);
  await tap('Back', 'Register for test', 'Test centre: Choose');
  await see(/^11\.1\skm/);
  expect(textsLike(/Clinic$/)).toEqual(['Zila Clinic', 'Amber Clinic']);
});

test('offline, closed days and a day that is over are refused at the field', async () => {
  await town.changeCentre({
    closedWeekdays: ['sun'],
    closedDates: ['2021-05-13'],
    closesAt: '17:00',
  });
  await server.advance(13.5 * hourMs);
  await openApp(town.citizen);
  await tap('Register for test');
  await restartOffline();
  await tap('Register for test', 'Sun, 16 May', 'Test centre: Choose', town.centre.name);
  await see('The centre is closed on that day. Choose another day.');
  expect(['Today, 10 May, Closed', 'Thu, 13 May, Closed'].map(isDisabled)).toEqual([true, true]);
  expect(textsLike(/^Closed$/)).toHaveLength(3);
  await tap('Tomorrow, 11 May');
  await seeNo(/^The centre is closed/);
});

test("the form points out the person's other test, and a duplicate says how to tell twins apart", async () => {
  const twin = {personName: 'B/O Sunita', age: 0};
  const {ref} = await town.submit('test', {...twin, preferredDate: '2021-05-12'});
  await openApp(town.citizen);
  await tap('Register for test');
  expect(shows(/already has a test/)).toBe(false);
  await tap('B/O Sunita, 0');
  await see(
    `B/O Sunita already has a test for Wed, 12 May (${ref}). To change its day, open it. Go on here only for a second test.`,
  );
  await tap('No', 'Wed, 12 May', 'Submit');
  await see(/already registered for that day.*Twin 1 and Twin 2/);
  await fill({'Full name': 'B/O Sunita Twin 2'});
  await seeNo(/already has a test/);
  await tap('Submit');
  await see(/^Registered\./);
});

test('a relative registered before takes five taps from Home, and four after another', async () => {
  for (const personName of ['Ravi Rao', 'Meena Rao']) {
    await town.move(
      await town.submit('test', {personName, age: 60}),
      'scheduled',
      'sampled',
      'closed',
    );
  }
  const register = async (...taps) => {
    await tap(...taps);
    await see(/^Registered\./);
    await settle();
    return taps.length;
  };
  await openApp(town.citizen);
  expect(await register('Register for test', 'Ravi Rao, 60', 'No', 'Fri, 14 May', 'Submit')).toBe(
    5,
  );
  expect(await register('Add another person', 'Meena Rao, 60', 'Yes', 'Submit')).toBe(4);
  const visit = {facilityId: town.centre.id, preferredDate: '2021-05-14', symptoms: []};
  expect((await town.mine()).tests.slice(0, 2)).toMatchObject([
    {...visit, personName: 'Meena Rao', contactWithPositive: true},
    {...visit, personName: 'Ravi Rao', contactWithPositive: false},
  ]);

  await tap('Add another person');
  await until(async () => expect(await valueOf('Full name')).toBe(''));
  expect(await control('Fri, 14 May')).toBeChecked();
  expect(await control('Yes')).not.toBeChecked();
});
