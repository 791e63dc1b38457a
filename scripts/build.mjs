import {installIfNeeded} from './lib/install.mjs';
import {buildIfNeeded} from './lib/targets.mjs';

const only = process.argv[2];
if (only !== undefined && only !== 'server' && only !== 'web') {
  console.error('Usage: npm run build [server|web]');
  process.exit(2);
}

installIfNeeded();
if (only !== 'web') await buildIfNeeded('server');
if (only !== 'server') await buildIfNeeded('web');
