import { type BasemapLevel, type BasemapTile } from '@/db/basemap';
import { getWorldWidth } from '@/services/map/mercator';

import { buildTiles, type ShapeKind } from './basemap/buildTiles';
import {
  type Line,
  readBorders,
  readDisputedBorders,
  readLakes,
  readLand,
  readRivers,
  readRoads,
  readUrbanAreas,
} from './basemap/readSources';
import { type DetailZooms, isRingVisible, simplifyLine } from './basemap/simplifyLines';
import { writeGeneratedJson } from './generatedFiles';

interface LevelSpecification {
  zooms: DetailZooms;
  maxRiverScaleRank: number;
}

const LEVELS: LevelSpecification[] = [
  { zooms: { region: -2, path: -2, remote: -2, polar: -3 }, maxRiverScaleRank: 0 },
  { zooms: { region: 0, path: -0.2, remote: -0.2, polar: -1 }, maxRiverScaleRank: 0 },
  { zooms: { region: 1, path: 1, remote: 0.8, polar: -0.2 }, maxRiverScaleRank: 0 },
  { zooms: { region: 2.3, path: 2, remote: 1.8, polar: 0.7 }, maxRiverScaleRank: 0 },
  { zooms: { region: 3.5, path: 3, remote: 2.6, polar: 1.5 }, maxRiverScaleRank: 4 },
  { zooms: { region: 5, path: 4, remote: 3.4, polar: 2.2 }, maxRiverScaleRank: 7 },
  { zooms: { region: 8, path: 6, remote: 4.2, polar: 2.6 }, maxRiverScaleRank: 9 },
];
const UNITS_PER_POINT = 3;

const land = readLand();
const lakes = readLakes();
const borders = readBorders();

function buildLevel({ zooms, maxRiverScaleRank }: LevelSpecification, level: number): BasemapLevel {
  const unitsPerWorld = Math.round(getWorldWidth(zooms.region) * UNITS_PER_POINT);
  const buildLayer = (shapes: Line[], kind: ShapeKind, minLevel = 0): BasemapTile[] => {
    if (level < minLevel) return [];
    const simplifiedShapes = shapes
      .filter((shape) => kind === 'line' || isRingVisible(shape, zooms))
      .map((shape) => simplifyLine(shape, zooms));
    return buildTiles(simplifiedShapes, kind, unitsPerWorld);
  };

  return {
    unitsPerWorld,
    tiles: {
      sea: buildLayer(land, 'inversePolygon'),
      lakes: buildLayer(lakes, 'polygon'),
      borders: buildLayer(borders, 'line'),
      disputedBorders: buildLayer(readDisputedBorders(), 'line'),
      rivers: buildLayer(readRivers(maxRiverScaleRank), 'line', 4),
      majorRoads: buildLayer(readRoads(true), 'line', 5),
      urbanAreas: buildLayer(readUrbanAreas(), 'polygon', 5),
      minorRoads: buildLayer(readRoads(false), 'line', 6),
    },
  };
}

for (const [level, specification] of LEVELS.entries()) {
  writeGeneratedJson(`basemap/level${level}.json`, buildLevel(specification, level));
}
