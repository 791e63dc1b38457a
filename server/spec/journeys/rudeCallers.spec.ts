import {sql} from 'drizzle-orm';
import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {once} from 'node:events';
import {connect, type Socket} from 'node:net';
import {expect, onTestFinished, test, vi} from 'vitest';

import {aPicture} from '../factories/pictures';
import {setUpDistrict} from '../factories/state';
import {outcomeOf, pluck, tallyOf, times} from '../support/client';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);

async function aSocketSending(url: string, ...lines: string[]) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => {});
  onTestFinished(() => void socket.destroy());
  await once(socket.pause(), 'connect');
  if (lines.length > 0) socket.write([...lines, 'host: localhost', '', ''].join('\r\n'));
  return socket;
}

test("uploads that hang up after their headers free their account's slots", async () => {
  const path = `${(await here.submit('ticket')).path}/photo`;
  for (let count = 0; count < 10; count++) {
    const socket = await aSocketSending(
      server.url,
      `POST ${path} HTTP/1.1`,
      `authorization: Bearer ${here.citizen.token}`,
      'content-type: multipart/form-data; boundary=edge',
      'content-length: 1000',
    );
    await once(socket.end().resume(), 'close');
  }
  const picture = await aPicture().png().toBuffer();
  const fiveAtOnce = () => tallyOf(times(5, () => here.citizen.upload(path, 'photo', picture)));
  await expect.poll(fiveAtOnce, {timeout: 10_000}).toEqual({200: 5});
});

test('a list is sent in the encoding asked for, and a change shows in each at once', async () => {
  await server.context.store.db.execute(copiesOfCentre(10));
  for (const name of ['Aaa first name', 'Aaa second name']) {
    await here.officer.change(`/facilities/${here.centre.id}`, {name});
    for (const encoding of ['br', 'gzip', 'identity']) {
      const {headers, body} = await server.nobody.get('/facilities', {'accept-encoding': encoding});
      expect(headers.get('content-encoding') ?? 'identity').toBe(encoding);
      expect(headers.get('vary')).toBe('accept-encoding');
      expect(pluck(body.items, 'name')).toContain(name);
    }
  }
});

function copiesOfCentre(count: number) {
  return sql`insert into facilities
    select (jsonb_populate_record(centre, jsonb_build_object('id', gen_random_uuid(),
      'name', n || repeat('x', 2000)))).*
    from facilities centre, generate_series(1, ${count}::int) n`;
}

test('callers who never read share one copy of a list, and are cut off', async () => {
  await server.context.store.db.execute(copiesOfCentre(4000));
  const {length} = (await server.nobody.get('/facilities')).bytes;
  const held = () => process.memoryUsage().arrayBuffers + process.memoryUsage().heapUsed;

  await server.alongside({stallMs: 1000}, async ({url}) => {
    const serverEnds: Socket[] = [];
    const onAccept = (accepted: any) => serverEnds.push(accepted.socket);
    subscribe('net.server.socket', onAccept);
    onTestFinished(() => void unsubscribe('net.server.socket', onAccept));
    const before = held();
    const sockets = await Promise.all(
      times(100, index => aSocketSending(url, `GET /facilities?unused=${index} HTTP/1.1`)),
    );
    await Promise.all(sockets.map(socket => once(socket, 'readable')));
    expect(held() - before).toBeLessThan(10 * length);

    expect(serverEnds).toHaveLength(100);
    await vi.waitUntil(() => serverEnds.every(socket => socket.destroyed), {timeout: 12_000});
  });
});

test('a connection that says nothing is cut off, while a held poll is kept', async () => {
  const registration = await here.submit('test');
  await server.alongside({stallMs: 300}, async other => {
    const {answer} = await other.holdPoll(here.citizen.on(other.url));
    await once((await aSocketSending(other.url)).resume(), 'close');
    await here.move(registration, 'scheduled');
    expect(await outcomeOf(answer)).toBe(200);
  });
});
