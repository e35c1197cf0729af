import { packColumn, packDictionaryColumn, packLists } from '../packColumn';
import {
  CENTRAL_PATH_KIND_OFFSET,
  type GazetteerData,
  NAMES_PER_BLOCK,
  PLACE_KINDS,
  PLACE_UNITS_PER_DEGREE,
  type PlaceQuadtree,
  type RegionRecord,
  splitBounds,
  UNKNOWN_ELEVATION_M,
  WORLD_BOUNDS,
} from '@/db/gazetteerFormat';
import type { PackedColumn } from '@/utils/packedColumn';
import type { PlaceName } from '@/utils/placeName';

import { containsPlace, listBoundedAreaNames } from './boundedAreas';
import { hasCentralPhase } from './centralPaths';
import { isPointOfInterest, type SourcePlace } from './sourcePlace';

/** Few places in an inner node keep a descent cheap; more in a leaf keep the tree small. */
const INNER_NODE_CAPACITY = 4;
const LEAF_CAPACITY = 24;

const POPULATION_DIGIT_COUNT = 3;

export interface RegionTable {
  /** Per region: its first place, whose country, time zone, division and island all its places share. */
  samplePlaces: SourcePlace[];
  /** Per place. */
  regionIds: number[];
}

export function buildRegionTable(places: SourcePlace[]): RegionTable {
  const samplePlaces: SourcePlace[] = [];
  const regionIdByKey = new Map<string, number>();
  const regionIds = places.map((place) => {
    const key = JSON.stringify([createRegionRecord(place), listBoundedAreaNames(place)]);
    const regionId = regionIdByKey.get(key) ?? samplePlaces.push(place) - 1;
    regionIdByKey.set(key, regionId);
    return regionId;
  });
  return { samplePlaces, regionIds };
}

function encodeNameLine({ en, es, fr = en }: PlaceName): string {
  const translations = [es, fr].map((name) => (name === en ? '' : name));
  return [en, ...translations]
    .join('\t')
    .trimEnd()
    .replace(/[^\t -~]|%/gu, encodeURIComponent);
}

function createRegionRecord({ countryCode, timeZone, region }: SourcePlace): RegionRecord {
  return [countryCode, timeZone, region && encodeNameLine(region.name)];
}

function packNames(places: SourcePlace[]): string[] {
  const lines = places.map(({ name }) => encodeNameLine(name));
  return Array.from({ length: Math.ceil(lines.length / NAMES_PER_BLOCK) }, (_, index) =>
    lines.slice(index * NAMES_PER_BLOCK, (index + 1) * NAMES_PER_BLOCK).join('\n'),
  );
}

function buildQuadtree(places: SourcePlace[], ids: number[]): PlaceQuadtree {
  const idsByPriority = [...ids].sort(
    (first, second) =>
      Number(places[first].kind === 'district') - Number(places[second].kind === 'district') ||
      places[second].population - places[first].population,
  );
  const nodes = [{ bounds: WORLD_BOUNDS, placeIds: idsByPriority, firstChildId: 0 }];
  // The loop also visits the children that it appends.
  for (const node of nodes) {
    if (node.placeIds.length <= LEAF_CAPACITY) continue;
    const children = splitBounds(node.bounds).map((bounds) => ({
      bounds,
      placeIds: [] as number[],
      firstChildId: 0,
    }));
    for (const id of node.placeIds.splice(INNER_NODE_CAPACITY)) {
      const child = children.find(({ bounds }) => containsPlace(bounds, places[id]));
      if (!child) throw new RangeError(`${places[id].name.en} has coordinates out of range`);
      child.placeIds.push(id);
    }
    node.firstChildId = nodes.length;
    nodes.push(...children);
  }
  return {
    placeIds: packLists(nodes.map(({ placeIds }) => placeIds)),
    firstChildIds: packColumn(nodes.map(({ firstChildId }) => firstChildId)),
  };
}

function encodeKind(place: SourcePlace): number {
  return PLACE_KINDS.indexOf(place.kind) + (hasCentralPhase(place) ? CENTRAL_PATH_KIND_OFFSET : 0);
}

/** Rounds down, so that a comparison with a round threshold gives the same result. */
function roundPopulation({ population }: SourcePlace): number {
  const unit = 10 ** Math.max(0, String(population).length - POPULATION_DIGIT_COUNT);
  return Math.floor(population / unit) * unit;
}

/** Packs `places`, which are in search order. */
export function packGazetteer(places: SourcePlace[], regionTable: RegionTable): GazetteerData {
  const packField = (getValue: (place: SourcePlace) => number): PackedColumn =>
    packColumn(places.map((place) => Math.round(getValue(place))));
  const ids = [...places.keys()];
  return {
    firstDistrictId: places.findIndex(({ kind }) => kind === 'district'),
    nameBlocks: packNames(places),
    kindCodes: packField(encodeKind),
    latitudes: packField(({ latitude }) => latitude * PLACE_UNITS_PER_DEGREE),
    longitudes: packField(({ longitude }) => longitude * PLACE_UNITS_PER_DEGREE),
    populations: packDictionaryColumn(places.map(roundPopulation)),
    elevationsM: packField(({ elevationM }) => elevationM ?? UNKNOWN_ELEVATION_M),
    regionIds: packColumn(regionTable.regionIds),
    municipalityCodes: packDictionaryColumn(places.map(({ municipalityCode }) => Number(municipalityCode ?? 0))),
    regions: regionTable.samplePlaces.map(createRegionRecord),
    townQuadtree: buildQuadtree(places, ids.filter((id) => !isPointOfInterest(places[id]))),
    pointOfInterestQuadtree: buildQuadtree(places, ids.filter((id) => isPointOfInterest(places[id]))),
  };
}
