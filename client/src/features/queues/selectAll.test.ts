import fc from 'fast-check';
import {randomUUID} from 'node:crypto';

import {fetchPage, fetchSelection} from './queuesApi';
import {toggled, versionsOf, withAll} from './selection';
import {transitionMany} from './transitionMany';
import {aTown, network, server, times, wakeApp} from '../../../spec/support/app';
import {signedIn} from '../session/sessionSlice';

const size = 6;
const filter = {kind: 'test', status: 'submitted,scheduled'};
const officersDay = '2021-05-17';

const index = fc.nat(size - 1);
const acts = ['schedule', 'sample', 'reply', 'withdraw', 'arrive'];
const meddling = fc.array(fc.tuple(fc.constantFrom(...acts), index), {maxLength: 5});
const stories = fc.record({
  ticked: fc.uniqueArray(index, {maxLength: 2}),
  beforeTap: meddling,
  afterTap: meddling,
  failures: fc.array(fc.tuple(fc.constantFrom('loseReply', 'answer502'), meddling), {maxLength: 2}),
  step: fc.constantFrom({status: 'scheduled', slotDate: officersDay}, {status: 'cancelled'}),
});

test('every row of a "Select all" is changed or named, and none is overwritten', async () => {
  const store = wakeApp();
  await store.restore();

  async function play({ticked, beforeTap, afterTap, failures, step}) {
    await server.reset();
    const {officer, admin, aCitizen, submit} = await aTown();
    store.dispatch(signedIn({token: officer.token, user: officer.user}));
    const arrive = async () => {
      const owner = await aCitizen();
      return {...(await submit('test', {}, owner)), owner};
    };
    const tests = await Promise.all(times(size, arrive));
    const readAll = async () =>
      new Map((await admin.items('/test-registrations')).map(test => [test.id, test]));

    const changedByOthers = new Set();
    let days = 0;
    async function meddle(list) {
      for (const [act, which] of list) {
        const {id, path, owner} = tests[which];
        const slotDate = `2021-05-${18 + (days++ % 10)}`;
        const {status} = await {
          schedule: async () =>
            (await admin.read(path)).status === 'submitted'
              ? admin.patch(path, {status: 'scheduled', slotDate})
              : admin.patch(path, {slotDate}),
          sample: () => admin.patch(path, {status: 'sampled'}),
          reply: () => admin.post(`${path}/replies`, {text: 'Bring a mask'}),
          withdraw: () => owner.patch(path, {status: 'cancelled'}),
          arrive,
        }[act]();
        if (status === 200) changedByOthers.add(id);
      }
    }

    const {items: shown} = await store.dispatch(fetchPage(filter));
    const tickedRows = ticked.map(which => shown[which]);
    await meddle(beforeTap);
    for (const id of changedByOthers) {
      if (!tickedRows.some(row => row.id === id)) changedByOthers.delete(id);
    }
    const atTap = [...(await readAll()).values()].filter(({status}) =>
      filter.status.includes(status),
    );
    const selected = withAll(
      tickedRows.reduce(toggled, new Map()),
      await store.dispatch(fetchSelection(filter)),
    );
    await meddle(afterTap);

    const key = randomUUID();
    const confirm = () =>
      store.dispatch(transitionMany(versionsOf(selected), {...step, note: 'Bulk'}, key));
    let whenDone;
    const noteArrival = async () =>
      (whenDone ??= {rows: await readAll(), changed: new Set(changedByOthers)});
    for (const [failure, meanwhile] of failures) {
      if (failure === 'loseReply') await noteArrival();
      network[failure](/PATCH/, 1);
      await expect(confirm()).rejects.toMatchObject({code: 'unreachable'});
      await meddle(meanwhile);
    }
    await noteArrival();
    const {changed, refused} = await confirm();

    const isAllowed = ({id}) =>
      !whenDone.changed.has(id) &&
      (step.status === 'cancelled' || whenDone.rows.get(id).status === 'submitted');
    const sorted = (rows, field) => rows.map(row => row[field]).sort();
    expect([...changed].sort()).toEqual(sorted(atTap.filter(isAllowed), 'id'));
    expect(refused.map(({row}) => row.ref).sort()).toEqual(
      sorted(
        atTap.filter(test => !isAllowed(test)),
        'ref',
      ),
    );
    for (const id of (await readAll()).keys()) {
      const {timeline} = await admin.read(`/test-registrations/${id}`);
      const steps = timeline.filter(({note}) => note === 'Bulk');
      expect(steps.map(({to}) => to)).toEqual(changed.includes(id) ? [step.status] : []);
    }
  }

  await fc.assert(fc.asyncProperty(stories, play), {seed: 10, numRuns: 12, endOnFailure: true});
});
