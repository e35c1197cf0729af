import tileLoaders from '../../data/generated/openViews';

import type { Territory } from './landmasses';
import { type EncodedTiles, SKYLINE_ECLIPSE_ID } from './skylineGrid';

export function getTerritoryKey({ countryCode, landmassId }: Territory): string {
  return `${countryCode}_${landmassId}`;
}

/** Tiles of the skyline's grid in which the open views of `territory` are 1 and other cells are 0. */
export function getOpenViewTiles(eclipseId: string, territory: Territory): EncodedTiles | null {
  if (eclipseId !== SKYLINE_ECLIPSE_ID) return null;
  return (tileLoaders.get(getTerritoryKey(territory))?.() ?? null) as EncodedTiles | null;
}
