import {minuteMs} from '@covid-health/domain';
import {expect, test} from 'vitest';

import {sendDueAlerts} from '../../src/services/sendDueAlerts';
import {readSettings} from '../../src/settings';
import {setUpDistrict} from '../factories/state';
import {fieldErrorsIn, outcomeOf} from '../support/client';
import {setUpSmsGateway} from '../support/smsStandIn';
import {setUpServer} from '../support/testServer';

const [mobile, code] = ['9876500009', '483920'];
const {reviewer} = readSettings({REVIEWER_SIGN_IN: `${mobile}:${code}`});
const gateway = setUpSmsGateway();
const live = {smsGateway: gateway.settings, smsAlerts: true};
const server = setUpServer(() => ({...live, reviewer}));
const here = setUpDistrict(server, gateway.signIn);

const verify = (body = {}, on = server) => on.nobody.post('/auth/verify', {mobile, code, ...body});

async function signInAsReviewer() {
  expect(await outcomeOf(server.nobody.post('/auth/code', {mobile}))).toBe(200);
  return Object.assign(server.nobody, (await verify()).body as object);
}

test('the fixed code opens one resident account, again and again, and it gets no texts', async () => {
  const [first, second] = [await signInAsReviewer(), await signInAsReviewer()];
  expect(second.user).toMatchObject({id: first.user.id, role: 'citizen'});
  await here.move(await here.submit('test', {}, first), 'scheduled');
  await server.advance(minuteMs);
  await sendDueAlerts(server.context);
  expect(gateway.received.filter(text => text.mobile === mobile)).toEqual([]);
  expect(await outcomeOf(verify({mobile: here.citizen.user.mobile}))).toBe('wrong_code');

  expect(await outcomeOf(first.delete('/me'))).toBe(204);
  expect((await signInAsReviewer()).user.id).not.toBe(first.user.id);
});

test('wrong tries count though no code was asked for', async () => {
  for (let tries = 0; tries < 5; tries++) {
    expect(await outcomeOf(verify({code: '000000'}))).toBe('wrong_code');
  }
  expect(await outcomeOf(verify())).toBe('slow_down');
  await server.advance(15 * minuteMs);
  expect(await outcomeOf(verify())).toBe(200);
});

test('the number cannot be appointed', async () => {
  const {admin, officer, district} = here;
  const refusals = await Promise.all([
    fieldErrorsIn(admin.post('/officers', {mobile, districtId: district.id})),
    fieldErrorsIn(admin.patch(`/officers/${officer.user.id}`, {mobile})),
  ]);
  expect(refusals).toEqual([{mobile: 'reviewer_mobile'}, {mobile: 'reviewer_mobile'}]);
});

test("it opens no account that it did not make, and that account's owner still gets in", async () => {
  const taken = here.citizen.user.mobile;
  await server.alongside({...live, reviewer: {mobile: taken, code}}, async other => {
    expect(other.logLines.join()).toContain('REVIEWER_SIGN_IN does not work');
    expect(await outcomeOf(verify({mobile: taken}, other))).toBe('wrong_code');
    expect((await gateway.signIn(other.url, taken)).user.id).toBe(here.citizen.user.id);
    expect(await outcomeOf(verify({mobile: taken}, other))).toBe('wrong_code');
  });
});

test("a start without the setting deletes the account, so the number's owner starts afresh", async () => {
  const signedIn = await signInAsReviewer();
  await server.alongside(live, async other => {
    expect(await outcomeOf(signedIn.get('/me'))).toBe('signed_out');
    expect(await outcomeOf(verify({}, other))).toBe('wrong_code');
    expect((await gateway.signIn(other.url, mobile)).user.id).not.toBe(signedIn.user.id);
  });
  expect(await outcomeOf(verify())).toBe('wrong_code');
});
