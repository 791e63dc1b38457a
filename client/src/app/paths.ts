import {facilityTypes, requestKinds, ticketKinds} from '@covid-health/domain';

import type {Paths} from './Navigation';

const adminResources = ['districts', 'officers', 'contacts', 'faqs', 'articles'];

// An address with any other value opens the first screen.
const oneOf = (name: string, values: readonly string[]): string => `:${name}(${values.join('|')})`;
const kind = oneOf('kind', requestKinds);
const resource = oneOf('resource', adminResources);

/** App stores list the last two, so they must not change. */
export const signedOutPaths = {
  SignIn: 'sign-in',
  Contacts: 'numbers',
  Privacy: 'privacy',
  DeleteAccount: 'delete-account',
};

export const residentPaths: Paths = {
  Home: 'home',
  Account: 'account',
  DeleteAccount: signedOutPaths.DeleteAccount,
  Privacy: signedOutPaths.Privacy,
  Profile: 'account/profile',
  Register: 'register',
  Declare: 'isolation',
  Ticket: `ask/${oneOf('kind', ticketKinds)}`,
  MyRequests: {
    path: 'requests',
    screens: {test: 'tests', declaration: 'declarations', ticket: 'tickets'},
  } as Paths['MyRequests'],
  Request: `requests/${kind}/:id`,
  CorrectTest: 'requests/test/:id/edit',
  ChangeRequest: 'requests/test/:id/change',
  Finder: `find/${oneOf('type', facilityTypes)}`,
  Facility: 'facility/:id',
  Contacts: 'contacts',
  Faqs: 'faqs',
  Articles: 'awareness',
  Article: 'awareness/:id',
};

export const staffPaths: Paths = {
  Dashboard: 'dashboard',
  Queue: `queue/${kind}`,
  QueueItem: `queue/${kind}/:id`,
  Week: 'week',
  Displaced: 'affected',
  Facilities: 'facilities',
  FacilityForm: 'facilities/form',
  Beds: 'facilities/:id/beds',
  Gate: 'gate',
  WalkIn: 'walk-in',
};

export const adminPaths: Paths = {
  AdminList: `admin/${resource}`,
  AdminForm: `admin/${resource}/form`,
};

/** A confirmed officer has no such address, so their browser moves on to the dashboard. */
export const unconfirmedPaths: Paths = {Home: 'unconfirmed'};
