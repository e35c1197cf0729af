import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { computeSkyline, type Skyline } from '@/services/skyline/computeSkyline';
import type { SkylineView } from '@/services/skyline/skylineView';
import { memoizePair } from '@/utils/memoizePair';

import { getCircumstances } from './circumstances';
import type { CentralPhase, Circumstances, PeakMoment, Verdict } from './types';
import { LOW_SUN_ALTITUDE_DEG } from './verdictRules';
import { getPeakMoment } from './visibleEclipse';

/** A central phase that the horizon clips to less than this is described without a duration. */
const MIN_CLIPPED_DURATION_S = 30;

export type HorizonClip = 'afterSunrise' | 'beforeSunset';

/** The number that accompanies a verdict. */
export type HeadlineFigure =
  | {
      kind: 'duration';
      type: CentralPhase['type'];
      durationS: number;
      extent: 'whole' | HorizonClip;
    }
  | { kind: 'clippedPhase'; type: CentralPhase['type']; extent: HorizonClip }
  | { kind: 'obscuration'; percent: number; moment: PeakMoment };

/** `lowSun` means that the skyline is unknown and may hide the Sun. */
export type View = SkylineView | 'lowSun';

/** What every screen, alert and message says of one location and one eclipse. */
export interface LocationSummary {
  location: ObserverLocation;
  circumstances: Circumstances;
  verdict: Verdict;
  /** Selects the colour and the glyph. A mismatch takes those of `limit`. */
  symbolVerdict: Verdict;
  /** Null when the verdict is `none`. */
  figure: HeadlineFigure | null;
  /** Null where it is unknown, and where the computation gives no central phase. */
  skyline: Skyline | null;
  /** Null for a high Sun without a known skyline, and when the verdict is `none`. */
  view: View | null;
  /** The part of the listed central phase that is above the skyline. Places are ranked by it. */
  seenDurationS: number;
}

function selectFigure({ centralPhase, visible }: Circumstances): HeadlineFigure | null {
  if (!visible) return null;
  if (!centralPhase) {
    return {
      kind: 'obscuration',
      percent: visible.obscurationPercent,
      moment: getPeakMoment(visible),
    };
  }
  const { type, durationS } = centralPhase;
  const isCutBySunrise = visible.belowHorizonContacts.includes('c2');
  const isCutBySunset = visible.belowHorizonContacts.includes('c3');
  const extent = isCutBySunrise ? 'afterSunrise' : isCutBySunset ? 'beforeSunset' : 'whole';
  return extent !== 'whole' && durationS < MIN_CLIPPED_DURATION_S
    ? { kind: 'clippedPhase', type, extent }
    : { kind: 'duration', type, durationS, extent };
}

function computeLocationSummary(eclipse: Eclipse, location: ObserverLocation): LocationSummary {
  const circumstances = getCircumstances(eclipse, location);
  const { verdict, mismatch, visible, centralPhase } = circumstances;
  const skyline = computeSkyline(eclipse, location, circumstances);
  const isSunLow = visible !== null && visible.peak.altitudeDeg < LOW_SUN_ALTITUDE_DEG;
  return {
    location,
    circumstances,
    verdict,
    symbolVerdict: mismatch ? 'limit' : verdict,
    figure: selectFigure(circumstances),
    skyline,
    view: skyline?.view ?? (isSunLow ? 'lowSun' : null),
    seenDurationS: centralPhase ? (skyline?.visibleDurationS ?? centralPhase.durationS) : 0,
  };
}

/** The same two objects always give the same result object. */
export const getLocationSummary = memoizePair(computeLocationSummary);

export function isViewObstructed(view: View | null): view is 'hidden' | 'partlyHidden' {
  return view === 'hidden' || view === 'partlyHidden';
}
