import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import {
  buildDirectoryName,
  type ExportFilter,
  type ExportSummary,
  type PreparedExport,
} from '@drawerful/contract';
import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { loadVisibleDrawer, loadVisibleFolder } from '../access/loaders';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { countMatchingDocuments } from './queries';
import { exportRequests } from './tables';

const REQUEST_LIFETIME_HOURS = 1;

/** Returns a name such as "I-9 2026-03-02.zip". Throws if `filter` names a hidden container. */
export async function loadArchiveName(
  { database, clock }: Dependencies,
  actor: Actor,
  { drawerId, folderId, documentIds }: ExportFilter,
): Promise<string> {
  const drawer = drawerId ? await loadVisibleDrawer(database, actor, drawerId) : undefined;
  const folder = folderId ? await loadVisibleFolder(database, actor, folderId) : undefined;
  const scopeName = folder?.name ?? drawer?.name ?? (documentIds ? 'Papers' : 'Cabinet');
  const today = lightFormat(new TZDate(clock.now(), actor.timeZone), 'yyyy-MM-dd');
  // Extraction creates a directory with the archive's name.
  return `${buildDirectoryName(scopeName)} ${today}.zip`;
}

export async function previewExport(
  dependencies: Dependencies,
  actor: Actor,
  filter: ExportFilter,
): Promise<ExportSummary> {
  const fileName = await loadArchiveName(dependencies, actor, filter);
  return { fileName, ...(await countMatchingDocuments(dependencies.database, actor, filter)) };
}

/** Stores `filter` for download. Visibility is applied again when the ZIP is written. */
export async function createExport(
  dependencies: Dependencies,
  actor: Actor,
  filter: ExportFilter,
): Promise<PreparedExport> {
  const { database, clock } = dependencies;
  const summary = await previewExport(dependencies, actor, filter);
  if (filter.documentIds && summary.documentCount === 0) throw new ApiError('forbidden');

  const id = randomUUID();
  const now = clock.now();
  await database.delete(exportRequests).where(lte(exportRequests.expiresAt, now));
  await database
    .insert(exportRequests)
    .values({ id, accountId: actor.id, filter, expiresAt: addHours(now, REQUEST_LIFETIME_HOURS) });
  return { id, ...summary };
}

/** Throws `forbidden` for an unknown or expired `exportId`, and for another account's. */
export async function loadExportFilter(
  { database, clock }: Dependencies,
  actor: Actor,
  exportId: string,
): Promise<ExportFilter> {
  const [request] = await database
    .select()
    .from(exportRequests)
    .where(
      and(
        eq(exportRequests.id, exportId),
        eq(exportRequests.accountId, actor.id),
        gt(exportRequests.expiresAt, clock.now()),
      ),
    );
  if (!request) throw new ApiError('forbidden');
  return request.filter;
}
