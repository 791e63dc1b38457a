import {dayMs} from '@covid-health/domain';

import {
  aTown,
  device,
  fill,
  openApp,
  see,
  seeNo,
  server,
  shows,
  tap,
  until,
  valueOf,
} from '../../../spec/support/app';

test('a row awaits an answer, a typed reply goes with the step, and closing early warns', async () => {
  const {citizen, officer, submit, move} = await aTown();
  const ticket = await move(await submit('ticket'), 'in_progress');
  await citizen.create(`${ticket.path}/replies`, {text: 'Any news?'});
  await openApp(officer);
  await tap('Questions and complaints');
  await see(/^Awaits an answer/);
  await tap(ticket.ref);
  await fill({'Reply to the resident': 'We have mended it'});
  await tap('Mark resolved', 'Confirm');
  await see('We have mended it');
  await until(async () => expect(await valueOf('Reply to the resident')).toBe(''));
  await seeNo(/^Awaits an answer/);
  expect((await citizen.read(ticket.path)).timeline.at(-1)).toMatchObject({
    to: 'resolved',
    note: 'We have mended it',
  });

  await tap('Mark closed');
  await see(/^The resident can still reopen this/);
  expect(await valueOf('Note (optional)')).toBe('');
});

test('a completed declaration needs no review, and its caregiver can be called', async () => {
  const {submit, move} = await aTown();
  const {ref} = await move(
    await submit('declaration', {age: 70, caregiverMobile: '9812345678'}),
    'accepted',
  );
  await server.advance(15 * dayMs);
  await openApp(await server.admin());
  await tap('Isolation declarations', 'Completed', ref, 'Call 9812345678');
  await see('Isolation ended Mon, 24 May');
  expect([shows(/Needs review/), device.openedLinks()]).toEqual([false, ['tel:9812345678']]);
});
