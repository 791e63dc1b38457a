import type {Facility} from '@covid-health/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BedSummary} from './BedSummary';
import {CalendarSummary} from './CalendarSummary';
import {DeactivateConfirm} from './DeactivateConfirm';
import {Badge} from '../../components/ui/Badge';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Heading, Muted} from '../../components/ui/Text';
import {useToast} from '../../components/ui/Toast';
import {layout} from '../../components/ui/layout';
import {useAppSelector} from '../../utils/redux';
import {useAppNavigation, type ScreenProps} from '../navigation/routes';
import {selectDistrictName, selectDistricts} from '../offlineLists/offlineListsSlice';
import {ResourceList} from '../resources/ResourceList';
import {useSaveResourceMutation} from '../resources/resourcesApi';

function FacilityRow({
  facility,
  onDeactivate,
}: {
  facility: Facility;
  onDeactivate: () => void;
}): ReactElement {
  const {id, name, type, active, beds, districtId} = facility;
  const {t} = useTranslation();
  const toast = useToast();
  const {navigate} = useAppNavigation();
  const [save] = useSaveResourceMutation();
  const district = useAppSelector(state => selectDistrictName(state, districtId));
  const activate = async (): Promise<void> => {
    const {error} = await save({resource: 'facilities', id, body: {active: true}});
    if (error) toast.showError(error, activate);
  };
  const button = (label: string, onPress: () => unknown, variant?: 'text'): ReactElement => (
    <Button
      variant={variant}
      label={label}
      accessibilityLabel={`${label}: ${name}`}
      onPress={onPress}
    />
  );
  return (
    <Card>
      <View>
        <Heading>{name}</Heading>
        <Muted>{[t(`facilityType.${type}`), district].filter(Boolean).join(' · ')}</Muted>
      </View>
      {!active && <Badge tone="neutral" icon="cancel" label={t('manage.inactive')} />}
      {type === 'test' ? <CalendarSummary centre={facility} /> : <BedSummary beds={beds} />}
      <View style={layout.wrap}>
        {type === 'test'
          ? button(t('manage.seeWaiting'), () => navigate('Queue', {kind: 'test', facilityId: id}))
          : button(t('title.Beds'), () => navigate('Beds', {id}))}
        {button(t('common.edit'), () => navigate('FacilityForm', {id}), 'text')}
        {active
          ? button(t('manage.deactivate'), onDeactivate, 'text')
          : button(t('manage.activate'), activate, 'text')}
      </View>
    </Card>
  );
}

export function FacilitiesScreen({navigation}: ScreenProps<'Facilities'>): ReactElement {
  const {t} = useTranslation();
  const districts = useAppSelector(selectDistricts);
  const [closing, setClosing] = useState<Facility | null>(null);
  const searchTextOf = useCallback(
    ({name, addressText, type, districtId}: Facility) => [
      name,
      addressText,
      t(`facilityType.${type}`),
      districts.find(({id}) => id === districtId)?.name ?? '',
    ],
    [t, districts],
  );
  return (
    <>
      <ResourceList
        resource="facilities"
        searchTextOf={searchTextOf}
        onAdd={() => navigation.navigate('FacilityForm')}
        renderItem={facility => (
          <FacilityRow facility={facility} onDeactivate={() => setClosing(facility)} />
        )}
      />
      {closing && <DeactivateConfirm facility={closing} onClose={() => setClosing(null)} />}
    </>
  );
}
