import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/ui/Button';
import {ConfirmDialog} from '../../components/ui/Sheet';
import type {AdminResource} from '../navigation/routes';
import {useDeleteResourceMutation} from '../resources/resourcesApi';

interface Props {
  resource: AdminResource;
  id: string;
  name: string;
  onDeleted: () => void;
}

export function DeleteButton({resource, id, name, onDeleted}: Props): ReactElement {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  const [deleteResource, {isLoading, error, reset}] = useDeleteResourceMutation();
  const close = (): void => {
    setAsking(false);
    reset();
  };
  const confirm = async (): Promise<void> => {
    if ((await deleteResource({resource, id})).error) return;
    close();
    onDeleted();
  };
  return (
    <>
      <Button
        variant="danger"
        icon="delete"
        label={t('common.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t('manage.deleteTitle')}
          text={t(resource === 'officers' ? 'manage.deleteOfficerText' : 'manage.deleteText', {
            name,
          })}
          keepLabel={t('manage.keep')}
          confirm={{label: t('manage.confirmDelete'), loading: isLoading, onPress: confirm}}
          error={error}
          onClose={close}
        />
      )}
    </>
  );
}
