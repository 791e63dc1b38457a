import {
  aTown,
  device,
  fill,
  openApp,
  see,
  tap,
  textsLike,
  until,
  valueOf,
} from '../../../spec/support/app';

test('an officer adds a hospital with its beds, and total 20 with 25 occupied is refused', async () => {
  const {officer} = await aTown();
  device.setLocation({lat: 26.9, lng: 75.8});
  await openApp(officer);
  await tap('Facilities', 'Add a facility', 'Dedicated COVID health centre (DCHC)');
  await fill({
    Name: 'City Hospital',
    Address: '1 Station Road',
    'Phone number': '02982 -200000',
    'Opening hours': 'Always',
  });
  await tap('Use where I am now');
  await until(async () => expect(await valueOf('Longitude')).toBe('75.800000'));
  await tap('Save');
  await see('Enter the counts for at least one type of bed.');
  await tap('Oxygen');
  await fill({'Oxygen: total': '30', 'Oxygen: occupied': '0'});
  await tap('Save');
  await see(/Free beds: Oxygen\s30/);

  await tap('Update beds: City Hospital');
  await fill({'Oxygen: total': '20', 'Oxygen: occupied': '25'});
  await tap('Save');
  await see('Occupied cannot exceed total');
  await tap('Back', 'Keep editing');
  await fill({'Oxygen: occupied': '20'});
  await tap('Save');
  await see(/Free beds: Oxygen\s0/);
});

test('deactivating a centre says how many are waiting, and leads to them', async () => {
  const {officer, centre, submit, move} = await aTown();
  const waiting = [await submit('test'), await move(await submit('test'), 'scheduled')];
  await openApp(officer);
  await tap('Facilities', `Deactivate: ${centre.name}`);
  await see(/2 people are waiting for a test there/);
  await tap('Yes, deactivate');
  for (const {ref} of waiting) await see(ref);
  expect(textsLike(/^Centre closed$/)).toHaveLength(2);
});
