import fc from 'fast-check';

import {checkSends} from './checkSends';
import {
  draftDiscarded,
  draftEdited,
  keyRetired,
  selectDraft,
  selectDraftSend,
  selectSends,
  sendForgotten,
} from './draftsSlice';
import {sendDraft} from './sendDraft';
import {aTown, device, killApp, network, wakeApp} from '../../../spec/support/app';
import {storageKeys} from '../../device/storage/storageKeys';
import {requestsApi} from '../requests/requestsApi';

const name = 'complaint';
const creating = /^POST \/tickets$/;

/** A resident at the app's store. Each text says which of their complaints it is a wording of. */
async function aResident({aCitizen, district}) {
  const citizen = await aCitizen();
  device.storage().clear();
  device.secureStore().set(storageKeys.token, citizen.token);
  device.storage().set(storageKeys.session, JSON.stringify({user: JSON.stringify(citizen.user)}));
  const filed = async () => (await citizen.read('/requests/mine')).tickets;
  const submitted = new Set();
  const told = new Set();
  const strays = [];
  let store;
  let complaint = 0;
  let screen = null;

  async function open() {
    store = wakeApp();
    await store.restore();
  }

  function edit(wording = 0) {
    const text = `Complaint ${complaint}, wording ${wording}`;
    screen = {kind: name, category: 'beds', districtId: district.id, text};
    store.dispatch(draftEdited({name, values: screen}));
  }

  function beginAnother() {
    complaint += 1;
    screen = null;
  }

  /** Holds what the app says against the server's records. */
  async function look() {
    const tickets = await filed();
    const isCleared = screen && !selectDraft(store.getState(), name);
    if (isCleared) expect(tickets.map(({text}) => text)).toContain(screen.text);
    if (isCleared) beginAnother();
    expect(selectDraft(store.getState(), name) ?? null).toEqual(screen);
    for (const {key, arrival, tries, detached} of selectSends(store.getState())) {
      if (!arrival) continue;
      const ticket = tickets.find(({id, ref}) => id === arrival.id && ref === arrival.ref);
      expect(tries.map(({text}) => text)).toContain(ticket?.text);
      told.add(arrival.id);
      if (detached) store.dispatch(sendForgotten(key));
    }
  }

  async function submit(fault) {
    if (!screen) edit();
    submitted.add(screen.text);
    const stray = fault && network[fault](creating);
    if (fault === 'strayCall') strays.push(stray);
    const {createRequest} = requestsApi.endpoints;
    const deliver = key =>
      store
        .dispatch(createRequest.initiate({kind: 'ticket', key, body: screen}, {track: false}))
        .unwrap();
    const outcome = await store.dispatch(sendDraft(name, screen, deliver)).catch(({code}) => code);
    expect(outcome).toBe(fault ? 'unreachable' : undefined);
  }

  const actions = {
    edit,
    submit,
    straysArrive: () => Promise.all(strays.splice(0).map(call => call.arrive())),
    reconnect: () => store.dispatch(checkSends()),
    discard() {
      store.dispatch(draftDiscarded(name));
      beginAnother();
    },
    async sendAsWell() {
      if (!selectDraftSend(store.getState(), name)?.arrival) return;
      store.dispatch(keyRetired(name));
      beginAnother();
      await submit();
    },
    async restart() {
      // What is on its way would be cut off with the app's connections.
      await actions.straysArrive();
      await store.dispatch((_dispatch, _getState, {flushStorage}) => flushStorage());
      await killApp();
      await open();
    },
  };
  await open();
  return {actions, look, filed, submitted, told};
}

const step = fc.oneof(
  fc.tuple(fc.constant('edit'), fc.nat(2)),
  fc.tuple(fc.constant('submit'), fc.constantFrom('dropCall', 'loseReply', 'strayCall')),
  fc.tuple(fc.constantFrom('submit', 'sendAsWell')),
  fc.tuple(fc.constantFrom('straysArrive', 'reconnect', 'discard', 'restart')),
);

test('whatever fails, each record was on the screen at a Submit, is made once, and is told of', async () => {
  const town = await aTown();
  await fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 8, maxLength: 16}), async steps => {
      await killApp();
      network.reset();
      const {actions, look, filed, submitted, told} = await aResident(town);
      for (const [action, detail] of [...steps, ['straysArrive'], ['reconnect']]) {
        await actions[action](detail);
        await look();
      }
      const tickets = await filed();
      expect(tickets.filter(({text}) => !submitted.has(text))).toEqual([]);
      expect(new Set(tickets.map(({text}) => text.split(',')[0])).size).toBe(tickets.length);
      expect(told).toEqual(new Set(tickets.map(({id}) => id)));
    }),
    {seed: 2021, numRuns: 40},
  );
});
