import { execFileSync } from 'node:child_process';
import { createReadStream, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { verifyFiles } from '@drawerful/server/src/verification/verifyFiles';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { ApiClient, signUp } from '../helpers/apiClient';
import { requireSuccess, uploadDocument } from '../helpers/cabinet';
import { createTestDatabase } from '../helpers/database';
import { acceptInvite } from '../helpers/invites';
import { listFilePaths } from '../helpers/pages';
import { downloadPageTexts } from '../helpers/pageTools';
import { startTestServer, type TestServer } from '../helpers/server';
import { FIXTURES_DIRECTORY, getFixturePaths, type CabinetManifest } from './fixture';

describe.each(readdirSync(FIXTURES_DIRECTORY))('the cabinet stored by version %s', (version) => {
  const { dumpPath, dataDirectory, manifestPath } = getFixturePaths(version);
  const manifest: CabinetManifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
  let server: TestServer;
  let owner: ApiClient;

  /** Loads the fixture and starts the server, which migrates it. Returns the teardown. */
  async function openCabinet() {
    const database = await createTestDatabase();
    const options = ['--no-psqlrc', '--set=ON_ERROR_STOP=1', `--file=${dumpPath}`];
    execFileSync('psql', [...options, database.url]);
    const env = { DATABASE_URL: database.url, ENCRYPTION_KEY: manifest.encryptionKey };
    server = await startTestServer({ env, tasks: [] });
    server.clock.setTime(manifest.createdAt);
    for (const filePath of await listFilePaths(dataDirectory)) {
      const key = path.relative(dataDirectory, filePath);
      await server.dependencies.objectStore.putObject(key, createReadStream(filePath));
    }
    owner = new ApiClient(server.url, manifest.owner.token);
    return () => server.close().finally(database.drop);
  }

  describe('when read', () => {
    beforeAll(openCabinet);

    describe.each(['owner', 'member'] as const)('by the %s', (role) => {
      const { token, responsesByPath } = manifest[role];

      test.each(Object.entries(responsesByPath))('GET %s is unchanged', async (url, expected) => {
        const { body } = await new ApiClient(server.url, token).get(url);

        expect(body).toMatchObject(expected);
      });
    });

    test('every original and preview is intact', async () => {
      const problemsByFile = await Readable.from(verifyFiles(server.dependencies)).toArray();

      expect(problemsByFile).toEqual(Array(manifest.originalCount).fill([]));
    });
  });

  // These tests add audit events, so they use a copy of their own.
  describe('when used', () => {
    beforeAll(openCabinet);

    test('every PDF has its pages and their text', async () => {
      for (const [id, expectedTexts] of Object.entries(manifest.pageTextsByDocumentId)) {
        expect(await downloadPageTexts(owner, id)).toEqual(expectedTexts);
      }
    });

    test('every page renders', async () => {
      for (const id of Object.keys(manifest.pageTextsByDocumentId)) {
        const { pages } = await requireSuccess(owner.get(`/documents/${id}`));
        for (const { index } of pages) {
          const image = await requireSuccess(owner.get(`/documents/${id}/pages/${index}`));
          expect((await sharp(image).metadata()).format).toBe('jpeg');
        }
      }
    });

    test('a stored password signs in', async () => {
      const { email, password } = manifest.member;

      const { status } = await new ApiClient(server.url).post('/auth/login', { email, password });

      expect(status).toBe(200);
    });

    test('the pending invite is accepted', async () => {
      const { email, code } = manifest.pendingInvite;

      expect((await acceptInvite(await signUp(server, { email }), code)).status).toBe(200);
    });

    test('a new document is stored', async () => {
      expect(await uploadDocument(owner)).toMatchObject({ status: 'basket', pageCount: 1 });
    });
  });
});
