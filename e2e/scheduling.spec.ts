import {addDays} from '@covid-health/domain';
import {expect} from '@playwright/test';

import {button, desk, option, phone, pick, press, test, text} from './support/app';
import {fillQueue, mobiles} from './support/state';

test('2,000 people are scheduled over 25 centres, one closes, and a pass follows each step', async ({
  openApp,
  server,
  state,
}) => {
  test.slow();
  const {admin, centre: townHall} = state;
  const asked = addDays(state.today, 1);
  const placesOf = (number: number) => 20 + 4 * number;
  const centres = [
    await admin('PATCH', `/facilities/${townHall.id}`, {dailyCapacity: placesOf(0)}),
  ];
  for (let number = 1; number < 25; number++) {
    const calendar = {name: `Ward ${number} Clinic`, dailyCapacity: placesOf(number)};
    centres.push(await admin('POST', '/facilities', {...townHall, ...calendar}));
  }
  const mine = await state.register('Kiran Namuna', state.citizen, asked);
  await fillQueue(server, state, 2000, asked, centres);
  await admin('PATCH', `/facilities/${centres[24].id}`, {closedDates: [asked]});
  const loads = async (): Promise<Map<string, number[]>> => {
    const {items} = await admin(
      'GET',
      `/facilities/days?all=true&districtId=${townHall.districtId}`,
    );
    return new Map(
      items.map(({facilityId, days}: any) => [facilityId, days.map(({load}: any) => load)]),
    );
  };

  const resident = await openApp(server.url, phone, mobiles.citizen);
  await resident.goto(`${server.url}/app/requests/test/${mine.id}`);
  await expect(text(resident, /^Preferred: Tomorrow/).first()).toBeVisible();

  const officer = await openApp(server.url, desk, mobiles.officer);
  const sheet = officer.getByRole('dialog');
  for (const name of [/To schedule/, 'Select all 2001', 'Schedule']) await press(officer, name);
  // 80 ask at each centre. Those with fewer places pass on 480, one is closed that day, and
  // Kiran's place keeps one more pair from the first.
  await expect(sheet.getByText('Not on the day they asked for: 562')).toBeVisible();
  await expect(sheet.getByText('24 of 24 · Full').first()).toBeVisible();
  await press(officer, 'Confirm');
  await expect(sheet.getByText('2001 of 2001 changed')).toBeVisible({timeout: 60_000});
  await expect(sheet.getByText('Not on the day they asked for: 562')).toBeVisible();
  await press(officer, 'Done');
  await expect(option(officer, 'Scheduled · 2001')).toBeVisible();
  await expect(text(resident, 'Your test is on')).toBeVisible();
  await expect(text(resident, /^Tomorrow, \d+ \w+$/).last()).toBeVisible();
  const scheduled = await loads();
  expect(scheduled.get(townHall.id)).toEqual([0, 19, 20, 20, 20, 2, 0, 0]);
  for (const {id, dailyCapacity} of centres)
    expect(Math.max(...scheduled.get(id)!)).toBeLessThanOrEqual(dailyCapacity);

  await button(officer, 'Back').last().click();
  await press(officer, /^The week at a glance/);
  await expect(button(officer, /^Ward 1 Clinic, Tomorrow.*: 24 of 24, Full$/)).toBeVisible();
  await button(officer, 'Back').last().click();
  for (const name of ['Facilities', 'Deactivate: Town Hall']) await press(officer, name);
  await expect(sheet.getByText(/^81 people are waiting/)).toBeVisible();
  await press(officer, 'Yes, deactivate');
  await expect(text(resident, /closed for your test, so do not go there/)).toBeVisible();

  await press(officer, 'Move 81: Town Hall');
  await pick(officer, 'New centre', /^Ward 1 Clinic/);
  await expect(sheet.getByText('81 of 81 will change')).toBeVisible();
  await press(officer, 'Confirm');
  await expect(sheet.getByText('81 of 81 changed')).toBeVisible();
  await expect(text(officer, 'Nobody needs to be moved')).toBeVisible();
  await press(officer, 'Done');
  await expect(sheet).toBeHidden();
  await expect(text(resident, /^Ward 1 Clinic$/).first()).toBeVisible();
  await expect(text(resident, /closed for your test/)).toBeHidden();
  await expect(text(resident, 'This is not the day you asked for')).toBeVisible();
  const moved = await loads();
  expect(moved.get(townHall.id)).toEqual([0, 0, 0, 0, 0, 0, 0, 0]);
  expect(moved.get(centres[1].id)).toEqual([0, 24, 24, 24, 23, 24, 24, 18]);
});
