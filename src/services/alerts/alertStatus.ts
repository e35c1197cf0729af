import type { SavedPlace } from '@/db/savedPlaces';
import { findSavedPlace } from '@/services/places/savedPlaceRules';
import type { GeoPoint } from '@/utils/geodesy';

import type { OmissionReason } from './alertSelection';
import {
  type DeliveryProblem,
  type DeliverySettings,
  listDeliveryProblems,
} from './deliveryProblem';
import type { ExpectedAlerts } from './expectedAlerts';
import type { PlaceAlert } from './placeAlert';

/** The outcome of one reconciliation. */
export interface AlertStatus extends ExpectedAlerts {
  /** Null when the scheduler could not be queried. */
  deliverySettings: DeliverySettings | null;
  /** The first result of `listDeliveryProblems`. */
  deliveryProblem: DeliveryProblem | null;
  /** The expected alerts that the system now holds. */
  scheduledAlertIds: Set<string>;
  hasFailure: boolean;
}

export type AlertProblem =
  { type: DeliveryProblem } | { type: 'overLimit'; savedPlaces: SavedPlace[] };

export interface PlaceAlertState {
  /** Scheduled and not yet fired, in time order. */
  alerts: PlaceAlert[];
  /** Why `alerts` is empty; null when it is not. */
  emptyReason: OmissionReason | 'scheduling' | 'permission' | 'failed' | null;
}

export function isPermissionMissing({ deliveryProblem }: AlertStatus): boolean {
  return deliveryProblem === 'denied' || deliveryProblem === 'undetermined';
}

/**
 * The most serious first. A setting is a problem only while an alert is expected. Do Not Disturb is
 * temporary, so only the checklist and the live guide report it.
 */
export function listAlertProblems(status: AlertStatus): AlertProblem[] {
  const { deliverySettings, places } = status;
  const hasExpectedAlerts = places.some(({ alerts }) => alerts.length > 0);
  const problems: AlertProblem[] = (hasExpectedAlerts ? listDeliveryProblems(deliverySettings) : [])
    .filter((type) => type !== 'doNotDisturb')
    .map((type) => ({ type }));
  if (deliverySettings?.permission !== 'granted') return problems;

  const savedPlaces = places
    .filter(({ omissionReason }) => omissionReason === 'overLimit')
    .map(({ savedPlace }) => savedPlace);
  if (status.hasFailure) problems.unshift({ type: 'failed' });
  if (savedPlaces.length > 0) problems.push({ type: 'overLimit', savedPlaces });
  return problems;
}

/** The most serious delivery problem, if a place with alerts turned on is saved at `point`. */
export function findPlaceDeliveryProblem(
  status: AlertStatus | null,
  point: GeoPoint,
): DeliveryProblem | null {
  const savedPlaces = status?.places.map(({ savedPlace }) => savedPlace) ?? [];
  if (!status || !findSavedPlace(savedPlaces, point)) return null;
  const problem = listAlertProblems(status).at(0);
  return problem && problem.type !== 'overLimit' ? problem.type : null;
}

/**
 * `savedPlace` has alerts turned on, and includes the live guide's while that is at its location.
 * `status` is null before the first reconciliation.
 */
export function getPlaceAlertState(
  status: AlertStatus | null,
  savedPlace: SavedPlace,
  nowMs: number,
): PlaceAlertState {
  const expected = status?.places.find((place) => place.savedPlace.id === savedPlace.id);
  if (!status || !expected) return { alerts: [], emptyReason: 'scheduling' };
  const guideAlerts = status.guideAlerts.filter(({ target }) =>
    findSavedPlace([savedPlace], target.location),
  );
  if (expected.omissionReason && guideAlerts.length === 0)
    return { alerts: [], emptyReason: expected.omissionReason };
  if (isPermissionMissing(status)) return { alerts: [], emptyReason: 'permission' };

  const futureAlerts = [...expected.alerts, ...guideAlerts].filter(
    ({ fireAtMs }) => fireAtMs > nowMs,
  );
  if (futureAlerts.length === 0) return { alerts: [], emptyReason: 'allElapsed' };
  const alerts = futureAlerts.filter(({ id }) => status.scheduledAlertIds.has(id));
  return { alerts, emptyReason: alerts.length === 0 ? 'failed' : null };
}
