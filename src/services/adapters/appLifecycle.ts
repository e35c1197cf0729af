export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscriber. */
  subscribeToForeground(listener: () => void): () => void;
}
