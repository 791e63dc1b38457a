import {awaitsConfirmation, type User} from '@covid-health/domain';
import {useNavigationContainerRef} from '@react-navigation/native';
import {lazy, useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Navigation, Stack} from './Navigation';
import {adminPaths, residentPaths, staffPaths, unconfirmedPaths} from './paths';
import {onNotificationOpened} from '../device/notifications/notifications';
import {AccountScreen} from '../features/account/AccountScreen';
import {ProfileScreen} from '../features/account/ProfileScreen';
import {ToAccount} from '../features/account/ToAccount';
import {WelcomeScreen} from '../features/account/WelcomeScreen';
import {ArticleScreen} from '../features/articles/ArticleScreen';
import {ArticlesScreen} from '../features/articles/ArticlesScreen';
import {ContactsScreen} from '../features/contacts/ContactsScreen';
import {DeclareScreen} from '../features/declaration/DeclareScreen';
import {useUnfinishedSends} from '../features/drafts/useUnfinishedSends';
import {FaqsScreen} from '../features/faqs/FaqsScreen';
import {FacilityScreen} from '../features/finder/FacilityScreen';
import {FinderScreen} from '../features/finder/FinderScreen';
import {HomeScreen} from '../features/home/HomeScreen';
import type {Routes} from '../features/navigation/routes';
import {PrivacyScreen} from '../features/privacy/PrivacyScreen';
import {pollingGateway} from '../features/push/pollingGateway';
import {usePush} from '../features/push/usePush';
import {ChangeRequestScreen} from '../features/registration/ChangeRequestScreen';
import {CorrectTestScreen} from '../features/registration/CorrectTestScreen';
import {RegisterScreen} from '../features/registration/RegisterScreen';
import {MyRequestsScreen} from '../features/requests/MyRequestsScreen';
import {RequestScreen} from '../features/requests/RequestScreen';
import {useMyRequestsSync} from '../features/requests/useMyRequestsSync';
import {TicketScreen} from '../features/ticket/TicketScreen';
import {useAppDispatch} from '../utils/redux';

const byId = ({params}: {params: {id: string}}): string => params.id;

interface Props extends Pick<User, 'role'> {
  unconfirmed: boolean;
  staff?: typeof import('./staffScreens');
}

function Screens({role, unconfirmed, staff}: Props): ReactElement {
  const {t} = useTranslation();
  const container = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (!ready) return;
    return onNotificationOpened(({entityType, entityId}) =>
      container.navigate('Request', {kind: entityType, id: entityId}),
    );
  }, [container, ready]);

  const isStaff = role !== 'citizen';
  const isAdmin = role === 'admin';
  return (
    <Navigation
      first={isStaff ? 'Dashboard' : 'Home'}
      paths={{
        ...residentPaths,
        ...(unconfirmed && unconfirmedPaths),
        ...(isStaff && staffPaths),
        ...(isAdmin && adminPaths),
      }}
      container={container}
      onReady={() => setReady(true)}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="DeleteAccount" component={ToAccount} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="CorrectTest" component={CorrectTestScreen} getId={byId} />
      <Stack.Screen name="ChangeRequest" component={ChangeRequestScreen} getId={byId} />
      <Stack.Screen name="Declare" component={DeclareScreen} />
      <Stack.Screen
        name="Ticket"
        component={TicketScreen}
        options={({route}) => ({title: t(`ticket.title.${route.params.kind}`)})}
      />
      <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
      <Stack.Screen
        name="Request"
        component={RequestScreen}
        getId={byId}
        options={({route}) => ({title: t(`request.title.${route.params.kind}`)})}
      />
      <Stack.Screen name="Finder" component={FinderScreen} />
      <Stack.Screen name="Facility" component={FacilityScreen} />
      <Stack.Screen name="Contacts" component={ContactsScreen} />
      <Stack.Screen name="Faqs" component={FaqsScreen} />
      <Stack.Screen name="Articles" component={ArticlesScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      {staff && (
        <>
          <Stack.Screen name="Dashboard" component={staff.DashboardScreen} />
          <Stack.Screen
            name="Queue"
            component={staff.QueueScreen}
            options={({route}) => ({title: t(`queue.title.${route.params.kind}`)})}
          />
          <Stack.Screen
            name="QueueItem"
            component={staff.QueueItemScreen}
            options={({route}) => ({title: t(`request.title.${route.params.kind}`)})}
          />
          <Stack.Screen name="Week" component={staff.WeekScreen} />
          <Stack.Screen name="Displaced" component={staff.DisplacedScreen} />
          <Stack.Screen name="Facilities" component={staff.FacilitiesScreen} />
          <Stack.Screen
            name="FacilityForm"
            component={staff.FacilityFormScreen}
            options={({route}) => (route.params?.id ? {} : {title: t('resource.facilities.add')})}
          />
          <Stack.Screen name="Beds" component={staff.BedsScreen} />
          <Stack.Screen name="Gate" component={staff.GateScreen} />
          <Stack.Screen
            name="WalkIn"
            component={staff.WalkInScreen}
            options={({route}) => (route.params?.atCentreId ? {} : {title: t('walkIn.link')})}
          />
        </>
      )}
      {staff && isAdmin && (
        <>
          <Stack.Screen
            name="AdminList"
            component={staff.AdminListScreen}
            options={({route}) => ({title: t(`resource.${route.params.resource}.title`)})}
          />
          <Stack.Screen
            name="AdminForm"
            component={staff.AdminFormScreen}
            options={({route: {params}}) =>
              params.id ? {} : {title: t(`resource.${params.resource}.add`)}
            }
          />
        </>
      )}
    </Navigation>
  );
}

const ScreensWithStaff = lazy(async () => {
  const staff = await import('./staffScreens');
  return {default: (props: Props) => <Screens {...props} staff={staff} />};
});

export function SignedInApp({user}: {user: User}): ReactElement {
  const dispatch = useAppDispatch();
  const gateway = useMemo(() => pollingGateway(dispatch), [dispatch]);
  usePush(gateway);
  useUnfinishedSends();
  useMyRequestsSync(gateway.deliver);
  if (user.role === 'citizen' && user.name === null) {
    return (
      <Navigation first="Profile" paths={{Profile: 'welcome', Privacy: residentPaths.Privacy}}>
        <Stack.Screen name="Profile" component={WelcomeScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Navigation>
    );
  }
  const unconfirmed = awaitsConfirmation(user);
  const role = unconfirmed ? 'citizen' : user.role;
  const RoleScreens = role === 'citizen' ? Screens : ScreensWithStaff;
  return (
    <RoleScreens key={`${role}:${user.officerDistrictId}`} role={role} unconfirmed={unconfirmed} />
  );
}
