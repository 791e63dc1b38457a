import fc from 'fast-check';
import {expect, test} from 'vitest';

import {spoilings} from '../factories/badInput';
import {routeTable, routesOf, send} from '../factories/routes';
import {setUpDistrict} from '../factories/state';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);

const seed = Number(process.env.BAD_INPUT_SEED ?? 2021);
const callsPerRoute = Number(process.env.BAD_INPUT_CALLS ?? 40);

test.for(routeTable)(
  '%s never fails, whatever it is sent',
  {timeout: 120_000},
  async ([route, allowed, make]) => {
    const entry = (await routesOf(server.nobody))[route];
    const caller = () => (allowed.includes('owner') ? here.citizen : here.admin);
    let sound = (await make?.(here)) ?? {};
    for (let index = 0; index < callsPerRoute; index++) {
      const [spoiling] = fc.sample(spoilings(sound, entry), {
        seed: seed * 10_000 + index,
        numRuns: 1,
        unbiased: true,
      });
      const {status} = await send(caller(), route, {...sound, ...spoiling}, spoiling.headers);
      expect(status, JSON.stringify([spoiling, server.logLines.at(-1)])).toBeLessThan(500);

      // A write that got through may have used up its record, or the citizen's allowance.
      if (status < 300 && !route.startsWith('GET')) {
        await server.advance(1000);
        here.citizen = await here.aCitizen();
        sound = (await make?.(here)) ?? {};
      }
    }
  },
);
