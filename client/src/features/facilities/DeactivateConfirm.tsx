import {waitingStatuses, type Facility} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../components/ui/Sheet';
import {useAppNavigation} from '../navigation/routes';
import {useQueueCountsQuery} from '../queues/queueCountsApi';
import {useSaveResourceMutation} from '../resources/resourcesApi';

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
  const [save, saving] = useSaveResourceMutation();
  const counts = useQueueCountsQuery({kind: 'test', facilityId: id}, {skip: type !== 'test'});
  const waiting = waitingStatuses.reduce((sum, status) => sum + (counts.data?.[status] ?? 0), 0);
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
    <ConfirmDialog
      title={t('manage.deactivateTitle')}
      text={text.filter(Boolean).join('\n\n')}
      keepLabel={t('manage.keepActive')}
      confirm={{
        label: t('manage.confirmDeactivate'),
        loading: saving.isLoading || counts.isFetching,
        onPress: deactivate,
      }}
      error={saving.error}
      onClose={onClose}
    />
  );
}
