import {
  aTown,
  control,
  device,
  fill,
  network,
  openApp,
  restartOffline,
  see,
  setOnline,
  settle,
  tap,
  times,
  valueOf,
} from '../../spec/support/app';

test('offline after one sync, the cached lists show, the dialler opens, and a complaint is blocked but kept', async () => {
  const {citizen, admin, district} = await aTown();
  await admin.create('/contacts', {
    districtId: district.id,
    label: 'Helpline',
    phone: '1800-000-0000',
  });
  await admin.create('/faqs', {
    category: 'Tests',
    question: 'Is it free?',
    answer: 'It is.',
    published: true,
  });
  await admin.create('/articles', {title: 'Masks work', body: 'Wear one.', published: true});
  await openApp(citizen);
  await restartOffline();
  await see(/^You are offline/);

  await tap('District contacts', 'Call 1800-000-0000');
  expect(device.openedLinks()).toEqual(['tel:18000000000']);
  await see(/^Last synced: Today, 10 May, 10:0\d/);
  await tap('Back', 'FAQs', 'Is it free?');
  await see('It is.');
  await tap('Back', 'Masks work');
  await see('Wear one.');

  await tap('Back', 'Complaints', 'Staff');
  await fill({'What went wrong?': 'Nobody answers the phone'});
  await tap('Submit');
  await see(/so nothing was sent/);
  expect(await valueOf('What went wrong?')).toBe('Nobody answers the phone');
  await setOnline(true);
  await settle();
  expect(network.calls(/POST \/tickets/)).toEqual([]);
});

test('over 2 MB of articles do not cost the phone its emergency numbers', async () => {
  const {citizen, admin, district} = await aTown();
  await admin.create('/contacts', {districtId: district.id, label: 'Ambulance', phone: '108'});
  const article = {title: 'सलाह', body: 'क'.repeat(20_000), published: true};
  await Promise.all(times(40, () => admin.create('/articles', article)));
  await openApp(citizen);
  await see('सलाह');
  await restartOffline();
  await tap('District contacts');
  await control('Call 108');
});
