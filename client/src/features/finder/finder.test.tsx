import {hourMs} from '@covid-health/domain';
import {Platform} from 'react-native';

import {
  aTown,
  device,
  districtForm,
  fill,
  openApp,
  see,
  server,
  settle,
  shows,
  tap,
  textsLike,
  timers,
  times,
  until,
} from '../../../spec/support/app';
import {phone} from '../../../spec/support/phone';

const beds = [{bedType: 'general', total: 30, occupied: 12}];

test('a CCC with 12 of 30 beds taken shows 18 free, "updated 0 min ago", and is stale a day later', async () => {
  const {citizen, aFacility} = await aTown();
  await aFacility({type: 'ccc', name: 'Town Hall', beds});
  await openApp(citizen);
  await tap('CCC');
  await see('Town Hall');
  // Android's map would crash without a key.
  expect(shows('Show map')).toBe(Platform.OS === 'ios');
  await tap('Town Hall');
  await see('18 free');
  await see('updated 0 min ago');
  expect(shows(/^Stale/)).toBe(false);
  await tap('Directions');
  expect(device.openedLinks()).toEqual([expect.stringContaining('26.9124,75.7873')]);
  await server.advance(25 * hourMs);
  device.toForeground();
  await see(/^Stale/);
  await see('updated 25 hours ago');
});

test('beds that change under an open finder are seen without a reload', async () => {
  const {citizen, officer, aFacility} = await aTown();
  const {id} = await aFacility({type: 'ccc', beds});
  await openApp(citizen);
  await tap('CCC');
  await see(/General\s18/);
  await settle();
  await officer.put(`/facilities/${id}/beds`, {beds: [{...beds[0], occupied: 30}]});
  timers.hurry(20_000);
  await see(/General\s0/);
});

test.each(['refused', 'silent'])(
  'with location %s, a district picker lists its centres alphabetically',
  async location => {
    const {citizen, admin, aFacility} = await aTown();
    const district = await admin.create('/districts', districtForm());
    for (const name of ['Zila Clinic', 'amber Clinic', 'Bazaar Clinic'])
      await aFacility({name}, district.id);
    device.setLocation(location);
    await openApp(citizen);
    await tap('Test centres');
    if (location === 'silent') {
      await see('Finding where you are…');
      await until(() => timers.hurry(10_000));
    }
    await tap(/^District:/, district.name);
    await until(() =>
      expect(textsLike(/Clinic$/)).toEqual(['amber Clinic', 'Bazaar Clinic', 'Zila Clinic']),
    );
  },
);

test('the 50 nearest are listed in order, a free bed is looked for beyond them, and from far away the whole district', async () => {
  const {citizen, aFacility} = await aTown();
  const names = times(55, index => `Ward ${index}`);
  const icu = occupied => [...beds, {bedType: 'icu', total: 2, occupied}];
  for (const [index, name] of [...names.entries()].reverse()) {
    await aFacility({
      type: 'ccc',
      beds: icu(index % 26 === 1 ? 1 : 2),
      name,
      lat: 27 + index * 0.005,
      lng: 76,
    });
  }
  phone.screenHeight = 5000;
  device.setLocation({lat: 26.99, lng: 76});
  await openApp(citizen);
  await tap('CCC');
  await until(() => expect(textsLike(/^Ward/)).toEqual(names.slice(0, 50)));
  expect(textsLike(/\skm$/)[0]).toBe('COVID care centre (CCC) · 1.1\u00a0km');
  await tap(/^Beds:/, 'Free ICU bed');
  await until(() => expect(textsLike(/^Ward/).sort()).toEqual(['Ward 1', 'Ward 27', 'Ward 53']));

  device.setLocation({lat: 20, lng: 76});
  await tap('Back', 'CCC');
  await see(/so this is the whole district/);
  await until(() => expect(textsLike(/^Ward/)).toEqual(names));
});

test('a failed position can be tried again, and a district can be chosen with location on', async () => {
  const {citizen, admin, aFacility} = await aTown();
  const district = await admin.create('/districts', districtForm());
  for (const name of ['PHC 10', 'PHC 2']) await aFacility({type: 'dchc', beds, name});
  await aFacility({type: 'dchc', beds, name: 'Far Hospital', lat: 28}, district.id);
  device.setLocation('failing');
  await openApp(citizen);
  await tap('DCHC');
  await until(() => expect(textsLike(/^PHC/)).toEqual(['PHC 2', 'PHC 10']));

  device.setLocation({lat: 26.9, lng: 75.8});
  await tap('Try my location again');
  await see(/^Nearest first/);
  expect(shows('Far Hospital')).toBe(false);
  await tap('District: Near me', district.name);
  await see('Far Hospital');
  expect(shows('PHC 2')).toBe(false);
});

test('each number of a centre can be called, and one with none has no Call button', async () => {
  const {citizen, aFacility} = await aTown();
  await aFacility({
    type: 'ccc',
    beds,
    name: 'Annexe',
    phone: '1412000000 Ext 21\n1075 (toll free)',
  });
  await aFacility({type: 'ccc', beds, name: 'Camp', phone: '', hours: ''});
  await openApp(citizen);
  await tap('CCC', 'Annexe', 'Call 1412000000', 'Call 1075');
  await until(() => expect(device.openedLinks()).toEqual(['tel:01412000000', 'tel:1075']));
  await tap('Back', 'Camp');
  await see('Directions');
  expect(textsLike(/^(Call|Phone|Hours)/)).toEqual([]);
});

test('contacts are found by service or number, and staff find facilities by type', async () => {
  const {admin, officer, district, centre, aFacility} = await aTown();
  for (const [label, phone] of [
    ['Ambulance', '108'],
    ['Helpline', '1075'],
  ]) {
    await admin.create('/contacts', {districtId: district.id, label, phone});
  }
  await aFacility({type: 'dchc', beds, name: 'City Hospital'});
  await openApp(officer);
  await tap('Facilities');
  await see(centre.name);
  await fill({Search: 'dchc'});
  await until(() => expect([shows('City Hospital'), shows(centre.name)]).toEqual([true, false]));

  await tap('Back', 'Resident services', 'District contacts');
  for (const [search, label] of [
    ['ambulance', 'Ambulance'],
    ['1075', 'Helpline'],
  ]) {
    await fill({'District, service or number': search});
    await until(() => expect(textsLike(/^(Ambulance|Helpline)$/)).toEqual([label]));
  }
});
