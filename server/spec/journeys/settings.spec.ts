import {expect, test} from 'vitest';

import {readDemoSettings, readSettings} from '../../src/settings';
import {runCommand} from '../support/processes';

const gateway = {SMS_GATEWAY_URL: 'https://sms.example/send', ADMIN_MOBILE: '+91 98765 00000'};

test.each([
  ['PORT', {PORT: '80a'}],
  ['PORT', {PORT: '65536'}],
  ['HOST', {HOST: '0.0.0.0'}],
  ['HOST', {HOST: '127.0.0.1.example'}],
  ['DATABASE_URL', {DATABASE_URL: 'mysql://db'}],
  ['ADMIN_MOBILE', {ADMIN_MOBILE: '12345'}],
  ['ADMIN_MOBILE', {...gateway, ADMIN_MOBILE: ''}],
  ['STATE_TIME_ZONE', {STATE_TIME_ZONE: 'India'}],
  ['SMS_GATEWAY_URL', {...gateway, SMS_GATEWAY_URL: 'sms.example'}],
  ['SMS_GATEWAY_URL', {...gateway, SMS_GATEWAY_URL: 'https://state:secret@sms.example/send'}],
  ['SMS_GATEWAY_TOKEN', {...gateway, SMS_GATEWAY_TOKEN: 'two\nlines'}],
  ['SMS_ALERTS', {...gateway, SMS_ALERTS: 'yes'}],
  ['SMS_ALERTS', {SMS_ALERTS: 'on'}],
  ['SMS_GATEWAY_MODULE', {SMS_GATEWAY_MODULE: 'ours.mjs'}],
  ['SMS_NAME', {SMS_NAME: 'Health {code}'}],
  ['REVIEWER_SIGN_IN', {REVIEWER_SIGN_IN: '9876500009'}],
  ['REVIEWER_SIGN_IN', {REVIEWER_SIGN_IN: '9876500009:123456'}],
  ['REVIEWER_SIGN_IN', {...gateway, REVIEWER_SIGN_IN: '9876500000:483920'}],
  ['TRUST_PROXY', {TRUST_PROXY: 'true'}],
])('a wrong %s is named in one sentence: %j', (name, env) => {
  expect(() => readSettings(env)).toThrow(new RegExp(`^${name}[^\n]*\\.$`));
});

test('with a gateway, the server may listen anywhere', () => {
  const env = {...gateway, HOST: '0.0.0.0', SMS_ALERTS: 'on', TRUST_PROXY: '10.0.0.0/8, ::1'};
  expect(readSettings(env)).toMatchObject({
    adminMobile: '9876500000',
    smsAlerts: true,
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

test('alerts are on with a gateway, unless they are turned off', () => {
  const environments = [{}, gateway, {...gateway, SMS_ALERTS: 'off'}];
  expect(environments.map(env => readSettings(env).smsAlerts)).toEqual([false, true, false]);
});

test('by default a proxy on this machine is trusted, and no administrator is named', () => {
  expect(readSettings({})).toMatchObject({trustedProxies: ['loopback'], adminMobile: undefined});
});

test('the demo may listen anywhere, and ignores real databases and gateways', () => {
  const env = {...gateway, HOST: '0.0.0.0', SMS_ALERTS: 'on', DATABASE_URL: 'postgres://db'};
  expect(readDemoSettings(env)).toEqual({...readDemoSettings({}), host: '0.0.0.0'});
});

test('a wrong setting stops the start with that sentence and nothing else', async () => {
  expect(await runCommand('start', {PORT: 'eighty'}).ended).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'PORT must be a number from 0 to 65535.\n',
  });
});

test.each([
  ['DATABASE_URL', {DATABASE_URL: 'postgres://state:se#cret@[nowhere/covid'}],
  ['DATA_DIR', {DATA_DIR: import.meta.filename}],
])('a %s that cannot be used is named in one sentence', async (name, env) => {
  expect(await runCommand('start', env).ended).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(new RegExp(`^(?!.*cret).*${name}.*\\.\n$`)),
  });
});

test('a command that is unknown, or lacks its file, gets the help and fails', async () => {
  const [help, ...wrong] = await Promise.all(
    ['--help', 'serve', 'backup'].map(command => runCommand(command, {}).ended),
  );
  expect(help).toMatchObject({exitCode: 0, stdout: expect.stringContaining('restore <file>')});
  for (const ended of wrong) expect(ended).toEqual({exitCode: 1, stdout: '', stderr: help?.stdout});
});
