import type { CreateDocumentBody } from '@drawerful/contract';
import {
  type MemberAccess,
  type MemberClient,
  requireSuccess,
  signUpOwner,
} from '../helpers/cabinet';

/** Appears in the name of every hidden drawer, folder and document, and in no other name. */
export const HIDDEN_WORD = 'Zanzibar';

/** The access of each kind of viewer from whom a document can be hidden. */
export const VIEWER_ACCESS = {
  member: () => ({}),
  owner: () => ({ role: 'owner' }),
  sensitiveMember: () => ({ sensitiveAccess: true }),
  folderLimitedMember: ({ folderIds }) => ({ allowedFolderIds: [folderIds.AP, folderIds.AR] }),
  // With sensitive access, so that no hold hides a basket entry.
  drawerLimitedMember: ({ drawerId }) => ({ allowedDrawerIds: [drawerId], sensitiveAccess: true }),
} satisfies Record<string, (owner: MemberClient) => MemberAccess>;

export type ViewerType = keyof typeof VIEWER_ACCESS;

export interface Location {
  /** The folder that receives the hidden document; null is the Filing Basket. */
  folderId: string | null;
  /** The folder and the drawer, if they are hidden too. */
  hiddenIds?: { folder: string; drawer?: string };
  /** The owner of the folder's business, if it is not the viewer's. */
  foreignOwner?: MemberClient;
}

export interface HidingScenario {
  description: string;
  viewerTypes: ViewerType[];
  /** Runs in both compared businesses. The remaining fields apply to the one with the documents. */
  prepareLocation(owner: MemberClient): Location | Promise<Location>;
  documentFields?: Partial<CreateDocumentBody>;
  isCreatedByViewer?: boolean;
  hideDocument?(owner: MemberClient, documentId: string): Promise<unknown>;
}

function lockToOwner(owner: MemberClient, itemPath: string) {
  return requireSuccess(owner.put(`${itemPath}/lock`, { lockedTo: [owner.memberId] }));
}

function lockDocument(owner: MemberClient, documentId: string) {
  return lockToOwner(owner, `/documents/${documentId}`);
}

function deleteDocument(owner: MemberClient, documentId: string) {
  return requireSuccess(owner.delete(`/documents/${documentId}`));
}

function getVisibleFolder(owner: MemberClient): Location {
  return { folderId: owner.folderIds.AP };
}

function getBasket(): Location {
  return { folderId: null };
}

async function createFolder(owner: MemberClient, drawerId = owner.drawerId) {
  const body = { name: `${HIDDEN_WORD} folder` };
  const { id } = await requireSuccess(owner.post(`/drawers/${drawerId}/folders`, body));
  return { folderId: id, hiddenIds: { folder: id } };
}

async function createDrawerWithFolder(owner: MemberClient) {
  const drawer = await requireSuccess(owner.post('/drawers', { name: `${HIDDEN_WORD} drawer` }));
  const { folderId } = await createFolder(owner, drawer.id);
  return { folderId, hiddenIds: { folder: folderId, drawer: drawer.id } };
}

/** Every way in which a document can be hidden, each with the viewers that it hides it from. */
export const HIDING_SCENARIOS: HidingScenario[] = [
  {
    description: 'in a sensitive folder',
    viewerTypes: ['member'],
    prepareLocation: (owner) => ({
      folderId: owner.folderIds.HR,
      hiddenIds: { folder: owner.folderIds.HR },
    }),
  },
  {
    description: 'marked sensitive in a visible folder',
    viewerTypes: ['member'],
    prepareLocation: getVisibleFolder,
    documentFields: { sensitive: true },
  },
  {
    description: 'marked sensitive in the basket',
    viewerTypes: ['sensitiveMember'],
    prepareLocation: getBasket,
    documentFields: { sensitive: true },
  },
  {
    description: 'held in the basket',
    viewerTypes: ['member'],
    prepareLocation: getBasket,
  },
  {
    description: 'with its own lock',
    viewerTypes: ['member', 'owner'],
    prepareLocation: getVisibleFolder,
    hideDocument: lockDocument,
  },
  {
    description: 'locked in the basket after the viewer created it',
    viewerTypes: ['member', 'owner'],
    prepareLocation: getBasket,
    isCreatedByViewer: true,
    hideDocument: lockDocument,
  },
  {
    description: 'in a locked folder',
    viewerTypes: ['member', 'owner'],
    async prepareLocation(owner) {
      const location = await createFolder(owner);
      await lockToOwner(owner, `/folders/${location.folderId}`);
      return location;
    },
  },
  {
    description: 'in a locked drawer',
    viewerTypes: ['member', 'owner'],
    async prepareLocation(owner) {
      const location = await createDrawerWithFolder(owner);
      await lockToOwner(owner, `/drawers/${location.hiddenIds.drawer}`);
      return location;
    },
  },
  {
    description: 'in a folder that is not allowed',
    viewerTypes: ['folderLimitedMember'],
    prepareLocation: createFolder,
  },
  {
    description: 'in a drawer that is not allowed',
    viewerTypes: ['drawerLimitedMember'],
    prepareLocation: createDrawerWithFolder,
  },
  {
    description: 'in the basket',
    viewerTypes: ['drawerLimitedMember'],
    prepareLocation: getBasket,
  },
  {
    description: 'that another person is still uploading',
    viewerTypes: ['member', 'owner'],
    prepareLocation: getVisibleFolder,
    documentFields: { fileCount: 10 },
  },
  {
    description: 'in the trash',
    viewerTypes: ['member'],
    prepareLocation: getVisibleFolder,
    hideDocument: deleteDocument,
  },
  {
    description: 'locked and in the trash',
    viewerTypes: ['owner'],
    prepareLocation: getVisibleFolder,
    async hideDocument(owner, documentId) {
      await lockDocument(owner, documentId);
      await deleteDocument(owner, documentId);
    },
  },
  {
    description: 'of another business',
    viewerTypes: ['member', 'owner'],
    async prepareLocation(owner) {
      const foreignOwner = await signUpOwner({ url: owner.baseUrl });
      return { ...(await createDrawerWithFolder(foreignOwner)), foreignOwner };
    },
  },
];
