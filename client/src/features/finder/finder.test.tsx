import {hourMs} from '@covid-health/domain';
import {Platform} from 'react-native';

import {
  aTown,
  device,
  districtForm,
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

test('the 50 nearest are listed in order, and from far away the whole district', async () => {
  const {citizen, aFacility} = await aTown();
  const names = times(55, index => `Ward ${index}`);
  for (const [index, name] of [...names.entries()].reverse()) {
    await aFacility({type: 'ccc', beds, name, lat: 27 + index * 0.005, lng: 76});
  }
  phone.screenHeight = 5000;
  device.setLocation({lat: 26.99, lng: 76});
  await openApp(citizen);
  await tap('CCC');
  await until(() => expect(textsLike(/^Ward/)).toEqual(names.slice(0, 50)));
  expect(textsLike(/ km$/)[0]).toBe('COVID care centre (CCC) · 1.1 km');

  device.setLocation({lat: 20, lng: 76});
  await tap('Back', 'CCC');
  await see(/so this is the whole district/);
  await until(() => expect(textsLike(/^Ward/)).toEqual(names));
});
