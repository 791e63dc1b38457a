import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Pending} from './States';
import {Muted} from './Words';
import {useDates} from '../utils/dates';
import {selectSyncedAt, selectSyncFailed, type SyncedName} from '../utils/referenceSlice';
import {sync} from '../utils/sync';
import {useAppDispatch, type SharedState} from '../utils/thunks';

export function LastSynced({name}: {name: SyncedName}): ReactElement | null {
  const {t} = useTranslation();
  const dates = useDates();
  const at = useSelector((state: SharedState) => selectSyncedAt(state, name));
  return at ? (
    <Muted variant="bodySmall">{t('common.lastSynced', {time: dates.instant(at)})}</Muted>
  ) : null;
}

/** A list that has never been synced is not empty: it is loading, or has failed to. */
export function OnceSynced({name, children}: {name: SyncedName; children: ReactNode}): ReactNode {
  const dispatch = useAppDispatch();
  const at = useSelector((state: SharedState) => selectSyncedAt(state, name));
  const failed = useSelector((state: SharedState) => selectSyncFailed(state, name));
  return at ? children : <Pending error={failed} refetch={() => dispatch(sync(name))} />;
}
