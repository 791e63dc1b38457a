import {bedFreshness, dayMs, facilitySchema} from '@covid-health/domain';
import {describe, expect, test} from 'vitest';

import {facilityForm} from '../factories/forms';
import {aDistrict, setUpDistrict} from '../factories/state';
import {fieldErrorsIn, outcomeOf, pluck, tallyOf, times} from '../support/client';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const general = (total: number, occupied: number) => [{bedType: 'general', total, occupied}];
const add = (overrides = {}) =>
  here.officer.post('/facilities', facilityForm(here.district.id, overrides));
const aCareCentre = async (type = 'ccc') =>
  `/facilities/${(await add({type, beds: general(30, 12)})).body.id}`;

describe('a real list of hospitals', () => {
  test('may give several phones, or no phone and no hours', async () => {
    const phone = '0141-2000000 Ext 21\n0141-2000001';
    const {body} = await add({phone});
    const path = `/facilities/${body.id}`;
    const empty = {phone: '', hours: ''};
    expect(await here.officer.change(path, {name: 'PHC'})).toMatchObject({
      phone,
      hours: body.hours,
    });
    expect(await here.officer.change(path, {phone: ' ', hours: null})).toMatchObject(empty);
    expect((await add({phone: undefined, hours: undefined})).body).toMatchObject(empty);
    expect(await fieldErrorsIn(add({phone: 'NA'}))).toEqual({phone: 'phone_format'});
  });

  test('may give a position as a pair, but not swapped or as zeros', async () => {
    const {body} = await add({lat: '', lng: '26.9124° N, 75.7873° E'});
    expect(body).toMatchObject({lat: 26.9124, lng: 75.7873});
    const move = (change: object) => here.officer.patch(`/facilities/${body.id}`, change);
    expect((await move({lat: '27.1, 76.2'})).body).toMatchObject({lat: 27.1, lng: 76.2});
    expect(await fieldErrorsIn(move({lat: 75.78, lng: 26.91}))).toEqual({lat: 'position_swapped'});
    expect(await fieldErrorsIn(add({lat: 0, lng: 0}))).toEqual({lat: 'position_zero'});
  });
});

describe('beds', () => {
  test('keep one order, whatever order they were given in', async () => {
    const beds = ['icu', 'general', 'oxygen'].map(bedType => ({bedType, total: 2, occupied: 1}));
    await add({type: 'dchc', beds});
    const [listed] = await server.nobody.items('/facilities?type=dchc');
    expect(pluck(listed.beds, 'bedType')).toEqual(['general', 'oxygen', 'icu']);
  });

  test('total 20 with 25 occupied is refused with "Occupied cannot exceed total"', async () => {
    const {body} = await here.officer.put(`${await aCareCentre('dchc')}/beds`, {
      beds: general(20, 25),
    });
    const message = 'Occupied cannot exceed total';
    expect(body).toMatchObject({detail: message, errors: [{field: 'beds.0.occupied', message}]});
  });

  test('30 with 12 occupied show a citizen 18 free, updated 0 minutes ago', async () => {
    const facility = await here.citizen.read(await aCareCentre());
    expect(facilitySchema.parse(facility)).toEqual(facility);
    expect(facility.beds).toMatchObject([{free: 18}]);
    expect(bedFreshness(facility.beds, server.nowMs)).toEqual({minutes: 0, stale: false});
  });

  test('are replaced whole, and zero is a count', async () => {
    const beds = [
      {bedType: 'oxygen', total: 30, occupied: 0},
      {bedType: 'icu', total: 20, occupied: 20},
    ];
    const {body} = await here.officer.put(`${await aCareCentre()}/beds`, {beds});
    expect(pluck(body.beds, 'free')).toEqual([30, 0]);
  });

  test('are stamped anew when saved unchanged, and not by another edit', async () => {
    const path = await aCareCentre();
    await server.advance(2 * dayMs, here.officer);
    const renamed = await here.officer.change(path, {name: 'New name'});
    expect(bedFreshness(renamed.beds, server.nowMs)?.stale).toBe(true);
    const {body} = await here.officer.put(`${path}/beds`, {beds: general(30, 12)});
    expect(bedFreshness(body.beds, server.nowMs)?.minutes).toBe(0);
  });

  test('are needed by a care centre and refused by a test centre', async () => {
    const setBeds = (path: string, beds: unknown) =>
      fieldErrorsIn(here.officer.put(`${path}/beds`, {beds}));
    expect(await fieldErrorsIn(add({type: 'ccc'}))).toEqual({beds: 'beds_needed'});
    expect(await setBeds(await aCareCentre(), [])).toEqual({beds: 'beds_needed'});
    expect(await setBeds(`/facilities/${here.centre.id}`, general(1, 0))).toEqual({
      beds: 'beds_unwanted',
    });
  });
});

