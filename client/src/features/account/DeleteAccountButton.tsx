import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {deleteAccount} from './deleteAccount';
import {caught, type ApiError} from '../../api/ApiError';
import {Button} from '../../components/ui/Button';
import {ConfirmDialog} from '../../components/ui/Sheet';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {selectUser} from '../session/sessionSlice';

function Confirmation({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const mobile = useAppSelector(selectUser)?.mobile;
  const [{loading, error}, setCall] = useState<{loading?: boolean; error?: ApiError}>({});
  const confirm = (): Promise<void> => {
    setCall({loading: true});
    return dispatch(deleteAccount()).catch(thrown => setCall({error: caught(thrown)}));
  };
  return (
    <ConfirmDialog
      title={t('account.deleteTitle')}
      text={t('account.deleteText', {mobile})}
      keepLabel={t('account.keep')}
      confirm={{label: t('account.confirmDelete'), loading, onPress: confirm}}
      error={error}
      // "Keep my account" cannot take back a deletion that is on its way.
      onClose={() => !loading && onClose()}
    />
  );
}

export function DeleteAccountButton(): ReactElement {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="delete"
        label={t('title.DeleteAccount')}
        onPress={() => setAsking(true)}
      />
      {asking && <Confirmation onClose={() => setAsking(false)} />}
    </>
  );
}
