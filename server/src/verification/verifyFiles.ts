import { Readable } from 'node:stream';
import type { PageImageSize } from '@drawerful/contract';
import type { Dependencies } from '../dependencies';
import { getOriginalLocation } from '../pages/originals';
import { getPreviewLocation } from '../pages/previews';
import type { FileRow } from '../pages/tables';
import { listDamagedPageIndexes } from '../reading/damagedPages';
import type { FileLocation } from '../storage/fileStore';
import { checkFile } from './checkFile';
import { iterateFiles, listFilePageSources } from './queries';

const CONCURRENCY = 4;
const PREVIEW_SIZES: PageImageSize[] = ['thumb', 'full'];

export interface FileProblem {
  kind: 'original' | 'preview' | 'text';
  condition: 'missing' | 'damaged';
  /** For the kind "text", the location of the original that it was read from. */
  location: FileLocation;
  file: FileRow;
}

async function findOriginalProblems(
  { fileStore }: Dependencies,
  file: FileRow,
): Promise<FileProblem[]> {
  const location = getOriginalLocation(file);
  const condition = await checkFile(fileStore, location, file.sha256);
  return condition === 'intact' ? [] : [{ kind: 'original', condition, location, file }];
}

/** A missing preview is normal, because previews are rendered on demand. */
async function findPreviewProblems(
  { database, fileStore }: Dependencies,
  file: FileRow,
): Promise<FileProblem[]> {
  const problems: FileProblem[] = [];
  for (const source of await listFilePageSources(database, file)) {
    for (const size of PREVIEW_SIZES) {
      const location = getPreviewLocation(source, size);
      const condition = await checkFile(fileStore, location);
      if (condition === 'damaged') problems.push({ kind: 'preview', condition, location, file });
    }
  }
  return problems;
}

async function findTextProblems(dependencies: Dependencies, file: FileRow): Promise<FileProblem[]> {
  const pageIndexes = await listDamagedPageIndexes(dependencies, file);
  if (pageIndexes.length === 0) return [];
  return [{ kind: 'text', condition: 'damaged', location: getOriginalLocation(file), file }];
}

/** Yields one array per original: the problems of it, its previews and its text. Changes nothing. */
export function verifyFiles(dependencies: Dependencies): AsyncIterable<FileProblem[]> {
  return Readable.from(iterateFiles(dependencies.database)).map(
    async (file: FileRow) => [
      ...(await findOriginalProblems(dependencies, file)),
      ...(await findPreviewProblems(dependencies, file)),
      ...(await findTextProblems(dependencies, file)),
    ],
    { concurrency: CONCURRENCY },
  );
}
