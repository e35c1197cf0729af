import { createStore, type StoreApi } from 'zustand';

import type { UserDataStore } from '@/services/stores/userDataStore';

import { useUserDataStore } from './useUserData';

/** Returns a hook for a store that all screens share. It is in memory only, one for each app run. */
export function createSessionStoreHook<State>(initialState: State): () => StoreApi<State> {
  const storesByAppStore = new WeakMap<UserDataStore, StoreApi<State>>();
  return function useSessionStore() {
    const userDataStore = useUserDataStore();
    const store = storesByAppStore.get(userDataStore) ?? createStore(() => initialState);
    storesByAppStore.set(userDataStore, store);
    return store;
  };
}
