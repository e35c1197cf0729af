import { wrapDegrees } from '@/utils/geodesy';
import { interpolateLinear } from '@/utils/math';
import { computeLength, interpolateVector } from '@/utils/vector';

import type { MagneticReference } from './magneticReference';
import { computeMagneticHeadingDeg, computeTiltDeg, isSideways } from './orientation';
import type { SensorSample } from './sensorSample';

const DIRECTION_TIME_CONSTANT_MS = 150;
const STRENGTH_TIME_CONSTANT_MS = 400;

/** A disturbed field must return this far inside the accepted range, so the state cannot flicker. */
const STRENGTH_HYSTERESIS_UT = 1;

export type CompassStatus = 'reliable' | 'disturbed' | 'sideways';

export interface CompassReading {
  status: CompassStatus;
  /**
   * Clockwise from true north, and continuous: 359 is followed by 360, never by 0, so an animation
   * between two readings has no discontinuity. It holds its last value while the phone is sideways.
   */
  headingDeg: number;
  tiltDeg: number;
  /** The low-pass filter's state. */
  smoothedSample: SensorSample;
  /** Filtered apart from the field vector, whose average is shorter during a fast turn. */
  smoothedStrengthUt: number;
}

/** The weight of a new sample in an exponential filter, which holds at any sampling rate. */
function computeSampleWeight(elapsedMs: number, timeConstantMs: number): number {
  return 1 - Math.exp(-Math.abs(elapsedMs) / timeConstantMs);
}

/** Filters the vectors and not the angles, so there is no discontinuity at north. */
function smoothSample(previous: SensorSample, sample: SensorSample): SensorSample {
  const weight = computeSampleWeight(sample.timeMs - previous.timeMs, DIRECTION_TIME_CONSTANT_MS);
  return {
    upG: interpolateVector(previous.upG, sample.upG, weight),
    magneticFieldUt: interpolateVector(previous.magneticFieldUt, sample.magneticFieldUt, weight),
    timeMs: sample.timeMs,
  };
}

function smoothStrengthUt(previous: CompassReading | null, sample: SensorSample): number {
  const strengthUt = computeLength(sample.magneticFieldUt);
  if (!previous) return strengthUt;
  const elapsedMs = sample.timeMs - previous.smoothedSample.timeMs;
  const weight = computeSampleWeight(elapsedMs, STRENGTH_TIME_CONSTANT_MS);
  return interpolateLinear(previous.smoothedStrengthUt, strengthUt, weight);
}

export function computeNextReading(
  previous: CompassReading | null,
  sample: SensorSample,
  reference: MagneticReference,
): CompassReading {
  const smoothedSample = previous ? smoothSample(previous.smoothedSample, sample) : sample;
  const smoothedStrengthUt = smoothStrengthUt(previous, sample);
  const marginUt = previous?.status === 'disturbed' ? STRENGTH_HYSTERESIS_UT : 0;
  const isDisturbed =
    smoothedStrengthUt < reference.minStrengthUt + marginUt ||
    smoothedStrengthUt > reference.maxStrengthUt - marginUt;

  const { upG, magneticFieldUt } = smoothedSample;
  const magneticHeadingDeg = computeMagneticHeadingDeg(upG, magneticFieldUt);
  const previousHeadingDeg = previous?.headingDeg ?? 0;
  // The raw sample shows a roll before the smoothed one, whose heading is wrong in the meantime.
  const turnDeg =
    magneticHeadingDeg === null || isSideways(sample.upG)
      ? 0
      : wrapDegrees(magneticHeadingDeg + reference.declinationDeg - previousHeadingDeg);
  const undisturbedStatus = magneticHeadingDeg === null ? 'sideways' : 'reliable';

  return {
    status: isDisturbed ? 'disturbed' : undisturbedStatus,
    headingDeg: previousHeadingDeg + turnDeg,
    tiltDeg: computeTiltDeg(upG),
    smoothedSample,
    smoothedStrengthUt,
  };
}
