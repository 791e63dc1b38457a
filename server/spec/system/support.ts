import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import {connect, createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {onTestFinished, vi} from 'vitest';

/** Programs that give up root can read it too. */
export function aSharedFolder() {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'covid-health-system-'));
  fs.chmodSync(folder, 0o755);
  onTestFinished(() => fs.rmSync(folder, {recursive: true}));
  return folder;
}

/** A file system of the test's own, in memory. */
export function aSmallDisk(megabytes: number) {
  const folder = aSharedFolder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'tmpfs', folder]);
  onTestFinished(() => void execFileSync('umount', ['--lazy', folder]));
  const ballast = path.join(folder, 'ballast');
  const fill = (leavingMegabytes = 0) => {
    const {bavail, bsize} = fs.statfsSync(folder);
    fs.appendFileSync(ballast, Buffer.alloc(bavail * bsize - leavingMegabytes * 2 ** 20));
  };
  return {folder, fill, free: () => fs.rmSync(ballast)};
}

/** For `localhost`, and its own authority. */
export function aCertificate() {
  const folder = aSharedFolder();
  const [certificate, key] = [path.join(folder, 'cert.pem'), path.join(folder, 'key.pem')];
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1
    -subj /CN=localhost -addext subjectAltName=DNS:localhost`.split(/\s+/);
  execFileSync('openssl', [...request, '-out', certificate, '-keyout', key], {stdio: 'ignore'});
  return {certificate, key};
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export function onceListening(port: number) {
  const knock = async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.destroy();
  };
  return vi.waitFor(knock, {timeout: 20_000});
}
