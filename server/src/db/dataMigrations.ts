// Steps of migrations that SQL cannot do. A migration names one in a statement `-- run <name>`.
// They use no table of the schema folder, which describes the newest tables and not these.
import {searchTermsOf} from '@covid-health/domain';
import {sql} from 'drizzle-orm';

import type {Db} from './database';
import {rowsOf} from './statements';

type Searchable = {id: string; nameKey: string} & Parameters<typeof searchTermsOf>[0];

async function fillSearchTerms(tx: Db): Promise<void> {
  const names = {
    test_registrations: sql`request."personName"`,
    declarations: sql`request."patientName"`,
    tickets: sql`coalesce(users.name, '')`,
  };
  for (const [tableName, name] of Object.entries(names)) {
    const table = sql.identifier(tableName);
    await tx.execute(sql`declare searchable no scroll cursor for
      select request.id, ref, "nameKey", mobile, ${name} as name
      from ${table} request join users on users.id = request."userId"`);
    for (;;) {
      const rows = await rowsOf<Searchable>(tx, sql`fetch 5000 from searchable`);
      if (rows.length === 0) break;
      // A ticket's owner may have changed their name since, and the earlier one must still match.
      const terms = rows.map(row => [...searchTermsOf(row), row.nameKey].join(' '));
      await tx.execute(sql`update ${table} request set "searchTerms" = terms::tsvector
        from unnest(${sql.param(rows.map(({id}) => id))}::uuid[], ${sql.param(terms)}::text[]) filled(id, terms)
        where request.id = filled.id`);
    }
    await tx.execute(sql`close searchable`);
  }
}

export const dataMigrations = new Map([['-- run fillSearchTerms', fillSearchTerms]]);
