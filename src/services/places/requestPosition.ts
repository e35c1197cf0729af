import type { LocationProvider, PositionFix } from '@/services/adapters/locationProvider';
import { MS_PER_SECOND } from '@/utils/time';

/** Without a network to assist it, a satellite fix can take half a minute. */
export const POSITION_TIMEOUT_MS = 30 * MS_PER_SECOND;

/** `unavailable` means that location services are switched off or have failed. */
export type PositionFailure = 'denied' | 'timeout' | 'unavailable';

export type PositionResult = { status: 'located'; fix: PositionFix } | { status: PositionFailure };

export async function requestPosition(provider: LocationProvider): Promise<PositionResult> {
  if ((await provider.requestPermission()) !== 'granted') return { status: 'denied' };

  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'timeout' }), POSITION_TIMEOUT_MS);
    provider
      .getCurrentFix()
      .then((fix) => resolve({ status: 'located', fix }))
      .catch(() => resolve({ status: 'unavailable' }))
      .finally(() => clearTimeout(timer));
  });
}
