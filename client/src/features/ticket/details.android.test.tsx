import {readFileSync} from 'node:fs';
import {crc32} from 'node:zlib';

import {aTown, device, fill, killApp, openApp, see, tap} from '../../../spec/support/app';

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
  const picture = readFileSync(`${__dirname}/../../../assets/favicon.png`);
  const vast = Buffer.from(picture);
  vast.writeUInt32BE(12_000, 16);
  vast.writeUInt32BE(12_000, 20);
  vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
  await openApp((await aTown()).citizen);
  await tap('Complaints', 'Beds');
  await fill({'What went wrong?': 'The ward had no drinking water'});
  device.setPhotoToPick(picture);
  await tap('Add a photo');
  await see('Remove the photo');
  // A phone would have shrunk it. A browser sends it as it is.
  for (const uri of device.files().keys()) device.files().set(uri, vast);
  await tap('Submit');
  await see(/This picture has too many pixels/);
  await see(/^Get a notification when an officer replies/);
});
