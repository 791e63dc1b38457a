import {runTool} from './lib/commands.mjs';
import {installIfNeeded} from './lib/install.mjs';
import {buildIfNeeded} from './lib/targets.mjs';

installIfNeeded();
await buildIfNeeded('server');
await buildIfNeeded('web');
runTool('@playwright/test', ['test', '--config', 'e2e', ...process.argv.slice(2)]);
