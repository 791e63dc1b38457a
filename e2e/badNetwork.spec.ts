import {expect, type Page} from '@playwright/test';

import {button, choose, field, fill, option, phone, pick, press, test, text} from './support/app';
import {mobiles} from './support/state';

const name = 'किरण देवी';
const registrations = '**/test-registrations';
let page: Page;

test.beforeEach(async ({openApp, server, state: _}) => {
  page = await openApp(server.url, phone, mobiles.citizen);
  await press(page, /^Register for test/);
  await choose(page, 'Family member');
  await fill(page, {'Full name': name, 'Age in years': '0'});
  await choose(page, 'Female');
  await choose(page, 'No');
  await pick(page, 'Test centre', /Town Hall/);
  await choose(page, /^Tomorrow/);
});

async function expectAnswersKept() {
  await expect(field(page, 'Full name')).toHaveValue(name);
  await expect(field(page, 'Age in years')).toHaveValue('0');
  await expect(option(page, /^Tomorrow/)).toBeChecked();
  await expect(button(page, 'Test centre: Town Hall')).toBeVisible();
}

async function expectOneRegistration({citizen}: {citizen: (method: string, path: string) => any}) {
  await expect(text(page, 'Registered. We will tell you')).toBeVisible();
  const {tests} = await citizen('GET', '/requests/mine');
  expect(tests).toMatchObject([{personName: name, age: 0}]);
  await expect(text(page, tests[0].ref).first()).toBeVisible();
}

function dropNextReply() {
  return page.route(registrations, route => route.fetch().then(() => route.abort()), {times: 1});
}

test('a dropped reply and a retry give one registration', async ({state}) => {
  await dropNextReply();
  await press(page, 'Submit');
  await expect(text(page, 'Could not reach the server')).toBeVisible();
  await expectAnswersKept();
  await press(page, 'Retry');
  await expectOneRegistration(state);
});

test('a dropped reply and a reload give one registration, and say so', async ({state}) => {
  await dropNextReply();
  await press(page, 'Submit');
  await expect(text(page, 'Could not reach the server')).toBeVisible();
  await page.reload();
  await expect(text(page, /did arrive|Registered\. We will/)).toBeVisible();
  const {tests} = await state.citizen('GET', '/requests/mine');
  expect(tests).toMatchObject([{personName: name, age: 0}]);
  await expect(text(page, tests[0].ref).first()).toBeVisible();
});

test('an edit after a dropped reply is kept, and not sent as a second person', async ({state}) => {
  await dropNextReply();
  await press(page, 'Submit');
  await expect(text(page, 'Could not reach the server')).toBeVisible();
  await fill(page, {'Age in years': '1'});
  await press(page, 'Submit');
  await expect(text(page, 'Your earlier send did arrive').first()).toBeVisible();
  await expect(field(page, 'Age in years')).toHaveValue('1');
  expect((await state.citizen('GET', '/requests/mine')).tests).toMatchObject([{age: 0}]);
});

test('a refusal is scrolled into view', async ({state}) => {
  await press(page, 'Submit');
  await expectOneRegistration(state);
  await page.goto(new URL('/app/register', page.url()).href);
  await choose(page, `${name}, 0`);
  await choose(page, 'No');
  await choose(page, /^Tomorrow/);
  await press(page, 'Submit');
  await expect(button(page, 'Open that request')).toBeInViewport({ratio: 1});
  await expect(text(page, 'already registered')).toBeInViewport({ratio: 1});
});

test("two tabs do not erase each other's drafts", async () => {
  const [question, complaint] = ['Is the test free?', 'The ward had no water'];
  const other = await page.context().newPage();
  await other.goto(new URL('/app/ask/query', page.url()).href);
  await page.goto(new URL('/app/ask/complaint', page.url()).href);
  await fill(other, {'Your question': question});
  await fill(page, {'What went wrong?': complaint});
  await expect.poll(() => page.evaluate(() => localStorage.drafts)).toContain(complaint);
  for (const tab of [other, page]) await tab.reload();
  await expect(field(other, 'Your question')).toHaveValue(question);
  await expect(field(page, 'What went wrong?')).toHaveValue(complaint);
});

test('with the network cut, submitting is blocked until it is back', async ({state}) => {
  await page.context().setOffline(true);
  await press(page, 'Submit');
  await expect(text(page, 'You cannot submit while offline')).toBeVisible();
  await expectAnswersKept();
  await page.context().setOffline(false);
  await expect(text(page, 'You cannot submit while offline')).toBeHidden();
  expect((await state.citizen('GET', '/requests/mine')).tests).toEqual([]);
  await press(page, 'Submit');
  await expectOneRegistration(state);
});

test('going back and reloading in mid-form lose nothing', async ({state}) => {
  await page.goBack();
  await press(page, /^Register for test/);
  await expectAnswersKept();
  await page.reload();
  await expectAnswersKept();
  await press(page, 'Submit');
  await expectOneRegistration(state);
});

test("a proxy's error page offers a retry, and a double click sends once", async ({state}) => {
  await page.route(registrations, route => route.fulfill({status: 502, body: 'Bad Gateway'}), {
    times: 1,
  });
  await press(page, 'Submit');
  await expect(button(page, 'Retry')).toBeVisible();
  await expectAnswersKept();
  await button(page, 'Submit').dblclick();
  await expectOneRegistration(state);
});
