import {
  control,
  controls,
  everythingStored,
  fill,
  network,
  openApp,
  see,
  settle,
  setUpTown,
  tap,
  valueOf,
} from '../../../spec/support/app';

const town = setUpTown();

const allTests = () => town.officer.items('/test-registrations');

async function describePerson(name = 'Kamla Paidal') {
  await fill({'Full name': name, 'Age in years': '६२'});
  await tap('Female', 'No');
}

async function openAtGate() {
  await openApp(town.officer);
  await tap('Today at this centre', 'Walk-in');
}

test('a walk-in after closing time is sampled once despite a lost reply, and nothing is stored', async () => {
  await town.changeCentre({closesAt: '09:00'});
  await openAtGate();
  await tap('Submit');
  await see('Fill this in.');
  await describePerson();
  network.loseReply(/walk-ins/);
  await tap('Submit');
  await see(/could not confirm that this was registered/);
  await tap('Back');
  await see(/may already be registered/);
  await tap('Keep editing');
  await settle();
  expect(everythingStored()).not.toContain('Paidal');
  await tap('Submit');
  await see(/Write this reference down/);

  const tests = await allTests();
  expect(tests).toMatchObject([{userId: null, mobile: '', age: 62, status: 'sampled'}]);
  await see(tests[0].ref);
  await tap('Add another person');
  expect(await valueOf('Full name')).toBe('');
  await tap('Back');
  await see('1 sampled');
  await fill({'Last 4 digits or name': 'paidal'});
  await tap('Kamla Paidal, 62');
  await see(/They see no change or note/);
  expect(controls(/^Call/)).toEqual([]);
  expect(everythingStored()).not.toMatch(new RegExp(`Paidal|${tests[0].ref}`));
});

test.each([
  ['Same person: keep that one', ['Kamla Paidal']],
  ['Another person: send this as well', ['Kamla Paidal', 'Vimla Paidal']],
])('an edit after a lost reply shows what arrived: %s', async (choice, names) => {
  await openAtGate();
  await describePerson();
  network.loseReply(/walk-ins/);
  await tap('Submit');
  await see(/could not confirm/);
  await fill({'Full name': 'Vimla Paidal'});
  await tap('Submit');
  await see(/Sent: Kamla Paidal\s+On this form: Vimla Paidal/);
  await tap(choice);
  await see(`${names.at(-1)}, 62`);
  expect((await allTests()).map(({personName}) => personName)).toEqual(names);
});

test('a caller must be given a day, never a closed one, and a full one only on purpose', async () => {
  await town.changeCentre({dailyCapacity: 1, closedWeekdays: ['sun']});
  await town.move(await town.submit('test', {preferredDate: '2021-05-11'}), 'scheduled');
  await openApp(town.officer);
  await tap('Register a caller');
  await describePerson();
  await fill({'Mobile (optional)': '+91 98888 77777'});
  await tap('Submit');
  await control('Tomorrow, 11 May, Full');
  expect(controls('Sun, 16 May, Closed')[0]).toBeDisabled();
  expect(network.calls(/walk-ins/)).toEqual([]);

  await town.move(await town.submit('test', {preferredDate: '2021-05-12'}), 'scheduled');
  await tap(/^Wed, 12 May/, 'Submit');
  await see(/That day is full/);
  await tap('This day is full. Book it anyway.', 'Submit');
  await see(/Write this reference down/);
  expect((await allTests()).at(-1)).toMatchObject({
    status: 'scheduled',
    slotDate: '2021-05-12',
    mobile: '9888877777',
  });
});

test('Start over warns of a send that may have arrived, and the next person gets their own test', async () => {
  await openAtGate();
  await describePerson();
  network.loseReply(/walk-ins/);
  await tap('Submit');
  await see(/could not confirm/);
  await tap('Start over');
  await see(/may already be registered/);
  await tap('Discard');
  expect(await valueOf('Full name')).toBe('');
  await describePerson('Sita Paidal');
  await tap('Submit');
  await see(/Write this reference down/);
  expect(await allTests()).toMatchObject([
    {personName: 'Kamla Paidal'},
    {personName: 'Sita Paidal'},
  ]);
});
