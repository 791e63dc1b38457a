const {TestEnvironment} = require('jest-environment-node');

const {sharedServer} = require('./serverProcess');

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
  #timers = [];

  constructor(config, context) {
    super(config, context);
    this.global.hostNode = {
      webApis: Object.fromEntries(WEB_APIS.map(name => [name, globalThis[name]])),
      setTimeZone,
      sharp: () => require('sharp'),
    };
    for (const name of ['setTimeout', 'setInterval']) {
      const start = this.global[name];
      this.global[name] = (...args) => {
        const timer = start(...args);
        this.#timers.push(timer);
        return timer;
      };
    }
  }

  async setup() {
    await super.setup();
    const server = await sharedServer();
    this.global.hostNode.server = server;
    this.global.hostNode.faker = require('@faker-js/faker/locale/en_IN');
    // The path tells the app's calls from a test's own. The phone's network takes it off again.
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = `${server.url}/from-the-phone`;
  }

  async teardown() {
    // Animations and cache expiry leave timers that would fire into a finished test file.
    for (const timer of this.#timers) clearTimeout(timer);
    setTimeZone();
    await super.teardown();
  }
};
