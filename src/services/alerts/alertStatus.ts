import type { SavedPlace } from '@/db/savedPlaces';
import type { PermissionStatus } from '@/services/adapters/permissionStatus';

import type { ExpectedPlaceAlerts, OmissionReason } from './expectedAlerts';
import type { PlaceAlert } from './placeAlert';

/** The outcome of one reconciliation. */
export interface AlertStatus {
  /** Null when the scheduler could not be queried. */
  permission: PermissionStatus | null;
  canScheduleExactAlerts: boolean;
  places: ExpectedPlaceAlerts[];
  /** The expected alerts that the system now holds. */
  scheduledAlertIds: Set<string>;
  hasFailure: boolean;
}

export type AlertProblem =
  | { type: 'denied' | 'undetermined' | 'inexact' | 'failed' }
  | { type: 'overLimit'; placeLabels: string[] };

export interface PlaceAlertState {
  /** Scheduled and not yet fired, in time order. */
  alerts: PlaceAlert[];
  /** Why `alerts` is empty; null when it is not. */
  emptyReason: OmissionReason | 'scheduling' | 'permission' | 'failed' | null;
}

/** The most serious first. A missing permission is a problem only while it blocks expected alerts. */
export function listAlertProblems(status: AlertStatus): AlertProblem[] {
  const { permission, places } = status;
  const hasExpectedAlerts = places.some(({ alerts }) => alerts.length > 0);
  if (permission === 'denied' || permission === 'undetermined') {
    return hasExpectedAlerts ? [{ type: permission }] : [];
  }
  if (permission === null) return hasExpectedAlerts ? [{ type: 'failed' }] : [];

  const problems: AlertProblem[] = [];
  const placeLabels = places
    .filter(({ omissionReason }) => omissionReason === 'overLimit')
    .map(({ savedPlace }) => savedPlace.label);
  if (status.hasFailure) problems.push({ type: 'failed' });
  if (hasExpectedAlerts && !status.canScheduleExactAlerts) problems.push({ type: 'inexact' });
  if (placeLabels.length > 0) problems.push({ type: 'overLimit', placeLabels });
  return problems;
}

/** `savedPlace` has alerts turned on. `status` is null before the first reconciliation. */
export function getPlaceAlertState(
  status: AlertStatus | null,
  savedPlace: SavedPlace,
  nowMs: number,
): PlaceAlertState {
  const expected = status?.places.find((place) => place.savedPlace.id === savedPlace.id);
  if (!status || !expected) return { alerts: [], emptyReason: 'scheduling' };
  if (expected.omissionReason) return { alerts: [], emptyReason: expected.omissionReason };
  if (status.permission === 'denied' || status.permission === 'undetermined') {
    return { alerts: [], emptyReason: 'permission' };
  }

  const futureAlerts = expected.alerts.filter(({ fireAtMs }) => fireAtMs > nowMs);
  if (futureAlerts.length === 0) return { alerts: [], emptyReason: 'allElapsed' };
  const alerts = futureAlerts.filter(({ id }) => status.scheduledAlertIds.has(id));
  return { alerts, emptyReason: alerts.length === 0 ? 'failed' : null };
}
