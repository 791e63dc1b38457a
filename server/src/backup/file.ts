// A backup is gzipped text: a heading with the schema's version, then lines that each hold a
// table's name and a JSON list of some of its rows, then a last line.
import {createReadStream} from 'node:fs';
import {pipeline as chain} from 'node:stream';
import {createGunzip} from 'node:zlib';

import {ConfigError, throwConfigError} from '../configError';

const heading = 'Covid Health Services backup of schema ';
const lastLine = 'End of backup';

export interface Batch {
  table: string;
  rowsJson: string;
}

export async function* backupText(
  schemaVersion: number,
  batches: AsyncIterable<Batch>,
): AsyncGenerator<string> {
  yield `${heading}${schemaVersion}\n`;
  for await (const {table, rowsJson} of batches) yield `${table} ${rowsJson}\n`;
  yield `${lastLine}\n`;
}

/** Not `readline`, which also ends a line at separators that people's text can hold. */
async function* linesIn(file: string): AsyncGenerator<string> {
  // A failure in either stream is thrown by the loop.
  const unzipped = chain(createReadStream(file), createGunzip(), () => {});
  let unfinished = '';
  for await (const text of unzipped.setEncoding('utf8')) {
    const lines = (text as string).split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

export async function* batchesIn(file: string): AsyncGenerator<Batch> {
  for await (const line of linesIn(file)) {
    if (line.startsWith(heading) || line === lastLine) continue;
    const gap = line.indexOf(' ');
    yield {table: line.slice(0, gap), rowsJson: line.slice(gap + 1)};
  }
}

/** Reads the file to its end, where gzip's checksum is, and resolves to its schema's version. */
export async function checkBackup(file: string): Promise<number> {
  let [first, last] = ['', ''];
  try {
    for await (last of linesIn(file)) {
      first ||= last;
      if (!first.startsWith(heading)) break;
    }
  } catch (error) {
    const isDamage = (error as NodeJS.ErrnoException).code?.startsWith('Z_');
    if (!isDamage) throwConfigError(`${file} cannot be read`, error);
    last = '';
  }
  if (first.startsWith(heading) && last === lastLine) return Number(first.slice(heading.length));
  throw new ConfigError(`${file} is cut short, damaged or not a backup of Covid Health Services.`);
}
