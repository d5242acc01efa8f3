import type { SettingsStore, TokenStore } from '../stores';

export const settingsStore: SettingsStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** The server sets and clears the HttpOnly session cookie; scripts must not keep a copy. */
export const cookieTokenStore: TokenStore = {
  readToken: () => Promise.resolve(null),
  writeToken: () => Promise.resolve(),
  clearToken: () => Promise.resolve(),
};
