import type {MyRequests} from '@covid-health/domain';

import type {PushHandler} from './PushGateway';
import {ask} from '../../utils/api';
import {myRequestsReceived, selectCursor} from '../../utils/myRequestsSlice';
import {selectToken} from '../../utils/sessionSlice';
import type {AppThunk} from '../../utils/thunks';

/**
 * One poll, for the open app and the background task alike. Each push is handled before the cursor
 * is saved, so a crash between the two repeats a push, under its own id, and never loses one.
 */
export function collectPushes(
  handler: PushHandler,
  waitSeconds: number,
  signal?: AbortSignal,
): AppThunk<Promise<'news' | 'nothing' | 'failed'>> {
  return async (dispatch, getState, {saveNow}) => {
    const token = selectToken(getState());
    const since = selectCursor(getState());
    const query = since ? {since, wait: waitSeconds || null} : {};
    const {data: mine, error} = await dispatch(
      ask<MyRequests | null>({path: '/requests/mine', query, extraMs: waitSeconds * 1000}, signal),
    );
    if (error) return 'failed';
    if (!mine) return 'nothing';

    const overtaken = (): boolean =>
      selectToken(getState()) !== token || selectCursor(getState()) !== since;
    for (const push of mine.pushes) {
      if (!overtaken()) await handler(push);
    }
    if (!overtaken()) {
      dispatch(myRequestsReceived(mine));
      await saveNow();
    }
    return 'news';
  };
}
