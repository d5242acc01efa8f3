import type { Route } from './endpoint';

/**
 * The method and path of each endpoint, by operation id. This module imports no schema, so the app
 * can send requests before it has loaded zod.
 */
export const routes = {
  signUp: { method: 'post', path: '/auth/signup' },
  logIn: { method: 'post', path: '/auth/login' },
  submitEmailLink: { method: 'post', path: '/auth/email-link' },
  logOut: { method: 'post', path: '/auth/logout' },
  getSession: { method: 'get', path: '/auth/session' },
  getCurrentMember: { method: 'get', path: '/me' },
  updateCurrentMember: { method: 'patch', path: '/me' },
  setPassword: { method: 'put', path: '/me/password' },
  listDevices: { method: 'get', path: '/me/devices' },
  signOutDevice: { method: 'delete', path: '/me/devices/:id' },
  deleteAccount: { method: 'post', path: '/me/deletion' },

  listAssignees: { method: 'get', path: '/documents/:id/assignees' },

  listDocumentHistory: { method: 'get', path: '/documents/:id/history' },
  listActivity: { method: 'get', path: '/activity' },

  getBackupStatus: { method: 'get', path: '/backup' },

  applyBulkAction: { method: 'post', path: '/bulk-actions' },

  createBusiness: { method: 'post', path: '/businesses' },
  getCabinet: { method: 'get', path: '/cabinet' },
  listDrawers: { method: 'get', path: '/drawers' },
  createDrawer: { method: 'post', path: '/drawers' },
  updateDrawer: { method: 'patch', path: '/drawers/:id' },
  deleteDrawer: { method: 'delete', path: '/drawers/:id' },
  listFolders: { method: 'get', path: '/drawers/:id/folders' },
  createFolder: { method: 'post', path: '/drawers/:id/folders' },
  updateFolder: { method: 'patch', path: '/folders/:id' },
  deleteFolder: { method: 'delete', path: '/folders/:id' },

  listFoundDates: { method: 'get', path: '/documents/:id/dates' },

  createDocument: { method: 'post', path: '/documents' },
  cancelUpload: { method: 'delete', path: '/documents/:id/upload' },
  finishUpload: { method: 'post', path: '/documents/:id/finish' },
  getDocument: { method: 'get', path: '/documents/:id' },
  getDocumentMetadata: { method: 'get', path: '/documents/:id/metadata' },
  updateDocument: { method: 'patch', path: '/documents/:id' },
  listFolderDocuments: { method: 'get', path: '/folders/:id/documents' },
  listBasketDocuments: { method: 'get', path: '/basket' },

  getDuplicate: { method: 'get', path: '/documents/:id/duplicate' },
  lookUpHashes: { method: 'post', path: '/files/lookup' },

  previewExport: { method: 'post', path: '/exports/preview' },
  createExport: { method: 'post', path: '/exports' },
  downloadExport: { method: 'get', path: '/exports/:id' },
  exportFolder: { method: 'get', path: '/folders/:id/export' },

  createInvite: { method: 'post', path: '/invites' },
  listInvites: { method: 'get', path: '/invites' },
  revokeInvite: { method: 'delete', path: '/invites/:id' },
  acceptInvite: { method: 'post', path: '/invites/accept' },

  setDrawerLock: { method: 'put', path: '/drawers/:id/lock' },
  setFolderLock: { method: 'put', path: '/folders/:id/lock' },
  setDocumentLock: { method: 'put', path: '/documents/:id/lock' },
  getDrawerAccess: { method: 'get', path: '/drawers/:id/access' },
  getFolderAccess: { method: 'get', path: '/folders/:id/access' },
  getDocumentAccess: { method: 'get', path: '/documents/:id/access' },
  releaseHold: { method: 'post', path: '/documents/:id/release' },

  getPageLayout: { method: 'get', path: '/documents/:id/page-layout' },
  getLayoutThumbnail: { method: 'get', path: '/documents/:id/page-layout/:index' },
  updatePageLayout: { method: 'put', path: '/documents/:id/page-layout' },
  mergeDocuments: { method: 'post', path: '/merges' },

  uploadPage: { method: 'put', path: '/documents/:id/pages/:index' },
  getPageImage: { method: 'get', path: '/documents/:id/pages/:index' },
  getDocumentPdf: { method: 'get', path: '/documents/:id/pdf' },

  getReadingStatus: { method: 'get', path: '/documents/:id/reading' },

  listRecentDocuments: { method: 'get', path: '/recent-documents' },

  registerPushToken: { method: 'post', path: '/me/push-tokens' },

  listReviewItems: { method: 'get', path: '/review-items' },
  listTeamReviewItems: { method: 'get', path: '/review-items/team' },
  getReviewForecast: { method: 'get', path: '/review-items/forecast' },
  listDocumentReviewItems: { method: 'get', path: '/documents/:id/review-items' },
  createReviewItem: { method: 'post', path: '/documents/:id/review-items' },
  updateReviewItem: { method: 'patch', path: '/review-items/:id' },
  listDeadlines: { method: 'get', path: '/deadlines' },

  searchDocuments: { method: 'get', path: '/search' },
  listRecentSearches: { method: 'get', path: '/search/recent' },
  addRecentSearch: { method: 'post', path: '/search/recent' },
  clearRecentSearches: { method: 'delete', path: '/search/recent' },

  suggestFiling: { method: 'post', path: '/documents/:id/suggest' },

  getHealth: { method: 'get', path: '/health' },

  listMembers: { method: 'get', path: '/members' },
  updateMember: { method: 'patch', path: '/members/:id' },
  removeMember: { method: 'delete', path: '/members/:id' },
  leaveBusiness: { method: 'delete', path: '/me/membership' },

  deleteDocument: { method: 'delete', path: '/documents/:id' },
  restoreDocument: { method: 'post', path: '/documents/:id/restore' },
  listTrash: { method: 'get', path: '/trash' },
} as const satisfies Record<string, Route>;
