import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {OnceSynced} from './Synced';
import {selectDistricts} from './offlineListsSlice';
import {PickerField, type PickerFieldProps} from '../../components/form/PickerField';
import {EmptyState} from '../../components/ui/States';
import {useAppSelector} from '../../utils/redux';

export function DistrictField(field: Omit<PickerFieldProps, 'options' | 'empty'>): ReactElement {
  const {t} = useTranslation();
  const districts = useAppSelector(selectDistricts);
  const empty = (
    <OnceSynced name="districts">
      <EmptyState icon="map-marker" title={t('common.noDistricts')} />
    </OnceSynced>
  );
  return <PickerField {...field} options={districts} empty={empty} />;
}
