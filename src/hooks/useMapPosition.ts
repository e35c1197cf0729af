import { findTimeZone } from '@/db/timeZones';
import type { PositionFix } from '@/services/adapters/locationProvider';
import { canReceiveFixes } from '@/services/location/locationAccess';
import { buildPositionMarker } from '@/services/map/mapContent';
import type { MapMarker } from '@/services/map/mapView';
import type { PositionState } from '@/services/stores/positionStore';

import { useFocusedStore } from './useFocusedStore';
import { usePositionWatch } from './usePosition';
import { useStores } from './useStores';

/** The last known position is shown with the service off, but not without the permission. */
function selectShownFix({ access, fix }: PositionState): PositionFix | null {
  return canReceiveFixes(access) || access === 'serviceOff' ? fix : null;
}

/** Follows the phone's position while the screen has focus. It never prompts. */
export function usePositionMarker(): MapMarker | null {
  const { position } = useStores();
  const fix = useFocusedStore(position, selectShownFix);
  const isFixLive = useFocusedStore(position, (state) => state.isFixLive);
  usePositionWatch();
  return fix && buildPositionMarker(fix, isFixLive);
}

/** Null without a position, and unless `isEnabled`. */
export function usePositionTimeZone(isEnabled: boolean): string | null {
  return useFocusedStore(useStores().position, (state) => {
    const fix = isEnabled ? selectShownFix(state) : null;
    return fix && findTimeZone(fix);
  });
}
