// NetInfo's own JavaScript, over a fake of its native half.
import {Platform} from 'react-native';

import {phone} from '../phone';

export function nativeState() {
  const {online, networkType, networkValidated} = phone;
  const type = online ? networkType : 'none';
  const isConnected = online && type !== 'unknown';
  // Android adds its own verdict, which is whether it could reach Google.
  const verdict = Platform.OS === 'android' && {isInternetReachable: online && networkValidated};
  return {type, isConnected, details: {}, ...verdict};
}

const nativeInterface = {
  getCurrentState: async () => nativeState(),
  eventEmitter: {
    addListener(_event, listener) {
      phone.networkListeners.add(listener);
      return {remove: () => phone.networkListeners.delete(listener)};
    },
  },
};

export function createNetInfo() {
  const internal = '@react-native-community/netinfo/src/internal';
  jest.doMock(`${internal}/nativeInterface`, () => ({__esModule: true, default: nativeInterface}));
  const State = require(`${internal}/state`).default;
  const defaults = require(`${internal}/defaultConfiguration`).default;
  // Left to its default, a probe would leave this machine.
  let configuration = {...defaults, reachabilityUrl: `${hostNode.server.url}/health`};
  return {
    configure: changes => void (configuration = {...configuration, ...changes}),
    // A state for each listener, since the library's single one would outlive a killed app.
    addEventListener(listener) {
      const state = new State(configuration);
      state.add(listener);
      return state.tearDown;
    },
  };
}
