import {dailyLimit, requestPaths} from '@covid-health/domain';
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

/** Each form's values say whom or what they are about, and which wording of that they are. */
const forms = {
  test: {
    kind: 'test',
    valuesOf: ({formOf}, subject, wording) =>
      formOf('test', {personName: `Child ${subject}`, age: 5 + wording}),
    textOf: ({personName, age}) => `${personName}, aged ${age}`,
    limit: dailyLimit,
  },
  complaint: {
    kind: 'ticket',
    valuesOf: ({formOf}, subject, wording) =>
      formOf('ticket', {text: `Complaint ${subject}, wording ${wording}`}),
    textOf: ({text}) => text,
    limit: Infinity,
  },
};

/** A resident at the app's store, with one of those forms. */
async function aResident(town, name) {
  const {kind, valuesOf, textOf, limit} = forms[name];
  const creating = new RegExp(`^POST ${requestPaths[kind]}$`);
  const citizen = await town.aCitizen();
  device.storage().clear();
  device.secureStore().set(storageKeys.token, citizen.token);
  device.storage().set(storageKeys.session, JSON.stringify({user: JSON.stringify(citizen.user)}));
  const filed = async () =>
    (await citizen.read('/requests/mine'))[`${kind}s`].map(each => ({...each, text: textOf(each)}));
  const submitted = new Set();
  const told = new Set();
  const strays = [];
  let store;
  let subject = 0;
  let screen = null;

  async function open() {
    store = wakeApp();
    await store.restore();
  }

  function edit(wording = 0) {
    screen = valuesOf(town, subject, wording);
    store.dispatch(draftEdited({name, values: screen}));
  }

  function beginAnother() {
    subject += 1;
    screen = null;
  }

  /** Holds what the app says against the server's records. */
  async function look() {
    const records = await filed();
    const isCleared = screen && !selectDraft(store.getState(), name);
    if (isCleared) expect(records.map(({text}) => text)).toContain(textOf(screen));
    if (isCleared) beginAnother();
    expect(selectDraft(store.getState(), name) ?? null).toEqual(screen);
    for (const {key, arrival, tries, detached} of selectSends(store.getState())) {
      if (!arrival) continue;
      const record = records.find(({id, ref}) => id === arrival.id && ref === arrival.ref);
      expect(tries.map(textOf)).toContain(record?.text);
      told.add(arrival.id);
      if (detached) store.dispatch(sendForgotten(key));
    }
  }

  async function submit(fault) {
    if (!screen) edit();
    submitted.add(textOf(screen));
    const stray = fault && network[fault](creating);
    if (fault === 'strayCall') strays.push(stray);
    const {createRequest} = requestsApi.endpoints;
    const deliver = key =>
      store.dispatch(createRequest.initiate({kind, key, body: screen}, {track: false})).unwrap();
    const outcome = await store.dispatch(sendDraft(name, screen, deliver)).catch(({code}) => code);
    const isOverLimit = outcome === 'daily_limit' && (await filed()).length === limit;
    if (!isOverLimit) expect(outcome).toBe(fault ? 'unreachable' : undefined);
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

test.each(Object.keys(forms))(
  'whatever fails, each %s was on the screen at a Submit, is made once, and is told of',
  async name => {
    const town = await aTown();
    await fc.assert(
      fc.asyncProperty(fc.array(step, {minLength: 8, maxLength: 16}), async steps => {
        await killApp();
        network.reset();
        const {actions, look, filed, submitted, told} = await aResident(town, name);
        for (const [action, detail] of [...steps, ['straysArrive'], ['reconnect']]) {
          await actions[action](detail);
          await look();
        }
        const records = await filed();
        expect(records.filter(({text}) => !submitted.has(text))).toEqual([]);
        expect(new Set(records.map(({text}) => text.split(',')[0])).size).toBe(records.length);
        expect(told).toEqual(new Set(records.map(({id}) => id)));
      }),
      {seed: 2021, numRuns: 20},
    );
  },
);
