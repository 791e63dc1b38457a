import {dayMs} from '@covid-health/domain';
import {fireEvent} from '@testing-library/react-native';

import {
  control,
  controls,
  fill,
  network,
  openApp,
  registered,
  restartApp,
  see,
  seeNo,
  server,
  setOnline,
  settle,
  setUpTown,
  shows,
  signInAs,
  tap,
  textsLike,
  valueOf,
} from '../../../spec/support/app';
import * as crashReports from '../../device/crashReports/crashReports';
import * as ids from '../../device/system/randomId';

const registering = /POST \/test-registrations/;
const arrived = /^What you submitted earlier did arrive, as T-/;
const town = setUpTown();

beforeEach(async () => {
  await openApp(town.citizen);
  await tap('Register for test');
  await fill({'Full name': 'Lio D’Mello'});
  await tap('No', 'Test centre: Choose', town.centre.name, 'Today, 10 May');
});

async function expectOneRegistration() {
  const {tests} = await town.mine();
  expect(tests).toMatchObject([{personName: 'Lio D’Mello', preferredDate: '2021-05-10'}]);
  await see(new RegExp(tests[0].ref));
}

async function submitAndLoseTheReply() {
  network.loseReply(registering);
  await tap('Submit');
  await see(/We could not confirm that this was received/);
}

test('a draft outlives going back, a killed app, no network and a 502, and a double tap sends it once', async () => {
  await tap('Back', 'Register for test');
  expect(await valueOf('Full name')).toBe('Lio D’Mello');
  await restartApp();
  await tap('Register for test');
  await setOnline(false);
  await tap('Submit');
  await see(/You are offline, so nothing was sent/);
  expect(network.calls(registering)).toEqual([]);

  await setOnline(true);
  network.answer502(registering);
  await tap('Submit');
  await control('Retry');
  const submit = await control('Submit');
  fireEvent.press(submit);
  fireEvent.press(submit);
  await see(registered);
  await expectOneRegistration();
  expect(network.calls(registering)).toMatchObject([{status: 502}, {status: 201}]);
  await tap('Back', 'Register for test');
  expect(await valueOf('Full name')).toBe('Asha Rao');
});

test("a stale draft flags yesterday's day and the closed centre, and keeps the rest", async () => {
  await town.changeCentre({active: false});
  await town.aFacility({name: 'Amber Clinic'});
  await server.advance(dayMs);
  await restartApp();
  await tap('Register for test');
  await see(/^That day has passed/);
  await see(/^This centre is not taking tests/);
  await tap('Today, 11 May');
  await seeNo(/^That day has passed/);
  await tap('Test centre: Choose', 'Amber Clinic', 'Submit');
  await see(registered);
});

test('a finished draft that is opened from a centre keeps that centre, and is sent to it', async () => {
  const other = await town.aFacility({name: 'Amber Clinic'});
  await tap('Back', 'Test centres', 'Amber Clinic', 'Register for test here');
  await restartApp();
  await tap('Register for test');
  await control('Test centre: Amber Clinic');
  await tap('Submit');
  await see(registered);
  expect((await town.mine()).tests).toMatchObject([{facilityId: other.id}]);
});

test('an age corrected after a send that never arrived is the age that is filed', async () => {
  await fill({'Age in years': '16'});
  network.dropCall(registering);
  await tap('Submit');
  await control('Retry');
  await fill({'Age in years': '61'});
  await tap('Submit');
  await see(registered);
  expect((await town.mine()).tests).toMatchObject([{age: 61}]);
});

test.each([
  ['starting over', () => ['Start over', 'Discard', 'Test centre: Choose', town.centre.name]],
  ['choosing another', () => ['Myself', 'Yes, change']],
])(
  'a person abandoned by %s after a send that never arrived is not registered',
  async (_, taps) => {
    network.dropCall(registering);
    await tap('Submit');
    await control('Retry');
    await tap(...taps(), 'No', 'Today, 10 May', 'Submit');
    await see(registered);
    expect((await town.mine()).tests).toMatchObject([{personName: 'Asha Rao'}]);
    expect(shows(arrived)).toBe(false);
  },
);

test("a bug of ours is called one, and not the network's failure", async () => {
  const broken = jest.spyOn(ids, 'randomId').mockImplementationOnce(() => null.oops);
  const report = jest.spyOn(crashReports, 'reportCrash');
  await tap('Submit');
  await see('Something went wrong in this app. Try again.');
  expect(report.mock.calls).toMatchObject([[{name: 'TypeError'}]]);
  for (const spy of [broken, report]) spy.mockRestore();
});

describe('a lost reply gives one registration', () => {
  beforeEach(submitAndLoseTheReply);

  test('on Retry', async () => {
    await tap('Retry');
    await see(registered);
    await expectOneRegistration();
  });

  test('after a restart past midnight', async () => {
    await server.advance(dayMs);
    await restartApp();
    await see(arrived);
    await expectOneRegistration();
    expect(network.calls(registering)).toHaveLength(1);
    await tap('Register for test');
    expect(await valueOf('Full name')).toBe('Asha Rao');
  });

  test('after an edit, which is kept and not sent', async () => {
    await fill({'Full name': 'Leo D’Mello'});
    await tap('Submit');
    await see(/^Your earlier send did arrive/);
    await expectOneRegistration();
    expect(await valueOf('Full name')).toBe('Leo D’Mello');
    await see(/^Sent: Lio D’Mello\sOn this form: Leo D’Mello$/);
    expect(textsLike(/^Sent: /)).toHaveLength(1);

    await tap('Send this as well');
    await see(registered);
    expect((await town.mine()).tests).toMatchObject([
      {personName: 'Leo D’Mello'},
      {personName: 'Lio D’Mello'},
    ]);
  });

  test('on reconnecting, with nothing sent', async () => {
    await setOnline(false);
    await setOnline(true);
    await see(registered);
    await expectOneRegistration();
    expect(network.calls(registering)).toHaveLength(1);
  });

  test('after starting over, and says so', async () => {
    await tap('Start over', 'Discard');
    await see(arrived);
    await expectOneRegistration();
    expect(controls('Retry')).toEqual([]);
  });

  test('and choosing another person gives that person theirs', async () => {
    await tap('Myself', 'Yes, change', 'No', 'Submit');
    await see(registered);
    await see(arrived);
    expect((await town.mine()).tests).toMatchObject([
      {personName: 'Asha Rao'},
      {personName: 'Lio D’Mello'},
    ]);
  });

  test('after an expired token', async () => {
    await settle();
    await town.citizen.post('/auth/sign-out');
    await tap('Submit');
    await signInAs(town.citizen.user.mobile);
    await see(arrived);
    await town.citizen.signIn();
    await expectOneRegistration();
  });
});
