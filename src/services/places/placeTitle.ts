import type { ObserverLocation } from '@/db/observerLocation';
import type { SavedPlace } from '@/db/savedPlaces';
import type { Formatter } from '@/services/i18n/formatter';
import { formatLocationTitle } from '@/services/i18n/labels';

import { findSavedPlace } from './savedPlaceRules';

/** The name of a saved place on every screen, alert and widget. */
export function formatSavedPlaceTitle(format: Formatter, savedPlace: SavedPlace): string {
  return savedPlace.customLabel ?? formatLocationTitle(format, savedPlace.location);
}

/** The title of the saved place at `location`, else its gazetteer title. */
export function formatTitleAt(
  format: Formatter,
  savedPlaces: SavedPlace[],
  location: ObserverLocation,
): string {
  const savedPlace = findSavedPlace(savedPlaces, location);
  return savedPlace
    ? formatSavedPlaceTitle(format, savedPlace)
    : formatLocationTitle(format, location);
}
