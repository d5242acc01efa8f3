import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { ApiClient } from '@drawerful/test/helpers/apiClient';
import { startTestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, expect, test } from 'vitest';

const INDEX_HTML = '<!doctype html><title>Drawerful</title>';
const SCRIPT = 'export const version = 1;';

let webRoot;
let server;
let client;

beforeAll(async () => {
  webRoot = await mkdtemp(path.join(tmpdir(), 'drawerful-web-'));
  await mkdir(path.join(webRoot, 'assets'));
  await writeFile(path.join(webRoot, 'index.html'), INDEX_HTML);
  await writeFile(path.join(webRoot, 'assets/main-1a2b.js'), SCRIPT);
  await writeFile(path.join(webRoot, 'assets/main-1a2b.js.br'), brotliCompressSync(SCRIPT));
  server = await startTestServer({ webRoot });
  client = new ApiClient(server.url);
});
afterAll(async () => {
  await server.close();
  await rm(webRoot, { recursive: true });
});

test('/ redirects to /app/', async () => {
  expect((await client.get('/')).headers.get('location')).toBe('/app/');
});

test.each(['/app', '/app/', '/app/folders/1?type=all', '/app/%zz'])(
  '%s serves index.html',
  async (screenPath) => {
    expect(String((await client.get(screenPath)).body)).toBe(INDEX_HTML);
  },
);

test('index.html is revalidated on every load', async () => {
  expect((await client.get('/app/')).headers.get('cache-control')).toBe('no-cache');
});

test('index.html may run only scripts from its own origin', async () => {
  const { headers } = await client.get('/app/');
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
});

test('an asset is served precompressed', async () => {
  const response = await client.get('/app/assets/main-1a2b.js', { 'accept-encoding': 'gzip, br' });
  expect(response.headers.get('content-encoding')).toBe('br');
  expect(String(response.body)).toBe(SCRIPT);
});

test('an asset is cached as immutable', async () => {
  const { headers } = await client.get('/app/assets/main-1a2b.js');
  expect(headers.get('cache-control')).toContain('immutable');
});

test('a missing asset gets 404', async () => {
  expect((await client.get('/app/assets/missing.js')).status).toBe(404);
});

test('a range beyond the end of an asset gets 400', async () => {
  const response = await client.get('/app/assets/main-1a2b.js', { range: 'bytes=9999-' });
  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});
