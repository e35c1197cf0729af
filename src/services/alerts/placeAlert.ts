import memoize from 'memoize';

import type { Eclipse } from '@/db/eclipses';
import type { SavedPlace } from '@/db/savedPlaces';
import type { AlertKind } from '@/db/settings';
import type { Alert } from '@/services/adapters/alertScheduler';
import type { Formatter } from '@/services/i18n/formatter';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { Circumstances } from '@/services/verdict/types';
import { memoizePair } from '@/utils/memoizePair';

import { type AlertTime, getAlertTimes } from './alertTimes';

/** An alert of a saved place, as opposed to the filter reminder and the test alert. */
export interface PlaceAlert extends Alert {
  kind: AlertKind;
}

export function isAlertOfPlace(alertId: string, savedPlace: SavedPlace): boolean {
  return alertId.startsWith(`${savedPlace.id}/`);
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

function createPlaceAlert(
  format: Formatter,
  { id, label, location }: SavedPlace,
  eclipse: Eclipse,
  { kind, fireAtMs }: AlertTime,
): PlaceAlert {
  return {
    id: `${id}/${eclipse.id}/${kind}`,
    kind,
    fireAtMs,
    title: format.t(`alerts.notification.${kind}.title`, { place: label }),
    body: formatBody(format, kind, getCircumstances(eclipse, location)),
    target: { location, eclipseId: eclipse.id },
  };
}

/** Formatting the text of 62 alerts takes a whole frame, and most changes affect only one place. */
const bindAlertBuilder = memoize(
  (format: Formatter) =>
    memoizePair((savedPlace: SavedPlace, eclipse: Eclipse) =>
      getAlertTimes(eclipse, savedPlace.location).map((time) =>
        createPlaceAlert(format, savedPlace, eclipse, time),
      ),
    ),
  { cache: new WeakMap() },
);

/** One alert for each result of `getAlertTimes`. */
export function getPlaceAlerts(
  format: Formatter,
  savedPlace: SavedPlace,
  eclipse: Eclipse,
): PlaceAlert[] {
  return bindAlertBuilder(format)(savedPlace, eclipse);
}
