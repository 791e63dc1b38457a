import {PGlite} from '@electric-sql/pglite';
import {execFileSync} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {TestProject} from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    scratchFolder: string;
  }
}

export default async function setUp(project: TestProject) {
  // Specs that start processes run the bundle, which is what ships and starts twice as fast.
  execFileSync(process.execPath, ['../scripts/build.mjs', 'server'], {cwd: project.config.root});
  const folder = await mkdtemp(path.join(tmpdir(), 'covid-health-specs-'));
  project.provide('scratchFolder', folder);
  if (!process.env.TEST_DATABASE_URL) {
    const empty = await PGlite.create();
    await writeFile(path.join(folder, 'empty.tar'), (await empty.dumpDataDir('none')).stream());
    await empty.close();
  }
  return () => rm(folder, {recursive: true});
}
