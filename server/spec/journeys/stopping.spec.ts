import {once} from 'node:events';
import {request} from 'node:http';
import {connect} from 'node:net';
import {expect, test, vi} from 'vitest';

import {aState} from '../factories/state';
import {outcomeOf} from '../support/client';
import {aPlace} from '../support/databases';
import {startProcess} from '../support/processes';

test(
  'SIGTERM releases held polls, finishes a call under way, drops silent callers and ends cleanly',
  {timeout: 90_000},
  async () => {
    const server = await startProcess((await aPlace()).env);
    const {aCitizen, citizen, formOf} = await aState(server.url);
    const phone = await aCitizen();
    const poll = phone.get(
      `/requests/mine?since=${(await phone.read('/requests/mine')).cursor}&wait=25`,
    );
    const slowCall = request(`${server.url}/tickets`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${citizen.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(slowCall, 'continue');
    const unfinishedBody = 'content-type: application/json\r\ncontent-length: 50\r\n\r\n{';
    const start = 'POST /auth/code HTTP/1.1\r\nhost: localhost\r\n';
    for (const sent of ['', start, start + unfinishedBody]) {
      const silent = connect(Number(new URL(server.url).port), '127.0.0.1');
      await once(
        silent.on('error', () => {}),
        'connect',
      );
      silent.write(sent);
    }
    for (let trips = 0; trips < 10; trips++) await phone.read('/me');

    const ended = server.stop('SIGTERM');
    expect(await outcomeOf(vi.waitFor(() => poll, {timeout: 20_000}))).toBe(204);
    const [answer] = await once(slowCall.end(JSON.stringify(formOf('ticket'))), 'response');
    expect(answer.resume().statusCode).toBe(201);
    expect(await ended).toMatchObject({exitCode: 0, stderr: ''});
  },
);