describe('a facility', () => {
  test('may have a long name and address, and a short code for a phone', async () => {
    const long = {name: 'N'.repeat(107), addressText: 'A'.repeat(192), phone: '108'};
    expect((await add(long)).body).toMatchObject(long);
  });

  test('keeps its district and type', async () => {
    const {district} = await aDistrict(here.admin);
    const path = `/facilities/${here.centre.id}`;
    expect(await outcomeOf(here.officer.patch(path, here.centre))).toBe(200);
    expect(
      await fieldErrorsIn(here.admin.patch(path, {districtId: district.id, type: 'ccc', lat: 91})),
    ).toEqual({
      districtId: 'unchangeable',
      type: 'unchangeable',
      lat: 'latitude_range',
    });
  });

  test("is written only by its own district's staff", async () => {
    const path = await aCareCentre();
    const there = await aDistrict(here.admin);
    const calls = [there.officer, here.citizen].flatMap(stranger => [
      stranger.post('/facilities', facilityForm(here.district.id)),
      stranger.patch(path, {active: false}),
      stranger.put(`${path}/beds`, {beds: general(1, 0)}),
      stranger.get(`/facilities?all=true&districtId=${here.district.id}`),
    ]);
    expect(await tallyOf(calls)).toEqual({forbidden: 8});
  });

  test('is hidden from all but its staff once it, or its district, is inactive', async () => {
    const there = await aDistrict(here.admin);
    const path = `/facilities/${here.centre.id}`;
    await here.officer.change(path, {active: false});
    await here.admin.change(`/districts/${there.district.id}`, {active: false});
    expect(await server.nobody.items('/facilities')).toEqual([]);
    const calls = [
      server.nobody.get(path),
      there.officer.get(path),
      here.citizen.get(`/facilities/${there.centre.id}`),
    ];
    expect(await tallyOf(calls)).toEqual({not_found: 3});
    expect(await here.officer.items('/facilities?all=true')).toEqual([
      await here.officer.read(path),
    ]);
    expect(await here.admin.items('/facilities?all=true')).toHaveLength(2);
  });
});

describe('the list', () => {
  test('has all 100 hospitals of a district, by name, compressed', async () => {
    const names = times(100, index => `${index % 2 ? 'hospital' : 'Hospital'} ${index + 1}`);
    for (const name of names.toReversed()) await add({name, type: 'dchc', beds: general(5, 1)});
    const {body, headers} = await server.nobody.get(
      `/facilities?type=dchc&districtId=${here.district.id}`,
    );
    expect(pluck(body.items, 'name')).toEqual(names);
    expect(headers.get('content-encoding')).toMatch(/^(gzip|br)$/);
  });

  test("a changed bed count costs only its own district's list", async () => {
    const path = await aCareCentre();
    const there = await aDistrict(here.admin);
    const lists = [here, there].map(({district}) => `/facilities?districtId=${district.id}`);
    lists.push('/facilities', '/facilities/revisions');
    const before = await Promise.all(lists.map(list => server.nobody.get(list)));
    await here.officer.put(`${path}/beds`, {beds: general(30, 13)});
    const after = await Promise.all(
      lists.map((list, index) =>
        server.nobody.get(list, {'if-none-match': before[index]?.headers.get('etag') ?? ''}),
      ),
    );
    expect(pluck(after, 'status')).toEqual([200, 304, 200, 200]);
    const known = pluck(before[3]?.body.items, 'revision');
    const revised = after[3]?.body.items.filter(({revision}: any) => !known.includes(revision));
    expect(pluck(revised, 'districtId')).toEqual([here.district.id]);
  });
});
