import {useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';

import {pollingGateway} from './pollingGateway';
import {showPush} from './showPush';
import {scheduleBackgroundTask} from '../../device/backgroundTask';
import {reportCrash} from '../../device/crashReports';
import {onForeground} from '../../device/foreground';
import {randomId} from '../../device/randomId';
import {selectOnline} from '../../utils/connectionSlice';
import {selectUser} from '../../utils/sessionSlice';
import {installIdMade, selectInstallId} from '../../utils/settingsSlice';
import {useAppDispatch} from '../../utils/thunks';

/** Receives pushes for as long as it is mounted. */
export function usePush(): void {
  const dispatch = useAppDispatch();
  const gateway = useMemo(() => pollingGateway(dispatch), [dispatch]);
  const online = useSelector(selectOnline);
  const installId = useSelector(selectInstallId);
  const registered = useSelector(selectUser)?.pushToken === installId;

  useEffect(() => {
    if (!installId) dispatch(installIdMade(randomId()));
    // Polling needs no token, so a failure here can wait for the next start or reconnect.
    else if (online && !registered) gateway.register(installId).catch(() => undefined);
  }, [dispatch, gateway, installId, online, registered]);

  // Listening afresh on reconnect and on return drops a dead connection and any back-off.
  useEffect(() => {
    const listen = (): (() => void) => gateway.onMessage(push => dispatch(showPush(push)));
    let stop = listen();
    const stopWatching = onForeground(() => {
      stop();
      stop = listen();
    });
    return () => {
      stopWatching();
      stop();
    };
  }, [dispatch, gateway, online]);

  useEffect(() => {
    scheduleBackgroundTask().catch(reportCrash);
  }, []);
}
