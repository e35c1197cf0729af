import memoize from 'memoize';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { SavedPlace } from '@/db/savedPlaces';
import type { AlertKind } from '@/db/settings';
import type { Alert, AlertTarget } from '@/services/adapters/alertScheduler';
import type { Formatter } from '@/services/i18n/formatter';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';
import { memoizePair } from '@/utils/memoizePair';

import { formatAlertTexts } from './alertText';
import { getAlertTimes } from './alertTimes';

/** An alert of a saved place or of the guide's location, as opposed to the filter reminder and the test alert. */
export interface PlaceAlert extends Alert {
  kind: AlertKind;
  target: AlertTarget;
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

/** One alert for each result of `getAlertTimes`. `eclipse` must be visible at the location. */
export function createLocationAlerts(
  format: Formatter,
  { id, title, location }: AlertOwner,
  eclipse: Eclipse,
): PlaceAlert[] {
  const texts = formatAlertTexts(format, eclipse, location, title);
  return getAlertTimes(eclipse, location).map(({ kind, fireAtMs }) => ({
    id: `${id}/${eclipse.id}/${kind}`,
    kind,
    fireAtMs,
    ...texts[kind],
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
