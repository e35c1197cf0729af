export interface Connectivity {
  /** Calls `listener` with the present state and after each change. Returns the unsubscriber. */
  watchConnection(listener: (isConnected: boolean) => void): () => void;
}
