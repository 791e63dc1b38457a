// What lies between the app and the server, and the ways in which it goes wrong.
import {Platform} from 'react-native';

import {phoneFetch} from './fakes/network';

type Interceptor = (reachServer: () => Promise<Response>, signal: AbortSignal) => Promise<Response>;

const appsAddress = process.env.EXPO_PUBLIC_SERVER_URL;
let planned: {pattern: RegExp; interceptor: Interceptor; times: number}[] = [];
let calls: {line: string; body: unknown; status?: number; ended: boolean}[] = [];

globalThis.fetch = async (url, init) => {
  if (!String(url).startsWith(appsAddress)) return hostNode.webApis.fetch(url, init);
  const path = String(url).slice(appsAddress.length);
  const call = {line: `${init.method ?? 'GET'} ${path}`, body: init.body, ended: false};
  calls.push(call);
  const reachServer = () => phoneFetch(hostNode.server.url + path, init);
  const plan = planned.find(({pattern, times}) => times > 0 && pattern.test(call.line));
  if (plan) plan.times -= 1;
  try {
    const response = await (plan ? plan.interceptor(reachServer, init.signal) : reachServer());
    Object.assign(call, {status: response.status});
    return response;
  } finally {
    call.ended = true;
  }
};

function plan(pattern: RegExp, interceptor: Interceptor, times = 1) {
  planned.push({pattern, interceptor, times});
}

/** Patterns match a call's method and path, such as `POST /tickets`. */
export const network = {
  calls: (pattern = /./) => calls.filter(({line}) => pattern.test(line)),
  isQuiet: () => calls.every(({line, ended}) => ended || line.includes('wait=')),
  forgetCalls: () => void (calls = []),
  reset: () => void (planned = []),

  loseReply: (pattern: RegExp) =>
    plan(pattern, async reachServer => {
      await reachServer();
      throw new TypeError('Network request failed');
    }),
  /** Half of the body comes. Expo's `fetch` then fails on iOS, and on Android says that was all. */
  cutOffReply: (pattern: RegExp) =>
    plan(pattern, async reachServer => {
      const response = await reachServer();
      const whole = await response.arrayBuffer();
      const headers = new Headers(response.headers);
      // Expo takes it off any reply that it decompresses.
      headers.delete('content-length');
      async function* half() {
        yield new Uint8Array(whole, 0, whole.byteLength >> 1);
        if (Platform.OS === 'ios') throw new TypeError('The network connection was lost.');
      }
      return new Response(half(), {status: response.status, headers});
    }),
  dropCall: (pattern: RegExp) =>
    plan(pattern, () => Promise.reject(new TypeError('Network request failed'))),
  /** The app hears of a failure at once, and the call reaches the server on `arrive`. */
  strayCall(pattern: RegExp) {
    const call = {arrive: null};
    plan(pattern, async reachServer => {
      call.arrive = reachServer;
      throw new TypeError('Network request failed');
    });
    return call;
  },
  answer502: (pattern: RegExp, times?: number) =>
    plan(pattern, async () => new Response('<h1>Bad gateway</h1>', {status: 502}), times),
  neverAnswer: (pattern: RegExp) =>
    plan(
      pattern,
      (_reachServer, signal) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    ),
  /** The server answers at once, and the app hears on `deliver`. */
  delayReply(pattern: RegExp) {
    const reply = {body: null, deliver: null};
    const delivered = new Promise(resolve => (reply.deliver = resolve));
    plan(pattern, async reachServer => {
      const response = await reachServer();
      reply.body = await response.text();
      await delivered;
      return new Response(reply.body || null, response);
    });
    return reply;
  },
};
