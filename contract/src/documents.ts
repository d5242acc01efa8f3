import * as z from 'zod';
import {
  calendarDateSchema,
  createListSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  lockedToSchema,
  optionalNameSchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { MAX_PAGES_PER_DOCUMENT } from './limits';
import { pageSchema } from './pages';
import { routes } from './routes';

const documentSourceSchema = z.enum(['scan', 'share', 'web']);
export type DocumentSource = z.infer<typeof documentSourceSchema>;

export const documentTypeFilterSchema = z.enum([
  'all',
  'scans',
  'pdfs',
  'photos',
  'bills',
  'unpaid',
  'expiring',
]);
export type DocumentTypeFilter = z.infer<typeof documentTypeFilterSchema>;

/** Why a Filing Basket entry is held: not yet read, personal content, or unidentified content. */
export const holdReasonSchema = z.enum(['unread', 'personal', 'unrecognized']);
export type HoldReason = z.infer<typeof holdReasonSchema>;

export const documentSummarySchema = z.object({
  id: idSchema,
  businessId: idSchema,
  /** Null in the Filing Basket. */
  folderId: idSchema.nullable(),
  name: z.string(),
  /** "failed" marks an incomplete document: one that was left "uploading" for a day. */
  status: z.enum(['uploading', 'basket', 'filed', 'failed']),
  pageCount: z.int(),
  /** The page in the first position, for the thumbnail; null until a file has arrived. */
  firstPage: pageSchema.pick({ index: true, rotation: true }).nullable(),
  sensitive: z.boolean(),
  holdReason: holdReasonSchema.nullable(),
  lockedTo: lockedToSchema,
  paperDate: calendarDateSchema,
  dueDate: calendarDateSchema.nullable(),
  expiryDate: calendarDateSchema.nullable(),
  /** The member chosen for the due and expiry items. Null: the latest reviewer, or the creator. */
  assigneeId: idSchema.nullable(),
  /** True once the "due" item is done. */
  paid: z.boolean(),
  source: documentSourceSchema,
  needsPassword: z.boolean(),
  createdBy: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  suggestedName: z.string().nullable(),
  suggestedFolderId: idSchema.nullable(),
});
export type DocumentSummary = z.infer<typeof documentSummarySchema>;

export const documentDetailSchema = documentSummarySchema.extend({
  /** The current pages, in position order. */
  pages: z.array(pageSchema),
  /** The index at which the next file is uploaded. */
  nextIndex: z.int(),
  reading: z.enum(['pending', 'done']),
});
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

const editableFieldsSchema = z
  .object({
    name: optionalNameSchema,
    folderId: idSchema.nullable(),
    sensitive: z.boolean(),
    paperDate: calendarDateSchema,
    dueDate: calendarDateSchema.nullable(),
    expiryDate: calendarDateSchema.nullable(),
    assigneeId: idSchema.nullable(),
  })
  .partial();

export const updateDocumentBodySchema = editableFieldsSchema.extend({
  /** Confirms a move: the ids of the `gainingMembers` of a `move_confirmation_required` error. */
  confirmedMemberIds: z.array(idSchema).optional(),
});
export type UpdateDocumentBody = z.infer<typeof updateDocumentBodySchema>;

/** Bounded so that its calendar date has a four-digit year in every time zone. */
const captureTimeSchema = timestampSchema.refine(
  (timestamp) => timestamp >= '1001' && timestamp < '9999',
  "Check this device's date and time.",
);

export const createDocumentBodySchema = editableFieldsSchema.extend({
  id: idSchema,
  folderId: idSchema.nullable(),
  source: documentSourceSchema,
  fileCount: z.int().min(1).max(MAX_PAGES_PER_DOCUMENT),
  /** The capture time, for the default name and paper date. Defaults to the request time. */
  capturedAt: captureTimeSchema.optional(),
  suggestedName: optionalNameSchema.nullish(),
  suggestedFolderId: idSchema.nullish(),
});
export type CreateDocumentBody = z.infer<typeof createDocumentBodySchema>;

export const documentListQuerySchema = listQuerySchema.extend({
  type: documentTypeFilterSchema.default('all'),
});

export const documentSortSchema = z.object({
  sort: z.enum(['paperDate', 'name', 'pageCount', 'dueDate', 'expiryDate']).default('paperDate'),
  order: z.enum(['asc', 'desc']).default('desc'),
});
export type DocumentSort = z.infer<typeof documentSortSchema>;
export type DocumentSortField = DocumentSort['sort'];
export type SortOrder = DocumentSort['order'];
export const DEFAULT_DOCUMENT_SORT: DocumentSort = documentSortSchema.parse({});

const sortedDocumentListQuerySchema = documentListQuerySchema.extend(documentSortSchema.shape);
export type SortedDocumentListQuery = z.infer<typeof sortedDocumentListQuerySchema>;
export const documentListSchema = createListSchema(documentSummarySchema);

export const documentEndpoints = {
  createDocument: {
    ...routes.createDocument,
    summary: 'Create a document; a repeat changes nothing',
    access: 'member',
    body: createDocumentBodySchema,
    response: documentDetailSchema,
  },
  cancelUpload: {
    ...routes.cancelUpload,
    summary: "Delete the caller's own unfinished document; any other id changes nothing",
    access: 'member',
    params: idParamsSchema,
    status: 204,
  },
  finishUpload: {
    ...routes.finishUpload,
    summary: 'Complete an unfinished document with the pages that it has; a repeat changes nothing',
    access: 'member',
    params: idParamsSchema,
    response: z.object({ id: idSchema }),
  },
  getDocument: {
    ...routes.getDocument,
    summary: 'Open a document; writes a "view" event',
    access: 'member',
    params: idParamsSchema,
    response: documentDetailSchema,
  },
  getDocumentMetadata: {
    ...routes.getDocumentMetadata,
    summary: 'Get the current fields of a document; writes no "view" event',
    access: 'member',
    params: idParamsSchema,
    response: documentDetailSchema,
  },
  updateDocument: {
    ...routes.updateDocument,
    summary: 'Change the given fields of a document',
    access: 'member',
    params: idParamsSchema,
    body: updateDocumentBodySchema,
    response: documentDetailSchema,
  },
  listFolderDocuments: {
    ...routes.listFolderDocuments,
    summary: "List a folder's documents, by default newest first",
    access: 'member',
    params: idParamsSchema,
    query: sortedDocumentListQuerySchema,
    response: documentListSchema,
  },
  listBasketDocuments: {
    ...routes.listBasketDocuments,
    summary: 'List the Filing Basket, by default newest first',
    access: 'member',
    query: sortedDocumentListQuerySchema,
    response: documentListSchema,
  },
} as const satisfies Record<string, Endpoint>;
