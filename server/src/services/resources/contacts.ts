import type {Contact, ContactInput} from '@covid-health/domain';

import {unknownDistrictErrors} from './districts';
import {revisedListing, reviseList, showsHidden, type Resource} from './resource';
import {found} from '../../httpError';
import {
  afterLastContactOf,
  deleteContact,
  findContact,
  insertContact,
  listContacts,
  updateContact,
} from '../../models/contacts';
import {requireValid} from '../forms';
import {withNextVersion} from '../versions';

export const contactResource: Resource<Contact, ContactInput> = {
  list: ({db}, view) =>
    revisedListing(db, ['contacts', 'districts'], () =>
      listContacts(db, {withHidden: showsHidden(view), districtId: view.districtId}),
    ),

  read: async ({db}, id) => found(await findContact(db, id)),

  create: (store, form) =>
    reviseList(store, 'contacts', async tx => {
      const input = requireValid(form, await unknownDistrictErrors(tx, form.values.districtId));
      const order = input.order ?? afterLastContactOf(input.districtId);
      return insertContact(tx, {...input, order});
    }),

  update: (store, id, form) =>
    reviseList(store, 'contacts', async tx => {
      const input = requireValid(form, await unknownDistrictErrors(tx, form.values.districtId));
      const contact = found(await findContact(tx, id));
      const change = withNextVersion(contact, input);
      const last = afterLastContactOf(change.districtId ?? contact.districtId);
      return updateContact(tx, id, {...change, order: change.order === null ? last : change.order});
    }),

  remove: (store, id) =>
    reviseList(store, 'contacts', async tx => {
      found(await deleteContact(tx, id));
    }),
};
