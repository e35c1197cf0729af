import { geoCentroid, geoOrthographic, geoPath, type GeoPermissibleObjects, type GeoProjection } from 'd3-geo';
import type { FeatureCollection } from 'geojson';
import simplify from 'simplify-js';

import { type EclipseOverview, GLOBE_SIZE } from '@/db/eclipseOverviews';

const SIMPLIFY_TOLERANCE = 0.7;

interface Point {
  x: number;
  y: number;
}

/** Whole-number relative commands, which are a third as long as absolute ones with decimals. */
function encodeLine(line: Point[]): string {
  const points = simplify(line, SIMPLIFY_TOLERANCE, true).map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
  const steps = points.slice(1).map(({ x, y }, index) => `${x - points[index].x} ${y - points[index].y}`);
  return steps.length > 1 ? `M${points[0].x} ${points[0].y}l${steps.join(' ')}` : '';
}

function projectToPath(projection: GeoProjection, object: GeoPermissibleObjects): string {
  const lines: Point[][] = [];
  geoPath(projection, {
    moveTo: (x, y) => lines.push([{ x, y }]),
    lineTo: (x, y) => lines.at(-1)?.push({ x, y }),
    beginPath() {},
    closePath() {},
    arc() {},
  })(object);
  return lines.map(encodeLine).join('');
}

/** `shadow` holds lines: the centre line, or the obscuration contours of a partial eclipse. */
export function buildGlobePaths(land: GeoPermissibleObjects, shadow: FeatureCollection): EclipseOverview['globe'] {
  const [longitude, latitude] = geoCentroid(shadow);
  const projection = geoOrthographic().rotate([-longitude, -latitude]).fitSize([GLOBE_SIZE, GLOBE_SIZE], { type: 'Sphere' });
  return { land: projectToPath(projection, land), shadow: projectToPath(projection, shadow) };
}
