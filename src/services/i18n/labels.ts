import { getCountryName } from '@/db/countries';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { VerdictLocation } from '@/services/verdict/circumstances';
import { getLocalEclipseDateMs } from '@/services/verdict/countdown';
import type { Circumstances, VisibleEvent } from '@/services/verdict/types';
import { getCentralContactName } from '@/services/verdict/verdictRules';
import { getLocalizedName } from '@/utils/placeName';

import type { DateStyle, Formatter } from './formatter';

type PlaceNames = NonNullable<ObserverLocation['place']>;

/** Keeps a quantity or a date on one line inside a longer text. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** The date on which `location` sees `eclipse`; without a location, the catalogue date. */
export function formatLocalEclipseDate(
  format: Formatter,
  eclipse: Eclipse,
  location: VerdictLocation | null,
  style: DateStyle = 'short',
): string {
  return format.formatDate(getLocalEclipseDateMs(eclipse, location), 0, style);
}

/** "Tarifa · 2 Aug 2027". */
export function formatTitleWithDate(
  format: Formatter,
  title: string,
  eclipse: Eclipse,
  location: VerdictLocation | null,
): string {
  return `${title} · ${preventLineBreaks(formatLocalEclipseDate(format, eclipse, location))}`;
}

/** "Lunes, 2 de agosto de 2027": Spanish weekdays take a capital only at the start of a line. */
export function formatDateLine(format: Formatter, dateMs: number): string {
  const date = format.formatDate(dateMs, 0, 'long');
  return date.charAt(0).toUpperCase() + date.slice(1);
}

/** "Cádiz, Spain" for Tarifa. A region with the place's name in any language is omitted. */
export function formatRegion(format: Formatter, place: PlaceNames): string {
  const countryName = getCountryName(place.countryCode, format.language);
  const regionName = place.regionName && getLocalizedName(place.regionName, format.language);
  return regionName && !Object.values(place.name).includes(regionName)
    ? `${regionName}, ${countryName}`
    : countryName;
}

/** "Tarifa", or "Near Barbate" for coordinates. */
export function formatLocationTitle(format: Formatter, location: ObserverLocation): string {
  if (!location.place) return format.t('common.remoteLocation');
  const name = getLocalizedName(location.place.name, format.language);
  return location.kind === 'place' ? name : format.t('common.near', { name });
}

/** The region of a gazetteer place, else the coordinates, which wrap only between the axes. */
export function formatLocationSubtitle(format: Formatter, location: ObserverLocation): string {
  return location.kind === 'place' && location.place
    ? formatRegion(format, location.place)
    : format.formatCoordinates(location).replaceAll('° ', '°\u00A0');
}

/** "Totality begins", "Ends at sunset". */
export function formatEventTitle(
  { t }: Formatter,
  { name, timeMs }: VisibleEvent,
  { centralPhase, visible }: Circumstances,
): string {
  switch (name) {
    case 'c2':
    case 'c3':
      return t(`common.event.${getCentralContactName(name, centralPhase)}`);
    case 'sunrise':
      return t(
        timeMs === visible?.interval.startMs
          ? 'common.event.sunrise'
          : 'common.event.interimSunrise',
      );
    case 'sunset':
      return t(
        timeMs === visible?.interval.endMs ? 'common.event.sunset' : 'common.event.interimSunset',
      );
    default:
      return t(`common.event.${name}`);
  }
}

/** "C2 · 37° high · E 95°", or for a sunset "C3, C4 below horizon · WSW 246°". */
export function formatEventDetails(
  format: Formatter,
  event: VisibleEvent,
  { visible }: Circumstances,
): string {
  const { name, altitudeDeg } = event;
  const azimuth = preventLineBreaks(format.formatSunAzimuth(event));
  if (name !== 'sunrise' && name !== 'sunset') {
    const sunPosition = `${format.formatAltitude(altitudeDeg)} · ${azimuth}`;
    return name === 'max' ? sunPosition : `${format.t(`common.contact.${name}`)} · ${sunPosition}`;
  }
  const contacts =
    visible?.belowHorizonContacts.map((contact) => format.t(`common.contact.${contact}`)) ?? [];
  if (contacts.length === 0) return azimuth;
  return `${format.t('common.belowHorizon', { contacts: contacts.join(', ') })} · ${azimuth}`;
}
