import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';

import {desk, field, phone, press, test, text} from './support/app';
import {startBuilt} from './support/servers';

async function expectAccessible(page: Page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  expect(violations.filter(({impact}) => impact === 'serious' || impact === 'critical')).toEqual(
    [],
  );
}

async function startGateway() {
  const texts: string[] = [];
  const http = createServer(async (request, response) => {
    texts.push(JSON.parse(await readText(request)).text);
    response.end();
  }).unref();
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const signIn = async (page: Page, mobile: string) => {
    await field(page, 'Mobile number').fill(mobile);
    await press(page, 'Send code');
    await field(page, '6-digit code').waitFor();
    await field(page, '6-digit code').fill(texts.at(-1)!);
    await press(page, 'Sign in');
    return page;
  };
  return {url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`, signIn};
}

test('a trial stays on its own machine, and once it is live its officers wait to be confirmed', async ({
  openApp,
}, testInfo) => {
  test.slow();
  const database = {DATA_DIR: testInfo.outputPath('data')};
  const officers = ['9000000021', '9000000022', '9000000023'];
  const trial = await startBuilt('start', database);
  try {
    const page = await openApp(trial.url, phone);
    await expect(text(page, /^This is a trial.*123456/)).toBeVisible();
    await expectAccessible(page);

    const post = async (path: string, data: object, token = '') =>
      (
        await page.request.post(trial.url + path, {
          data,
          headers: {authorization: `Bearer ${token}`},
        })
      ).json();
    await post('/auth/code', {mobile: '9000000000'});
    const {token} = await post('/auth/verify', {mobile: '9000000000', code: '123456'});
    const district = await post('/districts', {name: 'Jaipur', code: 'JP'}, token);
    for (const mobile of officers)
      await post('/officers', {mobile, districtId: district.id}, token);

    // As behind a proxy that adds nothing.
    const publicUrl = 'http://covid.test';
    await page.route(`${publicUrl}/**`, async route => {
      const url = route.request().url().replace(publicUrl, trial.url);
      await route.fulfill({response: await route.fetch({url})});
    });
    await page.goto(`${publicUrl}/app/`);
    await expect(text(page, 'This service is not open yet')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await expectAccessible(page);
    await page.unrouteAll({behavior: 'wait'});
  } finally {
    await trial.stop();
  }

  const gateway = await startGateway();
  const live = await startBuilt('start', {
    ...database,
    ADMIN_MOBILE: '9876500000',
    SMS_GATEWAY_URL: gateway.url,
  });
  try {
    const officer = await gateway.signIn(await openApp(live.url, phone), officers[0]!);
    await expect(text(officer, /was made an officer during a trial/)).toBeVisible();
    await expectAccessible(officer);

    const admin = await gateway.signIn(await openApp(live.url, desk), '9876500000');
    await expect(text(admin, /^3 officers from the trial/)).toBeVisible();
    await expectAccessible(admin);
    await admin.setViewportSize(phone.viewport);
    await press(admin, 'Confirm officers');
    await admin.getByRole('checkbox', {name: `${officers[1]} · Jaipur`}).click();
    await expectAccessible(admin);
    await press(admin, 'Confirm 1');
    await expect(text(admin, /^2 officers from the trial/)).toBeVisible();
    for (const label of ['Confirm officers', 'Select all', 'Confirm 2']) await press(admin, label);
    await expect(text(admin, /from the trial/)).toBeHidden();

    await officer.reload();
    await expect(text(officer, 'Dashboard').first()).toBeVisible();
  } finally {
    await live.stop();
  }
});
