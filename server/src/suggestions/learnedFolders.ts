import type { Actor } from '../access/actor';
import type { QueryExecutor } from '../db/types';
import type { DocumentRow } from '../documents/tables';
import { findDocuments } from '../search/findDocuments';
import { buildWholeWordCondition } from '../search/nameTerms';
import { buildNameQuery } from '../search/termQuery';
import { isSameIssuer, isSameSeries, listKeywords } from './nameSimilarity';

const MAX_CANDIDATE_COUNT = 100;
/** Below 1, so that one misfiled document does not cancel a pattern. */
const MIN_FOLDER_SHARE = 0.75;

export interface LearnedFolderIds {
  seriesFolderId?: string;
  issuerFolderId?: string;
}

/** Returns the folder that holds at least `MIN_FOLDER_SHARE` of the filed `documents`. */
function findDominantFolderId(documents: DocumentRow[]): string | undefined {
  const folderIds = documents.flatMap(({ folderId }) => folderId ?? []);
  const minCount = folderIds.length * MIN_FOLDER_SHARE;
  return folderIds.find((folderId) => folderIds.filter((id) => id === folderId).length >= minCount);
}

/** Finds where the newest documents that `actor` may see, with names like `name`, are filed. */
export async function findLearnedFolderIds(
  executor: QueryExecutor,
  actor: Actor,
  name: string,
): Promise<LearnedFolderIds> {
  const keywords = listKeywords(name);
  const [firstKeyword] = keywords;
  if (!firstKeyword) return {};

  const nameCondition = buildWholeWordCondition({ parts: [firstKeyword] });
  const candidates = await findDocuments(executor, actor, {
    termQuery: buildNameQuery(actor, [{ nameCondition, textCondition: [], folderIds: [] }]),
    type: 'all',
    limit: MAX_CANDIDATE_COUNT,
  });
  return {
    seriesFolderId: findDominantFolderId(
      candidates.filter((document) => isSameSeries(keywords, listKeywords(document.name))),
    ),
    issuerFolderId: findDominantFolderId(
      candidates.filter((document) => isSameIssuer(keywords, listKeywords(document.name))),
    ),
  };
}
