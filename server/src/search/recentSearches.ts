import { createHmac } from 'node:crypto';
import { type ListResponse, MAX_RECENT_SEARCHES, type SearchEntry } from '@drawerful/contract';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import type { Dependencies } from '../dependencies';
import type { BusinessKeys } from '../storage/keyStore';
import { encryptText, tryDecryptText } from '../storage/textCipher';
import { members } from '../team/tables';
import { searchEntries } from './tables';

/** Includes the member id, so that equal queries of two members have different hashes. */
function hashQuery(keys: BusinessKeys, actor: Actor, query: string): Buffer {
  return createHmac('sha256', keys.searchKey).update(`${actor.id} ${query.toLowerCase()}`).digest();
}

export async function listRecentSearches(
  { database, keyStore }: Dependencies,
  actor: Actor,
): Promise<ListResponse<SearchEntry>> {
  const keys = await keyStore.getBusinessKeys(actor.businessId);
  const rows = await database
    .select()
    .from(searchEntries)
    .where(
      and(eq(searchEntries.memberId, actor.id), eq(searchEntries.businessId, actor.businessId)),
    )
    .orderBy(desc(searchEntries.sequenceNumber));
  const items = rows.flatMap(({ id, memberId, encryptedQuery, at }) => {
    const query = tryDecryptText(keys, encryptedQuery, actor.id);
    return query === undefined ? [] : { id, memberId, query, at: at.toISOString() };
  });
  return { items, nextCursor: null };
}

/** Makes `query` the member's newest entry. A repeat, in any letter case, replaces the earlier one. */
export async function addRecentSearch(
  { database, keyStore, clock }: Dependencies,
  actor: Actor,
  query: string,
): Promise<void> {
  if (query === '') return;

  const keys = await keyStore.getBusinessKeys(actor.businessId);
  const content = { encryptedQuery: encryptText(keys, query, actor.id), at: clock.now() };
  await database.transaction(async (transaction) => {
    // Serializes the member's concurrent additions, so that each one sees the others when pruning.
    await transaction.select().from(members).where(eq(members.id, actor.id)).for('no key update');
    await transaction
      .insert(searchEntries)
      .values({
        memberId: actor.id,
        businessId: actor.businessId,
        queryHash: hashQuery(keys, actor, query),
        ...content,
      })
      .onConflictDoUpdate({
        target: [searchEntries.memberId, searchEntries.queryHash],
        set: { ...content, sequenceNumber: sql`excluded.sequence_number` },
      });

    const excessIds = transaction
      .select({ id: searchEntries.id })
      .from(searchEntries)
      .where(eq(searchEntries.memberId, actor.id))
      .orderBy(desc(searchEntries.sequenceNumber))
      .offset(MAX_RECENT_SEARCHES);
    await transaction.delete(searchEntries).where(inArray(searchEntries.id, excessIds));
  });
}

export async function clearRecentSearches({ database }: Dependencies, actor: Actor): Promise<void> {
  await database.delete(searchEntries).where(eq(searchEntries.memberId, actor.id));
}
