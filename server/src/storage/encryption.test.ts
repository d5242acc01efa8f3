import { randomBytes, randomUUID } from 'node:crypto';
import { copyFile, readFile, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createOwner, uploadDocument, type MemberClient } from '@drawerful/test/helpers/cabinet';
import { createJpeg } from '@drawerful/test/helpers/files';
import { listFilePaths } from '@drawerful/test/helpers/pages';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createDiskStore } from './diskStore';
import { DamagedFileError } from './fileCipher';
import { createFileStore } from './fileStore';
import { createKeyStore } from './keyStore';
import { decryptText, encryptText } from './textCipher';

let server: TestServer;
let owner: MemberClient;

beforeAll(async () => {
  server = await startTestServer({ prerendersPreviews: true });
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createOwner(server);
});

function getKeys(member: MemberClient) {
  return server.dependencies.keyStore.getBusinessKeys(member.businessId);
}

async function storeFile(content: Buffer) {
  const location = { businessId: owner.businessId, key: randomUUID() };
  await server.dependencies.fileStore.writeFile(location, content);
  return {
    location,
    filePath: path.join(server.dependencies.settings.dataDirectory, location.key),
  };
}

describe('keys', () => {
  test('each business has a different key for each purpose', async () => {
    const businessKeys = [await getKeys(owner), await getKeys(await createOwner(server))];

    const keys = businessKeys.flatMap((keys) => [keys.fileKey, keys.textKey, keys.searchKey]);

    expect(new Set(keys.map((key) => key.toString('hex'))).size).toBe(6);
  });

  test('a restarted server derives the same keys', async () => {
    const { database, settings } = server.dependencies;
    const keyStore = createKeyStore(database, settings.encryptionKey);

    expect(await keyStore.getBusinessKeys(owner.businessId)).toEqual(await getKeys(owner));
  });

  test('a wrong ENCRYPTION_KEY is named in the error', async () => {
    const keyStore = createKeyStore(server.dependencies.database, randomBytes(32));

    await expect(keyStore.getBusinessKeys(owner.businessId)).rejects.toThrow('ENCRYPTION_KEY');
  });
});

describe('text', () => {
  test.each(['', 'Café 請求書 🧾'])('%j survives a round trip', async (text) => {
    const keys = await getKeys(owner);

    expect(decryptText(keys, encryptText(keys, text, 'row-1'), 'row-1')).toBe(text);
  });

  test('text does not decrypt in another context', async () => {
    const keys = await getKeys(owner);

    expect(() => decryptText(keys, encryptText(keys, 'Payroll', 'row-1'), 'row-2')).toThrow();
  });
});

describe('files', () => {
  test.each([1, 262_144, 300_000])('%i bytes survive a round trip', async (byteCount) => {
    const content = randomBytes(byteCount);
    const { location } = await storeFile(content);

    expect(content.equals(await server.dependencies.fileStore.readFile(location))).toBe(true);
  });

  test("a driver's failure during a write rejects with its error", async () => {
    const error = new Error('No space left on device');
    const failingStore = {
      ...createDiskStore(server.dependencies.settings.dataDirectory),
      putObject: (_key: string, content: AsyncIterable<Uint8Array>) =>
        pipeline(content, new Writable({ write: (_chunk, _encoding, done) => done(error) })),
    };
    const fileStore = createFileStore(failingStore, server.dependencies.keyStore);
    const location = { businessId: owner.businessId, key: randomUUID() };

    await expect(fileStore.writeFile(location, randomBytes(1_000_000))).rejects.toBe(error);
  });

  test("a driver's failure during a read rejects with its error", async () => {
    const error = new Error('Connection reset');
    const failingStore = {
      ...createDiskStore(server.dependencies.settings.dataDirectory),
      getObject: async () => Readable.from([Promise.reject(error)]),
    };
    const fileStore = createFileStore(failingStore, server.dependencies.keyStore);
    const location = { businessId: owner.businessId, key: randomUUID() };

    await expect(fileStore.readFile(location)).rejects.toBe(error);
  });

  test('a read can be abandoned after its first chunk', async () => {
    const content = randomBytes(1_000_000);
    const stream = await server.dependencies.fileStore.openFile(
      (await storeFile(content)).location,
    );

    const [firstChunk] = await stream.take(1).toArray();

    expect(content.indexOf(firstChunk)).toBe(0);
    expect(stream.destroyed).toBe(true);
  });

  test('an altered file fails to read', async () => {
    const { location, filePath } = await storeFile(randomBytes(300_000));
    await writeFile(filePath, (await readFile(filePath)).fill(0, 150_000, 150_016));

    await expect(server.dependencies.fileStore.readFile(location)).rejects.toThrow(
      DamagedFileError,
    );
  });

  test.each([0, 20, 150_000, 280_000])(
    'a file truncated to %i bytes fails to read',
    async (byteCount) => {
      const { location, filePath } = await storeFile(randomBytes(300_000));
      await truncate(filePath, byteCount);

      await expect(server.dependencies.fileStore.readFile(location)).rejects.toThrow(
        DamagedFileError,
      );
    },
  );

  test('a file copied to another object key fails to read', async () => {
    const source = await storeFile(Buffer.from('Payroll'));
    const target = await storeFile(Buffer.from('Menu'));
    await copyFile(source.filePath, target.filePath);

    await expect(server.dependencies.fileStore.readFile(target.location)).rejects.toThrow();
  });

  test("a file does not decrypt with another business's key", async () => {
    const { location } = await storeFile(Buffer.from('Payroll'));
    const { businessId } = await createOwner(server);

    await expect(
      server.dependencies.fileStore.readFile({ ...location, businessId }),
    ).rejects.toThrow();
  });

  test('the data directory holds no plaintext of an original or its previews', async () => {
    const original = await createJpeg();
    const { id } = await uploadDocument(owner, { files: [original] });
    const { body: thumbnail } = await owner.get(`/documents/${id}/pages/0?size=thumb`);
    const { body: page } = await owner.get(`/documents/${id}/pages/0`);

    const filePaths = await listFilePaths(server.dependencies.settings.dataDirectory);
    const storedBytes = Buffer.concat(await Promise.all(filePaths.map((file) => readFile(file))));

    expect(filePaths.filter((filePath) => /originals|previews/.test(filePath))).toHaveLength(3);
    for (const plaintext of [original, thumbnail, page]) {
      expect(storedBytes.includes(plaintext.subarray(0, 16))).toBe(false);
    }
  });
});
