import { encode } from '@googlemaps/polyline-codec';
import type { Position } from 'geojson';
import simplify from 'simplify-js';

import type { EncodedBandCores } from '@/db/bandCores';
import { type Eclipse, getEclipses } from '@/db/eclipses';
import { cutRingAtAntimeridian } from '@/services/eclipse/antimeridian';
import {
  computeBearingDeg,
  computeDestination,
  computeDistanceKm,
  type GeoPoint,
} from '@/utils/geodesy';

import { writeGeneratedDirectory } from './generatedFiles';
import { tracePathLines } from './paths/pathLines';
import { findBoundaryPoint } from './paths/regionBoundary';
import { computeVisibleDurationS } from './paths/seaLevelFields';

/** The width of each core as a fraction of the band's. */
const WIDTH_RATIOS = [0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.1];
/** About 2 km. The edge of a core is faint and marks no limit. */
const TOLERANCE_DEG = 0.02;
const END_FRACTIONS = [0.05, 0.15, 0.3, 0.5, 0.7, 0.85, 0.95];

/** The path of the result is the central `ratio` of the path of `eclipse`. */
function scaleUmbra(eclipse: Eclipse, ratio: number): Eclipse {
  const { l2, tanF2 } = eclipse.besselianElements;
  return {
    ...eclipse,
    besselianElements: {
      ...eclipse.besselianElements,
      l2: [l2[0] * ratio, l2[1] * ratio, l2[2] * ratio],
      tanF2: tanF2 * ratio,
    },
  };
}

/** Points of the sunrise or sunset end of the path, from the end of `limit` to `nextPoint`. */
function sampleEnd(eclipse: Eclipse, limit: GeoPoint[], nextPoint: GeoPoint): GeoPoint[] {
  const [previousPoint, lastPoint] = limit.slice(-2);
  const outwardDeg = computeBearingDeg(previousPoint, lastPoint);
  const chordDeg = computeBearingDeg(lastPoint, nextPoint);
  const chordKm = computeDistanceKm(lastPoint, nextPoint);
  const isInPath = (point: GeoPoint): boolean => computeVisibleDurationS(eclipse, point) > 0;
  return END_FRACTIONS.map((fraction) => computeDestination(lastPoint, chordDeg, chordKm * fraction))
    .filter(isInPath)
    .flatMap((point) => findBoundaryPoint(isInPath, point, outwardDeg) ?? []);
}

function traceRing(eclipse: Eclipse): GeoPoint[] {
  const { southLimit, northLimit } = tracePathLines(eclipse);
  const reversedNorthLimit = [...northLimit].reverse();
  return [
    ...southLimit,
    ...sampleEnd(eclipse, southLimit, reversedNorthLimit[0]),
    ...reversedNorthLimit,
    ...sampleEnd(eclipse, reversedNorthLimit, southLimit[0]),
  ];
}

function encodeRing(ring: Position[]): string {
  const points = simplify(
    ring.map(([x, y]) => ({ x, y })),
    TOLERANCE_DEG,
    true,
  );
  return encode(
    points.map(({ x, y }) => [x, y]),
  );
}

function buildCores(eclipse: Eclipse): EncodedBandCores {
  return WIDTH_RATIOS.map((ratio) => {
    const ring = traceRing(scaleUmbra(eclipse, ratio));
    return cutRingAtAntimeridian(ring).coordinates.map(([outerRing]) => encodeRing(outerRing));
  });
}

const centralEclipses = getEclipses().filter(({ type }) => type !== 'partial');
writeGeneratedDirectory(
  'bandCores',
  Object.fromEntries(centralEclipses.map((eclipse) => [eclipse.id, buildCores(eclipse)])),
);
