import {dayMs} from '@covid-health/domain';

import {
  aDistrict,
  control,
  controls,
  fill,
  network,
  openApp,
  see,
  seeNo,
  server,
  settle,
  setUpTown,
  shows,
  tap,
  until,
  valueOf,
} from '../../../spec/support/app';

const town = setUpTown();

test('the owner edits a submitted test within its district, though its preferred day has passed', async () => {
  const {ref, path} = await town.submit('test', {personName: 'Rvai Teja', age: 30});
  await town.aFacility({name: 'Zila Clinic'});
  const away = await aDistrict(town.admin);
  await away.officer.change(`/facilities/${away.centre.id}`, {name: 'Far Clinic'});
  await server.advance(dayMs);
  await openApp(town.citizen);
  await tap('My requests', ref, 'Edit registration');
  await fill({'Full name': 'Ravi Teja'});
  await tap('Cough', /^Test centre:/);
  await see('Zila Clinic');
  expect(shows('Far Clinic')).toBe(false);
  await tap('Zila Clinic');
  network.loseReply(/^PUT/);
  await tap('Save');
  await see(/^We could not confirm/);
  await tap('Save');
  await see('Details corrected. The centre is now Zila Clinic');
  await see('Ravi Teja, 30');
  expect(shows(/changed your centre/)).toBe(false);
  expect(await town.citizen.read(path)).toMatchObject({
    ref,
    version: 2,
    symptoms: ['fever', 'cough'],
    preferredDate: '2021-05-10',
  });
});

test('an edit that is overtaken by scheduling says so, and changes nothing', async () => {
  const test = await town.submit('test', {age: 30});
  await openApp(town.citizen);
  await tap('My requests', test.ref, 'Edit registration');
  await fill({'Age in years': '31'});
  await town.move(test, 'scheduled');
  await see(/It can no longer be edited here/);
  await tap('Save');
  await see('This has changed, and that step is no longer possible.');
  expect(await valueOf('Age in years')).toBe('31');
  expect((await town.citizen.read(test.path)).age).toBe(30);
});

test('staff correct the person and health answers, past a move, and are named for it', async () => {
  const test = await town.move(await town.submit('test', {personName: 'Rvai'}), 'scheduled');
  const other = await town.aFacility();
  await town.officer.change('/me', {name: 'Priya Nair'});
  await openApp(town.officer);
  await tap('Test registrations');
  await fill({'Reference, mobile or name': test.ref});
  await tap(/^Rvai/, 'Correct details');
  await fill({'Full name': 'Ravi'});
  expect(controls(/^Test centre:/)).toEqual([]);
  await town.officer.change(test.path, {facilityId: other.id});
  await town.officer.change(`/facilities/${other.id}`, {active: false});
  await tap('Yes', 'Save');
  await see(/^Not saved: somebody else changed this/);
  await tap('Save');
  await see('Details corrected');
  await see(/· Priya Nair, District officer$/);
  expect(await town.citizen.read(test.path)).toMatchObject({
    personName: 'Ravi',
    contactWithPositive: true,
    facilityId: other.id,
  });
});

describe('after a send that arrived with other answers', () => {
  const offer = /^Correct T-/;

  beforeEach(async () => {
    await openApp(town.citizen);
    await tap('Register for test', 'No', 'Test centre: Choose', town.centre.name, 'Today, 10 May');
    network.loseReply(/POST \/test-reg/);
    await tap('Submit');
    await see(/^We could not confirm/);
    await fill({'Age in years': '43'});
    await tap('Submit');
    await control(offer);
  });

  test("a typo can be corrected, but one person's test never becomes another's", async () => {
    await fill({'Full name': 'Ravi Teja'});
    await seeNo(offer);
    await fill({'Full name': 'Asha Rao'});
    await tap(offer);
    await see('Details corrected');
    expect((await town.mine()).tests).toMatchObject([{personName: 'Asha Rao', age: 43}]);
    await tap('Back', 'Register for test');
    await until(async () => expect(await valueOf('Age in years')).toBe('34'));
    await settle();
    expect(shows(/did arrive/)).toBe(false);
  });

  test('the offer goes once the test is scheduled', async () => {
    const [test] = (await town.mine()).tests;
    await town.move({...test, path: `/test-registrations/${test.id}`}, 'scheduled');
    await seeNo(offer);
    await control('Send this as well');
  });
});
