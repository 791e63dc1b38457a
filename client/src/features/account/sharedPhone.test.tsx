import {
  addPhoto,
  allText,
  aTown,
  complaintText,
  device,
  everythingStored,
  network,
  openApp,
  see,
  setOnline,
  settle,
  shows,
  signInAs,
  signOut,
  tap,
  until,
  valueOf,
  withProfile,
  writeComplaint,
} from '../../../spec/support/app';

test('signing out offline leaves nothing for the next person, and a late reply is dropped', async () => {
  const {citizen, aCitizen, submit, move} = await aTown();
  const next = await withProfile(await aCitizen(), null, 'Bala Iyer');
  const test = await submit('test', {personName: 'Meena Kumari'});
  device.notifications.setAllowed(true);
  await openApp(citizen);
  await writeComplaint();
  await addPhoto();
  await tap('Back');
  await move(test, 'scheduled');
  await until(() => expect(device.notifications.inTray()).toHaveLength(1));
  await until(() => expect(everythingStored()).toMatch(/"scheduled/));
  await settle();
  const lateReply = network.delayReply(/requests\/mine/);
  device.toForeground();
  await move(test, 'sampled');
  await until(() => expect(lateReply.body).toContain('sampled'));

  await setOnline(false);
  await signOut();
  await see('Send code');
  await until(() => expect(device.secureStore().size).toBe(0));
  await setOnline(true);
  await signInAs(next.user.mobile);
  await see('Register for test');
  lateReply.deliver();
  await settle();

  for (const trace of ['Meena', 'Asha', citizen.user.mobile, test.ref, test.id, complaintText]) {
    expect(everythingStored() + allText()).not.toContain(trace);
  }
  expect(device.notifications.inTray()).toEqual([]);
  expect(device.files().size).toBe(0);
  await tap('My requests');
  await see('You have not registered for a test');
});

test.each([
  ['the same account finds its draft', town => town.citizen, complaintText],
  ['another account does not', async town => withProfile(await town.aCitizen()), ''],
])('after a token expires, %s', async (_outcome, whoIn, text) => {
  const town = await aTown();
  const test = await town.submit('test');
  await openApp(town.citizen);
  await town.move(test, 'scheduled');
  await see(/is scheduled for/);
  await writeComplaint();
  await town.citizen.post('/auth/sign-out');
  device.toForeground();
  await see(/Your session has ended/);
  expect(shows(/is scheduled for/)).toBe(false);

  await signInAs((await whoIn(town)).user.mobile);
  await tap('Complaints');
  expect(await valueOf('What went wrong?')).toBe(text);
});

test('nothing of a staff queue is stored on the phone', async () => {
  const {officer, citizen, submit} = await aTown();
  const {ref} = await submit('test', {personName: 'Meena Kumari'});
  await openApp(officer);
  await tap('Test registrations', /^Meena Kumari/, 'Schedule', 'Confirm');
  await see(/^Scheduled for/);
  await settle();
  expect(everythingStored()).toContain(officer.user.mobile);
  expect(everythingStored()).not.toMatch(new RegExp(`Meena|${ref}|${citizen.user.mobile}`));
});
