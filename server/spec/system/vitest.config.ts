import {defineConfig} from 'vitest/config';

// These need root, nginx, PgBouncer, openssl, and a PostgreSQL at TEST_DATABASE_URL.
export default defineConfig({
  test: {
    root: `${import.meta.dirname}/../..`,
    include: ['spec/system/*.spec.ts'],
    globalSetup: 'spec/support/globalSetup.ts',
    testTimeout: 120_000,
  },
});
