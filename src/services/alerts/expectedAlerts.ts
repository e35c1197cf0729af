import type { Eclipse } from '@/db/eclipses';
import type { SavedPlace } from '@/db/savedPlaces';
import type { AlertKind } from '@/db/settings';
import type { UserData } from '@/db/userData';
import type { Formatter } from '@/services/i18n/formatter';
import { getPrimaryPlace } from '@/services/places/savedPlaceRules';
import { findNextEclipse } from '@/services/verdict/eclipseSchedule';

import { getAlertTimes } from './alertTimes';
import { getPlaceAlerts, type PlaceAlert } from './placeAlert';

/** iOS holds 64 pending notifications. The filter reminder and the test alert need one each. */
export const MAX_PLACE_ALERT_COUNT = 62;

/** Why a place with alerts turned on has none. */
export type OmissionReason = 'noEclipse' | 'allElapsed' | 'kindsDisabled' | 'overLimit';

export interface ExpectedPlaceAlerts {
  savedPlace: SavedPlace;
  /** In time order. Empty exactly when `omissionReason` is set. */
  alerts: PlaceAlert[];
  omissionReason: OmissionReason | null;
}

interface Candidate {
  savedPlace: SavedPlace;
  eclipse: Eclipse;
  /** The kinds that are turned on and still to come. */
  kinds: AlertKind[];
}

function createOmission(
  savedPlace: SavedPlace,
  omissionReason: OmissionReason,
): ExpectedPlaceAlerts {
  return { savedPlace, alerts: [], omissionReason };
}

function findCandidate(
  savedPlace: SavedPlace,
  { settings }: UserData,
  nowMs: number,
): Candidate | OmissionReason {
  const eclipse = findNextEclipse(savedPlace.location, nowMs);
  const allTimes = eclipse ? getAlertTimes(eclipse, savedPlace.location) : [];
  if (!eclipse || allTimes.length === 0) return 'noEclipse';

  const futureTimes = allTimes.filter(({ fireAtMs }) => fireAtMs > nowMs);
  if (futureTimes.length === 0) return 'allElapsed';

  const kinds = futureTimes
    .map(({ kind }) => kind)
    .filter((kind) => settings.alertKinds.includes(kind));
  return kinds.length === 0 ? 'kindsDisabled' : { savedPlace, eclipse, kinds };
}

/** The primary place first, then the earlier eclipse, then the older place. */
function sortByPriority(candidates: Candidate[], primaryPlace: SavedPlace | null): Candidate[] {
  return [...candidates].sort(
    (first, second) =>
      Number(second.savedPlace === primaryPlace) - Number(first.savedPlace === primaryPlace) ||
      first.eclipse.firstContactMs - second.eclipse.firstContactMs ||
      first.savedPlace.createdAtMs - second.savedPlace.createdAtMs,
  );
}

/**
 * One result for each place with alerts turned on. A place gets all of its alerts or none, so that
 * the limit of `maxAlertCount` can never remove the end of totality alone.
 */
export function computeExpectedAlerts(
  userData: UserData,
  format: Formatter,
  nowMs: number,
  maxAlertCount = MAX_PLACE_ALERT_COUNT,
): ExpectedPlaceAlerts[] {
  const results: ExpectedPlaceAlerts[] = [];
  const candidates: Candidate[] = [];
  for (const savedPlace of userData.savedPlaces.filter(({ alertsEnabled }) => alertsEnabled)) {
    const candidate = findCandidate(savedPlace, userData, nowMs);
    if (typeof candidate === 'string') results.push(createOmission(savedPlace, candidate));
    else candidates.push(candidate);
  }

  let freeSlotCount = maxAlertCount;
  for (const candidate of sortByPriority(candidates, getPrimaryPlace(userData))) {
    const { savedPlace, eclipse, kinds } = candidate;
    if (kinds.length > freeSlotCount) {
      results.push(createOmission(savedPlace, 'overLimit'));
    } else {
      freeSlotCount -= kinds.length;
      const alerts = getPlaceAlerts(format, savedPlace, eclipse).filter(({ kind }) =>
        kinds.includes(kind),
      );
      results.push({ savedPlace, alerts, omissionReason: null });
    }
  }
  return results;
}
