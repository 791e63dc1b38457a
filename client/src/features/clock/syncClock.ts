import type {Health} from '@covid-health/domain';

import {request} from '../../api/request';
import {urls} from '../../api/urls';
import type {AppThunk} from '../../utils/redux';
import {healthReceived} from '../settings/settingsSlice';

export function syncClock(): AppThunk<Promise<void>> {
  return async dispatch => {
    const {data: health} = await dispatch(request<Health>({path: urls.health}));
    if (health) dispatch(healthReceived({health, phoneMs: Date.now()}));
  };
}
