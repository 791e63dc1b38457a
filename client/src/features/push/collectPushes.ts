import {
  isOpen,
  listNames,
  requestKinds,
  type MyRequests,
  type RequestRecord,
} from '@covid-health/domain';

import type {PushHandler} from './PushGateway';
import {ask} from '../../utils/api';
import {
  myRequestsReceived,
  selectCursor,
  selectTimeline,
  selectUnseenIds,
} from '../../utils/myRequestsSlice';
import {requestsApi} from '../../utils/requestsApi';
import {selectToken} from '../../utils/sessionSlice';
import type {AppThunk} from '../../utils/thunks';

/** Fetches ahead the timelines that are likely to be wanted with no network. */
function storeTimelines(mine: MyRequests): AppThunk {
  return (dispatch, getState) => {
    const unseen = selectUnseenIds(getState());
    for (const kind of requestKinds) {
      const records: RequestRecord[] = mine[listNames[kind]];
      for (const {id, status, version} of records) {
        const wanted = isOpen(kind, status) || unseen.includes(id);
        if (wanted && selectTimeline(getState(), id)?.version !== version) {
          void dispatch(
            requestsApi.endpoints.request.initiate({kind, id, version}, {subscribe: false}),
          );
        }
      }
    }
  };
}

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
      dispatch(storeTimelines(mine));
      await saveNow();
    }
    return 'news';
  };
}
