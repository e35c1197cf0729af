import type { SavedPlace } from '@/db/savedPlaces';
import type { UserData } from '@/db/userData';
import { computeDistanceKm, type GeoPoint } from '@/utils/geodesy';

export const MAX_SAVED_PLACE_COUNT = 200;

/** Two position fixes taken at one location differ by less than this. */
const SAME_LOCATION_RADIUS_KM = 0.025;

export function findSavedPlace(savedPlaces: SavedPlace[], point: GeoPoint): SavedPlace | null {
  return (
    savedPlaces.find(
      ({ location }) => computeDistanceKm(location, point) <= SAME_LOCATION_RADIUS_KM,
    ) ?? null
  );
}

/** The chosen place while it exists, else the oldest. */
export function getPrimaryPlace({ savedPlaces, settings }: UserData): SavedPlace | null {
  return savedPlaces.find(({ id }) => id === settings.primaryPlaceId) ?? savedPlaces[0] ?? null;
}

export function countPlacesWithAlerts({ savedPlaces }: Pick<UserData, 'savedPlaces'>): number {
  return savedPlaces.filter(({ alertsEnabled }) => alertsEnabled).length;
}

/** The place to offer alerts for: the primary place while no place has alerts. */
export function findAlertOfferPlace(userData: UserData): SavedPlace | null {
  return countPlacesWithAlerts(userData) === 0 ? getPrimaryPlace(userData) : null;
}
