import { type Eclipse, getEclipse, getEclipses } from '@/db/eclipses';
import { MS_PER_DAY } from '@/utils/time';

import { getCircumstances, type VerdictLocation } from './circumstances';

/** A smaller eclipse is listed, but is never chosen as a place's next eclipse. */
const MIN_NOTABLE_OBSCURATION_PERCENT = 10;

export type EclipseStatus = 'upcoming' | 'active' | 'past';

/** When an eclipse becomes past: the end of its UTC date, or its last contact if that is later. */
export function getEclipseExpiryMs(eclipse: Eclipse): number {
  return Math.max(Date.parse(eclipse.id) + MS_PER_DAY, eclipse.lastContactMs);
}

export function getEclipseStatus(eclipse: Eclipse, nowMs: number): EclipseStatus {
  if (nowMs < eclipse.firstContactMs) return 'upcoming';
  return nowMs < getEclipseExpiryMs(eclipse) ? 'active' : 'past';
}

/** The current eclipse and all later ones. */
export function getUpcomingEclipses(nowMs: number): Eclipse[] {
  return getEclipses().filter((eclipse) => getEclipseStatus(eclipse, nowMs) !== 'past');
}

/** The most recent first. */
function getPastEclipses(nowMs: number): Eclipse[] {
  return getEclipses()
    .filter((eclipse) => getEclipseStatus(eclipse, nowMs) === 'past')
    .reverse();
}

/** The first eclipse that is not past and is notable at `location`. */
export function findNotableEclipse(location: VerdictLocation, nowMs: number): Eclipse | null {
  const isNotable = (eclipse: Eclipse): boolean =>
    (getCircumstances(eclipse, location).visible?.obscurationPercent ?? 0) >=
    MIN_NOTABLE_OBSCURATION_PERCENT;
  return getUpcomingEclipses(nowMs).find(isNotable) ?? null;
}

/**
 * The next notable eclipse at `location`, else the current eclipse, which is also the result
 * without a location. Null once the whole catalogue is past.
 */
export function findNextEclipse(location: VerdictLocation | null, nowMs: number): Eclipse | null {
  return (location && findNotableEclipse(location, nowMs)) ?? getUpcomingEclipses(nowMs)[0] ?? null;
}

/** The eclipse that a screen shows: the user's choice, else the next one, else the last one. */
export function selectEclipse(
  chosenEclipseId: string | undefined,
  location: VerdictLocation | null,
  nowMs: number,
): Eclipse {
  if (chosenEclipseId !== undefined) return getEclipse(chosenEclipseId);
  return findNextEclipse(location, nowMs) ?? getPastEclipses(nowMs)[0];
}

/** The catalogue as a choice for `location`. Without one, every coming eclipse counts as visible. */
export function groupEclipses(
  location: VerdictLocation | null,
  nowMs: number,
): Record<'visible' | 'notVisible' | 'past', Eclipse[]> {
  const upcomingEclipses = getUpcomingEclipses(nowMs);
  const isVisible = (eclipse: Eclipse): boolean =>
    !location || getCircumstances(eclipse, location).visible !== null;
  return {
    visible: upcomingEclipses.filter(isVisible),
    notVisible: upcomingEclipses.filter((eclipse) => !isVisible(eclipse)),
    past: getPastEclipses(nowMs),
  };
}

/** The first eclipse after `eclipse`, and not past, whose central phase `location` sees. */
export function findLaterCentralEclipse(
  eclipse: Eclipse,
  location: VerdictLocation,
  nowMs: number,
): Eclipse | null {
  const isLaterCentral = (candidate: Eclipse): boolean =>
    candidate.id > eclipse.id &&
    candidate.type !== 'partial' &&
    getCircumstances(candidate, location).centralPhase !== null;
  return getUpcomingEclipses(nowMs).find(isLaterCentral) ?? null;
}
