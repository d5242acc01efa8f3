import type { MemberAccess, UpdateDocumentBody } from '@drawerful/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  addMember,
  createOwner,
  listNames,
  type MemberClient,
  requireSuccess,
  uploadDocument,
} from '../helpers/cabinet';
import { getSharedServer } from '../helpers/sharedServer';

const server = await getSharedServer();
let owner: MemberClient;
let member: MemberClient;
let documentPath: string;

beforeEach(async () => {
  owner = await createOwner(server);
  member = await addMember(server, owner);
  const { id } = await uploadDocument(owner, { name: 'Payroll', folderId: owner.folderIds.AP });
  documentPath = `/documents/${id}`;
});

const VISIBLE = { statuses: [200, 200, 200, 200], searchResults: ['Payroll'], documentCount: 1 };
const HIDDEN = { statuses: [403, 403, 403, 403], searchResults: [], documentCount: 0 };

function fetchDocumentStatuses() {
  return Promise.all(
    ['', '/pages/0?size=thumb', '/pdf', '/history'].map(async (suffix) => {
      const { status } = await member.get(documentPath + suffix);
      return status;
    }),
  );
}

/** Sends the requests concurrently, so that each is the first after a change. */
async function fetchMemberView() {
  const [statuses, searchResults, cabinet] = await Promise.all([
    fetchDocumentStatuses(),
    listNames(member, '/search?q=payroll'),
    requireSuccess(member.get('/cabinet')),
  ]);
  return { statuses, searchResults, documentCount: cabinet.drawers[0]?.documentCount ?? 0 };
}

function updateMember(access: Partial<MemberAccess>) {
  return requireSuccess(owner.patch(`/members/${member.memberId}`, access));
}

function updateDocument(fields: UpdateDocumentBody) {
  return requireSuccess(owner.patch(documentPath, fields));
}

function updateLock(itemPath: string, isLocked: boolean) {
  const lockedTo = isLocked ? [owner.memberId] : null;
  return requireSuccess(owner.put(`${itemPath}/lock`, { lockedTo }));
}

describe.each([
  {
    change: "the document's lock",
    setHidden: (isHidden: boolean) => updateLock(documentPath, isHidden),
  },
  {
    change: "the folder's lock",
    setHidden: (isHidden: boolean) => updateLock(`/folders/${owner.folderIds.AP}`, isHidden),
  },
  {
    change: "the drawer's lock",
    setHidden: (isHidden: boolean) => updateLock(`/drawers/${owner.drawerId}`, isHidden),
  },
  {
    change: 'the allowed drawers',
    setHidden: (isHidden: boolean) => updateMember({ allowedDrawerIds: isHidden ? [] : null }),
  },
  {
    change: 'the allowed folders',
    setHidden: (isHidden: boolean) => updateMember({ allowedFolderIds: isHidden ? [] : null }),
  },
  {
    change: "the document's sensitivity",
    setHidden: (isHidden: boolean) => updateDocument({ sensitive: isHidden }),
  },
  {
    change: "the member's sensitive access",
    isSensitive: true,
    setHidden: (isHidden: boolean) => updateMember({ sensitiveAccess: !isHidden }),
  },
  {
    change: "the member's role",
    isSensitive: true,
    setHidden: (isHidden: boolean) => updateMember({ role: isHidden ? 'member' : 'owner' }),
  },
])('a change of $change', ({ isSensitive = false, setHidden }) => {
  beforeEach(async () => {
    await updateDocument({ sensitive: isSensitive });
  });

  it('hides the document from the next request', async () => {
    await setHidden(false);
    expect(await fetchMemberView()).toEqual(VISIBLE);
    await setHidden(true);
    expect(await fetchMemberView()).toEqual(HIDDEN);
  });

  it('reveals the document to the next request', async () => {
    await setHidden(true);
    expect(await fetchMemberView()).toEqual(HIDDEN);
    await setHidden(false);
    expect(await fetchMemberView()).toEqual(VISIBLE);
  });
});

it("refuses a removed member's next request", async () => {
  expect(await fetchDocumentStatuses()).toEqual(VISIBLE.statuses);
  await requireSuccess(owner.delete(`/members/${member.memberId}`));
  expect(await fetchDocumentStatuses()).toEqual(HIDDEN.statuses);
});

it("refuses a demoted owner's next request to an owner's endpoint", async () => {
  await updateMember({ role: 'owner' });
  await requireSuccess(member.get('/activity'));
  await updateMember({ role: 'member' });
  expect((await member.get('/activity')).body.code).toBe('owner_required');
});

it('refuses to revalidate a page image that was cached before a lock', async () => {
  const pagePath = `${documentPath}/pages/0`;
  const { headers } = await member.get(pagePath);
  const conditionalHeaders = { 'If-None-Match': headers.get('ETag') ?? '' };
  expect((await member.get(pagePath, conditionalHeaders)).status).toBe(304);
  await updateLock(documentPath, true);
  expect((await member.get(pagePath, conditionalHeaders)).status).toBe(403);
});

it('applies a lock to a cursor that was issued before it', async () => {
  const listPath = `/folders/${owner.folderIds.AP}/documents?limit=1`;
  await uploadDocument(owner, { name: 'Newer', folderId: owner.folderIds.AP });
  const { nextCursor } = await requireSuccess(member.get(listPath));
  expect(await listNames(member, `${listPath}&cursor=${nextCursor}`)).toEqual(['Payroll']);
  await updateLock(documentPath, true);
  expect(await listNames(member, `${listPath}&cursor=${nextCursor}`)).toEqual([]);
});
