import {fileURLToPath} from 'node:url';

// This file sits in server/ and its bundle in dist/, so that the same relative paths hold for both.
export const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));
export const webFolder = fileURLToPath(new URL('../dist/web', import.meta.url));
