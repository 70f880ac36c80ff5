import { setItemAsync } from 'expo-secure-store';

import { createNativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

it('stores a value that the background task can read on a locked phone', async () => {
  await createNativeSecureStorage().setItem('sessionToken', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', { keychainAccessible: 'afterFirstUnlock' });
});
