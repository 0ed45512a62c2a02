import type { StoreApi } from 'zustand';

import { createUserStorage } from '../storage/userStorage';
import type { Unsubscribe } from '../utils/emitter';
import { resetStore } from './resetStore';

export interface StorePersistence {
  /** Resolves once the stored state has been applied. */
  restored: Promise<void>;
  /** Stops saving and resets the store. The stored state is kept. */
  stop: Unsubscribe;
}

const pendingWrites = new Set<Promise<void>>();

/** Restores `store` from user storage under `name`, then saves it after every change. */
export function persistStore<State>(
  store: StoreApi<State>,
  name: string,
  selectPersisted: (state: State) => Partial<State> = (state) => state,
): StorePersistence {
  const storage = createUserStorage<Partial<State>>(name);
  let isStopped = false;
  let unsubscribe: Unsubscribe | undefined;

  const saveState = (state: State): void => {
    const write = storage.write(selectPersisted(state));
    pendingWrites.add(write);
    void write.then(() => pendingWrites.delete(write));
  };

  // Discards anything that a late response wrote after the previous session ended.
  resetStore(store);
  return {
    restored: storage.read().then((storedState) => {
      if (isStopped) return;
      if (storedState) store.setState(storedState);
      unsubscribe = store.subscribe(saveState);
    }),
    stop: () => {
      isStopped = true;
      unsubscribe?.();
      resetStore(store);
    },
  };
}

export async function waitForStoreWrites(): Promise<void> {
  await Promise.all(pendingWrites);
}
