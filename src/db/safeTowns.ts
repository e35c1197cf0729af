import memoize from 'memoize';

export type SafeTownRow = [placeId: number, latitude: number, longitude: number];

const getRowsByEclipseId = memoize((): Record<string, SafeTownRow[]> =>
  require('../../data/generated/safeTowns.json'),
);

/** The gazetteer places that satisfy `isSafeTown`, evaluated at build time. */
export function getSafeTownRows(eclipseId: string): SafeTownRow[] {
  return getRowsByEclipseId()[eclipseId];
}
