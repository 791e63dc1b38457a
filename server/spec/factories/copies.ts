import {sql} from 'drizzle-orm';

import type {TestServer} from '../support/testServer';

/** Copies of a request, as if it had been filed that many more times. */
export async function copyRequest(server: TestServer, table: string, id: string, count: number) {
  await server.context.store.db.execute(
    sql.raw(`insert into ${table} select copy.* from ${table} original, generate_series(1, ${count}) n,
      json_populate_record(original, json_build_object('id', gen_random_uuid(), 'ref', original.ref || n,
        'arrival', nextval(pg_get_serial_sequence('${table}', 'arrival')))) copy
      where original.id = '${id}'`),
  );
}
