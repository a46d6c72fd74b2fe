import type { StoreApi } from 'zustand';

const stores = new Set<StoreApi<unknown>>();

export function registerStore<Store extends StoreApi<unknown>>(store: Store): Store {
  stores.add(store);
  return store;
}

/** Discards all in-memory state, as the end of the app's process does. Storage is unchanged. */
export function resetStores(): void {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
