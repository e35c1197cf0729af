import tileLoaders from '../../data/generated/openViews';

import { type EncodedTiles, SKYLINE_ECLIPSE_ID } from './skylineGrid';

/** The part of one country that is on one landmass. */
export interface Territory {
  countryCode: string;
  landmassId: number;
}

export function getTerritoryKey({ countryCode, landmassId }: Territory): string {
  return `${countryCode}_${landmassId}`;
}

/** Tiles of the skyline's grid in which the open views of `territory` are 1 and other cells are 0. */
export function getOpenViewTiles(eclipseId: string, territory: Territory): EncodedTiles | null {
  if (eclipseId !== SKYLINE_ECLIPSE_ID) return null;
  return (tileLoaders.get(getTerritoryKey(territory))?.() ?? null) as EncodedTiles | null;
}
