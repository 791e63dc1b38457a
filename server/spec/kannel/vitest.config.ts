import {defineConfig} from 'vitest/config';

// Run by scripts/testKannel.sh, in a network namespace of its own.
export default defineConfig({
  test: {
    root: `${import.meta.dirname}/../..`,
    include: ['spec/kannel/*.spec.ts'],
    globalSetup: 'spec/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
