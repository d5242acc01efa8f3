import { once } from 'node:events';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { createIdleTimeout } from './idleTimeout';

test('a response that stalls is closed', async () => {
  const app = express()
    .use(createIdleTimeout(50))
    .use((_request, response) => void response.write('first chunk'));
  const httpServer = app.listen(0, '127.0.0.1');
  onTestFinished(() => void httpServer.close());
  await once(httpServer, 'listening');

  const response = await fetch(`http://127.0.0.1:${httpServer.address().port}`);
  await expect(response.text()).rejects.toThrow('terminated');
});
