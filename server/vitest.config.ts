import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['spec/{requests,journeys,upgrade}/*.spec.ts'],
    globalSetup: 'spec/support/globalSetup.ts',
    // Files share their worker's modules, so that PostgreSQL's WebAssembly is compiled only once.
    isolate: false,
    // Below the 25 s that a poll is held, so a poll that is not woken fails its test.
    testTimeout: 20_000,
    hookTimeout: 60_000,
    restoreMocks: true,
  },
});
