import { calendarDateSchema, type SearchQuery } from '@drawerful/contract';
import * as z from 'zod';
import type { Actor } from '../access/actor';
import type { QueryExecutor } from '../db/types';
import type { DocumentRow } from '../documents/tables';
import { findDocuments } from './findDocuments';
import { buildNameQuery, buildTextQuery, type WordCriterion } from './termQuery';

/** In result order. A document is in at most one tier. */
const TIERS = ['name', 'text'] as const;
const QUERY_BUILDERS = { name: buildNameQuery, text: buildTextQuery };

export const hitPositionSchema = z.object({
  tier: z.enum(TIERS),
  paperDate: calendarDateSchema,
  arrivalNumber: z.int(),
});
type HitPosition = z.infer<typeof hitPositionSchema>;

export type HitRow = DocumentRow & HitPosition;
export type SearchFilters = Pick<SearchQuery, 'folderId' | 'type' | 'from' | 'to'>;

interface HitRequest {
  criteria: WordCriterion[];
  filters: SearchFilters;
  after: HitPosition | undefined;
  limit: number;
}

/** Returns the next `limit` visible hits: name hits, then text hits, each newest first. */
export async function findHits(
  executor: QueryExecutor,
  actor: Actor,
  { criteria, filters, after, limit }: HitRequest,
): Promise<HitRow[]> {
  const scope = { businessId: actor.businessId, folderId: filters.folderId };
  const remainingTiers = after ? TIERS.slice(TIERS.indexOf(after.tier)) : TIERS;
  const hits: HitRow[] = [];
  for (const tier of remainingTiers) {
    const rows = await findDocuments(executor, actor, {
      ...filters,
      termQuery: QUERY_BUILDERS[tier](scope, criteria),
      after: after?.tier === tier ? after : undefined,
      limit: limit - hits.length,
    });
    hits.push(...rows.map((row) => ({ ...row, tier })));
    if (hits.length === limit) break;
  }
  return hits;
}
