import {requestPaths, type RequestKind} from '@covid-health/domain';
import {beforeEach} from 'vitest';

import {aMobile, declarationForm, districtForm, facilityForm, testForm, ticketForm} from './forms';
import {Client} from '../support/client';

export const tests = requestPaths.test;

type SignIn = (url: string, mobile: string) => Promise<Client>;

const withStandInCode: SignIn = (url, mobile) => new Client(url).signIn(mobile);

/** A district with an officer, a test centre and a citizen, all made over HTTP. */
export async function aDistrict(admin: Client, signIn = withStandInCode) {
  const district = await admin.create('/districts', districtForm());
  const {mobile} = await admin.create('/officers', {mobile: aMobile(), districtId: district.id});
  const officer = await signIn(admin.url, mobile);
  const centre = await officer.create('/facilities', facilityForm(district.id));
  const aCitizen = () => signIn(admin.url, aMobile());
  const citizen = await aCitizen();

  const formOf = (kind: RequestKind, overrides = {}) =>
    ({test: testForm, declaration: declarationForm, ticket: ticketForm})[kind](
      kind === 'test' ? centre.id : district.id,
      overrides,
    );
  /** The record, with the `path` that it is found at. */
  const submit = async (kind: RequestKind, overrides = {}, by = citizen) => {
    const record = await by.create(requestPaths[kind], formOf(kind, overrides));
    return {...record, path: `${requestPaths[kind]}/${record.id}`};
  };
  const register = (overrides = {}, by = citizen) => by.post(tests, formOf('test', overrides));
  /** Has the officer make each move in turn. A test is scheduled for its preferred day. */
  const move = async (request: any, ...statuses: string[]) => {
    for (const status of statuses) {
      const slotDate = status === 'scheduled' ? request.preferredDate : undefined;
      await officer.change(request.path, {status, slotDate});
    }
    return request;
  };
  return {admin, district, officer, centre, citizen, aCitizen, formOf, submit, register, move};
}

export async function aState(url: string, signIn = withStandInCode) {
  return aDistrict(await signIn(url, '9000000000'), signIn);
}

/** A fresh one before each test. */
export function setUpDistrict(server: {url: string}, signIn?: SignIn) {
  const state = {} as Awaited<ReturnType<typeof aState>>;
  beforeEach(async () => {
    Object.assign(state, await aState(server.url, signIn));
  });
  return state;
}
