import { endpoints, type ExportFilter } from '@drawerful/contract';
import type { Response } from 'express';
import type { Actor } from '../access/actor';
import type { Dependencies } from '../dependencies';
import { defineRoute, type Route } from '../http/route';
import { buildAttachmentHeader } from '../pages/fileName';
import { createExport, loadArchiveName, loadExportFilter, previewExport } from './exportRequests';

async function sendArchive(
  dependencies: Dependencies,
  actor: Actor,
  filter: ExportFilter,
  response: Response,
): Promise<void> {
  const fileName = await loadArchiveName(dependencies, actor, filter);
  response.type('application/zip').set({
    'Content-Disposition': buildAttachmentHeader(fileName),
    'Cache-Control': 'private, no-store',
    // Stops nginx from buffering the unencrypted archive on its disk.
    'X-Accel-Buffering': 'no',
  });
  // Express sends HEAD requests to GET handlers. No document leaves, so none may be audited.
  if (response.req.method === 'HEAD') {
    response.end();
    return;
  }
  // Imported on first use, so that an idle server does not hold the ZIP and CSV libraries.
  const { writeArchive } = await import('./writeArchive');
  await writeArchive(dependencies, actor, filter, response);
}

export const exportRoutes: Route[] = [
  defineRoute(endpoints.previewExport, ({ dependencies, actor, body }) =>
    previewExport(dependencies, actor, body),
  ),

  defineRoute(endpoints.createExport, ({ dependencies, actor, body }) =>
    createExport(dependencies, actor, body),
  ),

  defineRoute(endpoints.downloadExport, async ({ dependencies, actor, params, response }) => {
    const filter = await loadExportFilter(dependencies, actor, params.id);
    await sendArchive(dependencies, actor, filter, response);
  }),

  defineRoute(endpoints.exportFolder, ({ dependencies, actor, params, query, response }) =>
    sendArchive(dependencies, actor, { ...query, folderId: params.id }, response),
  ),
];
