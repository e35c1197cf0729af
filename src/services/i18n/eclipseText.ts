import { getCountryName } from '@/db/countries';
import { getEclipseOverview } from '@/db/eclipseOverviews';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { getLocationSummary } from '@/services/verdict/locationSummary';

import type { Formatter } from './formatter';
import { preventLineBreaks } from './labels';
import { formatLocationSummary } from './summaryText';

function formatCountryList(format: Formatter, countryCodes: string[]): string {
  if (countryCodes.length === 0) return format.t('eclipses.openOcean');
  return countryCodes
    .map((code) => preventLineBreaks(getCountryName(code, format.language)))
    .join(', ');
}

/** "Morocco, Spain, Algeria and 5 more". */
export function formatEclipseCountries(format: Formatter, eclipse: Eclipse): string {
  const { countryCodes, mainCountryCodes } = getEclipseOverview(eclipse.id);
  const omittedCount = countryCodes.length - mainCountryCodes.length;
  // "And 1 more" is as long as the name.
  const isAbridged = omittedCount > 1;
  const countries = formatCountryList(format, isAbridged ? mainCountryCodes : countryCodes);
  return isAbridged ? format.t('eclipses.moreCountries', { countries, omittedCount }) : countries;
}

/** "Up to 6 min 23 s"; null for a partial eclipse. */
export function formatLongestDuration(format: Formatter, eclipse: Eclipse): string | null {
  const { longestDurationS } = getEclipseOverview(eclipse.id);
  if (longestDurationS === null) return null;
  return format.t('eclipses.longestDuration', {
    duration: preventLineBreaks(format.formatDuration(longestDurationS)),
  });
}

/** "Up to 6 min 23 s · Morocco, Spain, Algeria…". */
export function formatEclipseOverview(format: Formatter, eclipse: Eclipse): string {
  const { countryCodes, mainCountryCodes } = getEclipseOverview(eclipse.id);
  const ellipsis = mainCountryCodes.length < countryCodes.length ? '…' : '';
  const countries = formatCountryList(format, mainCountryCodes) + ellipsis;
  const duration = formatLongestDuration(format, eclipse);
  return duration === null ? countries : `${duration} · ${countries}`;
}

/** "Cádiz: Total · 2 min 54 s". */
export function formatPlaceVerdict(
  format: Formatter,
  eclipse: Eclipse,
  location: ObserverLocation,
  title: string,
): string {
  const { headline } = formatLocationSummary(format, getLocationSummary(eclipse, location));
  return format.t('eclipses.placeVerdict', { title, headline });
}
