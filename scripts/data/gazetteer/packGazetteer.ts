import { packColumn, packLists } from '../packColumn';
import {
  type GazetteerData,
  type GeoBounds,
  NAMES_PER_BLOCK,
  PLACE_UNITS_PER_DEGREE,
  type PlaceQuadtree,
  type RegionRecord,
  splitBounds,
  UNKNOWN_ELEVATION_M,
  WORLD_BOUNDS,
} from '@/db/gazetteerFormat';
import type { PackedColumn } from '@/utils/packedColumn';

import type { SourcePlace } from './sourcePlace';

/** Few places in an inner node keep a descent cheap; more in a leaf keep the tree small. */
const INNER_NODE_CAPACITY = 4;
const LEAF_CAPACITY = 24;

export interface RegionTable {
  /** Per region: its first place, whose country, time zone and region all its places share. */
  samplePlaces: SourcePlace[];
  /** Per place. */
  regionIds: number[];
}

export function buildRegionTable(places: SourcePlace[]): RegionTable {
  const samplePlaces: SourcePlace[] = [];
  const regionIdByKey = new Map<string, number>();
  const regionIds = places.map((place) => {
    const key = JSON.stringify(createRegionRecord(place));
    const regionId = regionIdByKey.get(key) ?? samplePlaces.push(place) - 1;
    regionIdByKey.set(key, regionId);
    return regionId;
  });
  return { samplePlaces, regionIds };
}

function createRegionRecord({ countryCode, timeZone, region }: SourcePlace): RegionRecord {
  if (!region) return [countryCode, timeZone, null, null];
  const { en, es } = region.name;
  return [countryCode, timeZone, en, es === en ? null : es];
}

function packNames(places: SourcePlace[]): string[] {
  const lines = places.map(({ name: { en, es } }) =>
    (en === es ? en : `${en}\t${es}`).replace(/[^\t -~]|%/gu, encodeURIComponent),
  );
  return Array.from({ length: Math.ceil(lines.length / NAMES_PER_BLOCK) }, (_, index) =>
    lines.slice(index * NAMES_PER_BLOCK, (index + 1) * NAMES_PER_BLOCK).join('\n'),
  );
}

export function containsPlace({ west, south, east, north }: GeoBounds, place: SourcePlace): boolean {
  const { latitude, longitude } = place;
  return longitude >= west && longitude <= east && latitude >= south && latitude <= north;
}

function buildQuadtree(places: SourcePlace[]): PlaceQuadtree {
  const idsByPriority = [...places.keys()].sort(
    (first, second) =>
      Number(places[first].isDistrict) - Number(places[second].isDistrict) ||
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

/** Packs `places`, which are in search order. */
export function packGazetteer(places: SourcePlace[], regionTable: RegionTable): GazetteerData {
  const packField = (getValue: (place: SourcePlace) => number): PackedColumn =>
    packColumn(places.map((place) => Math.round(getValue(place))));
  return {
    firstDistrictId: places.findIndex(({ isDistrict }) => isDistrict),
    nameBlocks: packNames(places),
    latitudes: packField(({ latitude }) => latitude * PLACE_UNITS_PER_DEGREE),
    longitudes: packField(({ longitude }) => longitude * PLACE_UNITS_PER_DEGREE),
    populations: packField(({ population }) => population),
    elevationsM: packField(({ elevationM }) => elevationM ?? UNKNOWN_ELEVATION_M),
    regionIds: packColumn(regionTable.regionIds),
    municipalityCodes: packField(({ municipalityCode }) => Number(municipalityCode ?? 0)),
    regions: regionTable.samplePlaces.map(createRegionRecord),
    quadtree: buildQuadtree(places),
  };
}
