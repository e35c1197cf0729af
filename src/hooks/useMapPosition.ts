import type { PositionFix } from '@/services/adapters/locationProvider';
import { canReceiveFixes } from '@/services/location/locationAccess';

import { useFocusedStore } from './useFocusedStore';
import { useLocationAccess, usePositionWatch } from './usePosition';
import { type PositionRequestStatus, usePositionRequest } from './usePositionRequest';
import { useStores } from './useStores';

export interface MapPosition {
  /** The latest fix; null without one or without the permission. */
  fix: PositionFix | null;
  /** False when `fix` is only the last known position. */
  isFixLive: boolean;
  /** False while the permission is denied. */
  canLocate: boolean;
  /** The progress or the failure of the user's last request, until it is dismissed. */
  requestStatus: PositionRequestStatus;
  /** Prompts for the permission if necessary. Resolves to null on failure or cancellation. */
  locateUser(): Promise<PositionFix | null>;
  dismissRequest(): void;
}

/** Follows the phone's position while the screen has focus. Only `locateUser` ever prompts. */
export function useMapPosition(): MapPosition {
  const { position } = useStores();
  const { status, requestFix, cancelRequest } = usePositionRequest();
  const access = useLocationAccess();
  const fix = useFocusedStore(position, (state) => state.fix);
  const isFixLive = useFocusedStore(position, (state) => state.isFixLive);
  usePositionWatch();

  return {
    fix: canReceiveFixes(access) || access === 'serviceOff' ? fix : null,
    isFixLive,
    canLocate: access !== 'denied',
    requestStatus: status,
    locateUser: requestFix,
    dismissRequest: cancelRequest,
  };
}
