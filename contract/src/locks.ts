import * as z from 'zod';
import { memberSchema } from './accounts';
import { drawerSchema, folderSchema } from './cabinet';
import { idParamsSchema, lockedToSchema } from './common';
import { documentDetailSchema } from './documents';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

export type LockableType = 'drawer' | 'folder' | 'document';

/** The names of the visibility conditions. A member sees an item when all of them hold. */
const accessConditionSchema = z.enum([
  'drawerAllowed',
  'drawerLock',
  'folderAllowed',
  'folderLock',
  'folderSensitivity',
  'uploadStatus',
  'documentLock',
  'documentSensitivity',
  'basketHold',
  'basketAllowed',
]);
export type AccessCondition = z.infer<typeof accessConditionSchema>;

export const memberVisibilitySchema = memberSchema
  .pick({ id: true, displayName: true, email: true, role: true })
  .extend({
    /** Empty if the member can see the item. */
    failedConditions: z.array(accessConditionSchema),
  });
export type MemberVisibility = z.infer<typeof memberVisibilitySchema>;

const itemAccessSchema = z.object({
  /** The item's own lock, without those of its folder and drawer. */
  lockedTo: lockedToSchema,
  /** Every member of the business, by name. */
  members: z.array(memberVisibilitySchema),
});
export type ItemAccess = z.infer<typeof itemAccessSchema>;

export const lockBodySchema = z.object({ lockedTo: lockedToSchema });
export type LockBody = z.infer<typeof lockBodySchema>;

export const lockEndpoints = {
  setDrawerLock: {
    ...routes.setDrawerLock,
    summary: 'Lock a drawer to the given members and the caller; null unlocks',
    access: 'owner',
    params: idParamsSchema,
    body: lockBodySchema,
    response: drawerSchema,
  },
  setFolderLock: {
    ...routes.setFolderLock,
    summary: 'Lock a folder to the given members and the caller; null unlocks',
    access: 'owner',
    params: idParamsSchema,
    body: lockBodySchema,
    response: folderSchema,
  },
  setDocumentLock: {
    ...routes.setDocumentLock,
    summary: 'Lock a document to the given members and the caller; null unlocks',
    access: 'owner',
    params: idParamsSchema,
    body: lockBodySchema,
    response: documentDetailSchema,
  },
  getDrawerAccess: {
    ...routes.getDrawerAccess,
    summary: 'List who can see a drawer, and why the others cannot',
    access: 'owner',
    params: idParamsSchema,
    response: itemAccessSchema,
  },
  getFolderAccess: {
    ...routes.getFolderAccess,
    summary: 'List who can see a folder, and why the others cannot',
    access: 'owner',
    params: idParamsSchema,
    response: itemAccessSchema,
  },
  getDocumentAccess: {
    ...routes.getDocumentAccess,
    summary: 'List who can see a document, and why the others cannot',
    access: 'owner',
    params: idParamsSchema,
    response: itemAccessSchema,
  },
  releaseHold: {
    ...routes.releaseHold,
    summary: 'Release a held Filing Basket entry; a repeat changes nothing',
    access: 'member',
    params: idParamsSchema,
    response: documentDetailSchema,
  },
} as const satisfies Record<string, Endpoint>;
