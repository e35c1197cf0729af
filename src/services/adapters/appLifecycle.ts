/** Each subscription returns its unsubscriber. */
export interface AppLifecycle {
  /** False while another app, the lock screen or a system dialog covers the app. */
  isForeground(): boolean;
  subscribeToForeground(listener: () => void): () => void;
  subscribeToBackground(listener: () => void): () => void;
}
