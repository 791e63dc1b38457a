import {isAction, type Middleware, type UnknownAction} from '@reduxjs/toolkit';

import {draftsSlice} from './draftsSlice';
import {connectToOtherTabs} from '../../device/storage/otherTabs';

/** Each browser tab stores all the drafts at once, so each must hear of the others' changes. */
export const shareDrafts: Middleware = ({dispatch}) => {
  const tabs = connectToOtherTabs<UnknownAction>(draftsSlice.name, action =>
    dispatch({...action, relayed: true}),
  );
  return next => action => {
    if (
      isAction(action) &&
      action.type.startsWith(`${draftsSlice.name}/`) &&
      !('relayed' in action)
    )
      tabs.tell(action);
    return next(action);
  };
};
