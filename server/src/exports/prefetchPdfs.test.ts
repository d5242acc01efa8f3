import { createOwner, requireSuccess, uploadDocument } from '@drawerful/test/helpers/cabinet';
import { createJpeg, createPng } from '@drawerful/test/helpers/files';
import { putFile } from '@drawerful/test/helpers/pages';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeAll, expect, test } from 'vitest';
import { loadVisibleDocument } from '../access/loaders';
import { findActor } from '../team/queries';
import { prefetchPdfs } from './prefetchPdfs';

const server = await getSharedServer();
let owner;
let actor;

beforeAll(async () => {
  owner = await createOwner(server);
  actor = await findActor(server.dependencies.database, owner.businessId, owner.memberId);
});

async function prefetchDocument(file: Buffer) {
  const { id } = await uploadDocument(owner, { files: [file] });
  const [prefetch] = prefetchPdfs(server.dependencies, actor, [id]);
  return prefetch;
}

async function findCurrentPdf({ documentId, findPdf }) {
  return findPdf(await loadVisibleDocument(server.dependencies.database, actor, documentId));
}

test("a scan's PDF is prefetched", async () => {
  expect(await findCurrentPdf(await prefetchDocument(await createJpeg()))).toBeDefined();
});

test('a PDF that needs a decoder process is not prefetched', async () => {
  expect(await findCurrentPdf(await prefetchDocument(await createPng()))).toBeUndefined();
});

test('a prefetched PDF is discarded when its document changes', async () => {
  const prefetch = await prefetchDocument(await createJpeg());
  await findCurrentPdf(prefetch);

  await requireSuccess(putFile(owner, prefetch.documentId, 1, await createJpeg()));

  expect(await findCurrentPdf(prefetch)).toBeUndefined();
});
