import { randomUUID } from 'node:crypto';
import {
  addMember,
  createDocument,
  createOwner,
  setLock,
  updateDocumentRow,
  uploadDocument,
  type MemberClient,
} from '@drawerful/test/helpers/cabinet';
import { computeSha256, createJpeg, createPdf } from '@drawerful/test/helpers/files';
import { listEvents, putFile } from '@drawerful/test/helpers/pages';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function getDocument(id: string) {
  return (await owner.get(`/documents/${id}`)).body;
}

describe('a new file', () => {
  test('a document stays "uploading" until fileCount files have arrived', async () => {
    const { id } = await createDocument(owner, { folderId: owner.folderIds.AP, fileCount: 2 });

    await putFile(owner, id, 0, await createPdf({ pageTexts: ['One', 'Two'] }));
    expect((await getDocument(id)).status).toBe('uploading');

    await putFile(owner, id, 2, await createJpeg());
    expect(await getDocument(id)).toMatchObject({ status: 'filed', pageCount: 3, nextIndex: 3 });
  });

  test('a complete document without a folder has the status "basket"', async () => {
    expect((await uploadDocument(owner, { folderId: null })).status).toBe('basket');
  });

  test('a PDF takes one index per page, identical pages included', async () => {
    const { id } = await createDocument(owner);

    const { body } = await putFile(owner, id, 0, await createPdf({ pageTexts: ['Same', 'Same'] }));

    expect(body).toEqual({ nextIndex: 2 });
    expect((await getDocument(id)).pages).toMatchObject([
      { index: 0, width: 612, height: 792 },
      { index: 1, width: 612, height: 792 },
    ]);
  });

  test('files that arrive out of order are positioned by index', async () => {
    const { id } = await createDocument(owner, { fileCount: 2 });

    await putFile(owner, id, 1, await createJpeg());
    await putFile(owner, id, 0, await createJpeg(), { rotation: 90 });

    expect(await getDocument(id)).toMatchObject({
      firstPage: { index: 0, rotation: 90 },
      pages: [{ index: 0 }, { index: 1 }],
      nextIndex: 2,
    });
  });

  test('the Content-Type header is ignored', async () => {
    const { id } = await createDocument(owner);
    const jpeg = await createJpeg();
    const headers = { 'content-type': 'application/json', 'x-sha256': computeSha256(jpeg) };

    expect((await owner.put(`/documents/${id}/pages/0`, jpeg, headers)).status).toBe(200);
  });

  test('an index held by other bytes gives 409 with the next index', async () => {
    const { id } = await uploadDocument(owner, {
      files: [await createPdf({ pageTexts: ['1', '2'] })],
    });

    const response = await putFile(owner, id, 1, await createJpeg());

    expect(response).toMatchObject({ status: 409, body: { nextIndex: 2 } });
  });

  test('a PDF whose later pages overlap a held index gives 409', async () => {
    const { id } = await createDocument(owner, { fileCount: 2 });
    await putFile(owner, id, 1, await createJpeg());

    const response = await putFile(owner, id, 0, await createPdf({ pageTexts: ['1', '2'] }));

    expect(response.status).toBe(409);
  });

  test('only one of two concurrent files gets an index', async () => {
    const { id } = await uploadDocument(owner);
    const files = [await createJpeg(), await createJpeg()];

    const responses = await Promise.all(files.map((file) => putFile(owner, id, 1, file)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('only a file added after completion writes "add_page"', async () => {
    const { id } = await uploadDocument(owner);

    await putFile(owner, id, 1, await createJpeg());

    expect(await listEvents(owner, id, 'add_page')).toMatchObject([
      { actorId: owner.memberId, before: { pageCount: 1 }, after: { pageCount: 2 } },
    ]);
  });

  test('a hidden document is refused like an unknown one', async () => {
    const member = await addMember(server, owner);
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.HR });

    const hidden = await putFile(member, id, 1, await createJpeg());
    const unknown = await putFile(member, randomUUID(), 1, await createJpeg());

    expect(hidden).toMatchObject({ status: 403, body: unknown.body });
  });
});

describe('a repeated file', () => {
  test.each([0, 1, 5])('at index %i gets the first answer and changes nothing', async (index) => {
    const files = [await createJpeg(), await createJpeg()];
    const document = await uploadDocument(owner, { files });

    const response = await putFile(owner, document.id, index, files[0]);

    expect(response).toMatchObject({ status: 200, body: { nextIndex: 1 } });
    expect(await getDocument(document.id)).toEqual(document);
  });

  test('sent eight times concurrently adds one page', async () => {
    const { id } = await createDocument(owner);
    const jpeg = await createJpeg();

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => putFile(owner, id, 0, jpeg)),
    );

    expect(responses.map(({ body }) => body)).toEqual(Array(8).fill({ nextIndex: 1 }));
    expect((await getDocument(id)).pages).toHaveLength(1);
  });

  test('is accepted in another document', async () => {
    const files = [await createJpeg()];
    await uploadDocument(owner, { files });

    expect((await uploadDocument(owner, { files })).pageCount).toBe(1);
  });

  test('succeeds for its uploader after the document is hidden', async () => {
    const member = await addMember(server, owner);
    const jpeg = await createJpeg();
    const { id } = await uploadDocument(member, { folderId: owner.folderIds.AP, files: [jpeg] });
    await setLock(server, 'document', id, [owner]);

    expect((await putFile(member, id, 0, jpeg)).body).toEqual({ nextIndex: 1 });
  });

  test('succeeds for its uploader after the document is deleted', async () => {
    const jpeg = await createJpeg();
    const { id } = await uploadDocument(owner, { files: [jpeg] });
    await updateDocumentRow(server, id, { deletedAt: server.clock.now() });

    expect((await putFile(owner, id, 0, jpeg)).body).toEqual({ nextIndex: 1 });
  });

  test('reveals nothing about a hidden document to another member', async () => {
    const member = await addMember(server, owner);
    const jpeg = await createJpeg();
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.HR, files: [jpeg] });

    expect((await putFile(member, id, 0, jpeg)).status).toBe(403);
  });

  test('is refused if its hash comes with other bytes', async () => {
    const jpeg = await createJpeg();
    const { id } = await uploadDocument(owner, { files: [jpeg] });

    const response = await putFile(owner, id, 1, await createJpeg(), {
      sha256: computeSha256(jpeg),
    });

    expect(response.body.code).toBe('hash_mismatch');
  });
});
