import fs from 'node:fs';
import {networkInterfaces} from 'node:os';
import path from 'node:path';
import {expect, vi} from 'vitest';

import {scratchPath} from '../support/databases';
import {runProgram} from '../support/processes';
import {onceListening} from '../system/support';

const checkout = path.resolve(import.meta.dirname, '../../..');
const ports = {admin: 13000, boxes: 13001, sendsms: 13013, carrier: 10000};

export const kannelSettings = {
  url: `http://127.0.0.1:${ports.sendsms}/cgi-bin/sendsms?username=covid&from=HEALTH`,
  token: 'a-long-secret',
  module: path.join(checkout, 'deploy/kannel.mjs'),
  timeoutMs: 10_000,
};

/** The sending user is the manual's, word for word. */
function configuration(accessLog: string) {
  const manual = fs.readFileSync(path.join(checkout, 'docs/texts.md'), 'utf8');
  return `group = core
admin-port = ${ports.admin}
admin-password = unused
smsbox-port = ${ports.boxes}
access-log = ${accessLog}
access-log-format = "%l %P %D"

group = smsc
smsc = fake
port = ${ports.carrier}

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${ports.sendsms}

${/group = sendsms-user[^`]+/.exec(manual)?.[0]}`;
}

function bytesOf(escaped: string) {
  const byte = (_: string, hex: string) => String.fromCharCode(parseInt(hex, 16));
  return Buffer.from(escaped.replaceAll('+', ' ').replace(/%(\w\w)/g, byte), 'latin1');
}

/** Puts each message together from its parts, as a phone would. */
function messagesIn(carrierLog: string) {
  const lines = carrierLog.matchAll(/Got message \d+: <HEALTH (\d+) (\S+) (.*)>$/gm);
  const messages = [];
  let parts: Buffer[] = [];
  for (const [, to, type, content = ''] of lines) {
    if (type === 'text') {
      messages.push({to, text: content});
      continue;
    }
    const [header = '', , body = ''] = type === 'udh' ? content.split(' ') : ['', '', content];
    parts.push(bytesOf(body));
    const [total, index] = bytesOf(header).subarray(-2);
    if (index !== total) continue;
    const whole = Buffer.concat(parts);
    messages.push({to, text: whole.includes(0) ? whole.swap16().toString('utf16le') : `${whole}`});
    parts = [];
  }
  return messages;
}

/** It is stopped when the test ends. */
export async function startKannel() {
  expect(Object.keys(networkInterfaces()), 'Run this through scripts/testKannel.sh').toEqual([
    'lo',
  ]);
  const [file, accessLog] = [scratchPath(), scratchPath()];
  fs.writeFileSync(file, configuration(accessLog));
  const run = (program: string, ...args: string[]) =>
    runProgram(path.join(process.env.KANNEL_ROOT ?? '/', program), args);

  const bearerbox = run('usr/sbin/bearerbox', file);
  await onceListening(ports.admin);
  await vi.waitUntil(() => bearerbox.output.stderr.includes('Start-up done'), 20_000);
  const carrier = run('usr/lib/kannel/test/fakesmsc', '-m', '0', '1 2 text unused');
  run('usr/sbin/smsbox', file);
  await onceListening(ports.sendsms);
  await vi.waitUntil(() => bearerbox.output.stderr.includes('Fakesmsc client connected'), 20_000);
  return {
    delivered: () => messagesIn(carrier.output.stderr),
    accessLog: () => fs.readFileSync(accessLog, 'utf8'),
  };
}
