import { randomBytes, randomUUID } from 'node:crypto';
import { parseSettings } from '@drawerful/server/src/settings';
import { checkS3Bucket } from '@drawerful/server/src/storage/createObjectStore';
import { StoreUnavailableError } from '@drawerful/server/src/storage/objectStore';
import { sendS3Request, type S3Settings } from '@drawerful/server/src/storage/s3Client';
import { createS3Store } from '@drawerful/server/src/storage/s3Store';
import { PART_BYTES } from '@drawerful/server/src/storage/s3Upload';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ApiClient } from '../helpers/apiClient';
import { signUpOwner, requireSuccess, uploadDocument } from '../helpers/cabinet';
import { computeSha256, createPdf, padFile } from '../helpers/files';
import { createContent, defineObjectStoreTests } from '../helpers/objectStoreSuite';
import { listFilePaths } from '../helpers/pages';
import {
  createDeployment,
  startServerProcess,
  type Deployment,
  type ServerProcess,
} from './serverProcess';

// `.ci/run` starts SeaweedFS and sets these.
const { TEST_S3_URL, TEST_S3_ACCESS_KEY_ID = '', TEST_S3_SECRET_ACCESS_KEY = '' } = process.env;

const settings: S3Settings = {
  bucketUrl: `${TEST_S3_URL}/drawerful-${randomUUID()}`,
  region: 'us-east-1',
  accessKeyId: TEST_S3_ACCESS_KEY_ID,
  secretAccessKey: TEST_S3_SECRET_ACCESS_KEY,
};
const store = createS3Store(settings);

async function listMultipartUploads() {
  const { document } = await sendS3Request(settings, { method: 'GET', query: { uploads: '' } });
  return JSON.stringify(document);
}

describe.skipIf(!TEST_S3_URL)('an S3-compatible store', () => {
  beforeAll(async () => {
    await sendS3Request(settings, { method: 'PUT' });
  });

  defineObjectStoreTests(() => store);

  test('a failed write leaves no parts', async () => {
    const key = randomUUID();
    const content = createContent(randomBytes(PART_BYTES), () =>
      Promise.reject(new Error('Source failed')),
    );

    await expect(store.putObject(key, content)).rejects.toThrow('Source failed');

    expect(await listMultipartUploads()).not.toContain(key);
  });

  test('the parts of an interrupted write are deleted', async () => {
    const key = randomUUID();
    await new Promise<void>((onStalled) => {
      const stallForever = () => new Promise(() => onStalled());
      void store.putObject(key, createContent(randomBytes(PART_BYTES), stallForever));
    });
    expect(await listMultipartUploads()).toContain(key);

    await store.deleteInterruptedWrites(0);

    expect(await listMultipartUploads()).not.toContain(key);
  });

  test.each([
    ['a wrong secret', { secretAccessKey: 'wrong' }],
    ['a missing bucket', { bucketUrl: `${TEST_S3_URL}/missing-bucket` }],
  ])('%s is an outage rather than a missing object', async (_description, overrides) => {
    const misconfiguredStore = createS3Store({ ...settings, ...overrides });

    await expect(misconfiguredStore.getObject('a')).rejects.toBeInstanceOf(StoreUnavailableError);
  });

  describe('behind two servers', () => {
    let deployment: Deployment;
    let env: Record<string, string>;
    let firstServer: ServerProcess;
    let secondServer: ServerProcess;

    beforeAll(async () => {
      deployment = await createDeployment();
      env = {
        ...deployment.env,
        S3_BUCKET_URL: settings.bucketUrl,
        S3_ACCESS_KEY_ID: settings.accessKeyId,
        S3_SECRET_ACCESS_KEY: settings.secretAccessKey,
      };
      [firstServer, secondServer] = await Promise.all([
        startServerProcess(env),
        startServerProcess(env),
      ]);
    });
    afterAll(async () => {
      await Promise.all([firstServer.stop(), secondServer.stop()]);
      await deployment.close();
    });

    test('one server returns the file that the other received', async () => {
      const owner = await signUpOwner(firstServer);
      const pdf = padFile(await createPdf(), PART_BYTES + 1_000);
      const { id } = await uploadDocument(owner, { files: [pdf] });

      const client = new ApiClient(secondServer.url, owner.token);
      const downloadedPdf = await requireSuccess(client.get(`/documents/${id}/pdf`));

      expect(computeSha256(downloadedPdf)).toBe(computeSha256(pdf));
    });

    test('an upload writes nothing to DATA_DIR', async () => {
      await uploadDocument(await signUpOwner(firstServer));

      expect(await listFilePaths(deployment.env.DATA_DIR)).toEqual([]);
    });

    test('a server with a wrong secret refuses to start', async () => {
      const start = startServerProcess({ ...env, S3_SECRET_ACCESS_KEY: 'wrong' });

      await expect(start).rejects.toThrow('exited with code=1');
    });

    test('the start-up check names the setting and the cause', async () => {
      const wrongSettings = parseSettings({ ...env, S3_SECRET_ACCESS_KEY: 'wrong' });

      await expect(checkS3Bucket(wrongSettings)).rejects.toThrow(
        /S3_BUCKET_URL.*SignatureDoesNotMatch/,
      );
    });
  });
});
