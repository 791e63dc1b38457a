// npm runs this after every install in a checkout, where building can wait for `npm start`, and
// when another project installs this one from git, where there is no later chance.
import {realpathSync} from 'node:fs';

import {root} from './lib/commands.mjs';

const installingInto = realpathSync(process.env.npm_config_local_prefix ?? root);
if (installingInto !== root) await import('./build.mjs');
