import type { SavedPlace } from '@/db/savedPlaces';
import { ALERT_KINDS, type AlertKind } from '@/db/settings';
import type { UserData } from '@/db/userData';
import type { PendingAlert } from '@/services/adapters/alertScheduler';

import { selectAlerts } from './alertSelection';

/** The places whose write failed in an earlier process, and that only their alerts still hold. */
export function listUnstoredPlaces(pendingAlerts: PendingAlert[]): SavedPlace[] {
  const places = pendingAlerts.flatMap(({ alert }) => alert?.unstoredPlace ?? []);
  return [...new Map(places.map((place) => [place.id, place])).values()];
}

/**
 * The kinds that the user had turned on, for settings that could not be loaded. `userData` has the
 * default settings: a kind that they would schedule and that is not pending was turned off.
 */
export function inferAlertKinds(
  userData: UserData,
  pendingAlerts: PendingAlert[],
  nowMs: number,
): AlertKind[] {
  const expectedKinds = selectAlerts(userData, nowMs).selected.flatMap(({ kinds }) => kinds);
  return ALERT_KINDS.filter(
    (kind) =>
      !expectedKinds.includes(kind) || pendingAlerts.some(({ alert }) => alert?.kind === kind),
  );
}
