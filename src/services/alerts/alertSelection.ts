import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { SavedPlace } from '@/db/savedPlaces';
import type { AlertKind } from '@/db/settings';
import type { UserData } from '@/db/userData';
import { countPlacesWithAlerts, getPrimaryPlace } from '@/services/places/savedPlaceRules';
import { getCircumstances } from '@/services/verdict/circumstances';
import { findNextEclipse } from '@/services/verdict/eclipseSchedule';

import { listUpcomingKinds } from './alertTimes';

/** iOS holds 64 pending notifications. The filter reminder and the test alert need one each. */
export const MAX_PLACE_ALERT_COUNT = 62;

/** Why a place with alerts turned on has none. */
export type OmissionReason =
  'noEclipse' | 'allElapsed' | 'kindsDisabled' | 'replacedByGuide' | 'overLimit';

/** The live guide's location, which is the only one with totality alerts for its eclipse. */
export interface GuideTarget {
  eclipse: Eclipse;
  location: ObserverLocation;
  /** The guide's own "glasses on" notification replaces the end alert. */
  hasFilterReminder: boolean;
}

export interface SelectionOptions {
  maxAlertCount?: number;
  guideTarget?: GuideTarget | null;
  /** The eclipse of a pending filter reminder, which an earlier process may have scheduled. */
  reminderEclipseId?: string;
}

/** The alerts of one place, before their exact times and texts are computed. */
export interface Candidate {
  savedPlace: SavedPlace;
  eclipse: Eclipse;
  kinds: AlertKind[];
}

export interface AlertSelection {
  /** In order of priority. */
  selected: Candidate[];
  omitted: { savedPlace: SavedPlace; omissionReason: OmissionReason }[];
  /** The kinds that the location of `guideTarget` gets. */
  guideKinds: AlertKind[];
}

function isReplacedByGuide(kind: AlertKind, eclipse: Eclipse, options: SelectionOptions): boolean {
  const isGuided =
    eclipse.id === options.guideTarget?.eclipse.id || eclipse.id === options.reminderEclipseId;
  return isGuided && (kind === 'totalityStart' || kind === 'totalityEnd');
}

function findCandidate(
  savedPlace: SavedPlace,
  { settings }: UserData,
  nowMs: number,
  options: SelectionOptions,
): Candidate | OmissionReason {
  const { location } = savedPlace;
  const eclipse = findNextEclipse(location, nowMs);
  if (!eclipse || !getCircumstances(eclipse, location).visible) return 'noEclipse';

  const upcomingKinds = listUpcomingKinds(eclipse, location, nowMs);
  if (upcomingKinds.length === 0) return 'allElapsed';
  const enabledKinds = upcomingKinds.filter((kind) => settings.alertKinds.includes(kind));
  if (enabledKinds.length === 0) return 'kindsDisabled';
  const kinds = enabledKinds.filter((kind) => !isReplacedByGuide(kind, eclipse, options));
  return kinds.length === 0 ? 'replacedByGuide' : { savedPlace, eclipse, kinds };
}

/** A user who has alerts for no place gets none from the guide either, except its reminder. */
function selectGuideKinds(
  userData: UserData,
  nowMs: number,
  { guideTarget, reminderEclipseId }: SelectionOptions,
): AlertKind[] {
  if (!guideTarget || countPlacesWithAlerts(userData) === 0) return [];
  const { eclipse, location, hasFilterReminder } = guideTarget;
  const needsEndAlert = !hasFilterReminder && reminderEclipseId !== eclipse.id;
  return listUpcomingKinds(eclipse, location, nowMs).filter(
    (kind) =>
      userData.settings.alertKinds.includes(kind) &&
      (kind === 'totalityStart' || (kind === 'totalityEnd' && needsEndAlert)),
  );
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
 * Decides which alerts exist, without the lunar limb. A place gets all of its alerts or none, so
 * that `maxAlertCount` can never remove the end of totality alone.
 */
export function selectAlerts(
  userData: UserData,
  nowMs: number,
  options: SelectionOptions = {},
): AlertSelection {
  const guideKinds = selectGuideKinds(userData, nowMs, options);
  const selection: AlertSelection = { selected: [], omitted: [], guideKinds };
  const candidates: Candidate[] = [];
  for (const savedPlace of userData.savedPlaces.filter(({ alertsEnabled }) => alertsEnabled)) {
    const result = findCandidate(savedPlace, userData, nowMs, options);
    if (typeof result === 'string') selection.omitted.push({ savedPlace, omissionReason: result });
    else candidates.push(result);
  }

  let freeSlotCount = (options.maxAlertCount ?? MAX_PLACE_ALERT_COUNT) - guideKinds.length;
  for (const candidate of sortByPriority(candidates, getPrimaryPlace(userData))) {
    if (candidate.kinds.length > freeSlotCount) {
      selection.omitted.push({ savedPlace: candidate.savedPlace, omissionReason: 'overLimit' });
    } else {
      freeSlotCount -= candidate.kinds.length;
      selection.selected.push(candidate);
    }
  }
  return selection;
}
