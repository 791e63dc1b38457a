import {minuteMs} from '@covid-health/domain';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {networkChanged, selectOnline} from '../api/connectionSlice';
import {urlOf} from '../api/fetchFromServer';
import {urls} from '../api/urls';
import {setCrashUser} from '../device/crashReports/crashReports';
import {onForeground} from '../device/lifecycle/foreground';
import {watchNetwork, configureNetworkProbe} from '../device/network/network';
import {refreshAccount, sendLanguage} from '../features/account/accountApi';
import {syncClock} from '../features/clock/syncClock';
import {sync} from '../features/offlineLists/sync';
import {introduceDevice} from '../features/session/deviceKey';
import {selectUser} from '../features/session/sessionSlice';
import {useAppDispatch, useAppSelector} from '../utils/redux';

configureNetworkProbe(urlOf(urls.health));

const refreshEveryMs = 10 * minuteMs;

const listsForAnyone = ['districts', 'contacts'] as const;
const listsOnceSignedIn = [...listsForAnyone, 'facilities', 'faqs', 'articles'] as const;

/** Keeps the clock, the account and the offline lists fresh, whichever screens are opened. */
export function useAutoRefresh(): void {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const {id, role, language: accountLanguage} = useAppSelector(selectUser) ?? {};
  const {language} = useTranslation().i18n;

  useEffect(() => watchNetwork(connected => dispatch(networkChanged(connected))), [dispatch]);
  useEffect(() => setCrashUser(id && role ? {id, role} : null), [id, role]);

  useEffect(() => {
    if (online) dispatch(sendLanguage()).catch(() => undefined);
  }, [dispatch, online, id, language, accountLanguage]);

  useEffect(() => {
    if (!online) return;
    const refresh = (): void => {
      void dispatch(syncClock());
      for (const name of id ? listsOnceSignedIn : listsForAnyone) void dispatch(sync(name));
      if (id) void dispatch(introduceDevice());
      // The stored account serves until the next try.
      if (id)
        dispatch(refreshAccount())
          .then(() => dispatch(sendLanguage()))
          .catch(() => undefined);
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
