import type { LocationProvider } from '@/services/adapters/locationProvider';

/**
 * The first obstacle to a precise fix, or `granted`. `undetermined` can be resolved by a prompt, and
 * `denied` only in the system settings.
 */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'serviceOff' | 'approximate';

export async function readLocationAccess(provider: LocationProvider): Promise<LocationAccess> {
  const [isServiceEnabled, permission, isPrecisionAllowed] = await Promise.all([
    provider.isServiceEnabled(),
    provider.getPermissionStatus(),
    provider.isPrecisionAllowed(),
  ]);
  // iOS reports the permission as denied while the service is off, so the service comes first.
  if (!isServiceEnabled) return 'serviceOff';
  if (permission !== 'granted') return permission;
  return isPrecisionAllowed ? 'granted' : 'approximate';
}

export function canReceiveFixes(access: LocationAccess | null): boolean {
  return access === 'granted' || access === 'approximate';
}
