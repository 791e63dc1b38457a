import {dayMs} from '@covid-health/domain';
import {randomBytes} from 'node:crypto';

import {
  addPhoto,
  aTown,
  controls,
  device,
  fill,
  inView,
  killApp,
  network,
  openApp,
  restartApp,
  see,
  server,
  tap,
  until,
  valueOf,
  writeComplaint,
} from '../../../spec/support/app';

test('a photo over 5 MB is refused, and one that fails to arrive is retried alone', async () => {
  const {citizen, mine} = await aTown();
  await openApp(citizen);
  await writeComplaint();
  const raw = {width: 1400, height: 1400, channels: 3};
  const noise = await hostNode
    .sharp()(randomBytes(1400 * 1400 * 3), {raw})
    .png()
    .toBuffer();
  device.setPhotoToPick(noise);
  await tap('Add a photo');
  await see(/larger than 5 MB/);
  await addPhoto();
  await restartApp();
  const kept = [...device.files().values()].map(file => hostNode.sharp()(file).metadata());
  expect(await Promise.all(kept)).toMatchObject([{width: 48}]);
  await tap('Complaints');

  network.answer502(/POST .*photo/);
  await tap('Submit');
  await see(/^Your message was received, but its photo was not/);
  await tap('Send the photo again');
  await until(async () =>
    expect((await mine()).tickets).toMatchObject([{photoKey: expect.any(String)}]),
  );
  expect(network.calls(/^POST \/tickets$/)).toHaveLength(1);
  await tap('Complaint: Beds');
  await until(() =>
    expect(inView().getByLabelText('Photo').props.source.uri).toMatch(/^data:image/),
  );
  await restartApp();
  expect(device.files().size).toBe(0);
});

test('replies go both ways, and a resolved ticket is reopened', async () => {
  const {citizen, officer, submit} = await aTown();
  const ticket = await submit('ticket');
  await openApp(officer);
  await tap('Questions and complaints', ticket.ref);
  await fill({'Reply to the resident': 'We have mended it'});
  await tap('Send');
  await see('We have mended it');
  await tap('Start work', 'Confirm', 'Mark resolved', 'Confirm');
  await see(`${ticket.ref} is now: Resolved`);

  await killApp();
  await openApp(citizen);
  await tap('My requests', 'Tickets', ticket.ref);
  await see('We have mended it');
  await fill({'Add a message': 'It is broken again'});
  expect(controls('Send')).toEqual([]);
  await tap('Reopen');
  await see('Reopened');
  await see('It is broken again');
  await until(async () => expect(await valueOf('Add a message')).toBe(''));
});

test('a ticket resolved 8 days ago is closed and cannot be reopened', async () => {
  const {citizen, submit, move} = await aTown();
  const ticket = await move(await submit('ticket'), 'in_progress', 'resolved');
  await openApp(citizen);
  await killApp();
  await server.advance(8 * dayMs);
  // The phone has yet to hear, and still offers to reopen it.
  network.neverAnswer(/requests\/mine/);
  await openApp();
  await tap('My requests', 'Tickets', ticket.ref, 'Reopen');
  await see(/^This is closed and cannot be reopened/);
  expect(controls('Reopen')).toEqual([]);
  expect((await citizen.read(ticket.path)).status).toBe('closed');
});
