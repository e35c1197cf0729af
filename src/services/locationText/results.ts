import { computeDistanceKm } from '@/utils/geodesy';

import type { LocationTextError, LocationTextErrorReason, ParsedPoint, PointResult } from './types';

export function createError(reason: LocationTextErrorReason, value: string): LocationTextError {
  return { kind: 'invalid', reason, value };
}

/** Returns the first of `candidates`, or an error if another is beyond `toleranceKm` from it. */
export function requireSameLocation(
  candidates: ParsedPoint[],
  toleranceKm: number,
  text: string,
): PointResult {
  const [first] = candidates;
  return candidates.every(({ point }) => computeDistanceKm(first.point, point) <= toleranceKm)
    ? first
    : createError('severalLocations', text);
}
