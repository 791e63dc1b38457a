import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

// The server's own factories, which were written for Vitest and its clock.
jest.doMock('vitest', () => ({expect: value => expect(value)}));
jest.doMock('@faker-js/faker/locale/en_IN', () => hostNode.faker);
jest.doMock('../../../server/spec/support/testServer', () => ({today: '2021-05-10'}));

export const {aDistrict, aState} = require('../../../server/spec/factories/state');
export const {
  aMobile,
  districtForm,
  facilityForm,
} = require('../../../server/spec/factories/forms');
export const {Client, times} = require('../../../server/spec/support/client');

const startMs = Date.parse('2021-05-10T10:00+05:30');

/** Each test starts on Monday 10 May 2021 at 10:00 in India, so the phone's clock is always wrong. */
export const server = {
  url: hostNode.server.url as string,
  reset: () => hostNode.server.tell({reset: true, advanceMs: startMs - Date.now()}),
  advance: (advanceMs: number) => hostNode.server.tell({advanceMs}),
  /** Resolves to a function that restores this backup, once. */
  async backUp() {
    const folder = await mkdtemp(join(tmpdir(), 'covid-health-'));
    const file = join(folder, 'backup.gz');
    await hostNode.server.tell({backUp: file});
    return () => hostNode.server.tell({restore: file}).finally(() => rm(folder, {recursive: true}));
  },
  signIn: (mobile: string) => new Client(server.url).signIn(mobile),
  admin: () => server.signIn('9000000000'),
};

export async function withProfile(citizen, homeDistrictId = null, name = 'Asha Rao') {
  citizen.user = await citizen.change('/me', {name, age: 34, gender: 'female', homeDistrictId});
  return citizen;
}

/** A district with an officer, a test centre, and Asha Rao who lives there. */
export async function aTown() {
  const town = await aState(server.url);
  await withProfile(town.citizen, town.district.id);
  const mine = () => town.citizen.read('/requests/mine');
  const aFacility = (overrides = {}, districtId = town.district.id) =>
    town.admin.create('/facilities', facilityForm(districtId, overrides));
  const changeCentre = change => town.officer.change(`/facilities/${town.centre.id}`, change);
  const read = ({path}) => town.officer.read(path);
  const aScheduledTest = async (answers = {}, by = town.citizen) =>
    town.move(await town.submit('test', answers, by), 'scheduled');
  /** From an account of its own, its `owner`, so that no limit is reached. */
  const aStrangersScheduledTest = async (answers = {}) => {
    const owner = await town.aCitizen();
    return {...(await aScheduledTest(answers, owner)), owner};
  };
  return {...town, mine, aFacility, changeCentre, read, aScheduledTest, aStrangersScheduledTest};
}

/** A fresh one before each test. */
export function setUpTown() {
  const town = {};
  beforeEach(async () => {
    Object.assign(town, await aTown());
  });
  return town;
}
