import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, onTestFinished, test } from 'vitest';
import { requestCompletion } from './aiClient';

const HEADER_DELIVERY_MS = 100;

function collectGarbage() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}

test('the signal aborts a stalled response body after a garbage collection', async () => {
  const server = createServer((_request, response) => response.flushHeaders());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const controller = new AbortController();
  const service = { baseUrl, apiKey: null, model: 'model' };
  const completion = requestCompletion(service, new Uint8Array(1), controller.signal);
  await once(server, 'request');
  await delay(HEADER_DELIVERY_MS);
  collectGarbage();

  controller.abort();

  await expect(completion).rejects.toThrow('aborted');
});
