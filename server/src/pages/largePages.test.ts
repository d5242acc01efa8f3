import { createOwner, uploadDocument, type MemberClient } from '@drawerful/test/helpers/cabinet';
import { createPdf } from '@drawerful/test/helpers/files';
import { hasDarkPixels, listEvents } from '@drawerful/test/helpers/pages';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createDecoder, type SourceFile } from './decoder';

describe('the large image', () => {
  let server: TestServer;
  let owner: MemberClient;

  beforeAll(async () => {
    server = await startTestServer();
    owner = await createOwner(server);
  });
  afterAll(() => server.close());

  test('a PDF page is rendered at 450 dpi', async () => {
    const { id } = await uploadDocument(owner, { files: [await createPdf()] });

    const { body: image } = await owner.get(`/documents/${id}/pages/0?size=large`);

    expect((await sharp(image).metadata()).width).toBe(8.5 * 450);
  });

  test('fetching it writes a "view" event', async () => {
    const { id } = await uploadDocument(owner);

    await owner.get(`/documents/${id}/pages/0?size=large`);

    expect(await listEvents(owner, id, 'view')).toHaveLength(1);
  });
});

describe("the worker's file cache", () => {
  const decoder = createDecoder();
  afterAll(() => decoder.close());

  async function createCacheableFile(cacheKey: string, pageTexts: string[]): Promise<SourceFile> {
    const bytes = await createPdf({ pageTexts });
    const loadBytes = vi.fn(async () => bytes);
    return { cacheKey, mediaType: 'application/pdf', byteCount: bytes.length, loadBytes };
  }

  function renderPage(file: SourceFile, pageIndex: number) {
    return decoder.renderPage(file, { pageIndex, rotation: 0, size: 'full' });
  }

  test('concurrent pages of one file load it once', async () => {
    const file = await createCacheableFile('three pages', ['A', 'B', 'C']);

    await Promise.all([0, 1, 2].map((pageIndex) => renderPage(file, pageIndex)));

    expect(file.loadBytes).toHaveBeenCalledOnce();
  });

  test('a page is never rendered from another cached file', async () => {
    await renderPage(await createCacheableFile('text', ['Payroll']), 0);

    const image = await renderPage(await createCacheableFile('blank', ['']), 0);

    expect(await hasDarkPixels(image)).toBe(false);
  });
});
