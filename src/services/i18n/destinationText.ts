import { getCountryName } from '@/db/countries';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { Destination } from '@/services/destinations/findDestinations';
import type { MissingDestination } from '@/services/destinations/missingDestination';
import { getRelocationReason } from '@/services/destinations/relocationReason';
import { getCircumstances } from '@/services/verdict/circumstances';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import type { CentralPhase } from '@/services/verdict/types';
import { LOW_SUN_ALTITUDE_DEG } from '@/services/verdict/verdictRules';
import { getLocalizedName } from '@/utils/placeName';

import type { Formatter } from './formatter';
import { formatLocationTitle, preventLineBreaks } from './labels';
import { MIN_STATED_ALTITUDE_DEG } from './viewText';

export interface DestinationText {
  title: string;
  /** "41 km WSW · Sun 0.9° high", with a second line if it is across the sea. */
  details: string;
  /** The central duration or, from a good location, the gain: "+1 min 04 s". */
  figure: string;
}

/** "Tarifa", "Tarifa, Spain" from abroad, or "Open view near Sitges". */
export function formatDestinationTitle(
  format: Formatter,
  { kind, location, isAbroad }: Destination,
): string {
  const { t, language } = format;
  if (!location.place) return formatLocationTitle(format, location);
  const name = getLocalizedName(location.place.name, language);
  if (kind === 'openView') return t('destinations.openView', { name });
  if (!isAbroad) return name;
  const country = getCountryName(location.place.countryCode, language);
  return t('destinations.abroad', { name, country });
}

/** "4.6 km NW". */
export function formatDestinationRoute(
  format: Formatter,
  destination: Pick<Destination, 'distanceKm' | 'bearingDeg'>,
): string {
  return preventLineBreaks(
    format.t('destinations.route', {
      distance: format.formatDistance(destination.distanceKm),
      direction: format.formatCompassPoint(destination.bearingDeg),
    }),
  );
}

/** `type` is that of the central phase at the destinations. */
export function formatDestinationListTitle(
  { t }: Formatter,
  eclipse: Eclipse,
  origin: ObserverLocation,
  type: CentralPhase['type'],
): string {
  switch (getRelocationReason(eclipse, origin)) {
    case null:
    case 'shortPhase':
      return t(`destinations.title.longerPhase.${type}`);
    case 'partial':
      return t(`destinations.title.centralPhase.${type}`);
    case 'limit':
    case 'mismatch':
      return t('destinations.title.insidePath');
    case 'obstructedView':
      return t('destinations.title.inView');
  }
}

export function formatMissingDestination(
  format: Formatter,
  { centralType, radiusKm }: MissingDestination,
): string {
  const distance = preventLineBreaks(format.formatDistance(radiusKm));
  return format.t(`destinations.missing.${centralType}`, { distance });
}

function formatLowSun(
  format: Formatter,
  eclipse: Eclipse,
  location: ObserverLocation,
): string | null {
  const altitudeDeg = getCircumstances(eclipse, location).visible?.peak.altitudeDeg;
  if (altitudeDeg === undefined || altitudeDeg >= LOW_SUN_ALTITUDE_DEG) return null;
  if (altitudeDeg < MIN_STATED_ALTITUDE_DEG) return format.t('destinations.sunOnHorizon');
  return format.t('destinations.sunAltitude', { degrees: format.formatNumber(altitudeDeg, 1) });
}

export function formatDestination(
  format: Formatter,
  eclipse: Eclipse,
  origin: ObserverLocation,
  destination: Destination,
): DestinationText {
  const { centralDurationS } = destination;
  const { seenDurationS } = getLocationSummary(eclipse, origin);
  const duration = format.formatDuration(centralDurationS);
  const gainS = Math.round(centralDurationS) - Math.round(seenDurationS);
  const isGainShown = getRelocationReason(eclipse, origin) === null;

  const route = formatDestinationRoute(format, destination);
  const remark = isGainShown ? duration : formatLowSun(format, eclipse, destination.location);
  const details = remark ? `${route} · ${preventLineBreaks(remark)}` : route;
  // A destination abroad can be beyond a third country instead, and its title names its own.
  const isAcrossWater = !destination.isReachableByLand && !destination.isAbroad;
  return {
    title: formatDestinationTitle(format, destination),
    details: isAcrossWater ? `${details}\n${format.t('destinations.acrossWater')}` : details,
    figure: isGainShown ? `+${format.formatDuration(gainS)}` : duration,
  };
}
