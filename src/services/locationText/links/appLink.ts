import { getEclipses } from '@/db/eclipses';
import { parseAnglePair } from '@/services/locationText/parseAnglePair';
import { createError } from '@/services/locationText/results';
import type { PointResult } from '@/services/locationText/types';
import type { GeoPoint } from '@/utils/geodesy';

import { DEGREES, getAxisParameters, getParameter } from './linkParts';

const AXES_PATTERN = new RegExp(`^${DEGREES}; ${DEGREES}$`);

/** Five decimals resolve 1 m, and never use an exponent. */
export function formatDegrees(angleDeg: number): string {
  return angleDeg.toFixed(5).replace(/^-(?=[0.]+$)/, '');
}

export function isAppLink(link: string): boolean {
  return /^umbrario:/i.test(link);
}

export function buildAppLink({ latitude, longitude }: GeoPoint, eclipseId: string): string {
  return `umbrario://place?lat=${formatDegrees(latitude)}&lon=${formatDegrees(longitude)}&eclipse=${eclipseId}`;
}

/** Parses `umbrario://place?lat=…&lon=…`, with an optional `eclipse` parameter. */
export function parseAppLink(link: string): PointResult {
  const url = URL.canParse(link) ? new URL(link) : null;
  const axes = url?.host.toLowerCase() === 'place' ? getAxisParameters(url) : undefined;
  const result = axes !== undefined && AXES_PATTERN.test(axes) ? parseAnglePair(axes) : null;
  if (!url || !result) return createError('malformedLink', link);
  if (result.kind === 'invalid') return result;

  const eclipseId = getParameter(url, 'eclipse');
  if (eclipseId !== undefined && !getEclipses().some(({ id }) => id === eclipseId)) {
    return createError('unknownEclipse', eclipseId);
  }
  return { ...result, source: 'link', eclipseId };
}
