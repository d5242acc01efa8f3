import type { CreateDocumentBody, Role } from '@drawerful/contract';
import { signUpOwner, type MemberClient, requireSuccess } from '../helpers/cabinet';

/** Appears in the name of every hidden drawer, folder and document, and in no other name. */
export const HIDDEN_WORD = 'Zanzibar';

export interface People {
  owner: MemberClient;
  /** The member or owner from whom the document is hidden. */
  viewer: MemberClient;
}

interface Location {
  /** The folder that receives the hidden document; null is the Filing Basket. */
  folderId: string | null;
  /** The folder and the drawer, if they are hidden too. */
  hiddenIds?: { folder: string; drawer?: string };
  /** The owner of the folder's business, if it is not the viewer's. */
  foreignOwner?: MemberClient;
}

export interface HidingScenario {
  description: string;
  viewerRoles: Role[];
  /** Runs in both compared businesses. The remaining fields apply to the one with the document. */
  prepareLocation(people: People): Location | Promise<Location>;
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

function setViewerAccess({ owner, viewer }: People, access: object) {
  return requireSuccess(owner.patch(`/members/${viewer.memberId}`, access));
}

function getVisibleFolder({ owner }: People): Location {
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

/** Every way in which a document can be hidden. */
export const HIDING_SCENARIOS: HidingScenario[] = [
  {
    description: 'in a sensitive folder',
    viewerRoles: ['member'],
    prepareLocation: ({ owner }) => ({
      folderId: owner.folderIds.HR,
      hiddenIds: { folder: owner.folderIds.HR },
    }),
  },
  {
    description: 'marked sensitive in a visible folder',
    viewerRoles: ['member'],
    prepareLocation: getVisibleFolder,
    documentFields: { sensitive: true },
  },
  {
    description: 'marked sensitive in the basket',
    viewerRoles: ['member'],
    async prepareLocation(people) {
      await setViewerAccess(people, { sensitiveAccess: true });
      return getBasket();
    },
    documentFields: { sensitive: true },
  },
  {
    description: 'held in the basket',
    viewerRoles: ['member'],
    prepareLocation: getBasket,
  },
  {
    description: 'with its own lock',
    viewerRoles: ['member', 'owner'],
    prepareLocation: getVisibleFolder,
    hideDocument: lockDocument,
  },
  {
    description: 'locked in the basket after the viewer created it',
    viewerRoles: ['member', 'owner'],
    prepareLocation: getBasket,
    isCreatedByViewer: true,
    hideDocument: lockDocument,
  },
  {
    description: 'in a locked folder',
    viewerRoles: ['member', 'owner'],
    async prepareLocation({ owner }) {
      const location = await createFolder(owner);
      await lockToOwner(owner, `/folders/${location.folderId}`);
      return location;
    },
  },
  {
    description: 'in a locked drawer',
    viewerRoles: ['member', 'owner'],
    async prepareLocation({ owner }) {
      const location = await createDrawerWithFolder(owner);
      await lockToOwner(owner, `/drawers/${location.hiddenIds.drawer}`);
      return location;
    },
  },
  {
    description: 'in a folder that is not allowed',
    viewerRoles: ['member'],
    async prepareLocation(people) {
      const { AP, AR } = people.owner.folderIds;
      await setViewerAccess(people, { allowedFolderIds: [AP, AR] });
      return createFolder(people.owner);
    },
  },
  {
    description: 'in a drawer that is not allowed',
    viewerRoles: ['member'],
    async prepareLocation(people) {
      await setViewerAccess(people, { allowedDrawerIds: [people.owner.drawerId] });
      return createDrawerWithFolder(people.owner);
    },
  },
  {
    description: 'in the basket of a viewer who is limited to one drawer',
    viewerRoles: ['member'],
    async prepareLocation(people) {
      const allowedDrawerIds = [people.owner.drawerId];
      await setViewerAccess(people, { allowedDrawerIds, sensitiveAccess: true });
      return getBasket();
    },
  },
  {
    description: 'that another person is still uploading',
    viewerRoles: ['member', 'owner'],
    prepareLocation: getVisibleFolder,
    documentFields: { fileCount: 10 },
  },
  {
    description: 'in the trash',
    viewerRoles: ['member'],
    prepareLocation: getVisibleFolder,
    hideDocument: deleteDocument,
  },
  {
    description: 'locked and in the trash',
    viewerRoles: ['owner'],
    prepareLocation: getVisibleFolder,
    async hideDocument(owner, documentId) {
      await lockDocument(owner, documentId);
      await deleteDocument(owner, documentId);
    },
  },
  {
    description: 'of another business',
    viewerRoles: ['member', 'owner'],
    async prepareLocation({ owner }) {
      const foreignOwner = await signUpOwner({ url: owner.baseUrl });
      return { ...(await createDrawerWithFolder(foreignOwner)), foreignOwner };
    },
  },
];
