import {fireEvent} from '@testing-library/react-native';

import {
  aTown,
  control,
  controls,
  openApp,
  see,
  tap,
  textsLike,
  times,
  until,
} from '../../../spec/support/app';

jest.mock('expo-constants', () => ({expoConfig: {extra: {hasAndroidMapsKey: true}}}));

test('clusters split on zoom, and 100 hospitals that share coordinates can all be reached', async () => {
  const {citizen, aFacility} = await aTown();
  const beds = [{bedType: 'icu', total: 5, occupied: 1}];
  const add = (name, lat) => aFacility({type: 'dchc', beds, name, lat, lng: 76.01});
  const together = times(97, index => `Block ${index}`);
  for (const name of together) await add(name, 27.001);
  await add('Near Hospital', 27.011);
  await add('Far Hospital', 28);
  await add('Farther Hospital', 29);
  await openApp(citizen);
  await tap('DCHC', 'Show map');
  await control('Far Hospital');
  await control('Farther Hospital');
  expect(controls('Near Hospital')).toEqual([]);

  await tap('98 centres here');
  await control('Near Hospital');
  await tap('97 centres here');
  await until(() => expect(textsLike(/^Block/).sort()).toEqual(together.sort()));
  fireEvent.press(await see('Block 96'));
  await see('4 of 5 free');
  await tap('Back', 'Near Hospital');
  await see('Centre details');
  await see('Near Hospital');
});
