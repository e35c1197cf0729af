import type { ObserverLocation } from '@/db/observerLocation';
import { formatTitleAt } from '@/services/places/placeTitle';

import { useFormatter } from './useFormatter';
import { useUserData } from './useUserData';

export function useLocationTitle(location: ObserverLocation): string {
  const format = useFormatter();
  return useUserData(({ savedPlaces }) => formatTitleAt(format, savedPlaces, location));
}
