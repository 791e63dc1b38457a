import {act, fireEvent} from '@testing-library/react-native';

import {
  control,
  controls,
  fill,
  network,
  openApp,
  restartApp,
  see,
  seeNo,
  server,
  settle,
  setUpTown,
  tap,
  textsLike,
  timers,
  until,
  valueOf,
} from '../../../spec/support/app';

const box = 'Last 4 digits or name';
const minute = 60_000;
const tomorrow = '2021-05-11';

const town = setUpTown();

const booked = async (personName, overrides = {}, by = undefined) =>
  town.aScheduledTest({personName, age: 30, ...overrides}, by ?? (await town.aCitizen()));
const digitsOf = ({ref}) => ref.replace(/\D/g, '').slice(-4);
const names = () => textsLike(/^[^:]+, 30$/).map(title => title.slice(0, -4));
const stepsOf = async ({path}) => (await town.officer.read(path)).timeline.map(({to}) => to);
const refresh = () => act(async () => timers.hurry(10_000));

async function openGate(...taps) {
  await openApp(town.officer);
  await tap('Today at this centre', ...taps);
}

async function passTime(ms) {
  await server.advance(ms);
  timers.moveClock(ms);
  await refresh();
}

test('four digits in any script find who is due here first, and others are asked about', async () => {
  const other = await town.aFacility({name: 'Amber Clinic'});
  const due = await booked('Due Here');
  const stranger = await server.signIn(`988888${digitsOf(due)}`);
  await town.move(await booked('Old Closed', {}, stranger), 'sampled', 'closed');
  await server.advance(15 * 60 * minute);
  const elsewhere = await booked(
    'Else Where',
    {facilityId: other.id, preferredDate: tomorrow},
    stranger,
  );
  await booked('Same Mobile', {preferredDate: tomorrow}, stranger);
  await town.officer.change(due.path, {slotDate: tomorrow});
  await openGate('Test centre: Choose', town.centre.name);

  await fill({[box]: digitsOf(due).slice(1)});
  await see(/^Type the last four digits/);
  await fill({[box]: digitsOf(due).replace(/\d/g, digit => '०१२३४५६७८९'[digit])});
  await until(() => expect(names()).toEqual(['Due Here', 'Same Mobile', 'Else Where']));
  expect(textsLike(/By mobile/)).toHaveLength(2);
  await see('Amber Clinic');
  await tap('Show past tests too');
  await until(() => expect(names().at(-1)).toBe('Old Closed'));
  expect(controls(/^Mark /)).toHaveLength(3);

  await tap(`Mark sampled ${elsewhere.ref}`);
  await see('This test is for Today, 11 May, at Amber Clinic.');
  network.loseReply(/PATCH \/test/);
  await tap('Yes, mark sampled', 'Retry');
  await see('Else Where, 30 is now: Sampled');
  await see('1 sampled');
  expect(await stepsOf(elsewhere)).toEqual(['submitted', 'scheduled', 'scheduled', 'sampled']);

  await restartApp();
  await tap('Today at this centre');
  await control(`Test centre: ${town.centre.name}`);
  const next = await booked('Next Door', {facilityId: other.id, preferredDate: tomorrow});
  await tap('Back', 'Test registrations', /^Scheduled/, `Mark sampled ${next.ref}`);
  await see('Is this the right person?');
});

test('a check-in empties the box and moves no row, and Undo lasts 15 minutes', async () => {
  const [anu, manu] = [await booked('Anu Meena'), await booked('Manu Meena')];
  await openGate();
  await fill({[box]: 'meena'});
  await see('Show who is to come');
  const order = names();
  await tap(`Mark sampled ${manu.ref}`);
  expect(await valueOf(box)).toBe('');
  await see('1 to come');
  expect(names()).toEqual(order);
  expect(controls(/^Mark /)).toHaveLength(1);

  await tap(`Mark sampled ${anu.ref}`);
  await see('2 sampled');
  network.loseReply(/undo/);
  await tap(`Undo ${manu.ref}`, 'Retry');
  await see(/^Undone. Manu Meena, 30 is now: Scheduled/);
  await see('1 sampled');
  await control(`Undo ${anu.ref}`);
  await passTime(16 * minute);
  await until(() => expect(controls(/^Undo/)).toEqual([]));
});

test("an earlier search's rows are never offered, however late they come", async () => {
  const [anu, manu] = [await booked('Anu'), await booked('Manu')];
  await openGate();
  await see(manu.ref);
  const slow = network.delayReply(/q=anu.*facilityId/);
  await fill({[box]: 'anu'});
  expect(names()).toEqual([]);
  await until(() => expect(slow.body).toContain(anu.ref));
  await fill({[box]: 'manu'});
  await see(manu.ref);
  slow.deliver();
  await settle();
  expect(names()).toEqual(['Manu']);
});

