import { randomUUID } from 'node:crypto';
import type {
  Cabinet,
  CreateDocumentBody,
  DefaultFolderName,
  DocumentDetail,
  Member,
} from '@drawerful/contract';
import { drawers, folders } from '@drawerful/server/src/cabinet/tables';
import { documents } from '@drawerful/server/src/documents/tables';
import { members } from '@drawerful/server/src/team/tables';
import { eq } from 'drizzle-orm';
import {
  type AccountClient,
  type ApiClient,
  type ApiResponse,
  signUp,
  type SignUpOptions,
} from './apiClient';
import { computeSha256, createJpeg } from './files';
import { insertAccount } from './insertAccount';
import type { TestServer } from './server';

/** A member's client, with the ids of the drawer "Main" and its folders, visible or not. */
export interface MemberClient extends AccountClient {
  businessId: string;
  drawerId: string;
  folderIds: Record<DefaultFolderName, string>;
}

export type MemberAccess = Partial<
  Pick<Member, 'role' | 'sensitiveAccess' | 'allowedDrawerIds' | 'allowedFolderIds'>
>;

const LOCKABLE_TABLES = { drawer: drawers, folder: folders, document: documents };

/** Returns the response body, or throws if a set-up request was refused. */
export async function requireSuccess(request: Promise<ApiResponse>) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Request failed with status=${status} code=${body?.code}`);
  return body;
}

async function createBusiness(client: AccountClient, name = 'Test Co'): Promise<MemberClient> {
  const business = await requireSuccess(client.post('/businesses', { name }));
  const cabinet = await requireSuccess(client.get('/cabinet'));
  const folderEntries = (cabinet as Cabinet).folders.map((folder) => [folder.name, folder.id]);
  return Object.assign(client, {
    businessId: business.id,
    drawerId: cabinet.drawers[0].id,
    folderIds: Object.fromEntries(folderEntries),
  });
}

/** Inserts an account and creates its business. */
export async function createOwner(
  server: TestServer,
  { businessName, ...account }: SignUpOptions & { businessName?: string } = {},
): Promise<MemberClient> {
  return createBusiness(await insertAccount(server, account), businessName);
}

/** As `createOwner`, through the API alone, which takes a password hash longer. */
export async function signUpOwner(server: { url: string }): Promise<MemberClient> {
  return createBusiness(await signUp(server));
}

/** Inserts an account and its membership: by default the whole cabinet, not sensitive. */
export async function addMember(
  server: TestServer,
  { businessId, drawerId, folderIds }: MemberClient,
  { email, password, displayName, timeZone, ...access }: MemberAccess & SignUpOptions = {},
): Promise<MemberClient> {
  const client = await insertAccount(server, { email, password, displayName, timeZone });
  await server.dependencies.database.insert(members).values({
    id: client.memberId,
    businessId,
    role: 'member',
    joinedAt: server.clock.now(),
    ...access,
  });
  return Object.assign(client, { businessId, drawerId, folderIds });
}

/** Changes a member's access directly in the database. */
export async function setMemberAccess(
  server: TestServer,
  member: MemberClient,
  access: MemberAccess,
) {
  await server.dependencies.database
    .update(members)
    .set(access)
    .where(eq(members.id, member.memberId));
}

/** Locks an item to `admittedMembers` directly in the database. */
export async function setLock(
  server: TestServer,
  itemType: keyof typeof LOCKABLE_TABLES,
  id: string,
  admittedMembers: MemberClient[],
) {
  const table = LOCKABLE_TABLES[itemType];
  const lockedTo = admittedMembers.map((member) => member.memberId);
  await server.dependencies.database.update(table).set({ lockedTo }).where(eq(table.id, id));
}

/** Changes a document's columns directly in the database. */
export async function updateDocumentRow(
  server: TestServer,
  id: string,
  values: Partial<typeof documents.$inferInsert>,
) {
  await server.dependencies.database.update(documents).set(values).where(eq(documents.id, id));
}

/** Inserts filed documents without pages or search terms. Lists show the last of `names` first. */
export async function insertDocuments(
  { clock, dependencies }: TestServer,
  { businessId, memberId }: MemberClient,
  folderId: string,
  names: string[],
) {
  const fields = {
    businessId,
    folderId,
    status: 'filed',
    source: 'scan',
    reading: 'done',
    expectedFileCount: 1,
    paperDate: '2026-01-01',
    createdBy: memberId,
    createdAt: clock.now(),
    updatedAt: clock.now(),
  } as const;
  await dependencies.database
    .insert(documents)
    .values(names.map((name) => ({ ...fields, id: randomUUID(), name })));
}

/** Returns a body for POST /documents: by default a one-file scan for the Filing Basket. */
export function buildDocumentBody(fields: Partial<CreateDocumentBody> = {}): CreateDocumentBody {
  return { id: randomUUID(), folderId: null, source: 'scan', fileCount: 1, ...fields };
}

/** Creates a document and leaves it "uploading". */
export function createDocument(
  client: ApiClient,
  fields: Partial<CreateDocumentBody> = {},
): Promise<DocumentDetail> {
  return requireSuccess(client.post('/documents', buildDocumentBody(fields)));
}

/** Creates a document, uploads `files` (by default one JPEG) and returns it. Writes no "view". */
export async function uploadDocument(
  client: ApiClient,
  { files, ...fields }: Partial<CreateDocumentBody> & { files?: Uint8Array[] } = {},
): Promise<DocumentDetail> {
  const uploads = files ?? [await createJpeg()];
  const body = buildDocumentBody({ fileCount: uploads.length, ...fields });
  await createDocument(client, body);
  let pageIndex = 0;
  for (const bytes of uploads) {
    const headers = { 'x-sha256': computeSha256(bytes) };
    const path = `/documents/${body.id}/pages/${pageIndex}`;
    const { nextIndex } = await requireSuccess(client.put(path, bytes, headers));
    pageIndex = nextIndex;
  }
  // A repeated create returns the current record.
  return createDocument(client, body);
}

/** Returns the `name` of each item on the first page of the list at `path`. */
export async function listNames(client: ApiClient, path: string): Promise<string[]> {
  const { items } = await requireSuccess(client.get(path));
  return items.map((item: { name: string }) => item.name);
}
