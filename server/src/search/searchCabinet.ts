import {
  BASKET_FILTER,
  type Folder,
  type SearchQuery,
  type SearchResponse,
} from '@drawerful/contract';
import * as z from 'zod';
import type { Actor } from '../access/actor';
import { loadVisibleFolder } from '../access/loaders';
import { listVisibleFolderRows, serializeFolder } from '../cabinet/queries';
import type { FolderRow } from '../cabinet/tables';
import type { QueryExecutor } from '../db/types';
import type { Dependencies } from '../dependencies';
import { countVisibleDocuments } from '../documents/counts';
import { serializeDocumentSummaries } from '../documents/serializers';
import { buildKeysetPage } from '../http/pagination';
import type { BusinessKeys } from '../storage/keyStore';
import { findHits, hitPositionSchema, type SearchFilters } from './findHits';
import { filterFolders } from './folderMatching';
import {
  buildPrefixCondition,
  buildTypoCondition,
  buildWholeWordCondition,
  isTypoTolerant,
} from './nameTerms';
import { findPageMatches } from './pageMatches';
import { buildTextCondition, hashCondition } from './textTerms';
import { tokenizeText, type Word } from './tokenizer';

/** A longer query is pasted text, and each typo-tolerant word adds dozens of terms. */
const MAX_TYPO_WORD_COUNT = 8;

const matchModeSchema = z.enum(['prefix', 'typo']);
type MatchMode = z.infer<typeof matchModeSchema>;

const CONDITION_BUILDERS = { prefix: buildPrefixCondition, typo: buildTypoCondition };

const positionSchema = hitPositionSchema.extend({ mode: matchModeSchema });

interface SearchRequest {
  words: Word[];
  filters: SearchFilters;
  keys: BusinessKeys;
  visibleFolders: FolderRow[];
  position: z.infer<typeof positionSchema> | undefined;
  limit: number;
}

function parseDistinctWords(query: string): Word[] {
  const wordsByKey = new Map(tokenizeText(query).map((word) => [word.parts.join(' '), word]));
  return [...wordsByKey.values()];
}

async function serializeFolders(
  executor: QueryExecutor,
  actor: Actor,
  rows: FolderRow[],
): Promise<Folder[]> {
  if (rows.length === 0) return [];
  const counts = await countVisibleDocuments(executor, actor);
  return rows.map((row) => serializeFolder(row, counts.get(row.id)));
}

async function searchInMode(
  { database, cursorCodec }: Dependencies,
  actor: Actor,
  { words, filters, keys, visibleFolders, position, limit }: SearchRequest,
  mode: MatchMode,
): Promise<SearchResponse> {
  const criteria = words.map((word) => ({
    nameCondition: CONDITION_BUILDERS[mode](word),
    textCondition: hashCondition(keys, buildTextCondition(word)),
    folderIds: filterFolders(visibleFolders, [buildWholeWordCondition(word)]).map(({ id }) => id),
  }));
  const hitRows = await findHits(database, actor, {
    criteria,
    filters,
    after: position,
    limit: limit + 1,
  });
  const page = buildKeysetPage(
    cursorCodec,
    hitRows,
    limit,
    ({ tier, paperDate, arrivalNumber }) => ({ mode, tier, paperDate, arrivalNumber }),
  );
  const summaries = await serializeDocumentSummaries(database, actor, page.items);
  const matches = await findPageMatches(database, keys, page.items, words);

  const nameConditions = criteria.map(({ nameCondition }) => nameCondition);
  const folderRows = position ? [] : filterFolders(visibleFolders, nameConditions);
  return {
    items: summaries.map((summary) => ({ ...summary, match: matches.get(summary.id) ?? null })),
    nextCursor: page.nextCursor,
    folders: await serializeFolders(database, actor, folderRows),
  };
}

/**
 * Searches visible documents by name and page text, and folders by name. Folders are on the first
 * page only. Names tolerate one typo per word when nothing visible matches the query as typed.
 */
export async function searchCabinet(
  dependencies: Dependencies,
  actor: Actor,
  { q, cursor, limit, ...filters }: SearchQuery,
): Promise<SearchResponse> {
  const { database, cursorCodec, keyStore } = dependencies;
  if (filters.folderId && filters.folderId !== BASKET_FILTER) {
    await loadVisibleFolder(database, actor, filters.folderId);
  }
  const words = parseDistinctWords(q);
  if (words.length === 0) return { items: [], nextCursor: null, folders: [] };

  const keys = await keyStore.getBusinessKeys(actor.businessId);
  const position = cursor ? cursorCodec.decodeCursor(cursor, positionSchema) : undefined;
  const visibleFolders = await listVisibleFolderRows(database, actor);
  const request = { words, filters, keys, visibleFolders, position, limit };
  const allowsTypos = words.length <= MAX_TYPO_WORD_COUNT && words.some(isTypoTolerant);
  if (position) {
    return searchInMode(dependencies, actor, request, allowsTypos ? position.mode : 'prefix');
  }

  const prefixResult = await searchInMode(dependencies, actor, request, 'prefix');
  const hasMatch = prefixResult.items.length > 0 || prefixResult.folders.length > 0;
  if (hasMatch || !allowsTypos) return prefixResult;
  return searchInMode(dependencies, actor, request, 'typo');
}
