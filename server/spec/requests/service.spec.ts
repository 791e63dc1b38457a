import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {describe, expect, test} from 'vitest';

import {outcomeOf, tallyOf, type Client} from '../support/client';
import {scratchPath} from '../support/databases';
import {setUpServer} from '../support/testServer';

const server = setUpServer(() => ({webFolder: scratchPath()}));

test('a fresh database lists no centres, nor anything else', async () => {
  for (const list of ['/facilities', '/districts', '/contacts', '/faqs', '/articles']) {
    expect(await server.nobody.items(list)).toEqual([]);
  }
});

test("health tells the state's day, in any zone", async () => {
  server.setTime('2021-05-10T00:30');
  expect(await server.nobody.read('/health')).toEqual({
    status: 'ok',
    now: '2021-05-09T19:00:00.000Z',
    today: '2021-05-10',
    timeZone: 'Asia/Kolkata',
    utcOffsetMinutes: 330,
    standInCode: true,
    trial: true,
  });
  expect(await outcomeOf(server.nobody.call('HEAD', '/health'))).toBe(200);
  await server.alongside({timeZone: 'America/St_Johns'}, async ({nobody}) => {
    expect(await nobody.read('/health')).toMatchObject({
      today: '2021-05-09',
      utcOffsetMinutes: -150,
    });
  });
});

test('the reference describes bodies, filters, uploads, problems and who may call', async () => {
  const {paths} = await server.nobody.read('/openapi.json');
  const {post, get} = paths['/test-registrations'];
  expect(post.requestBody.content['application/json'].schema.required).toContain('preferredDate');
  expect(post.responses.default.content).toHaveProperty(['application/problem+json']);
  expect(get.parameters).toContainEqual(expect.objectContaining({name: 'overdue'}));
  expect([post.security, paths['/faqs'].get.security]).toEqual([[{token: []}], []]);
  expect(paths['/tickets/{id}/photo'].post.requestBody.content).toHaveProperty([
    'multipart/form-data',
  ]);
});

describe('bad calls', () => {
  const send = (body: string, type = 'application/json') =>
    server.nobody.post('/auth/code', body, {'content-type': type});

  test('get a problem reply', async () => {
    const {headers, body} = await send('{"mobile":');
    expect(headers.get('content-type')).toContain('application/problem+json');
    expect(body).toEqual({
      status: 400,
      title: 'Bad Request',
      code: 'unreadable',
      detail: expect.any(String),
    });
    expect(await outcomeOf(send('mobile=9000000001', 'text/plain'))).toBe('unreadable');
    expect(await outcomeOf(server.nobody.get('/%zz'))).toBe('unreadable');
    const missing = ['/nowhere', '/facilities/1', `/facilities/${'1'.repeat(200)}`];
    expect(await tallyOf(missing.map(address => server.nobody.get(address)))).toEqual({
      not_found: 3,
    });
  });

  test('of any shape or depth are invalid, and past 256 KB too large', async () => {
    const deep = `{"mobile":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
    expect(await tallyOf(['', 'null', '[]', '7', '"x"', deep].map(body => send(body)))).toEqual({
      invalid: 6,
    });
    expect(await outcomeOf(send(JSON.stringify({mobile: 'x'.repeat(256 * 1024)})))).toBe(
      'too_large',
    );
  });
});

test('personal replies are never stored, and can do nothing if opened as a page', async () => {
  const resident = await server.nobody.signIn('9000000001');
  for (const reply of [resident.get('/requests/mine'), server.nobody.get('/requests/mine')]) {
    expect(Object.fromEntries((await reply).headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'cross-origin-resource-policy': 'same-origin',
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'x-content-type-options': 'nosniff',
    });
  }
});

describe('the web app', () => {
  test('is simply not found when it has not been built', async () => {
    expect(
      await tallyOf(['/app/', '/app/home'].map(address => server.nobody.get(address))),
    ).toEqual({not_found: 2});
  });

  test('has a content policy that admits only Sentry', async () => {
    const webFolder = scratchPath();
    mkdirSync(webFolder, {recursive: true});
    writeFileSync(path.join(webFolder, 'index.html'), '<p>App</p>');
    const policyAt = async (nobody: Client, address: string) =>
      (await nobody.get(address)).headers.get('content-security-policy');

    await server.alongside({webFolder}, async ({nobody}) => {
      for (const address of ['/', '/app/', '/app/index.html', '/app/requests/7']) {
        expect(await policyAt(nobody, address)).toMatch(/^default-src 'self';(?!.*(http|upgrade))/);
      }
    });
    await server.alongside(
      {webFolder, sentryOrigin: 'https://sentry.example'},
      async ({nobody}) => {
        expect(await policyAt(nobody, '/')).toMatch(/connect-src [^;]*https:\/\/sentry\.example/);
      },
    );
  });

  test('is served at every screen’s address, with hashed files kept for ever', async () => {
    const webFolder = scratchPath();
    const script = 'static/index-AXLVKA4V.js';
    mkdirSync(path.join(webFolder, 'static'), {recursive: true});
    writeFileSync(path.join(webFolder, 'service-worker.js'), 'worker');
    writeFileSync(path.join(webFolder, 'index.html'), '<p>App</p>');
    writeFileSync(path.join(webFolder, script), 'plain');
    writeFileSync(path.join(webFolder, `${script}.gz`), gzipSync('packed'));

    await server.alongside({webFolder}, async ({nobody}) => {
      for (const address of ['/', '/app', '/app/', '/app/requests/7?tab=tests']) {
        const {status, body, headers} = await nobody.get(address);
        expect([status, body, headers.get('cache-control')], address).toEqual([
          200,
          '<p>App</p>',
          'no-cache',
        ]);
        const again = nobody.get(address, {
          'if-none-match': headers.get('etag') ?? '',
          'cache-control': 'max-age=0',
        });
        expect(await outcomeOf(again)).toBe(304);
      }
      const {body, headers} = await nobody.get(`/app/${script}`);
      expect([body, headers.get('cache-control')]).toEqual([
        'packed',
        expect.stringContaining('immutable'),
      ]);
      expect(await outcomeOf(nobody.get('/app/static/index-OLDBUILD.js'))).toBe('not_found');
      expect(
        Object.fromEntries((await nobody.get('/app/service-worker.js')).headers),
      ).toMatchObject({
        'cache-control': 'no-cache',
        'service-worker-allowed': '/',
      });
    });
  });
});
