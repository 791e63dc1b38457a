import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';
import {afterAll, beforeAll, beforeEach} from 'vitest';

import {Client} from './client';

export const failures = ['slow', 'down', 'refusing', 'redirecting'] as const;

interface Text {
  mobile: string;
  text: string;
  authorization?: string;
}

/** A stand-in for the state's SMS gateway. */
export function setUpSmsGateway() {
  const gateway = {
    mood: 'accepting' as 'accepting' | (typeof failures)[number],
    accepted: [] as Text[],
    /** The server reads these at each send, so `timeoutMs` can be cut for a slow gateway alone. */
    settings: {url: '', token: 'gateway-secret', timeoutMs: 0},
    become(mood: 'accepting' | (typeof failures)[number]) {
      gateway.mood = mood;
      gateway.settings.timeoutMs = mood === 'slow' ? 50 : 10_000;
    },
    lastCode: () => /\d{6}/.exec(gateway.accepted.at(-1)?.text ?? '')?.[0],
    async signIn(url: string, mobile: string) {
      const caller = new Client(url);
      await caller.post('/auth/code', {mobile});
      const {body} = await caller.post('/auth/verify', {mobile, code: gateway.lastCode()});
      return Object.assign(caller, body as object);
    },
  };

  const http = createServer(async (request, response) => {
    const {mood} = gateway;
    const sent = (await json(request).catch(() => null)) as Text;
    // A send that timed out may be read only after the mood has changed. Its hang-up follows it.
    await setImmediate().then(() => setImmediate());
    if (!request.socket.readable) return;
    if (mood === 'down') request.socket.destroy();
    if (mood === 'refusing') response.writeHead(402).end();
    if (mood === 'redirecting') response.writeHead(302, {location: '/elsewhere'}).end();
    if (mood === 'accepting') {
      gateway.accepted.push({...sent, authorization: request.headers.authorization});
      response.writeHead(202).end();
    }
  });

  beforeAll(async () => {
    await once(http.listen(0, '127.0.0.1'), 'listening');
    gateway.settings.url = `http://127.0.0.1:${(http.address() as AddressInfo).port}/send`;
  });
  beforeEach(() => {
    gateway.become('accepting');
    gateway.accepted.length = 0;
  });
  afterAll(() => {
    http.close().closeAllConnections();
  });
  return gateway;
}
