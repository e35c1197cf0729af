import type { ObserverLocation } from '@/db/observerLocation';
import type { SavedPlace } from '@/db/savedPlaces';

import { useShowPlaceLimit } from './useShowPlaceLimit';
import { useUserData } from './useUserData';

/** Saves a location. At the place limit it tells the user and returns null. */
export function useSavePlace(): (location: ObserverLocation) => SavedPlace | null {
  const savePlace = useUserData((state) => state.savePlace);
  const showPlaceLimit = useShowPlaceLimit();
  return (location) => {
    const savedPlace = savePlace(location);
    if (!savedPlace) showPlaceLimit();
    return savedPlace;
  };
}
