import type {Logger} from 'pino';

import {buildApp} from './app';
import type {Clock} from './clock';
import {throwConfigError} from './configError';
import type {Context} from './context';
import type {Database} from './db/database';
import {smsGateway} from './gateways/sms';
import {startWakeups} from './gateways/wakeups';
import {startService} from './services/startService';
import type {Settings} from './settings';

export interface Parts {
  settings: Settings;
  database: Database;
  clock: Clock;
  log: Logger;
}

export interface Listening {
  url: string;
  /** Releases held polls and finishes the calls under way. The database stays open. */
  close: () => Promise<void>;
}

export async function createContext({settings, database, clock, log}: Parts): Promise<Context> {
  const sendText = settings.smsGateway && (await smsGateway(settings.smsGateway, log));
  const wakeups = await startWakeups(database, log);
  const store = {
    ...database,
    clock,
    acceptsStandInCode: !settings.smsGateway,
    trial: !settings.smsGateway && !settings.demo,
    smsAlerts: settings.smsAlerts,
    reviewer: settings.reviewer,
    afterChange: wakeups.announce,
  };
  return {settings, store, wakeups, sendText, log};
}

export async function listen(context: Context): Promise<Listening> {
  const {host, port} = context.settings;
  const app = await buildApp(context);
  const url = await startService(context, () =>
    app
      .listen({host, port, backlog: 4096})
      .catch(error =>
        throwConfigError(`HOST ${host} and PORT ${port} cannot be listened on`, error),
      ),
  );
  return {
    url,
    close: async () => {
      context.wakeups.release();
      await app.close();
      await context.wakeups.flush();
    },
  };
}
