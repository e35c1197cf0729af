import { normalizeDegrees, wrapDegrees } from '@/utils/geodesy';

import type { CompassReading, CompassStatus } from './compassFilter';

/** Alignment begins within the first angle and ends beyond the second, so it cannot flicker. */
const ALIGNMENT_ENTRY_DEG = 2;
const ALIGNMENT_EXIT_DEG = 4;

/** A displayed whole degree changes only when the reading is this far from it. */
const DISPLAY_DEADBAND_DEG = 0.75;

/** The values that the screen writes as text, in whole degrees. */
export interface CompassGuidance {
  /** `waiting` lasts until the first sample, and `timedOut` from a gap until the next one. */
  status: CompassStatus | 'waiting' | 'timedOut';
  /** From 0 to 359. */
  headingDeg: number;
  tiltDeg: number;
  /** The shorter turn to the target, positive to the right. */
  turnDeg: number;
  isAligned: boolean;
}

export const INITIAL_GUIDANCE: CompassGuidance = {
  status: 'waiting',
  headingDeg: 0,
  tiltDeg: 0,
  turnDeg: 0,
  isAligned: false,
};

function roundWithDeadband(angleDeg: number, displayedDeg: number): number {
  const isWithinDeadband = Math.abs(wrapDegrees(angleDeg - displayedDeg)) < DISPLAY_DEADBAND_DEG;
  return isWithinDeadband ? displayedDeg : Math.round(angleDeg);
}

export function computeNextGuidance(
  previous: CompassGuidance,
  reading: Pick<CompassReading, 'status' | 'headingDeg' | 'tiltDeg'>,
  targetAzimuthDeg: number,
): CompassGuidance {
  const headingDeg = normalizeDegrees(roundWithDeadband(reading.headingDeg, previous.headingDeg));
  // From the rounded angles, so that the three numbers on the screen agree.
  const turnDeg = wrapDegrees(Math.round(targetAzimuthDeg) - headingDeg);
  const toleranceDeg = previous.isAligned ? ALIGNMENT_EXIT_DEG : ALIGNMENT_ENTRY_DEG;
  return {
    status: reading.status,
    headingDeg,
    tiltDeg: roundWithDeadband(reading.tiltDeg, previous.tiltDeg),
    turnDeg,
    isAligned: reading.status === 'reliable' && Math.abs(turnDeg) <= toleranceDeg,
  };
}
