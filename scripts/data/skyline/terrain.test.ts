import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { getRasterPosition, interpolateElevationM, listHgtFiles, readTerrain } from './terrain';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'umbrario-terrain-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** A tile at sea level except for the sample 300 rows and 600 columns from the north-west corner. */
function createHgtBytes(elevationM) {
  const bytes = Buffer.alloc(2 * 1201 * 1201);
  bytes.writeInt16BE(elevationM, 2 * (300 * 1201 + 600));
  return bytes;
}

function readElevationM(point) {
  const terrain = readTerrain(listHgtFiles(directory));
  return interpolateElevationM(terrain, ...getRasterPosition(terrain, point));
}

test('a gzipped tile is positioned by the south-west corner in its name', () => {
  writeFileSync(path.join(directory, 'N36W003.hgt.gz'), gzipSync(createHgtBytes(1234)));

  expect(readElevationM({ latitude: 36.75, longitude: -2.5 })).toBe(1234);
});

test('a void is at sea level', () => {
  writeFileSync(path.join(directory, 'N36W003.hgt'), createHgtBytes(-32768));

  expect(readElevationM({ latitude: 36.75, longitude: -2.5 })).toBe(0);
});

test('a tile of another size is named in the error', () => {
  writeFileSync(path.join(directory, 'N36W003.hgt'), Buffer.alloc(10));

  expect(() => readTerrain(listHgtFiles(directory))).toThrow('N36W003.hgt" has 10 bytes');
});

test('a directory without tiles is an error', () => {
  expect(() => listHgtFiles(directory)).toThrow('No HGT tile in directory');
});
