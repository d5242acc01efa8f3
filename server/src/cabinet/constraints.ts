import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Transaction } from '../db/types';
import { documents } from '../documents/tables';
import { ApiError } from '../http/apiError';
import { businesses } from './tables';

/** Serializes changes to a business's drawers and folders. Filing and reading are not blocked. */
export async function acquireCabinetMutex(
  transaction: Transaction,
  businessId: string,
): Promise<void> {
  await transaction
    .select({ id: businesses.id })
    .from(businesses)
    .where(eq(businesses.id, businessId))
    .for('no key update');
}

/**
 * Throws `name_taken` if a sibling has `name`, ignoring case. Only visible siblings are compared,
 * because a refusal would otherwise reveal the name of a hidden drawer or folder.
 */
export function assertNameAvailable(name: string, visibleSiblings: { name: string }[]): void {
  const isTaken = visibleSiblings.some(
    (sibling) => sibling.name.toLowerCase() === name.toLowerCase(),
  );
  if (isTaken) throw new ApiError('name_taken');
}

/**
 * Throws `not_empty` if one of `folderIds` holds a document, even a hidden or uploading one. The
 * caller must already hold the folders' row locks, which exclude concurrent filing.
 */
export async function assertFoldersEmpty(
  transaction: Transaction,
  businessId: string,
  folderIds: string[],
): Promise<void> {
  const [document] = await transaction
    .select({ id: documents.id })
    .from(documents)
    .where(
      and(
        eq(documents.businessId, businessId),
        inArray(documents.folderId, folderIds),
        isNull(documents.deletedAt),
      ),
    )
    .limit(1);
  if (document) throw new ApiError('not_empty');
}
