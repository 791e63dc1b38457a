import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Action} from '../../components/Action';
import {Confirm} from '../../components/Sheet';
import {useDeleteManagedMutation} from '../../utils/managedApi';
import type {AdminResource} from '../../utils/routes';

interface Props {
  resource: AdminResource;
  id: string;
  name: string;
  onDeleted: () => void;
}

export function DeleteButton({resource, id, name, onDeleted}: Props): ReactElement {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  const [deleteManaged, {isLoading, error, reset}] = useDeleteManagedMutation();
  const close = (): void => {
    setAsking(false);
    reset();
  };
  const confirm = async (): Promise<void> => {
    if ((await deleteManaged({resource, id})).error) return;
    close();
    onDeleted();
  };
  return (
    <>
      <Action
        look="danger"
        icon="delete"
        label={t('common.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={t('manage.deleteTitle')}
          text={t(resource === 'officers' ? 'manage.deleteOfficerText' : 'manage.deleteText', {
            name,
          })}
          keepLabel={t('manage.keep')}
          confirm={{label: t('manage.confirmDelete'), busy: isLoading, onPress: confirm}}
          failure={error}
          onClose={close}
        />
      )}
    </>
  );
}
