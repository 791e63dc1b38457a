import {hourMs, languages, minuteMs} from '@covid-health/domain';
import fc from 'fast-check';
import fs from 'node:fs';
import {describe, expect, test} from 'vitest';

import {composeText, templates} from '../../src/gateways/texts/compose';
import {sendDueAlerts} from '../../src/services/sendDueAlerts';
import {facilityForm} from '../factories/forms';
import {setUpDistrict} from '../factories/state';
import {pluck} from '../support/client';
import {setUpSmsGateway} from '../support/smsStandIn';
import {setUpServer, today, tomorrow} from '../support/testServer';

const gateway = setUpSmsGateway();
const server = setUpServer(() => ({smsGateway: gateway.settings, smsAlerts: true}));
const here = setUpDistrict(server, gateway.signIn);

describe("the manual's templates", () => {
  const manual = fs.readFileSync(new URL('../../../docs/texts.md', import.meta.url), 'utf8');
  const rows = [...manual.matchAll(/^\| `(\w+\.\w+)` +\| `(.+)` +\|$/gm)];
  const registered = new Map(rows.map(([, key, wording = '']) => [key, wording]));
  const all = templates.flatMap(template => languages.map(language => ({template, language})));

  test('are all of them', () => {
    expect([...registered.keys()]).toEqual(all.map(each => `${each.template}.${each.language}`));
  });

  test.each(all)('$template.$language and its variables make the text', ({template, language}) => {
    const names = fc.string({unit: 'grapheme', minLength: 1, maxLength: 150, size: 'max'});
    const holds = (centre: string) => {
      const values = {code: '483920', ref: 'T-482-913-067', day: '2021-09-30', centre};
      const {text, variables} = composeText('Covid Health Services', template, language, values);
      const pieces = registered.get(`${template}.${language}`)?.split('{#var#}') ?? [];
      expect(variables).toHaveLength(pieces.length - 1);
      expect(pieces.map((piece, index) => piece + (variables[index] ?? '')).join('')).toBe(text);
      // Escaping throws on half of a surrogate pair.
      expect(variables.filter(value => encodeURI(value) && value.length > 30)).toEqual([]);
    };
    fc.assert(fc.property(names, holds), {
      seed: 2021,
      numRuns: 20,
      examples: [['$& {ref} {name}']],
    });
  });

  test.each([
    ['PHC Amer', ['PHC Amer', '']],
    [
      'Urban Primary Health Centre, Gandhi Nagar',
      ['Urban Primary Health Centre, G', 'andhi Nagar'],
    ],
    ['x'.repeat(61), ['x'.repeat(30), `${'x'.repeat(27)}...`]],
    [`${'x'.repeat(29)}की`, ['x'.repeat(29), 'की']],
  ])('take the name %s in two variables', (centre, parts) => {
    expect(composeText('State', 'waiting', 'en', {ref: 'T', centre}).variables).toEqual([
      'T',
      ...parts,
    ]);
  });
});

describe('a sign-in code', () => {
  const send = (body: object, to = server) =>
    to.nobody.post('/auth/code', {mobile: '9000000001', ...body});

  test('is in the language asked for, and a resend in the released English', async () => {
    await send({language: 'hi'});
    expect(gateway.accepted.at(-1)).toMatchObject({
      text: expect.stringContaining('साइन-इन कोड'),
      template: 'signIn',
      variables: [gateway.lastCode()],
      language: 'hi',
    });
    await send({language: 'hi'});
    expect(gateway.accepted.at(-1)).toMatchObject({
      text: `${gateway.lastCode()} is your Covid Health Services sign-in code. It works for 5 minutes. Do not share it.`,
      language: 'en',
    });
  });

  test("is otherwise in the account's language, which a stranger's call does not change", async () => {
    const {mobile} = await here.citizen.change('/me', {language: 'hi'});
    await send({mobile});
    expect(gateway.accepted.at(-1)?.language).toBe('hi');
    await send({mobile, language: 'en'});
    expect((await here.citizen.read('/me')).language).toBe('hi');
  });

  test('that is refused in Hindi is tried in English', async () => {
    gateway.become('refusing');
    await send({language: 'hi'});
    expect(pluck(gateway.received.slice(-2), 'language')).toEqual(['hi', 'en']);
  });

  test("is from the state's own name", async () => {
    await server.alongside(
      {smsGateway: gateway.settings, smsName: 'Namuna Health'},
      async other => {
        await send({}, other);
      },
    );
    expect(gateway.accepted.at(-1)?.text).toContain('is your Namuna Health sign-in code.');
  });
});

describe('an alert', () => {
  async function sentNext() {
    gateway.accepted.length = 0;
    await server.advance(minuteMs);
    await sendDueAlerts(server.context);
    return gateway.accepted.map(({template, variables}) => [
      template,
      variables.slice(1).join('|'),
    ]);
  }
  const editCentre = (change: object) =>
    here.officer.change(`/facilities/${here.centre.id}`, change);
  const aScheduledTest = async () => here.move(await here.submit('test'), 'scheduled');
  const todayHere = () => `10 May 2021|${here.centre.name}|`;

  test("is in the account's language, with the reference, day and centre and no person", async () => {
    await here.citizen.change('/me', {language: 'hi'});
    const {ref} = await aScheduledTest();
    await sentNext();
    expect(gateway.accepted).toMatchObject([
      {
        language: 'hi',
        text: `Covid Health Services: जाँच ${ref} दिनांक 10 मई 2021 को ${here.centre.name} में तय है। जानकारी ऐप में देखें।`,
      },
    ]);
  });

  test('follows a scheduled test through each change', async () => {
    const {path} = await aScheduledTest();
    expect(await sentNext()).toEqual([['scheduled', todayHere()]]);
    await editCentre({closedDates: [today]});
    expect(await sentNext()).toEqual([['centreClosed', todayHere()]]);
    await editCentre({closedDates: []});
    expect(await sentNext()).toEqual([['centreChanged', todayHere()]]);
    await editCentre({addressText: '2 New Road'});
    expect(await sentNext()).toEqual([['centreChanged', todayHere()]]);
    await here.officer.change(path, {slotDate: tomorrow});
    expect(await sentNext()).toEqual([['moved', `11 May 2021|${here.centre.name}|`]]);
    await here.officer.change(path, {status: 'cancelled'});
    expect(await sentNext()).toEqual([['cancelled', `11 May 2021|${here.centre.name}|`]]);
  });

  test('gives no day for a test that has none', async () => {
    const {path} = await here.submit('test');
    const other = await here.officer.create('/facilities', facilityForm(here.district.id));
    await editCentre({active: false});
    expect(await sentNext()).toEqual([['waitingClosed', `${here.centre.name}|`]]);
    await here.officer.change(path, {facilityId: other.id});
    expect(await sentNext()).toEqual([['waiting', `${other.name}|`]]);
  });

  test('that was held up says not to go if the district has closed meanwhile', async () => {
    await aScheduledTest();
    gateway.become('refusing');
    await sentNext();
    await here.admin.change(`/districts/${here.district.id}`, {active: false});
    gateway.become('accepting');
    expect(await sentNext()).toEqual([['centreClosed', todayHere()]]);
  });

  test.each([
    [tomorrow, 23, 1],
    [tomorrow, 24, 0],
    [today, 14, 0],
  ])('for %s is still sent after %i hours: %i', async (preferredDate, hours, count) => {
    await here.move(await here.submit('test', {preferredDate}), 'scheduled');
    await server.advance(hours * hourMs);
    expect(await sentNext()).toHaveLength(count);
  });
});
