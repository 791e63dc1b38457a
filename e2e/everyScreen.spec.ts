import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

import {desk, phone, test} from './support/app';
import {startBuilt} from './support/servers';
import {tour} from './support/tour';

let demo: Awaited<ReturnType<typeof startBuilt>>;
test.beforeAll(async () => void (demo = await startBuilt('demo')));
test.afterAll(() => demo.stop());

/** With SCREENSHOTS set to a folder, each screen is saved there for people to look at. */
async function photograph(page: Page, name: string) {
  if (process.env.SCREENSHOTS)
    await page.screenshot({path: `${process.env.SCREENSHOTS}/${name}.png`});
}

const looks = [
  {size: 'phone', language: 'en', colorScheme: 'light'},
  {size: 'phone', language: 'hi', colorScheme: 'dark'},
  {size: 'desk', language: 'en', colorScheme: 'dark'},
  {size: 'desk', language: 'hi', colorScheme: 'light'},
] as const;

for (const {size, language, colorScheme} of looks) {
  const look = `${size}-${language}-${colorScheme}`;
  test(`every screen has content and nothing serious for axe: ${look}`, async ({openApp}) => {
    const page = await openApp(demo.url, {
      ...{phone, desk}[size],
      locale: `${language}-IN`,
      colorScheme,
    });
    await tour(page, language, async screen => {
      await photograph(page, `${look}/${screen}`);
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .options({resultTypes: ['violations']})
        .analyze();
      const serious = violations.filter(
        ({impact}) => impact === 'serious' || impact === 'critical',
      );
      expect
        .soft(
          serious.map(({id, nodes}) => `${id}: ${nodes[0]?.html.slice(0, 200)}`),
          screen,
        )
        .toEqual([]);
    });
  });
}

// A phone's text size setting enlarges text and nothing else, which no browser setting does.
function doubleAllText() {
  const double = (style: CSSStyleDeclaration) => {
    if (`${style.fontSize}${style.lineHeight}`.includes('calc')) return;
    style.fontSize &&= `calc(${style.fontSize} * 2)`;
    style.lineHeight &&= `calc(${style.lineHeight} * 2)`;
  };
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[style*=font-size]')) {
      if (!getComputedStyle(element).fontFamily.includes('material-community'))
        double(element.style);
    }
    // Lists' rows get their sizes from classes of one property each.
    for (const rule of [...document.styleSheets].flatMap(sheet => [...sheet.cssRules])) {
      if (rule instanceof CSSStyleRule && rule.style.length === 1) double(rule.style);
    }
  }).observe(document, {subtree: true, childList: true});
}

function textCutOff() {
  const scrollsSideways = (element: Element | null): boolean =>
    !!element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll<HTMLElement>('body *')]
    .filter(element => [...element.childNodes].some(node => node instanceof Text))
    .filter(
      element =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden=true]') &&
        // Part of a line, which may end in an ellipsis.
        getComputedStyle(element).display !== 'inline' &&
        !scrollsSideways(element),
    )
    .filter(element => {
      const {left, right} = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map(element => element.textContent);
}

test('no text runs off a 320 px screen at twice its size', async ({openApp}) => {
  const page = await openApp(demo.url, {viewport: {width: 320, height: 900}});
  await page.addInitScript(doubleAllText);
  await page.reload();
  await expect(page.getByRole('heading', {level: 1})).toHaveCSS('font-size', '42px');
  await tour(page, 'en', async screen => {
    await photograph(page, `large-text/${screen}`);
    expect.soft(await page.evaluate(textCutOff), screen).toEqual([]);
  });
});
