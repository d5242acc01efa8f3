import {
  ERROR_DEFINITIONS,
  getNameFromFileName,
  MAX_PAGES_PER_DOCUMENT,
} from '@drawerful/contract';
import type { Device } from '../../device';
import type { IncomingFile, StoredFile } from '../../device/files';
import { acceptFile, deleteFiles, FileRefusedError } from '../fileIntake';
import { createCollectionCache, type CollectionCache } from '../records/collectionCache';
import type { RecordScope } from '../records/recordScope';
import { getNextSequence } from '../records/sequence';
import { buildCreateJob, buildPutJobChange } from '../uploads/uploadJob';
import {
  buildDeleteDraftChange,
  buildPutDraftChange,
  DRAFT_COLLECTION,
  type Draft,
  type DraftFields,
} from './draft';

/** The captured documents that are not yet filed. Each change is durable once it resolves. */
export interface ScanStack extends CollectionCache<Draft> {
  /**
   * Stores `file` as the last page of `draftId`, creating the draft with `folderId` preselected if
   * there is none. Throws `FileRefusedError` for a file that cannot be filed.
   */
  addFile(draftId: string, file: IncomingFile, folderId: string | null): Promise<void>;
  removeFile(draftId: string, fileKey: string): Promise<void>;
  updateFields(draftId: string, fields: Partial<DraftFields>): Promise<void>;
  /** Replaces the draft with an upload job, in one transaction. */
  submitDraft(draftId: string, fields: DraftFields): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
}

function buildDraft(id: string, file: StoredFile, folderId: string | null): Draft {
  return {
    id,
    sequence: getNextSequence(),
    source: file.name === null ? 'scan' : 'web',
    capturedAt: new Date().toISOString(),
    files: [file],
    fields: {
      folderId,
      sensitive: false,
      name: getNameFromFileName(file.name ?? ''),
      dueDate: null,
      expiryDate: null,
    },
  };
}

function appendFile(draft: Draft, file: StoredFile): Draft {
  if (draft.files.some(({ sha256 }) => sha256 === file.sha256)) {
    throw new FileRefusedError('This file is already in the document.');
  }
  if (draft.files.length >= MAX_PAGES_PER_DOCUMENT) {
    throw new FileRefusedError(ERROR_DEFINITIONS.too_many_pages.message);
  }
  return { ...draft, files: [...draft.files, file] };
}

export function createScanStack(
  records: RecordScope,
  { files, createId }: Pick<Device, 'files' | 'createId'>,
): ScanStack {
  /** Runs `task` under the stack's lock, on the stored draft: another tab may have changed it. */
  function runWithDraft(
    draftId: string,
    task: (draft: Draft | null) => Promise<void>,
  ): Promise<void> {
    return records.runExclusive(DRAFT_COLLECTION, async () =>
      task(await records.getRecord<Draft>(DRAFT_COLLECTION, draftId)),
    );
  }

  return {
    ...createCollectionCache<Draft>(records, DRAFT_COLLECTION, (draft) => draft.id),

    addFile: (draftId, incomingFile, folderId) =>
      runWithDraft(draftId, async (draft) => {
        const file = await acceptFile(files, incomingFile);
        try {
          const updatedDraft = draft
            ? appendFile(draft, file)
            : buildDraft(draftId, file, folderId);
          await records.commit([buildPutDraftChange(updatedDraft)]);
        } catch (error) {
          await files.deleteFile(file.key);
          throw error;
        }
      }),

    removeFile: (draftId, fileKey) =>
      runWithDraft(draftId, async (draft) => {
        if (!draft?.files.some(({ key }) => key === fileKey)) return;
        const remainingFiles = draft.files.filter(({ key }) => key !== fileKey);
        await records.commit([
          remainingFiles.length > 0
            ? buildPutDraftChange({ ...draft, files: remainingFiles })
            : buildDeleteDraftChange(draft),
        ]);
        await files.deleteFile(fileKey);
      }),

    updateFields: (draftId, fields) =>
      runWithDraft(draftId, async (draft) => {
        if (!draft) return;
        await records.commit([
          buildPutDraftChange({ ...draft, fields: { ...draft.fields, ...fields } }),
        ]);
      }),

    submitDraft: (draftId, fields) =>
      runWithDraft(draftId, async (draft) => {
        if (!draft) return;
        const { source, capturedAt } = draft;
        const job = buildCreateJob(createId(), { ...fields, source, capturedAt }, draft.files);
        await records.commit([buildDeleteDraftChange(draft), buildPutJobChange(job)]);
      }),

    discardDraft: (draftId) =>
      runWithDraft(draftId, async (draft) => {
        if (!draft) return;
        await records.commit([buildDeleteDraftChange(draft)]);
        await deleteFiles(files, draft.files);
      }),
  };
}
