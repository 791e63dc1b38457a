import {accountRoutes} from './account';
import {facilityRoutes} from './facilities';
import {myRequestRoutes} from './myRequests';
import {pictureRoutes} from './pictures';
import {plainRequestRoutes} from './plainRequests';
import {queueRoutes} from './queues';
import {registrationRoutes} from './registrations';
import {reportRoutes} from './reports';
import {requestRoutes} from './requests';
import {resourceRoutes} from './resources';
import {sendRoutes} from './sends';
import {serviceRoutes} from './service';
import {signInRoutes} from './signIn';
import type {Context} from '../context';
import type {Api} from '../http/api';

export const controllers: ((api: Api, context: Context) => void | Promise<void>)[] = [
  serviceRoutes,
  signInRoutes,
  accountRoutes,
  registrationRoutes,
  plainRequestRoutes,
  requestRoutes,
  queueRoutes,
  reportRoutes,
  myRequestRoutes,
  sendRoutes,
  facilityRoutes,
  resourceRoutes,
  pictureRoutes,
];
