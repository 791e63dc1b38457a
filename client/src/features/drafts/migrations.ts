import type {MigrationManifest, PersistedState} from 'redux-persist';

import type {DraftName, DraftsState} from './draftsSlice';

interface Version1 extends Omit<DraftsState, 'sends'> {
  unsettled: Record<DraftName, {key: string; body: object; values: object}>;
}

/** An unsettled send keeps its key. Its body, which version 1 would have sent again, is dropped. */
function toVersion2({unsettled, values, ...rest}: Version1): DraftsState {
  const sends = Object.entries(unsettled).map(([name, send]) => ({
    key: send.key,
    name: name as DraftName,
    tries: [send.values],
    triedAtMs: 0,
  }));
  const unedited = Object.fromEntries(sends.map(({name, tries}) => [name, tries[0]]));
  return {...rest, values: {...unedited, ...values}, sends};
}

export const draftMigrations: MigrationManifest = {
  2: stored => toVersion2(stored as unknown as Version1) as unknown as PersistedState,
};
