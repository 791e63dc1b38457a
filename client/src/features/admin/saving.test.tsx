import {fireEvent} from '@testing-library/react-native';

import {
  addPhoto,
  aPicture,
  aTown,
  control,
  controls,
  districtForm,
  fill,
  network,
  openApp,
  replacePickedPhoto,
  restartApp,
  see,
  settle,
  tap,
  until,
} from '../../../spec/support/app';

let admin, officer;
const all = resource => admin.items(`/${resource}?all=true`);

beforeEach(async () => {
  ({admin, officer} = await aTown());
  await openApp(admin);
});

async function writeArticle() {
  await tap('Articles', 'Add an article');
  await fill({Title: 'Masks', Text: 'Wear a mask.'});
  await addPhoto();
}

test('an article is public only with its image, and is one article however often that fails', async () => {
  await writeArticle();
  network.answer502(/POST .*image/, 2);
  await tap('Save', 'Retry');
  await until(() => expect(network.calls(/POST .*image/)).toHaveLength(2));
  await control('Retry');
  expect(await all('articles')).toMatchObject([{published: false}]);
  await fill({Title: 'Masks help'});
  await tap('Save');
  await see('Saved');
  const [article, ...others] = await all('articles');
  expect(article).toMatchObject({
    title: 'Masks help',
    published: true,
    imageKey: expect.any(String),
  });
  expect(others).toEqual([]);

  await tap('Masks help');
  await fill({Text: 'Cover your nose.'});
  await addPhoto();
  network.loseReply(/POST .*image/);
  await tap('Save', 'Retry');
  await control('Add an article');
  expect(await all('articles')).toMatchObject([{body: 'Cover your nose.'}]);
});

describe("after a lost reply to an article's new image,", () => {
  let sent;

  beforeEach(async () => {
    await admin.create('/articles', {title: 'Masks', body: 'Wear a mask.', published: true});
    await tap('Articles', 'Masks');
    await addPhoto();
    network.loseReply(/POST .*image/);
    await tap('Save');
    await control('Retry');
    [{imageKey: sent}] = await all('articles');
  });

  test('another one is saved with no clash, through a restart too', async () => {
    await restartApp();
    await tap('Articles', 'Masks', 'Remove the photo');
    await addPhoto(aPicture('notification-icon'));
    await tap('Save');
    await see('Saved');
    expect([sent, null]).not.toContain((await all('articles'))[0].imageKey);
  });

  test('a save without it shows that the article has it', async () => {
    await tap('Remove the photo', 'Save');
    await see(/^Was: None\sNow: Another image/);
  });
});

describe("an article's image, when a colleague has replaced it unseen,", () => {
  let path, theirs;
  const imageKey = async () => (await all('articles'))[0].imageKey;

  beforeEach(async () => {
    const {id} = await admin.create('/articles', {
      title: 'Masks',
      body: 'Wear a mask.',
      published: true,
    });
    path = `/articles/${id}/image`;
    await admin.upload(path, 'image', aPicture('notification-icon'));
    await tap('Articles', 'Masks');
    await control('Remove this image');
    await admin.upload(path, 'image', aPicture('splash'));
    theirs = await imageKey();
  });

  async function saveTwice() {
    await settle();
    network.forgetCalls();
    await tap('Save');
    await see(/^Was: The earlier image\sNow: Another image/);
    expect(await imageKey()).toBe(theirs);
    await until(() => expect(network.calls(/^GET .*image/)).toMatchObject([{status: 200}]));
    await tap('Save');
    await see('Saved');
  }

  test('is shown before it is replaced', async () => {
    await addPhoto();
    await saveTwice();
    expect([theirs, null]).not.toContain(await imageKey());
  });

  test('is shown before it is removed', async () => {
    await tap('Remove this image');
    await saveTwice();
    expect(await imageKey()).toBeNull();
  });
});

test.each([
  ['fails', () => network.answer502(/POST .*image/), 'Retry'],
  ['is refused', () => replacePickedPhoto(Buffer.from('No picture')), /is not a picture/],
])('an article whose image %s, and which is then discarded, is gone', async (_, spoil, said) => {
  await writeArticle();
  spoil();
  await tap('Save');
  await see(said);
  expect(await all('articles')).toHaveLength(1);
  await tap('Back', 'Discard');
  await until(async () => expect(await all('articles')).toEqual([]));
});

test('a discarded FAQ takes its Retry with it', async () => {
  await tap('FAQs', 'Add a question');
  await fill({Category: 'Testing', Question: 'Is it free?', Answer: 'Yes.'});
  network.dropCall(/^POST \/faqs/);
  await tap('Save');
  await control('Retry');
  await tap('Back', 'Discard');
  await control('Add a question');
  await settle();
  const retries = controls('Retry');
  for (const retry of retries) fireEvent.press(retry);
  await settle();
  expect(await all('faqs')).toEqual([]);
  expect(retries.length).toBe(0);
});

test("an edit shows a colleague's change and keeps both", async () => {
  const faq = {category: 'Testing', question: 'Is it free?', answer: 'No.', published: true};
  const {id} = await admin.create('/faqs', faq);
  await tap('FAQs', faq.question);
  await fill({Question: 'Is the test free?'});
  await admin.change(`/faqs/${id}`, {answer: 'Yes.'});
  await tap('Save');
  await see(/^Was: No\.\sNow: Yes\.$/);
  await tap('Save');
  await see('Saved');
  expect(await all('faqs')).toMatchObject([{question: 'Is the test free?', answer: 'Yes.'}]);
});

test("naming an officer shows a colleague's name for them, and does not undo their transfer", async () => {
  const {id, mobile} = officer.user;
  const elsewhere = await admin.create('/districts', districtForm());
  await tap('Officers', mobile);
  await fill({'Name (optional)': 'Dr Rao'});
  await admin.change(`/officers/${id}`, {name: 'Dr Jain', districtId: elsewhere.id});
  await tap('Save');
  await see(/^Was: None\sNow: Dr Jain$/);
  expect(await all('officers')).toMatchObject([{name: 'Dr Jain'}]);
  await tap('Save');
  await control('Add an officer');
  expect(await all('officers')).toMatchObject([{name: 'Dr Rao', officerDistrictId: elsewhere.id}]);
});
