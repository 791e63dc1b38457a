import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Pickable} from '../../components/Picker';
import {useManagedList} from '../../utils/managedApi';

/** The test centres that this member of staff works with, deactivated ones too. */
export function useCentres(districtId?: string): Pickable[] {
  const {t} = useTranslation();
  const {data: facilities} = useManagedList('facilities');
  return useMemo(
    () =>
      (facilities ?? [])
        .filter(
          facility =>
            facility.type === 'test' && (!districtId || facility.districtId === districtId),
        )
        .map(({id, name, active}) => ({
          id,
          name,
          detail: active ? undefined : t('manage.inactive'),
        })),
    [facilities, districtId, t],
  );
}
