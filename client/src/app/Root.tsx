import {isLoopbackUrl} from '@covid-health/domain';
import {lazy, Suspense, useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {ErrorScreen} from './ErrorScreen';
import {Navigation, Stack} from './Navigation';
import {signedOutPaths} from './paths';
import type {AppStore} from './store';
import {useAutoRefresh} from './useAutoRefresh';
import {Loading} from '../components/ui/States';
import {onForeground} from '../device/lifecycle/foreground';
import {serverAddress} from '../device/network/serverAddress';
import {syncClock} from '../features/clock/syncClock';
import {ContactsScreen} from '../features/contacts/ContactsScreen';
import {PrivacyScreen} from '../features/privacy/PrivacyScreen';
import {SignInScreen} from '../features/session/SignInScreen';
import {selectTokenStore, selectUser} from '../features/session/sessionSlice';
import {selectIsTrial} from '../features/settings/settingsSlice';
import {useAppDispatch, useAppSelector} from '../utils/redux';

// On the web this is a second download, which keeps the sign-in screen small.
const SignedInApp = lazy(() => import('./SignedInApp'));

function Restored(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const isTrial = useAppSelector(selectIsTrial);
  useAutoRefresh();
  // Anyone can sign in to a trial as anyone, so the public's records must never get into one.
  if (isTrial && !isLoopbackUrl(serverAddress)) {
    return (
      <ErrorScreen
        title={t('signIn.notOpen')}
        hint={t('signIn.notOpenHint')}
        onRetry={() => dispatch(syncClock())}
      />
    );
  }
  return user ? (
    <Suspense fallback={<Loading />}>
      <SignedInApp key={user.id} user={user} />
    </Suspense>
  ) : (
    <Navigation first="SignIn" paths={signedOutPaths}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Contacts" component={ContactsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={SignInScreen} />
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
