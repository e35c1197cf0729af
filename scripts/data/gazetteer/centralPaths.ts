import memoize from 'memoize';

import { getEclipses } from '@/db/eclipses';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import type { GeoPoint } from '@/utils/geodesy';

const centralEclipses = getEclipses().filter(({ type }) => type !== 'partial');

/** True where the central phase of any eclipse of the catalogue is visible at sea level. */
export const hasCentralPhase = memoize(
  ({ latitude, longitude }: GeoPoint): boolean =>
    centralEclipses.some((eclipse) => {
      const geometry = computeLocalGeometry(eclipse, { latitude, longitude, elevationM: 0 });
      return geometry?.visibleType === 'total' || geometry?.visibleType === 'annular';
    }),
  { cacheKey: ([{ latitude, longitude }]) => `${latitude},${longitude}` },
);
