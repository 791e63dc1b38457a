import {managesDistrict, actorRolesOf, type Actor, type ActorRole} from '@covid-health/domain';
import {eq} from 'drizzle-orm';

import type {Db} from '../db/database';
import {facilities} from '../db/schema/reference';
import {HttpError} from '../httpError';

// Every refusal on grounds of district or ownership is made in this file.

export function requireDistrict(actor: Actor, districtId: string): void {
  if (!managesDistrict(actor, districtId)) throw new HttpError('forbidden');
}

/** In what capacities the caller may act on a request. It refuses one who has none. */
export function requireMovers(
  actor: Actor,
  request: Parameters<typeof actorRolesOf>[1],
): ActorRole[] {
  const actorRoles = actorRolesOf(actor, request);
  if (actorRoles.length === 0) throw new HttpError('forbidden');
  return actorRoles;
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
  if (asked.facilityId) {
    const [facility] = await db
      .select({districtId: facilities.districtId})
      .from(facilities)
      .where(eq(facilities.id, asked.facilityId));
    if (facility) requireDistrict(actor, facility.districtId);
  }
  return districtId;
}
