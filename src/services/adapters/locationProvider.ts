import type { GeoPoint } from '@/utils/geodesy';

import type { PermissionStatus } from './permissionStatus';

export interface PositionFix extends GeoPoint {
  elevationM: number | null;
  /** Radius of horizontal uncertainty. */
  accuracyM: number | null;
  /** When the fix was measured, in UTC epoch milliseconds. */
  timeMs: number;
}

export interface LocationProvider {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when location services are off. Without satellite reception it may never settle. */
  getCurrentFix(): Promise<PositionFix>;
  /** Reports fixes, also for a stationary phone, until the returned function is called. */
  watchFixes(listener: (fix: PositionFix) => void): () => void;
}
