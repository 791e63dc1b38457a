import fs from 'node:fs';
import {expect, test} from 'vitest';

import {scratchPath} from '../support/databases';
import {runCommand} from '../support/processes';
import {setUpSmsGateway} from '../support/smsStandIn';
import {setUpServer} from '../support/testServer';

const gateway = setUpSmsGateway();
const server = setUpServer();
const mobile = '9876500000';

function aModule(source: string) {
  const file = `${scratchPath()}.mjs`;
  fs.writeFileSync(file, source);
  return file;
}

function testText(env: object, ...args: string[]) {
  return runCommand('test-text', {SMS_GATEWAY_URL: gateway.settings.url, ...env}, ...args).ended;
}

test.each([
  ['accepts', '({accepted: true})', {status: 200, unsure: undefined}],
  ['finds a refusal in a 200', '({accepted: false, status: 200, detail: text})', {status: 503}],
  ['says nothing', 'undefined', {status: 200, unsure: true}],
  ['throws', 'Promise.reject(text)', {status: 200, unsure: true}],
  ['never answers', 'new Promise(() => {})', {status: 200, unsure: true}],
])('a module that %s', async (_what, result, expected) => {
  const module = aModule(`export default async ({text}) => ${result}`);
  await server.alongside(
    {smsGateway: {...gateway.settings, module, timeoutMs: 200}},
    async live => {
      const {status, body} = await live.nobody.post('/auth/code', {mobile});
      expect({status, unsure: body.unsure}).toMatchObject(expected);
      expect(live.logLines.join()).not.toContain('sign-in code');
    },
  );
  expect(gateway.received).toEqual([]);
});

test('test-text sends one text, and says what happened', async () => {
  expect(await testText({SMS_NAME: 'Namuna Health'}, '+91 98765 00000', 'waiting.en')).toEqual({
    exitCode: 0,
    stderr: '',
    stdout: `To ${mobile}: Namuna Health: test T-000-000-000 is now waiting for a day at Sample Centre. Open the app for details.\nThe gateway accepted it (status 202).\n`,
  });
  expect(gateway.accepted).toMatchObject([{mobile, template: 'waiting'}]);
  gateway.become('unreachable');
  expect(await testText({}, mobile)).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('It was not sent (no connection, ECONNREFUSED).'),
  });
});

test('test-text names what is wrong with its arguments or its module', async () => {
  const endings = await Promise.all([
    testText({}, '12345'),
    testText({}, mobile, 'signIn'),
    testText({SMS_GATEWAY_MODULE: scratchPath()}, mobile),
    testText({SMS_GATEWAY_MODULE: aModule('export default (')}, mobile),
    testText({SMS_GATEWAY_MODULE: aModule('export const send = 1')}, mobile),
  ]);
  expect(endings.map(({stderr}) => stderr)).toEqual([
    'The mobile must be a 10-digit number.\n',
    expect.stringMatching(/^The template must be one of signIn, .* \.en or \.hi\.\n$/),
    'SMS_GATEWAY_MODULE could not be loaded (ERR_MODULE_NOT_FOUND).\n',
    'SMS_GATEWAY_MODULE could not be loaded (SyntaxError).\n',
    'SMS_GATEWAY_MODULE must have a function as its default export.\n',
  ]);
});
