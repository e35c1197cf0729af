import type { Feature, MultiLineString, MultiPolygon } from 'geojson';

import type {
  EclipsePath,
  PathFeature,
  PathFeatureProperties,
  TimeMarkFeature,
} from '@/db/eclipsePaths';
import type { Eclipse } from '@/db/eclipses';
import {
  cutLinesAtAntimeridian,
  cutRingAtAntimeridian,
} from '@/services/eclipse/antimeridian';
import { computeShadowAxis } from '@/services/eclipse/besselianElements';
import {
  computeAxisPoint,
  computeEarthChord,
  getAxisRay,
} from '@/services/eclipse/earthSurface';
import type { GeoPoint } from '@/utils/geodesy';
import { MS_PER_MINUTE } from '@/utils/time';

import { traceDurationContours, traceObscurationContours } from './contours';
import { traceLimitStrip } from './limitStrip';
import { type PathLines, tracePathRing } from './pathLines';

function createLineFeature<const Properties extends PathFeatureProperties>(
  properties: Properties,
  lines: GeoPoint[][],
): Feature<MultiLineString, Properties> {
  return { type: 'Feature', properties, geometry: cutLinesAtAntimeridian(lines) };
}

function createPolygonFeature<const Properties extends PathFeatureProperties>(
  properties: Properties,
  ring: GeoPoint[],
): Feature<MultiPolygon, Properties> {
  return { type: 'Feature', properties, geometry: cutRingAtAntimeridian(ring) };
}

function buildTimeMarks(eclipse: Eclipse): TimeMarkFeature[] {
  const marks: TimeMarkFeature[] = [];
  const firstMinuteMs = Math.ceil(eclipse.firstContactMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  for (let timeMs = firstMinuteMs; timeMs < eclipse.lastContactMs; timeMs += MS_PER_MINUTE) {
    const axis = computeShadowAxis(eclipse.besselianElements, timeMs);
    if (computeEarthChord(axis, getAxisRay(axis)).halfChordSquared < 0) continue;
    const { longitude, latitude } = computeAxisPoint(axis);
    marks.push({
      type: 'Feature',
      properties: { kind: 'timeMark', timeMs },
      geometry: { type: 'Point', coordinates: [longitude, latitude] },
    });
  }
  return marks;
}

function buildCentralFeatures(eclipse: Eclipse, lines: PathLines): PathFeature[] {
  const { northLimit, centreLine, southLimit } = lines;
  const lineFeatures = [
    createLineFeature({ kind: 'northLimit' }, [northLimit]),
    createLineFeature({ kind: 'southLimit' }, [southLimit]),
    createLineFeature({ kind: 'centreLine' }, [centreLine]),
  ];
  return [
    createPolygonFeature({ kind: 'pathPolygon' }, tracePathRing(eclipse, lines)),
    ...[northLimit, southLimit]
      .filter((limit) => limit.length > 0)
      .map((limit) => createPolygonFeature({ kind: 'limitStrip' }, traceLimitStrip(limit))),
    ...traceDurationContours(eclipse, centreLine).map((contour) =>
      createLineFeature({ kind: 'durationContour', durationS: contour.level }, contour.lines),
    ),
    ...lineFeatures.filter(({ geometry }) => geometry.coordinates.length > 0),
    ...buildTimeMarks(eclipse),
  ];
}

/** `lines` is null for a partial eclipse. The features are in drawing order. */
export function buildEclipsePath(eclipse: Eclipse, lines: PathLines | null): EclipsePath {
  // The ends of a limit are exactly on the horizon, where rounding decides what is visible.
  const limitPoints = lines
    ? [lines.northLimit, lines.southLimit].flatMap((limit) => limit.slice(1, -1))
    : [];
  const obscurationContours = traceObscurationContours(eclipse, limitPoints).map((contour) =>
    createLineFeature(
      { kind: 'obscurationContour', obscurationPercent: contour.level },
      contour.lines,
    ),
  );
  return {
    type: 'FeatureCollection',
    features: [...obscurationContours, ...(lines ? buildCentralFeatures(eclipse, lines) : [])],
  };
}
