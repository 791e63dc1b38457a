import type {Article, Contact, District, Faq} from '@covid-health/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Lists {
  districts: District[];
  contacts: Contact[];
  faqs: Faq[];
  articles: Article[];
}
export type ListName = keyof Lists;
export type SyncedName = ListName | 'facilities';

export interface ListReply {
  items: Lists[ListName];
  etag: string | null;
}

interface OfflineListsState extends Lists {
  etags: Partial<Record<ListName, string | null>>;
  /** By the server's clock. */
  syncedAt: Partial<Record<SyncedName, number>>;
  failed: Partial<Record<SyncedName, boolean>>;
}

const initialState: OfflineListsState = {
  districts: [],
  contacts: [],
  faqs: [],
  articles: [],
  etags: {},
  syncedAt: {},
  failed: {},
};

export const offlineListsSlice = createSlice({
  // The same as its storage key, which phones already hold.
  name: 'reference',
  initialState,
  reducers: {
    listReceived: (state, {payload}: PayloadAction<ListReply & {name: ListName}>) => {
      Object.assign(state, {[payload.name]: payload.items});
      state.etags[payload.name] = payload.etag;
    },
    syncStarted: (state, {payload}: PayloadAction<SyncedName>) => {
      state.failed[payload] = false;
    },
    syncFinished: (state, {payload}: PayloadAction<{name: SyncedName; at: number}>) => {
      state.syncedAt[payload.name] = payload.at;
    },
    syncFailed: (state, {payload}: PayloadAction<SyncedName>) => {
      state.failed[payload] = true;
    },
  },
  selectors: {
    selectDistricts: state => state.districts,
    selectDistrictName: (state, id: string | null | undefined) =>
      state.districts.find(district => district.id === id)?.name,
    selectContacts: state => state.contacts,
    selectFaqs: state => state.faqs,
    selectArticles: state => state.articles,
    selectEtag: (state, name: ListName) => state.etags[name],
    selectSyncedAt: (state, name: SyncedName) => state.syncedAt[name],
    selectSyncFailed: (state, name: SyncedName) => state.failed[name] ?? false,
  },
});

export const {listReceived, syncStarted, syncFinished, syncFailed} = offlineListsSlice.actions;
export const {
  selectDistricts,
  selectDistrictName,
  selectContacts,
  selectFaqs,
  selectArticles,
  selectEtag,
  selectSyncedAt,
  selectSyncFailed,
} = offlineListsSlice.selectors;
