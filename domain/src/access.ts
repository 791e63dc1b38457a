import type {User} from './account';
import type {Mover, RequestKind} from './moves';

export type Actor = Pick<User, 'id' | 'role' | 'officerDistrictId'>;

export function managesDistrict(actor: Actor, districtId: string): boolean {
  return (
    actor.role === 'admin' || (actor.role === 'officer' && actor.officerDistrictId === districtId)
  );
}

/** Empty for someone who may not even see the request. */
export function moversOf(actor: Actor, request: {userId: string; districtId: string}): Mover[] {
  const movers: Mover[] = request.userId === actor.id ? ['owner'] : [];
  return managesDistrict(actor, request.districtId) ? [...movers, 'staff'] : movers;
}

export function mayReply(kind: RequestKind, movers: readonly Mover[]): boolean {
  return movers.includes('staff') || (kind === 'ticket' && movers.includes('owner'));
}

/** Whether it still takes replies and a photo. */
export function takesAdditions(kind: RequestKind, status: string): boolean {
  return kind !== 'ticket' || status !== 'closed';
}
