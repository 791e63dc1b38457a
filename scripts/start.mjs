import {installIfNeeded} from './lib/install.mjs';
import {buildIfNeeded} from './lib/targets.mjs';

installIfNeeded();
await buildIfNeeded('server');
if (['start', 'demo'].includes(process.argv[2] ?? 'start')) await buildIfNeeded('web');

// In this process, so that the server gets our arguments and signals as they are.
await import(new URL('../dist/server.js', import.meta.url).href);
