import {
  expect,
  test as base,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from '@playwright/test';

import {startControllable} from './servers';
import {setUpState} from './state';

export const phone = {viewport: {width: 360, height: 740}};
export const desk = {viewport: {width: 1280, height: 800}};

type Name = string | RegExp;
type Scope = Page | Locator;

export const button = (scope: Scope, name: Name) => scope.getByRole('button', {name, exact: true});
export const field = (page: Page, name: Name) => page.getByRole('textbox', {name, exact: true});
export const option = (scope: Scope, name: Name) => scope.getByRole('radio', {name, exact: true});
/** Screens further back in the stack stay in the page, hidden. */
export const text = (page: Page, words: Name) =>
  page.locator('#root').getByText(words).filter({visible: true});

/** What can be pressed. The page under a sheet may have a button of the same name. */
export const topLayer = (page: Page) => page.locator('body, [aria-modal]').last();

export const press = (page: Page, name: Name) => button(topLayer(page), name).first().click();
export const choose = (page: Page, name: Name) => option(topLayer(page), name).click();

export async function fill(page: Page, answers: Record<string, string>) {
  for (const [name, answer] of Object.entries(answers)) await field(page, name).fill(answer);
}

export async function pick(page: Page, picker: string, entry: RegExp) {
  await press(page, new RegExp(`^${picker}:`));
  await page.getByRole('dialog').last().getByRole('button', {name: entry}).click();
}

/** By position and not by label, so that it works in either language. */
export async function signIn(page: Page, mobile: string) {
  await page.getByRole('textbox').fill(mobile);
  await page.keyboard.press('Enter');
  await field(page, /^6/).fill('123456');
  await page.keyboard.press('Enter');
  await expect(field(page, /^6/)).toBeHidden();
}

/** Until the service worker has stored the app and taken charge of the page. */
export async function installed(page: Page) {
  await expect
    .poll(() => page.evaluate('navigator.serviceWorker.controller?.state'))
    .toBe('activated');
}

/** The texts of the system notifications that are showing. */
export function notificationsOn(page: Page) {
  return page.evaluate<string[]>(`navigator.serviceWorker.ready
    .then(registration => registration.getNotifications())
    .then(shown => shown.map(({body}) => body))`);
}

interface Fixtures {
  state: Awaited<ReturnType<typeof setUpState>>;
  /** Opens the app on a device of its own. Any error in its page fails the test. */
  openApp: (url: string, device: BrowserContextOptions, mobile?: string) => Promise<Page>;
}

export const test = base.extend<Fixtures, {server: Awaited<ReturnType<typeof startControllable>>}>({
  server: [
    async ({browserName: _}, provide) => {
      const server = await startControllable();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],
  state: async ({server}, provide) => {
    await server.reset();
    await provide(await setUpState(server.url));
  },
  openApp: async ({browser}, provide) => {
    const errors: string[] = [];
    const pages: Page[] = [];
    await provide(async (url, device, mobile) => {
      const page = await (await browser.newContext(device)).newPage();
      pages.push(page);
      page.on('pageerror', error => errors.push(error.message));
      page.on('console', message => {
        if (message.text().includes('Content Security Policy')) errors.push(message.text());
      });
      await page.goto(url);
      if (mobile) await signIn(page, mobile);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(errors).toEqual([]);
  },
});
