import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { memoizePair } from '@/utils/memoizePair';

import { getCircumstances } from './circumstances';
import type { CentralPhase, Circumstances, Verdict } from './types';

/** The number that accompanies a verdict. */
export type HeadlineFigure =
  | {
      kind: 'duration';
      type: CentralPhase['type'];
      durationS: number;
      extent: 'whole' | 'afterSunrise' | 'beforeSunset';
    }
  | { kind: 'obscuration'; percent: number; moment: 'max' | 'sunrise' | 'sunset' };

/** What every screen, alert and message says of one location and one eclipse. */
export interface LocationSummary {
  location: ObserverLocation;
  circumstances: Circumstances;
  verdict: Verdict;
  /** Selects the colour and the glyph. A mismatch takes those of `limit`. */
  symbolVerdict: Verdict;
  /** Null when the verdict is `none`. */
  figure: HeadlineFigure | null;
}

function selectFigure({ centralPhase, visible }: Circumstances): HeadlineFigure | null {
  if (!visible) return null;
  if (!centralPhase) {
    const { name } = visible.peak;
    const moment = name === 'sunrise' || name === 'sunset' ? name : 'max';
    return { kind: 'obscuration', percent: visible.obscurationPercent, moment };
  }
  const isCutBySunrise = visible.belowHorizonContacts.includes('c2');
  const isCutBySunset = visible.belowHorizonContacts.includes('c3');
  const extent = isCutBySunrise ? 'afterSunrise' : isCutBySunset ? 'beforeSunset' : 'whole';
  return { kind: 'duration', type: centralPhase.type, durationS: centralPhase.durationS, extent };
}

function computeLocationSummary(eclipse: Eclipse, location: ObserverLocation): LocationSummary {
  const circumstances = getCircumstances(eclipse, location);
  const { verdict, mismatch } = circumstances;
  return {
    location,
    circumstances,
    verdict,
    symbolVerdict: mismatch ? 'limit' : verdict,
    figure: selectFigure(circumstances),
  };
}

/** The same two objects always give the same result object. */
export const getLocationSummary = memoizePair(computeLocationSummary);
