import {useEffect} from 'react';

import {checkSends} from './checkSends';
import {selectSends, selectUnsentPhotos} from './draftsSlice';
import {selectOnline} from '../../api/connectionSlice';
import {onForeground} from '../../device/lifecycle/foreground';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {sendPhotos} from '../photos/sendPhotos';

/** Follows up sends and photos on opening and reconnecting, whichever screen is shown. */
export function useUnfinishedSends(): void {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const photos = useAppSelector(selectUnsentPhotos);
  const abandoned = useAppSelector(
    state => selectSends(state).filter(({detached, arrival}) => detached && !arrival).length,
  );

  useEffect(() => {
    if (!online) return;
    void dispatch(checkSends());
    return onForeground(() => void dispatch(checkSends()));
  }, [dispatch, online, abandoned]);

  useEffect(() => {
    if (!online) return;
    void dispatch(sendPhotos());
    return onForeground(() => void dispatch(sendPhotos()));
  }, [dispatch, online, photos]);
}
