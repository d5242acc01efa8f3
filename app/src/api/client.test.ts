import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from './client';
import { NetworkError } from './errors';

test('an HTML page with status 200 is a network error', async () => {
  const server = createServer((_request, response) => response.end('<html>Hotel Wi-Fi</html>'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const client = createApiClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);

  await expect(client.request('getSession')).rejects.toThrow(NetworkError);
});
