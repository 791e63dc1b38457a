import {
  defaultIsolationDays,
  districtInput,
  readingKey,
  type District,
  type FieldError,
} from '@covid-health/domain';
import {eq, or, sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

import {accept, faultIf, soundField, soundId, type Form} from './forms';
import {
  byName,
  deleteRow,
  listingOf,
  reviseList,
  unlessAdministrator,
  updateRow,
  type KeptList,
} from './lists';
import type {Db} from '../db/database';
import {users} from '../db/schema/accounts';
import {districts} from '../db/schema/districts';
import {contacts, facilities} from '../db/schema/reference';
import {declarations, registrations, tickets} from '../db/schema/requests';
import {onlyRow, rowsOf} from '../db/statements';
import {HttpError} from '../httpError';

export async function findDistrict(db: Db, id: string): Promise<District | undefined> {
  const [district] = await db.select().from(districts).where(eq(districts.id, id));
  return district;
}

/** An inactive district will do, since one is set up before it is opened. */
export async function districtFaults(db: Db, form: Form): Promise<FieldError[]> {
  const id = soundId(form, 'districtId');
  return faultIf(id && !(await findDistrict(db, id)), 'districtId', 'district_unavailable');
}

export function inActiveDistrict(districtId: PgColumn): SQL {
  return sql`${districtId} in (select id from ${districts} where active)`;
}

async function takenFaults(tx: Db, form: Form, ownId?: string): Promise<FieldError[]> {
  const others = (await tx.select().from(districts)).filter(({id}) => id !== ownId);
  return (['name', 'code'] as const).flatMap(field => {
    const typed = soundField(form, field, districtInput.shape[field]);
    const isTaken = typed && others.some(other => readingKey(other[field]) === readingKey(typed));
    return faultIf(isTaken, field, 'taken');
  });
}

const referringColumns: Record<string, PgColumn[]> = {
  facilities: [facilities.districtId],
  officers: [users.officerDistrictId],
  residents: [users.homeDistrictId],
  contacts: [contacts.districtId],
  requests: [registrations.districtId, declarations.districtId, tickets.districtId],
};

async function usesOf(tx: Db, id: string): Promise<string[]> {
  const checks = Object.entries(referringColumns).map(([use, columns]) => {
    const each = columns.map(
      column => sql`exists (select from ${column.table} where ${column} = ${id})`,
    );
    return sql`${or(...each)} as ${sql.identifier(use)}`;
  });
  const isUsed = onlyRow(
    await rowsOf<Record<string, boolean>>(tx, sql`select ${sql.join(checks, sql`, `)}`),
  );
  return Object.keys(referringColumns).filter(use => isUsed[use]);
}

const districtChange = districtInput.partial();

export const districtList: KeptList<District> = {
  list: ({db}, view) => {
    // Officers still finish the open items of a district that has been deactivated.
    const ownId = view.staff?.officerDistrictId;
    const isShown = or(eq(districts.active, true), ownId ? eq(districts.id, ownId) : undefined);
    return listingOf(db, ['districts'], async () =>
      byName(await db.select().from(districts).where(unlessAdministrator(view, isShown))),
    );
  },

  create: (store, form) =>
    reviseList(store, 'districts', async tx => {
      const input = accept(districtInput, form, await takenFaults(tx, form));
      const district = {active: true, isolationDays: defaultIsolationDays, ...input};
      return onlyRow(await tx.insert(districts).values(district).returning());
    }),

  change: (store, id, form) =>
    reviseList(store, 'districts', async tx =>
      updateRow(tx, districts, id, accept(districtChange, form, await takenFaults(tx, form, id))),
    ),

  remove: (store, id) =>
    reviseList(store, 'districts', async tx => {
      // The lock holds back anything new that would refer to it.
      await tx.select().from(districts).where(eq(districts.id, id)).for('update');
      const usedBy = await usesOf(tx, id);
      if (usedBy.length > 0) {
        const detail = `This district still has ${new Intl.ListFormat('en').format(usedBy)}. Deactivate it instead.`;
        throw new HttpError('in_use', {usedBy, detail});
      }
      await deleteRow(tx, districts, id);
    }),
};
