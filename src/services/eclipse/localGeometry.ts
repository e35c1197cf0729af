import type { Eclipse } from '@/db/eclipses';
import type { TimeInterval } from '@/utils/time';

import {
  type ContactPair,
  getPenumbraRadius,
  getUmbraRadius,
  solveContactPair,
  solveMaximum,
} from './contacts';
import { computeCoverage } from './coverage';
import { computeGeocentricPosition } from './geocentricPosition';
import { type HorizonCrossings, isSunUp, solveHorizonCrossings } from './horizon';
import { getCentralType } from './localShadow';
import { computeSunPosition, type SunPosition } from './sunPosition';
import type { LocalEclipseType, Observer } from './types';

/** One eclipse at one location, by computation alone. */
export interface LocalGeometry {
  /** The type if the Earth were transparent. */
  geometricType: Exclude<LocalEclipseType, 'none'>;
  /** The type of the part that is above the horizon. */
  visibleType: LocalEclipseType;
  /** Covered fraction of the Sun's diameter at `contacts.max`. */
  magnitude: number;
  /** Covered fraction of the Sun's area at `contacts.max`. */
  obscuration: number;
  /** Not clipped to the horizon. */
  contacts: {
    c1: SunPosition;
    c2: SunPosition | null;
    max: SunPosition;
    c3: SunPosition | null;
    c4: SunPosition;
  };
  /** Between C1 and C4. Near the poles it can follow `sunset`. */
  sunrise: SunPosition | null;
  /** Between C1 and C4. */
  sunset: SunPosition | null;
  /** The parts of C1 to C4 with the Sun above the horizon, in time order: none, one or two. */
  visibleIntervals: TimeInterval[];
  /** The part of C2 to C3 with the Sun above the horizon. */
  visibleCentralInterval: TimeInterval | null;
}

function getVisibleIntervals(
  { start, end }: ContactPair,
  { sunrise, sunset }: HorizonCrossings,
): TimeInterval[] {
  if (sunrise && sunset && sunset.timeMs < sunrise.timeMs) {
    return [
      { startMs: start.timeMs, endMs: sunset.timeMs },
      { startMs: sunrise.timeMs, endMs: end.timeMs },
    ];
  }
  if (!sunrise && !isSunUp(start)) return [];
  return [{ startMs: (sunrise ?? start).timeMs, endMs: (sunset ?? end).timeMs }];
}

/** Returns the first overlap, so the result never spans a time with the Sun below the horizon. */
function clipToIntervals(contacts: ContactPair, intervals: TimeInterval[]): TimeInterval | null {
  for (const interval of intervals) {
    const startMs = Math.max(contacts.start.timeMs, interval.startMs);
    const endMs = Math.min(contacts.end.timeMs, interval.endMs);
    if (startMs <= endMs) return { startMs, endMs };
  }
  return null;
}

/** Solves the contacts for `observer`. Returns null where the penumbra never covers the location. */
export function computeLocalGeometry(
  { besselianElements: elements }: Pick<Eclipse, 'besselianElements'>,
  observer: Observer,
): LocalGeometry | null {
  const maximum = solveMaximum(elements, computeGeocentricPosition(observer));
  const outerContacts = solveContactPair(elements, maximum, getPenumbraRadius);
  if (!outerContacts) return null;

  const innerContacts = solveContactPair(elements, maximum, getUmbraRadius);
  const crossings = solveHorizonCrossings(elements, outerContacts);
  const visibleIntervals = getVisibleIntervals(outerContacts, crossings);
  const visibleCentralInterval = innerContacts && clipToIntervals(innerContacts, visibleIntervals);
  const centralType = getCentralType(maximum);
  const nonCentralType = visibleIntervals.length > 0 ? 'partial' : 'none';
  const { magnitude, obscuration } = computeCoverage(maximum);

  return {
    geometricType: innerContacts ? centralType : 'partial',
    visibleType: visibleCentralInterval ? centralType : nonCentralType,
    magnitude,
    obscuration,
    contacts: {
      c1: computeSunPosition(outerContacts.start),
      c2: innerContacts && computeSunPosition(innerContacts.start),
      max: computeSunPosition(maximum),
      c3: innerContacts && computeSunPosition(innerContacts.end),
      c4: computeSunPosition(outerContacts.end),
    },
    sunrise: crossings.sunrise && computeSunPosition(crossings.sunrise),
    sunset: crossings.sunset && computeSunPosition(crossings.sunset),
    visibleIntervals,
    visibleCentralInterval,
  };
}
