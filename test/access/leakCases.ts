import type { endpoints } from '@drawerful/contract';
import { createEmailAddress } from '../helpers/apiClient';
import { buildDocumentBody, createDocument, uploadDocument } from '../helpers/cabinet';
import { computeSha256 } from '../helpers/files';
import { createInvite } from '../helpers/invites';
import { BULK_LEAK_CASES } from './bulkLeakCases';
import {
  EXPORT_CONTAINER_CASES,
  EXPORT_DOWNLOAD_CASES,
  EXPORT_SELECTION_CASE,
} from './exportLeakCases';
import { HIDDEN_WORD } from './hidingScenarios';
import {
  buildLockBody,
  buildLogInBody,
  buildReviewItemInput,
  buildSecondSessionInput,
  buildSuggestionInput,
  type LeakCase,
  listPages,
  sendBody,
  targetAllowLists,
  targetItem,
} from './leakCaseBuilders';
import { PAGE_TOOL_CASES } from './pageToolCases';

/**
 * The requests of the leak test, for every endpoint. They are sent in this order and change the
 * visible items, so deletions and the viewer's departure come last.
 */
export const LEAK_CASES: Record<keyof typeof endpoints, LeakCase[]> = {
  getBackupStatus: [{}],
  getHealth: [{}],
  getSession: [{}],
  getCurrentMember: [{}],
  updateCurrentMember: [sendBody(() => ({ reminderHour: 9 }))],
  registerPushToken: [sendBody(() => ({ token: 'device-token' }))],

  getCabinet: [{}],
  listDrawers: [listPages()],
  listFolders: [targetItem('drawer')],
  listFolderDocuments: ['all', 'bills'].map((type) => ({
    ...listPages({ type }),
    target: 'folder',
  })),
  listBasketDocuments: [listPages()],
  // "Marsh" matches only the hidden name as typed, and the visible "March" with one typo.
  searchDocuments: ['invoice', HIDDEN_WORD, 'zanz', 'zanzibat', 'Marsh', 'AP', 'HR'].map((q) =>
    listPages({ q }),
  ),
  addRecentSearch: [sendBody(() => ({ query: 'invoice' }))],
  listRecentSearches: [{}],
  clearRecentSearches: [{}],

  getDocument: [targetItem('document')],
  getDocumentMetadata: [targetItem('document')],
  listRecentDocuments: [{}],
  listFoundDates: [targetItem('document')],
  lookUpHashes: [
    {
      target: 'folder',
      buildInput: ({ files }, folderId) => ({
        body: { folderId, hashes: [computeSha256(files.hidden)] },
      }),
      hiddenStatus: 200,
    },
    sendBody(({ files }) => ({ folderId: null, hashes: [computeSha256(files.hidden)] })),
  ],
  getReadingStatus: [targetItem('document')],
  getDocumentPdf: [targetItem('document')],
  exportFolder: [targetItem('folder')],
  previewExport: [{}, ...EXPORT_CONTAINER_CASES, { ...EXPORT_SELECTION_CASE, hiddenStatus: 200 }],
  createExport: [{}, ...EXPORT_CONTAINER_CASES, EXPORT_SELECTION_CASE],
  downloadExport: EXPORT_DOWNLOAD_CASES,
  getPageImage: [
    ...['thumb', 'full'].map((size): LeakCase => ({
      target: 'document',
      buildInput: (_, id) => ({ params: { id, index: 0 }, query: { size } }),
    })),
    {
      target: 'document',
      buildInput: (_, id) => ({ params: { id, index: 99 } }),
      visibleStatus: 404,
    },
  ],
  suggestFiling: [
    { target: 'document', buildInput: buildSuggestionInput },
    {
      target: 'document',
      buildInput: (fixture, id) => buildSuggestionInput(fixture, id, fixture.files.unused),
      hiddenStatus: 200,
    },
  ],
  createDocument: [
    {
      target: 'folder',
      buildInput: (_, folderId) => ({ body: buildDocumentBody({ name: 'New', folderId }) }),
    },
    {
      target: 'folder',
      buildInput: (_, id) => ({ body: buildDocumentBody({ name: 'New', suggestedFolderId: id }) }),
      hiddenStatus: 200,
    },
  ],
  getDuplicate: [
    targetItem('document'),
    {
      async buildInput({ viewer, files }) {
        const { id } = await uploadDocument(viewer, { name: 'Copy', files: [files.hidden] });
        return { params: { id } };
      },
    },
  ],
  uploadPage: [
    {
      target: 'document',
      buildInput: ({ files }, id) => ({ params: { id, index: 1 }, body: files.hidden }),
    },
    {
      target: 'document',
      buildInput: ({ files }, id) => ({ params: { id, index: 0 }, body: files.unused }),
      visibleStatus: 409,
    },
    {
      // A new document that duplicates a file of the hidden one.
      async buildInput({ viewer, files }) {
        const { id } = await createDocument(viewer, { name: 'Duplicate' });
        return { params: { id, index: 0 }, body: files.hidden };
      },
    },
  ],
  cancelUpload: [{ ...targetItem('document'), hiddenStatus: 204 }],
  finishUpload: [{ ...targetItem('document'), isRepeatForCreator: true }],
  updateDocument: [
    targetItem('document', () => ({ name: 'Renamed', sensitive: false })),
    targetItem('document', ({ viewer }) => ({ folderId: viewer.folderIds.AR })),
    {
      target: 'folder',
      buildInput: ({ basketEntryId }, folderId) => ({
        params: { id: basketEntryId },
        body: { folderId },
      }),
    },
  ],
  releaseHold: [targetItem('document')],

  createReviewItem: [targetItem('document', ({ viewer }) => ({ assigneeId: viewer.memberId }))],
  listReviewItems: [listPages(), listPages({ upcoming: 'true' })],
  listTeamReviewItems: [listPages()],
  listDocumentReviewItems: [targetItem('document')],
  getReviewForecast: [{}],
  listDeadlines: [listPages({ from: '2026-01-01' })],
  updateReviewItem: [{ buildInput: buildReviewItemInput }],

  setDrawerLock: [targetItem('drawer', buildLockBody)],
  setFolderLock: [targetItem('folder', buildLockBody)],
  setDocumentLock: [targetItem('document', buildLockBody)],
  getDrawerAccess: [targetItem('drawer')],
  getFolderAccess: [targetItem('folder')],
  listAssignees: [targetItem('document')],
  getDocumentAccess: [targetItem('document')],

  createDrawer: [sendBody(() => ({ name: 'New' }))],
  updateDrawer: [targetItem('drawer', () => ({ name: 'Renamed' }))],
  deleteDrawer: [{ ...targetItem('drawer'), visibleStatus: 409 }],
  createFolder: [targetItem('drawer', () => ({ name: 'New' }))],
  updateFolder: [targetItem('folder', () => ({ name: 'Renamed' }))],
  deleteFolder: [{ ...targetItem('folder'), visibleStatus: 409 }],

  applyBulkAction: BULK_LEAK_CASES,
  ...PAGE_TOOL_CASES,

  deleteDocument: [targetItem('document')],
  listTrash: [listPages()],
  restoreDocument: [targetItem('document')],

  createInvite: targetAllowLists((_, access) => ({
    body: { email: createEmailAddress(), role: 'member', ...access },
  })),
  listInvites: [listPages()],
  revokeInvite: [{ buildInput: ({ inviteId }) => ({ params: { id: inviteId } }) }],
  listMembers: [listPages()],
  updateMember: targetAllowLists(({ colleague }, body) => ({
    params: { id: colleague.memberId },
    body,
  })),
  removeMember: [{ buildInput: ({ colleague }) => ({ params: { id: colleague.memberId } }) }],

  listDocumentHistory: [{ ...listPages({ limit: '5' }), target: 'document' }],
  listActivity: [
    listPages({ limit: '20' }),
    listPages({ actions: 'rename,lock,delete' }),
    { buildInput: ({ owner }) => ({ query: { actorId: owner.memberId } }) },
  ],

  signUp: [
    sendBody(({ viewer }) => ({
      email: createEmailAddress(),
      password: viewer.password,
      displayName: 'New',
    })),
  ],
  submitEmailLink: [{ ...sendBody(({ viewer }) => ({ email: viewer.email })), visibleStatus: 202 }],
  logIn: [sendBody(buildLogInBody)],
  listDevices: [{}],
  signOutDevice: [{ buildInput: buildSecondSessionInput }],
  logOut: [{ buildInput: buildSecondSessionInput }],
  setPassword: [sendBody(({ viewer: { password } }) => ({ password, currentPassword: password }))],
  leaveBusiness: [{}],
  createBusiness: [sendBody(() => ({ name: 'New' }))],
  acceptInvite: [
    sendBody(async ({ owner, viewer }) => {
      const { code } = await createInvite(owner, viewer.email);
      return { code };
    }),
  ],
  deleteAccount: [sendBody(({ viewer }) => ({ currentPassword: viewer.password }))],
};
