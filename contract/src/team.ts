import * as z from 'zod';
import { memberSchema, roleSchema } from './accounts';
import { createListSchema, idParamsSchema, idSchema, listQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

const MAX_ALLOWED_ID_COUNT = 1000;

/** Null allows all. */
const allowedIdsSchema = z
  .array(idSchema)
  .max(MAX_ALLOWED_ID_COUNT, 'Choose 1,000 or fewer.')
  .overwrite((ids) => [...new Set(ids)])
  .nullable();

export const memberAccessSchema = z.object({
  role: roleSchema,
  sensitiveAccess: z.boolean(),
  allowedDrawerIds: allowedIdsSchema,
  allowedFolderIds: allowedIdsSchema,
});
export type MemberAccess = z.infer<typeof memberAccessSchema>;

export const teamEndpoints = {
  listMembers: {
    ...routes.listMembers,
    summary: "List the business's members by name",
    access: 'member',
    query: listQuerySchema,
    response: createListSchema(memberSchema),
  },
  updateMember: {
    ...routes.updateMember,
    summary: "Change a member's role or access",
    access: 'owner',
    params: idParamsSchema,
    body: memberAccessSchema.partial(),
    response: memberSchema,
  },
  removeMember: {
    ...routes.removeMember,
    summary: 'Remove a member from the business',
    access: 'owner',
    params: idParamsSchema,
    /** `reassignTo` takes the open review items that they can see. Owners take the others. */
    query: z.object({ reassignTo: idSchema.optional() }),
    status: 204,
  },
  leaveBusiness: {
    ...routes.leaveBusiness,
    summary: 'Leave the business',
    access: 'member',
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
