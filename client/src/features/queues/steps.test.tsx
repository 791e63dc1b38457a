import {fireEvent} from '@testing-library/react-native';

import {
  control,
  controls,
  fill,
  network,
  openApp,
  see,
  setOnline,
  settle,
  setUpTown,
  shows,
  tap,
  valueOf,
} from '../../../spec/support/app';

const note = 'Note (optional)';
const unreachable = /Could not reach the server/;

const town = setUpTown();

const eventsOf = async ({path}) => (await town.officer.read(path)).timeline;

async function openQueue(...names) {
  await openApp(town.officer);
  await tap('Test registrations', ...names);
}

test('a one-tap step whose reply is lost says done on a retry, and offers no next step', async () => {
  const test = await town.aScheduledTest();
  await openQueue('All open');
  network.loseReply(/PATCH \/test/);
  await tap(`Mark sampled ${test.ref}`, 'Retry');
  await see(`${test.ref} is now: Sampled`);
  await settle();
  expect(await eventsOf(test)).toHaveLength(3);
  expect(controls(/^Mark /)).toEqual([]);
  await tap('Refresh');
  await control(`Mark closed ${test.ref}`);
});

test('a resident whose cancellation loses its reply is told that it is done', async () => {
  const test = await town.submit('test');
  await openApp(town.citizen);
  network.loseReply(/PATCH \/test/);
  await tap('My requests', test.ref, 'Cancel registration', 'Yes, cancel it', 'Retry');
  await settle();
  expect(network.calls(/PATCH \/test/).map(({status}) => status)).toEqual([undefined, 200]);
  await see(`${test.ref} is now: Cancelled`);
});

test('a note outlasts no network, a closed sheet and a lost reply, and is sent once', async () => {
  const test = await town.submit('test');
  await openQueue(`Schedule ${test.ref}`);
  await fill({[note]: 'Bring a mask'});
  await see('1 of 1 will change');
  await setOnline(false);
  await tap('Confirm');
  await see(/nothing was sent/);
  await tap('Close');
  await setOnline(true);
  await tap(`Schedule ${test.ref}`);
  expect(await valueOf(note)).toBe('Bring a mask');
  await see('1 of 1 will change');
  network.loseReply(/PATCH \/test/);
  await tap('Confirm');
  await see(unreachable);
  await tap('Confirm');
  await see(`${test.ref} is now: Scheduled, Today, 10 May · ${town.centre.name}`);
  expect((await eventsOf(test)).map(event => event.note)).toEqual([null, 'Bring a mask']);
});

test('a refused step keeps its note for the next one', async () => {
  const test = await town.aScheduledTest();
  await openQueue(/^Scheduled/, test.ref, 'Move', /^Fri, 14 May/);
  await fill({[note]: 'Kits come on Friday'});
  await see('1 of 1 will change');
  await town.admin.change(test.path, {slotDate: '2021-05-12'});
  await tap('Confirm');
  await see(/nothing was done. It is now: Scheduled, Wed, 12 May/);
  expect(await valueOf(note)).toBe('Kits come on Friday');
  await tap('Back');
  await see('Moved to Wed, 12 May');
  await tap('Move', /^Fri, 14 May/, 'Confirm');
  await see(`${test.ref} is now: Scheduled, Fri, 14 May · ${town.centre.name}`);
  await see('Kits come on Friday');
  expect((await town.officer.read(test.path)).slotDate).toBe('2021-05-14');
});

test("a colleague's reply does not fail a test's step", async () => {
  const test = await town.aScheduledTest();
  await openQueue(/^Scheduled/);
  const button = await control(`Mark sampled ${test.ref}`);
  await town.admin.create(`${test.path}/replies`, {text: 'Come before noon'});
  fireEvent.press(button);
  await see(`${test.ref} is now: Sampled`);
});

test('a ticket is not resolved over an unread message', async () => {
  const ticket = await town.move(await town.submit('ticket'), 'in_progress');
  await openApp(town.officer);
  await tap('Questions and complaints', ticket.ref, 'Mark resolved');
  await town.citizen.create(`${ticket.path}/replies`, {text: 'It got worse'});
  await tap('Confirm');
  await see(/has something new on it, so nothing was done/);
  await see('It got worse');
});

test.each([
  ['unchanged', [], false],
  ['with another day', [/^Fri, 14 May/], true],
])('a bulk step that lost its reply gives its result when retried %s', async (_, edits, warns) => {
  const tests = [await town.aScheduledTest(), await town.aScheduledTest()];
  await openQueue(/^Scheduled/, 'Select all 2', 'Move', /^Wed, 12 May/);
  await see('2 of 2 will change');
  network.loseReply(/PATCH \/test/);
  await tap('Confirm');
  await see(unreachable);
  await tap(...edits, 'Confirm');
  await see('2 of 2 changed');
  expect(shows(/earlier try had arrived/)).toBe(warns);
  for (const test of tests) {
    expect((await town.officer.read(test.path)).slotDate).toBe('2021-05-12');
    expect(await eventsOf(test)).toHaveLength(3);
  }
});
