import * as z from 'zod';
import { idSchema } from './common';
import { updateDocumentBodySchema } from './documents';
import type { Endpoint } from './endpoint';
import { errorResponseSchema } from './errorResponse';
import { lockBodySchema } from './locks';
import { createReviewItemBodySchema } from './review';
import { routes } from './routes';

export const MAX_BULK_DOCUMENT_COUNT = 100;

const bulkActionSchema = z.discriminatedUnion('type', [
  updateDocumentBodySchema
    .pick({ confirmedMemberIds: true })
    .extend({ type: z.literal('move'), folderId: idSchema }),
  createReviewItemBodySchema.extend({ type: z.literal('assign') }),
  lockBodySchema.extend({ type: z.literal('lock') }),
  z.object({ type: z.literal('delete') }),
  z.object({ type: z.literal('restore') }),
]);
export type BulkAction = z.infer<typeof bulkActionSchema>;

const bulkActionBodySchema = z.object({
  action: bulkActionSchema,
  documentIds: z
    .array(idSchema)
    .min(1, 'Choose at least one paper.')
    .max(MAX_BULK_DOCUMENT_COUNT, `Send at most ${MAX_BULK_DOCUMENT_COUNT} papers at a time.`),
});
export type BulkActionBody = z.infer<typeof bulkActionBodySchema>;

const bulkActionResponseSchema = z.object({
  /** One entry per id in `documentIds`, in order: its error, or null if the action succeeded. */
  errors: z.array(errorResponseSchema.nullable()),
});
export type BulkActionResponse = z.infer<typeof bulkActionResponseSchema>;

export const bulkEndpoints = {
  applyBulkAction: {
    ...routes.applyBulkAction,
    summary: 'Move, assign, lock, delete or restore many documents, each on its own',
    access: 'member',
    body: bulkActionBodySchema,
    response: bulkActionResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;
