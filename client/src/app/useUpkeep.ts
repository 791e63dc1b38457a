import {minuteMs} from '@covid-health/domain';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';

import {setCrashUser} from '../device/crashReports';
import {onForeground} from '../device/foreground';
import {watchNetwork} from '../device/network';
import {refreshAccount} from '../utils/accountApi';
import {networkChanged, selectOnline} from '../utils/connectionSlice';
import {selectUser} from '../utils/sessionSlice';
import {sync, syncClock} from '../utils/sync';
import {useAppDispatch} from '../utils/thunks';

const refreshEveryMs = 10 * minuteMs;

const listsForAnyone = ['districts', 'contacts'] as const;
const listsOnceSignedIn = [...listsForAnyone, 'facilities', 'faqs', 'articles'] as const;

/** Keeps the clock, the account and the offline lists fresh, whichever screens are opened. */
export function useUpkeep(): void {
  const dispatch = useAppDispatch();
  const online = useSelector(selectOnline);
  const {id, role} = useSelector(selectUser) ?? {};

  useEffect(() => watchNetwork(connected => dispatch(networkChanged(connected))), [dispatch]);
  useEffect(() => setCrashUser(id && role ? {id, role} : null), [id, role]);

  useEffect(() => {
    if (!online) return;
    const refresh = (): void => {
      void dispatch(syncClock());
      for (const name of id ? listsOnceSignedIn : listsForAnyone) void dispatch(sync(name));
      // The stored account serves until the next try.
      if (id) dispatch(refreshAccount()).catch(() => undefined);
    };
    refresh();
    const timer = setInterval(refresh, refreshEveryMs);
    const stopWatching = onForeground(refresh);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [dispatch, online, id]);
}
