import type { TokenStorage } from '../../src/types/adapters.types';

interface FakeTokenStorage extends TokenStorage {
  token: string | null;
  /** While set, getToken rejects with it, as a locked keychain does. */
  readError: Error | null;
}

export function createFakeTokenStorage(): FakeTokenStorage {
  const fake: FakeTokenStorage = {
    token: null,
    readError: null,
    async getToken() {
      if (fake.readError !== null) {
        throw fake.readError;
      }
      return fake.token;
    },
    async setToken(token) {
      fake.token = token;
    },
    async clearToken() {
      fake.token = null;
    },
  };
  return fake;
}
