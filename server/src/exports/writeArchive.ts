import type { Writable } from 'node:stream';
import { tzOffset } from '@date-fns/tz';
import type { ExportFilter } from '@drawerful/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { Actor } from '../access/actor';
import type { Dependencies } from '../dependencies';
import {
  createPathAllocator,
  HISTORY_FILE_NAME,
  INDEX_FILE_NAME,
  PROBLEMS_FILE_NAME,
} from './archivePaths';
import { generateDocumentEntry } from './documentEntry';
import { generateHistoryCsv } from './historyCsv';
import { formatIndexLine, generateIndexCsv } from './indexCsv';
import { prefetchPdfs } from './prefetchPdfs';
import { findLocatedDocument, listMatchingDocumentIds } from './queries';
import { reloadActor } from './reloadActor';
import { writeZip, type ZipEntry } from './zipWriter';

function createCsvEntry(path: string, content: ZipEntry['content']): ZipEntry {
  return { path, content, isCompressed: true };
}

/** Yields the PDFs and then the CSVs, which therefore describe what was really written. */
async function* generateEntries(
  dependencies: Dependencies,
  requester: Actor,
  documentIds: string[],
): AsyncGenerator<ZipEntry> {
  const { database } = dependencies;
  const { timeZone } = requester;
  const pathAllocator = createPathAllocator();
  const pathsByDocumentId = new Map<string, string | undefined>();
  const indexLines: string[] = [];
  const problemLines: string[] = [];

  for (const { documentId, findPdf } of prefetchPdfs(dependencies, requester, documentIds)) {
    const actor = await reloadActor(database, requester);
    const located = await findLocatedDocument(database, actor, documentId);
    // The document was deleted or hidden after the export started.
    if (!located) continue;

    const pdf = await findPdf(located.document);
    const result = yield* generateDocumentEntry(dependencies, actor, located, pathAllocator, pdf);
    const indexLine = formatIndexLine(located, result, timeZone);
    pathsByDocumentId.set(documentId, result.path);
    indexLines.push(indexLine);
    if (result.problem) problemLines.push(indexLine);
  }

  yield createCsvEntry(INDEX_FILE_NAME, generateIndexCsv(indexLines, timeZone));
  yield createCsvEntry(
    HISTORY_FILE_NAME,
    generateHistoryCsv(database, requester, pathsByDocumentId),
  );
  if (problemLines.length > 0) {
    yield createCsvEntry(PROBLEMS_FILE_NAME, generateIndexCsv(problemLines, timeZone));
  }
}

/** Streams the ZIP of the visible documents that match `filter`, with a "share" event for each. */
export async function writeArchive(
  dependencies: Dependencies,
  actor: Actor,
  filter: ExportFilter,
  destination: Writable,
): Promise<void> {
  const documentIds = await listMatchingDocumentIds(dependencies.database, actor, filter);
  const now = dependencies.clock.now();
  const localTime = addMinutes(now, tzOffset(actor.timeZone, now));
  await writeZip(generateEntries(dependencies, actor, documentIds), destination, localTime);
}
