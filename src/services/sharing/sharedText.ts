import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { CalendarEvent } from '@/services/adapters/calendar';
import type { Formatter } from '@/services/i18n/formatter';
import { formatEventTitle, formatLocalEclipseDate } from '@/services/i18n/labels';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import { buildAppLink } from '@/services/locationText/links/appLink';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import type { Circumstances, VisibleEclipse } from '@/services/verdict/types';

import { buildWebMapLink, formatPlainCoordinates } from './mapLinks';

export interface SharedLocation {
  eclipse: Eclipse;
  location: ObserverLocation;
  /** The location's name, or the user's label. */
  title: string;
}

function formatTimetable(
  format: Formatter,
  circumstances: Circumstances,
  { events }: VisibleEclipse,
): string[] {
  const { utcOffsetMinutes } = circumstances;
  return [
    format.t('sharing.message.times', { offset: format.formatUtcOffset(utcOffsetMinutes) }),
    ...events.map(
      (event) =>
        `${format.formatTime(event.timeMs, utcOffsetMinutes)} ${formatEventTitle(format, event, circumstances)}`,
    ),
  ];
}

/** A text cannot know where its reader stands, so the filter rule names no time. */
function formatAdvice(
  format: Formatter,
  { eclipse, location }: SharedLocation,
  { peak }: VisibleEclipse,
): string[] {
  const filterRule = getUnfilteredInterval(eclipse, location) ? 'exceptInTotality' : 'throughout';
  return [
    format.t('sharing.message.direction', {
      direction: format.formatDirection(peak.azimuthDeg),
      azimuth: format.formatSunAzimuth(peak),
      altitude: format.formatAltitude(peak.altitudeDeg),
    }),
    format.t(`sharing.message.filter.${filterRule}`),
  ];
}

/** Everything but the title, which a calendar would render as HTML in an event's notes. */
function formatBody(format: Formatter, shared: SharedLocation): string {
  const { eclipse, location } = shared;
  const summary = getLocationSummary(eclipse, location);
  const { headline, qualifiers } = formatLocationSummary(format, summary);
  const { visible } = summary.circumstances;
  const date = formatLocalEclipseDate(format, eclipse, location, 'long');
  const paragraphs = [
    [format.t('sharing.message.date', { date }), headline, ...qualifiers],
    ...(visible
      ? [
          formatTimetable(format, summary.circumstances, visible),
          formatAdvice(format, shared, visible),
        ]
      : []),
    // `parseLocationText` reads the last app link of a text, so this one ends the message.
    [
      format.t('sharing.message.mapLink', { link: buildWebMapLink(location) }),
      format.t('sharing.message.appLink', { link: buildAppLink(location, eclipse.id) }),
    ],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}

/** A plain-text message that is complete without the app. */
export function formatShareMessage(format: Formatter, shared: SharedLocation): string {
  return `${shared.title}\n${formatBody(format, shared)}`;
}

/** Spans the visible eclipse in the location's time zone. Null where nothing is visible. */
export function buildCalendarEvent(
  format: Formatter,
  shared: SharedLocation,
): CalendarEvent | null {
  const { eclipse, location, title } = shared;
  const summary = getLocationSummary(eclipse, location);
  const { visible } = summary.circumstances;
  if (!visible) return null;
  const { headline } = formatLocationSummary(format, summary);
  return {
    ...visible.interval,
    title: format.t('sharing.calendar.title', { title, headline }),
    timeZone: location.timeZone,
    location: formatPlainCoordinates(location),
    notes: formatBody(format, shared),
  };
}
