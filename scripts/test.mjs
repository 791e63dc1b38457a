import {run} from './lib/commands.mjs';
import {installIfNeeded} from './lib/install.mjs';

const steps = [
  'run lint',
  'run format:check',
  'run typecheck',
  'test --workspace domain',
  'run build server',
  'test --workspace server',
  'test --workspace client',
];

installIfNeeded();
for (const step of steps) run(`npm ${step}`, [], {shell: true, env: {NODE_ENV: 'test'}});
