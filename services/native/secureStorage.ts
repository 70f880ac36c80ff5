import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/services/storage';

export function createNativeSecureStorage(): SecureStorage {
  // With the default, the background task of a locked iPhone cannot read the token.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
