import type { GeoPoint } from '@/utils/geodesy';

import type { PermissionStatus } from './permissionStatus';

export interface PositionFix extends GeoPoint {
  elevationM: number | null;
  /** Radius of horizontal uncertainty. */
  accuracyM: number | null;
  /** When the fix was measured, in UTC epoch milliseconds. */
  timeMs: number;
}

export type FixListener = (fix: PositionFix) => void;

/** The text of Android's foreground-service notification. */
export interface WatchNotification {
  title: string;
  body: string;
}

export interface LocationProvider {
  /** `undetermined` while the system can still show its prompt, also after a refusal. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** False when the user granted only an approximate position. */
  isPrecisionAllowed(): Promise<boolean>;
  isServiceEnabled(): Promise<boolean>;
  /** Opens the phone's location switch, or on iOS the nearest page that an app may open. */
  openServiceSettings(): Promise<void>;
  /** Reports fixes while the app is in the foreground, until the returned function is called. */
  watchFixes(listener: FixListener): () => void;
  /**
   * Like `watchFixes`, but also keeps the process running in the background. Rejects when the system
   * refuses, as Android does unless the app is in the foreground.
   */
  watchFixesInBackground(
    listener: FixListener,
    notification: WatchNotification,
  ): Promise<() => void>;
}
