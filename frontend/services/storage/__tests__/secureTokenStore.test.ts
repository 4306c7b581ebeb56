import * as SecureStore from 'expo-secure-store';

import { createSecureTokenStore } from '../secureTokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('stores a token that is readable while locked and does not migrate with a backup', async () => {
  await createSecureTokenStore().setItem('key', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
