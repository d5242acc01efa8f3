import { randomUUID } from 'node:crypto';
import { DEFAULT_FOLDER_NAMES, SENSITIVE_FOLDER_NAMES } from '@drawerful/contract';
import type { AuditEvent, CurrentMember, DocumentDetail } from '@drawerful/contract';
import type { Drawer, Folder, ReviewItem, SearchEntry } from '@drawerful/contract';

export type StoredMember = CurrentMember & { password: string; recentSearches: SearchEntry[] };
export type StoredDocument = DocumentDetail & { fileCount: number };
export type StoredDrawer = Omit<Drawer, 'documentCount'>;
export type StoredFolder = Omit<Folder, 'documentCount'>;
export type StoredReviewItem = Omit<ReviewItem, 'document'> & { passedFromId?: string };

/** One business. `documents` and `auditEvents` are ordered newest first. */
export interface Store {
  businessId: string;
  members: StoredMember[];
  membersByToken: Map<string, StoredMember>;
  drawers: [StoredDrawer];
  folders: StoredFolder[];
  documents: StoredDocument[];
  reviewItems: StoredReviewItem[];
  auditEvents: AuditEvent[];
}

/** Creates a business with one drawer, the default folders and no members. */
export function createStore(): Store {
  const businessId = randomUUID();
  const drawer = { id: randomUUID(), businessId, name: 'Main', lockedTo: null, sortOrder: 0 };
  return {
    businessId,
    members: [],
    membersByToken: new Map(),
    drawers: [drawer],
    folders: DEFAULT_FOLDER_NAMES.map((name) => ({
      id: randomUUID(),
      drawerId: drawer.id,
      name,
      isDefault: true,
      defaultName: name,
      sensitive: SENSITIVE_FOLDER_NAMES.includes(name),
      lockedTo: null,
    })),
    documents: [],
    reviewItems: [],
    auditEvents: [],
  };
}

/** Inserts a member: by default with the whole cabinet and no sensitive access. */
export function insertMember(store: Store, fields: Partial<CurrentMember>): StoredMember {
  const member: StoredMember = {
    id: randomUUID(),
    businessId: store.businessId,
    businessName: 'Test Co',
    email: `user-${store.members.length}@example.com`,
    displayName: 'Test User',
    password: randomUUID(),
    hasPassword: true,
    role: 'member',
    sensitiveAccess: fields.role === 'owner',
    allowedDrawerIds: null,
    allowedFolderIds: null,
    aiConsent: 'unset',
    suggestionsAvailable: false,
    reminderHour: 8,
    reminderMail: true,
    pushTokenIds: [],
    timeZone: 'UTC',
    recentSearches: [],
    ...fields,
  };
  store.members.push(member);
  return member;
}

/** Returns the new session's token. */
export function insertSession(store: Store, member: StoredMember): string {
  const token = randomUUID();
  store.membersByToken.set(token, member);
  return token;
}

export function insertDocumentEvent(
  store: Store,
  actor: StoredMember,
  documentId: string,
  action: AuditEvent['action'],
): void {
  store.auditEvents.unshift({
    id: randomUUID(),
    businessId: store.businessId,
    documentId,
    subjectType: 'document',
    subjectId: documentId,
    actorId: actor.id,
    action,
    before: null,
    after: null,
    at: new Date().toISOString(),
    namesById: { [actor.id]: actor.displayName },
  });
}
