import type { ObserverLocation } from '@/db/observerLocation';
import type { SavedPlace } from '@/db/savedPlaces';
import { formatLocationTitle } from '@/services/i18n/labels';

import { useFormatter } from './useFormatter';
import { useShowPlaceLimit } from './useShowPlaceLimit';
import { useUserData } from './useUserData';

/** Saves a location under its own title. At the place limit it tells the user and returns null. */
export function useSavePlace(): (location: ObserverLocation) => SavedPlace | null {
  const format = useFormatter();
  const savePlace = useUserData((state) => state.savePlace);
  const showPlaceLimit = useShowPlaceLimit();
  return (location) => {
    const savedPlace = savePlace(location, formatLocationTitle(format, location));
    if (!savedPlace) showPlaceLimit();
    return savedPlace;
  };
}
