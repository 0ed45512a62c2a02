import type { StoreApi } from 'zustand';

export function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}
