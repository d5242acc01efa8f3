import type * as z from 'zod';
import { idParamsSchema } from './common';
import { documentDetailSchema } from './documents';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

const readingStatusSchema = documentDetailSchema.pick({ reading: true, holdReason: true });
export type ReadingStatus = z.infer<typeof readingStatusSchema>;

export const readingEndpoints = {
  getReadingStatus: {
    ...routes.getReadingStatus,
    summary: 'Get whether every page has been read; writes no "view" event',
    access: 'member',
    params: idParamsSchema,
    response: readingStatusSchema,
  },
} as const satisfies Record<string, Endpoint>;
