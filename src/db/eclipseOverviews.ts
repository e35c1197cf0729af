import memoize from 'memoize';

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

const loadOverviews = memoize((): Record<string, EclipseOverview> =>
  require('../../data/generated/eclipseOverviews.json'),
);

export function getEclipseOverview(eclipseId: string): EclipseOverview {
  return loadOverviews()[eclipseId];
}
