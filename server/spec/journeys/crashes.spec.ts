import {existsSync} from 'node:fs';
import {expect, test, vi} from 'vitest';

import {inOneTransaction} from '../../src/db/open';
import {aState} from '../factories/state';
import {Client, outcomeOf} from '../support/client';
import {aCluster} from '../support/cluster';
import {aPlace, postgresUrl} from '../support/databases';
import {runCommand, startProcess} from '../support/processes';
import {Rush, registrationsPerRush} from '../support/rush';

const momentIn = (round: number) => 2 + ((round * 5) % (registrationsPerRush - 6));

test(
  '20 rounds of kill -9 lose nothing answered, and leave nothing half done',
  {timeout: 600_000},
  async () => {
    const place = await aPlace();
    if (!postgresUrl) {
      const firstStart = runCommand('start', place.env);
      const isUnderWay = () =>
        ['postgres', 'postgres.new'].some(name => existsSync(`${place.dataDir}/${name}/base`));
      await vi.waitUntil(isUnderWay, {timeout: 60_000, interval: 2});
      await firstStart.stop('SIGKILL');
    }

    let server = await startProcess(place.env);
    const rush = new Rush(await aState(server.url));
    for (let round = 0; round < 20; round++) {
      await rush.run(server.url, momentIn(round), () => server.stop('SIGKILL'));
      server = await startProcess(place.env);
    }
    await rush.retryUnanswered(server.url);
    await server.stop('SIGKILL');

    expect(rush.interruptions).toBeGreaterThan(20);
    await inOneTransaction(place, tx => rush.expectAllKeptIn(tx));
  },
);

test.runIf(postgresUrl)(
  'nor does PostgreSQL crashing under a server, which recovers unaided',
  {timeout: 240_000},
  async () => {
    const cluster = await aCluster();
    const {url} = await startProcess({DATABASE_URL: cluster.url});
    const health = () => outcomeOf(new Client(url).get('/health'));
    const rush = new Rush(await aState(url));
    for (let round = 0; round < 4; round++) {
      await rush.run(url, momentIn(round), cluster.crash);
      expect(await health()).toBe('unavailable');
      await cluster.start();
      expect(await health()).toBe(200);
    }
    await rush.retryUnanswered(url);

    expect(rush.interruptions).toBeGreaterThan(0);
    await inOneTransaction({databaseUrl: cluster.url, dataDir: ''}, tx => rush.expectAllKeptIn(tx));
  },
);
