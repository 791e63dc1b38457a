import {
  control,
  fill,
  network,
  openApp,
  restartApp,
  see,
  settle,
  setUpTown,
  signInAs,
  tap,
  valueOf,
} from '../../../spec/support/app';

const town = setUpTown();
const place = {
  Name: 'Amber Clinic',
  Address: '1 Station Road',
  'Phone number': '0141-2000000',
  'Opening hours': 'Always',
  Latitude: '26.9',
  Longitude: '75.8',
};

describe('Add a facility', () => {
  const added = async () =>
    (await town.admin.items('/facilities?all=true')).filter(({name}) => /^Amber/.test(name));

  beforeEach(async () => {
    await openApp(town.officer);
    await tap('Facilities', 'Add a facility');
    await fill(place);
  });

  test.each([
    ['a restart', restartApp],
    [
      'an expired sign-in',
      async () => {
        await settle();
        await town.officer.post('/auth/sign-out');
        await tap('Save');
        await signInAs(town.officer.user.mobile);
      },
    ],
  ])('survives %s', async (_, interrupt) => {
    await interrupt();
    await tap('Facilities', 'Add a facility');
    expect(await valueOf('Name')).toBe(place.Name);
    await tap('Save');
    await see('Saved');
    expect(await added()).toHaveLength(1);
  });

  test('makes one after a lost reply and Retry', async () => {
    network.loseReply(/^POST \/facilities/);
    await tap('Save', 'Retry');
    await see('Saved');
    expect(await added()).toHaveLength(1);
    await tap('Add a facility');
    expect(await valueOf('Name')).toBe('');
  });

  test('started over after a lost reply, says that it arrived and adds the next as well', async () => {
    network.loseReply(/^POST \/facilities/);
    await tap('Save');
    await control('Retry');
    await tap('Start over', 'Discard');
    await see(/Amber Clinic.* did arrive/);
    expect(await valueOf('Name')).toBe('');
    await fill({...place, Name: 'Amber Camp'});
    await tap('Save');
    await see('Saved');
    expect(await added()).toHaveLength(2);
  });

  test('edited after a lost reply, shows what was saved and makes no second', async () => {
    network.loseReply(/^POST \/facilities/);
    await tap('Save');
    await control('Retry');
    await fill({'Opening hours': 'Mornings'});
    await tap('Save');
    await see(/^Sent: Always\sOn this form: Mornings$/);
    expect(await added()).toMatchObject([{hours: 'Always'}]);
  });
});

describe("a hospital's", () => {
  const beds = (general, oxygen) => [
    {bedType: 'general', total: 50, occupied: general},
    {bedType: 'oxygen', total: 40, occupied: oxygen},
  ];
  let path;
  const fillOxygen = async () =>
    expect((await town.admin.put(`${path}/beds`, {beds: beds(0, 40)})).status).toBe(200);
  const stored = async () =>
    (await town.admin.items('/facilities?all=true')).find(({id}) => path.endsWith(id));

  beforeEach(async () => {
    const {id} = await town.aFacility({name: 'City Hospital', type: 'dchc', beds: beds(0, 0)});
    path = `/facilities/${id}`;
    await openApp(town.officer);
    await tap('Facilities');
  });

  test.each([
    ['in the open form', async () => {}],
    [
      'before a restart',
      () => restartApp().then(() => tap('Facilities', 'Update beds: City Hospital')),
    ],
  ])('oxygen stays full when a colleague changed only general %s', async (_, meanwhile) => {
    await tap('Update beds: City Hospital');
    await fill({'General: occupied': '7'});
    await fillOxygen();
    await meanwhile();
    await tap('Save');
    await see(/^Not saved: somebody else changed this/);
    await see(/^Was: 0\sNow: 40$/);
    expect((await stored()).beds).toMatchObject(beds(0, 40));
    expect(await valueOf('Oxygen: occupied')).toBe('40');
    await tap('Save');
    await see('Saved');
    expect((await stored()).beds).toMatchObject(beds(7, 40));
  });

  test('beds go back to their stored counts on Start over', async () => {
    await tap('Update beds: City Hospital');
    await fill({'General: occupied': '7'});
    await tap('Start over', 'Discard');
    expect(await valueOf('General: occupied')).toBe('0');
    await tap('Back');
    await control('Add a facility');
  });

  test("beds can be put back after one's own save whose reply was lost", async () => {
    await tap('Update beds: City Hospital');
    await fill({'General: occupied': '7'});
    network.loseReply(/^PUT/);
    await tap('Save');
    await control('Retry');
    await fill({'General: occupied': '0'});
    await tap('Save');
    await see(/^Your earlier save did arrive/);
    await tap('Save');
    await see('Saved');
    expect((await stored()).beds).toMatchObject(beds(0, 0));
  });

  test('details are saved although its beds changed meanwhile', async () => {
    await tap('Edit: City Hospital');
    await fill({'Opening hours': 'Mornings'});
    await fillOxygen();
    await tap('Save');
    await see('Saved');
    expect(await stored()).toMatchObject({hours: 'Mornings', beds: beds(0, 40)});
  });
});
