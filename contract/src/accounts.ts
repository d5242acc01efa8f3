import * as z from 'zod';
import {
  createListSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { routes } from './routes';
import { normalizeText } from './text';

/** A sign-in code is this many decimal digits. */
export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** An RFC 5322 dot-atom at a dotted domain. zod's default refuses addresses such as r&d@a.com. */
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z0-9][a-z0-9-]*\.)+[a-z][a-z0-9-]+$/;

/**
 * Lower-cases `text` and removes invisible characters, outer spaces, and spaces beside the "@" and
 * the domain's dots. Other spaces stay: joining "Ann ann@a.com" would name another mailbox.
 */
function normalizeEmail(text: string): string {
  return normalizeText(text.replace(/\p{Cf}/gu, ''))
    .replace(/\s?@.*/, (domain) => domain.replace(/\s?([@.])\s?/g, '$1'))
    .toLowerCase();
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(254, 'Enter a valid e-mail address.')
  .pipe(z.email({ pattern: EMAIL_PATTERN, error: 'Enter a valid e-mail address.' }));
const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);
export const timeZoneSchema = z.string().refine(isTimeZone, 'Choose a known time zone.');
export const roleSchema = z.enum(['owner', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const memberSchema = z.object({
  id: idSchema,
  businessId: idSchema.nullable(),
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  sensitiveAccess: z.boolean(),
  allowedDrawerIds: z.array(idSchema).nullable(),
  allowedFolderIds: z.array(idSchema).nullable(),
  aiConsent: z.enum(['unset', 'allowed', 'off']),
  reminderHour: z.int().min(0).max(23),
  /** Whether the daily reminder is sent by mail. */
  reminderMail: z.boolean(),
  timeZone: z.string(),
  /** The SHA-256, in hex, of each registered push token. The tokens are never returned. */
  pushTokenIds: z.array(z.string()),
});
export type Member = z.infer<typeof memberSchema>;

export const currentMemberSchema = memberSchema.extend({
  businessName: z.string().nullable(),
  hasPassword: z.boolean(),
  /** Whether the server has an AI service configured. */
  suggestionsAvailable: z.boolean(),
});
export type CurrentMember = z.infer<typeof currentMemberSchema>;

export const signUpBodySchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  displayName: nameSchema,
  timeZone: timeZoneSchema.optional(),
});
export const logInBodySchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.').max(MAX_PASSWORD_LENGTH),
});
export const emailLinkBodySchema = z.object({
  email: emailSchema,
  code: z.string().trim().min(1, 'Enter the code from the e-mail.').max(100).optional(),
  /** The time zone of the account, if `code` creates one. */
  timeZone: timeZoneSchema.optional(),
});
export const setPasswordBodySchema = z.object({
  password: passwordSchema,
  /** Not required without a password, or in a session just started from a mailed code. */
  currentPassword: z.string().max(MAX_PASSWORD_LENGTH).optional(),
});
export const deleteAccountBodySchema = setPasswordBodySchema.pick({ currentPassword: true });

/** One session of the account. */
const signedInDeviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: z.enum(['phone', 'computer', 'other']),
  isCurrent: z.boolean(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

const tokenResponseSchema = z.object({ token: z.string() });

export const accountEndpoints = {
  signUp: {
    ...routes.signUp,
    summary: 'Create an account',
    access: 'public',
    body: signUpBodySchema,
    response: tokenResponseSchema,
  },
  logIn: {
    ...routes.logIn,
    summary: 'Sign in with a password',
    access: 'public',
    body: logInBodySchema,
    response: tokenResponseSchema,
  },
  submitEmailLink: {
    ...routes.submitEmailLink,
    summary: 'Mail a sign-in code (202), or sign in with one',
    access: 'public',
    body: emailLinkBodySchema,
    response: tokenResponseSchema.optional(),
  },
  logOut: {
    ...routes.logOut,
    summary: 'End this session',
    access: 'account',
    status: 204,
  },
  getSession: {
    ...routes.getSession,
    summary: 'Get the signed-in member, or null when signed out',
    access: 'public',
    response: z.object({ member: currentMemberSchema.nullable() }),
  },
  getCurrentMember: {
    ...routes.getCurrentMember,
    summary: 'Get the signed-in member',
    access: 'account',
    response: currentMemberSchema,
  },
  updateCurrentMember: {
    ...routes.updateCurrentMember,
    summary: "Change the signed-in member's settings",
    access: 'account',
    body: memberSchema
      .pick({ aiConsent: true, reminderHour: true, reminderMail: true })
      .extend({ displayName: nameSchema, timeZone: timeZoneSchema })
      .partial(),
    response: currentMemberSchema,
  },
  setPassword: {
    ...routes.setPassword,
    summary: 'Set or change the password',
    access: 'account',
    body: setPasswordBodySchema,
    status: 204,
  },
  listDevices: {
    ...routes.listDevices,
    summary: 'List the signed-in devices: the current one, then by last use',
    access: 'account',
    query: listQuerySchema,
    response: createListSchema(signedInDeviceSchema),
  },
  signOutDevice: {
    ...routes.signOutDevice,
    summary: "End one of the account's sessions",
    access: 'account',
    params: idParamsSchema,
    status: 204,
  },
  deleteAccount: {
    ...routes.deleteAccount,
    summary: 'Delete the account; its documents and audit events stay',
    access: 'account',
    body: deleteAccountBodySchema,
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
