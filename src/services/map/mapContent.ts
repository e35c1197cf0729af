import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { SavedPlace } from '@/db/savedPlaces';
import { getUtcOffsetMinutes } from '@/db/utcOffsets';
import type { PositionFix } from '@/services/adapters/locationProvider';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { findSavedPlace } from '@/services/places/savedPlaceRules';
import { getCircumstances } from '@/services/verdict/circumstances';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import type { GeoPoint } from '@/utils/geodesy';

import type { MapCamera, MapLayerVisibility, MapMarker } from './mapView';
import { findTappedPoint } from './screenFraming';

/** A phone shows about 35° of longitude at this zoom. */
const MIN_LOCAL_TIME_ZOOM = 3;

/** The switches of the legend. */
export interface MapScreenLayers extends MapLayerVisibility {
  savedPlaces: boolean;
}

interface MarkerSources {
  savedPlaces: SavedPlace[];
  pin: ObserverLocation | null;
  fix: PositionFix | null;
}

/** In drawing order. The pin replaces the marker of a saved place and takes over its label. */
export function buildMarkers(
  eclipse: Eclipse,
  { savedPlaces, pin, fix }: MarkerSources,
): MapMarker[] {
  const pinnedPlace = pin && findSavedPlace(savedPlaces, pin);
  const markers: MapMarker[] = savedPlaces
    .filter((savedPlace) => savedPlace !== pinnedPlace)
    .map(({ id, customLabel, location }) => ({
      id,
      kind: 'savedPlace',
      point: location,
      label: customLabel ?? location.place?.name.en,
      verdict: getLocationSummary(eclipse, location).symbolVerdict,
    }));
  if (pin) {
    const label = pinnedPlace ? (pinnedPlace.customLabel ?? pin.place?.name.en) : undefined;
    markers.push({
      id: 'pin',
      kind: 'pin',
      point: pin,
      label,
      verdict: getLocationSummary(eclipse, pin).symbolVerdict,
    });
  }
  if (fix) markers.push({ id: 'user', kind: 'user', point: fix });
  return markers;
}

/** The saved place or the user's position under a tap, else the tapped coordinates. */
export function resolveTap(
  point: GeoPoint,
  zoom: number,
  { savedPlaces, fix }: MarkerSources,
): ObserverLocation {
  const savedLocations = savedPlaces.map(({ location }) => location);
  const savedLocation = findTappedPoint(savedLocations, point, zoom);
  if (savedLocation) return savedLocation;
  const tappedFix = fix && findTappedPoint([fix], point, zoom);
  return tappedFix ? resolveCoordinates(tappedFix, tappedFix) : resolveCoordinates(point);
}

/**
 * The offset in which the map shows times: the pin's, else the primary place's if it sees the
 * eclipse, else the one at the centre of the view, or 0 for a view of many time zones.
 */
export function selectUtcOffsetMinutes(
  eclipse: Eclipse,
  pin: ObserverLocation | null,
  primaryLocation: ObserverLocation | null,
  camera: MapCamera,
): number {
  if (pin) return getCircumstances(eclipse, pin).utcOffsetMinutes;
  const primaryCircumstances = primaryLocation && getCircumstances(eclipse, primaryLocation);
  if (primaryCircumstances?.visible) return primaryCircumstances.utcOffsetMinutes;
  if (camera.zoom < MIN_LOCAL_TIME_ZOOM) return 0;
  return getUtcOffsetMinutes(resolveCoordinates(camera).timeZone, eclipse.greatest.timeMs);
}
