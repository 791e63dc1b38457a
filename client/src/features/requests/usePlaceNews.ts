import {
  testWarningOf,
  waitingStatuses,
  wasSentElsewhere,
  type Registration,
} from '@covid-health/domain';

import {selectHasNewAddress, selectTimeline} from './myRequestsSlice';
import {useAppSelector} from '../../utils/redux';
import {useToday} from '../clock/useClock';

/** Why the place to go is not the one that the resident chose. A warning not to go comes first. */
export function usePlaceNews(test: Registration | null): 'newAddress' | 'newCentre' | null {
  const today = useToday();
  return useAppSelector(state => {
    if (!test || !waitingStatuses.includes(test.status) || testWarningOf(test, today)) return null;
    if (selectHasNewAddress(state, test)) return 'newAddress';
    return wasSentElsewhere(selectTimeline(state, test.id)?.entries ?? []) ? 'newCentre' : null;
  });
}
