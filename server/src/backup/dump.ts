import {sql} from 'drizzle-orm';

import {backupText, type Batch} from './file';
import {tablesOf} from './tables';
import {ConfigError} from '../configError';
import type {Db} from '../db/database';
import {schemaVersionOf} from '../db/migrations';
import {rowsOf} from '../db/statements';

async function* batchesOf(tx: Db): AsyncGenerator<Batch> {
  for (const {name, holdsPictures} of await tablesOf(tx)) {
    await tx.execute(sql`declare batches no scroll cursor for
      select to_json(stored.*)::text as json from ${sql.identifier(name)} stored`);
    for (;;) {
      const rows = await rowsOf<{json: string}>(
        tx,
        sql.raw(`fetch ${holdsPictures ? 2 : 500} from batches`),
      );
      if (rows.length === 0) break;
      yield {table: name, rowsJson: `[${rows.map(row => row.json).join()}]`};
    }
    await tx.execute(sql`close batches`);
  }
}

/** The whole database as it stood at one moment. It must be the first thing done in `tx`. */
export async function* dump(tx: Db): AsyncGenerator<string> {
  await tx.execute(sql`set transaction isolation level repeatable read, read only`);
  const schemaVersion = await schemaVersionOf(tx);
  if (schemaVersion === 0) throw new ConfigError('That database has nothing to back up.');
  yield* backupText(schemaVersion, batchesOf(tx));
}
