import {dayMs} from '@covid-health/domain';

import {
  aTown,
  control,
  device,
  fill,
  killApp,
  network,
  openApp,
  see,
  server,
  tap,
  textsLike,
  writeDeclaration,
} from '../../../spec/support/app';

test('a declaration at 65, positive 3 days ago, ends 14 days later and carries the review badge', async () => {
  const {citizen, officer, mine} = await aTown();
  await openApp(citizen);
  await writeDeclaration();
  await tap('Submit');
  await see('Tick the box to agree before you submit.');
  await tap(/^I confirm/, 'Submit');
  await see('Isolation ends Fri, 21 May');
  const [{ref}] = (await mine()).declarations;
  await see(ref);

  await killApp();
  await openApp(officer);
  await tap('Isolation declarations');
  await see(/^Needs review/);
  await tap(ref, 'Accept', 'Confirm');
  await see(`${ref} is now: Accepted`);
});

test('an age corrected after a send that never arrived is the age that is declared', async () => {
  const {citizen, mine} = await aTown();
  await openApp(citizen);
  await writeDeclaration();
  await fill({'Age in years': '16'});
  network.dropCall(/^POST .*declarations/);
  await tap(/^I confirm/, 'Submit');
  await control('Retry');
  await fill({'Age in years': '61'});
  await tap('Submit');
  await see('Your declaration has reached the district.');
  expect((await mine()).declarations).toMatchObject([{age: 61}]);
});

test("a referred declaration gives its district's number, and no end of isolation", async () => {
  const {citizen, admin, district, submit, move} = await aTown();
  await admin.create('/contacts', {districtId: district.id, label: 'Control room', phone: '1075'});
  const {ref} = await move(await submit('declaration'), 'referred');
  await openApp(citizen);
  await tap('My requests', 'Declarations', ref, 'Call 1075');
  expect(device.openedLinks()).toEqual(['tel:1075']);
  expect(textsLike(/Isolation ends|Last day of isolation/)).toEqual([]);
});

test('a declaration whose end date has passed does not say to stay at home', async () => {
  const {citizen, submit} = await aTown();
  const {ref} = await submit('declaration');
  await server.advance(15 * dayMs);
  await openApp(citizen);
  await tap('My requests', 'Declarations', ref);
  await see(/^The last day of isolation has passed/);
  await see('Isolation ended Mon, 24 May');
  expect(textsLike(/Stay at home/)).toEqual([]);
});
