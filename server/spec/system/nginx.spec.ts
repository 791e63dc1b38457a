import {maxImageBytes} from '@covid-health/domain';
import {once} from 'node:events';
import fs from 'node:fs';
import type {IncomingMessage} from 'node:http';
import {request} from 'node:https';
import {text} from 'node:stream/consumers';
import {createSecureContext} from 'node:tls';
import {expect, onTestFinished, test, vi} from 'vitest';

import {aCertificate, aSharedFolder, freePort, onceListening} from './support';
import {aPicture} from '../factories/pictures';
import {aState, tests} from '../factories/state';
import {times, type Client} from '../support/client';
import {aPlace, openFreshDatabase} from '../support/databases';
import {runProgram} from '../support/processes';
import {TestServer, aServerOn} from '../support/testServer';

const shipped = fs.readFileSync(new URL('../../../deploy/nginx.conf', import.meta.url), 'utf8');

/** The shipped file with this machine's places in it, and one worker to bear everything. */
async function anNginxBefore(serverUrl: string) {
  const [folder, port, {certificate, key}] = [aSharedFolder(), await freePort(), aCertificate()];
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    use => `${use}_temp_path ${folder}/${use};`,
  );
  let config = shipped;
  for (const [from, to] of Object.entries({
    '/run/nginx.pid': `${folder}/pid`,
    'worker_processes auto': 'worker_processes 1',
    '/var/log/nginx/error.log': `${folder}/log`,
    'http {': `http { ${temporaryPaths.join(' ')}`,
    '127.0.0.1:3000': new URL(serverUrl).host,
    'listen 443': `listen 127.0.0.1:${port}`,
    '/etc/ssl/covid/fullchain.pem': certificate,
    '/etc/ssl/covid/key.pem': key,
  })) {
    expect(config).toContain(from);
    config = config.replace(from, to);
  }
  fs.writeFileSync(`${folder}/nginx.conf`, config);
  // With the limit on open files that a service usually starts with.
  const command = `ulimit -Sn 1024; exec nginx -e ${folder}/log -c ${folder}/nginx.conf -g 'daemon off;'`;
  const nginx = runProgram('sh', ['-c', command]);
  // Killed outright, it would leave its worker running.
  onTestFinished(async () => void (await nginx.stop('SIGTERM')));
  await onceListening(port);

  const tls = {secureContext: createSecureContext({ca: fs.readFileSync(certificate)})};
  const call = async (caller: Client, path: string, form?: Response) => {
    const headers = {
      authorization: `Bearer ${caller.token}`,
      ...Object.fromEntries(form?.headers ?? []),
    };
    const body = form && Buffer.from(await form.arrayBuffer());
    const options = {method: form ? 'POST' : 'GET', headers, agent: false, ...tls};
    const sent = request(`https://localhost:${port}${path}`, options).end(body);
    const [response] = (await once(sent, 'response')) as [IncomingMessage];
    return {status: response.statusCode, body: await text(response)};
  };
  return {call, log: () => fs.readFileSync(`${folder}/log`, 'utf8')};
}

test('one worker holds 1,000 polls and wakes them all, and passes a 5 MB upload', async () => {
  const server = await aServerOn((await aPlace()).databaseUrl ?? '');
  const {call, log} = await anNginxBefore(server.url);
  const {citizen, submit, move} = await aState(server.url);
  const [registration, ticket] = [await submit('test'), await submit('ticket')];
  const {cursor} = await citizen.read('/requests/mine');

  const subscribe = vi.spyOn(server.context.wakeups, 'subscribe');
  const polls = times(1000, () => call(citizen, `/requests/mine?since=${cursor}&wait=25`));
  await vi.waitUntil(() => subscribe.mock.calls.length >= 1000, {timeout: 24_000});
  await move(registration, 'scheduled');
  const woken = (await Promise.all(polls)).filter(({body}) => body.includes('"to":"scheduled"'));
  expect(woken).toHaveLength(1000);

  const form = new FormData();
  const padded = Buffer.concat([await aPicture().jpeg().toBuffer()], maxImageBytes);
  form.append('photo', new Blob([padded]), 'photo.jpg');
  expect((await call(citizen, `${ticket.path}/photo`, new Response(form))).status).toBe(200);
  expect(log()).not.toContain('/requests/mine');
});

test("a search that meets a stopped server is kept out of nginx's log", async () => {
  const server = await new TestServer().start(await openFreshDatabase());
  onTestFinished(server.context.store.close);
  const {call, log} = await anNginxBefore(server.url);
  const {officer} = await aState(server.url);
  expect((await call(officer, `${tests}?q=Kiran`)).status).toBe(200);
  await server.stop();
  expect((await call(officer, `${tests}?q=Kiran`)).status).toBe(502);
  expect(log()).not.toContain('Kiran');
});
