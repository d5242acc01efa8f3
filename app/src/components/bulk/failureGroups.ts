import type { BulkAction, ErrorCode, ErrorResponse } from '@drawerful/contract';
import type { BulkDocument, BulkFailure } from '../../services/bulk/sendBatches';
import type { GainingMember } from '../locks/GainingMemberList';

const TRANSIENT_ERROR_CODES: ErrorCode[] = ['internal_error', 'service_unavailable'];

/** `forbidden` does not tell whether the document or an id in the action was refused. */
const FORBIDDEN_REASONS: Record<BulkAction['type'], string> = {
  move: 'No longer available to you, or that folder no longer is.',
  assign: 'No longer available to you, or that person has left the team.',
  lock: 'No longer available to you, or someone you chose has left the team.',
  delete: 'Already deleted, or no longer available to you.',
  restore: "It's too late to undo. An owner can restore papers from the Trash.",
};

export interface FailureGroup {
  reason: string;
  documents: BulkDocument[];
}

function describeError(action: BulkAction, { code, message }: ErrorResponse): string {
  if (code === 'move_confirmation_required') return 'Waiting for you to confirm.';
  return code === 'forbidden' ? FORBIDDEN_REASONS[action.type] : message;
}

export function groupFailures(action: BulkAction, failures: BulkFailure[]): FailureGroup[] {
  const groups = new Map<string, FailureGroup>();
  for (const { document, error } of failures) {
    const reason = describeError(action, error);
    const group = groups.get(reason) ?? { reason, documents: [] };
    group.documents.push(document);
    groups.set(reason, group);
  }
  return [...groups.values()];
}

/** Returns the distinct members who would gain access to at least one of the documents. */
export function listGainingMembers(failures: BulkFailure[]): GainingMember[] {
  const members = failures.flatMap(({ error }) => error.gainingMembers ?? []);
  return [...new Map(members.map((member) => [member.id, member])).values()];
}

export function isTransientFailure({ error }: BulkFailure): boolean {
  return TRANSIENT_ERROR_CODES.includes(error.code);
}
