import type {Facility} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Sheet} from '../../components/ui/Sheet';
import {Body} from '../../components/ui/Text';
import {useAppNavigation} from '../navigation/routes';
import {useSaveResourceMutation} from '../resources/resourcesApi';
import {WaitingWarning} from '../scheduling/WaitingWarning';

interface Props {
  facility: Facility;
  onClose: () => void;
}

/** Deactivating cancels nothing, so it leads on to whoever is waiting there by then. */
export function DeactivateConfirm({facility: {id, name, type}, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [save, saving] = useSaveResourceMutation();
  const deactivate = async (): Promise<void> => {
    const {error} = await save({resource: 'facilities', id, body: {active: false}});
    if (error) return;
    onClose();
    if (type === 'test') navigation.navigate('Displaced', {facilityId: id});
  };
  return (
    <Sheet
      title={t('manage.deactivateTitle')}
      onClose={onClose}
      actions={
        <>
          <Button variant="text" label={t('manage.keepActive')} onPress={onClose} />
          <Button
            variant="danger"
            label={t('manage.confirmDeactivate')}
            loading={saving.isLoading}
            onPress={deactivate}
          />
        </>
      }>
      <Body>{t('manage.deactivateText', {name})}</Body>
      {type === 'test' && <WaitingWarning facilityId={id} />}
      <ErrorNotice error={saving.error} />
    </Sheet>
  );
}
