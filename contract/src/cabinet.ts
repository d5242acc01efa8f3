import * as z from 'zod';
import {
  createListSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  lockedToSchema,
  nameSchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

export const DEFAULT_FOLDER_NAMES = [
  'AP',
  'AR',
  'HR',
  'Bank',
  'Taxes',
  'Insurance',
  'Licenses & Permits',
  'Fleet',
  'Legal',
  'Medical',
  'I-9',
] as const;
export type DefaultFolderName = (typeof DEFAULT_FOLDER_NAMES)[number];

export const SENSITIVE_FOLDER_NAMES: readonly DefaultFolderName[] = [
  'HR',
  'Legal',
  'Medical',
  'I-9',
];

const businessSchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  ownerIds: z.array(idSchema),
});
export type Business = z.infer<typeof businessSchema>;

export const drawerSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  name: z.string(),
  lockedTo: lockedToSchema,
  sortOrder: z.int(),
  documentCount: z.int(),
});
export type Drawer = z.infer<typeof drawerSchema>;

export const folderSchema = z.object({
  id: idSchema,
  drawerId: idSchema,
  name: z.string(),
  isDefault: z.boolean(),
  /** The name that a default folder was created with. A rename does not change it. */
  defaultName: z.enum(DEFAULT_FOLDER_NAMES).nullable(),
  sensitive: z.boolean(),
  lockedTo: lockedToSchema,
  documentCount: z.int(),
});
export type Folder = z.infer<typeof folderSchema>;

export function isAlwaysSensitive({ defaultName }: Pick<Folder, 'defaultName'>): boolean {
  return defaultName !== null && SENSITIVE_FOLDER_NAMES.includes(defaultName);
}

/** Every drawer and folder visible to the caller, for navigation and folder pickers. */
const cabinetSchema = z.object({
  drawers: z.array(drawerSchema),
  folders: z.array(folderSchema),
  basketCount: z.int(),
  /** The number of items in the caller's Review Basket today. */
  reviewCount: z.int(),
});
export type Cabinet = z.infer<typeof cabinetSchema>;

export const nameBodySchema = z.object({ name: nameSchema });
const folderBodySchema = nameBodySchema.extend({ sensitive: z.boolean().optional() });
export type FolderBody = z.infer<typeof folderBodySchema>;

export const cabinetEndpoints = {
  createBusiness: {
    ...routes.createBusiness,
    summary: 'Create a business with its first drawer',
    access: 'account',
    body: nameBodySchema,
    response: businessSchema,
  },
  getCabinet: {
    ...routes.getCabinet,
    summary: 'Get all visible drawers and folders, with counts',
    access: 'member',
    response: cabinetSchema,
  },
  listDrawers: {
    ...routes.listDrawers,
    summary: 'List visible drawers',
    access: 'member',
    query: listQuerySchema,
    response: createListSchema(drawerSchema),
  },
  createDrawer: {
    ...routes.createDrawer,
    summary: 'Create a drawer with the default folders',
    access: 'owner',
    body: nameBodySchema,
    response: drawerSchema,
  },
  updateDrawer: {
    ...routes.updateDrawer,
    summary: 'Rename a drawer',
    access: 'owner',
    params: idParamsSchema,
    body: nameBodySchema,
    response: drawerSchema,
  },
  deleteDrawer: {
    ...routes.deleteDrawer,
    summary: 'Delete an empty drawer',
    access: 'owner',
    params: idParamsSchema,
    status: 204,
  },
  listFolders: {
    ...routes.listFolders,
    summary: "List a drawer's visible folders",
    access: 'member',
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(folderSchema),
  },
  createFolder: {
    ...routes.createFolder,
    summary: 'Create a folder',
    access: 'owner',
    params: idParamsSchema,
    body: folderBodySchema,
    response: folderSchema,
  },
  updateFolder: {
    ...routes.updateFolder,
    summary: 'Rename a folder or change its sensitivity',
    access: 'owner',
    params: idParamsSchema,
    body: folderBodySchema.partial(),
    response: folderSchema,
  },
  deleteFolder: {
    ...routes.deleteFolder,
    summary: 'Delete an empty folder',
    access: 'owner',
    params: idParamsSchema,
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
