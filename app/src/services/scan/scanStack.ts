import type { Device } from '../../device';
import type { IncomingFile } from '../../device/files';
import { createEmitter, type Emitter } from '../emitter';
import { acceptFile, deleteFiles } from '../fileIntake';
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
  type DraftSuggestion,
} from './draft';
import { buildDraft, insertFile, joinDrafts, moveFile, rotateFile, splitDraft } from './draftEdits';
import { getCurrentSuggestion } from './draftSuggestion';

/** The captured documents that are not yet filed. Each change is durable once it resolves. */
export interface ScanStack extends CollectionCache<Draft> {
  /** Emitted by Review Scan, so that the Scan screen beneath it opens the scanner. */
  readonly scannerRequests: Emitter<[]>;
  /**
   * Stores `file` in `draftId`, before `nextFileKey` or else last. A missing draft is created with
   * `folderId` preselected. Throws `FileRefusedError` for a file that cannot be filed.
   */
  addFile(
    draftId: string,
    file: IncomingFile,
    folderId: string | null,
    nextFileKey?: string,
  ): Promise<void>;
  /** Rotates by 90 degrees clockwise. */
  rotateFile(draftId: string, fileKey: string): Promise<void>;
  moveFile(draftId: string, fileKey: string, offset: -1 | 1): Promise<void>;
  removeFile(draftId: string, fileKey: string): Promise<void>;
  /** Moves `fileKey` and the files after it to a new draft that directly follows `draftId`. */
  splitDraft(draftId: string, fileKey: string): Promise<void>;
  /** Moves the files of `tailId` to the end of `headId`. Throws `FileRefusedError` like `addFile`. */
  joinDrafts(headId: string, tailId: string): Promise<void>;
  updateFields(draftId: string, fields: Partial<DraftFields>): Promise<void>;
  saveSuggestion(draftId: string, suggestion: DraftSuggestion): Promise<void>;
  /** Replaces the draft with an upload job, in one transaction. */
  submitDraft(draftId: string, fields: DraftFields): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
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

  function updateDraft(draftId: string, update: (draft: Draft) => Draft): Promise<void> {
    return runWithDraft(draftId, async (draft) => {
      if (draft) await records.commit([buildPutDraftChange(update(draft))]);
    });
  }

  /** Returns the drafts after `draft`, in order, each with a new `sequence` at the stack's end. */
  async function resequenceLaterDrafts(draft: Draft): Promise<Draft[]> {
    const drafts = await records.listRecords<Draft>(DRAFT_COLLECTION);
    return drafts
      .filter(({ sequence }) => sequence > draft.sequence)
      .sort((left, right) => left.sequence - right.sequence)
      .map((laterDraft) => ({ ...laterDraft, sequence: getNextSequence() }));
  }

  return {
    ...createCollectionCache<Draft>(records, DRAFT_COLLECTION, (draft) => draft.id),
    scannerRequests: createEmitter(),

    addFile: (draftId, incomingFile, folderId, nextFileKey) =>
      runWithDraft(draftId, async (draft) => {
        const file = await acceptFile(files, incomingFile);
        try {
          const updatedDraft = draft
            ? insertFile(draft, file, nextFileKey ?? null)
            : buildDraft(draftId, file, folderId);
          await records.commit([buildPutDraftChange(updatedDraft)]);
        } catch (error) {
          await files.deleteFile(file.key);
          throw error;
        }
      }),

    rotateFile: (draftId, fileKey) => updateDraft(draftId, (draft) => rotateFile(draft, fileKey)),

    moveFile: (draftId, fileKey, offset) =>
      updateDraft(draftId, (draft) => moveFile(draft, fileKey, offset)),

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

    splitDraft: (draftId, fileKey) =>
      runWithDraft(draftId, async (draft) => {
        const parts = draft && splitDraft(draft, fileKey, createId());
        if (!parts) return;
        const laterDrafts = await resequenceLaterDrafts(parts.head);
        await records.commit([parts.head, parts.tail, ...laterDrafts].map(buildPutDraftChange));
      }),

    joinDrafts: (headId, tailId) =>
      runWithDraft(headId, async (head) => {
        const tail = await records.getRecord<Draft>(DRAFT_COLLECTION, tailId);
        if (!head || !tail) return;
        await records.commit([
          buildPutDraftChange(joinDrafts(head, tail)),
          buildDeleteDraftChange(tail),
        ]);
      }),

    updateFields: (draftId, fields) =>
      updateDraft(draftId, (draft) => ({ ...draft, fields: { ...draft.fields, ...fields } })),

    saveSuggestion: (draftId, suggestion) =>
      updateDraft(draftId, (draft) => ({ ...draft, suggestion })),

    submitDraft: (draftId, fields) =>
      runWithDraft(draftId, async (draft) => {
        if (!draft) return;
        const { source, capturedAt } = draft;
        const suggestion = getCurrentSuggestion(draft);
        const suggestedFields = suggestion && {
          suggestedName: suggestion.name,
          suggestedFolderId: suggestion.folderId,
        };
        const job = buildCreateJob(
          suggestion?.documentId ?? createId(),
          { ...fields, ...suggestedFields, source, capturedAt },
          draft.files,
        );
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
