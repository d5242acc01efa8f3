import * as z from 'zod';
import { ERROR_DEFINITIONS, type ErrorCode } from './errors';

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_DEFINITIONS) as ErrorCode[]),
  message: z.string(),
  /** Set with `page_index_conflict`: the first unused page index. */
  nextIndex: z.int().optional(),
  /** Set with `move_confirmation_required`: the members who would gain access. */
  gainingMembers: z.array(z.object({ id: z.string(), displayName: z.string() })).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
