import type { ObserverLocation } from '@/db/observerLocation';
import { formatLocationTitle } from '@/services/i18n/labels';

import { useFormatter } from './useFormatter';
import { useSavedPlace } from './useUserData';

/** The user's own label for a saved location, else its gazetteer title. */
export function useLocationTitle(location: ObserverLocation): string {
  const format = useFormatter();
  return useSavedPlace(location)?.label ?? formatLocationTitle(format, location);
}
