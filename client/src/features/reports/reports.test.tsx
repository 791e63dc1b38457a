import {aDistrict, aTown, device, openApp, tap, textsLike, until} from '../../../spec/support/app';

/** Each row's name and its four numbers, from the total on. */
function table(...names) {
  const texts = textsLike(/./);
  return ['Total', ...names].map(name => {
    const at = texts.lastIndexOf(name);
    return texts
      .slice(at + 1)
      .filter(text => /^\d+$/.test(text))
      .slice(0, 4)
      .join();
  });
}

test("the administrator opens a district's numbers for any day, and saves them", async () => {
  const town = await aTown();
  const other = await aDistrict(town.admin);
  const second = await town.aFacility({name: 'Amber Clinic'});
  await town.move(await town.submit('test'), 'scheduled', 'sampled', 'closed');
  await town.move(
    await town.submit('test', {facilityId: second.id, preferredDate: '2021-05-11'}),
    'scheduled',
  );
  await other.move(await other.submit('test'), 'scheduled');
  await openApp(town.admin);
  await until(() =>
    expect(table(town.district.name, other.district.name)).toEqual([
      '3,2,1,0',
      '2,1,1,0',
      '1,1,0,0',
    ]),
  );

  await tap(town.district.name, 'The day after');
  await until(() =>
    expect(table('Amber Clinic', town.centre.name)).toEqual(['0,1,0,0', '0,1,0,0', '0,0,0,0']),
  );
  await tap('Download CSV');
  await until(() => expect(device.sharedFiles()).toHaveLength(1));
  const [{name, bytes}] = device.sharedFiles();
  expect(name).toBe('tests-2021-05-11.csv');
  expect(Buffer.from(bytes).toString()).toMatch(
    /^\uFEFFCentre.*Amber Clinic,0,1,0,0.*Total,0,1,0,0/s,
  );
});
