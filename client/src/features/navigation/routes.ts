import type {Day, FacilityType, RequestKind, Status, TicketKind} from '@covid-health/domain';
import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {RequestKey} from '../requests/requestsApi';
import type {Resource} from '../resources/resourcesApi';

export type AdminResource = Exclude<Resource, 'facilities'>;

export const testNeeds = ['overdue', 'changeRequested', 'untold'] as const;
export type TestNeed = (typeof testNeeds)[number];

export interface Place {
  districtId?: string;
  facilityId?: string;
}

/** Parameters show in the browser's address bar and history, so they hold nothing personal. */
export type Routes = {
  SignIn: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Profile: undefined;
  Account: undefined;
  Home: undefined;
  Register: {facilityId?: string; againId?: string; alongsideId?: string} | undefined;
  CorrectTest: {id: string};
  ChangeRequest: {id: string};
  Declare: undefined;
  Ticket: {kind: TicketKind};
  MyRequests: {kind?: RequestKind; sentId?: string} | undefined;
  Request: RequestKey;
  Finder: {type: FacilityType};
  Facility: {id: string};
  Contacts: undefined;
  Faqs: undefined;
  Articles: undefined;
  Article: {id: string};
  Dashboard: undefined;
  Queue: {kind: RequestKind; status?: Status; day?: Day; only?: TestNeed} & Place;
  Week: Pick<Place, 'districtId'> | undefined;
  Displaced: Place | undefined;
  QueueItem: RequestKey;
  Facilities: undefined;
  FacilityForm: {id?: string; first?: 'calendar'} | undefined;
  Beds: {id: string};
  Gate: undefined;
  /** With no centre, it is for a caller on the helpline. */
  WalkIn: {atCentreId?: string} | undefined;
  AdminList: {resource: AdminResource};
  AdminForm: {resource: AdminResource; id?: string};
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
