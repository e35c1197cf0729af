import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { SavedPlace } from '@/db/savedPlaces';
import { getUtcOffsetMinutes, hasUtcOffsets } from '@/db/utcOffsets';
import type { PositionFix } from '@/services/adapters/locationProvider';
import type { Destination } from '@/services/destinations/findDestinations';
import { formatDestinationTitle } from '@/services/i18n/destinationText';
import type { Formatter } from '@/services/i18n/formatter';
import { formatLocationTitle } from '@/services/i18n/labels';
import { resolveCoordinates, resolveFix } from '@/services/location/resolveLocation';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';
import { findSavedPlace } from '@/services/places/savedPlaceRules';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import type { GeoPoint } from '@/utils/geodesy';

import type { MapMarker } from './mapView';
import { findTappedPoint } from './screenFraming';

/** A more accurate position has no circle. */
const MIN_CIRCLE_ACCURACY_M = 100;

export type MarkedFix = Omit<PositionFix, 'timeMs'>;

export interface MarkerSources {
  savedPlaces: SavedPlace[];
  pin: ObserverLocation | null;
  destinations: Destination[];
}

export function selectCircleRadiusM(accuracyM: number | null): number | undefined {
  return accuracyM !== null && accuracyM >= MIN_CIRCLE_ACCURACY_M ? accuracyM : undefined;
}

function buildPinMarker(
  format: Formatter,
  eclipse: Eclipse,
  pin: ObserverLocation,
  savedPlace: SavedPlace | null,
): MapMarker {
  const placeName = pin.kind === 'place' ? formatLocationTitle(format, pin) : undefined;
  return {
    id: 'pin',
    kind: 'pin',
    point: pin,
    label: savedPlace ? formatSavedPlaceTitle(format, savedPlace) : placeName,
    verdict: getLocationSummary(eclipse, pin).symbolVerdict,
    accuracyM: selectCircleRadiusM(pin.accuracyM),
  };
}

/** In drawing order. The pin replaces a saved place's marker, and that replaces a destination's. */
export function buildMarkers(
  format: Formatter,
  eclipse: Eclipse,
  { savedPlaces, pin, destinations }: MarkerSources,
): MapMarker[] {
  const pinnedPlace = pin && findSavedPlace(savedPlaces, pin);
  const savedPlaceMarkers = savedPlaces
    .filter((savedPlace) => savedPlace !== pinnedPlace)
    .map((savedPlace): MapMarker => ({
      id: savedPlace.id,
      kind: 'savedPlace',
      point: savedPlace.location,
      label: formatSavedPlaceTitle(format, savedPlace),
      verdict: getLocationSummary(eclipse, savedPlace.location).symbolVerdict,
    }));
  const destinationMarkers = destinations
    .filter(({ location }) => !findSavedPlace(savedPlaces, location))
    .map((destination, index): MapMarker => ({
      id: `destination-${index}`,
      kind: 'destination',
      point: destination.location,
      label:
        destination.kind === 'openView'
          ? format.t('summary.view.label.clear')
          : formatDestinationTitle(format, destination),
    }));
  return [
    ...savedPlaceMarkers,
    ...destinationMarkers,
    ...(pin ? [buildPinMarker(format, eclipse, pin, pinnedPlace)] : []),
  ];
}

export function buildPositionMarker(fix: MarkedFix, isLive: boolean): MapMarker {
  return {
    id: 'position',
    kind: isLive ? 'position' : 'lastKnownPosition',
    point: fix,
    accuracyM: selectCircleRadiusM(fix.accuracyM),
  };
}

/** The saved place, destination or live position under a tap, else the tapped coordinates. */
export function resolveTap(
  point: GeoPoint,
  zoom: number,
  { savedPlaces, destinations }: MarkerSources,
  liveFix: PositionFix | null,
): ObserverLocation {
  const markedLocations = [...savedPlaces, ...destinations].map(({ location }) => location);
  const markedLocation = findTappedPoint(markedLocations, point, zoom);
  if (markedLocation) return markedLocation;
  const tappedFix = liveFix && findTappedPoint([liveFix], point, zoom);
  return tappedFix ? resolveFix(tappedFix) : resolveCoordinates(point);
}

/** IANA names. */
export type TimeZoneSources = Record<'pin' | 'position' | 'primaryPlace' | 'phone', string | null>;

/** The offset in which the map shows times: that of the first known source, else UTC. */
export function selectUtcOffsetMinutes(
  eclipse: Eclipse,
  { pin, position, primaryPlace, phone }: TimeZoneSources,
): number {
  const timeZone = pin ?? position ?? primaryPlace ?? phone;
  return timeZone !== null && hasUtcOffsets(timeZone)
    ? getUtcOffsetMinutes(timeZone, eclipse.greatest.timeMs)
    : 0;
}
