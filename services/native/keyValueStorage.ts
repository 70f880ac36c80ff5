import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/storage';

export function createNativeKeyValueStorage(): KeyValueStorage {
  return AsyncStorage;
}
