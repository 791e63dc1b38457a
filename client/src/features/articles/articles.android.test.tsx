import {screen} from '@testing-library/react-native';
import {Image} from 'react-native';

import {
  aTown,
  control,
  openApp,
  restartOffline,
  see,
  setOnline,
  shows,
  tap,
  until,
} from '../../../spec/support/app';
import {phone} from '../../../spec/support/phone';

const onePixel = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

test('a poster says that it waits for a network, then shows in its own shape and enlarges', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_uri, found, failed) => (phone.online ? found(600, 900) : failed()));
  const {admin, citizen} = await aTown();
  const {id} = await admin.create('/articles', {
    title: 'Masks',
    body: 'Wear one.',
    published: true,
  });
  await admin.upload(`/articles/${id}/image`, 'image', onePixel);
  await openApp(citizen);
  await restartOffline();
  await tap('Masks');
  await see('The picture will load when you are back online.');

  await setOnline(true);
  await until(() => expect(screen.getByLabelText('Masks')).toHaveStyle({aspectRatio: 2 / 3}));
  await tap(/^Tap to enlarge/);
  await control('Close');
  expect(shows('Wear one.')).toBe(false);
});

test("the administrator removes an article's image", async () => {
  const {admin} = await aTown();
  const {id} = await admin.create('/articles', {
    title: 'Masks',
    body: 'Wear one.',
    published: true,
  });
  await admin.upload(`/articles/${id}/image`, 'image', onePixel);
  await openApp(admin);
  await tap('Articles', 'Masks', 'Remove this image', 'Save');
  await see('Saved');
  expect(await admin.items('/articles')).toMatchObject([{title: 'Masks', imageKey: null}]);
});
