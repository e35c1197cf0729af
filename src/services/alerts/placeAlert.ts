import memoize from 'memoize';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { SavedPlace } from '@/db/savedPlaces';
import type { AlertKind } from '@/db/settings';
import type { Alert } from '@/services/adapters/alertScheduler';
import type { Formatter } from '@/services/i18n/formatter';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { Circumstances } from '@/services/verdict/types';
import { memoizePair } from '@/utils/memoizePair';

import { getAlertTimes } from './alertTimes';

/** An alert of a saved place or of the guide's location, as opposed to the filter reminder and the test alert. */
export interface PlaceAlert extends Alert {
  kind: AlertKind;
}

interface AlertOwner {
  id: string;
  title: string;
  location: ObserverLocation;
}

/** The id of the place that an alert belongs to, in the format of every release. */
export function getAlertOwnerId(alertId: string): string {
  return alertId.split('/')[0];
}

function formatBody(format: Formatter, kind: AlertKind, circumstances: Circumstances): string {
  const { visible, centralPhase, utcOffsetMinutes } = circumstances;
  if (kind === 'totalityStart' || kind === 'totalityEnd') {
    return format.t(`alerts.notification.${kind}.body`);
  }
  if (!visible) throw new Error(`No "${kind}" alert exists for an eclipse that is not visible`);

  const body = format.t(`alerts.notification.${kind}.body`, {
    time: format.formatShortTime(visible.interval.startMs, utcOffsetMinutes),
    offset: format.formatUtcOffset(utcOffsetMinutes),
    direction: format.formatCompassPoint(visible.peak.azimuthDeg),
  });
  return kind === 'tenMinBefore' && centralPhase?.type !== 'total'
    ? `${body} ${format.t('alerts.notification.noSafeMoment')}`
    : body;
}

/** One alert for each result of `getAlertTimes`. */
export function createLocationAlerts(
  format: Formatter,
  { id, title, location }: AlertOwner,
  eclipse: Eclipse,
): PlaceAlert[] {
  return getAlertTimes(eclipse, location).map(({ kind, fireAtMs }) => ({
    id: `${id}/${eclipse.id}/${kind}`,
    kind,
    fireAtMs,
    title: format.t(`alerts.notification.${kind}.title`, { place: title }),
    body: formatBody(format, kind, getCircumstances(eclipse, location)),
    target: { location, eclipseId: eclipse.id },
  }));
}

/** Formatting the text of 62 alerts takes a whole frame, and most changes affect only one place. */
const bindAlertBuilder = memoize(
  (format: Formatter) =>
    memoizePair((savedPlace: SavedPlace, eclipse: Eclipse) =>
      createLocationAlerts(
        format,
        { ...savedPlace, title: formatSavedPlaceTitle(format, savedPlace) },
        eclipse,
      ),
    ),
  { cache: new WeakMap() },
);

export function getPlaceAlerts(
  format: Formatter,
  savedPlace: SavedPlace,
  eclipse: Eclipse,
): PlaceAlert[] {
  return bindAlertBuilder(format)(savedPlace, eclipse);
}
