import { getLocalDate, REVIEW_FORECAST_DAY_COUNT, type ReviewForecast } from '@drawerful/contract';
import { count, eq, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { buildDocumentVisibility } from '../access/visibility';
import { memoizeQuery } from '../db/queryCache';
import type { QueryExecutor } from '../db/types';
import { documents } from '../documents/tables';
import { ApiError } from '../http/apiError';
import { addDays } from './calendarDates';
import { type ReviewItemRow, reviewItems } from './tables';

/** Has no bind parameter, so the planner can always match it to the partial indexes. */
export const IS_OPEN_ITEM = sql`${reviewItems.status} = 'open'`;

/** Returns the predicate, on `review_items` joined to `documents`, for visible items. */
export function buildItemVisibility(actor: Actor): SQL {
  return sql`(${reviewItems.businessId} = ${actor.businessId}
    and ${documents.status} <> 'uploading' and ${buildDocumentVisibility(actor)})`;
}

export function buildOpenItemVisibility(actor: Actor): SQL {
  return sql`(${IS_OPEN_ITEM} and ${buildItemVisibility(actor)})`;
}

/** Returns the predicate for the Review Basket of `actor` on `date`. Lists and counts share it. */
export function buildReviewBasketFilter(actor: Actor, date: string): SQL {
  return sql`(${buildOpenItemVisibility(actor)}
    and ${reviewItems.assigneeId} = ${actor.id} and ${reviewItems.remindOn} <= ${date})`;
}

/** Applies no visibility predicate: the caller authorizes the item's document. */
export async function loadItemRow(executor: QueryExecutor, id: string): Promise<ReviewItemRow> {
  const [item] = await executor.select().from(reviewItems).where(eq(reviewItems.id, id));
  if (!item) throw new ApiError('forbidden');
  return item;
}

const getItemCountQuery = memoizeQuery((executor, actor: Actor, date: string) =>
  executor
    .select({ itemCount: count() })
    .from(reviewItems)
    .innerJoin(documents, eq(documents.id, reviewItems.documentId))
    .where(buildReviewBasketFilter(actor, date)),
);

/** Counts the items that the Review Basket of `actor` lists at `now`. */
export async function countReviewItems(
  executor: QueryExecutor,
  actor: Actor,
  now: Date,
): Promise<number> {
  const today = getLocalDate(now, actor.timeZone);
  const [row] = await getItemCountQuery(executor, actor, today).execute();
  return row?.itemCount ?? 0;
}

export async function getReviewForecast(
  executor: QueryExecutor,
  actor: Actor,
  now: Date,
): Promise<ReviewForecast> {
  const today = getLocalDate(now, actor.timeZone);
  const rows = await executor
    .select({ remindOn: reviewItems.remindOn, itemCount: count() })
    .from(reviewItems)
    .innerJoin(documents, eq(documents.id, reviewItems.documentId))
    .where(buildReviewBasketFilter(actor, addDays(today, REVIEW_FORECAST_DAY_COUNT - 1)))
    .groupBy(reviewItems.remindOn);
  const days = Array.from({ length: REVIEW_FORECAST_DAY_COUNT }, (_, dayOffset) => {
    const date = addDays(today, dayOffset);
    const itemCount = rows
      .filter((row) => row.remindOn <= date)
      .reduce((total, row) => total + row.itemCount, 0);
    return { date, itemCount };
  });
  return { days };
}
