import type { ObserverLocation } from '../db/observerLocation';
import { formatLocationTitle } from '../services/i18n/labels';
import { useSavedPlace } from './useAppState';
import { useFormatter } from './useFormatter';

/** The user's own label for a saved spot, else its gazetteer title. */
export function useLocationTitle(location: ObserverLocation): string {
  const format = useFormatter();
  return useSavedPlace(location)?.label ?? formatLocationTitle(format, location);
}
