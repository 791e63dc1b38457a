// Makes the fixtures in server/spec/upgrade/0.1.0. It is run by the released code, never by today's:
// in a checkout of 455f104, after `npm ci` and `npm run build server`, add server/spec/upgrade/ and
// this file, named client/spec/record.test.ts, and run `npx jest --selectProjects android record`.
import {createHash} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {json} from 'node:stream/consumers';

import * as app from './support/app';
import {clockFrom, run, serve} from '../../server/spec/upgrade/command';

const {Client, device, fill, network, see, tap} = app;
const bundle = path.join(__dirname, '../../dist/server.js');
const fixtures = path.join(__dirname, '../../server/spec/upgrade/0.1.0');
const picture = name => fs.readFileSync(path.join(__dirname, '../assets', name));
const save = (name, value) => fs.writeFileSync(path.join(fixtures, name), JSON.stringify(value));
const database = {DATA_DIR: fs.mkdtempSync(path.join(tmpdir(), 'release-'))};
const tests = '/test-registrations';

async function recorded(callers, reads) {
  const replies = [];
  for (const [caller, paths] of Object.entries<string[]>(reads)) {
    for (const path of paths) {
      const {status, headers, body, bytes} = await callers[caller].get(path);
      const isPicture = headers.get('content-type') === 'image/jpeg';
      const sha256 = createHash('sha256').update(bytes).digest('hex');
      replies.push({caller, path, status, ...(isPicture ? {sha256} : {body})});
    }
  }
  const tokens = Object.keys(reads).map(caller => [caller, callers[caller].token]);
  return {tokens: Object.fromEntries(tokens), replies};
}

/** Requests that the clock has moved on by May, from an officer who is removed by then. */
async function fillApril(url) {
  const {admin, district, centre, citizen, officer, submit, move} = await app.aState(url);
  await app.withProfile(citizen, district.id);
  const preferredDate = '2021-04-20';
  await move(await submit('test', {preferredDate}), 'scheduled', 'sampled', 'closed');
  await move(await submit('declaration', {positiveDate: preferredDate}), 'accepted');
  await move(await submit('ticket'), 'in_progress', 'resolved');
  await admin.delete(`/officers/${officer.user.id}`);
  return {district, centre, citizen};
}

async function fillLists(admin, officer, districtId) {
  const beds = [{bedType: 'oxygen', total: 40, occupied: 31}];
  await officer.create('/facilities', app.facilityForm(districtId, {type: 'dchc', beds}));
  await admin.create('/contacts', {districtId, label: 'Helpline', phone: '1800-000-0000'});
  const faq = {category: 'Tests', question: 'Is it free?', answer: 'It is.', published: true};
  await admin.create('/faqs', faq);
  const {id} = await admin.create('/articles', {title: 'सलाह', body: 'Rest.', published: true});
  for (const name of ['favicon.png', 'notification-icon.png']) {
    await admin.upload(`/articles/${id}/image`, 'image', picture(name));
  }
  return `/articles/${id}/image`;
}

async function phoneOf(citizen, fillIn) {
  for (const store of [device.storage(), device.secureStore(), device.files()]) store.clear();
  await app.openApp();
  await app.signInAs(citizen.user.mobile);
  await tap('Register for test');
  await fillIn();
  await app.settle();
  await app.killApp();
  return {
    savedAtMs: Date.now(),
    storage: [...device.storage()],
    secureStore: [...device.secureStore()],
    files: [...device.files()].map(([uri, bytes]) => [uri, Buffer.from(bytes).toString('base64')]),
  };
}

async function recordPhones(asha, aResident, centre) {
  const sendMeeting = mishap => async () => {
    await fill({'Full name': 'Lio D’Mello'});
    await tap('No', 'Test centre: Choose', centre.name, 'Today, 10 May');
    mishap(/POST \/test-registrations/);
    await tap('Submit');
    await app.control('Retry');
  };
  save('phones.json', {
    withDrafts: await phoneOf(asha, async () => {
      await tap('Family member', 'Fever');
      await fill({'Full name': 'किरण देवी', 'Age in years': '61'});
      await tap('Back', 'Complaints', 'Beds');
      await fill({'What went wrong?': 'The ward had no'});
      device.setPhotoToPick(picture('favicon.png'));
      await tap('Add a photo');
      await see('Remove the photo');
    }),
    withLostReply: await phoneOf(await aResident(), sendMeeting(network.loseReply)),
    withLostSend: await phoneOf(await aResident(), sendMeeting(network.answer502)),
  });
}

