import {minuteMs} from '@covid-health/domain';
import {expect} from '@playwright/test';

export const mobiles = {admin: '9000000000', officer: '9000000001', citizen: '9000000002'};

export async function apiAs(url: string, mobile: string) {
  let token = '';
  const call = async (method: string, path: string, body?: object): Promise<any> => {
    const response = await fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && {'content-type': 'application/json'}),
      },
    });
    const reply = await response.json();
    if (!response.ok) expect(reply, `${method} ${path}`).toBeUndefined();
    return reply;
  };
  await call('POST', '/auth/code', {mobile});
  ({token} = await call('POST', '/auth/verify', {mobile, code: '123456'}));
  return call;
}

/** A district with its officer, a test centre, and a citizen who has filled in a profile. */
export async function setUpState(url: string) {
  const admin = await apiAs(url, mobiles.admin);
  const district = await admin('POST', '/districts', {name: 'Namunapur', code: 'NMP'});
  await admin('POST', '/officers', {mobile: mobiles.officer, districtId: district.id});
  const centre = await admin('POST', '/facilities', {
    districtId: district.id,
    type: 'test',
    name: 'Town Hall',
    addressText: '1 Sample Road',
    lat: 26.9,
    lng: 75.8,
    phone: '0100-2000100',
    hours: '9 to 5',
  });
  const citizen = await apiAs(url, mobiles.citizen);
  await citizen('PATCH', '/me', {
    name: 'Asha Namuna',
    age: 34,
    gender: 'female',
    homeDistrictId: district.id,
  });
  const {today} = await admin('GET', '/health');
  const register = (
    personName: string,
    by = citizen,
    preferredDate = today,
    facilityId = centre.id,
  ) =>
    by('POST', '/test-registrations', {
      personName,
      age: 30,
      gender: 'male',
      relation: 'family',
      symptoms: ['fever'],
      contactWithPositive: false,
      facilityId,
      preferredDate,
    });
  return {admin, citizen, centre, today, register};
}

/** Registers pairs of twins, each pair from an account of its own. */
export async function fillQueue(
  server: {url: string; advance: (ms: number) => Promise<void>},
  state: Awaited<ReturnType<typeof setUpState>>,
  count: number,
  preferredDate: string = state.today,
  centres: {id: string}[] = [state.centre],
) {
  const familiesAtOnce = 200;
  for (let first = 0; first < count / 2; first += familiesAtOnce) {
    await Promise.all(
      Array.from({length: familiesAtOnce}, async (_, index) => {
        const family = await apiAs(server.url, String(9_200_000_000 + first + index));
        const {id} = centres[(first + index) % centres.length]!;
        await state.register('Anu Namuna', family, preferredDate, id);
        await state.register('Manu Namuna', family, preferredDate, id);
      }),
    );
    // Past the limit on sign-ins a minute from one address.
    await server.advance(minuteMs);
  }
}
