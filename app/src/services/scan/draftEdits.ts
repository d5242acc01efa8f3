import {
  ERROR_DEFINITIONS,
  getNameFromFileName,
  MAX_PAGES_PER_DOCUMENT,
  type DocumentSource,
  type Rotation,
} from '@drawerful/contract';
import type { StoredFile } from '../../device/files';
import { FileRefusedError } from '../fileIntake';
import { getNextSequence } from '../records/sequence';
import type { Draft } from './draft';

export const NEXT_ROTATION: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

function getSource(firstFile: StoredFile): DocumentSource {
  return firstFile.name === null ? 'scan' : 'web';
}

/** Returns -1 if `draft` has no file with `fileKey`. */
export function findFileIndex(draft: Draft, fileKey: string | null): number {
  return draft.files.findIndex(({ key }) => key === fileKey);
}

export function buildDraft(id: string, file: StoredFile, folderId: string | null): Draft {
  return {
    id,
    sequence: getNextSequence(),
    source: getSource(file),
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

/** Inserts `file` before `nextFileKey`, or at the end if `draft` has no such file. */
export function insertFile(draft: Draft, file: StoredFile, nextFileKey: string | null): Draft {
  if (draft.files.some(({ sha256 }) => sha256 === file.sha256)) {
    throw new FileRefusedError('This file is already in the document.');
  }
  if (draft.files.length >= MAX_PAGES_PER_DOCUMENT) {
    throw new FileRefusedError(ERROR_DEFINITIONS.too_many_pages.message);
  }
  const files = [...draft.files];
  const index = findFileIndex(draft, nextFileKey);
  files.splice(index === -1 ? files.length : index, 0, file);
  return { ...draft, files };
}

export function rotateFile(draft: Draft, fileKey: string): Draft {
  const files = draft.files.map((file) =>
    file.key === fileKey ? { ...file, rotation: NEXT_ROTATION[file.rotation ?? 0] } : file,
  );
  return { ...draft, files };
}

/** Swaps a file with its neighbor at `offset`. Returns `draft` unchanged if either is missing. */
export function moveFile(draft: Draft, fileKey: string, offset: -1 | 1): Draft {
  const index = findFileIndex(draft, fileKey);
  const file = draft.files[index];
  const neighbor = draft.files[index + offset];
  if (!file || !neighbor) return draft;

  const files = [...draft.files];
  files[index] = neighbor;
  files[index + offset] = file;
  return { ...draft, files };
}

/**
 * Divides `draft` before `fileKey`. The tail keeps the folder, the sensitive mark and the capture
 * time. Returns null if either part would be empty.
 */
export function splitDraft(
  draft: Draft,
  fileKey: string,
  tailId: string,
): { head: Draft; tail: Draft } | null {
  const index = findFileIndex(draft, fileKey);
  const firstTailFile = draft.files[index];
  if (!firstTailFile || index === 0) return null;

  const tail = buildDraft(tailId, firstTailFile, draft.fields.folderId);
  return {
    head: { ...draft, files: draft.files.slice(0, index) },
    tail: {
      ...tail,
      capturedAt: draft.capturedAt,
      files: draft.files.slice(index),
      fields: { ...tail.fields, sensitive: draft.fields.sensitive },
    },
  };
}

/** Appends `tail` to `head`, whose blank fields it fills. The result is sensitive if either is. */
export function joinDrafts(head: Draft, tail: Draft): Draft {
  return {
    ...tail.files.reduce((draft, file) => insertFile(draft, file, null), head),
    fields: {
      name: head.fields.name || tail.fields.name,
      folderId: head.fields.folderId ?? tail.fields.folderId,
      sensitive: head.fields.sensitive || tail.fields.sensitive,
      dueDate: head.fields.dueDate ?? tail.fields.dueDate,
      expiryDate: head.fields.expiryDate ?? tail.fields.expiryDate,
      assigneeId: head.fields.assigneeId ?? tail.fields.assigneeId,
    },
  };
}
