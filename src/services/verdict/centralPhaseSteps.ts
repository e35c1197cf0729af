import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { isApproximateLocation } from '@/services/location/locationAccuracy';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { isWithinInterval, MS_PER_SECOND } from '@/utils/time';

import { getCircumstances } from './circumstances';
import { getLimbCorrectedPhase, getSunUpInterval } from './limbCorrectedPhase';
import { type CentralContactName, getCentralContactName } from './verdictRules';

/** A contact of the real Moon. */
export interface LimbContact {
  name: CentralContactName;
  timeMs: number;
  /** Whole seconds after the listed contact, as the two rounded times differ. */
  offsetS: number;
}

export type CentralPhaseStep =
  | LimbContact
  | { name: 'unfilteredStart'; timeMs: number; durationS: number }
  | { name: 'unfilteredEnd'; timeMs: number };

function computeOffsetS(timeMs: number, contactMs: number): number {
  return Math.round(timeMs / MS_PER_SECOND) - Math.round(contactMs / MS_PER_SECOND);
}

/**
 * In time order, without the steps below the horizon. Empty where the real phase is absent. An
 * approximate position gets no unfiltered steps.
 */
export function listCentralPhaseSteps(
  eclipse: Eclipse,
  location: ObserverLocation,
): CentralPhaseStep[] {
  const phase = getLimbCorrectedPhase(eclipse, location);
  if (!phase?.interval) return [];
  const { interval, smoothInterval } = phase;
  const sunUpInterval = getSunUpInterval(getCircumstances(eclipse, location));
  const unfilteredInterval = isApproximateLocation(location)
    ? null
    : getUnfilteredInterval(eclipse, location);
  const steps: CentralPhaseStep[] = [];

  if (isWithinInterval(interval.startMs, sunUpInterval)) {
    steps.push({
      name: getCentralContactName('c2', phase),
      timeMs: interval.startMs,
      offsetS: computeOffsetS(interval.startMs, smoothInterval.startMs),
    });
  }
  if (unfilteredInterval) {
    const { startMs, endMs } = unfilteredInterval;
    steps.push(
      { name: 'unfilteredStart', timeMs: startMs, durationS: (endMs - startMs) / MS_PER_SECOND },
      { name: 'unfilteredEnd', timeMs: endMs },
    );
  }
  if (isWithinInterval(interval.endMs, sunUpInterval)) {
    steps.push({
      name: getCentralContactName('c3', phase),
      timeMs: interval.endMs,
      offsetS: computeOffsetS(interval.endMs, smoothInterval.endMs),
    });
  }
  return steps;
}
