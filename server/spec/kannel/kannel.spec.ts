import {minuteMs} from '@covid-health/domain';
import fs from 'node:fs';
import {expect, test, vi} from 'vitest';

import {kannelSettings, startKannel} from './kannel';
import {sendDueAlerts} from '../../src/services/sendDueAlerts';
import {aState} from '../factories/state';
import {Client} from '../support/client';
import {scratchPath} from '../support/databases';
import {runCommand} from '../support/processes';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const patiently = {timeout: 20_000};

test('a code and a Hindi alert wait out an outage, and then reach the carrier whole', async () => {
  const {citizen, officer, centre, submit} = await aState(server.url);
  const {mobile} = citizen.user;
  await citizen.change('/me', {language: 'hi'});
  await officer.change(`/facilities/${centre.id}`, {name: 'PHC Amer & Kukas #2 (100% free)'});
  const request = await submit('test');
  // The officer schedules it on the trial's server, whose stand-in sessions end on going live.
  await server.alongside({smsAlerts: true}, async ({url}) => {
    await officer.on(url).change(request.path, {status: 'scheduled', slotDate: '2021-05-11'});
  });

  await server.alongside({smsGateway: kannelSettings, smsAlerts: true}, async live => {
    const askForCode = () => new Client(live.url).post('/auth/code', {mobile, language: 'en'});
    const aMinutePasses = () => live.advance(minuteMs).then(() => sendDueAlerts(live.context));
    expect((await askForCode()).status).toBe(503);
    await aMinutePasses();

    const kannel = await startKannel();
    expect((await askForCode()).body.resendsLeft).toBe(3);
    await aMinutePasses();
    await vi.waitFor(() => expect(kannel.delivered()).toHaveLength(2), patiently);
    const [code, alert] = kannel.delivered();
    expect(code).toEqual({
      to: `91${mobile}`,
      text: expect.stringMatching(/^\d{6} is your Covid Health Services sign-in code\. .* it\.$/),
    });
    expect(alert).toEqual({
      to: `91${mobile}`,
      text: `Covid Health Services: जाँच ${request.ref} दिनांक 11 मई 2021 को PHC Amer & Kukas #2 (100% free) में तय है। जानकारी ऐप में देखें।`,
    });
    expect((await live.nobody.post('/auth/verify', {mobile, code: code?.text})).status).toBe(200);
  });
});

test('test-text passes on the template ids, and says why a text was not sent', async () => {
  const kannel = await startKannel();
  const ids = scratchPath();
  fs.writeFileSync(ids, JSON.stringify({entity: '1101', 'moved.hi': '1107'}));
  const testText = (template: string, token = kannelSettings.token) => {
    const env = {
      SMS_GATEWAY_URL: kannelSettings.url,
      SMS_GATEWAY_TOKEN: token,
      SMS_GATEWAY_MODULE: kannelSettings.module,
      KANNEL_DLT_IDS: ids,
    };
    return runCommand('test-text', env, '98765 00000', template).ended;
  };
  const ending = (exitCode: number, said: string) => ({
    exitCode,
    stdout: expect.stringContaining(said),
  });

  expect(await testText('moved.hi')).toMatchObject(ending(0, 'accepted it (status 202'));
  expect(await testText('moved.hi', 'wrong')).toMatchObject(ending(1, '403, Authorization failed'));
  expect(await testText('moved.en')).toMatchObject(ending(1, 'KANNEL_DLT_IDS has no moved.en'));
  await vi.waitFor(() => {
    expect(kannel.accessLog()).toContain('919876500000 ?smpp?PE_ID=1101&TEMPLATE_ID=1107');
    expect(kannel.delivered()).toHaveLength(1);
  }, patiently);
});
