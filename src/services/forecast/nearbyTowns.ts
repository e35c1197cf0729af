import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import {
  findSafeTownsWithin,
  getSafeTownLocation,
  type NearbySafeTown,
} from '@/services/destinations/safeTowns';
import { computeBearingDeg, computeDistanceKm } from '@/utils/geodesy';

import type { PeakCloud } from './forecastState';
import { RoundedPoint } from './roundedPoint';

const RADIUS_KM = 100;

/** The furthest that a position can be from its rounded point. */
const MAX_ROUNDING_KM = 8;

/** Sampled towns are this far apart, so that about 30 cover the whole circle. */
const MIN_SPACING_KM = 25;

const MAX_ROW_COUNT = 8;

/** A smaller difference in low and middle cloud is within the error of a forecast. */
const MIN_CLEARER_LEAD_PERCENT = 20;

/** A town within this much of the clearest is preferred to it when it is nearer. */
const EQUAL_CLOUD_MARGIN_PERCENT = 10;

export interface NearbyTown {
  location: ObserverLocation;
  distanceKm: number;
  bearingDeg: number;
  centralDurationS: number;
}

export interface TownCloud extends NearbyTown {
  cloud: PeakCloud;
}

/**
 * Safe towns spread around `location`, nearest first, each at a rounded point of its own. They are
 * chosen by their distance from the rounded point, so that a request for them discloses no more.
 */
export function sampleNearbyTowns(eclipse: Eclipse, location: ObserverLocation): NearbyTown[] {
  const centre = new RoundedPoint(location);
  const candidates = findSafeTownsWithin(eclipse, location, RADIUS_KM + MAX_ROUNDING_KM)
    .map((town) => ({ town, centreDistanceKm: computeDistanceKm(centre, town) }))
    .filter(
      ({ town, centreDistanceKm }) =>
        centreDistanceKm <= RADIUS_KM && new RoundedPoint(town).key !== centre.key,
    )
    .sort((first, second) => first.centreDistanceKm - second.centreDistanceKm);

  const towns: NearbySafeTown[] = [];
  for (const { town } of candidates) {
    if (towns.every((other) => computeDistanceKm(town, other) >= MIN_SPACING_KM)) towns.push(town);
  }
  return towns.map((town) => ({
    location: getSafeTownLocation(town),
    distanceKm: town.distanceKm,
    bearingDeg: computeBearingDeg(location, town),
    centralDurationS: town.centralDurationS,
  }));
}

/** The eight clearest of `towns` that have a forecast and are within 100 km, nearer ones first on a tie. */
export function selectClearestTowns(
  towns: NearbyTown[],
  getCloud: (location: ObserverLocation) => PeakCloud | null,
): TownCloud[] {
  return towns
    .flatMap((town) => {
      const cloud = town.distanceKm <= RADIUS_KM ? getCloud(town.location) : null;
      return cloud ? [{ ...town, cloud }] : [];
    })
    .sort(
      (first, second) =>
        first.cloud.blockingPercent - second.cloud.blockingPercent ||
        first.distanceKm - second.distanceKm,
    )
    .slice(0, MAX_ROW_COUNT);
}

/** The town to suggest instead of a location with `ownCloud`. `towns` are clearest first. */
export function findClearerTown(towns: TownCloud[], ownCloud: PeakCloud): TownCloud | null {
  const clearerTowns = towns.filter(
    ({ cloud }) =>
      cloud.blockingPercent <= ownCloud.blockingPercent - MIN_CLEARER_LEAD_PERCENT &&
      cloud.blockingPercent <= towns[0].cloud.blockingPercent + EQUAL_CLOUD_MARGIN_PERCENT,
  );
  return clearerTowns.sort((first, second) => first.distanceKm - second.distanceKm).at(0) ?? null;
}
