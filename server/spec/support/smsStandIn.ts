import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';
import {afterAll, beforeAll, beforeEach} from 'vitest';

import {Client} from './client';

export const failures = [
  'slow',
  'down',
  'refusing',
  'redirecting',
  'unreachable',
  'timingOut',
] as const;

interface Text {
  mobile: string;
  text: string;
  template: string;
  variables: string[];
  language: string;
  authorization?: string;
}

/** A stand-in for the state's SMS gateway. */
export function setUpSmsGateway() {
  const urls = {open: '', closed: ''};
  const gateway = {
    mood: 'accepting' as 'accepting' | (typeof failures)[number],
    accepted: [] as Text[],
    /** Whatever it then answered. */
    received: [] as Text[],
    /** The server reads these at each send, so a mood can change them. */
    settings: {url: '', token: 'gateway-secret', timeoutMs: 0},
    become(mood: 'accepting' | (typeof failures)[number]) {
      gateway.mood = mood;
      gateway.settings.timeoutMs = mood === 'slow' ? 200 : 10_000;
      gateway.settings.url = mood === 'unreachable' ? urls.closed : urls.open;
    },
    lastCode: () => /\d{6}/.exec(gateway.received.at(-1)?.text ?? '')?.[0],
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
    if (sent) gateway.received.push(sent);
    // A send that timed out may be read only after the mood has changed. Its hang-up follows it.
    await setImmediate().then(() => setImmediate());
    if (!request.socket.readable) return;
    if (mood === 'down') request.socket.destroy();
    if (mood === 'refusing') response.writeHead(402).end();
    if (mood === 'timingOut') response.writeHead(504).end();
    if (mood === 'redirecting') response.writeHead(302, {location: '/elsewhere'}).end();
    if (mood === 'accepting') {
      gateway.accepted.push({...sent, authorization: request.headers.authorization});
      response.writeHead(202).end();
    }
  });

  beforeAll(async () => {
    const listen = async () => {
      await once(http.listen(0, '127.0.0.1'), 'listening');
      return `http://127.0.0.1:${(http.address() as AddressInfo).port}/send`;
    };
    urls.closed = await listen();
    await once(http.close(), 'close');
    urls.open = await listen();
    gateway.become('accepting');
  });
  beforeEach(() => {
    gateway.become('accepting');
    gateway.accepted.length = 0;
    gateway.received.length = 0;
  });
  afterAll(() => {
    http.close().closeAllConnections();
  });
  return gateway;
}
