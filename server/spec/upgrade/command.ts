// Runs the built server as a state would, so it needs neither Vitest nor the server's own modules.
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {promisify} from 'node:util';

type Environment = Record<string, string>;

/** The server's clock is `Date.now()`. This makes it run on from a time in India. */
export function clockFrom(inIndia: string): Environment {
  const startMs = Date.parse(`${inIndia}+05:30`);
  const code = `const {now} = Date, shift = ${startMs} - now(); Date.now = () => now() + shift;`;
  return {NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(code)}`};
}

export async function run(bundle: string, args: string[], env: Environment) {
  await promisify(execFile)(process.execPath, [bundle, ...args], {env});
}

export async function serve(bundle: string, env: Environment) {
  const child = spawn(process.execPath, [bundle], {
    env: {PORT: '0', ...env},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', chunk => {
      const address = /running at (\S+)\n/.exec(String(chunk))?.[1];
      if (address) resolve(address);
    });
    child.on('close', () => reject(new Error('The server did not start.')));
  });
  const stop = async () => {
    child.kill();
    await ended;
  };
  return {url, stop};
}
