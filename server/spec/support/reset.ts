import {tableNamesOf} from './contents';
import type {Context} from '../../src/context';
import {startService} from '../../src/services/startService';

/** Takes the database back to a first start. One statement, so foreign keys need no order. */
export async function resetDatabase(context: Context) {
  const {store} = context;
  const tables = await tableNamesOf(store.db);
  const deletes = tables.map(name => `emptied_${name} as (delete from ${name})`);
  await store.db.execute(`with ${deletes.join()} select`);
  await startService(context, async () => {});
}
