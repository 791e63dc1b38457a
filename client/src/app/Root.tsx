import {lazy, Suspense, useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {ErrorScreen} from './ErrorScreen';
import {Navigation, Stack} from './Navigation';
import type {AppStore} from './store';
import {useAutoRefresh} from './useAutoRefresh';
import {Loading} from '../components/ui/States';
import {onForeground} from '../device/lifecycle/foreground';
import {ContactsScreen} from '../features/contacts/ContactsScreen';
import {SignInScreen} from '../features/session/SignInScreen';
import {selectTokenStore, selectUser} from '../features/session/sessionSlice';
import {useAppSelector} from '../utils/redux';

// On the web this is a second download, which keeps the sign-in screen small.
const SignedInApp = lazy(() => import('./SignedInApp'));

function Restored(): ReactElement {
  const user = useAppSelector(selectUser);
  useAutoRefresh();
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
  const tokenStore = useAppSelector(selectTokenStore);
  useEffect(() => {
    void restore();
    return onForeground(() => void restore());
  }, [restore]);
  if (tokenStore === 'unread') return <Loading />;
  return tokenStore === 'locked' ? (
    <ErrorScreen title={t('common.locked')} onRetry={restore} />
  ) : (
    <Restored />
  );
}
