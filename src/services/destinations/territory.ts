import memoize from 'memoize';

import { findNearestPlace, getPlace } from '@/db/gazetteer';
import { getLandNeighbours, getTownLandmassId, MAINLAND_ID, type Territory } from '@/db/landmasses';
import type { ObserverLocation } from '@/db/observerLocation';

const MAX_TOWN_DISTANCE_KM = 500;

/** Bounds the search for a town in the location's time zone, which may have none. */
const BORDER_DISTANCE_FACTOR = 2;
const BORDER_MARGIN_KM = 150;

/** Pairs of countries whose common border travellers cannot cross. */
const CLOSED_BORDERS = ['CN-IN', 'DZ-MA', 'IN-PK', 'RU-UA'];
const CLOSED_COUNTRY_CODES = ['KP'];

export function isBorderClosed(firstCountryCode: string, secondCountryCode: string): boolean {
  const countryCodes = [firstCountryCode, secondCountryCode].sort();
  return (
    firstCountryCode !== secondCountryCode &&
    (CLOSED_BORDERS.includes(countryCodes.join('-')) ||
      countryCodes.some((code) => CLOSED_COUNTRY_CODES.includes(code)))
  );
}

/** Abroad, only the mainland of a direct neighbour counts. `destination` has a safe town. */
export function isReachableByLand(origin: Territory, destination: Territory): boolean {
  if (origin.landmassId !== destination.landmassId) return false;
  if (origin.countryCode === destination.countryCode) return true;
  return (
    origin.landmassId === MAINLAND_ID &&
    getLandNeighbours(destination.countryCode).includes(origin.countryCode)
  );
}

/**
 * The territory of the nearest town in the location's time zone, because the nearest town of all
 * can be across a border. Null far from any town.
 */
export const findTerritory = memoize(
  (location: Pick<ObserverLocation, 'latitude' | 'longitude' | 'timeZone'>): Territory | null => {
    const nearest = findNearestPlace(location, MAX_TOWN_DISTANCE_KM);
    if (!nearest) return null;
    const isInTimeZone = ({ id }: { id: number }): boolean =>
      getPlace(id).timeZone === location.timeZone;
    const radiusKm = BORDER_DISTANCE_FACTOR * nearest.distanceKm + BORDER_MARGIN_KM;
    const { place } = isInTimeZone(nearest.place)
      ? nearest
      : (findNearestPlace(location, radiusKm, isInTimeZone) ?? nearest);
    return { countryCode: place.countryCode, landmassId: getTownLandmassId(place.id) };
  },
  { cache: new WeakMap() },
);
