// Generated values refer to records by index, so that fast-check can insert a value again, with new
// ids, while it shrinks a counterexample.
import { randomUUID } from 'node:crypto';
import { holdReasonSchema } from '@drawerful/contract';
import { createSession } from '@drawerful/server/src/accounts/sessions';
import { accounts } from '@drawerful/server/src/accounts/tables';
import { businesses, drawers, folders } from '@drawerful/server/src/cabinet/tables';
import { documents } from '@drawerful/server/src/documents/tables';
import { members } from '@drawerful/server/src/team/tables';
import fc from 'fast-check';
import { ApiClient } from '../helpers/apiClient';
import type { TestServer } from '../helpers/server';

const RECORD_COUNTS = { member: 5, drawer: 3, folder: 6, document: 20 };
const MIN_OWNER_COUNT = 2;

type RecordType = keyof typeof RECORD_COUNTS;

export type GeneratedValue<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listIndexes(recordType: RecordType) {
  return Array.from({ length: RECORD_COUNTS[recordType] }, (_, index) => index);
}

export function generateIndex(recordType: RecordType) {
  return fc.constantFrom(...listIndexes(recordType));
}

/** Generates a lock or an allow list: null, or a possibly empty list of indexes. */
function generateRestriction(recordType: RecordType) {
  return fc.oneof(
    { arbitrary: fc.constant(null), weight: 2 },
    { arbitrary: fc.subarray(listIndexes(recordType)), weight: 1 },
  );
}

function generateRecords<Value>(recordType: RecordType, arbitrary: fc.Arbitrary<Value>) {
  const length = RECORD_COUNTS[recordType];
  return fc.array(arbitrary, { minLength: length, maxLength: length });
}

/** Generates a boolean that is true once in `period` values. */
function generateFlag(period: number) {
  return fc.integer({ min: 1, max: period }).map((value) => value === period);
}

export const accessArbitrary = fc.record({
  role: fc.constantFrom('member', 'member', 'owner'),
  sensitiveAccess: fc.boolean(),
  drawerIndexes: generateRestriction('drawer'),
  folderIndexes: generateRestriction('folder'),
});

/** Random locks can exclude every owner, which the API refuses, so API tests turn `hasLocks` off. */
export function generateBusiness({ hasLocks = false, hasAssignees = false }) {
  const lockIndexes = hasLocks ? generateRestriction('member') : fc.constant(null);
  const drawer = fc.record({ lockIndexes });
  const folder = fc.record({
    drawerIndex: generateIndex('drawer'),
    sensitive: generateFlag(4),
    lockIndexes,
  });
  const document = fc.record({
    folderIndex: fc.option(generateIndex('folder'), { freq: 3 }),
    creatorIndex: generateIndex('member'),
    unfinishedStatus: fc.constantFrom(null, null, null, null, 'uploading', 'failed'),
    holdReason: fc.constantFrom(null, null, ...holdReasonSchema.options),
    sensitive: generateFlag(4),
    isDeleted: generateFlag(6),
    assigneeIndexes: hasAssignees ? generateRestriction('member') : fc.constant(null),
    lockIndexes,
  });
  return fc.record({
    members: generateRecords('member', accessArbitrary),
    drawers: generateRecords('drawer', drawer),
    folders: generateRecords('folder', folder),
    documents: generateRecords('document', document),
  });
}

type BusinessPlan = GeneratedValue<ReturnType<typeof generateBusiness>>;
export type RecordIds = Record<RecordType, string[]>;

function createIds(recordType: RecordType): string[] {
  return listIndexes(recordType).map(() => randomUUID());
}

function resolveId(ids: string[], index: number): string {
  const id = ids[index];
  if (id === undefined) throw new Error(`No id at index=${index}`);
  return id;
}

export function resolveIds(ids: string[], indexes: number[] | null) {
  return indexes && indexes.map((index) => resolveId(ids, index));
}

