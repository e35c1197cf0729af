import type { ObserverLocation } from '@/db/observerLocation';
import { METRES_PER_KM } from '@/utils/geodesy';

/** A coarser position fix cannot place a user at a location. */
export const MAX_PRECISE_ACCURACY_M = 250;

/** The radius of a position's horizontal uncertainty; 0 where it has none. */
export function getAccuracyKm({ accuracyM }: { accuracyM?: number | null }): number {
  return (accuracyM ?? 0) / METRES_PER_KM;
}

export function isApproximateLocation({ accuracyM }: ObserverLocation): boolean {
  return accuracyM !== null && accuracyM > MAX_PRECISE_ACCURACY_M;
}
