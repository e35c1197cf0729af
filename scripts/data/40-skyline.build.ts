// Casts rays through the HGT tiles in the directory that --terrain names. The tiles are not part
// of the repository, so without that option the committed grid stays.
import { parseArgs } from 'node:util';

import { getEclipse } from '@/db/eclipses';
import { SKYLINE_BOUNDS, SKYLINE_ECLIPSE_ID } from '@/db/skylineGrid';

import { readLand } from './basemap/readSources';
import { writeGeneratedDirectory } from './generatedFiles';
import { buildSkylineGrid } from './skyline/buildSkylineGrid';
import { encodeSkylineGrid } from './skyline/encodeSkyline';
import { listHgtFiles, readTerrain } from './skyline/terrain';

const { terrain: terrainDirectory } = parseArgs({ options: { terrain: { type: 'string' } } }).values;

if (terrainDirectory === undefined) {
  console.log('  Keeping the committed skyline grid. Pass --terrain DIRECTORY to rebuild it.');
} else {
  const grid = buildSkylineGrid({
    eclipse: getEclipse(SKYLINE_ECLIPSE_ID),
    terrain: readTerrain(listHgtFiles(terrainDirectory)),
    landRings: readLand(),
    bounds: SKYLINE_BOUNDS,
  });
  writeGeneratedDirectory('skyline', encodeSkylineGrid(grid));
}
