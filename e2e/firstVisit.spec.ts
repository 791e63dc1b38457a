import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

import {button, field, installed, phone, press, test, text} from './support/app';
import {mobiles} from './support/state';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the page alone gives the name and emergency numbers: ${colorScheme}`, async ({
    openApp,
    server,
  }) => {
    const page = await openApp('about:blank', {...phone, colorScheme});
    await page.route('**/app/**', route => route.abort());
    const reply = await page.goto(server.url);
    expect(reply?.request().redirectedFrom()).toBeNull();
    await expect(page.getByRole('heading')).toContainText(/Covid Health Services कोविड/);
    await expect(page.getByRole('link', {name: /Ambulance एम्बुलेंस/})).toHaveAttribute(
      'href',
      'tel:108',
    );
    await expect(page.getByRole('link', {name: /112/})).toHaveAttribute('href', 'tel:112');
    await expect(page.getByRole('progressbar')).toBeVisible();
    expect((await new AxeBuilder({page}).setLegacyMode().analyze()).violations).toEqual([]);
    if (process.env.SCREENSHOTS) {
      await page.screenshot({path: `${process.env.SCREENSHOTS}/first-page-${colorScheme}.png`});
    }
  });
}

test('sign-in comes first, in one language, and the forms while the text is awaited', async ({
  openApp,
  server,
  state: _,
}) => {
  const page = await openApp('about:blank', {...phone, locale: 'hi-IN'});
  const fetched: string[] = [];
  page.on('request', request => fetched.push(request.url().split('/').pop()!));
  const parts = () =>
    fetched.flatMap(name => /^(en|hi|SignedInApp|staffScreens|sentry)-/.exec(name)?.[1] ?? []);
  await page.goto(server.url, {waitUntil: 'networkidle'});
  await page.getByRole('textbox').fill(mobiles.citizen);
  expect(parts()).toEqual(['hi']);
  expect(page.context().serviceWorkers()).toEqual([]);

  await page.keyboard.press('Enter');
  await expect(field(page, /^6/)).toBeVisible();
  await installed(page);
  expect(parts()).toEqual(['hi', 'SignedInApp']);
});

test('Chromium offers to install it, and the numbers need no sign-in', async ({
  openApp,
  server,
}) => {
  const page = await openApp(server.url, phone);
  await press(page, /^District contacts/);
  await expect(button(page, 'Back')).toBeVisible();
  await expect(text(page, /^Last synced/)).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  const {installabilityErrors} = await devTools.send('Page.getInstallabilityErrors');
  // A test's browser is a private one, where nothing installs.
  expect(installabilityErrors.filter(({errorId}) => errorId !== 'in-incognito')).toEqual([]);
  const {errors, data} = await devTools.send('Page.getAppManifest');
  expect([errors, JSON.parse(data!).display]).toEqual([[], 'standalone']);
});
