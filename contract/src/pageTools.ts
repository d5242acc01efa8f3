import * as z from 'zod';
import { idParamsSchema, idSchema, nameSchema } from './common';
import { documentDetailSchema } from './documents';
import type { Endpoint } from './endpoint';
import { MAX_PAGES_PER_DOCUMENT } from './limits';
import { pageEndpoints, pageSchema } from './pages';
import { routes } from './routes';

const MAX_SPLIT_PART_COUNT = 100;
const MAX_MERGE_DOCUMENT_COUNT = 100;

/** `width` and `height` are those of the file's page, before `rotation`. */
const layoutPageSchema = pageSchema.pick({
  index: true,
  rotation: true,
  width: true,
  height: true,
});
export type LayoutPage = z.infer<typeof layoutPageSchema>;

const pageLayoutSchema = z.object({
  name: z.string(),
  /** The current pages, in position order. */
  pages: z.array(layoutPageSchema),
  /** The removed pages that the caller may restore. */
  removedPages: z.array(layoutPageSchema),
});
export type PageLayout = z.infer<typeof pageLayoutSchema>;

const pagePlacementSchema = pageSchema.pick({ index: true, rotation: true });
export type PagePlacement = z.infer<typeof pagePlacementSchema>;

const pagePlacementsSchema = z
  .array(pagePlacementSchema)
  .min(1, 'A paper needs at least one page.')
  .max(MAX_PAGES_PER_DOCUMENT, 'A document can have at most 2,000 pages.');

const updatePageLayoutBodySchema = z
  .object({
    /** The indexes of the current pages when the edit began, in position order. */
    expectedIndexes: z.array(z.int()),
    name: nameSchema.optional(),
    /** The pages that the document keeps or restores, in order. An unlisted page is removed. */
    pages: pagePlacementsSchema,
    /** Each becomes a new document. */
    splitParts: z
      .array(z.object({ name: nameSchema, pages: pagePlacementsSchema }))
      .max(MAX_SPLIT_PART_COUNT - 1, `Split into at most ${MAX_SPLIT_PART_COUNT} papers at a time.`)
      .default([]),
  })
  .refine(({ pages, splitParts }) => {
    const allPages = [...pages, ...splitParts.flatMap((part) => part.pages)];
    return new Set(allPages.map((page) => page.index)).size === allPages.length;
  }, 'A page can be used only once.');
export type UpdatePageLayoutBody = z.infer<typeof updatePageLayoutBodySchema>;

const mergeDocumentsBodySchema = z.object({
  /** In page order. The first document receives the pages of the others. */
  documentIds: z
    .array(idSchema)
    .min(2, 'Choose at least two papers.')
    .max(MAX_MERGE_DOCUMENT_COUNT, `Merge at most ${MAX_MERGE_DOCUMENT_COUNT} papers at a time.`)
    .refine((ids) => new Set(ids).size === ids.length, 'Choose each paper only once.'),
  name: nameSchema.optional(),
});
export type MergeDocumentsBody = z.infer<typeof mergeDocumentsBodySchema>;

type PageToolsDocument = Pick<
  z.infer<typeof documentDetailSchema>,
  'name' | 'status' | 'needsPassword' | 'folderId' | 'lockedTo'
>;

/** Returns the user-facing reason why the pages of `document` cannot change, or null. */
export function findPageEditError(document: PageToolsDocument): string | null {
  if (document.needsPassword) return "A PDF that needs a password can't be edited or merged.";
  if (document.status === 'uploading' || document.status === 'failed') {
    return "A paper that is still missing pages can't be edited or merged.";
  }
  return null;
}

/** Returns the user-facing reason why `documents` cannot be merged, or null. */
export function findMergeError(documents: PageToolsDocument[]): string | null {
  const folderIds = new Set(documents.map(({ folderId }) => folderId));
  if (folderIds.size > 1) return 'These papers are in different folders. Move them to one first.';
  const lockKeys = new Set(
    documents.map(({ lockedTo }) => lockedTo && [...lockedTo].sort().join()),
  );
  if (lockKeys.size > 1) {
    return 'These papers have different locks. An owner must give them the same lock first.';
  }
  for (const document of documents) {
    const message = findPageEditError(document);
    if (message) return `${message} Leave out "${document.name}".`;
  }
  return null;
}

export const pageToolEndpoints = {
  getPageLayout: {
    ...routes.getPageLayout,
    summary: "Get a document's current pages and the removed pages that the caller may restore",
    access: 'member',
    params: idParamsSchema,
    response: pageLayoutSchema,
  },
  getLayoutThumbnail: {
    ...routes.getLayoutThumbnail,
    summary: 'Get the unrotated thumbnail of a current or restorable page',
    access: 'member',
    params: pageEndpoints.getPageImage.params,
    responseMediaType: 'image/jpeg',
  },
  updatePageLayout: {
    ...routes.updatePageLayout,
    summary: 'Rotate, reorder, remove, restore and split off pages in one transaction',
    access: 'member',
    params: idParamsSchema,
    body: updatePageLayoutBodySchema,
    response: documentDetailSchema,
  },
  mergeDocuments: {
    ...routes.mergeDocuments,
    summary: 'Append the pages of several documents to the first of them',
    access: 'member',
    body: mergeDocumentsBodySchema,
    response: documentDetailSchema,
  },
} as const satisfies Record<string, Endpoint>;
