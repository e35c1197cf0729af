import memoize from 'memoize';

import { findNearestPlace, getPlaceTimeZone, type Place, type PlaceRow } from '@/db/gazetteer';
import { getLandNeighbours, getTownLandmassId, MAINLAND_ID, type Territory } from '@/db/landmasses';
import type { ObserverLocation } from '@/db/observerLocation';
import { getTimeZoneTown } from '@/db/timeZoneTowns';

const MAX_TOWN_DISTANCE_KM = 500;

/** Bounds the search for a town in the location's time zone, which may have none. */
const BORDER_DISTANCE_FACTOR = 2;
const BORDER_MARGIN_KM = 150;

/** Pairs of countries whose common border travellers cannot cross. */
const CLOSED_BORDERS = ['CN-IN', 'DZ-MA', 'IN-PK', 'RU-UA'];
const CLOSED_COUNTRY_CODES = ['KP'];

/** No town of these countries is offered: a front line divides them, and no bundled data has it. */
const DIVIDED_COUNTRY_CODES = ['UA'];

export function isBorderClosed(firstCountryCode: string, secondCountryCode: string): boolean {
  const countryCodes = [firstCountryCode, secondCountryCode].sort();
  return (
    firstCountryCode !== secondCountryCode &&
    (CLOSED_BORDERS.includes(countryCodes.join('-')) ||
      countryCodes.some((code) => CLOSED_COUNTRY_CODES.includes(code)))
  );
}

export function isCountryDivided(countryCode: string): boolean {
  return DIVIDED_COUNTRY_CODES.includes(countryCode);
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

function getTownTerritory({ id, countryCode }: Place): Territory {
  return { countryCode, landmassId: getTownLandmassId(id) };
}

/**
 * The territory of the nearest town in the location's time zone, because the nearest town of all
 * can be across a border. With no such town nearby, the zone alone gives the country. Null far from
 * any town.
 */
export const findTerritory = memoize(
  (location: Pick<ObserverLocation, 'latitude' | 'longitude' | 'timeZone'>): Territory | null => {
    // City districts are skipped, because they have no landmass record.
    const nearest = findNearestPlace(location, MAX_TOWN_DISTANCE_KM, (row) => !row.isDistrict);
    if (!nearest) return null;
    const isTownInZone = ({ id, isDistrict }: PlaceRow): boolean =>
      !isDistrict && getPlaceTimeZone(id) === location.timeZone;
    if (isTownInZone(nearest.place)) return getTownTerritory(nearest.place);

    const radiusKm = BORDER_DISTANCE_FACTOR * nearest.distanceKm + BORDER_MARGIN_KM;
    const nearestInZone = findNearestPlace(location, radiusKm, isTownInZone);
    if (nearestInZone) return getTownTerritory(nearestInZone.place);

    const countryCode = getTimeZoneTown(location.timeZone)?.countryCode;
    return countryCode === undefined || countryCode === nearest.place.countryCode
      ? getTownTerritory(nearest.place)
      : { countryCode, landmassId: MAINLAND_ID };
  },
  { cache: new WeakMap() },
);
