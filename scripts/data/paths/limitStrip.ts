import { LIMIT_ZONE_KM } from '@/services/eclipse/pathDistance';
import { computeDestination, computeBearingDeg, type GeoPoint, wrapDegrees } from '@/utils/geodesy';

import { computeFinalBearingDeg } from './traceContour';

/** The round end of the strip, as turns from the direction of the line. */
const END_TURNS_DEG = [72, 54, 36, 18, 0, -18, -36, -54, -72];

/** The direction of `line` at a vertex: the mean of the segments that meet there. */
function computeDirectionDeg(line: GeoPoint[], index: number): number {
  if (index === 0) return computeBearingDeg(line[0], line[1]);
  const incomingDeg = computeFinalBearingDeg(line[index - 1], line[index]);
  if (index === line.length - 1) return incomingDeg;
  const outgoingDeg = computeBearingDeg(line[index], line[index + 1]);
  return incomingDeg + wrapDegrees(outgoingDeg - incomingDeg) / 2;
}

/** The right-hand edge of the strip and then its round end. */
function traceHalfStrip(line: GeoPoint[]): GeoPoint[] {
  const lastIndex = line.length - 1;
  const offsetVertex = (index: number, turnDeg: number): GeoPoint =>
    computeDestination(line[index], computeDirectionDeg(line, index) + turnDeg, LIMIT_ZONE_KM);
  return [
    ...line.map((_, index) => offsetVertex(index, 90)),
    ...END_TURNS_DEG.map((turnDeg) => offsetVertex(lastIndex, turnDeg)),
  ];
}

/** The anticlockwise ring around the ground within `LIMIT_ZONE_KM` of `limit`. */
export function traceLimitStrip(limit: GeoPoint[]): GeoPoint[] {
  return [...traceHalfStrip(limit), ...traceHalfStrip([...limit].reverse())];
}
