import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';

import type {Listener} from './database';

const reconnectMs = 500;
const heartbeatMs = 3000;

/** Resolves, once it is listening, to the function that stops it. */
export async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  const listen = `listen ${pg.escapeIdentifier(channel)}`;
  const stopping = new AbortController();
  let client: pg.Client;
  let lost: AbortController;
  // `end` would wait for a goodbye, which a silent connection never sends.
  const hangUp = (): void => void client.connection.stream.destroy();

  const connect = async (): Promise<void> => {
    const ofThisClient = new AbortController();
    lost = ofThisClient;
    client = new pg.Client({...config, query_timeout: heartbeatMs})
      .on('error', () => ofThisClient.abort())
      .on('notification', ({payload}) => listener.onMessage(payload ?? ''));
    await client.connect();
    await client.query(listen);
  };

  /** A firewall or a failover can drop a connection without a word, so it is asked again. */
  const untilLost = async (): Promise<never> => {
    for (;;) {
      await sleep(heartbeatMs, undefined, {signal: lost.signal});
      await client.query(listen);
    }
  };

  const reconnected = async (): Promise<boolean> => {
    while (await sleep(reconnectMs, true, {signal: stopping.signal}).catch(() => false)) {
      if (await connect().then(() => true, hangUp)) return true;
    }
    return false;
  };

  const watch = async (): Promise<void> => {
    for (;;) {
      await untilLost().catch(hangUp);
      if (!stopping.signal.aborted) listener.onLost();
      if (!(await reconnected())) return;
      listener.onReconnect();
    }
  };

  await connect();
  const watching = watch();
  return () => {
    stopping.abort();
    hangUp();
    return watching;
  };
}
