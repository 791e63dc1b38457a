import {aTown, control, fill, openApp, see, seeNo, server, tap} from '../../../spec/support/app';

test('an empty state is led to its first district and officer, and a district in use is not deleted', async () => {
  await openApp(await server.admin());
  await tap('Add a district');
  await fill({Name: 'Jaipur', 'Short code': 'JP'});
  await tap('Save', 'Add an officer');
  await fill({'Mobile number': '9000000000'});
  await tap('District: Choose', 'Jaipur', 'Save');
  await see(/This is the administrator’s number/);
  await fill({'Mobile number': '9000000002'});
  await tap('Save', 'Districts', 'Jaipur', 'Delete', 'Yes, delete');
  await see(/cannot be deleted, because it still has: officers\./);
});

test.each([
  ['districts', 'Districts', 'Name', {'Short code': 'ZZ'}],
  ['officers', 'Officers', 'Name (optional)', {'Mobile number': '9000000002'}],
  ['contacts', 'District contacts', 'Label', {'Phone number': '1800-000-0000'}],
  ['faqs', 'FAQs', 'Question', {Category: 'Testing', Answer: 'It is free.'}],
  ['articles', 'Articles', 'Title', {Text: 'Wear a mask.'}],
])('the administrator creates, edits and deletes %s', async (resource, list, naming, rest) => {
  const {admin, district} = await aTown();
  const listed = async () => JSON.stringify(await admin.items(`/${resource}?all=true`));
  await openApp(admin);
  await tap(list, /^Add an? /);
  await fill({[naming]: 'First name', ...rest});
  if (['officers', 'contacts'].includes(resource)) await tap('District: Choose', district.name);
  await tap('Save', 'First name');
  await fill({[naming]: 'Second name'});
  await tap('Save');
  await control('Second name');
  expect(await listed()).toContain('Second name');

  await tap('Second name', 'Delete', 'Yes, delete');
  await control(/^Add an? /);
  await seeNo('Second name');
  expect(await listed()).not.toContain('Second name');
});
