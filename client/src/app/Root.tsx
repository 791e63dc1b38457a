import {lazy, Suspense, useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';

import {Navigation, Stack} from './Navigation';
import {Obstacle} from './Obstacle';
import type {AppStore} from './store';
import {useUpkeep} from './useUpkeep';
import {Loading} from '../components/States';
import {onForeground} from '../device/foreground';
import {ContactsScreen} from '../features/contacts/ContactsScreen';
import {SignInScreen} from '../features/signIn/SignInScreen';
import {selectTokenStore, selectUser} from '../utils/sessionSlice';

// On the web this is a second download, which keeps the sign-in screen small.
const SignedInApp = lazy(() => import('./SignedInApp'));

function Restored(): ReactElement {
  const user = useSelector(selectUser);
  useUpkeep();
  return user ? (
    <Suspense fallback={<Loading />}>
      <SignedInApp key={user.id} user={user} />
    </Suspense>
  ) : (
    <Navigation first="SignIn" paths={{SignIn: 'sign-in', Contacts: 'numbers'}}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Contacts" component={ContactsScreen} />
    </Navigation>
  );
}

export function Root(): ReactElement {
  const {t} = useTranslation();
  const {restore} = useStore() as AppStore;
  const tokenStore = useSelector(selectTokenStore);
  useEffect(() => {
    void restore();
    return onForeground(() => void restore());
  }, [restore]);
  if (tokenStore === 'unread') return <Loading />;
  return tokenStore === 'locked' ? (
    <Obstacle title={t('common.locked')} onRetry={restore} />
  ) : (
    <Restored />
  );
}
