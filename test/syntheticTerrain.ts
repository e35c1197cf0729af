import type { Terrain } from '../scripts/data/skyline/terrain';

/** Samples `getElevationM(latitude, longitude)` every 3″ inside `bounds`. */
export function createTerrain({ west, south, east, north }, getElevationM): Terrain {
  const columnCount = Math.round((east - west) * 1200) + 1;
  const rowCount = Math.round((north - south) * 1200) + 1;
  const elevationsM = new Int16Array(columnCount * rowCount).map((_, index) =>
    getElevationM(
      north - Math.floor(index / columnCount) / 1200,
      west + (index % columnCount) / 1200,
    ),
  );
  return { west, north, columnCount, rowCount, elevationsM };
}
