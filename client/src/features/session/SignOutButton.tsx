import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {signOut} from './signOut';
import {Button} from '../../components/ui/Button';
import {ConfirmDialog} from '../../components/ui/Sheet';
import {useAppDispatch} from '../../utils/redux';

export function SignOutButton(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button icon="logout" label={t('account.signOut')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          text={t('account.signOutText')}
          keepLabel={t('account.stay')}
          confirm={{label: t('account.confirmSignOut'), onPress: () => dispatch(signOut())}}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
