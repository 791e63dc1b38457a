import type {Clock} from './clock';
import type {Database} from './db/database';

/** What services work with. */
export interface Store extends Database {
  clock: Clock;
  acceptsStandInCode: boolean;
  smsAlerts: boolean;
  /** Called after a commit, with the accounts whose phones should look again. */
  afterChange: (userIds: string[]) => void;
}
