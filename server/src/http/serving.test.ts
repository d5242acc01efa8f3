import { createOwner, uploadDocument } from '@drawerful/test/helpers/cabinet';
import { startTestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, expect, test } from 'vitest';

let server;
let owner;
let document;

beforeAll(async () => {
  server = await startTestServer({ env: { PUBLIC_URL: 'https://papers.example.com' } });
  owner = await createOwner(server);
  document = await uploadDocument(owner);
});
afterAll(() => server.close());

async function getHeader(path, headerName) {
  const response = await owner.get(path.replace(':id', document.id), { 'accept-encoding': 'gzip' });
  return response.headers.get(headerName);
}

test.each([
  ['content-security-policy', "default-src 'self'"],
  ['content-security-policy', "object-src 'none'"],
  ['content-security-policy', "base-uri 'none'"],
  ['content-security-policy', "frame-ancestors 'self'"],
  ['cross-origin-resource-policy', 'same-origin'],
  ['permissions-policy', 'camera=(self)'],
  ['referrer-policy', 'no-referrer'],
  ['strict-transport-security', 'max-age=31536000'],
  ['x-content-type-options', 'nosniff'],
])('%s contains %s', async (headerName, expectedValue) => {
  expect(await getHeader('/me', headerName)).toContain(expectedValue);
});

test.each(['/me', '/basket', '/documents/:id/pages/0', '/documents/:id/pdf', '/unknown'])(
  'no cache may store %s',
  async (path) => {
    expect(await getHeader(path, 'cache-control')).toContain('no-store');
  },
);

test('large JSON is compressed', async () => {
  expect(await getHeader('/openapi.json', 'content-encoding')).toBe('gzip');
});

test.each(['/me', '/documents/:id/pages/0', '/documents/:id/pdf'])(
  '%s is not compressed',
  async (path) => {
    expect(await getHeader(path, 'content-encoding')).toBeNull();
  },
);

test("a client's request id is replaced", async () => {
  const { headers } = await owner.get('/me', { 'x-request-id': 'chosen-by-client' });
  expect(headers.get('x-request-id')).toMatch(/^[0-9a-f-]{36}$/);
});
