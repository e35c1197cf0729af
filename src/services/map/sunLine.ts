import { cutLinesAtAntimeridian } from '@/services/eclipse/antimeridian';
import type { Formatter } from '@/services/i18n/formatter';
import type { LocationSummary } from '@/services/verdict/locationSummary';
import { computeDestination } from '@/utils/geodesy';

import type { MapSunLine } from './mapView';

/** The vertices of a great circle that crosses a regional view. */
const VERTEX_DISTANCES_KM = [0, 10, 50, 100, 200, 300, 400];

/** Points at the Sun at the deepest visible moment. Null where the eclipse is not visible. */
export function buildSunLine(
  format: Formatter,
  { location, circumstances: { visible } }: LocationSummary,
): MapSunLine | null {
  if (!visible) return null;
  const points = VERTEX_DISTANCES_KM.map((distanceKm) =>
    computeDestination(location, visible.peak.azimuthDeg, distanceKm),
  );
  return {
    geometry: cutLinesAtAntimeridian([points]),
    label: format.t('map.line.sun', { azimuth: format.formatSunAzimuth(visible.peak) }),
    shortLabel: format.t('map.line.sunShort'),
  };
}
