import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import type {SyncedName} from './offlineListsSlice';
import {sync} from './sync';
import {useAppDispatch} from '../../utils/redux';

const refreshEveryMs = 20_000;

/** Refreshes a cached list when the screen comes into view, and if `live` for as long as it stays there. */
export function useSync(name: SyncedName, {live = false} = {}): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => void dispatch(sync(name));
      refresh();
      const timer = live ? setInterval(refresh, refreshEveryMs) : undefined;
      return () => clearInterval(timer);
    }, [dispatch, name, live]),
  );
}
