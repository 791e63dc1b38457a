import {
  aTown,
  device,
  everythingStored,
  fill,
  network,
  openApp,
  restartApp,
  see,
  seeNo,
  setOnline,
  settle,
  shows,
  signInAs,
  tap,
  until,
} from '../../../spec/support/app';

const deleteAccount = () => tap('Account', 'Delete my account', 'Yes, delete everything');

describe('deleting my account', () => {
  let town, request;
  beforeEach(async () => {
    town = await aTown();
    request = await town.submit('test', {personName: 'Meena Kumari'});
    await openApp(town.citizen);
    expect(everythingStored()).toContain('Meena');
  });

  async function expectErased() {
    await settle();
    expect(everythingStored()).not.toMatch(new RegExp(`Meena|${town.citizen.user.mobile}`));
    expect(device.secureStore().size).toBe(0);
    expect((await town.officer.get(request.path)).status).toBe(404);
    expect(shows(/Your session has ended/)).toBe(false);
  }

  test('erases it on the server and the phone, though the held poll hears first', async () => {
    const reply = network.delayReply(/DELETE \/me/);
    await deleteAccount();
    await see('Send code');
    reply.deliver();
    await see('Your account has been deleted.');
    await expectErased();

    await signInAs(town.citizen.user.mobile);
    await tap('Delete my account', 'Yes, delete everything');
    await see('Your account has been deleted.');
  });

  test('with its reply lost, wipes the phone and does not claim to know', async () => {
    network.loseReply(/DELETE \/me/);
    await deleteAccount();
    await see(/could not confirm that your account was deleted/);
    await expectErased();
  });

  test('that never arrived changes nothing, and a later expiry is an ordinary one', async () => {
    network.dropCall(/DELETE \/me/);
    await deleteAccount();
    await see(/Could not reach the server/);
    await tap('Keep my account');
    await restartApp();
    await town.citizen.post('/auth/sign-out');
    await see(/Your session has ended/);
    expect(everythingStored()).toContain('Meena');
  });
});

test('staff are told why they cannot delete their account', async () => {
  await openApp((await aTown()).officer);
  await tap('Account');
  await see(/only after their role is removed/);
  await seeNo('Delete my account');
});

test('the code is asked for in the language on the screen', async () => {
  await openApp();
  await tap('हिन्दी');
  await fill({'मोबाइल नंबर': '9876500000'});
  await tap('कोड भेजें');
  await until(() => expect(network.calls(/auth\/code/)[0]?.body).toContain('"language":"hi"'));
});

test("the account's language follows the app's, after a spell offline or a failed call too", async () => {
  const {citizen} = await aTown();
  const expectLanguage = language =>
    until(async () => expect((await citizen.read('/me')).language).toBe(language));
  await openApp(citizen);
  await setOnline(false);
  await tap('Account', 'हिन्दी');
  await setOnline(true);
  await expectLanguage('hi');
  await settle();

  network.dropCall(/PATCH \/me/);
  await tap('English');
  await settle();
  device.toForeground();
  await expectLanguage('en');
});

test('the privacy notice opens before signing in, offline too, in either language', async () => {
  device.setOnline(false);
  await openApp();
  await tap('Privacy notice');
  await see('Who can see it');
  await tap('हिन्दी');
  await see('इसे कौन देख सकता है');
});
