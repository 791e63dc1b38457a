import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {districtForm} from '../factories/forms';
import {aPicture} from '../factories/pictures';
import {setUpDistrict} from '../factories/state';
import {fieldErrorsIn, outcomeOf, pluck, tallyOf, times} from '../support/client';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const contact = (overrides = {}) => ({
  districtId: here.district.id,
  label: 'Ambulance',
  phone: '108',
  ...overrides,
});
const faq = (overrides = {}) => ({
  category: 'Testing',
  question: 'Is it free?',
  answer: 'Yes.',
  published: true,
  ...overrides,
});
const article = (overrides = {}) => ({
  title: 'Masks',
  body: 'Wear one.',
  published: true,
  ...overrides,
});

describe.each([
  ['/districts', districtForm, 'name'],
  ['/contacts', contact, 'label'],
  ['/faqs', faq, 'answer'],
  ['/articles', article, 'title'],
])('%s', (list, form, field) => {
  test('is kept by the administrator alone, and each write changes its ETag', async () => {
    let etag = '';
    const expectListed = async (id: string, expected: unknown) => {
      const {body, headers} = await server.nobody.get(list, {'if-none-match': etag});
      expect(body.items.find((item: any) => item.id === id)).toEqual(expected);
      etag = headers.get('etag') ?? '';
      expect(await outcomeOf(server.nobody.get(list, {'if-none-match': etag}))).toBe(304);
    };
    await expectListed('', undefined);
    const made = await here.admin.create(list, form());
    const path = `${list}/${made.id}`;
    await expectListed(made.id, made);
    await here.admin.change(path, {[field]: 'Changed'});
    await expectListed(made.id, {...made, [field]: 'Changed', version: 2});

    const byOfficer = [
      here.officer.post(list, form()),
      here.officer.patch(path, {}),
      here.officer.delete(path),
    ];
    expect(await tallyOf(byOfficer)).toEqual({forbidden: 3});
    expect(await outcomeOf(here.admin.delete(path))).toBe(204);
    await expectListed(made.id, undefined);
    expect(await tallyOf([here.admin.delete(path), here.admin.patch(path, {})])).toEqual({
      not_found: 2,
    });
  });
});

test('what is inactive or unpublished is shown only to those who manage it', async () => {
  await here.admin.create('/contacts', contact());
  await here.admin.create('/faqs', faq({published: false}));
  await here.admin.create('/articles', article({published: false}));
  const etag = (await server.nobody.get('/contacts')).headers.get('etag') ?? '';
  await here.admin.change(`/districts/${here.district.id}`, {active: false});
  expect((await server.nobody.get('/contacts', {'if-none-match': etag})).body).toEqual({items: []});

  for (const list of ['/districts', '/contacts', '/faqs', '/articles']) {
    expect(await here.admin.items(list)).toEqual([]);
    expect(await here.admin.items(`${list}?all=true`)).toHaveLength(1);
    expect(await here.officer.items(`${list}?all=true`)).toHaveLength(
      list === '/districts' ? 1 : 0,
    );
    expect(await outcomeOf(here.citizen.get(`${list}?all=true`))).toBe('forbidden');
  }
});

describe('a district', () => {
  test('cannot have a name or code that reads like another’s, even in a race', async () => {
    const add = (name: string, code: string) => here.admin.post('/districts', {name, code});
    expect(await tallyOf(times(3, index => add('Rae Bareli', `RB${index}`)))).toEqual({
      201: 1,
      invalid: 2,
    });
    expect(await fieldErrorsIn(add('raebareli', here.district.code.toLowerCase()))).toEqual({
      name: 'taken',
      code: 'taken',
    });
    expect(await outcomeOf(here.admin.patch(`/districts/${here.district.id}`, here.district))).toBe(
      200,
    );
  });

  test('cannot be deleted while in use, and once inactive its open items can be finished', async () => {
    const path = `/districts/${here.district.id}`;
    expect((await here.admin.delete(path)).body.usedBy).toEqual(['facilities', 'officers']);
    const registration = await here.submit('test');
    await here.admin.create('/contacts', contact());
    await here.citizen.change('/me', {homeDistrictId: here.district.id});
    expect((await here.admin.delete(path)).body).toMatchObject({
      code: 'in_use',
      usedBy: ['facilities', 'officers', 'residents', 'contacts', 'requests'],
    });
    await here.admin.change(path, {active: false});
    await here.move(registration, 'scheduled', 'sampled', 'closed');
  });
});

