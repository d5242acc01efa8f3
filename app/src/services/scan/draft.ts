import type { DocumentSource } from '@drawerful/contract';
import type * as z from 'zod';
import type { StoredFile } from '../../device/files';
import type { RecordChange } from '../../device/stores';
import type { draftFieldsSchema } from './draftFieldsSchema';

export const DRAFT_COLLECTION = 'scanDrafts';

export type DraftFields = z.infer<typeof draftFieldsSchema>;

/** The answer for one file. `name` and `folderId` are null if the request failed. */
export interface DraftSuggestion {
  fileKey: string;
  /** The id in the request's path. The upload reuses it, so the audit log refers to one document. */
  documentId: string;
  name: string | null;
  folderId: string | null;
  /** False if the draft already had a folder that the user chose. */
  isFolderApplied: boolean;
}

/** A document that has been captured but not yet filed. */
export interface Draft {
  id: string;
  sequence: number;
  source: DocumentSource;
  /** ISO 8601. */
  capturedAt: string;
  /** Never empty: removing the last file deletes the draft. */
  files: StoredFile[];
  fields: DraftFields;
  suggestion?: DraftSuggestion;
}

export function buildPutDraftChange(draft: Draft): RecordChange {
  return { type: 'put', collection: DRAFT_COLLECTION, id: draft.id, value: draft };
}

export function buildDeleteDraftChange(draft: Draft): RecordChange {
  return { type: 'delete', collection: DRAFT_COLLECTION, id: draft.id };
}
