import {tryLock} from 'fs-native-extensions';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';

import {throwConfigError} from '../configError';

const draftSuffix = '.covid-health.partial';

/** What a killed backup or a power cut left. A backup under way holds a lock on its draft. */
function removeAbandonedDrafts(folder: string): void {
  for (const name of fs.readdirSync(folder).filter(each => each.endsWith(draftSuffix))) {
    const draft = path.join(folder, name);
    try {
      const descriptor = fs.openSync(draft, 'r+');
      if (tryLock(descriptor)) fs.rmSync(draft);
      fs.closeSync(descriptor);
    } catch {
      // Another user's draft is no reason to go without a backup.
    }
  }
}

/** The file takes its name only once it is whole and on the disk. */
export async function saveBackup(file: string, text: AsyncIterable<unknown>): Promise<void> {
  const draft = `${file}.${randomUUID()}${draftSuffix}`;
  const removeDraft = (): void => {
    if (fs.existsSync(draft)) fs.rmSync(draft);
  };
  process.once('exit', removeDraft);
  try {
    removeAbandonedDrafts(path.dirname(file));
    const fd = fs.openSync(draft, 'wx', 0o600);
    tryLock(fd);
    await pipeline(text, createGzip({level: 3}), fs.createWriteStream(draft, {fd, flush: true}));
    fs.renameSync(draft, file);
  } catch (error) {
    removeDraft();
    throwConfigError(`${file} was not written`, error);
  } finally {
    process.off('exit', removeDraft);
  }
}
