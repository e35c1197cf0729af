import { listSquareCells } from '../skyline/cellRaster';
import { getEclipse } from '@/db/eclipses';
import { readSkylineCell } from '@/db/skyline';
import { getCellCentre, type GridCell, SKYLINE_ECLIPSE_ID } from '@/db/skylineGrid';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import {
  classifySkylineView,
  computeSunAltitudeRange,
  type SkylineView,
  type SunAltitudeRange,
} from '@/services/skyline/skylineView';

/** Cells per side of a block, which shares one solution for the Sun's altitudes. */
export const BLOCK_SIZE = 4;
/** Bounds the variation of those altitudes in a block whose range is `MIN_SHARED_RANGE_DEG`. */
const BLOCK_TOLERANCE_DEG = 0.04;
/** About a minute of the central phase. A shorter one is near the edge of the path. */
const MIN_SHARED_RANGE_DEG = 0.15;

const eclipse = getEclipse(SKYLINE_ECLIPSE_ID);

function solveSunRange(cell: GridCell): SunAltitudeRange | null {
  const observer = { ...getCellCentre(cell), elevationM: 0 };
  const interval = computeLocalGeometry(eclipse, observer)?.visibleCentralInterval;
  return interval ? computeSunAltitudeRange(eclipse, observer, interval) : null;
}

/** The view if it is the same for every Sun in the block, else null. */
function findSharedView(altitudeDeg: number, range: SunAltitudeRange | null): SkylineView | null {
  if (!range || range.startDeg - range.endDeg < MIN_SHARED_RANGE_DEG) return null;
  const [firstView, secondView] = [-BLOCK_TOLERANCE_DEG, BLOCK_TOLERANCE_DEG].map((offsetDeg) =>
    classifySkylineView(altitudeDeg, {
      startDeg: range.startDeg + offsetDeg,
      endDeg: range.endDeg + offsetDeg,
    }),
  );
  return firstView === secondView ? firstView : null;
}

/**
 * The view at the centre of each cell of the block with the south-west cell `origin`, at sea level.
 * Cells with an unknown skyline or no visible central phase are omitted.
 */
export function classifyBlock(origin: GridCell): { cell: GridCell; view: SkylineView }[] {
  const knownCells = listSquareCells(origin, BLOCK_SIZE).flatMap((cell) => {
    const skyline = readSkylineCell(eclipse.id, cell);
    return skyline ? [{ cell, altitudeDeg: skyline.altitudeDeg }] : [];
  });
  if (knownCells.length === 0) return [];

  const centreOffset = (BLOCK_SIZE - 1) / 2;
  const blockRange = solveSunRange({
    column: origin.column + centreOffset,
    row: origin.row + centreOffset,
  });
  return knownCells.flatMap(({ cell, altitudeDeg }) => {
    const sharedView = findSharedView(altitudeDeg, blockRange);
    if (sharedView) return [{ cell, view: sharedView }];
    const range = solveSunRange(cell);
    return range ? [{ cell, view: classifySkylineView(altitudeDeg, range) }] : [];
  });
}
