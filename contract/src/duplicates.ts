import * as z from 'zod';
import { idParamsSchema, idSchema } from './common';
import { documentSummarySchema } from './documents';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

const MAX_LOOKUP_HASHES = 100;

const hashListSchema = z.object({
  /** SHA-256 digests in hex. */
  hashes: z.array(z.hash('sha256').toLowerCase()).max(MAX_LOOKUP_HASHES),
});

/** A null `folderId` is the Filing Basket. */
const hashLookupBodySchema = hashListSchema.extend({ folderId: idSchema.nullable() });
export type HashLookupBody = z.infer<typeof hashLookupBodySchema>;

const duplicateSchema = documentSummarySchema.pick({ id: true, name: true, folderId: true });
export type Duplicate = z.infer<typeof duplicateSchema>;

export const duplicateEndpoints = {
  getDuplicate: {
    ...routes.getDuplicate,
    summary: "Get another visible document that holds one of this document's files",
    access: 'member',
    params: idParamsSchema,
    response: z.object({ duplicate: duplicateSchema.nullable() }),
  },
  lookUpHashes: {
    ...routes.lookUpHashes,
    summary: 'Get those of the given hashes whose file is in a visible document of a folder',
    access: 'member',
    body: hashLookupBodySchema,
    response: hashListSchema,
  },
} as const satisfies Record<string, Endpoint>;
