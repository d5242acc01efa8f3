import * as z from 'zod';
import { createListSchema, idParamsSchema, listQuerySchema } from './common';
import { documentDetailSchema, documentSummarySchema } from './documents';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

const trashItemSchema = documentSummarySchema.extend({
  deletedByName: z.string().nullable(),
  /** Where a restore puts the document. Both are null for the Filing Basket. */
  drawerName: z.string().nullable(),
  folderName: z.string().nullable(),
});
export type TrashItem = z.infer<typeof trashItemSchema>;

export const trashEndpoints = {
  deleteDocument: {
    ...routes.deleteDocument,
    summary: 'Move a document to the Trash; its pages and files are kept',
    access: 'member',
    params: idParamsSchema,
    status: 204,
  },
  restoreDocument: {
    ...routes.restoreDocument,
    summary: 'Restore a document: as an owner, or within a minute of deleting it',
    access: 'member',
    params: idParamsSchema,
    response: documentDetailSchema,
  },
  listTrash: {
    ...routes.listTrash,
    summary: 'List deleted documents, most recently deleted first',
    access: 'owner',
    query: listQuerySchema,
    response: createListSchema(trashItemSchema),
  },
} as const satisfies Record<string, Endpoint>;
