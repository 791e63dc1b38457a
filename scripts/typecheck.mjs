import {existsSync} from 'node:fs';
import {join} from 'node:path';

import {root, runTool} from './lib/commands.mjs';

const projects = ['domain', 'server', 'client', 'client/serviceWorker', 'e2e', 'bench', 'scripts'];

for (const project of projects.filter(name => existsSync(join(root, name, 'tsconfig.json')))) {
  console.log(`Checking types in ${project}/`);
  const cache = `node_modules/.cache/tsc/${project}.tsbuildinfo`;
  runTool('typescript', ['--project', project, '--incremental', '--tsBuildInfoFile', cache]);
}
