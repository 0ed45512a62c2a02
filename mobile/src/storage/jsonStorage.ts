import AsyncStorage from '@react-native-async-storage/async-storage';

export interface JsonStorage<Value> {
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

/** Failures are logged and not thrown: with a full disk, the app keeps working from memory. */
export function createJsonStorage<Value>(key: string): JsonStorage<Value> {
  const logFailure = (error: unknown): void => console.warn(`Storage failed for ${key}.`, error);
  return {
    read: async () => {
      try {
        return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null;
      } catch (error) {
        logFailure(error);
        return null;
      }
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)).catch(logFailure),
    remove: () => AsyncStorage.removeItem(key).catch(logFailure),
  };
}
