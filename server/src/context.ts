import type {Logger} from 'pino';

import type {SendText} from './gateways/sms';
import type {Wakeups} from './gateways/wakeups';
import type {Settings} from './settings';
import type {Store} from './store';

/** What controllers and jobs work with. */
export interface Context {
  settings: Settings;
  store: Store;
  wakeups: Wakeups;
  /** Absent while no SMS gateway is set. */
  sendText?: SendText;
  log: Logger;
}
