import {expect, type Page} from '@playwright/test';
import {cp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import {
  button,
  choose,
  field,
  fill,
  installed,
  notificationsOn,
  phone,
  press,
  test,
  text,
} from './support/app';
import {startControllable} from './support/servers';
import {mobiles, setUpState} from './support/state';
import {buildServiceWorker} from '../scripts/lib/buildServiceWorker.mjs';

type State = Awaited<ReturnType<typeof setUpState>>;

async function scheduleTest({admin, register, today}: State) {
  const {id, ref} = await register('Kiran Namuna');
  await admin('PATCH', `/test-registrations/${id}`, {status: 'scheduled', slotDate: today});
  return {id, ref};
}

function everythingCached(page: Page) {
  return page.evaluate(async () => {
    const entries = [];
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of await cache.keys()) {
        entries.push({url: request.url, body: await (await cache.match(request))!.text()});
      }
    }
    return entries;
  });
}

test('with no network, the pass, the contacts and a draft open at any address', async ({
  openApp,
}) => {
  const server = await startControllable();
  const state = await setUpState(server.url);
  const {districtId} = state.centre;
  await state.admin('POST', '/contacts', {
    districtId,
    label: 'Control room',
    phone: '0100-2000999',
  });
  const {id, ref} = await scheduleTest(state);
  const page = await openApp(server.url, phone, mobiles.citizen);
  await expect(text(page, ref).first()).toBeVisible();
  await installed(page);
  await page.goto(`${server.url}/app/ask/query`);
  await fill(page, {'Your question': 'Is the test free?'});
  await expect.poll(() => page.evaluate(() => localStorage.drafts)).toContain('free?');

  // Neither the server nor the browser's ordinary cache can be what answers.
  await server.stop();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.context().setOffline(true);

  await page.reload();
  await expect(field(page, 'Your question')).toHaveValue('Is the test free?');
  await page.goto(`${server.url}/app/requests/test/${id}`);
  for (const words of [ref, 'Town Hall', 'Kiran Namuna']) {
    await expect(text(page, words).first()).toBeVisible();
  }
  await page.goto(server.url);
  await press(page, /^District contacts/);
  await expect(button(page, 'Call 0100-2000999')).toBeVisible();
  await page.goto(`${server.url}/app/account`);
  await choose(page, 'हिन्दी');
  await expect(text(page, 'भाषा').first()).toBeVisible();
});

test('a notification opens its request, and signing out leaves nothing personal', async ({
  openApp,
  server,
  state,
}) => {
  const page = await openApp(
    server.url,
    {...phone, permissions: ['notifications']},
    mobiles.citizen,
  );
  await installed(page);
  const {id, ref} = await scheduleTest(state);
  await expect.poll(() => notificationsOn(page)).toEqual([expect.stringContaining(ref)]);
  await page.context().serviceWorkers()[0]!.evaluate(`registration.getNotifications().then(
    ([notification]) => dispatchEvent(new NotificationEvent('notificationclick', {notification})))`);
  await expect(page).toHaveURL(new RegExp(`/app/requests/test/${id}`));
  await expect.poll(() => notificationsOn(page)).toEqual([]);

  await state.admin('PATCH', `/test-registrations/${id}`, {status: 'sampled'});
  await expect.poll(() => notificationsOn(page)).toHaveLength(1);
  await page.goto(`${server.url}/app/account`);
  await press(page, 'Sign out');
  await press(page, 'Yes, sign out');
  await expect.poll(() => notificationsOn(page)).toEqual([]);

  const personal = new RegExp(['Kiran', 'Asha', mobiles.citizen, ref, id].join('|'));
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(personal);
  const cached = await everythingCached(page);
  expect(cached.length).toBeGreaterThan(0);
  expect(
    cached.filter(({url, body}) => !url.includes('/app/static/') || personal.test(body)),
  ).toEqual([]);
});

/** The same app with one text changed, every script renamed, and none of the old files left. */
async function release(from: string, to: string) {
  const renamed = (text: string) => text.replace(/(-[A-Z0-9]{8})\.js/g, '$1NEW.js');
  await rm(to, {recursive: true});
  await cp(from, to, {recursive: true, filter: file => !/\.(br|gz|js|html)$/.test(file)});
  for (const file of await readdir(from, {recursive: true})) {
    if (!/^index\.html$|^static.*\.js$/.test(file)) continue;
    const content = renamed(await readFile(join(from, file), 'utf8'));
    await writeFile(join(to, renamed(file)), content.replace('Your question', 'Newly worded'));
  }
  await buildServiceWorker(to);
}

test('a new release shows at the next opening, and an open page carries on', async ({
  openApp,
}, info) => {
  const [built, WEB_FOLDER] = [join(import.meta.dirname, '../dist/web'), info.outputPath('web')];
  await cp(built, WEB_FOLDER, {recursive: true});
  const server = await startControllable({WEB_FOLDER});
  try {
    await setUpState(server.url);
    const page = await openApp(server.url, phone, mobiles.citizen);
    await installed(page);
    await press(page, /^Ask a question/);
    await fill(page, {'Your question': 'Is the test free?'});

    await release(built, WEB_FOLDER);
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.evaluate(
      `navigator.serviceWorker.oncontrollerchange = () => (window.replaced = true)`,
    );
    const other = await page.context().newPage();
    await other.goto(server.url);
    await expect.poll(() => page.evaluate('window.replaced')).toBe(true);

    await expect(field(page, 'Your question')).toHaveValue('Is the test free?');
    await press(page, 'Back');
    await press(page, 'Account');
    // The open page has not yet loaded its own release's Hindi, which the server no longer has.
    await choose(page, 'हिन्दी');
    await expect(text(page, 'भाषा').first()).toBeVisible();
    await choose(page, 'English');
    await expect.poll(() => page.evaluate(() => localStorage.settings)).toContain('\\"en');

    await other.goto(`${server.url}/app/ask/query`);
    await expect(field(other, 'Newly worded')).toHaveValue('Is the test free?');
  } finally {
    await server.stop();
  }
});
