import {
  closedDayErrors,
  correctionInputOn,
  registrationInputOn,
  withCodeAt,
  type Registration,
  type registrationFields,
} from '@covid-health/domain';
import {useMemo} from 'react';

import {useAppSelector} from '../../utils/redux';
import {useLocalTime} from '../clock/useClock';
import {selectTestCentres} from '../facilities/facilitiesSlice';
import {selectSyncedAt} from '../offlineLists/offlineListsSlice';

/** The form's rules as the phone knows them now. What an `edited` test already has is let be. */
export function useRegistrationSchema(edited?: Registration): typeof registrationFields {
  const now = useLocalTime();
  const centres = useAppSelector(selectTestCentres);
  const centresKnown = useAppSelector(state => !!selectSyncedAt(state, 'facilities'));
  return useMemo(() => {
    const fields = edited ? correctionInputOn(now.today, edited) : registrationInputOn(now.today);
    return fields
      .refine(
        ({facilityId}) =>
          facilityId === edited?.facilityId ||
          !centresKnown ||
          centres.some(({id}) => id === facilityId),
        withCodeAt('facilityId', 'centre_unavailable'),
      )
      .refine(
        ({facilityId, preferredDate}) => {
          const isAsBefore =
            facilityId === edited?.facilityId && preferredDate === edited.preferredDate;
          const centre = centres.find(({id}) => id === facilityId);
          return isAsBefore || closedDayErrors(centre, preferredDate, now).length === 0;
        },
        withCodeAt('preferredDate', 'centre_closed', ['facilityId']),
      );
  }, [now, centres, centresKnown, edited]);
}
