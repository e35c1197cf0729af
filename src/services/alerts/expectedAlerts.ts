import type { SavedPlace } from '@/db/savedPlaces';
import type { AlertKind } from '@/db/settings';
import type { UserData } from '@/db/userData';
import type { Formatter } from '@/services/i18n/formatter';
import { formatTitleAt } from '@/services/places/placeTitle';

import { type OmissionReason, selectAlerts, type SelectionOptions } from './alertSelection';
import { createLocationAlerts, getPlaceAlerts, type PlaceAlert } from './placeAlert';

/** Takes the position of a place's id in the ids of the guide's alerts. */
export const GUIDE_OWNER_ID = 'guide';

export interface ExpectedPlaceAlerts {
  savedPlace: SavedPlace;
  /** In time order. Empty exactly when `omissionReason` is set. */
  alerts: PlaceAlert[];
  omissionReason: OmissionReason | null;
}

export interface ExpectedAlerts {
  /** One result for each place with alerts turned on. */
  places: ExpectedPlaceAlerts[];
  /** The totality alerts of the live guide's location. */
  guideAlerts: PlaceAlert[];
  guideEclipseId: string | null;
}

export function computeExpectedAlerts(
  userData: UserData,
  format: Formatter,
  nowMs: number,
  options: SelectionOptions = {},
): ExpectedAlerts {
  const { selected, omitted, guideKinds } = selectAlerts(userData, nowMs, options);
  const filterAlerts = (alerts: PlaceAlert[], kinds: AlertKind[]): PlaceAlert[] =>
    alerts.filter(({ kind, fireAtMs }) => kinds.includes(kind) && fireAtMs > nowMs);

  const places: ExpectedPlaceAlerts[] = [
    ...selected.map(({ savedPlace, eclipse, kinds }): ExpectedPlaceAlerts => {
      const alerts = filterAlerts(getPlaceAlerts(format, savedPlace, eclipse), kinds);
      return { savedPlace, alerts, omissionReason: alerts.length > 0 ? null : 'allElapsed' };
    }),
    ...omitted.map((omission) => ({ ...omission, alerts: [] })),
  ];
  const guideEclipseId = options.guideTarget?.eclipse.id ?? null;
  if (!options.guideTarget || guideKinds.length === 0)
    return { places, guideAlerts: [], guideEclipseId };

  const { eclipse, location } = options.guideTarget;
  const title = formatTitleAt(format, userData.savedPlaces, location);
  const guideAlerts = createLocationAlerts(
    format,
    { id: GUIDE_OWNER_ID, title, location },
    eclipse,
  );
  return { places, guideAlerts: filterAlerts(guideAlerts, guideKinds), guideEclipseId };
}
