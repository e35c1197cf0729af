import { findNearestPlace } from '@/db/gazetteer';
import type { ObserverLocation } from '@/db/observerLocation';
import { createPlaceLocation, resolveCoordinates } from '@/services/location/resolveLocation';
import type { GeoPoint } from '@/utils/geodesy';

/** Links round to five decimals, which moves a point by less than this. */
const SAME_POINT_RADIUS_KM = 0.001;

/** A shared town opens as that town, with its own municipality and elevation. */
export function resolveLinkedLocation(point: GeoPoint): ObserverLocation {
  const town = findNearestPlace(point, SAME_POINT_RADIUS_KM);
  return town ? createPlaceLocation(town.place) : resolveCoordinates(point);
}
