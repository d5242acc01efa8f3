import * as z from 'zod';
import { idParamsSchema } from './common';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

/** Clockwise degrees. */
const rotationSchema = z.literal([0, 90, 180, 270]);
export type Rotation = z.infer<typeof rotationSchema>;

export const pageSchema = z.object({
  /** Assigned at upload and never changed. */
  index: z.int(),
  rotation: rotationSchema,
  /** As displayed: pixels for an image, points for a PDF page. */
  width: z.int(),
  height: z.int(),
  /** The size of the stored file that holds this page. */
  bytes: z.int(),
  /** The hash of the stored file that holds this page. */
  sha256: z.string(),
});
export type Page = z.infer<typeof pageSchema>;

/** "large" is for a zoomed page. */
const pageImageSizeSchema = z.enum(['thumb', 'full', 'large']);
export type PageImageSize = z.infer<typeof pageImageSizeSchema>;

const pageParamsSchema = idParamsSchema.extend({
  index: z.coerce.number<number>().int().min(0).max(1_000_000),
});

export const pageEndpoints = {
  uploadPage: {
    ...routes.uploadPage,
    summary: 'Upload one file; a repeat changes nothing',
    access: 'member',
    params: pageParamsSchema,
    query: z.object({ rotation: z.coerce.number<number>().pipe(rotationSchema).default(0) }),
    headers: z.object({ 'x-sha256': z.string().trim().toLowerCase() }),
    hasBinaryBody: true,
    response: z.object({ nextIndex: z.int() }),
  },
  getPageImage: {
    ...routes.getPageImage,
    summary: 'Get a page as an upright JPEG',
    access: 'member',
    params: pageParamsSchema,
    query: z.object({
      size: pageImageSizeSchema.default('full'),
      /** Ignored by the server. It changes the URL, so that clients reload a rotated page. */
      rotation: z.coerce.number<number>().optional(),
    }),
    responseMediaType: 'image/jpeg',
  },
  getDocumentPdf: {
    ...routes.getDocumentPdf,
    summary: 'Get the document as a PDF; writes a "share" event',
    access: 'member',
    params: idParamsSchema,
    responseMediaType: 'application/pdf',
  },
} as const satisfies Record<string, Endpoint>;
