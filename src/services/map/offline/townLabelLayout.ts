import type { BoundingBox } from 'lineclip';

import { getPlaceName, iterateLargestPlaces } from '@/db/gazetteer';
import { getMetresPerPoint } from '@/services/map/camera';
import { unprojectPoint } from '@/services/map/mercator';
import { METRES_PER_KM } from '@/utils/geodesy';
import type { Language } from '@/utils/language';
import { getLocalizedName } from '@/utils/placeName';

import {
  DOT_RADIUS,
  filterPositions,
  isCoveringDot,
  type LabelLayout,
  listPositionsAround,
} from './labelLayout';
import { getScreenPoint, type Viewport } from './viewport';
import { convertScreenToWorld, type ScreenPoint, unprojectCamera } from './worldCamera';

export interface Town extends ScreenPoint {
  name: string;
  kind: 'city' | 'town';
  population: number;
}

/** A marker's disc in a drawing. */
export interface MarkerDisc extends ScreenPoint {
  radius: number;
  label?: string;
}

/** In square points, which gives about 14 towns on a phone. */
const AREA_PER_TOWN = 15_000;
const CANDIDATES_PER_TOWN = 2;
/** This many places are labelled whatever their population, as in Alaska. */
const MIN_TOWN_COUNT = 4;
/** The least distance from a place to a more populous one, in points. */
const MIN_SPACING = 56;
/** The same for a city and one of a similar population, such as Cádiz and Jerez. */
const MIN_PEER_SPACING = 16;
/** The least population that is labelled at 1 km per point, and its growth with that scale. */
const MIN_POPULATION_AT_1_KM = 8000;
const MIN_POPULATION_EXPONENT = 1.4;
/** A place with this many times the least population is set in larger type. */
const CITY_POPULATION_FACTOR = 12;
const MIN_CITY_POPULATION = 20_000;
const VILLAGE_POPULATION = 500;
/** Two populations are similar if the smaller is at least this share of the larger. */
const MIN_PEER_POPULATION_RATIO = 0.4;

/** The places to label in `area`, most populous first and spaced apart. */
export function findTowns(viewport: Viewport, area: BoundingBox, language: Language): Town[] {
  const { camera, size } = viewport;
  const kmPerPoint = getMetresPerPoint(unprojectCamera(camera)) / METRES_PER_KM;
  const minPopulation = MIN_POPULATION_AT_1_KM * kmPerPoint ** MIN_POPULATION_EXPONENT;
  const cityPopulation = Math.max(MIN_CITY_POPULATION, minPopulation * CITY_POPULATION_FACTOR);
  const northWest = unprojectPoint(convertScreenToWorld(camera, size, { x: area[0], y: area[1] }));
  const southEast = unprojectPoint(convertScreenToWorld(camera, size, { x: area[2], y: area[3] }));
  const bounds = {
    west: northWest.longitude,
    south: southEast.latitude,
    east: northWest.longitude + Math.min(1, (area[2] - area[0]) * camera.resolution) * 360,
    north: northWest.latitude,
  };

  const labelArea = (area[2] - area[0]) * (area[3] - area[1]);
  const maxTownCount = Math.max(MIN_TOWN_COUNT, Math.round(labelArea / AREA_PER_TOWN));
  const towns: Town[] = [];
  for (const place of iterateLargestPlaces(bounds, maxTownCount * CANDIDATES_PER_TOWN)) {
    if (towns.length === maxTownCount) break;
    // Villages of unknown population count as 0, and appear once the least is that of a village.
    const isTooSmall = place.population < minPopulation && minPopulation > VILLAGE_POPULATION;
    if (isTooSmall && towns.length >= MIN_TOWN_COUNT) break;
    const { x, y } = getScreenPoint(viewport, place);
    const kind = place.population >= cityPopulation ? 'city' : 'town';
    const isTooNear = (town: Town): boolean => {
      const isPeer =
        kind === 'city' && place.population >= town.population * MIN_PEER_POPULATION_RATIO;
      return Math.hypot(town.x - x, town.y - y) < (isPeer ? MIN_PEER_SPACING : MIN_SPACING);
    };
    if (towns.some(isTooNear)) continue;
    const name = getLocalizedName(getPlaceName(place.id), language);
    towns.push({ x, y, kind, name, population: place.population });
  }
  return towns;
}

/**
 * A town under a marker is named beside that marker, unless the marker has its own label. A name
 * covers one of `cities` of a similar population only if no other position is free.
 */
export function addTownLabels(
  layout: LabelLayout,
  towns: Town[],
  markers: MarkerDisc[],
  cities: Town[],
): void {
  for (const town of towns) {
    const { kind, name, x, y } = town;
    const marker = markers.find((disc) => Math.hypot(disc.x - x, disc.y - y) <= DOT_RADIUS);
    if (marker?.label) continue;
    const disc = marker ?? { x, y, radius: DOT_RADIUS };
    const positions = listPositionsAround(kind, name, disc, disc.radius);
    const peers = cities.filter(
      ({ population }) => population >= town.population * MIN_PEER_POPULATION_RATIO,
    );
    const clearPositions = filterPositions(
      positions,
      (position) => !isCoveringDot(kind, name, position, peers),
    );
    const dot = marker ? undefined : { x, y };
    if (layout.addLabel(kind, name, clearPositions, dot)) continue;
    layout.addLabel(kind, name, positions, dot);
  }
}
