import {isLoopbackHost, mobileField} from '@covid-health/domain';
import * as z from 'zod';

import {ConfigError} from './configError';
import {webFolder} from '../folders';

export interface SmsGatewaySettings {
  url: string;
  token?: string;
  timeoutMs: number;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  adminMobile?: string;
  timeZone: string;
  smsGateway?: SmsGatewaySettings;
  smsAlerts: boolean;
  trustedProxies: string[];
  sentryOrigin?: string;
  webFolder: string;
  /** How long a caller may neither send nor read before it is cut off. */
  stallMs: number;
  /** The demo keeps nothing, so its stand-in code may be used from anywhere. */
  demo: boolean;
}

type Environment = Record<string, string | undefined>;

const webAddress = z.url({protocol: /^https?$/});
// `fetch` refuses an address that holds a password.
const gatewayAddress = webAddress.regex(/^\w+:\/\/[^/@]*(\/|$)/);

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
  } catch {
    return false;
  }
}

const proxyList = z
  .string()
  .transform(list => list.split(',').map(entry => entry.trim()))
  .pipe(
    z.array(
      z
        .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])])
        .refine(entry => !entry.endsWith('/0')),
    ),
  );

function settingsFrom(env: Environment, demo: boolean): Settings {
  const read = <Value>(name: string, schema: z.ZodType<Value>, need: string): Value | undefined => {
    const text = env[name]?.trim();
    if (!text) return undefined;
    const {success, data} = schema.safeParse(text);
    if (!success) throw new ConfigError(`${name} must be ${need}.`);
    return data;
  };
  const port = z.string().regex(/^\d+$/).transform(Number).pipe(z.number().max(65_535));
  const postgresAddress = z.string().regex(/^postgres(ql)?:\/\//);
  const url = read('SMS_GATEWAY_URL', gatewayAddress, 'an http(s):// address with no password');
  const token = read('SMS_GATEWAY_TOKEN', z.string().regex(/^[ -~]+$/), 'one line of ASCII');
  const adminMobile = read('ADMIN_MOBILE', mobileField, 'a 10-digit mobile number');
  const sentryDsn = read('EXPO_PUBLIC_SENTRY_DSN', webAddress, 'an http:// or https:// address');
  if (url && !adminMobile) throw new ConfigError('ADMIN_MOBILE must be set with SMS_GATEWAY_URL.');
  return {
    port: read('PORT', port, 'a number from 0 to 65535') ?? 3000,
    host: read('HOST', z.string(), 'an address') ?? '127.0.0.1',
    dataDir: read('DATA_DIR', z.string(), 'a folder') ?? './data',
    databaseUrl: read('DATABASE_URL', postgresAddress, 'a postgres:// address'),
    adminMobile,
    timeZone:
      read('STATE_TIME_ZONE', z.string().refine(isTimeZone), 'a time zone such as Asia/Kolkata') ??
      'Asia/Kolkata',
    // The app gives up after 15 s, and should hear of the failure before then.
    smsGateway: url ? {url, token, timeoutMs: 10_000} : undefined,
    smsAlerts: read('SMS_ALERTS', z.enum(['on', 'off']), 'on or off') === 'on',
    trustedProxies: read(
      'TRUST_PROXY',
      proxyList,
      'a list of addresses such as 10.0.0.0/8,::1',
    ) ?? ['loopback'],
    sentryOrigin: sentryDsn && new URL(sentryDsn).origin,
    webFolder,
    stallMs: 30_000,
    demo,
  };
}

export function readSettings(env: Environment): Settings {
  const settings = settingsFrom(env, false);
  if (settings.smsGateway) return settings;
  if (settings.smsAlerts) throw new ConfigError('SMS_ALERTS=on needs SMS_GATEWAY_URL to be set.');
  if (!isLoopbackHost(settings.host)) {
    throw new ConfigError(
      'HOST must be a loopback address until SMS_GATEWAY_URL is set, because until then anyone can sign in as anyone.',
    );
  }
  return settings;
}

/** For a command that serves nobody, and so needs no gateway. */
export function readDatabaseSettings(env: Environment): Settings {
  return settingsFrom(env, false);
}

/** Reads nothing that could lead to real records or real phones. */
export function readDemoSettings(env: Environment): Settings {
  const {PORT, HOST, STATE_TIME_ZONE, TRUST_PROXY, EXPO_PUBLIC_SENTRY_DSN} = env;
  return settingsFrom({PORT, HOST, STATE_TIME_ZONE, TRUST_PROXY, EXPO_PUBLIC_SENTRY_DSN}, true);
}
