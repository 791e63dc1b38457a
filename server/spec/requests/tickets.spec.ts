import {dayMs, hourMs, maxImageBytes} from '@covid-health/domain';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';

import {applyAllTimedTransitions} from '../../src/services/applyTimedTransitions';
import {aPicture} from '../factories/pictures';
import {aDistrict, setUpDistrict} from '../factories/state';
import {fieldErrorsIn, outcomeOf, tallyOf, times} from '../support/client';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const aResolvedTicket = async () =>
  here.move(await here.submit('ticket'), 'in_progress', 'resolved');
const reopen = {status: 'open'};

describe('a ticket', () => {
  test('needs ten characters, and a facility of its own district', async () => {
    const {centre} = await aDistrict(here.admin);
    const form = here.formOf('ticket', {text: 'Too short', facilityId: centre.id});
    expect(await fieldErrorsIn(here.citizen.post('/tickets', form))).toEqual({
      text: 'text_too_short',
      facilityId: 'facility_unknown',
    });
    expect((await here.submit('ticket', {facilityId: here.centre.id})).facilityId).toBe(
      here.centre.id,
    );
  });

  test('moves one state at a time', async () => {
    const {path} = await here.submit('ticket');
    expect(await outcomeOf(here.officer.patch(path, {status: 'resolved'}))).toBe('wrong_state');
    expect(await outcomeOf(here.citizen.patch(path, {status: 'in_progress'}))).toBe('forbidden');
  });

  test("awaits an answer after its resident's message, which reopens a resolved one", async () => {
    const ticket = await here.submit('ticket');
    const write = (by = here.citizen) => by.create(`${ticket.path}/replies`, {text: 'Any news?'});
    const awaits = async () => (await here.officer.read('/tickets')).items[0].awaitsAnswer;
    expect(await awaits()).toBe(false);
    await write();
    await here.move(ticket, 'in_progress');
    expect(await awaits()).toBe(true);
    await write(here.officer);
    expect(await awaits()).toBe(false);

    await here.move(ticket, 'resolved');
    expect((await write(here.officer)).status).toBe('resolved');
    const {timeline} = await write();
    expect(timeline.at(-1)).toMatchObject({from: 'resolved', to: 'open', note: 'Any news?'});
    expect(await awaits()).toBe(true);
  });

  test("takes replies both ways until it is closed, and only staff's make a push", async () => {
    const ticket = await here.submit('ticket');
    const replies = `${ticket.path}/replies`;
    const {answer} = await server.holdPoll(here.citizen);
    await here.citizen.create(replies, {text: 'Any news?'});
    const {pushes, cursor} = (await answer).body;
    expect(pushes).toEqual([]);
    const {timeline} = await here.officer.create(replies, {text: 'Tomorrow.'});
    expect(timeline.slice(1)).toMatchObject([
      {byRole: 'citizen'},
      {byRole: 'officer', note: 'Tomorrow.'},
    ]);
    expect((await here.citizen.read(`/requests/mine?since=${cursor}`)).pushes).toMatchObject([
      {kind: 'reply'},
    ]);

    expect(await fieldErrorsIn(here.citizen.post(replies, {text: 'x'.repeat(1001)}))).toEqual({
      text: 'note_too_long',
    });
    await here.move(ticket, 'in_progress', 'resolved', 'closed');
    const late = [here.citizen, here.officer].map(by => by.post(replies, {text: 'Hello?'}));
    expect(await tallyOf(late)).toEqual({wrong_state: 2});
  });

  test('takes 100 replies a day from its owner', async () => {
    const {path} = await here.submit('ticket');
    const reply = () => here.citizen.post(`${path}/replies`, {text: 'Hello?'});
    for (let count = 0; count < 97; count++) await reply();
    expect(await tallyOf(times(5, reply))).toEqual({201: 3, slow_down: 2});
    expect(await outcomeOf(here.officer.post(`${path}/replies`, {text: 'Yes'}))).toBe(201);
  });
});

