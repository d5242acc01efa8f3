import type { Member } from '@drawerful/contract';

/** The member on whose behalf an operation runs. It is loaded again for every request. */
export interface Actor extends Member {
  businessId: string;
}

export function isOwner(actor: Actor): boolean {
  return actor.role === 'owner';
}

export function hasSensitiveAccess(actor: Actor): boolean {
  return isOwner(actor) || actor.sensitiveAccess;
}

/** Returns false for a member who is limited to certain drawers or folders. */
export function hasWholeCabinetAccess(actor: Actor): boolean {
  return isOwner(actor) || (actor.allowedDrawerIds === null && actor.allowedFolderIds === null);
}
