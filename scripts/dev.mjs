// The web app calls the address that it came from, so one address leads to both Metro and the server.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {createInterface} from 'node:readline';

import {expoEnv, root, scriptOf} from './lib/commands.mjs';
import {installIfNeeded} from './lib/install.mjs';

const HOST = '127.0.0.1';
const METRO_PATHS =
  /^\/($|(app|assets|_expo|hot|message|symbolicate|favicon\.ico)(\/|$)|.*\.(bundle|map)$)/;

// `npm start` may have left a service worker at this address, which would go on showing its build.
const LEAVING_WORKER = `
  oninstall = () => skipWaiting();
  onactivate = async () => {
    await registration.unregister();
    for (const page of await clients.matchAll()) void page.navigate(page.url);
  };`;

/**
 * @param {import('node:http').Server} server
 * @param {number} port
 */
async function listen(server, port) {
  await once(server.listen(port, HOST), 'listening');
  return /** @type {import('node:net').AddressInfo} */ (server.address()).port;
}

async function freePort() {
  const probe = createServer();
  return listen(probe, 0).finally(() => probe.close());
}

installIfNeeded();
const {createProxyServer} = await import('httpxy');

const front = createServer();
const address = `http://${HOST}:${await listen(front, Number(process.env.PORT ?? 3000))}`;
const [serverPort, metroPort] = await Promise.all([freePort(), freePort()]);
const serverAddress = `http://${HOST}:${serverPort}`;
const metroAddress = `http://localhost:${metroPort}`;

const proxy = createProxyServer();
const targetOf = (url = '/') => ({
  target: METRO_PATHS.test(url.replace(/\?.*/, '')) ? metroAddress : serverAddress,
});
front.on('request', (request, response) => {
  if (request.url === '/app/service-worker.js') {
    response.writeHead(200, {'content-type': 'text/javascript', 'service-worker-allowed': '/'});
    response.end(LEAVING_WORKER);
    return;
  }
  proxy.web(request, response, targetOf(request.url)).catch(() => {
    if (!response.headersSent) response.writeHead(502, {refresh: '1'});
    response.end('Starting.');
  });
});
front.on('upgrade', (request, _socket, head) => {
  proxy.ws(request, request.socket, targetOf(request.url), head).catch(() => request.destroy());
});

/**
 * Detached, so that Ctrl+C reaches it once, through us: tsx takes a second signal to mean "kill".
 * @param {string} tool
 * @param {string[]} args
 * @param {{cwd: string, env: Record<string, string>, ownAddress: string}} options
 */
function start(tool, args, {cwd, env, ownAddress}) {
  const child = spawn(process.execPath, [scriptOf(tool), ...args], {
    cwd,
    env: {...process.env, ...env},
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  createInterface(child.stdout).on('line', line => console.log(line.replace(ownAddress, address)));
  process.once('exit', () => child.kill());
  return child;
}

const children = [
  start('tsx', ['watch', '--clear-screen=false', 'server/src/cli.ts'], {
    cwd: root,
    env: {HOST, PORT: String(serverPort)},
    ownAddress: serverAddress,
  }),
  start('expo', ['start', '--localhost', '--port', String(metroPort)], {
    cwd: join(root, 'client'),
    // With CI set, Metro does not watch. Headless, it does not download the phones' debugger.
    env: {...expoEnv, CI: '0', NODE_ENV: 'development', EXPO_UNSTABLE_HEADLESS: '1'},
    ownAddress: metroAddress,
  }),
];

const ended = children.map(child => once(child, 'close'));
const stopAsked = ['SIGINT', 'SIGTERM', 'SIGHUP'].map(
  // The handlers stay, since a terminal's Ctrl+C and npm's copy of it both arrive.
  signal => new Promise(resolve => process.on(signal, () => resolve(0))),
);
const exitCode = await Promise.race([...stopAsked, Promise.race(ended).then(() => 1)]);
for (const child of children) child.kill();
await Promise.all(ended);
process.exit(exitCode);
