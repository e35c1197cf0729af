import { computeDestination, EARTH_MEAN_RADIUS_KM, type GeoPoint, METRES_PER_KM, RADIANS_PER_DEGREE } from '@/utils/geodesy';

import { getRasterPosition, interpolateElevationM, type Terrain } from './terrain';

/** Above eye level, so that the noise of the terrain model is not an obstacle. */
const ORIGIN_HEIGHT_M = 5;
const MIN_DISTANCE_M = 200;
const MAX_DISTANCE_M = 200_000;
const REFRACTION_COEFFICIENT = 0.13;

/** Curvature and refraction lower a point by this factor times its squared distance. */
const DROP_PER_SQUARE_METRE = (1 - REFRACTION_COEFFICIENT) / (2 * EARTH_MEAN_RADIUS_KM * METRES_PER_KM);

/** About half the spacing of the terrain's samples. */
const STEP_M = 45;

/** A segment of the ray is sampled only if the highest terrain around it could raise the result. */
const SEGMENT_LENGTH_M = 40 * STEP_M;

/** In samples. Up to 58° of latitude, half a segment is shorter than the side of a block. */
const BLOCK_SIZE = 20;

/** Returns the apparent altitude of the terrain from `origin` towards `azimuthDeg`, at least 0°. */
export type RayCaster = (origin: GeoPoint, azimuthDeg: number) => number;

/** Returns an upper bound of the elevations within `BLOCK_SIZE` samples of a raster position. */
function createElevationBound(terrain: Terrain): (x: number, y: number) => number {
  const { columnCount, rowCount, elevationsM } = terrain;
  // A border of two blocks keeps every index below inside the arrays.
  const getBlock = (position: number): number => Math.floor(position / BLOCK_SIZE) + 2;
  const width = getBlock(columnCount) + 3;
  const height = getBlock(rowCount) + 3;

  const blockMaximaM = new Int16Array(width * height);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const index = getBlock(row) * width + getBlock(column);
      blockMaximaM[index] = Math.max(blockMaximaM[index], elevationsM[row * columnCount + column]);
    }
  }
  const offsets = [-width, 0, width].flatMap((offset) => [offset - 1, offset, offset + 1]);
  const boundsM = blockMaximaM.map((_, index) =>
    Math.max(...offsets.map((offset) => blockMaximaM[index + offset] ?? 0)),
  );

  return (x, y) => {
    const [column, row] = [getBlock(x), getBlock(y)];
    const isInside = column >= 0 && column < width && row >= 0 && row < height;
    return isInside ? boundsM[row * width + column] : 0;
  };
}

/** The coefficients of d and d² of the parabola through the start, middle and end of a ray. */
function fitParabola(start: number, middle: number, end: number): [number, number] {
  return [
    (4 * middle - 3 * start - end) / MAX_DISTANCE_M,
    (2 * (start + end) - 4 * middle) / MAX_DISTANCE_M ** 2,
  ];
}

export function createRayCaster(terrain: Terrain): RayCaster {
  const getElevationBoundM = createElevationBound(terrain);
  const highestM = terrain.elevationsM.reduce((highest, value) => Math.max(highest, value), 0);

  return (origin, azimuthDeg) => {
    // In raster coordinates, a parabola follows the great circle to a few metres.
    const [[x0, y0], [xMiddle, yMiddle], [xEnd, yEnd]] = [0, 0.5, 1].map((fraction) =>
      getRasterPosition(
        terrain,
        computeDestination(origin, azimuthDeg, (fraction * MAX_DISTANCE_M) / METRES_PER_KM),
      ),
    );
    const [x1, x2] = fitParabola(x0, xMiddle, xEnd);
    const [y1, y2] = fitParabola(y0, yMiddle, yEnd);
    const originM = interpolateElevationM(terrain, x0, y0) + ORIGIN_HEIGHT_M;

    const getX = (distanceM: number): number => x0 + (x1 + x2 * distanceM) * distanceM;
    const getY = (distanceM: number): number => y0 + (y1 + y2 * distanceM) * distanceM;
    const computeSlope = (elevationM: number, distanceM: number): number =>
      (elevationM - originM) / distanceM - DROP_PER_SQUARE_METRE * distanceM;

    let maxSlope = 0;
    for (let startM = MIN_DISTANCE_M; startM < MAX_DISTANCE_M; startM += SEGMENT_LENGTH_M) {
      if (computeSlope(highestM, startM) <= maxSlope) break;
      const middleM = startM + SEGMENT_LENGTH_M / 2;
      const boundM = getElevationBoundM(getX(middleM), getY(middleM));
      if (computeSlope(boundM, startM) <= maxSlope) continue;

      for (let distanceM = startM; distanceM < startM + SEGMENT_LENGTH_M; distanceM += STEP_M) {
        const elevationM = interpolateElevationM(terrain, getX(distanceM), getY(distanceM));
        maxSlope = Math.max(maxSlope, computeSlope(elevationM, distanceM));
      }
    }
    return Math.atan(maxSlope) / RADIANS_PER_DEGREE;
  };
}
