import {afterAll, beforeAll, beforeEach, onTestFinished, vi} from 'vitest';

import {Client} from './client';
import {openFreshDatabase} from './databases';
import {resetDatabase} from './reset';
import {clockIn} from '../../src/clock';
import type {Context} from '../../src/context';
import type {Database} from '../../src/db/database';
import {openPostgres} from '../../src/db/postgres';
import {createLog} from '../../src/log';
import {createContext, listen, type Listening} from '../../src/server';
import {readSettings, type Settings} from '../../src/settings';

/** Every test starts at this time in India, and the clock stands still until it is moved. */
export const today = '2021-05-10';
export const tomorrow = '2021-05-11';
const startTime = `${today}T10:00`;

export class TestServer {
  nowMs = 0;
  logLines: string[] = [];
  context!: Context;
  private listening!: Listening;

  constructor() {
    this.setTime(startTime);
  }

  get url() {
    return this.listening.url;
  }

  get nobody() {
    return new Client(this.url);
  }

  setTime(inIndia: string) {
    this.nowMs = Date.parse(`${inIndia}+05:30`);
  }

  /** Staff sessions last a day, so those who are named sign in again. */
  async advance(ms: number, ...callers: Client[]) {
    this.nowMs += ms;
    for (const caller of callers) await caller.signIn();
  }

  /** No jobs run by themselves, so a test decides when each does. */
  async start(database: Database, overrides: Partial<Settings> = {}) {
    const settings = {...readSettings({PORT: '0'}), ...overrides};
    const clock = clockIn(settings.timeZone, () => this.nowMs);
    const log = createLog({write: line => this.logLines.push(line)});
    this.context = await createContext({settings, database, clock, log});
    this.listening = await listen(this.context);
    return this;
  }

  stop() {
    return this.listening.close();
  }

  /** Runs another server, with other settings, on the same database and time. */
  async alongside(overrides: Partial<Settings>, work: (other: TestServer) => Promise<void>) {
    const other = Object.assign(new TestServer(), {nowMs: this.nowMs});
    await other.start(this.context.store, overrides);
    await work(other).finally(() => other.stop());
  }

  /** Resolves, with the answer still to come, once the server is holding the poll. */
  async holdPoll(caller: Client) {
    const {cursor} = await caller.read('/requests/mine');
    const subscribe = vi.spyOn(this.context.wakeups, 'subscribe').mockClear();
    const answer = caller.get(`/requests/mine?since=${cursor}&wait=25`);
    await vi.waitUntil(() => subscribe.mock.calls.length > 0, {timeout: 15_000, interval: 5});
    // Any look after subscribing is over by the time that a later call has been answered.
    await caller.read('/me');
    return {answer};
  }
}

export async function aServerOn(databaseUrl: string) {
  const server = await new TestServer().start(await openPostgres(databaseUrl));
  onTestFinished(() => server.stop().then(server.context.store.close));
  return server;
}

/** One server for the file, taken back to a first start before each test. */
export function setUpServer(overrides: () => Partial<Settings> = () => ({})) {
  const server = new TestServer();
  beforeAll(async () => {
    await server.start(await openFreshDatabase(), overrides());
  });
  beforeEach(async () => {
    server.setTime(startTime);
    server.logLines.length = 0;
    await resetDatabase(server.context);
  });
  afterAll(async () => {
    await server.stop();
    await server.context.store.close();
  });
  return server;
}
