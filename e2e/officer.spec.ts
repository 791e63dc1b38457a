import {expect} from '@playwright/test';
import {readFile} from 'node:fs/promises';

import {button, choose, desk, option, phone, press, test, text} from './support/app';
import {fillQueue, mobiles} from './support/state';

test('a double click marks one person sampled, not the next one too', async ({
  openApp,
  server,
  state,
}) => {
  const ids = [(await state.register('Anu')).id, (await state.register('Manu')).id];
  await state.admin('PATCH', '/test-registrations', {ids, status: 'scheduled'});
  const page = await openApp(server.url, desk, mobiles.officer);
  await press(page, /^Test registrations/);
  await choose(page, /^Scheduled/);

  await button(page, /^Mark sampled/)
    .first()
    .click({clickCount: 2, delay: 100});

  await expect(option(page, 'Sampled · 1')).toBeVisible();
  await page.reload();
  await expect(option(page, 'Scheduled · 1')).toBeVisible();
});

test('on a phone a queue shows every status and five rows, and keeps its place and filters', async ({
  openApp,
  server,
  state,
}) => {
  await fillQueue(server, state, 400);
  const page = await openApp(server.url, phone, mobiles.officer);
  await press(page, /^Test registrations/);
  await choose(page, 'All open');
  for (const status of await page.getByRole('radio').all())
    await expect(status).toBeInViewport({ratio: 1});
  const rows = page.getByRole('button', {name: /Namuna, 30/});
  await expect(rows.nth(4)).toBeInViewport({ratio: 1});

  const {items} = await state.admin('GET', '/test-registrations?limit=140');
  const row = rows.filter({hasText: items.at(-1).ref});
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(row).toBeAttached({timeout: 100});
  }).toPass({intervals: [0]});
  await row.hover();
  const place = await row.boundingBox();
  await row.click();
  await expect(text(page, 'Reply to the resident')).toBeVisible();
  await button(page, 'Back').last().click();

  await expect.poll(() => row.boundingBox()).toEqual(place);
  await expect(option(page, 'All open')).toBeChecked();
});

test('the day list downloads as a file that Excel reads as UTF-8', async ({
  openApp,
  server,
  state,
}) => {
  const {id, ref} = await state.register('किरण देवी');
  await state.admin('PATCH', '/test-registrations', {ids: [id], status: 'scheduled'});
  const page = await openApp(server.url, desk, mobiles.officer);
  await press(page, /^Test registrations/);
  await press(page, 'Day list');
  await expect(option(page, /^Today.*1 due$/)).toBeChecked();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download CSV'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    new RegExp(`^\uFEFF.*${ref}.*किरण देवी`, 's'),
  );
});

test('signing out in one tab leaves nothing in another, or in storage', async ({
  openApp,
  server,
  state,
}) => {
  await state.register('Kiran Namuna');
  const page = await openApp(server.url, desk, mobiles.citizen);
  const otherTab = await page.context().newPage();
  await otherTab.goto(`${server.url}/app/requests`);
  await expect(text(otherTab, 'Kiran Namuna')).toBeVisible();

  await press(page, 'Account');
  await press(page, 'Sign out');
  // The other tab may show the sign-in screen sooner, if its poll is refused first.
  const reloaded = otherTab.waitForEvent('load');
  await press(page, 'Yes, sign out');
  await reloaded;

  await expect(button(otherTab, 'Send code')).toBeVisible();
  expect(await otherTab.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Kiran|Asha|9000000002/,
  );
});

test('the space bar ticks a row and chooses a status', async ({openApp, server, state}) => {
  const {ref} = await state.register('Anu');
  const page = await openApp(server.url, desk, mobiles.officer);
  await press(page, /^Test registrations/);

  await page.getByRole('checkbox', {name: `Select ${ref}`}).press('Space');
  await expect(text(page, '1 selected')).toBeVisible();
  await option(page, 'Closed').press('Space');
  await expect(option(page, 'Closed')).toBeChecked();
});

test('Tab goes down a queue in order, and scrolling leaves the focus on its person', async ({
  openApp,
  server,
  state,
}) => {
  await fillQueue(server, state, 400);
  const {items} = await state.admin('GET', '/test-registrations?limit=30');
  const page = await openApp(server.url, desk, mobiles.officer);
  await press(page, /^Test registrations/);
  const tickBox = ({ref}: {ref: string}) => page.getByRole('checkbox', {name: `Select ${ref}`});

  const stopsInRow = 3;
  await tickBox(items[0]).focus();
  for (const item of items.slice(1)) {
    for (let stop = 0; stop < stopsInRow; stop++) await page.keyboard.press('Tab');
    await expect(tickBox(item)).toBeFocused();
  }
  await tickBox(items.at(-1)).hover();
  await page.mouse.wheel(0, 3000);

  await expect(tickBox(items.at(-2))).not.toBeAttached();
  await expect(tickBox(items.at(-1))).toBeFocused();
});
