import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {selectSyncedAt, selectSyncFailed, type SyncedName} from './offlineListsSlice';
import {sync} from './sync';
import {QueryFallback} from '../../components/ui/States';
import {Muted} from '../../components/ui/Text';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';

export function LastSynced({name}: {name: SyncedName}): ReactElement | null {
  const {t} = useTranslation();
  const dates = useDates();
  const at = useAppSelector(state => selectSyncedAt(state, name));
  return at ? (
    <Muted variant="bodySmall">{t('common.lastSynced', {time: dates.instant(at)})}</Muted>
  ) : null;
}

/** A list that has never been synced is not empty: it is loading, or has failed to. */
export function OnceSynced({name, children}: {name: SyncedName; children: ReactNode}): ReactNode {
  const dispatch = useAppDispatch();
  const at = useAppSelector(state => selectSyncedAt(state, name));
  const failed = useAppSelector(state => selectSyncFailed(state, name));
  return at ? children : <QueryFallback error={failed} refetch={() => dispatch(sync(name))} />;
}
