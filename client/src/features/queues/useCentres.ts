import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {PickerOption} from '../../components/ui/Picker';
import {useResourceList} from '../resources/resourcesApi';

/** The test centres that this member of staff works with, deactivated ones too. */
export function useCentres(districtId?: string): PickerOption[] {
  const {t} = useTranslation();
  const {data: facilities} = useResourceList('facilities');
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
