import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

const root = fileURLToPath(new URL('../..', import.meta.url));

async function startNode(args: string[], env: object) {
  const child: ChildProcess = spawn(process.execPath, args, {
    cwd: root,
    env: {PATH: process.env.PATH, PORT: '0', ...env},
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const ended = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout!.on('data', chunk => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(chunk))?.[0];
      if (address) resolve(address);
    });
    child.on('exit', () => reject(new Error('The server ended before it was ready.')));
  });
  const stop = async () => {
    child.kill();
    await ended;
  };
  return {child, url, stop};
}

/** The built server, as `npm start` and `npm run demo` run it. */
export function startBuilt(command: 'start' | 'demo', env = {}) {
  return startNode(['dist/server.js', command], env);
}

/** An empty state in memory, with a clock that tests can move. */
export async function startControllable(env = {}) {
  const {child, url, stop} = await startNode(
    ['--import', 'tsx', 'server/spec/support/standaloneServer.ts'],
    env,
  );
  const tell = async (message: object) => {
    child.send(message);
    await once(child, 'message');
  };
  return {
    url,
    stop,
    reset: () => tell({reset: true}),
    advance: (advanceMs: number) => tell({advanceMs}),
  };
}
