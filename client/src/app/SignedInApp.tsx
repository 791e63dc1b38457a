import {awaitsConfirmation, type User} from '@covid-health/domain';
import {useNavigationContainerRef} from '@react-navigation/native';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Navigation, Stack} from './Navigation';
import {adminPaths, residentPaths, staffPaths, unconfirmedPaths} from './paths';
import {onNotificationOpened} from '../device/notifications/notifications';
import {AccountScreen} from '../features/account/AccountScreen';
import {ProfileScreen} from '../features/account/ProfileScreen';
import {ToAccount} from '../features/account/ToAccount';
import {WelcomeScreen} from '../features/account/WelcomeScreen';
import {AdminFormScreen} from '../features/admin/AdminFormScreen';
import {AdminListScreen} from '../features/admin/AdminListScreen';
import {ArticleScreen} from '../features/articles/ArticleScreen';
import {ArticlesScreen} from '../features/articles/ArticlesScreen';
import {ContactsScreen} from '../features/contacts/ContactsScreen';
import {DashboardScreen} from '../features/dashboard/DashboardScreen';
import {DeclareScreen} from '../features/declaration/DeclareScreen';
import {useUnfinishedSends} from '../features/drafts/useUnfinishedSends';
import {BedsScreen} from '../features/facilities/BedsScreen';
import {FacilitiesScreen} from '../features/facilities/FacilitiesScreen';
import {FacilityFormScreen} from '../features/facilities/FacilityFormScreen';
import {FaqsScreen} from '../features/faqs/FaqsScreen';
import {FacilityScreen} from '../features/finder/FacilityScreen';
import {FinderScreen} from '../features/finder/FinderScreen';
import {GateScreen} from '../features/gate/GateScreen';
import {WalkInScreen} from '../features/gate/WalkInScreen';
import {HomeScreen} from '../features/home/HomeScreen';
import type {Routes} from '../features/navigation/routes';
import {PrivacyScreen} from '../features/privacy/PrivacyScreen';
import {pollingGateway} from '../features/push/pollingGateway';
import {usePush} from '../features/push/usePush';
import {QueueItemScreen} from '../features/queues/QueueItemScreen';
import {QueueScreen} from '../features/queues/QueueScreen';
import {ChangeRequestScreen} from '../features/registration/ChangeRequestScreen';
import {CorrectTestScreen} from '../features/registration/CorrectTestScreen';
import {RegisterScreen} from '../features/registration/RegisterScreen';
import {MyRequestsScreen} from '../features/requests/MyRequestsScreen';
import {RequestScreen} from '../features/requests/RequestScreen';
import {useMyRequestsSync} from '../features/requests/useMyRequestsSync';
import {DisplacedScreen} from '../features/scheduling/DisplacedScreen';
import {WeekScreen} from '../features/scheduling/WeekScreen';
import {TicketScreen} from '../features/ticket/TicketScreen';
import {useAppDispatch} from '../utils/redux';

const byId = ({params}: {params: {id: string}}): string => params.id;

function Screens({role, unconfirmed}: Pick<User, 'role'> & {unconfirmed: boolean}): ReactElement {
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
      {isStaff && (
        <>
          <Stack.Screen name="Dashboard" component={DashboardScreen} />
          <Stack.Screen
            name="Queue"
            component={QueueScreen}
            options={({route}) => ({title: t(`queue.title.${route.params.kind}`)})}
          />
          <Stack.Screen
            name="QueueItem"
            component={QueueItemScreen}
            options={({route}) => ({title: t(`request.title.${route.params.kind}`)})}
          />
          <Stack.Screen name="Week" component={WeekScreen} />
          <Stack.Screen name="Displaced" component={DisplacedScreen} />
          <Stack.Screen name="Facilities" component={FacilitiesScreen} />
          <Stack.Screen
            name="FacilityForm"
            component={FacilityFormScreen}
            options={({route}) => (route.params?.id ? {} : {title: t('resource.facilities.add')})}
          />
          <Stack.Screen name="Beds" component={BedsScreen} />
          <Stack.Screen name="Gate" component={GateScreen} />
          <Stack.Screen
            name="WalkIn"
            component={WalkInScreen}
            options={({route}) => (route.params?.atCentreId ? {} : {title: t('walkIn.link')})}
          />
        </>
      )}
      {isAdmin && (
        <>
          <Stack.Screen
            name="AdminList"
            component={AdminListScreen}
            options={({route}) => ({title: t(`resource.${route.params.resource}.title`)})}
          />
          <Stack.Screen
            name="AdminForm"
            component={AdminFormScreen}
            options={({route: {params}}) =>
              params.id ? {} : {title: t(`resource.${params.resource}.add`)}
            }
          />
        </>
      )}
    </Navigation>
  );
}

export default function SignedInApp({user}: {user: User}): ReactElement {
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
  return (
    <Screens key={`${role}:${user.officerDistrictId}`} role={role} unconfirmed={unconfirmed} />
  );
}
