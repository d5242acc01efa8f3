import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  addMember,
  createDocument,
  createOwner,
  setLock,
  uploadDocument,
  type MemberClient,
} from '@drawerful/test/helpers/cabinet';
import { createJpeg, createPdf, readHeicFixture } from '@drawerful/test/helpers/files';
import {
  findMarkerQuadrant,
  hasDarkPixels,
  listEvents,
  putFile,
} from '@drawerful/test/helpers/pages';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { getPreviewLocation } from './previews';
import { listPageSources } from './queries';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe('images', () => {
  test('a rotation applies to the image and to its reported size', async () => {
    const { id } = await createDocument(owner);
    await putFile(owner, id, 0, await createJpeg({ width: 300, height: 400 }), { rotation: 90 });

    const { body: image } = await owner.get(`/documents/${id}/pages/0`);
    const { body: document } = await owner.get(`/documents/${id}`);

    expect(await findMarkerQuadrant(image)).toBe('top-right');
    expect(await sharp(image).metadata()).toMatchObject({ width: 400, height: 300 });
    expect(document.pages).toMatchObject([{ width: 400, height: 300 }]);
  });

  test('a HEIC photo is served as a JPEG', async () => {
    const { id } = await uploadDocument(owner, { files: [await readHeicFixture()] });

    const { body: image } = await owner.get(`/documents/${id}/pages/0`);

    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 96, height: 128 });
    expect(await findMarkerQuadrant(image)).toBe('top-left');
  });

  test('a thumbnail is a reduced JPEG', async () => {
    const { id } = await uploadDocument(owner, {
      files: [await createJpeg({ width: 900, height: 1200 })],
    });

    const { body, headers } = await owner.get(`/documents/${id}/pages/0?size=thumb`);

    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 300, height: 400 });
  });

  test('a page that no job renders is available at once', async () => {
    const pdf = await createPdf({ pageTexts: [...Array(49).fill(''), 'Last page'] });
    const { id } = await uploadDocument(owner, { files: [pdf] });

    expect(await hasDarkPixels((await owner.get(`/documents/${id}/pages/49`)).body)).toBe(true);
  });

  test('a corrupt stored preview is rendered again', async () => {
    const { database, settings } = server.dependencies;
    const { id } = await uploadDocument(owner);
    const { body: expected } = await owner.get(`/documents/${id}/pages/0`);
    const [source] = await listPageSources(database, id);
    await writeFile(
      path.join(settings.dataDirectory, getPreviewLocation(source, 'full').key),
      'corrupt',
    );

    expect((await owner.get(`/documents/${id}/pages/0`)).body).toEqual(expected);
  });

  test('an unused index gives 404', async () => {
    const { id } = await uploadDocument(owner);

    expect((await owner.get(`/documents/${id}/pages/1`)).status).toBe(404);
  });
});

describe('caching', () => {
  test('an unchanged page revalidates with 304', async () => {
    const url = `/documents/${(await uploadDocument(owner)).id}/pages/0`;
    const { headers } = await owner.get(url);

    const response = await owner.get(url, { 'if-none-match': headers.get('etag') });

    expect(headers.get('cache-control')).toBe('private, no-store');
    expect(response.status).toBe(304);
  });

  test.each(['full', 'thumb'])('revalidating a hidden %s image gives 403', async (size) => {
    const member = await addMember(server, owner);
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP });
    const url = `/documents/${id}/pages/0?size=${size}`;
    const { headers } = await member.get(url);
    await setLock(server, 'document', id, [owner]);

    expect((await member.get(url, { 'if-none-match': headers.get('etag') })).status).toBe(403);
  });
});

describe('"view" events', () => {
  test('a thumbnail writes none', async () => {
    const { id } = await uploadDocument(owner);

    await owner.get(`/documents/${id}/pages/0?size=thumb`);

    expect(await listEvents(owner, id, 'view')).toEqual([]);
  });

  test('concurrent page requests write one', async () => {
    const { id } = await uploadDocument(owner);

    await Promise.all(Array.from({ length: 5 }, () => owner.get(`/documents/${id}/pages/0`)));

    expect(await listEvents(owner, id, 'view')).toHaveLength(1);
  });

  test.each([
    [4, 1],
    [5, 2],
  ])(
    'a page request %i minutes after opening makes a total of %i',
    async (minutes, expectedCount) => {
      const { id } = await uploadDocument(owner);
      await owner.get(`/documents/${id}`);
      server.clock.advanceTime(minutes * 60_000);

      await owner.get(`/documents/${id}/pages/0`);

      expect(await listEvents(owner, id, 'view')).toHaveLength(expectedCount);
    },
  );

  test("one member's view does not cover another's", async () => {
    const member = await addMember(server, owner);
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP });
    await owner.get(`/documents/${id}`);

    await member.get(`/documents/${id}/pages/0`);

    expect(await listEvents(owner, id, 'view')).toMatchObject([
      { actorId: member.memberId },
      { actorId: owner.memberId },
    ]);
  });
});
