import {dayMs} from '@covid-health/domain';
import {describe, expect, test} from 'vitest';

import {aMobile, districtForm} from '../factories/forms';
import {setUpDistrict} from '../factories/state';
import {fieldErrorsIn, outcomeOf, pluck} from '../support/client';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);

describe('a profile', () => {
  test('takes any of its fields, keeps the rest, and ignores what is not its own to set', async () => {
    const profile = {name: 'किरण देवी', age: 0, gender: 'female', homeDistrictId: here.district.id};
    await here.citizen.change('/me', {...profile, role: 'admin', mobile: '9000000009'});
    await here.citizen.change('/me', {pushToken: 'install-1'});
    expect(await here.citizen.change('/me', {})).toEqual({
      ...here.citizen.user,
      ...profile,
      pushToken: 'install-1',
    });
  });

  test('may have no home district, and cannot move to an inactive one', async () => {
    const {id} = await here.admin.create('/districts', districtForm({active: false}));
    expect(await fieldErrorsIn(here.citizen.patch('/me', {name: 'A', homeDistrictId: id}))).toEqual(
      {
        name: 'name_too_short',
        homeDistrictId: 'district_unavailable',
      },
    );
    expect(await outcomeOf(here.citizen.patch('/me', {name: 'Om', homeDistrictId: null}))).toBe(
      200,
    );
  });
});

describe('officers', () => {
  const appoint = (mobile: string) =>
    here.admin.post('/officers', {mobile, districtId: here.district.id});

  test('a citizen who is made an officer keeps their name and requests', async () => {
    await here.citizen.change('/me', {name: 'Meena'});
    const {id} = await here.submit('test');
    expect((await appoint(here.citizen.user.mobile)).body).toMatchObject({
      name: 'Meena',
      role: 'officer',
    });
    expect(pluck((await here.citizen.read('/requests/mine')).tests, 'id')).toEqual([id]);
    expect(await outcomeOf(here.citizen.get('/dashboard'))).toBe(200);
  });

  test("a citizen's old token does not become an officer's", async () => {
    await server.advance(2 * dayMs, here.admin);
    await appoint(here.citizen.user.mobile);
    expect(await outcomeOf(here.citizen.get('/dashboard'))).toBe('signed_out');
  });

  test('moving or removing one works at once', async () => {
    const {path} = await here.submit('test');
    const officerPath = `/officers/${here.officer.user.id}`;
    const elsewhere = await here.admin.create('/districts', districtForm());
    await here.admin.change(officerPath, {districtId: elsewhere.id});
    expect(await outcomeOf(here.officer.get(path))).toBe('forbidden');
    expect(await outcomeOf(here.admin.delete(officerPath))).toBe(204);
    expect(await outcomeOf(here.officer.get('/me'))).toBe('signed_out');
    await here.officer.signIn();
    expect(await here.officer.read('/me')).toMatchObject({
      role: 'citizen',
      officerDistrictId: null,
    });
    expect(await outcomeOf(here.officer.get('/dashboard'))).toBe('forbidden');
    expect(await here.admin.items('/officers')).toEqual([]);
  });

  test("a transferred one's held poll is answered", async () => {
    const {answer} = await server.holdPoll(here.officer);
    const {id: districtId} = await here.admin.create('/districts', {name: 'Far', code: 'FAR'});
    await here.admin.change(`/officers/${here.officer.user.id}`, {districtId});
    expect(await outcomeOf(answer)).toBe(200);
  });

  test("a removed one's held poll ends, and the phone stays signed out when the number is appointed again", async () => {
    const {answer} = await server.holdPoll(here.officer);
    await here.admin.delete(`/officers/${here.officer.user.id}`);
    expect(await outcomeOf(answer)).toBe('signed_out');
    expect(await outcomeOf(appoint(here.officer.user.mobile))).toBe(201);
    expect(await outcomeOf(here.officer.get('/test-registrations'))).toBe('signed_out');
  });

  test("appointing, or changing one's mobile, names only an account that has no name", async () => {
    const {mobile} = await here.citizen.change('/me', {name: 'Meena'});
    const post = {name: 'Dr Rao', districtId: here.district.id};
    const officer = await here.admin.create('/officers', {...post, mobile: aMobile()});
    expect(officer.name).toBe('Dr Rao');
    const moved = await here.admin.change(`/officers/${officer.id}`, {...post, mobile});
    expect(moved).toMatchObject({name: 'Meena', role: 'officer'});
    await here.admin.delete(`/officers/${moved.id}`);
    expect((await here.admin.create('/officers', {...post, mobile})).name).toBe('Meena');
  });

  test("editing one's mobile promotes the other account, which inherits no records", async () => {
    await here.submit('test', {}, here.officer);
    const mobile = aMobile();
    await here.admin.change(`/officers/${here.officer.user.id}`, {mobile});
    const successor = await server.nobody.signIn(mobile);
    expect(successor.user).toMatchObject({role: 'officer', officerDistrictId: here.district.id});
    expect((await successor.read('/requests/mine')).tests).toEqual([]);
    expect(await outcomeOf(here.officer.get('/me'))).toBe('signed_out');
    await here.officer.signIn();
    expect(await here.officer.read('/me')).toMatchObject({
      role: 'citizen',
      mobile: here.officer.user.mobile,
    });
  });

  test("the administrator's mobile, and another officer's, are refused", async () => {
    expect(await fieldErrorsIn(appoint('+91 90000 00000'))).toEqual({mobile: 'admin_mobile'});
    expect(await fieldErrorsIn(appoint(here.officer.user.mobile))).toEqual({mobile: 'taken'});
    expect(await outcomeOf(here.admin.delete(`/officers/${here.admin.user.id}`))).toBe('not_found');
  });

  test('only the administrator reads the list', async () => {
    expect(await here.admin.items('/officers')).toEqual([{...here.officer.user, version: 1}]);
    expect(await outcomeOf(here.officer.get('/officers'))).toBe('forbidden');
    expect(await outcomeOf(server.nobody.get('/officers'))).toBe('signed_out');
  });
});
