import type {
  SettingsStorage,
  TokenStorage,
} from '../../src/types/adapters.types';

const TOKEN_KEY = 'keychain:token';

export const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const settingsStorage: SettingsStorage = {
  getItem: async key => localStorage.getItem(`settings:${key}`),
  setItem: async (key, value) => localStorage.setItem(`settings:${key}`, value),
  removeItem: async key => localStorage.removeItem(`settings:${key}`),
};
