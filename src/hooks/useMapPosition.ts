import { useShallow } from 'zustand/react/shallow';

import { findTimeZone } from '@/db/timeZones';
import type { PositionFix } from '@/services/adapters/locationProvider';
import { canReceiveFixes } from '@/services/location/locationAccess';
import { buildPositionMarker, type MarkedFix } from '@/services/map/mapContent';
import type { MapMarker } from '@/services/map/mapView';
import type { PositionState } from '@/services/stores/positionStore';

import { useFocusedStore } from './useFocusedStore';
import { usePositionWatch } from './usePosition';
import { useStores } from './useStores';

/** The last known position is shown with the service off, but not without the permission. */
function selectShownFix({ access, fix }: PositionState): PositionFix | null {
  return canReceiveFixes(access) || access === 'serviceOff' ? fix : null;
}

function selectMarkedFix(state: PositionState): MarkedFix | null {
  const fix = selectShownFix(state);
  if (!fix) return null;
  const { timeMs, ...markedFix } = fix;
  return markedFix;
}

/** Follows the phone's position, without a prompt. A fix that is only newer renders nothing. */
export function usePositionMarker(): MapMarker | null {
  const { position } = useStores();
  const fix = useFocusedStore(position, useShallow(selectMarkedFix));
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
