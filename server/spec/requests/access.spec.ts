import {expect, test} from 'vitest';

import {updateUser} from '../../src/models/users';
import {aMobile, districtForm} from '../factories/forms';
import {everyone, routeTable, routesOf, send, type Who} from '../factories/routes';
import {setUpDistrict} from '../factories/state';
import type {Answer, Client} from '../support/client';
import {contentsOf} from '../support/contents';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);

async function anOfficerOf(districtId: string) {
  const {mobile} = await here.admin.create('/officers', {mobile: aMobile(), districtId});
  return server.nobody.signIn(mobile);
}

const callers: Record<Who, () => Client | Promise<Client>> = {
  nobody: () => server.nobody,
  owner: () => here.citizen,
  otherCitizen: () => here.aCitizen(),
  officer: () => here.officer,
  otherOfficer: async () => anOfficerOf((await here.admin.create('/districts', districtForm())).id),
  removedOfficer: async () => {
    const officer = await anOfficerOf(here.district.id);
    await here.admin.delete(`/officers/${officer.user.id}`);
    return officer.signIn();
  },
  unconfirmedOfficer: async () => {
    const officer = await anOfficerOf(here.district.id);
    await updateUser(server.context.store.db, officer.user.id, {confirmed: false});
    return officer;
  },
  admin: () => here.admin,
};

/** A bulk move answers 200, and refuses each of its ids by itself. */
function verdictOf({status, body, outcome}: Answer) {
  return status < 300 ? (body.refused?.[0]?.code ?? 'allowed') : outcome;
}

test('the table has every route', async () => {
  expect(new Set(routeTable.map(([route]) => route))).toEqual(
    new Set(Object.keys(await routesOf(server.nobody))),
  );
});

test.for(routeTable)('%s is for %j', async ([route, allowed, make, othersGet]) => {
  const needsToken = !othersGet || allowed.includes('owner');
  const refused = everyone.filter(who => !allowed.includes(who));
  const outsiders = await Promise.all(refused.map(who => callers[who]()));
  const call = (await make?.(here)) ?? {};
  const contents = () => server.context.store.transaction(contentsOf);
  const before = await contents();
  const answers = await Promise.all(outsiders.map(caller => send(caller, route, call)));
  expect(answers.map((answer, index) => [refused[index], verdictOf(answer)])).toEqual(
    refused.map(who => [
      who,
      who === 'nobody' && needsToken ? 'signed_out' : (othersGet ?? 'forbidden'),
    ]),
  );
  for (const {status, body} of answers.filter(({status}) => status >= 400)) {
    expect(Object.keys(body), String(status)).toEqual(['status', 'title', 'code', 'detail']);
  }
  expect(await contents()).toEqual(before);

  for (const who of allowed) {
    here.citizen = await here.aCitizen();
    const answer = await send(await callers[who](), route, (await make?.(here)) ?? {});
    expect([who, verdictOf(answer)]).toEqual([who, 'allowed']);
  }
});
