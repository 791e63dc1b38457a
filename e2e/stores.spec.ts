import {expect} from '@playwright/test';

import {choose, phone, press, signIn, test, text} from './support/app';
import {startBuilt} from './support/servers';
import {mobiles} from './support/state';

const operator = {
  STATE_NAME: 'Namuna Health Department',
  PRIVACY_CONTACT: 'privacy@namuna.example',
};

let demo: Awaited<ReturnType<typeof startBuilt>>;
test.beforeAll(async () => void (demo = await startBuilt('demo', operator)));
test.afterAll(() => demo.stop());

test('the privacy notice has its own address, and names the state in both languages', async ({
  openApp,
}) => {
  const page = await openApp(`${demo.url}/app/privacy`, phone);
  await expect(text(page, /run by Namuna Health Department/)).toBeVisible();
  await choose(page, 'हिन्दी');
  await expect(text(page, /Namuna Health Department.*सेवा/)).toBeVisible();
  await expect(text(page, operator.PRIVACY_CONTACT)).toBeVisible();
});

test('the address for deleting an account leads through sign-in to the button', async ({
  openApp,
}) => {
  const page = await openApp(`${demo.url}/app/delete-account`, phone);
  await expect(text(page, /Sign in with the account’s mobile number/)).toBeVisible();
  await signIn(page, mobiles.citizen);
  await press(page, 'Delete my account');
  await press(page, 'Yes, delete everything');
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  await expect(page).toHaveURL(/sign-in$/);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(mobiles.citizen);
});
