import {contactInput, type Contact} from '@covid-health/domain';
import {and, eq} from 'drizzle-orm';

import {districtFaults, inActiveDistrict} from './districts';
import {accept} from './forms';
import {
  deleteRow,
  lastPlace,
  listingOf,
  reviseList,
  unlessAdministrator,
  updateRow,
  type KeptList,
} from './lists';
import {contacts} from '../db/schema/reference';
import {onlyRow} from '../db/statements';

const contactChange = contactInput.partial();

export const contactList: KeptList<Contact> = {
  list: ({db}, view) => {
    const isShown = and(
      unlessAdministrator(view, inActiveDistrict(contacts.districtId)),
      view.districtId ? eq(contacts.districtId, view.districtId) : undefined,
    );
    return listingOf(db, ['contacts', 'districts'], () =>
      db
        .select()
        .from(contacts)
        .where(isShown)
        .orderBy(contacts.order, contacts.label, contacts.id),
    );
  },

  create: (store, form) =>
    reviseList(store, 'contacts', async tx => {
      const input = accept(contactInput, form, await districtFaults(tx, form));
      const order = input.order ?? lastPlace(contacts, eq(contacts.districtId, input.districtId));
      return onlyRow(
        await tx
          .insert(contacts)
          .values({...input, order})
          .returning(),
      );
    }),

  change: (store, id, form) =>
    reviseList(store, 'contacts', async tx => {
      const change = accept(contactChange, form, await districtFaults(tx, form));
      return updateRow(tx, contacts, id, {...change, order: change.order ?? undefined});
    }),

  remove: async (store, id) => {
    await reviseList(store, 'contacts', tx => deleteRow(tx, contacts, id));
  },
};
