import {runTool} from './lib/commands.mjs';
import {installIfNeeded} from './lib/install.mjs';

const config = 'server/spec/system/vitest.config.ts';

installIfNeeded();
runTool('vitest', ['run', '--config', config, ...process.argv.slice(2)]);
