import * as z from 'zod';
import { idParamsSchema, idSchema } from './common';
import type { Endpoint } from './endpoint';
import { pageEndpoints } from './pages';
import { routes } from './routes';

/** Each field is null when there is no usable value. The folder is one that the caller may see. */
const suggestionSchema = z.object({
  name: z.string().nullable(),
  folderName: z.string().nullable(),
  folderId: idSchema.nullable(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const suggestionEndpoints = {
  suggestFiling: {
    ...routes.suggestFiling,
    summary:
      "Suggest a name and folder from page 1: the body's file, or without a body the stored document",
    access: 'member',
    params: idParamsSchema,
    query: pageEndpoints.uploadPage.query,
    hasBinaryBody: true,
    response: suggestionSchema,
  },
} as const satisfies Record<string, Endpoint>;
