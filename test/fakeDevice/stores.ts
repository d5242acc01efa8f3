import type { SettingsStore, TokenStore } from '@drawerful/app/src/device/stores';

export function createFakeSettingsStore(): SettingsStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createFakeTokenStore() {
  const store = createFakeSettingsStore();
  return {
    readToken: () => store.getItem('token'),
    writeToken: (token: string) => store.setItem('token', token),
    clearToken: () => store.removeItem('token'),
  } satisfies TokenStore;
}
