import assert from 'node:assert';
import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createOwner, uploadDocument, type MemberClient } from '@drawerful/test/helpers/cabinet';
import { createTestDatabase } from '@drawerful/test/helpers/database';
import { createPdf } from '@drawerful/test/helpers/files';
import { splitOffSecondPage } from '@drawerful/test/helpers/pageTools';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { eq } from 'drizzle-orm';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { createBackupObjectStore } from '../backup/layout';
import { CommandError } from '../command';
import { createDatabase } from '../db/client';
import type { Dependencies } from '../dependencies';
import { getOriginalLocation } from '../pages/originals';
import { getPreviewLocation } from '../pages/previews';
import { listPageSources } from '../pages/queries';
import { filePages } from '../pages/tables';
import { WrongKeyError } from '../storage/keyCheck';
import type { ObjectStore } from '../storage/objectStore';
import { runVerifyCommand } from './verifyCommand';

let server: TestServer;
let owner: MemberClient;
let objectStore: ObjectStore;
let backupStore: ObjectStore;

beforeAll(async () => {
  server = await startTestServer({ tasks: [], env: { LOG_LEVEL: 'silent' } });
  objectStore = server.dependencies.objectStore;
  backupStore = createBackupObjectStore(server.dependencies.settings.backupDirectory);
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createOwner(server);
});

/** Uploads a two-page PDF. Its original is reset after the test, because the server is shared. */
async function uploadLease() {
  const pdf = await createPdf({ pageTexts: ['One', 'Two'] });
  const fields = { name: 'Lease', folderId: owner.folderIds.AP, files: [pdf] };
  const document = await uploadDocument(owner, fields);
  const [source] = await listPageSources(server.dependencies.database, document.id);
  assert(source, 'The uploaded document has no page');
  const location = getOriginalLocation(source.file);
  const ciphertext = await buffer(await objectStore.getObject(location.key));
  onTestFinished(() => objectStore.putObject(location.key, Readable.from([ciphertext])));
  const thumbnailKey = getPreviewLocation(source, 'thumb').key;
  return { document, fileId: source.file.id, pdf, location, key: location.key, thumbnailKey };
}

async function corruptObject(store: ObjectStore, key: string) {
  const bytes = await buffer(await store.getObject(key));
  await store.putObject(key, Readable.from([bytes.fill(0, bytes.length - 40, bytes.length - 20)]));
}

/** The text is reset after the test, because the server is shared. */
async function corruptText(fileId: string) {
  const updatePages = (columns: object) =>
    server.dependencies.database.update(filePages).set(columns).where(eq(filePages.fileId, fileId));
  await updatePages({ textSource: 'text_layer', encryptedText: Buffer.alloc(40) });
  onTestFinished(async () => void (await updatePages({ encryptedText: null })));
}

async function copyToBackup(key: string) {
  await backupStore.putObject(key, await objectStore.getObject(key));
}

async function runVerify(args: string[] = [], overrides: Partial<Dependencies> = {}) {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  const dependencies = { ...server.dependencies, ...overrides };
  const error = await runVerifyCommand(dependencies, args).catch((reason) => reason);
  const output = log.mock.calls.join('\n');
  log.mockRestore();
  return { output, error };
}

describe('verify', () => {
  test('intact files pass', async () => {
    await uploadLease();

    expect(await runVerify()).toEqual({ output: expect.stringContaining('0 problems') });
  });

  test('a damaged original fails and names its document', async () => {
    const { key, document } = await uploadLease();
    await corruptObject(objectStore, key);

    expect(await runVerify()).toEqual({
      output: expect.stringContaining(`"Test Co / Main / AP / Lease" (${document.id})`),
      error: expect.any(CommandError),
    });
  });

  test('every document that shares a damaged original is named', async () => {
    const { key, document } = await uploadLease();
    await splitOffSecondPage(owner, document);
    await corruptObject(objectStore, key);

    expect((await runVerify()).output).toMatch(/AP \/ Lease.*\n.*AP \/ Part/);
  });

  test("a deleted document's missing original is reported", async () => {
    const { key, document } = await uploadLease();
    await owner.delete(`/documents/${document.id}`);
    await objectStore.deleteObject(key);

    expect((await runVerify()).output).toContain(`${key} is missing`);
  });

  test('an original that decrypts to another hash is damaged', async () => {
    const { key, location } = await uploadLease();
    await server.dependencies.fileStore.writeFile(location, await createPdf());

    expect((await runVerify()).output).toContain(`${key} is damaged`);
  });

  test('damaged page text is reported', async () => {
    const { key, fileId } = await uploadLease();
    await corruptText(fileId);

    expect((await runVerify()).output).toContain(`The text of ${key} is damaged`);
  });

  test('a store outage is not reported as damage', async () => {
    await uploadLease();
    const error = new Error('Connection refused');
    const fileStore = { ...server.dependencies.fileStore, openFile: () => Promise.reject(error) };

    expect(await runVerify([], { fileStore })).toEqual({ output: '', error });
  });

  test('a wrong key is refused before any file is checked', async () => {
    const settings = { ...server.dependencies.settings, encryptionKey: randomBytes(32) };

    expect(await runVerify([], { settings })).toEqual({
      output: '',
      error: expect.any(WrongKeyError),
    });
  });

  test('an empty database is refused', async () => {
    const emptyDatabase = await createTestDatabase();
    const database = createDatabase(emptyDatabase.url, server.dependencies.logger);
    onTestFinished(async () => {
      await database.$client.end();
      await emptyDatabase.drop();
    });

    expect((await runVerify([], { database })).error.message).toContain('holds no Drawerful data');
  });
});

describe('verify --mend', () => {
  test('a damaged original is restored byte for byte', async () => {
    const { key, document, pdf } = await uploadLease();
    await copyToBackup(key);
    await corruptObject(objectStore, key);

    const { error } = await runVerify(['--mend']);

    expect(error).toBeUndefined();
    expect((await owner.get(`/documents/${document.id}/pdf`)).body).toEqual(pdf);
  });

  test('a damaged backup copy is not used', async () => {
    const { key } = await uploadLease();
    await copyToBackup(key);
    await corruptObject(backupStore, key);
    await objectStore.deleteObject(key);

    expect(await runVerify(['--mend'])).toEqual({
      output: expect.stringContaining('Not mended: its copy in BACKUP_DIR is damaged'),
      error: expect.any(CommandError),
    });
  });

  test('a damaged preview is regenerated without a backup', async () => {
    const { document, thumbnailKey } = await uploadLease();
    const thumbnailPath = `/documents/${document.id}/pages/0?size=thumb`;
    const { body: thumbnail } = await owner.get(thumbnailPath);
    await corruptObject(objectStore, thumbnailKey);

    const result = await runVerify(['--mend']);

    expect(result).toEqual({ output: expect.stringContaining('1 problem, 1 mended') });
    expect((await owner.get(thumbnailPath)).body).toEqual(thumbnail);
  });
});

describe.each(['pdf', 'pages/0'])('GET /documents/:id/%s', (resource) => {
  test('reports a damaged original', async () => {
    const { key, document } = await uploadLease();
    await corruptObject(objectStore, key);

    const { body } = await owner.get(`/documents/${document.id}/${resource}`);

    expect(body.code).toBe('stored_file_damaged');
  });

  test('reports a missing original', async () => {
    const { key, document } = await uploadLease();
    await objectStore.deleteObject(key);

    const { body } = await owner.get(`/documents/${document.id}/${resource}`);

    expect(body.code).toBe('stored_file_damaged');
  });
});
