import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { GeoPoint } from '@/utils/geodesy';

/** A raster of elevations, row by row from the north-west sample. The sea is 0 m. */
export interface Terrain {
  west: number;
  north: number;
  columnCount: number;
  rowCount: number;
  elevationsM: Int16Array;
}

/** HGT tiles have one sample every 3″, and share their edge samples with their neighbours. */
const SAMPLES_PER_DEGREE = 1200;

const HGT_SIDE_LENGTH = SAMPLES_PER_DEGREE + 1;
const HGT_FILE_NAME_PATTERN = /^([NS])(\d{2})([EW])(\d{3})\.hgt(\.gz)?$/;

export interface HgtFile {
  filePath: string;
  south: number;
  west: number;
}

/** Lists the files in `directory` that are named like `N36W003.hgt` or `N36W003.hgt.gz`. */
export function listHgtFiles(directory: string): HgtFile[] {
  const files = readdirSync(directory).flatMap((fileName) => {
    const match = HGT_FILE_NAME_PATTERN.exec(fileName);
    if (!match) return [];
    const [, latitudeSign, latitude, longitudeSign, longitude] = match;
    return {
      filePath: path.join(directory, fileName),
      south: Number(latitude) * (latitudeSign === 'N' ? 1 : -1),
      west: Number(longitude) * (longitudeSign === 'E' ? 1 : -1),
    };
  });
  if (files.length === 0) throw new Error(`No HGT tile in directory "${directory}"`);
  return files;
}

function readHgtBytes(filePath: string): Buffer {
  const content = readFileSync(filePath);
  const bytes = filePath.endsWith('.gz') ? gunzipSync(content) : content;
  const expectedLength = 2 * HGT_SIDE_LENGTH ** 2;
  if (bytes.length !== expectedLength) {
    throw new Error(`"${filePath}" has ${bytes.length} bytes; a 3″ tile has ${expectedLength}`);
  }
  return bytes;
}

/** Joins the tiles into one raster. Missing tiles, voids and negative samples are 0 m. */
export function readTerrain(files: HgtFile[]): Terrain {
  const west = Math.min(...files.map((file) => file.west));
  const east = Math.max(...files.map((file) => file.west)) + 1;
  const south = Math.min(...files.map((file) => file.south));
  const north = Math.max(...files.map((file) => file.south)) + 1;
  const columnCount = (east - west) * SAMPLES_PER_DEGREE + 1;
  const rowCount = (north - south) * SAMPLES_PER_DEGREE + 1;
  const elevationsM = new Int16Array(columnCount * rowCount);

  for (const file of files) {
    const bytes = readHgtBytes(file.filePath);
    const firstColumn = (file.west - west) * SAMPLES_PER_DEGREE;
    const firstRow = (north - file.south - 1) * SAMPLES_PER_DEGREE;
    for (let row = 0; row < HGT_SIDE_LENGTH; row++) {
      for (let column = 0; column < HGT_SIDE_LENGTH; column++) {
        const elevationM = bytes.readInt16BE(2 * (row * HGT_SIDE_LENGTH + column));
        elevationsM[(firstRow + row) * columnCount + firstColumn + column] = Math.max(0, elevationM);
      }
    }
  }
  return { west, north, columnCount, rowCount, elevationsM };
}

/** The fractional column and row of `point`. */
export function getRasterPosition(terrain: Terrain, point: GeoPoint): [number, number] {
  return [
    (point.longitude - terrain.west) * SAMPLES_PER_DEGREE,
    (terrain.north - point.latitude) * SAMPLES_PER_DEGREE,
  ];
}

/** Bilinear interpolation at a fractional column and row; 0 m outside the raster. */
export function interpolateElevationM(terrain: Terrain, x: number, y: number): number {
  const { columnCount, rowCount, elevationsM } = terrain;
  if (x < 0 || y < 0 || x >= columnCount - 1 || y >= rowCount - 1) return 0;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const northIndex = row * columnCount + column;
  const southIndex = northIndex + columnCount;
  const eastWeight = x - column;
  const southWeight = y - row;
  const northM = elevationsM[northIndex] * (1 - eastWeight) + elevationsM[northIndex + 1] * eastWeight;
  const southM = elevationsM[southIndex] * (1 - eastWeight) + elevationsM[southIndex + 1] * eastWeight;
  return northM * (1 - southWeight) + southM * southWeight;
}
