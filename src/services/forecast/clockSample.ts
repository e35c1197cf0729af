import { MS_PER_SECOND, type TimeInterval } from '@/utils/time';

/** An HTTP date is truncated to whole seconds. */
const DATE_HEADER_RESOLUTION_MS = MS_PER_SECOND;

/** A comparison of the phone's clock with the `Date` header of one response. */
export interface ClockSample {
  /** The phone's clock minus the server's: positive when the phone is fast. */
  errorMs: number;
  /** The true error is within this much of `errorMs`. */
  uncertaintyMs: number;
}

/**
 * `roundTrip` spans the request by the phone's clock; the server wrote `serverTimeMs` at an unknown
 * moment of it. Returns null if the clock was set back during the request.
 */
export function computeClockSample(
  roundTrip: TimeInterval,
  serverTimeMs: number,
): ClockSample | null {
  const halfTripMs = (roundTrip.endMs - roundTrip.startMs) / 2;
  if (halfTripMs < 0) return null;
  return {
    errorMs: roundTrip.startMs + halfTripMs - serverTimeMs,
    uncertaintyMs: halfTripMs + DATE_HEADER_RESOLUTION_MS,
  };
}
