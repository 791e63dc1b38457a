import type {Facility} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {DeactivateConfirm} from './DeactivateConfirm';
import {Action} from '../../components/Action';
import {Badge} from '../../components/Badge';
import {BedSummary} from '../../components/BedSummary';
import {Card} from '../../components/Card';
import {ManagedList} from '../../components/ManagedList';
import {useToast} from '../../components/Toast';
import {Heading, Muted} from '../../components/Words';
import {layout} from '../../components/layout';
import {useSaveManagedMutation} from '../../utils/managedApi';
import {selectDistrictName} from '../../utils/referenceSlice';
import {useAppNavigation, type ScreenProps} from '../../utils/routes';
import type {SharedState} from '../../utils/thunks';

const wordsOf = ({name, addressText}: Facility): string[] => [name, addressText];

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
  const [save] = useSaveManagedMutation();
  const district = useSelector((state: SharedState) => selectDistrictName(state, districtId));
  const activate = async (): Promise<void> => {
    const {error} = await save({resource: 'facilities', id, body: {active: true}});
    if (error) toast.fail(error, activate);
  };
  const action = (label: string, onPress: () => unknown, look?: 'text'): ReactElement => (
    <Action look={look} label={label} spokenLabel={`${label}: ${name}`} onPress={onPress} />
  );
  return (
    <Card>
      <View>
        <Heading>{name}</Heading>
        <Muted>{[t(`facilityType.${type}`), district].filter(Boolean).join(' · ')}</Muted>
      </View>
      {!active && <Badge tone="neutral" icon="cancel" label={t('manage.inactive')} />}
      <BedSummary beds={beds} />
      <View style={layout.wrap}>
        {type === 'test'
          ? action(t('manage.seeWaiting'), () => navigate('Queue', {kind: 'test', facilityId: id}))
          : action(t('title.Beds'), () => navigate('Beds', {id}))}
        {action(t('common.edit'), () => navigate('FacilityForm', {id}), 'text')}
        {active
          ? action(t('manage.deactivate'), onDeactivate, 'text')
          : action(t('manage.activate'), activate, 'text')}
      </View>
    </Card>
  );
}

export function FacilitiesScreen({navigation}: ScreenProps<'Facilities'>): ReactElement {
  const [closing, setClosing] = useState<Facility | null>(null);
  return (
    <>
      <ManagedList
        resource="facilities"
        wordsOf={wordsOf}
        onAdd={() => navigation.navigate('FacilityForm')}
        renderItem={facility => (
          <FacilityRow facility={facility} onDeactivate={() => setClosing(facility)} />
        )}
      />
      {closing && <DeactivateConfirm facility={closing} onClose={() => setClosing(null)} />}
    </>
  );
}
