export interface ScreenWakeLock {
  /** Keeps the display on until the returned function is called. Locks are independent. */
  acquireLock(): () => void;
}