describe('the reopening window', () => {
  test('a ticket resolved 8 days ago is closed and cannot be reopened', async () => {
    const {path} = await aResolvedTicket();
    await server.advance(8 * dayMs);
    expect(await outcomeOf(here.citizen.patch(path, reopen))).toBe('wrong_state');
    expect((await here.citizen.read(path)).status).toBe('closed');
  });

  test('is 168 hours from the latest resolving', async () => {
    const ticket = await aResolvedTicket();
    await server.advance(168 * hourMs - 1, here.officer);
    await here.citizen.change(ticket.path, reopen);
    await server.advance(hourMs);
    await here.move(ticket, 'in_progress', 'resolved');
    await server.advance(168 * hourMs - 1);
    expect((await here.citizen.read(ticket.path)).status).toBe('resolved');
    await server.advance(1);
    expect((await here.citizen.read(ticket.path)).status).toBe('closed');
  });

  test('its end is seen by a queue though no job has run', async () => {
    await aResolvedTicket();
    await server.advance(8 * dayMs, here.officer);
    expect(await here.officer.items('/tickets')).toMatchObject([{status: 'closed'}]);
  });

  test.each(['an idle poll', 'the job'])('its end reaches the phone through %s', async way => {
    await aResolvedTicket();
    await server.advance(168 * hourMs - 1);
    const {cursor} = await here.citizen.read('/requests/mine');
    const held = way === 'the job' ? await server.holdPoll(here.citizen) : null;
    await server.advance(1);
    if (held) await applyAllTimedTransitions(server.context.store);
    const {body} = await (held?.answer ?? here.citizen.get(`/requests/mine?since=${cursor}`));
    expect(body.pushes).toMatchObject([{from: 'resolved', to: 'closed'}]);
  });
});

describe('a photo', () => {
  const photoPath = async () => `${(await here.submit('ticket')).path}/photo`;

  test('is kept smaller and upright, without where it was taken', async () => {
    const path = await photoPath();
    const taken = await aPicture(3200, 1600)
      .withMetadata({orientation: 6})
      .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '26/1 54/1 0/1'}})
      .jpeg()
      .toBuffer();
    expect(await outcomeOf(here.officer.get(path))).toBe('not_found');
    expect((await here.citizen.upload(path, 'photo', taken)).body).toMatchObject({
      version: 2,
      photoKey: expect.any(String),
    });
    const {bytes, headers} = await here.officer.get(path);
    const {width, height, exif} = await sharp(bytes).metadata();
    expect([width, height, exif, headers.get('cache-control')]).toEqual([
      800,
      1600,
      undefined,
      'no-store',
    ]);
  });

  test('is added only by the owner, and shown only to the owner and staff', async () => {
    const [path, png] = [await photoPath(), await aPicture().png().toBuffer()];
    const there = await aDistrict(here.admin);
    await here.citizen.upload(path, 'photo', png);
    const calls = [
      here.officer.upload(path, 'photo', png),
      there.citizen.upload(path, 'photo', png),
      there.officer.get(path),
      there.citizen.get(path),
    ];
    expect(await tallyOf(calls)).toEqual({forbidden: 4});
  });

  test('may be exactly 5 MB, and no larger', async () => {
    const [path, jpeg] = [await photoPath(), await aPicture().jpeg().toBuffer()];
    const ofSize = (size: number) =>
      outcomeOf(here.citizen.upload(path, 'photo', Buffer.concat([jpeg], size)));
    expect(await ofSize(maxImageBytes + 1)).toBe('too_large');
    expect(await ofSize(2 * maxImageBytes)).toBe('too_large');
    expect(await ofSize(maxImageBytes)).toBe(200);
  });

  test('is refused by its content, and the ticket stands', async () => {
    const path = await photoPath();
    const send = (file: Buffer | string, field = 'photo') =>
      outcomeOf(here.citizen.upload(path, field, file));
    const vast = await aPicture().jpeg().toBuffer();
    const sizeAt = vast.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    vast.writeUInt16BE(11_000, sizeAt);
    vast.writeUInt16BE(11_000, sizeAt + 2);
    expect(await send(vast)).toBe('too_large');
    for (const file of [
      'Plain text',
      '',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ]) {
      expect(await send(file)).toBe('not_an_image');
    }
    expect(await send(vast, 'other')).toBe('invalid');
    expect(await outcomeOf(here.citizen.post(path, {}))).toBe('unreadable');
    const cutShort = '--b\r\ncontent-disposition: form-data; name="photo"; filename="a"\r\n\r\nabc';
    const call = here.citizen.post(path, cutShort, {
      'content-type': 'multipart/form-data; boundary=b',
    });
    expect(await outcomeOf(call)).toBe('unreadable');
    expect((await here.citizen.read('/requests/mine')).tickets).toMatchObject([
      {photoKey: null, version: 1},
    ]);
  });
});