export function resolveAccess(ids: RecordIds, access: GeneratedValue<typeof accessArbitrary>) {
  return {
    role: access.role,
    sensitiveAccess: access.sensitiveAccess,
    allowedDrawerIds: resolveIds(ids.drawer, access.drawerIndexes),
    allowedFolderIds: resolveIds(ids.folder, access.folderIndexes),
  };
}

function buildDocumentRows(plan: BusinessPlan, businessId: string, ids: RecordIds, now: Date) {
  return plan.documents.map((document, index): typeof documents.$inferInsert => {
    const { folderIndex } = document;
    const isInBasket = folderIndex === null;
    const createdBy = resolveId(ids.member, document.creatorIndex);
    return {
      id: resolveId(ids.document, index),
      businessId,
      folderId: isInBasket ? null : resolveId(ids.folder, folderIndex),
      name: `Document ${index}`,
      status: document.unfinishedStatus ?? (isInBasket ? 'basket' : 'filed'),
      source: 'scan',
      expectedFileCount: 1,
      sensitive: document.sensitive,
      holdReason: isInBasket ? document.holdReason : null,
      lockedTo: resolveIds(ids.member, document.lockIndexes),
      itemAssigneeIds: resolveIds(ids.member, document.assigneeIndexes),
      paperDate: '2026-01-15',
      createdBy,
      createdAt: now,
      updatedAt: now,
      deletedAt: document.isDeleted ? now : null,
      deletedBy: document.isDeleted ? createdBy : null,
    };
  });
}

/** Inserts `plan` directly into the database, with a session for each member. */
export async function insertBusiness(server: TestServer, plan: BusinessPlan) {
  const now = server.clock.now();
  const businessId = randomUUID();
  const ids: RecordIds = {
    member: createIds('member'),
    drawer: createIds('drawer'),
    folder: createIds('folder'),
    document: createIds('document'),
  };
  const accountRows = ids.member.map((id, index) => ({
    id,
    email: `${id}@example.com`,
    displayName: `Member ${index}`,
    createdAt: now,
  }));
  const memberRows = plan.members.map((access, index) => ({
    id: resolveId(ids.member, index),
    businessId,
    ...resolveAccess(ids, index < MIN_OWNER_COUNT ? { ...access, role: 'owner' } : access),
    joinedAt: now,
  }));
  const drawerRows = plan.drawers.map((drawer, index) => ({
    id: resolveId(ids.drawer, index),
    businessId,
    name: `Drawer ${index}`,
    sortOrder: index,
    lockedTo: resolveIds(ids.member, drawer.lockIndexes),
  }));
  const folderRows = plan.folders.map((folder, index) => ({
    id: resolveId(ids.folder, index),
    drawerId: resolveId(ids.drawer, folder.drawerIndex),
    name: `Folder ${index}`,
    sensitive: folder.sensitive,
    lockedTo: resolveIds(ids.member, folder.lockIndexes),
  }));

  const tokensByMemberId = new Map<string, string>();
  await server.dependencies.database.transaction(async (transaction) => {
    await transaction
      .insert(businesses)
      .values({ id: businessId, name: 'Test Co', createdAt: now });
    await server.dependencies.keyStore.createBusinessKey(transaction, businessId);
    await transaction.insert(accounts).values(accountRows);
    await transaction.insert(members).values(memberRows);
    await transaction.insert(drawers).values(drawerRows);
    await transaction.insert(folders).values(folderRows);
    await transaction.insert(documents).values(buildDocumentRows(plan, businessId, ids, now));
    for (const accountId of ids.member) {
      const session = { accountId, signInMethod: 'password', createdAt: now } as const;
      tokensByMemberId.set(accountId, await createSession(transaction, session));
    }
  });

  const getClient = (memberId: string) => new ApiClient(server.url, tokensByMemberId.get(memberId));
  return { businessId, ids, getClient };
}

export type InsertedBusiness = Awaited<ReturnType<typeof insertBusiness>>;
