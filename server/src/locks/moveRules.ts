import type { AccessCondition, MemberVisibility } from '@drawerful/contract';
import { type Actor, isOwner } from '../access/actor';
import { ApiError } from '../http/apiError';

const LOCK_CONDITIONS: AccessCondition[] = ['drawerLock', 'folderLock', 'documentLock'];

/** These stop applying without an owner's decision, so they only delay a member's access. */
const TEMPORARY_CONDITIONS: AccessCondition[] = ['uploadStatus', 'basketHold'];

const nameListFormat = new Intl.ListFormat('en-US');

/** Every member's visibility of a document, before and after its move. */
interface VisibilityChange {
  before: MemberVisibility[];
  after: MemberVisibility[];
}

function passesLocks({ failedConditions }: MemberVisibility): boolean {
  return !failedConditions.some((condition) => LOCK_CONDITIONS.includes(condition));
}

function hasEventualAccess({ failedConditions }: MemberVisibility): boolean {
  return failedConditions.every((condition) => TEMPORARY_CONDITIONS.includes(condition));
}

/** Throws unless `actor` may make a move that has the given effect on the document's visibility. */
export function assertMoveAllowed(
  actor: Actor,
  { before, after }: VisibilityChange,
  confirmedMemberIds: string[],
): void {
  const admittedMembers = after.filter(passesLocks);
  if (!admittedMembers.some((member) => member.role === 'owner')) {
    throw new ApiError('no_owner_access', {
      message: 'No owner could open this paper there. Ask an owner to change its lock first.',
    });
  }

  const previouslyAdmittedIds = new Set(before.filter(passesLocks).map((member) => member.id));
  const newlyAdmittedMembers = admittedMembers.filter(({ id }) => !previouslyAdmittedIds.has(id));
  if (newlyAdmittedMembers.length === 0) return;

  // Refused even if another condition still hides the document: a second edit could lift that one.
  if (!isOwner(actor)) {
    throw new ApiError('owner_required', {
      message: 'Only an owner can move a paper out of a locked folder or drawer.',
    });
  }

  const gainingMembers = newlyAdmittedMembers
    .filter(hasEventualAccess)
    .map(({ id, displayName }) => ({ id, displayName }));
  if (gainingMembers.every(({ id }) => confirmedMemberIds.includes(id))) return;
  const names = nameListFormat.format(gainingMembers.map((member) => member.displayName));
  throw new ApiError('move_confirmation_required', {
    message: `A lock hides this paper from ${names}. After this move, it no longer will.`,
    gainingMembers,
  });
}
