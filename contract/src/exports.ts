import * as z from 'zod';
import { calendarDateSchema, idParamsSchema, idSchema } from './common';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

/** This many ids fit in the server's JSON body limit. */
const MAX_EXPORT_SELECTION_SIZE = 5_000;

/** The earliest and latest `paperDate`, both inclusive. */
export const exportDateRangeSchema = z
  .object({ from: calendarDateSchema.optional(), to: calendarDateSchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: "The last day can't be before the first day.",
  });
export type ExportDateRange = z.infer<typeof exportDateRangeSchema>;

/** A document must match every field that is set. `{}` selects the whole cabinet. */
const exportFilterSchema = exportDateRangeSchema.safeExtend({
  drawerId: idSchema.optional(),
  folderId: idSchema.optional(),
  documentIds: z
    .array(idSchema)
    .min(1, 'Select at least one paper.')
    .max(MAX_EXPORT_SELECTION_SIZE, 'Select up to 5,000 papers, or export their folder.')
    .optional(),
});
export type ExportFilter = z.infer<typeof exportFilterSchema>;

const exportSummarySchema = z.object({
  fileName: z.string(),
  documentCount: z.int(),
  pageCount: z.int(),
  sensitiveCount: z.int(),
});
export type ExportSummary = z.infer<typeof exportSummarySchema>;

const preparedExportSchema = exportSummarySchema.extend({ id: idSchema });
export type PreparedExport = z.infer<typeof preparedExportSchema>;

export const exportEndpoints = {
  previewExport: {
    ...routes.previewExport,
    summary: 'Count the visible documents that an export would hold',
    access: 'member',
    body: exportFilterSchema,
    response: exportSummarySchema,
  },
  createExport: {
    ...routes.createExport,
    summary: "Store an export's filter, which the caller can download for an hour",
    access: 'member',
    body: exportFilterSchema,
    response: preparedExportSchema,
  },
  downloadExport: {
    ...routes.downloadExport,
    summary: 'Stream an export as a ZIP; writes a "share" event for each document',
    access: 'member',
    params: idParamsSchema,
    responseMediaType: 'application/zip',
  },
  exportFolder: {
    ...routes.exportFolder,
    summary: 'Stream a folder as a ZIP; writes a "share" event for each document',
    access: 'member',
    params: idParamsSchema,
    query: exportDateRangeSchema,
    responseMediaType: 'application/zip',
  },
} as const satisfies Record<string, Endpoint>;
