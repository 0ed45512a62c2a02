import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'adey.token';
// The location task needs the token while the screen is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  remove: (): Promise<void> => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
