import {expect} from '@playwright/test';

import {
  choose,
  desk,
  fill,
  installed,
  notificationsOn,
  phone,
  pick,
  press,
  signIn,
  test,
  text,
} from './support/app';
import {startBuilt} from './support/servers';
import {mobiles} from './support/state';

test('from an empty database to a scheduled test, announced with no reload and kept over a restart', async ({
  openApp,
}, info) => {
  const DATA_DIR = info.outputPath('data');
  let server = await startBuilt('start', {DATA_DIR});
  try {
    const office = await openApp(server.url, desk, mobiles.admin);
    await test.step('the administrator adds a district and its officer', async () => {
      await press(office, 'Add a district');
      await fill(office, {Name: 'Namunapur', 'Short code': 'NMP'});
      await press(office, 'Save');
      await press(office, 'Add an officer');
      await fill(office, {'Mobile number': '+91 90000 00001'});
      await pick(office, 'District', /Namunapur/);
      await press(office, 'Save');
      await press(office, 'Account');
      await press(office, 'Sign out');
      await press(office, 'Yes, sign out');
    });

    await test.step('the officer adds a test centre', async () => {
      await signIn(office, mobiles.officer);
      await press(office, 'Add a facility');
      await fill(office, {
        Name: 'Town Hall',
        Address: '1 Sample Road',
        'Phone number': '0100-2000100',
        'Opening hours': '9 to 5',
        Latitude: '26.9',
        Longitude: '75.8',
      });
      await press(office, 'Save');
      await expect(text(office, 'Isolation declarations')).toBeVisible();
    });

    const citizen = await openApp(
      server.url,
      {...phone, permissions: ['notifications']},
      mobiles.citizen,
    );
    await installed(citizen);
    const reference = await test.step('a new citizen registers', async () => {
      await fill(citizen, {'Your name': 'Asha Namuna', 'Age in years': '३४'});
      await choose(citizen, 'Female');
      await pick(citizen, 'Home district', /Namunapur/);
      await press(citizen, 'Continue');
      await press(citizen, /^Register for test/);
      await citizen.getByRole('checkbox', {name: 'Fever'}).click();
      await choose(citizen, 'No');
      await pick(citizen, 'Test centre', /Town Hall/);
      await choose(citizen, /^Today/);
      await press(citizen, 'Submit');
      const shown = await text(citizen, /^T-\d{3}-\d{3}-\d{3}$/)
        .first()
        .innerText();
      await press(citizen, /^Asha Namuna, 34/);
      await expect(text(citizen, 'A district officer will confirm your day')).toBeVisible();
      return shown;
    });

    await test.step('the officer schedules it, and the citizen is told', async () => {
      await press(office, /^Test registrations/);
      await press(office, `Schedule ${reference}`);
      await choose(office, /^Tomorrow/);
      await press(office, 'Confirm');

      await expect(
        citizen.getByRole('banner').getByText(`${reference} is scheduled for`),
      ).toBeVisible();
      await expect(citizen.getByRole('listitem').filter({hasText: 'Scheduled for'})).toBeVisible();
      await expect(text(citizen, /^Tomorrow, /)).toBeVisible();
      await expect(text(citizen, 'This is not the day you asked for')).toBeVisible();
      await expect
        .poll(() => notificationsOn(citizen))
        .toEqual([expect.stringContaining(`${reference} is scheduled for`)]);
    });

    await test.step('after a restart, a new phone finds it all, and the open one hears the next move', async () => {
      await server.stop();
      server = await startBuilt('start', {DATA_DIR, PORT: new URL(server.url).port});
      const newPhone = await openApp(server.url, phone, mobiles.citizen);
      await press(newPhone, new RegExp(reference));
      await expect(text(newPhone, 'Scheduled for')).toBeVisible();

      await choose(office, /^Scheduled/);
      await press(office, `Mark sampled ${reference}`);
      await press(office, 'Yes, mark sampled');
      await expect(
        citizen.getByRole('banner').getByText(`${reference} is now: Sampled`),
      ).toBeVisible({timeout: 45_000});
    });
  } finally {
    await server.stop();
  }
});
