// Every caller is authenticated here.
import type {Role} from '@covid-health/domain';
import type {FastifyRequest} from 'fastify';

import type {Api} from './api';
import {HttpError} from '../httpError';
import type {Caller} from '../models/sessions';
import {paced} from '../paced';
import {findCaller} from '../services/sessions';
import type {Store} from '../store';

export type Access = 'anyone' | 'signedIn' | 'staff' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** For calls that are going to be held anyway: when many come, they wait to share one token check. */
    mayWait?: (request: FastifyRequest) => boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not for `anyone`. */
    caller: Caller;
  }
}

const gatherMs = 100;

const rolesAllowed: Record<Exclude<Access, 'anyone'>, Role[]> = {
  signedIn: ['citizen', 'officer', 'admin'],
  staff: ['officer', 'admin'],
  admin: ['admin'],
};

export function tokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** For a public route that shows more to staff. A token that has run out is as good as none. */
export async function viewerOf(store: Store, request: FastifyRequest): Promise<Caller | null> {
  const token = tokenOf(request);
  return token ? findCaller(store, token) : null;
}

export async function authenticate(
  store: Store,
  request: FastifyRequest,
  access: keyof typeof rolesAllowed,
): Promise<Caller> {
  const caller = await viewerOf(store, request);
  if (!caller) throw new HttpError('signed_out');
  if (!rolesAllowed[access].includes(caller.role)) throw new HttpError('forbidden');
  return caller;
}

/** Callers are turned away before their body is read. A route must say who may call it. */
export function guardRoutes(api: Api, store: Store): void {
  const gather = paced(gatherMs);
  api.decorateRequest('caller');
  api.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.url} does not say who may call it.`);
    if (access === 'anyone') return;
    const guard = async (request: FastifyRequest): Promise<void> => {
      if (route.config?.mayWait?.(request)) await gather();
      request.caller = await authenticate(store, request, access);
    };
    route.onRequest = [guard, ...[route.onRequest ?? []].flat()];
  });
}
