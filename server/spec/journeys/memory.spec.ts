import {maxImageBytes} from '@covid-health/domain';
import {readFileSync, writeFileSync} from 'node:fs';
import {request, type ClientRequest, type IncomingMessage} from 'node:http';
import {json} from 'node:stream/consumers';
import {expect, test, vi} from 'vitest';

import {aPicture, aPngClaiming} from '../factories/pictures';
import {aState, tests} from '../factories/state';
import {outcomeOf, tallyOf, times, type Client} from '../support/client';
import {aPlace} from '../support/databases';
import {startProcess} from '../support/processes';

const upload = {
  type: 'multipart/form-data; boundary=edge',
  start: '--edge\r\ncontent-disposition: form-data; name="photo"; filename="a"\r\n\r\n',
};

const unfinished: ClientRequest[] = [];

/** Resolves to the answer to a body that states no length and is never finished. */
function answerToUnfinished(caller: Client, path: string, type: string, body: string) {
  const headers = {authorization: `Bearer ${caller.token}`, 'content-type': type};
  return new Promise<any>(resolve => {
    const call = request(caller.url + path, {method: 'POST', headers, agent: false});
    call.on('error', () => resolve('dropped')).write(body);
    call.on('response', (response: IncomingMessage) =>
      resolve(json(response).then((problem: any) => problem.code)),
    );
    unfinished.push(call);
  });
}

function peakMegabytesOf(pid?: number) {
  return Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1]) / 1024;
}

test.runIf(process.platform === 'linux')(
  'what is too big is refused, and the biggest picture reduced, in 300 MB more and a small heap',
  {timeout: 120_000},
  async () => {
    const {env} = await aPlace();
    const server = await startProcess({...env, NODE_OPTIONS: '--max-old-space-size=192'});
    const {citizen, submit} = await aState(server.url);
    const photo = `${(await submit('ticket')).path}/photo`;
    writeFileSync(`/proc/${server.child.pid}/clear_refs`, '5');
    const before = peakMegabytesOf(server.child.pid);

    const nested = [
      `{"symptoms":${'['.repeat(120_000)}${']'.repeat(120_000)}}`,
      `${'{"age":'.repeat(30_000)}1${'}'.repeat(30_000)}`,
      JSON.stringify({symptoms: Array(120_000).fill(0)}),
    ];
    for (const body of nested) {
      expect(await tallyOf(times(5, () => citizen.post(tests, body)))).toEqual({invalid: 5});
    }
    const overLimit = ' '.repeat(256 * 1024 + 1);
    expect(await answerToUnfinished(citizen, tests, 'application/json', overLimit)).toBe(
      'too_large',
    );
    const longFile = upload.start + 'x'.repeat(maxImageBytes + 1024);
    expect(await answerToUnfinished(citizen, photo, upload.type, longFile)).toBe('too_large');

    const tooBig = [
      aPngClaiming(12_001, 10_000),
      aPngClaiming(5001, 5000, true),
      aPngClaiming(1_200_000, 100),
    ];
    for (const png of await Promise.all(tooBig)) {
      expect(await outcomeOf(citizen.upload(photo, 'photo', png))).toBe('too_large');
    }
    const biggest = await aPicture(12_000, 10_000).jpeg({optimiseCoding: false}).toBuffer();
    expect(await tallyOf(times(3, () => citizen.upload(photo, 'photo', biggest)))).toEqual({
      200: 3,
    });

    const answered: string[] = [];
    const cutShort = ['', upload.start, `${upload.start}xx`];
    times(20, async index =>
      answered.push(
        await answerToUnfinished(citizen, photo, upload.type, `\r\n${cutShort[index % 3]}`),
      ),
    );
    await vi.waitUntil(() => answered.length >= 15, {timeout: 30_000});
    expect(answered).toEqual(times(15, () => 'slow_down'));
    for (const call of unfinished) call.destroy();
    const small = await aPicture().png().toBuffer();
    const fiveAtOnce = () => tallyOf(times(5, () => citizen.upload(photo, 'photo', small)));
    await expect.poll(fiveAtOnce, {timeout: 20_000}).toEqual({200: 5});

    expect(peakMegabytesOf(server.child.pid) - before).toBeLessThan(300);
  },
);
