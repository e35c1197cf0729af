import { createStore, type StoreApi } from 'zustand';

import type { AppStore } from './appStore';
import { useAppStore } from './useAppState';

/** Returns a hook for a store that all screens share. It is in memory only, one for each app run. */
export function createSessionStoreHook<State>(initialState: State): () => StoreApi<State> {
  const storesByAppStore = new WeakMap<AppStore, StoreApi<State>>();
  return function useSessionStore() {
    const appStore = useAppStore();
    const store = storesByAppStore.get(appStore) ?? createStore(() => initialState);
    storesByAppStore.set(appStore, store);
    return store;
  };
}
