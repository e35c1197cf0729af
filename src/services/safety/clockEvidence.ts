import type { ClockRecord } from '@/db/guideRecords';
import { MS_PER_SECOND } from '@/utils/time';

/** The unfiltered interval is trimmed by this much at each end. */
export const MAX_CLOCK_ERROR_MS = 3 * MS_PER_SECOND;

/** A fix takes time to arrive. The interval lies at least 3.8 s inside totality. */
const MAX_AGREEING_DELAY_MS = MAX_CLOCK_ERROR_MS + 800;
/** A busy Android phone, such as one that opens its camera, delays fixes by and for this long. */
const MAX_CONGESTION_MS = 10 * MS_PER_SECOND;
/** A clock error delays every fix about equally, to within this fraction of the delay. */
const MAX_DELAY_VARIATION = 0.25;
/** Cached and batched fixes arrive together, and a repeated one keeps its timestamp. */
const MIN_LATE_SERIES_MS = 2 * MS_PER_SECOND;
/** Some fixes are dated by the phone's own clock, so one that agrees with it refutes nothing. */
const REFUTING_FIX_COUNT = 10;
/** How long "glasses off" waits for the fix that would expose a wrong clock. */
const VERIFICATION_TIMEOUT_MS = 5 * MS_PER_SECOND;

interface FixTiming {
  timeMs: number;
  arrivalMs: number;
}

export interface ClockEvidence extends ClockRecord {
  /** The first of the present series of fixes that are equally late. */
  firstLateFix: FixTiming | null;
  /** Consecutive fixes that agreed with the clock. */
  agreeingFixCount: number;
  /** Whether `agreeingFixCount` has ever reached REFUTING_FIX_COUNT. */
  hasAgreed: boolean;
  /** When a late fix or a discontinuity last made the clock unverified. */
  unverifiedSinceMs: number | null;
}

export const EMPTY_CLOCK_EVIDENCE: ClockEvidence = {
  fixErrorMs: null,
  serverErrorMs: null,
  firstLateFix: null,
  agreeingFixCount: 0,
  hasAgreed: false,
  unverifiedSinceMs: null,
};

function hasDelay({ timeMs, arrivalMs }: FixTiming, delayMs: number): boolean {
  return Math.abs(arrivalMs - timeMs - delayMs) <= delayMs * MAX_DELAY_VARIATION;
}

/**
 * Adds a fix that is dated `fixTimeMs` and arrived at `nowMs`. One from the future proves a slow
 * clock. A late one may come from a cache or a batch, so a fast clock takes a series of them.
 */
export function addFixTime(
  evidence: ClockEvidence,
  fixTimeMs: number,
  nowMs: number,
): ClockEvidence {
  const delayMs = nowMs - fixTimeMs;
  if (delayMs >= -MAX_CLOCK_ERROR_MS && delayMs <= MAX_AGREEING_DELAY_MS) {
    const agreeingFixCount = evidence.agreeingFixCount + 1;
    const isRefuting = agreeingFixCount >= REFUTING_FIX_COUNT;
    return {
      ...evidence,
      fixErrorMs: isRefuting ? null : evidence.fixErrorMs,
      firstLateFix: null,
      agreeingFixCount,
      hasAgreed: evidence.hasAgreed || isRefuting,
      unverifiedSinceMs: null,
    };
  }
  const firstLateFix =
    evidence.firstLateFix && hasDelay(evidence.firstLateFix, delayMs)
      ? evidence.firstLateFix
      : { timeMs: fixTimeMs, arrivalMs: nowMs };
  const seriesMs = Math.min(fixTimeMs - firstLateFix.timeMs, nowMs - firstLateFix.arrivalMs);
  const mayBeCongestion = evidence.hasAgreed && delayMs <= MAX_CONGESTION_MS;
  const minSeriesMs = mayBeCongestion ? MAX_CONGESTION_MS : MIN_LATE_SERIES_MS;
  const isProof = delayMs < 0 || seriesMs >= minSeriesMs;
  return {
    ...evidence,
    fixErrorMs: isProof ? delayMs : evidence.fixErrorMs,
    firstLateFix,
    agreeingFixCount: 0,
    unverifiedSinceMs: nowMs,
  };
}

/** Adds a comparison with a server's `Date` header. It replaces the previous one. */
export function addServerTime(
  evidence: ClockEvidence,
  { errorMs, uncertaintyMs }: { errorMs: number; uncertaintyMs: number },
): ClockEvidence {
  const isProof = Math.abs(errorMs) - uncertaintyMs > MAX_CLOCK_ERROR_MS;
  return { ...evidence, serverErrorMs: isProof ? errorMs : null };
}

/** Positive for a fast clock. Null means no evidence of an error, which is no proof of accuracy. */
export function getClockErrorMs({ fixErrorMs, serverErrorMs }: ClockEvidence): number | null {
  return fixErrorMs ?? serverErrorMs;
}

export function isVerificationPending(
  { unverifiedSinceMs }: ClockEvidence,
  nowMs: number,
): boolean {
  return (
    unverifiedSinceMs !== null && Math.abs(nowMs - unverifiedSinceMs) < VERIFICATION_TIMEOUT_MS
  );
}
