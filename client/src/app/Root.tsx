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
import {keepAppOffline} from '../device/lifecycle/page';
import {serverAddress} from '../device/network/serverAddress';
import {syncClock} from '../features/clock/syncClock';
import {SignInScreen} from '../features/session/SignInScreen';
import {selectTokenStore, selectUser} from '../features/session/sessionSlice';
import {selectChallenge} from '../features/session/signInSlice';
import {selectIsTrial} from '../features/settings/settingsSlice';
import {useAppDispatch, useAppSelector} from '../utils/redux';

// On the web these are later downloads, which keeps the sign-in screen small.
const loadSignedInApp = () => import('./SignedInApp');
const SignedInApp = lazy(async () => ({default: (await loadSignedInApp()).SignedInApp}));
const ContactsScreen = lazy(async () => ({
  default: (await import('../features/contacts/ContactsScreen')).ContactsScreen,
}));
const PrivacyScreen = lazy(async () => ({
  default: (await import('../features/privacy/PrivacyScreen')).PrivacyScreen,
}));

const idleVisitMs = 30_000;

/** On a weak link downloads take turns: sign-in, then the forms, then the copy for offline use. */
function useLaterDownloads(): void {
  const isSigningIn = useAppSelector(state => !!(selectChallenge(state) ?? selectUser(state)));
  useEffect(() => {
    // A failed download is shown when its screen is opened.
    const download = (): void => void loadSignedInApp().then(keepAppOffline, () => undefined);
    if (isSigningIn) return download();
    const timer = setTimeout(download, idleVisitMs);
    return () => clearTimeout(timer);
  }, [isSigningIn]);
}

function Restored(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const isTrial = useAppSelector(selectIsTrial);
  useAutoRefresh();
  useLaterDownloads();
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
