import {once} from 'node:events';
import {connect, createServer, type AddressInfo} from 'node:net';
import {describe, expect, onTestFinished, test, vi} from 'vitest';

import {connectPostgres} from '../../src/db/postgres';
import {aState} from '../factories/state';
import {outcomeOf, tallyOf, times} from '../support/client';
import {aPlace, postgresUrl, runOnPostgres} from '../support/databases';
import {aServerOn} from '../support/testServer';

/** A link to PostgreSQL that can go silent, as a pulled cable does, without closing. */
async function aCableTo(databaseUrl: string) {
  const address = new URL(databaseUrl);
  const [port, host] = [Number(address.port || 5432), address.hostname];
  const cable = {url: '', isPulled: false, isListenerCut: false};
  const listening = new Set<unknown>();
  const relay = createServer(near => {
    const far = connect(port, host);
    let isFirstListener = false;
    near.on('data', bytes => {
      if (!bytes.includes('listen ') || listening.has(near)) return;
      isFirstListener = listening.add(near).size === 1;
    });
    const isSilent = () => cable.isPulled || (cable.isListenerCut && isFirstListener);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      from.on('data', bytes => isSilent() || to.write(bytes));
      from.on('error', () => to.destroy()).on('close', () => to.destroy());
    }
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  address.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return Object.assign(cable, {url: address.href});
}

describe.runIf(postgresUrl)('a PostgreSQL that hangs', {timeout: 60_000}, () => {
  test('gets calls a 503, more of them than there are connections, and then recovers', async () => {
    const cable = await aCableTo((await aPlace()).databaseUrl ?? '');
    const server = await aServerOn(cable.url);
    const here = await aState(server.url);
    const {path} = await here.submit('test');

    cable.isPulled = true;
    const calls = times(10, () => [
      server.nobody.get('/health'),
      here.register(),
      here.officer.patch(path, {status: 'cancelled'}),
    ]);
    expect(await tallyOf(calls.flat())).toEqual({unavailable: 30});

    cable.isPulled = false;
    const {answer} = await server.holdPoll(here.citizen);
    await here.officer.change(path, {status: 'cancelled'});
    expect((await answer).body.pushes).toHaveLength(1);
  });

  test('only on the connection that listens has it replaced before a poll runs out', async () => {
    const cable = await aCableTo((await aPlace()).databaseUrl ?? '');
    const server = await aServerOn(cable.url);
    const here = await aState(server.url);
    const {path} = await here.submit('test');
    const {answer} = await server.holdPoll(here.citizen);

    cable.isListenerCut = true;
    await here.officer.change(path, {status: 'cancelled'});
    expect((await vi.waitFor(() => answer, {timeout: 15_000})).body.pushes).toHaveLength(1);
    expect(server.logLines.join()).toContain('wakes held polls was lost');
  });

  test('on a lock is left with no abandoned queries, which would pile up and write late', async () => {
    const {databaseUrl = ''} = await aPlace();
    const here = await aState((await aServerOn(databaseUrl)).url);
    const {path} = await here.submit('test');
    const other = await connectPostgres(databaseUrl);
    onTestFinished(other.close);

    await other.transaction(async tx => {
      await tx.execute('select from users for update');
      const calls = [here.register(), here.officer.patch(path, {status: 'cancelled'})];
      expect(await tallyOf(calls)).toEqual({unavailable: 2});
      expect(
        await runOnPostgres(`select query from pg_stat_activity
          where wait_event_type = 'Lock' and datname = '${new URL(databaseUrl).pathname.slice(1)}'`),
      ).toEqual([]);
    });
    expect((await here.citizen.read('/requests/mine')).tests).toMatchObject([
      {status: 'submitted'},
    ]);
    expect(await outcomeOf(here.register())).toBe(201);
  });
});
