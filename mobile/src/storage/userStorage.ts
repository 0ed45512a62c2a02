import AsyncStorage from '@react-native-async-storage/async-storage';

import { createJsonStorage, type JsonStorage } from './jsonStorage';

/** Every key with this prefix is deleted when the session ends. */
export const USER_KEY_PREFIX = 'adey.user.';

export function createUserStorage<Value>(name: string): JsonStorage<Value> {
  return createJsonStorage(`${USER_KEY_PREFIX}${name}`);
}

export async function clearUserStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(USER_KEY_PREFIX)));
}
