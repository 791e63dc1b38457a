import {aTown, consoleErrors, fill, openApp, see, tap, valueOf} from '../../spec/support/app';
import {nextEnvelope} from '../../spec/support/sentryStandIn';
import * as contactLine from '../features/contacts/ContactLine';

test('a crash in a filled-in form reports the user id and role, none of its text, and keeps the draft', async () => {
  const {citizen, admin, district} = await aTown();
  await admin.create('/contacts', {districtId: district.id, label: 'Ambulance', phone: '108'});
  const broken = jest.spyOn(contactLine, 'ContactLine').mockImplementation(() => {
    throw new TypeError('Cannot show Meena Kumari');
  });
  await openApp(citizen);
  await tap('Register for test', 'Fever');
  await fill({'Full name': 'Meena Kumari'});
  const report = nextEnvelope();
  await tap('Breathlessness');

  const {envelope, event} = await report;
  expect(event).toMatchObject({user: {id: citizen.user.id}, tags: {role: 'citizen'}});
  expect(event.exception.values[0].type).toBe('TypeError');
  expect(envelope).not.toMatch(
    new RegExp(`Meena|Asha|fever|breathless|${citizen.user.mobile}`, 'i'),
  );
  await see('Something went wrong. Your drafts are safe.');
  expect(consoleErrors.splice(0).join()).toContain('Cannot show Meena Kumari');

  broken.mockRestore();
  await tap('Retry', 'Register for test');
  expect(await valueOf('Full name')).toBe('Meena Kumari');
});