test('a lost reply stays in view past the next person, and its retry samples once', async () => {
  const [anu, manu] = [await booked('Anu'), await booked('Manu')];
  await openGate();
  network.loseReply(/PATCH \/test/);
  await tap(`Mark sampled ${anu.ref}`, `Mark sampled ${manu.ref}`);
  await see('Manu, 30 is now: Sampled');
  await see(/^Not confirmed: Anu\./);
  await tap('Back');
  await see('These may not be recorded: Anu.');
  await tap('Stay', 'Retry');
  await see('Anu, 30 is now: Sampled');
  await seeNo(/Not confirmed/);
  expect(await stepsOf(anu)).toEqual(['submitted', 'scheduled', 'sampled']);
});

test("two clerks see each other's work, and the slower one is told who was first", async () => {
  const [anu, manu] = [await booked('Anu'), await booked('Manu'), await booked('Tanu')];
  await town.admin.change('/me', {name: 'Meera Sen'});
  await openGate();
  const button = await control(`Mark sampled ${anu.ref}`);
  await town.admin.change(anu.path, {status: 'sampled'});
  fireEvent.press(button);
  await see(/^Anu, 30 was already marked sampled by Meera Sen \(Today, 10 May, 10:0/);

  await town.admin.change(manu.path, {status: 'sampled'});
  await refresh();
  await see('1 to come');
  await until(() => expect(controls(/^Mark /)).toHaveLength(1));
  expect(names()).toEqual(['Anu', 'Manu', 'Tanu']);
  await tap('Refresh');
  await until(() => expect(names()).toEqual(['Tanu']));
});

test('someone who has no day yet is scheduled and sampled, once the clerk agrees', async () => {
  await town.changeCentre({dailyCapacity: 1});
  await booked('Anu');
  const test = await town.submit('test', {personName: 'Manu', age: 30, preferredDate: tomorrow});
  await openGate();
  await fill({[box]: 'manu'});
  await tap(`Mark sampled ${test.ref}`, 'No');
  expect(network.calls(/PATCH \/test/)).toEqual([]);
  await tap(`Mark sampled ${test.ref}`, 'Yes, mark sampled');
  await see('1 sampled');
  await see('2 due');
});

test("the rest of a double tap on a sheet or screen that closes reaches nobody's button", async () => {
  const anu = await booked('Anu');
  await openGate('Walk-in');
  await see('Sampled now');
  await tap('Back');
  await until(() => expect(controls(`Mark sampled ${anu.ref}`)[0]).toBeDisabled());
  await tap(`Mark sampled ${anu.ref}`);
  await see('1 sampled');
});

test("at midnight the gate turns to the new day, and yesterday's people are asked about", async () => {
  const anu = await booked('Anu');
  await booked('Manu', {preferredDate: tomorrow});
  await openGate();
  await see(anu.ref);
  await passTime(14 * 60 * minute + minute);
  await until(() => expect(names()).toEqual(['Manu']));
  await fill({[box]: digitsOf(anu)});
  await tap(`Mark sampled ${anu.ref}`);
  await see(/^This test is for Mon, 10 May/);
});

test("a queue's row asks about another day's test, and a request's screen undoes it", async () => {
  const test = await booked('Anu', {preferredDate: tomorrow});
  await openApp(town.officer);
  await tap('Test registrations', /^Scheduled/, `Mark sampled ${test.ref}`, 'Yes, mark sampled');
  await tap(`Undo ${test.ref}`);
  await see(/^Undone/);
  await tap('Anu, 30', 'Mark sampled', 'Yes, mark sampled');
  const undo = await control('Undo');
  await server.advance(16 * minute);
  fireEvent.press(undo);
  await see(`It is too late to undo. ${test.ref} stays marked sampled.`);
  expect(await stepsOf(test)).toEqual([
    'submitted',
    'scheduled',
    'sampled',
    'scheduled',
    'sampled',
  ]);
});

test("an Undo leaves alone a colleague's later sampling", async () => {
  const test = await town.move(await booked('Anu'), 'sampled');
  await openApp(town.officer);
  await tap('Test registrations', /^Sampled/, 'Anu, 30');
  const undo = await control('Undo');
  await town.admin.post(`${test.path}/undo`, {});
  await town.admin.change(test.path, {status: 'sampled'});
  fireEvent.press(undo);
  await see(`${test.ref} had already changed, so nothing was done. It is now: Sampled`);
  expect((await stepsOf(test)).slice(2)).toEqual(['sampled', 'scheduled', 'sampled']);
});
