import {
  aTown,
  control,
  device,
  everythingStored,
  fill,
  openApp,
  restartApp,
  see,
  seeNo,
  tap,
  textsLike,
  until,
  valueOf,
} from '../../../spec/support/app';

const person = async () => [await valueOf('Full name'), await valueOf('Age in years')];

test("one person's answers are never left under another's name, nor wiped unasked", async () => {
  const {citizen, submit, move} = await aTown();
  await submit('test', {personName: 'Ravi Teja', age: 30});
  await move(await submit('test', {personName: 'Rvai Teja', age: 30}), 'cancelled');
  await openApp(citizen);
  await tap('Register for test', 'Fever');
  expect(textsLike(/Teja, 30$/)).toEqual(['Ravi Teja, 30']);
  await tap('Ravi Teja, 30', 'Keep editing');
  expect(await person()).toEqual(['Asha Rao', '34']);
  expect(await control('Fever')).toBeChecked();
  await tap('Ravi Teja, 30', 'Yes, change');
  expect(await person()).toEqual(['Ravi Teja', '30']);
  expect(await control('Fever')).not.toBeChecked();

  await tap('Myself');
  await fill({'Full name': 'Manu'});
  await tap('Family member');
  expect(await person()).toEqual(['Manu', '']);
  expect(await control('Female')).not.toBeChecked();
  await tap('Myself', 'Keep editing');
  expect(await person()).toEqual(['Manu', '']);
  expect(await control('Family member')).toBeChecked();
});

test('breathlessness shows 108 and 112 where the district lists no number', async () => {
  await openApp((await aTown()).citizen);
  await tap('Register for test', 'Breathlessness', 'Call 108', 'Call 112');
  expect(device.openedLinks()).toEqual(['tel:108', 'tel:112']);
});

test('a refusal goes once what it named is mended', async () => {
  const {citizen, submit, move} = await aTown();
  const first = await submit('test', {personName: 'Ravi Teja', age: 30});
  await submit('test');
  await submit('test');
  await openApp(citizen);
  await tap('Register for test', 'Ravi Teja, 30', 'No', 'Today, 10 May', 'Submit');
  await see(/already registered/);
  await tap('Tomorrow, 11 May');
  await seeNo(/already registered/);
  await tap('Submit');
  await see(/You have reached the daily limit/);
  await move(first, 'cancelled');
  await seeNo(/You have reached the daily limit/);
});

test('the welcome form survives a restart, and leaves no draft', async () => {
  const {aCitizen, district} = await aTown();
  await openApp(await aCitizen());
  await fill({'Your name': 'Bala Iyer', 'Age in years': '40'});
  await restartApp();
  expect(await valueOf('Your name')).toBe('Bala Iyer');
  await tap('Other', 'Home district: Choose', district.name, 'Continue');
  await see('Register for test');
  await until(() => expect(everythingStored()).not.toContain('welcome'));
});
