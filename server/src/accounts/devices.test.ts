import { ApiClient, signUp } from '@drawerful/test/helpers/apiClient';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, expect, test } from 'vitest';

const server = await getSharedServer();
let account;

beforeEach(async () => {
  account = await signUp(server);
});

async function signInDevice(userAgent = 'okhttp/4.12.0') {
  const { email, password } = account;
  const { body } = await new ApiClient(server.url).post(
    '/auth/login',
    { email, password },
    { 'user-agent': userAgent },
  );
  return new ApiClient(server.url, body.token);
}

async function listDevices(client) {
  return (await client.get('/me/devices')).body.items;
}

test.each([
  ['Drawerful on iPhone or iPad', 'Drawerful/1 CFNetwork/1568.100.1 Darwin/24.0.0'],
  ['Drawerful on Android', 'okhttp/4.12.0'],
  [
    'Firefox on Windows',
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
  ],
  ['Another app or device', 'curl/8.5.0'],
])('a device is named "%s"', async (expectedName, userAgent) => {
  const [device] = await listDevices(await signInDevice(userAgent));
  expect(device.name).toBe(expectedName);
});

test('the current device is listed first', async () => {
  await signInDevice();
  expect(await listDevices(account)).toMatchObject([{ isCurrent: true }, { isCurrent: false }]);
});

test('signing out a device revokes its token', async () => {
  const phone = await signInDevice();
  const [device] = await listDevices(phone);
  await account.delete(`/me/devices/${device.id}`);
  expect((await phone.get('/me')).status).toBe(401);
});

test("another account's device cannot be signed out", async () => {
  const [device] = await listDevices(await signUp(server));
  expect((await account.delete(`/me/devices/${device.id}`)).body.code).toBe('forbidden');
});
