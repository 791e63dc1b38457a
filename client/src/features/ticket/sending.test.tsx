import {maxTransferMs} from '@covid-health/domain';

import {
  addPhoto,
  complaintText,
  control,
  fill,
  network,
  openApp,
  see,
  seeNo,
  setOnline,
  settle,
  setUpTown,
  tap,
  timers,
  until,
  valueOf,
  writeComplaint,
} from '../../../spec/support/app';

const creating = /^POST \/tickets$/;
const town = setUpTown();

const photoArrives = () =>
  until(async () =>
    expect((await town.mine()).tickets).toMatchObject([
      {text: complaintText, photoKey: expect.any(String)},
    ]),
  );

test('a complaint corrected after a send that never arrived is filed as corrected', async () => {
  await openApp(town.citizen);
  await writeComplaint();
  network.dropCall(creating);
  await tap('Submit');
  await control('Retry');
  await fill({'What went wrong?': 'The ward had no oxygen'});
  await tap('Submit');
  await see(/^Sent\. We will tell you/);
  expect((await town.mine()).tickets).toMatchObject([{text: 'The ward had no oxygen'}]);
});

test('a complaint whose form was left on a slow link is told of, and its photo follows', async () => {
  await openApp(town.citizen);
  await writeComplaint();
  await addPhoto();
  const reply = network.delayReply(creating);
  await tap('Submit');
  await until(() => expect(reply.body).toContain('ref'));
  await tap('Back');
  reply.deliver();
  await photoArrives();
  await tap('Complaints');
  await see(`What you submitted earlier did arrive, as ${JSON.parse(reply.body).ref}.`);
  expect(await valueOf('What went wrong?')).toBe('');
  await tap('Open that request');
  await see(complaintText);
  await seeNo(/did arrive/);
});

test('a form reopened before its slow reply says that it arrived, and keeps no draft', async () => {
  await openApp(town.citizen);
  await writeComplaint();
  const reply = network.delayReply(creating);
  await tap('Submit');
  await until(() => expect(reply.body).toContain('ref'));
  await tap('Back', 'Complaints');
  await see(/^Sent\. We will tell you/);
  await see(JSON.parse(reply.body).ref);
  reply.deliver();
  await settle();
  await tap('Back', 'Complaints');
  expect(await valueOf('What went wrong?')).toBe('');
  expect((await town.mine()).tickets).toHaveLength(1);
});

test('a photo that was left going up is marked in the list, and sent on reconnecting', async () => {
  await openApp(town.citizen);
  await writeComplaint();
  await addPhoto();
  network.neverAnswer(/POST .*photo/);
  await tap('Submit');
  await until(() => expect(network.calls(/POST .*photo/)).toHaveLength(1));
  await tap('Back');
  timers.hurry(15_000 + maxTransferMs);
  await tap('My requests', 'Tickets');
  await see('Photo not sent yet');
  await tap('Back');
  await setOnline(false);
  await setOnline(true);
  await photoArrives();
});

test('a corrected reply is sent as corrected, and one that had arrived is not sent twice', async () => {
  const {citizen, submit} = town;
  const ticket = await submit('ticket');
  const timeline = async () => JSON.stringify((await citizen.read(ticket.path)).timeline);
  const sendThenCorrect = async (first, second) => {
    await fill({'Add a message': first});
    await tap('Send');
    await control('Retry');
    await fill({'Add a message': second});
    await tap('Send');
  };
  await openApp(citizen);
  await tap('My requests', 'Tickets', ticket.ref);
  network.dropCall(/replies/);
  await sendThenCorrect('Ward 16', 'Ward 61');
  await until(async () => expect(await valueOf('Add a message')).toBe(''));
  expect((await timeline()).match(/Ward \d+/g)).toEqual(['Ward 61']);

  network.loseReply(/replies/);
  await sendThenCorrect('Bed 1', 'Bed 2');
  await see(/^Your earlier message did arrive/);
  expect((await timeline()).match(/Bed \d/g)).toEqual(['Bed 1']);
  await tap('Send this as well');
  await until(async () => expect((await timeline()).match(/Bed \d/g)).toEqual(['Bed 1', 'Bed 2']));
});
