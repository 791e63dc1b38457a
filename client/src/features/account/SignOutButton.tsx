import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Action} from '../../components/Action';
import {Confirm} from '../../components/Sheet';
import {signOut} from '../../utils/signOut';
import {useAppDispatch} from '../../utils/thunks';

export function SignOutButton(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Action icon="logout" label={t('account.signOut')} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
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
