import { createTokenStore } from '@drawerful/app/src/device/phone/tokenStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { beforeEach, expect, test, vi } from 'vitest';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: { getAllKeys: vi.fn() } }));
vi.mock('react-native-keychain', () => {
  let item: { username: string; password: string } | false = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => item,
    setGenericPassword: async (username: string, password: string) =>
      (item = { username, password }),
    resetGenericPassword: async () => (item = false),
  };
});

const SERVER_URL = 'https://papers.example.com';

beforeEach(async () => {
  vi.mocked(AsyncStorage.getAllKeys).mockResolvedValue(['session.member']);
  await createTokenStore().writeToken('token', SERVER_URL);
});

test('the token survives a relaunch', async () => {
  expect(await createTokenStore().readToken(SERVER_URL)).toBe('token');
});

test('the token does not survive a reinstallation', async () => {
  vi.mocked(AsyncStorage.getAllKeys).mockResolvedValue([]);

  expect(await createTokenStore().readToken(SERVER_URL)).toBeNull();
});

test('the token is not returned for another server', async () => {
  expect(await createTokenStore().readToken('https://other.example.com')).toBeNull();
});
