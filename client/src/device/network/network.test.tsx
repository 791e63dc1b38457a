import {act} from '@testing-library/react-native';

import {
  aTown,
  control,
  device,
  fill,
  network,
  openApp,
  see,
  seeNo,
  settle,
  tap,
  timers,
} from '../../../spec/support/app';

const offline = /^You are offline/;

async function writeComplaint() {
  await openApp((await aTown()).citizen);
  await tap('Complaints', 'Staff');
  await fill({'What went wrong?': 'Nobody answers the phone'});
}

test('a network that Android has not validated, or cannot name, is used all the same', async () => {
  await writeComplaint();
  await act(async () => device.setNetwork({networkValidated: false}));
  await settle();
  await seeNo(offline);
  await act(async () => device.setNetwork({networkType: 'unknown'}));
  await tap('Submit');
  await see(/^Sent\./);
  expect(network.calls(/^HEAD/)).toEqual([]);
});

test('one lost call is not offline, but a connection that carries nothing is, until it does', async () => {
  await writeComplaint();
  network.dropCall(/^POST \/tickets/);
  await tap('Submit');
  await control('Retry');
  await settle();
  await seeNo(offline);

  device.setDataFlows(false);
  await see(offline);
  device.setDataFlows(true);
  timers.hurry(3000);
  await seeNo(offline);
  await tap('Submit');
  await see(/^Sent\./);
});
