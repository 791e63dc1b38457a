import {languages} from '@covid-health/domain';
import {createRequire} from 'node:module';

const require = createRequire(import.meta.url);
const {
  darkPalette,
  lightPalette,
}: typeof import('../src/app/palettes') = require('../src/app/palettes');
const {
  nationalNumbers,
}: typeof import('../src/features/contacts/nationalNumbers') = require('../src/features/contacts/nationalNumbers');

type Catalogue = typeof import('../src/locales/en.json');

const catalogueOf = (language: string): Catalogue => require(`../src/locales/${language}.json`);
const english = catalogueOf('en');

const escaped = (text: string): string => text.replace(/[&<]/g, sign => `&#${sign.charCodeAt(0)};`);

/** Choosing one language would take a script, and so a round trip more. */
function inEveryLanguage(textOf: (catalogue: Catalogue) => string): string {
  return languages
    .map(language => `<span lang="${language}">${escaped(textOf(catalogueOf(language)))}</span>`)
    .join(' ');
}

function variablesOf({colors}: typeof lightPalette): string {
  const names = ['primary', 'background', 'surface', 'onSurface', 'outlineVariant'] as const;
  return names.map(name => `--${name}: ${colors[name]};`).join(' ');
}

// One weight and two sizes: the first paint waits for each typeface that the page uses.
const style = `
:root {${variablesOf(lightPalette)}}
@media (prefers-color-scheme: dark) {:root {${variablesOf(darkPalette)}}}
html {background: var(--background);}
#first {flex: 1; overflow: auto; padding: 32px max(16px, 50% - 230px); color: var(--onSurface);
  font: 16px/1.5 system-ui, sans-serif;}
#first h1, #first .call b {font-size: 26px; font-weight: 400;}
#first h1 {margin: 0 0 24px;}
#first h1 span, #first .call span {display: block;}
#first p span + span::before {content: '· ';}
#first a {color: var(--primary);}
#first .call {display: flex; align-items: center; justify-content: space-between; gap: 16px;
  margin-bottom: 12px; padding: 12px 16px; border: 1px solid var(--outlineVariant);
  border-radius: 12px; background: var(--surface); color: inherit; text-decoration: none;}
#first .call b {color: var(--primary); text-decoration: underline;}
#first progress {width: 100%; margin-top: 12px; accent-color: var(--primary);}
#first p {margin: 4px 0; text-align: center;}
#first .retry {display: block; padding: 12px; visibility: hidden; animation: stuck 0s 20s forwards;}
@keyframes stuck {to {visibility: visible;}}`;

const calls = nationalNumbers.map(
  ({label, phone}) =>
    `<a class="call" href="tel:${phone}"><div>${inEveryLanguage(({register}) => register[label])}</div> <b>${phone}</b></a>`,
);

const content = `<div id="first" role="main">
<h1>${inEveryLanguage(({title}) => title.SignIn)}</h1>
${calls.join('')}
<progress aria-labelledby="loading"></progress>
<p id="loading">${inEveryLanguage(({common}) => common.loading)}</p>
<p><a class="retry" href="">${inEveryLanguage(({common}) => common.retry)}</a></p>
</div>`;

/** The page with all that it shows while the app downloads. React replaces that. */
export function firstPage(template: string, links: string[], scripts: string[]): string {
  const themeColours = Object.entries({light: lightPalette, dark: darkPalette}).map(
    ([scheme, {colors}]) =>
      `<meta name="theme-color" media="(prefers-color-scheme: ${scheme})" content="${colors.surface}" />`,
  );
  return template
    .replace('%LANG_ISO_CODE%', 'en')
    .replace('%WEB_TITLE%', escaped(english.title.SignIn))
    .replace(
      '</head>',
      [...themeColours, `<style>${style}</style>`, ...links, '</head>'].join('\n'),
    )
    .replace('<div id="root">', `$&${content}`)
    .replace('</body>', [...scripts, '</body>'].join('\n'));
}

export function webManifest(icons: object[]): object {
  return {
    name: english.title.SignIn,
    description: english.signIn.purpose,
    id: '/app/',
    start_url: '/app/',
    scope: '/',
    display: 'standalone',
    background_color: lightPalette.colors.background,
    theme_color: lightPalette.colors.surface,
    icons,
  };
}
