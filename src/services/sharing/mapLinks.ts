import { formatDegrees } from '@/services/locationText/links/appLink';
import type { GeoPoint } from '@/utils/geodesy';

// No URL holds a label, so a user's text can never change its meaning.

/** Signed decimal degrees with a decimal point in every language, as maps apps read them. */
export function formatPlainCoordinates(
  { latitude, longitude }: GeoPoint,
  separator = ', ',
): string {
  return `${formatDegrees(latitude)}${separator}${formatDegrees(longitude)}`;
}

/** Opens in a browser or in Google Maps on any phone. */
export function buildWebMapLink(point: GeoPoint): string {
  return `https://www.google.com/maps/search/?api=1&query=${formatPlainCoordinates(point, '%2C')}`;
}

export function buildAppleDirectionsLink(point: GeoPoint): string {
  return `https://maps.apple.com/?daddr=${formatPlainCoordinates(point, ',')}`;
}

/** Android offers every installed maps app for it. `q` places the pin. */
export function buildGeoUri(point: GeoPoint): string {
  const coordinates = formatPlainCoordinates(point, ',');
  return `geo:${coordinates}?q=${coordinates}`;
}
