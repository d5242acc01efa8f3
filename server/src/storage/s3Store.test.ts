import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { StoreUnavailableError } from './objectStore';
import { createS3Store } from './s3Store';
import { PART_BYTES } from './s3Upload';

// Covers responses that the real store of `test/system/s3.system.ts` cannot be made to send.

type Responder = (response: ServerResponse) => unknown;

function sendBody(status: number, body = ''): Responder {
  return (response) => response.writeHead(status).end(body);
}

function sendError(status: number, code: string): Responder {
  return sendBody(status, `<Error><Code>${code}</Code></Error>`);
}

/** Answers each request with the next of `responders`. The last one repeats. */
async function startScriptedStore(...responders: Responder[]) {
  const requestBodies: Buffer[] = [];
  const server = createServer(async (request, response) => {
    const sendResponse = responders[Math.min(requestBodies.length, responders.length - 1)];
    requestBodies.push(await buffer(request));
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const store = createS3Store({
    bucketUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/bucket`,
    region: 'us-east-1',
    accessKeyId: 'id',
    secretAccessKey: 'secret',
  });
  return { store, requestBodies };
}

test.each<[string, Responder]>([
  ['status 503', sendError(503, 'SlowDown')],
  ['a closed connection', (response) => response.destroy()],
])('a read is retried after %s', async (_description, sendFailure) => {
  const { store } = await startScriptedStore(sendFailure, sendBody(200, 'content'));

  expect(await text(await store.getObject('a'))).toBe('content');
});

test('a retried write sends its body again', async () => {
  const { store, requestBodies } = await startScriptedStore(sendBody(500), sendBody(200));

  await store.putObject('a', Readable.from([Buffer.from('content')]));

  expect(requestBodies.map(String)).toEqual(['content', 'content']);
});

test('a refused request is not retried', async () => {
  const { store } = await startScriptedStore(sendError(403, 'AccessDenied'), sendBody(200));

  await expect(store.getObject('a')).rejects.toThrow('code=AccessDenied');
});

test('a redirect is reported with its error code', async () => {
  const { store } = await startScriptedStore(sendError(301, 'PermanentRedirect'));

  await expect(store.getObject('a')).rejects.toThrow('code=PermanentRedirect');
});

test('an error page that is not XML is an outage', async () => {
  const { store } = await startScriptedStore(sendBody(502, "<p class=it's>Bad gateway</p>"));

  await expect(store.getObject('a')).rejects.toBeInstanceOf(StoreUnavailableError);
});

test('a deletion succeeds if the store answers NoSuchKey', async () => {
  const { store } = await startScriptedStore(sendError(404, 'NoSuchKey'));

  await expect(store.deleteObject('a')).resolves.toBeUndefined();
});

test('every part but the last has the same size', async () => {
  const { store, requestBodies } = await startScriptedStore(
    sendBody(
      200,
      '<InitiateMultipartUploadResult><UploadId>1</UploadId></InitiateMultipartUploadResult>',
    ),
    sendBody(200, '<CompleteMultipartUploadResult><ETag>1</ETag></CompleteMultipartUploadResult>'),
  );
  const chunks = [Buffer.alloc(PART_BYTES + 1), Buffer.alloc(PART_BYTES + 2)];

  await store.putObject('a', Readable.from(chunks));

  const partSizes = requestBodies.slice(1, -1).map((body) => body.length);
  expect(partSizes).toEqual([PART_BYTES, PART_BYTES, 3]);
});
