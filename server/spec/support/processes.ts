import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {onTestFinished} from 'vitest';

export const bundle = fileURLToPath(new URL('../../../dist/server.js', import.meta.url));

/** The process sees only the settings given. */
export function runProgram(program: string, args: string[], env = {}, cwd?: string) {
  const child = spawn(program, args, {cwd, env: {PATH: process.env.PATH, PORT: '0', ...env}});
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

export function runCommand(command: string, env: Record<string, string>, ...args: string[]) {
  return runProgram(process.execPath, [bundle, command, ...args], env);
}

export function startProcess(env: Record<string, string>, command = 'start') {
  return onceServing(runCommand(command, env));
}

export async function onceServing(running: ReturnType<typeof runProgram>) {
  const url = await new Promise<string>((resolve, reject) => {
    running.child.stdout.on('data', () => {
      const address = /running at (\S+)\n/.exec(running.output.stdout)?.[1];
      if (address) resolve(address);
    });
    running.child.on('close', () => reject(new Error(running.output.stderr)));
  });
  return {...running, url};
}
