import * as z from 'zod';
import { currentMemberSchema, emailSchema } from './accounts';
import {
  createListSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { routes } from './routes';
import { memberAccessSchema } from './team';

export const INVITE_CODE_LENGTH = 8;
/** Omits 0, O, 1, I and L, which are easily confused. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LIFETIME_DAYS = 7;

/** Upper-cases `text` and removes everything but letters and digits. */
function normalizeInviteCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** `serverUrl` has no trailing slash. */
export function buildInviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/app/join?code=${code}`;
}

const inviteSchema = memberAccessSchema.extend({
  id: idSchema,
  businessId: idSchema,
  code: z.string(),
  email: z.string(),
  createdBy: idSchema,
  expiresAt: timestampSchema,
  usedBy: idSchema.nullable(),
  /** Whether the SMTP server accepted the message. The code is valid either way. */
  mailed: z.boolean(),
});
export type Invite = z.infer<typeof inviteSchema>;

/** `code` is null except for its creator: an owner who had read it could use it after removal. */
const pendingInviteSchema = inviteSchema.extend({ code: z.string().nullable() });
export type PendingInvite = z.infer<typeof pendingInviteSchema>;

export const createInviteBodySchema = memberAccessSchema
  .partial({ sensitiveAccess: true, allowedDrawerIds: true, allowedFolderIds: true })
  .extend({ email: emailSchema });
export type CreateInviteBody = z.infer<typeof createInviteBodySchema>;

export const acceptInviteBodySchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`),
});

export const inviteEndpoints = {
  createInvite: {
    ...routes.createInvite,
    summary: 'Create and mail an invite, replacing any earlier one for its address',
    access: 'owner',
    body: createInviteBodySchema,
    response: inviteSchema,
  },
  listInvites: {
    ...routes.listInvites,
    summary: 'List the invites that can still be accepted, newest first',
    access: 'owner',
    query: listQuerySchema,
    response: createListSchema(pendingInviteSchema),
  },
  revokeInvite: {
    ...routes.revokeInvite,
    summary: 'Revoke an unused invite',
    access: 'owner',
    params: idParamsSchema,
    status: 204,
  },
  acceptInvite: {
    ...routes.acceptInvite,
    summary: 'Join a business with an invite code',
    access: 'account',
    body: acceptInviteBodySchema,
    response: currentMemberSchema,
  },
} as const satisfies Record<string, Endpoint>;
