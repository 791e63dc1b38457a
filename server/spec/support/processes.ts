import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {onTestFinished} from 'vitest';

const cli = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

/** Runs a command in a process of its own, which sees only the settings given. */
export function runCommand(command: string, env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', cli, command], {
    env: {PATH: process.env.PATH, PORT: '0', ...env},
  });
  const output = {stdout: '', stderr: ''};
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const ended = once(child, 'close').then(([exitCode]) => ({exitCode, ...output}));
  const stop = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  return {child, output, ended, stop};
}

export async function startProcess(env: Record<string, string>, command = 'start') {
  const running = runCommand(command, env);
  const url = await new Promise<string>((resolve, reject) => {
    running.child.stdout.on('data', () => {
      const address = /running at (\S+)\n/.exec(running.output.stdout)?.[1];
      if (address) resolve(address);
    });
    running.child.on('close', () => reject(new Error(running.output.stderr)));
  });
  return {...running, url};
}
