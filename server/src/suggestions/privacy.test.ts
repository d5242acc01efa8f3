import { DEFAULT_AI_ANSWER } from '@drawerful/test/helpers/aiRecorder';
import { addMember, uploadDocument } from '@drawerful/test/helpers/cabinet';
import { createJpeg, createPdf } from '@drawerful/test/helpers/files';
import { findMarkerQuadrant, hasDarkPixels, listEvents } from '@drawerful/test/helpers/pages';
import { giveConsent, postScan, test } from '@drawerful/test/helpers/suggestions';
import sharp from 'sharp';
import { afterEach, expect, vi } from 'vitest';
import { INSTRUCTION } from './instruction';

afterEach(() => vi.unstubAllEnvs());

test.for(['unset', 'off'])(
  'sends nothing when consent is %s',
  async (aiConsent, { owner, aiRecorder }) => {
    await owner.patch('/me', { aiConsent });
    expect(await postScan(owner)).toMatchObject({
      status: 403,
      body: { code: 'consent_required' },
    });
    expect(aiRecorder.requests).toEqual([]);
  },
);

test('sends nothing of a document that the member cannot see', async ({
  server,
  owner,
  aiRecorder,
}) => {
  const member = await giveConsent(await addMember(server, owner));
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.HR });
  expect((await member.post(`/documents/${id}/suggest`)).body.code).toBe('forbidden');
  expect(aiRecorder.requests).toEqual([]);
});

test('sends only the model, the fixed instruction and one image', async ({ owner, aiRecorder }) => {
  const { id } = await uploadDocument(owner, { files: [await createJpeg(), await createJpeg()] });
  await owner.post(`/documents/${id}/suggest`);
  const content = [
    { type: 'text', text: INSTRUCTION },
    { type: 'image_url', image_url: { url: expect.stringMatching(/^data:image\/jpeg;base64,/) } },
  ];
  expect(aiRecorder.requests.map(({ body }) => body)).toEqual([
    { model: 'test-model', messages: [{ role: 'user', content }] },
  ]);
});

test('sends page 1 of a stored document', async ({ owner, aiRecorder }) => {
  const files = [await createJpeg({ width: 111 }), await createJpeg({ width: 222 })];
  const { id } = await uploadDocument(owner, { files });
  await owner.post(`/documents/${id}/suggest`);
  expect(await sharp(aiRecorder.getOnlyImage()).metadata()).toMatchObject({ width: 111 });
});

test('sends page 1 of a posted PDF', async ({ owner, aiRecorder }) => {
  await postScan(owner, await createPdf({ pageTexts: ['', 'Second page'] }));
  expect(await hasDarkPixels(aiRecorder.getOnlyImage())).toBe(false);
});

test('applies the EXIF orientation and the rotation', async ({ owner, aiRecorder }) => {
  await postScan(owner, await createJpeg({ orientation: 6 }), 90);
  const expectedImage = await sharp(await createJpeg())
    .rotate(180)
    .toBuffer();
  expect(await findMarkerQuadrant(aiRecorder.getOnlyImage())).toBe(
    await findMarkerQuadrant(expectedImage),
  );
});

test('reduces the image to under two megapixels', async ({ owner, aiRecorder }) => {
  await postScan(owner, await createJpeg({ width: 1800, height: 2400 }));
  const { width, height } = await sharp(aiRecorder.getOnlyImage()).metadata();
  expect(width * height).toBeLessThan(2_000_000);
});

test('removes metadata from the image', async ({ owner, aiRecorder }) => {
  await postScan(owner, await createJpeg({ description: 'Taken at 27 Wharf Lane' }));
  const { exif, xmp, iptc, icc } = await sharp(aiRecorder.getOnlyImage()).metadata();
  expect([exif, xmp, iptc, icc].filter(Boolean)).toEqual([]);
});

test('ignores OPENAI_* variables', async ({ owner, aiRecorder }) => {
  vi.stubEnv('OPENAI_BASE_URL', `${aiRecorder.env.AI_BASE_URL}/unrelated`);
  vi.stubEnv('OPENAI_API_KEY', 'unrelated');
  vi.stubEnv('OPENAI_ORG_ID', 'unrelated');
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'X-Extra: unrelated');
  await postScan(owner);
  expect(aiRecorder.requests).toMatchObject([{ headers: { authorization: 'Bearer test-key' } }]);
  expect(JSON.stringify(aiRecorder.requests[0]?.headers)).not.toContain('unrelated');
});

test('stores no file for a posted scan', async ({ server, owner }) => {
  const writeFile = vi.spyOn(server.dependencies.fileStore, 'writeFile');
  expect((await postScan(owner)).body).toMatchObject(DEFAULT_AI_ANSWER);
  expect(writeFile.mock.calls.map(([location]) => location.businessId)).not.toContain(
    owner.businessId,
  );
});

test('audits a posted scan without its content', async ({ owner }) => {
  await postScan(owner);
  expect((await owner.get('/activity?actions=send_page_to_ai')).body.items).toMatchObject([
    { actorId: owner.memberId, documentId: null, before: null, after: null },
  ]);
});

test("audits a stored page in its document's history, even if the service fails", async ({
  owner,
  aiRecorder,
}) => {
  aiRecorder.setResponder((response) => response.sendStatus(500));
  const { id } = await uploadDocument(owner);
  await owner.post(`/documents/${id}/suggest`);
  expect(await listEvents(owner, id, 'send_page_to_ai')).toHaveLength(1);
});
