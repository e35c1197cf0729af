import type { ObserverLocation } from '@/db/observerLocation';
import type { Destination } from '@/services/destinations/findDestinations';
import { formatDestinationRoute } from '@/services/i18n/destinationText';
import type { Formatter } from '@/services/i18n/formatter';
import { formatLocationSubtitle, preventLineBreaks } from '@/services/i18n/labels';
import { formatLocationSummary, type SummaryText } from '@/services/i18n/summaryText';
import { isViewObstructed, type LocationSummary } from '@/services/verdict/locationSummary';
import { METRES_PER_KM } from '@/utils/geodesy';

import { selectCircleRadiusM } from './mapContent';

/** One answer with one line of detail, or both parts of a mismatch. */
export type PinCardText =
  | { kind: 'verdict'; headline: string; detail: string | null }
  | { kind: 'mismatch'; official: string; computed: string };

function formatStart(
  format: Formatter,
  { circumstances: { visible } }: LocationSummary,
  { start }: SummaryText,
): string | null {
  if (!start || !visible) return null;
  const startEvent = visible.events.find(({ name }) => name === 'c2') ?? visible.events[0];
  return format.t('map.card.start', {
    caption: start.caption,
    time: preventLineBreaks(start.time),
    degrees: format.formatAltitudeNumber(startEvent.altitudeDeg),
  });
}

/** The region or the coordinates, after "At sea" and before an approximate position's accuracy. */
export function formatPinSubtitle(
  format: Formatter,
  location: ObserverLocation,
  isAtSea: boolean,
): string {
  const radiusM = selectCircleRadiusM(location.accuracyM);
  return [
    isAtSea && format.t('map.card.atSea'),
    formatLocationSubtitle(format, location),
    radiusM && preventLineBreaks(`± ${format.formatDistance(radiusM / METRES_PER_KM)}`),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** `destinations` are those of the summary's location, nearest first. */
export function formatPinCard(
  format: Formatter,
  summary: LocationSummary,
  destinations: Destination[],
): PinCardText {
  const text = formatLocationSummary(format, summary);
  const { headline, mismatch, explanation, view } = text;
  if (mismatch) {
    const computed = view ? `${mismatch.computed}. ${view.title}` : mismatch.computed;
    return { kind: 'mismatch', official: mismatch.official, computed };
  }
  if (summary.verdict === 'limit' && explanation && view) {
    return { kind: 'verdict', headline, detail: `${explanation} ${view.title}.` };
  }

  const isBehindHills = isViewObstructed(summary.view);
  const openView =
    isBehindHills && destinations.length > 0
      ? format.t('map.card.openView', { route: formatDestinationRoute(format, destinations[0]) })
      : null;
  const warning = view && (isBehindHills ? view.message : `${view.title}. ${view.message}`);
  const detail = explanation ?? openView ?? warning ?? formatStart(format, summary, text);
  return { kind: 'verdict', headline, detail };
}
