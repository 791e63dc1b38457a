import {hourMs} from '@covid-health/domain';
import {act} from '@testing-library/react-native';
import {TextInput} from 'react-native';

import {
  aTown,
  control,
  device,
  districtForm,
  fill,
  network,
  openApp,
  registered,
  see,
  seeNo,
  server,
  settle,
  shows,
  tap,
  textsLike,
  times,
  until,
  valueOf,
} from '../../../spec/support/app';
import {phone} from '../../../spec/support/phone';

test('a citizen registers herself with her profile filled in, and the next time takes four taps', async () => {
  const {citizen, centre, mine} = await aTown();
  await openApp(citizen);
  await tap('Register for test');
  await see('You can register 3 more people today.');
  expect(await valueOf('Full name')).toBe('Asha Rao');
  await tap('Fever', /^When did they start/);
  await act(async () => device.datePicker.choose('2021-05-08'));
  await tap('Yes', 'Test centre: Choose', centre.name, 'Tomorrow, 11 May', 'Submit');
  await see(registered);
  const [first] = (await mine()).tests;
  await see(first.ref);
  expect(first).toMatchObject({
    personName: 'Asha Rao',
    age: 34,
    relation: 'self',
    symptoms: ['fever'],
    onsetDate: '2021-05-08',
    contactWithPositive: true,
    preferredDate: '2021-05-11',
  });

  await tap('Back');
  await tap('Register for test', 'No', 'Mon, 17 May', 'Submit');
  await see(registered);
  await see((await mine()).tests[0].ref);
});

test('a citizen cancels a submitted registration, its event exists, and she registers again', async () => {
  const {citizen, submit, mine} = await aTown();
  const test = await submit('test', {personName: 'B/O Meena', age: 0});
  await openApp(citizen);
  await tap('My requests', test.ref, 'Cancel registration', 'Yes, cancel it');
  await see(`${test.ref} is now: Cancelled`);
  expect((await citizen.read(test.path)).timeline[1]).toMatchObject({
    from: 'submitted',
    to: 'cancelled',
    byRole: 'citizen',
  });

  await tap('Register again', 'No', 'Today, 10 May', 'Submit');
  await see(registered);
  expect((await mine()).tests[0]).toMatchObject({
    personName: 'B/O Meena',
    age: 0,
    status: 'submitted',
  });
});

test('Submit moves to the first error, and Indian digits and age 0 are accepted', async () => {
  const {citizen, centre, mine} = await aTown();
  await openApp(citizen);
  await tap('Register for test', 'Family member');
  const {focus} = TextInput.prototype;
  focus.mockClear();
  await fill({'Full name': 'किरण देवी', 'Age in years': '121'});
  await tap('Submit');
  await see(/from 0 to 120/);
  expect(focus.mock.contexts[0].props['aria-label']).toBe('Age in years');
  expect(device.announcements()).toContainEqual(expect.stringMatching(/from 0 to 120/));

  await fill({'Age in years': '०'});
  await tap('Female', 'Submit');
  await until(() =>
    expect(phone.focused?.props.children[0].props.children[0].props.children).toMatch(
      /^Any contact/,
    ),
  );
  await tap('No', 'Test centre: Choose', centre.name, 'Today, 10 May', 'Submit');
  await see(registered);
  expect((await mine()).tests).toMatchObject([{personName: 'किरण देवी', age: 0}]);
});

test('centres are searchable with the home district first, and breathlessness shows its numbers', async () => {
  const {citizen, admin, district, centre, aFacility} = await aTown();
  const away = await admin.create('/districts', districtForm());
  await admin.change(`/facilities/${centre.id}`, {name: 'Zila Clinic'});
  await aFacility({name: 'Amber Clinic'}, away.id);
  await admin.create('/contacts', {districtId: district.id, label: 'Ambulance', phone: '108'});
  await admin.create('/contacts', {districtId: away.id, label: 'Far away', phone: '102'});
  await openApp(citizen);
  await tap('Register for test', 'Breathlessness', 'Call 108');
  expect(device.openedLinks()).toEqual(['tel:108']);
  expect(shows('Far away')).toBe(false);

  await tap('Test centre: Choose');
  await until(() => expect(textsLike(/Clinic$/)).toEqual(['Zila Clinic', 'Amber Clinic']));
  await fill({Search: 'amber'});
  await seeNo('Zila Clinic');
  await tap('Amber Clinic');
  await control('Test centre: Amber Clinic');
});

test('a duplicate leads to the existing one, and a fourth in a day gets the daily limit message', async () => {
  const {citizen, submit, mine} = await aTown();
  const {ref} = await submit('test', {personName: 'Ravi Teja', age: 30});
  await submit('test');
  await submit('test');
  await openApp(citizen);
  await tap('Register for test');
  await see(/You have used today’s 3 registrations\. You can submit again on Tue, 11 May/);
  await tap('Ravi Teja, 30', 'No', 'Today, 10 May');
  await fill({'Full name': ' ravi  TEJA '});
  await tap('Submit');
  await see(
    `This person is already registered for that day, as ${ref}. For twins, add something to each name that tells them apart, such as Twin 1 and Twin 2.`,
  );
  await tap('Open that request');
  await see('Timeline');
  await see(ref);

  await tap('Back');
  await fill({'Full name': 'Manu'});
  await tap('Submit');
  await see(/You have reached the daily limit of 3 registrations/);
  expect(await valueOf('Full name')).toBe('Manu');
  expect((await mine()).tests).toHaveLength(3);
});

test("the server's refusal of a field lands on that field", async () => {
  const {citizen, officer, centre} = await aTown();
  await openApp(citizen);
  await tap('Register for test', 'No', 'Test centre: Choose', centre.name, 'Today, 10 May');
  await settle();
  await officer.change(`/facilities/${centre.id}`, {active: false});
  await tap('Submit');
  await see('This centre is not taking tests now. Choose another centre.');
  expect(network.calls(/POST \/test-reg/)).toMatchObject([{status: 422}]);
  expect(shows('Some answers need correcting.')).toBe(false);
});

test("a phone in Los Angeles with a wrong clock shows and sends the state's days", async () => {
  await server.advance(16 * hourMs);
  const {citizen, centre, mine} = await aTown();
  device.setTimeZone('America/Los_Angeles');
  await openApp(citizen);
  await tap('Register for test');
  await control('Today, 11 May');
  expect(textsLike(/^\d+ May$/)).toEqual(times(8, index => `${11 + index} May`));
  await tap('No', 'Test centre: Choose', centre.name, 'Tomorrow, 12 May', 'Submit');
  await tap('Preferred: Tomorrow, 12 May');
  await see(/^Today, 11 May, 02:0\d · Resident/);
  expect((await mine()).tests).toMatchObject([{preferredDate: '2021-05-12'}]);
});
