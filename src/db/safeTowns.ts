import rowLoaders from '../../data/generated/safeTowns';

export type SafeTownRow = [
  placeId: number,
  latitude: number,
  longitude: number,
  centralDurationS: number,
  countryCode: string,
  landmassId: number,
];

/** The gazetteer's safe towns for one eclipse, selected at build time. */
export function getSafeTownRows(eclipseId: string): SafeTownRow[] {
  return (rowLoaders.get(eclipseId)?.() ?? []) as SafeTownRow[];
}
