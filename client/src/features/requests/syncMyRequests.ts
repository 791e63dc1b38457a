import {epochOf, type MyRequests, type Push} from '@covid-health/domain';

import {myRequestsReceived, selectCursor, selectMyRequest} from './myRequestsSlice';
import {api} from '../../api/api';
import {request} from '../../api/request';
import {urls} from '../../api/urls';
import type {AppThunk} from '../../utils/redux';
import type {PushHandler} from '../push/PushGateway';
import {bannersCleared} from '../push/pushSlice';
import {selectToken} from '../session/sessionSlice';

/**
 * One poll, for the open app and the background task alike. Each push is handled before the cursor
 * is saved, so a crash between the two repeats a push, under its own id, and never loses one.
 */
export function syncMyRequests(
  onPush: PushHandler,
  waitSeconds: number,
  signal?: AbortSignal,
): AppThunk<Promise<'news' | 'nothing' | 'failed'>> {
  return async (dispatch, getState, {flushStorage}) => {
    const token = selectToken(getState());
    const since = selectCursor(getState());
    const query = since ? {since, wait: waitSeconds || null} : {};
    const {data: mine, error} = await dispatch(
      request<MyRequests | null>(
        {path: urls.myRequests, query, extraMs: waitSeconds * 1000},
        signal,
      ),
    );
    if (error) return 'failed';
    if (!mine) return 'nothing';

    const isStale = (): boolean =>
      signal?.aborted || selectToken(getState()) !== token || selectCursor(getState()) !== since;
    const restored = since !== null && epochOf(since) !== epochOf(mine.cursor);
    if (restored && !isStale()) dispatch(bannersCleared());
    for (const push of mine.pushes) {
      if (!isStale()) await onPush(push);
    }
    if (!isStale()) {
      dispatch(myRequestsReceived(mine));
      const isOlder = ({entityType, entityId}: Push): boolean =>
        !selectMyRequest(getState(), entityType, entityId);
      if (restored || mine.pushes.some(isOlder)) dispatch(api.util.invalidateTags(['Request']));
      await flushStorage();
    }
    return 'news';
  };
}
