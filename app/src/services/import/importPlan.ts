import type { MediaType } from '@drawerful/contract';
import type { IncomingFile } from '../../device/files';
import type { RefusalCode } from '../fileIntake';

export type SkipReason = RefusalCode | 'system_file' | 'unreadable' | 'excluded' | 'duplicate';

export interface SkippedFile {
  path: string;
  reason: SkipReason;
}

/** A file whose size and type are acceptable. */
export interface ImportFile {
  path: string;
  directoryNames: string[];
  name: string;
  file: IncomingFile;
  mediaType: MediaType;
  bytes: number;
  hasSensitiveName: boolean;
  isIncluded: boolean;
}

export type Destination =
  /** A null `folderId` is the Filing Basket. */
  | { type: 'existing'; folderId: string | null }
  | { type: 'new'; drawerName: string; folderName: string };

/** The files that lie directly in one directory. */
export interface ImportGroup {
  path: string;
  directoryNames: string[];
  files: ImportFile[];
  destination: Destination;
  /** True once the user has chosen `destination`, which a change of `rootLevel` then keeps. */
  hasCustomDestination: boolean;
  sensitive: boolean;
  /** Marks the files with `hasSensitiveName`, even if the group is not `sensitive`. */
  marksSensitiveNames: boolean;
}

/** What the outermost directories of a tree become. */
export type RootLevel = 'cabinet' | 'drawer' | 'folder';

/** Where files were dropped. */
export interface DropLocation {
  drawerId?: string;
  folderId?: string;
}

export interface ImportPlan {
  name: string;
  location: DropLocation;
  rootLevel: RootLevel;
  groups: ImportGroup[];
  refusedFiles: SkippedFile[];
  skipsDuplicates: boolean;
}

export function listIncludedFiles({ files }: ImportGroup): ImportFile[] {
  return files.filter(({ isIncluded }) => isIncluded);
}

/** Returns the included files that are not among `duplicateUris`. */
export function listNewFiles(group: ImportGroup, duplicateUris: ReadonlySet<string>): ImportFile[] {
  return listIncludedFiles(group).filter(({ file }) => !duplicateUris.has(file.uri));
}

export function listDuplicateFiles(
  { groups }: ImportPlan,
  duplicateUris: ReadonlySet<string>,
): SkippedFile[] {
  return groups
    .flatMap(listIncludedFiles)
    .filter(({ file }) => duplicateUris.has(file.uri))
    .map(({ path }) => ({ path, reason: 'duplicate' }));
}

/** Returns the files that are refused or that the user has excluded. */
export function listSkippedFiles({ groups, refusedFiles }: ImportPlan): SkippedFile[] {
  const excludedFiles = groups
    .flatMap(({ files }) => files)
    .filter(({ isIncluded }) => !isIncluded)
    .map(({ path }): SkippedFile => ({ path, reason: 'excluded' }));
  return [...refusedFiles, ...excludedFiles];
}

export function replaceGroup(plan: ImportPlan, newGroup: ImportGroup): ImportPlan {
  const groups = plan.groups.map((group) => (group.path === newGroup.path ? newGroup : group));
  return { ...plan, groups };
}

export function isMarkedSensitive(group: ImportGroup, file: ImportFile): boolean {
  return group.sensitive || (group.marksSensitiveNames && file.hasSensitiveName);
}
