import type { Services } from '@/services/services';

/** The read side of a store. */
export interface ReadableStore<State> {
  getState(): State;
  /** Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}

/** What every store is built from. */
export interface StoreContext {
  services: Services;
  /** Registers the release of a timer, watch or subscription. `Stores.dispose` calls it. */
  addDisposer(dispose: () => void): void;
}
