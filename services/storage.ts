/** Persistent, unencrypted storage. On Android it holds 6 MB in all and about 2 MB a value. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Storage in the platform's keychain. A read can throw while the phone is locked. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;
