import type {Actor} from '@covid-health/domain';
import {eq, inArray, sql, type SQL} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';

import type {Form} from './forms';
import type {Store} from './store';
import type {Db} from '../db/database';
import {listRevisions} from '../db/schema/districts';
import {found} from '../httpError';

type ListName = 'districts' | 'staff' | 'contacts' | 'faqs' | 'articles';

/** `revision` changes whenever the items would, and is much cheaper to read. */
export interface Listing<Item> {
  revision: string;
  load: () => Promise<Item[]>;
}

export interface ListView {
  /** Set when staff ask to see what is inactive or unpublished too. */
  staff: Actor | null;
  districtId?: string | null;
}

/** A list that the administrator keeps. */
export interface KeptList<Item> {
  list: (store: Store, view: ListView) => Promise<Listing<Item>>;
  create: (store: Store, form: Form) => Promise<Item>;
  change: (store: Store, id: string, form: Form) => Promise<Item>;
  remove: (store: Store, id: string) => Promise<void>;
}

/** The revision's row stays locked meanwhile, so writes to one list happen one at a time. */
export function reviseList<Result>(
  store: Store,
  list: ListName,
  write: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return store.transaction(async tx => {
    await tx
      .insert(listRevisions)
      .values({list})
      .onConflictDoUpdate({target: listRevisions.list, set: {revision: sql`excluded.revision`}});
    return write(tx);
  });
}

export async function listingOf<Item>(
  db: Db,
  lists: ListName[],
  load: () => Promise<Item[]>,
): Promise<Listing<Item>> {
  const rows = await db
    .select()
    .from(listRevisions)
    .where(inArray(listRevisions.list, lists))
    .orderBy(listRevisions.list);
  return {revision: rows.map(row => row.revision).join(), load};
}

export function unlessAdministrator({staff}: ListView, isPublic: SQL | undefined): SQL | undefined {
  return staff?.role === 'admin' ? undefined : isPublic;
}

type Identified = PgTable & {id: PgColumn};

export async function updateRow<Table extends Identified>(
  tx: Db,
  table: Table,
  id: string,
  change: Partial<Table['$inferInsert']>,
): Promise<Table['$inferSelect']> {
  // Setting the id keeps the statement whole when nothing else is changed.
  const [row] = await tx
    .update(table as Identified)
    .set({...change, id})
    .where(eq(table.id, id))
    .returning();
  return found(row);
}

export async function deleteRow<Table extends Identified>(
  tx: Db,
  table: Table,
  id: string,
): Promise<Table['$inferSelect']> {
  const [row] = await tx
    .delete(table as Identified)
    .where(eq(table.id, id))
    .returning();
  return found(row);
}

/** The place after the last, for an item that is given no order. */
export function lastPlace(table: PgTable, among: SQL = sql`true`): SQL {
  return sql`(select least(coalesce(max("order") + 1, 1), 9999) from ${table} where ${among})`;
}

const alphabet = new Intl.Collator('en', {numeric: true});

/** Sorted here because the two databases collate differently. */
export function byName<Item extends {name: string | null}>(items: Item[]): Item[] {
  return items.sort((one, other) => alphabet.compare(one.name ?? '', other.name ?? ''));
}
