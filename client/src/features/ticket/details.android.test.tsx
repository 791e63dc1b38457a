import {crc32} from 'node:zlib';

import {
  addPhoto,
  aPicture,
  aTown,
  killApp,
  openApp,
  replacePickedPhoto,
  see,
  tap,
  writeComplaint,
} from '../../../spec/support/app';

test('a deactivated facility and district are still named, and the officer sees who complained', async () => {
  const {citizen, officer, admin, district, centre, submit} = await aTown();
  const {ref} = await submit('ticket', {facilityId: centre.id});
  await officer.change(`/facilities/${centre.id}`, {active: false});
  await admin.change(`/districts/${district.id}`, {active: false});
  await openApp(citizen);
  await tap('My requests', 'Tickets', ref);
  await see(centre.name);
  await see(district.name);

  await killApp();
  await openApp(officer);
  await tap('Questions and complaints', ref);
  await see('Asha Rao');
  await see(centre.name);
});

test('My requests opens on the tab with news, and a ticket reopens with no message', async () => {
  const {citizen, submit, move} = await aTown();
  const ticket = await submit('ticket');
  await openApp(citizen);
  await move(ticket, 'in_progress', 'resolved');
  await see(`${ticket.ref} is now: Resolved`);
  await tap('My requests', 'Complaint: Staff');
  await see(/until an officer closes it/);
  await tap('Reopen');
  await see('Reopened');
});

test('the receipt offers notifications of replies, and says that a picture has too many pixels', async () => {
  const vast = aPicture();
  vast.writeUInt32BE(12_000, 16);
  vast.writeUInt32BE(12_000, 20);
  vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
  await openApp((await aTown()).citizen);
  await writeComplaint();
  await addPhoto();
  replacePickedPhoto(vast);
  await tap('Submit');
  await see(/This picture has too many pixels/);
  await see(/^Get a notification when an officer replies/);
});
