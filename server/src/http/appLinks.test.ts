import { ApiClient } from '@drawerful/test/helpers/apiClient';
import { startTestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const RELEASE_FINGERPRINT = Array(32).fill('AB').join(':');
const UPLOAD_FINGERPRINT = Array(32).fill('CD').join(':');

describe('with the app link settings', () => {
  let server;
  let client;

  beforeAll(async () => {
    server = await startTestServer({
      env: {
        APPLE_TEAM_ID: 'A1B2C3D4E5',
        ANDROID_CERT_FINGERPRINTS: `${RELEASE_FINGERPRINT}, ${UPLOAD_FINGERPRINT.toLowerCase()}`,
      },
    });
    client = new ApiClient(server.url);
  });
  afterAll(() => server.close());

  test('the iOS file gives the app the invite and sign-in paths only', async () => {
    const { body } = await client.get(APPLE_PATH);
    expect(body.applinks.details).toEqual([
      {
        appIDs: ['A1B2C3D4E5.com.drawerful.app'],
        components: [{ '/': '/app/join' }, { '/': '/app/email-link' }],
      },
    ]);
  });

  test('the Android file lists each fingerprint in uppercase', async () => {
    const { body } = await client.get(ANDROID_PATH);
    expect(body[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'com.drawerful.app',
      sha256_cert_fingerprints: [RELEASE_FINGERPRINT, UPLOAD_FINGERPRINT],
    });
  });

  test.each([APPLE_PATH, ANDROID_PATH])('%s is served as JSON', async (path) => {
    const { headers } = await client.get(path);
    expect(headers.get('content-type')).toContain('application/json');
  });
});

describe('without the app link settings', () => {
  let server;

  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  test.each([APPLE_PATH, ANDROID_PATH])('%s is not found', async (path) => {
    expect((await new ApiClient(server.url).get(path)).status).toBe(404);
  });
});
