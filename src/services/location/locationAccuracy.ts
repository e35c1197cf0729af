import type { ObserverLocation } from '@/db/observerLocation';

/** A coarser position fix cannot place a user at a location. */
export const MAX_PRECISE_ACCURACY_M = 250;

export function isApproximateLocation({ accuracyM }: ObserverLocation): boolean {
  return accuracyM !== null && accuracyM > MAX_PRECISE_ACCURACY_M;
}
