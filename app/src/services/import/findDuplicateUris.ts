import { normalizeText } from '@drawerful/contract';
import type { FileStorage, IncomingFile } from '../../device/files';
import { listExistingHashes, type LookupDependencies } from './existingHashes';
import {
  listIncludedFiles,
  type Destination,
  type ImportFile,
  type ImportGroup,
} from './importPlan';
import { splitIntoBatches } from './splitIntoBatches';

interface DestinationFiles {
  destination: Destination;
  files: ImportFile[];
}

/** Each edit of a plan repeats the search, but a file is read only once. */
const hashesByFile = new WeakMap<IncomingFile, Promise<string | null>>();

/** Returns null for an unreadable file, which the import itself reports. */
function loadHash(storage: FileStorage, file: IncomingFile): Promise<string | null> {
  const hash = hashesByFile.get(file) ?? storage.hashFile(file).catch(() => null);
  hashesByFile.set(file, hash);
  return hash;
}

function getDestinationKey(destination: Destination): string | null {
  if (destination.type === 'existing') return destination.folderId;
  const names = [destination.drawerName, destination.folderName];
  return JSON.stringify(names.map((name) => normalizeText(name).toLowerCase()));
}

function groupByDestination(groups: ImportGroup[]): DestinationFiles[] {
  const entriesByKey = new Map<string | null, DestinationFiles>();
  for (const group of groups) {
    const { destination } = group;
    const key = getDestinationKey(destination);
    const earlierFiles = entriesByKey.get(key)?.files ?? [];
    entriesByKey.set(key, { destination, files: earlierFiles.concat(listIncludedFiles(group)) });
  }
  return [...entriesByKey.values()];
}

/** A new folder is empty, so a file can only repeat another file of the same size in the plan. */
function listCandidates({ destination, files }: DestinationFiles): ImportFile[] {
  if (destination.type === 'existing') return files;
  const countsBySize = new Map<number, number>();
  for (const { bytes } of files) countsBySize.set(bytes, (countsBySize.get(bytes) ?? 0) + 1);
  return files.filter(({ bytes }) => countsBySize.get(bytes) !== 1);
}

async function findDuplicatesInDestination(
  dependencies: LookupDependencies,
  destinationFiles: DestinationFiles,
  signal: AbortSignal,
): Promise<ImportFile[]> {
  const { destination } = destinationFiles;
  const duplicates: ImportFile[] = [];
  const knownHashes = new Set<string>();

  for (const batch of splitIntoBatches(listCandidates(destinationFiles))) {
    if (signal.aborted) throw new Error('The search for duplicate files was aborted.');
    const hashes = await Promise.all(
      batch.map(({ file }) => loadHash(dependencies.device.files, file)),
    );
    if (destination.type === 'existing') {
      const readableHashes = hashes.filter((hash) => hash !== null);
      const existingHashes = await listExistingHashes(
        dependencies,
        destination.folderId,
        readableHashes,
      );
      existingHashes.forEach((hash) => knownHashes.add(hash));
    }
    for (const [index, file] of batch.entries()) {
      const hash = hashes[index];
      if (!hash) continue;
      if (knownHashes.has(hash)) duplicates.push(file);
      knownHashes.add(hash);
    }
  }
  return duplicates;
}

/**
 * Returns the URIs of the included files that `runImport` would now skip as duplicates. This is a
 * preview: `runImport` compares again, with the bytes that it stores.
 */
export async function findDuplicateUris(
  dependencies: LookupDependencies,
  groups: ImportGroup[],
  signal: AbortSignal,
): Promise<Set<string>> {
  const uris = new Set<string>();
  for (const destinationFiles of groupByDestination(groups)) {
    const duplicates = await findDuplicatesInDestination(dependencies, destinationFiles, signal);
    duplicates.forEach(({ file }) => uris.add(file.uri));
  }
  return uris;
}
