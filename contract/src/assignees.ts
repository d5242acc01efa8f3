import * as z from 'zod';
import { idParamsSchema } from './common';
import type { Endpoint } from './endpoint';
import { memberVisibilitySchema } from './locks';
import { routes } from './routes';

const assigneeListSchema = z.object({
  isInBasket: z.boolean(),
  /** Every member, by name. `failedConditions` are those that would still fail once assigned. */
  members: z.array(memberVisibilitySchema),
});
export type AssigneeList = z.infer<typeof assigneeListSchema>;

export const assigneeEndpoints = {
  listAssignees: {
    ...routes.listAssignees,
    summary: 'List who can be assigned a document, and why the others cannot',
    access: 'member',
    params: idParamsSchema,
    response: assigneeListSchema,
  },
} as const satisfies Record<string, Endpoint>;
