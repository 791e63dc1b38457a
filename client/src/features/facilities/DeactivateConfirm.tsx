import type {Facility} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Confirm} from '../../components/Sheet';
import {useSaveManagedMutation} from '../../utils/managedApi';
import {useQueueCountsQuery} from '../../utils/queueCountsApi';
import {useAppNavigation} from '../../utils/routes';

/** Deactivating cancels nothing, so it leads on to whoever is still waiting there. */
export function DeactivateConfirm({
  facility,
  onClose,
}: {
  facility: Facility;
  onClose: () => void;
}): ReactElement {
  const {id, name, type} = facility;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [save, saving] = useSaveManagedMutation();
  const counts = useQueueCountsQuery({kind: 'test', facilityId: id}, {skip: type !== 'test'});
  const waiting = (counts.data?.submitted ?? 0) + (counts.data?.scheduled ?? 0);
  const deactivate = async (): Promise<void> => {
    const {error} = await save({resource: 'facilities', id, body: {active: false}});
    if (error) return;
    onClose();
    if (waiting > 0) navigation.navigate('Queue', {kind: 'test', facilityId: id});
  };
  const text = [
    t('manage.deactivateText', {name}),
    waiting > 0 && t('manage.waiting', {count: waiting}),
  ];
  return (
    <Confirm
      title={t('manage.deactivateTitle')}
      text={text.filter(Boolean).join('\n\n')}
      keepLabel={t('manage.keepActive')}
      confirm={{
        label: t('manage.confirmDeactivate'),
        busy: saving.isLoading || counts.isFetching,
        onPress: deactivate,
      }}
      failure={saving.error}
      onClose={onClose}
    />
  );
}
