import {
  aTown,
  device,
  fill,
  openApp,
  see,
  seeNo,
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

test('a pasted position fills both fields, and an error goes when the other field mends it', async () => {
  const {officer} = await aTown();
  await openApp(officer);
  await tap('Facilities', 'Add a facility', 'COVID care centre (CCC)', 'ICU', 'General');
  expect(textsLike(/: total$/)).toEqual(['General: total', 'ICU: total']);
  await tap('ICU');
  await fill({Name: 'Town Hall', Address: '1 Station Road', Longitude: '75.78, 26.91'});
  await fill({'General: total': '2', 'General: occupied': '5'});
  await tap('Save');
  await see(/look swapped/);
  await see('Occupied cannot exceed total');

  await fill({Latitude: '26.9124° N, 75.7873° E', 'General: total': '20'});
  await seeNo(/look swapped|Occupied cannot/);
  expect([await valueOf('Latitude'), await valueOf('Longitude')]).toEqual([
    '26.9124° N',
    '75.7873° E',
  ]);
  const typed = '26.5, 75.125';
  for (let end = 1; end <= typed.length; end++) await fill({Latitude: typed.slice(0, end)});
  await tap('Save');
  await see(/Free beds: General\s15/);
  expect(await officer.items('/facilities?type=ccc')).toMatchObject([
    {lat: 26.5, lng: 75.125, phone: '', hours: ''},
  ]);
});
