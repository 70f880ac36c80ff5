import type { SecureStorage } from '@/services/storage';

const TOKEN_KEY = 'sessionToken';

export interface TokenStore {
  /** Returns null when signed out. Rejects when secure storage cannot be read; the next call reads again. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export function createTokenStore(secureStorage: SecureStorage): TokenStore {
  let cachedToken: string | null | undefined;

  return {
    async getToken() {
      if (cachedToken !== undefined) return cachedToken;
      const storedToken = await secureStorage.getItem(TOKEN_KEY);
      // setToken or clearToken may have run during the read, and their value is newer.
      if (cachedToken === undefined) cachedToken = storedToken;
      return cachedToken;
    },
    async setToken(token) {
      await secureStorage.setItem(TOKEN_KEY, token);
      cachedToken = token;
    },
    async clearToken() {
      cachedToken = null;
      await secureStorage.removeItem(TOKEN_KEY);
    },
  };
}
