import {hourMs} from '@covid-health/domain';

import {selectSends, sendArrived, sendForgotten, type Send} from './draftsSlice';
import {caught} from '../../api/ApiError';
import {findArrival} from '../../api/findArrival';
import type {AppThunk} from '../../utils/redux';
import {removeUnfinishedArticle} from '../admin/createArticle';

function check({key, name, tries, triedAtMs, detached}: Send): AppThunk<Promise<void>> {
  return async dispatch => {
    const arrival = tries.length > 0 && (await dispatch(findArrival(key)));
    if (arrival) return void dispatch(sendArrived({key, arrival}));
    if (!detached) return;
    if (name === 'articles:new') await dispatch(removeUnfinishedArticle(key));
    const mayBeOnItsWay = tries.length > 0 && Date.now() - triedAtMs < hourMs;
    if (!mayBeOnItsWay) dispatch(sendForgotten(key));
  };
}

/** Asks whether each send of unknown outcome arrived. One that cannot be asked about stays unknown. */
export function checkSends(): AppThunk<Promise<void>> {
  return (dispatch, getState, {enqueue}) =>
    enqueue('sends', async () => {
      const unknown = selectSends(getState()).filter(({arrival}) => !arrival);
      await Promise.all(unknown.map(send => dispatch(check(send)).catch(caught)));
    });
}
