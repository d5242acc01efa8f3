import * as z from 'zod';
import {
  calendarDateSchema,
  createListSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

export const auditActionSchema = z.enum([
  'create',
  'rename',
  'move',
  'lock',
  'unlock',
  'add_page',
  'delete',
  'restore',
  'share',
  'view',
  'change_dates',
  'change_sensitivity',
  'release_hold',
  'finish_upload',
  'edit_pages',
  'split',
  'create_from_split',
  'merge',
  'merge_into',
  'send_page_to_ai',
  'change_assignee',
  'assign_review',
  'complete_review',
  'reopen_review',
  'snooze_review',
  'reassign_review',
  'create_business',
  'create_drawer',
  'rename_drawer',
  'delete_drawer',
  'restore_drawer',
  'create_folder',
  'rename_folder',
  'change_folder_sensitivity',
  'delete_folder',
  'restore_folder',
  'invite_member',
  'revoke_invite',
  'join_business',
  'change_member',
  'remove_member',
  'leave_business',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

/** Replaces the id of a folder or drawer in `before` and `after` when the caller may not see it. */
export const HIDDEN_FOLDER_ID = 'hidden';

const changedFieldsSchema = z.record(z.string(), z.unknown()).nullable();

const auditEventSchema = z.object({
  id: z.string(),
  businessId: idSchema,
  documentId: idSchema.nullable(),
  subjectType: z.enum(['business', 'drawer', 'folder', 'document', 'member', 'invite']),
  subjectId: idSchema,
  /** Null when the server acted by itself. */
  actorId: idSchema.nullable(),
  action: auditActionSchema,
  before: changedFieldsSchema,
  after: changedFieldsSchema,
  at: timestampSchema,
  /** The current name of each id in this event that is visible to the caller. */
  namesById: z.record(z.string(), z.string()),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

const activityQuerySchema = listQuerySchema.extend({
  actorId: idSchema.optional(),
  /** Comma-separated. An event with any of these actions matches. */
  actions: z
    .string()
    .transform((actions) => actions.split(','))
    .pipe(z.array(auditActionSchema))
    .optional(),
  /** The first and last day, inclusive, in the caller's time zone. */
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

export const auditEndpoints = {
  listDocumentHistory: {
    ...routes.listDocumentHistory,
    summary: "List a document's audit events, newest first",
    access: 'member',
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(auditEventSchema),
  },
  listActivity: {
    ...routes.listActivity,
    summary: "List the business's audit events that the caller may see, newest first",
    access: 'owner',
    query: activityQuerySchema,
    response: createListSchema(auditEventSchema),
  },
} as const satisfies Record<string, Endpoint>;
