import type { Eclipse } from '@/db/eclipses';
import type { TimeInterval } from '@/utils/time';

import { solveContactPair, solveMaximum } from './contacts';
import { computeGeocentricPosition, EARTH_EQUATORIAL_RADIUS_KM } from './geocentricPosition';
import type { Observer } from './types';

/**
 * C2 and C3 for an umbra whose radius is smaller by `umbraReductionKm`, not clipped to the horizon.
 * Returns null outside that umbra and in an annular shadow.
 */
export function computeReducedUmbraInterval(
  { besselianElements: elements }: Eclipse,
  observer: Observer,
  umbraReductionKm: number,
): TimeInterval | null {
  const reduction = umbraReductionKm / EARTH_EQUATORIAL_RADIUS_KM;
  const maximum = solveMaximum(elements, computeGeocentricPosition(observer));
  // L2 is negative in a total eclipse, so an annular shadow gets a radius of 0.
  const contacts = solveContactPair(elements, maximum, (shadow) =>
    Math.max(0, -shadow.umbraRadius - reduction),
  );
  return contacts && { startMs: contacts.start.timeMs, endMs: contacts.end.timeMs };
}
