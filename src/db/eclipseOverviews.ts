import memoize from 'memoize';

import type { GeoPoint } from '@/utils/geodesy';

/** The width and height of the coordinate space of a globe's paths. */
export const GLOBE_SIZE = 320;

/** An eclipse as a whole, computed at build time. */
export interface EclipseOverview {
  /** The countries that the path crosses, or that see most of a partial eclipse, in time order. */
  countryCodes: string[];
  /** The most populous of `countryCodes`, in the same order. */
  mainCountryCodes: string[];
  /** Null for a partial eclipse. */
  longestDurationS: number | null;
  /** SVG path data in an orthographic projection centred on the eclipse. */
  globe: { land: string; shadow: string };
}

/** The largest town of a time zone. */
export interface TimeZoneTown extends GeoPoint {
  countryCode: string;
  /** The name in the bundled UTC offsets, which can differ from the phone's name for the zone. */
  timeZone: string;
}

const loadOverviews = memoize((): Record<string, EclipseOverview> =>
  require('../../data/generated/eclipseOverviews.json'),
);

const loadTimeZoneTowns = memoize((): Record<string, TimeZoneTown | undefined> =>
  require('../../data/generated/timeZoneTowns.json'),
);

export function getEclipseOverview(eclipseId: string): EclipseOverview {
  return loadOverviews()[eclipseId];
}

/** Null for a zone without a town, such as `UTC`. */
export function getTimeZoneTown(timeZone: string): TimeZoneTown | null {
  return loadTimeZoneTowns()[timeZone] ?? null;
}