test('contacts keep their number as typed, and follow their order', async () => {
  for (const overrides of [
    {order: 5},
    {phone: '02982 -200000'},
    {phone: '1800-000-0000', order: 0},
  ]) {
    await here.admin.create('/contacts', contact(overrides));
  }
  expect(pluck(await server.nobody.items('/contacts'), 'phone')).toEqual([
    '1800-000-0000',
    '108',
    '02982 -200000',
  ]);
  const noNumber = contact({phone: 'NA', districtId: here.centre.id});
  expect(await fieldErrorsIn(here.admin.post('/contacts', noNumber))).toEqual({
    phone: 'phone_format',
    districtId: 'district_unavailable',
  });
});

test.each([
  ['/contacts', contact],
  ['/faqs', faq],
])('emptying a position in %s puts the item last, as if it had none', async (path, form) => {
  const first = await here.admin.create(path, form({order: 1}));
  const second = await here.admin.create(path, form({order: 2}));
  await here.admin.change(`${path}/${first.id}`, {order: ''});
  expect(pluck(await server.nobody.items(path), 'id')).toEqual([second.id, first.id]);
});

describe('articles', () => {
  test('lose their image to a null imageKey, and to nothing else', async () => {
    const path = `/articles/${(await here.admin.create('/articles', article())).id}`;
    const png = await aPicture().png().toBuffer();
    const {imageKey} = (await here.admin.upload(`${path}/image`, 'image', png)).body;
    expect((await here.admin.change(path, {imageKey: 'another'})).imageKey).toBe(imageKey);
    expect((await here.admin.change(path, {imageKey: null})).imageKey).toBeNull();
    expect((await server.nobody.get(`${path}/image`)).status).toBe(404);
  });

  test('are newest first by when they were published, not edited', async () => {
    const draft = await here.admin.create('/articles', article({published: false}));
    const early = await here.admin.create('/articles', article());
    await server.advance(1000);
    await here.admin.change(`/articles/${draft.id}`, {published: true});
    await server.advance(1000);
    await here.admin.change(`/articles/${early.id}`, article({title: 'Mended'}));
    expect(pluck(await server.nobody.items('/articles'), 'id')).toEqual([draft.id, early.id]);
  });

  test('keep an image that its replacer has not seen, and take a repeated upload once', async () => {
    const {id, version} = await here.admin.create('/articles', article());
    const upload = async (ifVersion: unknown, picture = aPicture()) =>
      here.admin.upload(
        `/articles/${id}/image?ifVersion=${ifVersion}`,
        'image',
        await picture.png().toBuffer(),
      );
    const {body: first} = await upload(version);
    expect(first).toMatchObject({version: version + 1, imageKey: expect.any(String)});
    expect((await upload(version)).body).toEqual(first);
    expect(await outcomeOf(upload(version, aPicture().negate()))).toBe('wrong_state');
    expect(await outcomeOf(upload('latest'))).toBe('invalid');
    expect(await here.admin.items('/articles?all=true')).toEqual([first]);
    expect((await upload(first.version, aPicture().negate())).body.version).toBe(version + 2);
  });

  test("store an image under its sender's key, which never names another", async () => {
    const {id} = await here.admin.create('/articles', article());
    const imageKey = randomUUID();
    const upload = async (picture = aPicture()) =>
      here.admin.upload(
        `/articles/${id}/image?imageKey=${imageKey}`,
        'image',
        await picture.png().toBuffer(),
      );
    const {body: first} = await upload();
    expect(first.imageKey).toBe(imageKey);
    expect((await upload()).body).toEqual(first);
    expect((await upload(aPicture().negate())).body.errors).toMatchObject([
      {field: 'imageKey', code: 'taken'},
    ]);
  });

  test('have an image that is public only once they are', async () => {
    const {id} = await here.admin.create('/articles', article({published: false}));
    const [path, png] = [`/articles/${id}/image`, await aPicture().png().toBuffer()];
    const first = await here.admin.upload(path, 'photo', png);
    const {imageKey} = (await here.admin.upload(path, 'image', png)).body;
    expect([first.status, first.body.imageKey === imageKey]).toEqual([200, false]);
    expect([
      await outcomeOf(server.nobody.get(path)),
      await outcomeOf(here.admin.get(path)),
    ]).toEqual(['not_found', 200]);

    await here.admin.change(`/articles/${id}`, {published: true});
    const {headers} = await server.nobody.get(`${path}?v=${imageKey}`);
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toContain('immutable');
  });
});
