import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import type {SyncedName} from './offlineListsSlice';
import {sync} from './sync';
import {useAppDispatch} from '../../utils/redux';

/** Refreshes a cached list whenever the screen comes into view. */
export function useSync(name: SyncedName): void {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(sync(name)), [dispatch, name]));
}
