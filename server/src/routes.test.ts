import { randomUUID } from 'node:crypto';
import { endpoints } from '@drawerful/contract';
import { ApiClient, signUp } from '@drawerful/test/helpers/apiClient';
import { startTestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { routes } from './routes';

const PUBLIC_ROUTES = [
  'get /health',
  'get /auth/session',
  'post /auth/signup',
  'post /auth/login',
  'post /auth/email-link',
];

let server;
let accountWithoutBusiness;

beforeAll(async () => {
  server = await startTestServer();
  accountWithoutBusiness = await signUp(server);
});
afterAll(() => server.close());

function formatEndpoint({ method, path }) {
  return `${method} ${path}`;
}

function callEndpoint(client, { method, path }) {
  return client.sendRequest(method, path.replace(':index', '0').replace(/:\w+/g, randomUUID()));
}

const mountedEndpoints = routes.map((route) => route.endpoint);
const privateEndpoints = mountedEndpoints.filter(
  (endpoint) => !PUBLIC_ROUTES.includes(formatEndpoint(endpoint)),
);

test('every contract endpoint is mounted exactly once', () => {
  expect(mountedEndpoints.map(formatEndpoint).sort()).toEqual(
    Object.values(endpoints).map(formatEndpoint).sort(),
  );
});

describe.each(privateEndpoints)('$method $path', (endpoint) => {
  test('answers 401 without a token', async () => {
    const response = await callEndpoint(new ApiClient(server.url), endpoint);
    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });

  test('answers 401 to an unknown token', async () => {
    const response = await callEndpoint(new ApiClient(server.url, 'unknown-token'), endpoint);
    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });
});

test.each(privateEndpoints.filter(({ access }) => access !== 'account'))(
  '$method $path requires a business',
  async (endpoint) => {
    const response = await callEndpoint(accountWithoutBusiness, endpoint);
    expect(response).toMatchObject({ status: 403, body: { code: 'business_required' } });
  },
);
