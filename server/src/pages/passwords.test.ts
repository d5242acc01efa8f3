import {
  createDocument,
  createOwner,
  uploadDocument,
  type MemberClient,
} from '@drawerful/test/helpers/cabinet';
import { createJpeg, createPdf } from '@drawerful/test/helpers/files';
import { hasDarkPixels, putFile } from '@drawerful/test/helpers/pages';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

function createEncryptedPdf() {
  return createPdf({ pageTexts: ['', ''], userPassword: 'user', ownerPassword: 'owner' });
}

describe('a PDF that needs a password', () => {
  test('is filed as one placeholder page', async () => {
    const document = await uploadDocument(owner, { files: [await createEncryptedPdf()] });

    const { body: image } = await owner.get(`/documents/${document.id}/pages/0`);

    expect(document).toMatchObject({ needsPassword: true, pageCount: 1, status: 'basket' });
    expect(await hasDarkPixels(image)).toBe(true);
  });

  test('downloads unchanged, even if it was uploaded with a rotation', async () => {
    const pdf = await createEncryptedPdf();
    const { id } = await createDocument(owner);
    await putFile(owner, id, 0, pdf, { rotation: 90 });

    expect((await owner.get(`/documents/${id}/pdf`)).body).toEqual(pdf);
  });

  test('accepts no added page', async () => {
    const { id } = await uploadDocument(owner, { files: [await createEncryptedPdf()] });

    expect((await putFile(owner, id, 1, await createJpeg())).body.code).toBe('password_protected');
  });

  test('cannot be added to another document', async () => {
    const { id } = await uploadDocument(owner);

    expect((await putFile(owner, id, 1, await createEncryptedPdf())).body.code).toBe(
      'password_protected',
    );
  });

  test('cannot be the first of several files', async () => {
    const { id } = await createDocument(owner, { fileCount: 2 });

    expect((await putFile(owner, id, 0, await createEncryptedPdf())).body.code).toBe(
      'password_protected',
    );
  });
});

test('a PDF with only an owner password opens', async () => {
  const pdf = await createPdf({ pageTexts: ['One', 'Two'], ownerPassword: 'owner' });

  expect(await uploadDocument(owner, { files: [pdf] })).toMatchObject({
    needsPassword: false,
    pageCount: 2,
  });
});
