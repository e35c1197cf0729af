import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import { findNearestCentreLinePoint } from '@/services/eclipse/pathDistance';
import { getLocationSummary, type LocationSummary } from '@/services/verdict/locationSummary';
import type { Circumstances } from '@/services/verdict/types';
import { computeBearingDeg } from '@/utils/geodesy';
import { MS_PER_SECOND } from '@/utils/time';

/** The nearest point of the centre line, as seen from a pin. */
export interface CentreLineComparison {
  distanceKm: number;
  bearingDeg: number;
  /** Visible duration of the central phase at that point. */
  durationS: number;
  /** `durationS` minus the pin's duration; null when the pin has no listed central phase. */
  gainS: number | null;
}

/** The data of the card for a pinned location. */
export interface PinSummary extends LocationSummary {
  /** Null for a partial eclipse, for the verdict `none` and beyond the ends of the line. */
  centreLine: CentreLineComparison | null;
}

function compareWithCentreLine(
  eclipse: Eclipse,
  location: ObserverLocation,
  { centralPhase }: Circumstances,
): CentreLineComparison | null {
  const nearest = findNearestCentreLinePoint(eclipse, location);
  if (!nearest) return null;
  const observer = { ...nearest.point, elevationM: 0 };
  const interval = computeLocalGeometry(eclipse, observer)?.visibleCentralInterval;
  if (!interval) return null;
  const durationS = (interval.endMs - interval.startMs) / MS_PER_SECOND;
  return {
    distanceKm: nearest.distanceKm,
    bearingDeg: computeBearingDeg(location, nearest.point),
    durationS,
    gainS: centralPhase && durationS - centralPhase.durationS,
  };
}

export function computePinSummary(eclipse: Eclipse, location: ObserverLocation): PinSummary {
  const summary = getLocationSummary(eclipse, location);
  const { circumstances } = summary;
  const isVisible = circumstances.visible !== null;
  return {
    ...summary,
    centreLine: isVisible ? compareWithCentreLine(eclipse, location, circumstances) : null,
  };
}
