import {useEffect} from 'react';

import {watchMyRequests} from './watchMyRequests';
import {selectOnline} from '../../api/connectionSlice';
import {onForeground} from '../../device/lifecycle/foreground';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import type {PushHandler} from '../push/PushGateway';

/** Keeps the account's own requests current for as long as it is mounted. */
export function useMyRequestsSync(onPush: PushHandler): void {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);

  // Starting afresh on reconnect and on return drops a dead connection and any back-off.
  useEffect(() => {
    const start = (): AbortController => {
      const controller = new AbortController();
      void dispatch(watchMyRequests(onPush, controller.signal));
      return controller;
    };
    let polling = start();
    const stopWatching = onForeground(() => {
      polling.abort();
      polling = start();
    });
    return () => {
      stopWatching();
      polling.abort();
    };
  }, [dispatch, onPush, online]);
}
