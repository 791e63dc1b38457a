import {
  actorRolesOf,
  managesDistrict,
  type Actor,
  type ActorRole,
  type Role,
} from '@covid-health/domain';

import type {Db} from '../db/database';
import {HttpError} from '../httpError';
import {findCentre} from '../models/centres';

export function requireDistrict(actor: Actor, districtId: string): void {
  if (!managesDistrict(actor, districtId)) throw new HttpError('forbidden');
}

/** In what roles the actor may deal with a request. It refuses one who has none. */
export function requireActorRoles(
  actor: Actor,
  request: Parameters<typeof actorRolesOf>[1],
): ActorRole[] {
  const actorRoles = actorRolesOf(actor, request);
  if (actorRoles.length === 0) throw new HttpError('forbidden');
  return actorRoles;
}

/** An officer acting on their own request in another district does so as a citizen. */
export function authorOf(actor: Actor, actorRoles: ActorRole[]): {byUserId: string; byRole: Role} {
  return {byUserId: actor.id, byRole: actorRoles.includes('staff') ? actor.role : 'citizen'};
}

export interface Place {
  districtId?: string | null;
  facilityId?: string | null;
}

/** The district that a staff member's list is held to; null is the administrator's whole state. */
export async function districtInScope(db: Db, actor: Actor, asked: Place): Promise<string | null> {
  if (actor.role === 'admin') return asked.districtId ?? null;
  const districtId = asked.districtId ?? actor.officerDistrictId ?? '';
  requireDistrict(actor, districtId);
  const facility = await findCentre(db, asked.facilityId);
  if (facility) requireDistrict(actor, facility.districtId);
  return districtId;
}
