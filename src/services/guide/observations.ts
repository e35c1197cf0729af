import type { Circumstances } from '@/services/verdict/types';
import { isWithinInterval, MS_PER_SECOND, type TimeInterval } from '@/utils/time';

/** Something to notice, which the guide shows for a while and speaks once. */
export type Observation = 'crescents' | 'light' | 'shadowBands' | 'horizon' | 'planets';

interface ObservationWindow {
  observation: Observation;
  startOffsetS: number;
  endOffsetS: number;
}

/** Offsets are from the start of the central phase, else from the peak. */
const PARTIAL_PHASE_WINDOWS: (ObservationWindow & { minObscurationPercent: number })[] = [
  { observation: 'crescents', startOffsetS: -1200, endOffsetS: -600, minObscurationPercent: 60 },
  { observation: 'light', startOffsetS: -600, endOffsetS: -150, minObscurationPercent: 80 },
  { observation: 'shadowBands', startOffsetS: -150, endOffsetS: -50, minObscurationPercent: 100 },
];

/** Offsets are from the start of the unfiltered interval. */
const TOTALITY_WINDOWS: ObservationWindow[] = [
  { observation: 'horizon', startOffsetS: 15, endOffsetS: 40 },
  { observation: 'planets', startOffsetS: 40, endOffsetS: Infinity },
];

function findWindow(
  windows: ObservationWindow[],
  originMs: number,
  nowMs: number,
): Observation | null {
  const offsetS = (nowMs - originMs) / MS_PER_SECOND;
  const isOpen = ({ startOffsetS, endOffsetS }: ObservationWindow): boolean =>
    offsetS >= startOffsetS && offsetS < endOffsetS;
  return windows.find(isOpen)?.observation ?? null;
}

/** @param viewingInterval The unfiltered interval while the instruction is "glasses off", or null. */
export function findObservation(
  { visible, centralPhase }: Circumstances,
  viewingInterval: TimeInterval | null,
  nowMs: number,
): Observation | null {
  if (!visible || !isWithinInterval(nowMs, visible.interval)) return null;
  if (viewingInterval) return findWindow(TOTALITY_WINDOWS, viewingInterval.startMs, nowMs);
  // An official row gives 100% to a whole municipality, also where the location has no totality.
  const percent = centralPhase?.type === 'total' ? 100 : Math.min(visible.obscurationPercent, 99);
  return findWindow(
    PARTIAL_PHASE_WINDOWS.filter(({ minObscurationPercent }) => percent >= minObscurationPercent),
    centralPhase?.startMs ?? visible.peak.timeMs,
    nowMs,
  );
}
