import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { MAX_FILE_BYTES } from '@drawerful/contract';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import {
  createDocument,
  signUpOwner,
  listNames,
  requireSuccess,
  uploadDocument,
  type MemberClient,
} from '../helpers/cabinet';
import { computeSha256, createJpeg, padFile } from '../helpers/files';
import {
  createLargeImage,
  createMaxSizePdf,
  createOverlongPdf,
  createOversizedJpeg,
  readLargeHeicFixture,
} from '../helpers/largeFiles';
import { findMarkerQuadrant, putFile } from '../helpers/pages';
import { createTextScan } from '../helpers/reading';
import { measurePeakMemory } from './memorySampler';
import {
  createDeployment,
  startServerProcess,
  type Deployment,
  type ServerProcess,
} from './serverProcess';

const MEMORY_CAP_BYTES = 1_500_000_000;
const BYTES_PER_MB = 1_000_000;
const OVERSIZED_BODY_MB = 500;
const READING_POLL_OPTIONS = { timeout: 300_000, interval: 250 };

let deployment: Deployment;
let server: ServerProcess;
let owner: MemberClient;

/** Uploads `file`, waits until it is read, and returns the preview of its first page. */
async function processFile(file: Buffer) {
  const { id } = await uploadDocument(owner, { files: [file] });
  const preview: Buffer = await requireSuccess(owner.get(`/documents/${id}/pages/0`));
  const getReadingState = async () => (await requireSuccess(owner.get(`/documents/${id}`))).reading;
  await expect.poll(getReadingState, READING_POLL_OPTIONS).toBe('done');
  return { id, preview };
}

async function getRefusalCode(file: Buffer) {
  const { id } = await createDocument(owner);
  return (await putFile(owner, id, 0, file)).body.code;
}

/** Streams 500 MB, chunked unless `headers` has a Content-Length. Returns the error code. */
async function sendOversizedBody(headers = {}) {
  const { id } = await createDocument(owner);
  const chunk = padFile(await createJpeg(), BYTES_PER_MB);
  const upload = request(`${server.url}/documents/${id}/pages/0`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'x-sha256': computeSha256(chunk),
      ...headers,
    },
  });
  Readable.from(Array(OVERSIZED_BODY_MB).fill(chunk)).pipe(upload);
  const [response] = await once(upload, 'response');
  const { code } = (await json(response)) as { code: string };
  upload.destroy();
  return code;
}

describe.runIf(process.platform === 'linux')('within 1.5 GB of memory', () => {
  beforeEach(async () => {
    deployment = await createDeployment();
    server = await startServerProcess(deployment.env);
    owner = await signUpOwner(server);
  });
  afterEach(async () => {
    await server.stop();
    await deployment.close();
  });

  test('eight 50 MB uploads at once are stored, previewed and read', async () => {
    const scan = Buffer.from(await createTextScan('The forklift inspection is complete.'));
    const pdfs = await Promise.all(Array.from({ length: 6 }, () => createMaxSizePdf(scan)));
    const files = [...pdfs, padFile(scan, MAX_FILE_BYTES), padFile(scan, MAX_FILE_BYTES - 1)];

    const { peakBytes } = await measurePeakMemory(server.pid, () =>
      Promise.all(files.map(processFile)),
    );

    expect(await listNames(owner, '/search?q=forklift')).toHaveLength(8);
    expect(peakBytes).toBeLessThan(MEMORY_CAP_BYTES);
  });

  test('files past the limits are refused while another upload succeeds', async () => {
    const oversizedJpeg = await createOversizedJpeg();
    const overlongPdf = await createOverlongPdf();

    const { result, peakBytes } = await measurePeakMemory(server.pid, () =>
      Promise.all([
        sendOversizedBody({ 'content-length': OVERSIZED_BODY_MB * BYTES_PER_MB }),
        sendOversizedBody(),
        getRefusalCode(oversizedJpeg),
        getRefusalCode(overlongPdf),
        uploadDocument(owner).then((document) => document.status),
      ]),
    );

    expect(result).toEqual([
      'file_too_large',
      'file_too_large',
      'image_too_large',
      'too_many_pages',
      'basket',
    ]);
    expect(peakBytes).toBeLessThan(MEMORY_CAP_BYTES);
  });

  test('200-megapixel images of every format at once are previewed, read and exported', async () => {
    const files = [
      await createLargeImage().png({ compressionLevel: 1 }).toBuffer(),
      await createLargeImage().jpeg({ optimizeCoding: false }).toBuffer(),
      await createLargeImage().jpeg({ progressive: true }).toBuffer(),
      await readLargeHeicFixture(),
    ];
    async function processAndExportFile(file: Buffer) {
      const { id, preview } = await processFile(file);
      await requireSuccess(owner.get(`/documents/${id}/pdf`));
      return findMarkerQuadrant(preview);
    }

    const { result, peakBytes } = await measurePeakMemory(server.pid, () =>
      Promise.all(files.map(processAndExportFile)),
    );

    expect(result).toEqual(files.map(() => 'top-left'));
    expect(peakBytes).toBeLessThan(MEMORY_CAP_BYTES);
  });
});
