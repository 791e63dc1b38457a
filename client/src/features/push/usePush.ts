import {useEffect} from 'react';

import type {PushGateway} from './PushGateway';
import {showPush} from './showPush';
import {selectOnline} from '../../api/connectionSlice';
import {reportCrash} from '../../device/crashReports/crashReports';
import {scheduleBackgroundTask} from '../../device/lifecycle/backgroundTask';
import {randomId} from '../../device/system/randomId';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {selectUser} from '../session/sessionSlice';
import {installIdCreated, selectInstallId} from '../settings/settingsSlice';

/** Receives pushes for as long as it is mounted. */
export function usePush(gateway: PushGateway): void {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const installId = useAppSelector(selectInstallId);
  const registered = useAppSelector(selectUser)?.pushToken === installId;

  useEffect(() => {
    if (!installId) dispatch(installIdCreated(randomId()));
    // Polling needs no token, so a failure here can wait for the next start or reconnect.
    else if (online && !registered) gateway.register(installId).catch(() => undefined);
  }, [dispatch, gateway, installId, online, registered]);

  useEffect(() => gateway.onMessage(push => dispatch(showPush(push))), [dispatch, gateway]);

  useEffect(() => {
    scheduleBackgroundTask().catch(reportCrash);
  }, []);
}