async function recordTrial(url, {district, centre, citizen: ashaInApril}) {
  const asha = ashaInApril.on(url);
  const {admin, officer, formOf, submit, move, aCitizen, ...other} = await app.aState(url);
  const image = await fillLists(admin, officer, other.district.id);
  await admin.create('/contacts', {districtId: district.id, label: 'Ambulance', phone: '108'});

  const {cursor: earlyCursor} = await asha.read('/requests/mine');
  const sends = [];
  const sendOnce = async (path, body) => {
    const key = `released-key-${sends.length}`;
    const {body: record} = await asha.post(path, body, {'idempotency-key': key});
    sends.push({path, key, body, id: record.id});
    return {...record, path: `${path}/${record.id}`};
  };
  const health = {symptoms: ['fever', 'cough'], onsetDate: '2021-05-08'};
  const waiting = await sendOnce(tests, formOf('test', {personName: 'मीरा D’Souza', ...health}));
  const moved = await move(await submit('test', {personName: 'Ravi Teja'}, asha), 'scheduled');
  await officer.change(moved.path, {slotDate: '2021-05-12', note: 'Come after ten'});
  await asha.change((await submit('test', {}, asha)).path, {status: 'cancelled'});
  const declaration = formOf('declaration', {comorbidities: ['diabetes']});
  await move(await sendOnce('/declarations', declaration), 'referred');
  const ticket = await sendOnce('/tickets', formOf('ticket', {text: 'A "quote", a \\ and\n😷'}));
  await asha.upload(`${ticket.path}/photo`, 'photo', picture('favicon.png'));
  await officer.create(`${ticket.path}/replies`, {text: 'We have mended it'});
  await sendOnce(`${ticket.path}/replies`, {text: 'Thank you'});

  await recordPhones(asha, async () => app.withProfile(await aCitizen(), district.id), centre);

  const mine = await asha.read('/requests/mine');
  const lists = ['/districts', '/facilities', '/contacts', '/faqs', '/articles'];
  const queues = [tests, '/declarations', '/tickets'];
  const details = [mine.tests, mine.declarations, mine.tickets].flatMap((records, index) =>
    records.map(({id}) => `${queues[index]}/${id}`),
  );
  const reads = {
    nobody: [...lists, image],
    asha: ['/me', `/requests/mine?since=${earlyCursor}`, ...details, `${ticket.path}/photo`],
    officer: ['/me', ...queues, `${tests}?q=ravi`, `${tests}?q=${waiting.ref}`, moved.path],
    admin: ['/me', '/officers', '/dashboard', `${tests}?status=closed,cancelled`],
  };
  const callers = {nobody: new Client(url), asha, officer, admin};
  const next = {cursor: mine.cursor, waitingTest: waiting.path};
  save('trial.json', {...(await recorded(callers, reads)), sends, ...next});
  await run(bundle, ['backup', path.join(fixtures, 'trial.backup.gz')], database);
  return {asha, officer, formOf};
}

/** The same database with a gateway, which takes sign-in codes and refuses the alert. */
async function recordLive({asha, officer: {user}, formOf}) {
  let code;
  const gateway = createServer(async (request, response) => {
    const {text} = await json(request);
    const isAlert = /schedul/i.test(text);
    if (!isAlert) [code] = /\d{6}/.exec(text);
    response.writeHead(isAlert ? 503 : 202).end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const {url, stop} = await serve(bundle, {
    ...database,
    ...clockFrom('2021-05-10T11:00'),
    ADMIN_MOBILE: '9000000000',
    SMS_ALERTS: 'on',
    SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
  });
  const signIn = async mobile => {
    await new Client(url).post('/auth/code', {mobile});
    const {body} = await new Client(url).post('/auth/verify', {mobile, code});
    return new Client(url, body.token);
  };
  const mobile = app.aMobile();
  const [officer, resident] = [await signIn(user.mobile), await signIn(mobile)];
  const {id, ref} = await resident.create(tests, formOf('test'));
  await officer.change(`${tests}/${id}`, {status: 'scheduled', slotDate: '2021-05-11'});
  const reads = {resident: ['/me', `${tests}/${id}`], officer: ['/me', tests], standIn: ['/me']};
  const callers = {resident, officer, standIn: asha.on(url)};
  save('live.json', {...(await recorded(callers, reads)), alert: {mobile, ref}});
  await stop();
  gateway.close();
  await run(bundle, ['backup', path.join(fixtures, 'live.backup.gz')], database);
}

async function servedFrom(time, work) {
  const {url, stop} = await serve(bundle, {...database, ...clockFrom(time)});
  hostNode.server = {...hostNode.server, url};
  return work(url).finally(stop);
}

test('record what this release stores', async () => {
  const april = await servedFrom('2021-04-20T10:00', fillApril);
  await recordLive(await servedFrom('2021-05-10T10:00', url => recordTrial(url, april)));
  fs.rmSync(database.DATA_DIR, {recursive: true});
}, 600_000);
