import type { Position } from 'geojson';

import { getEclipsePath, getPathFeatures } from '@/db/eclipsePaths';
import { getEclipses } from '@/db/eclipses';
import { computeGridPosition, GRID_SIZE } from '@/db/timeZoneGrid';

/** In Iberia the zone decides whether a location has a Spanish municipality. */
const IBERIA_OUTLINE = [
  [-10, 35],
  [5, 35],
  [5, 44],
  [-10, 44],
  [-10, 35],
];

/** A cell is 39 km high. */
const MARGIN_CELLS = 1;

/** The fractional columns at which `rings` cross the middle of `row`, ascending. */
function findCrossings(rings: Position[][], row: number): number[] {
  const y = row + 0.5;
  return rings
    .flatMap((ring) =>
      ring.slice(1).flatMap(([x2, y2], index) => {
        const [x1, y1] = ring[index];
        return y1 > y === y2 > y ? [] : [x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)];
      }),
    )
    .sort((first, second) => first - second);
}

function addPolygonCells(cellIds: Set<number>, polygon: Position[][]): void {
  const rings = polygon.map((ring) => ring.map(([x, y]) => computeGridPosition(x, y)));
  for (let row = 0; row < GRID_SIZE; row++) {
    const crossings = findCrossings(rings, row);
    for (let index = 0; index < crossings.length; index += 2) {
      const endColumn = crossings[index + 1] + MARGIN_CELLS;
      for (let column = Math.floor(crossings[index]) - MARGIN_CELLS; column < endColumn; column++) {
        for (let rowOffset = -MARGIN_CELLS; rowOffset <= MARGIN_CELLS; rowOffset++) {
          cellIds.add((row + rowOffset) * GRID_SIZE + column);
        }
      }
    }
  }
}

/** The cells in or near a central path or Iberia, each as `row * GRID_SIZE + column`. */
export function findDetailedCellIds(): Set<number> {
  const pathPolygons = getEclipses()
    .flatMap(({ id }) => getPathFeatures(getEclipsePath(id), 'pathPolygon'))
    .flatMap(({ geometry }) => geometry.coordinates);
  const cellIds = new Set<number>();
  for (const polygon of [[IBERIA_OUTLINE], ...pathPolygons]) addPolygonCells(cellIds, polygon);
  return cellIds;
}
