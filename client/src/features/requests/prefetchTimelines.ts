import {isOpen, requestKinds} from '@covid-health/domain';

import {selectEpoch, selectMyList, selectTimeline, selectUnseenIds} from './myRequestsSlice';
import {requestsApi} from './requestsApi';
import type {AppThunk} from '../../utils/redux';

/** Fetches ahead the timelines that are likely to be wanted with no network. It never rejects. */
export function prefetchTimelines(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {flushStorage}) => {
    const state = getState();
    const unseen = selectUnseenIds(state);
    const epoch = selectEpoch(state);
    const fetches = requestKinds.flatMap(kind =>
      selectMyList(state, kind)
        .filter(({id, status}) => isOpen(kind, status) || unseen.includes(id))
        .filter(({id, version}) => selectTimeline(state, id)?.version !== version)
        .map(({id, version}) =>
          dispatch(
            requestsApi.endpoints.getRequest.initiate(
              {kind, id, version, epoch},
              {subscribe: false},
            ),
          ),
        ),
    );
    await Promise.all(fetches);
    await flushStorage();
  };
}
