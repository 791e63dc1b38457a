import type {User} from './account';
import type {ActorRole, RequestKind} from './transitions';

export type Actor = Pick<User, 'id' | 'role' | 'officerDistrictId'>;

/** An officer from the trial is a resident until the administrator confirms them. */
export function awaitsConfirmation({confirmed}: Partial<Pick<User, 'confirmed'>>): boolean {
  return confirmed === false;
}

/** Staff must lose their role first. */
export function mayDeleteAccount(user: Pick<User, 'role' | 'confirmed'>): boolean {
  return user.role === 'citizen' || awaitsConfirmation(user);
}

export function managesDistrict(actor: Actor, districtId: string): boolean {
  return (
    actor.role === 'admin' || (actor.role === 'officer' && actor.officerDistrictId === districtId)
  );
}

/** Empty for someone who may not even see the request. */
export function actorRolesOf(
  actor: Actor,
  request: {userId: string | null; districtId: string},
): ActorRole[] {
  const actorRoles: ActorRole[] = request.userId === actor.id ? ['owner'] : [];
  return managesDistrict(actor, request.districtId) ? [...actorRoles, 'staff'] : actorRoles;
}

export function mayReply(kind: RequestKind, actorRoles: readonly ActorRole[]): boolean {
  return actorRoles.includes('staff') || (kind === 'ticket' && actorRoles.includes('owner'));
}

/** Nobody reads a resolved ticket, so its resident's message reopens it. */
export function replyReopens(
  kind: RequestKind,
  status: string,
  actorRoles: readonly ActorRole[],
): boolean {
  return kind === 'ticket' && status === 'resolved' && !actorRoles.includes('staff');
}

/** Whether it still takes replies and a photo. */
export function takesAdditions(kind: RequestKind, status: string): boolean {
  return kind !== 'ticket' || status !== 'closed';
}
