import { findNearbyPointsOfInterest, findNearestPlace, getPlace } from '@/db/gazetteer';
import type { ObserverLocation } from '@/db/observerLocation';
import { createPlaceLocation, resolveCoordinates } from '@/services/location/resolveLocation';
import type { GeoPoint } from '@/utils/geodesy';

/** Links round to five decimals, which moves a point by less than this. */
const SAME_POINT_RADIUS_KM = 0.001;

/** A shared town or point of interest opens as itself, with its name, municipality and elevation. */
export function resolveLinkedLocation(point: GeoPoint): ObserverLocation {
  const town = findNearestPlace(point, SAME_POINT_RADIUS_KM);
  if (town) return createPlaceLocation(town.place);
  const placeId = findNearbyPointsOfInterest(point, SAME_POINT_RADIUS_KM).at(0);
  return placeId === undefined ? resolveCoordinates(point) : createPlaceLocation(getPlace(placeId));
}
