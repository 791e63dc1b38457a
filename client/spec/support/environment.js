const {TestEnvironment} = require('jest-environment-node');

const WEB_APIS = [
  'fetch',
  'Request',
  'Response',
  'Headers',
  'FormData',
  'Blob',
  'File',
  'AbortController',
  'AbortSignal',
  'URL',
  'URLSearchParams',
  'TextDecoder',
];

const realTimeZone = process.env.TZ;

// Inside a test `process.env` is a copy, so only the environment can change the zone.
function setTimeZone(zone = realTimeZone) {
  if (zone) process.env.TZ = zone;
  else delete process.env.TZ;
}

/** React Native's environment, plus a way back to what jest-expo replaces with stubs. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    this.global.hostNode = {
      webApis: Object.fromEntries(WEB_APIS.map(name => [name, globalThis[name]])),
      setTimeZone,
    };
  }

  async teardown() {
    setTimeZone();
    await super.teardown();
  }
};
