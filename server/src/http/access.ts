import type {Role} from '@covid-health/domain';
import type {FastifyRequest} from 'fastify';

import type {Api} from './api';
import {HttpError} from '../httpError';
import {readCaller, type Caller} from '../models/sessions';
import type {Store} from '../models/store';

/** `token` is `signedIn` for the busiest routes, whose models check it within their own read. */
export type Access = 'anyone' | 'token' | 'signedIn' | 'staff' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on routes for `signedIn`, `staff` and `admin`. */
    caller: Caller;
  }
}

const rolesAllowed: Partial<Record<Access, Role[]>> = {
  signedIn: ['citizen', 'officer', 'admin'],
  staff: ['officer', 'admin'],
  admin: ['admin'],
};

export function tokenOf(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new HttpError('signed_out');
  return token;
}

export async function admit(
  store: Store,
  request: FastifyRequest,
  access: Access,
): Promise<Caller> {
  const caller = await readCaller(store, tokenOf(request));
  if (!rolesAllowed[access]?.includes(caller.role)) throw new HttpError('forbidden');
  return caller;
}

/** For a public route that shows more to staff. A token that has run out is as good as none. */
export async function viewerOf(store: Store, request: FastifyRequest): Promise<Caller | null> {
  try {
    return await readCaller(store, tokenOf(request));
  } catch (error) {
    if (error instanceof HttpError) return null;
    throw error;
  }
}

/** Callers are turned away before their body is read. A route must say who may call it. */
export function guardRoutes(api: Api, store: Store): void {
  api.decorateRequest('caller');
  api.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.url} does not say who may call it.`);
    if (access === 'anyone') return;
    const guard = async (request: FastifyRequest): Promise<void> => {
      if (access === 'token') tokenOf(request);
      else request.caller = await admit(store, request, access);
    };
    route.onRequest = [guard, ...[route.onRequest ?? []].flat()];
  });
}
