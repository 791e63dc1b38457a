import {sql} from 'drizzle-orm';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {expect, onTestFinished, test} from 'vitest';

import {openEmbedded} from '../../src/db/embedded';
import {onlyRow, rowsOf} from '../../src/db/statements';
import {postgresUrl, scratchPath} from '../support/databases';

test.skipIf(postgresUrl)(
  "the embedded database's upkeep vacuums, analyses and checkpoints, with calls between its steps",
  {timeout: 90_000},
  async () => {
    const {db, maintain, close} = await openEmbedded(scratchPath());
    onTestFinished(close);
    await db.execute(`insert into faqs (category, question, answer, "order", published)
      select 'Tests', 'Why?', 'Because.', n, true from generate_series(1, 2000) n`);
    await db.execute('delete from faqs where "order" > 1000');
    const [{written}] = await rowsOf<any>(db, sql`select pg_current_wal_lsn() as written`);
    const progress = async () =>
      onlyRow(
        await rowsOf<object>(
          db,
          sql`select n_live_tup = 1000 and n_dead_tup = 0 as vacuumed,
            last_analyze is not null as analysed, redo_lsn >= ${written}::pg_lsn as checkpointed
          from pg_stat_user_tables, pg_control_checkpoint() where relname = 'faqs'`,
        ),
      );

    let isOver = false;
    const upkeep = maintain?.().finally(() => (isOver = true));
    const seen = [];
    while (!isOver) seen.push(await nextTurn().then(progress));
    await upkeep;

    expect(seen).toContainEqual({vacuumed: true, analysed: false, checkpointed: false});
    expect(seen).toContainEqual({vacuumed: true, analysed: true, checkpointed: false});
    expect(await progress()).toEqual({vacuumed: true, analysed: true, checkpointed: true});
  },
);
